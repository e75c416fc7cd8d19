from uuid import UUID

from django.db import transaction
from django.db.models import CharField, Q, Value
from django.db.models.functions import Cast, Concat

from dvorik.accounts.locks import lock_users
from dvorik.accounts.models import Block, User, UserRole, UserStatus
from dvorik.accounts.services.sessions import ban_registration, revoke_user_sessions
from dvorik.bookings.models import Booking
from dvorik.bookings.notifications import BOOKING_LINK_PREFIX
from dvorik.bookings.services.cancellation import cancel_unpaid_bookings
from dvorik.chat.services.messages import anonymize_user_messages
from dvorik.chat.services.threads import emit_threads_changed_to_counterparts
from dvorik.disputes.services import erase_dispute_text
from dvorik.notifications.models import Notification
from dvorik.payouts.services.payout_accounts import refresh_payout_account
from dvorik.reports.services import scrub_reports
from dvorik.search.models import Favourite
from dvorik.spaces.services.editing import erase_owned_spaces
from dvorik.uploads.services import erase_user_uploads
from dvorik.workflows.deletion_preview import get_deletion_preview
from dvorik.workflows.errors import DeletionBlockedError


@transaction.atomic
def delete_account(*, user_id: UUID) -> None:
    """Erase the user's personal data. The row remains for their bookings, payments and refunds."""
    # Payment confirmation takes this lock too, so no booking becomes paid after the check.
    user = lock_users(user_id)[user_id]
    blocking_booking = get_deletion_preview(user=user).blocking_booking
    if blocking_booking is not None:
        raise DeletionBlockedError(
            f"booking_id={blocking_booking.id} is paid or active",
            details={"bookingId": blocking_booking.id, "until": blocking_booking.end},
        )

    if user.status == UserStatus.SUSPENDED and user.phone:
        ban_registration(phone=user.phone)
    revoke_user_sessions(user=user)
    erase_profile(user=user)
    cancel_unpaid_bookings(bookings=Booking.objects.filter_by_party(user_id=user.id))
    erase_booking_details(user=user)
    erase_owned_spaces(owner=user)
    anonymize_user_messages(user=user)
    emit_threads_changed_to_counterparts(user=user)
    user.reviews.update(text="")
    erase_dispute_text(user=user)
    scrub_reports(user=user)
    erase_user_uploads(owner_id=user.id)
    refresh_payout_account(owner_id=user.id)


def erase_profile(*, user: User) -> None:
    user.status = UserStatus.DELETED
    user.role = UserRole.USER
    user.phone = None
    user.name = ""
    user.avatar = None
    user.set_unusable_password()
    user.save()
    user.vehicles.all().delete()
    Favourite.objects.filter(user=user).delete()
    user.notifications.all().delete()
    Block.objects.filter(Q(blocker=user) | Q(blocked=user)).delete()


def erase_booking_details(*, user: User) -> None:
    bookings = Booking.objects.filter_by_party(user_id=user.id)
    bookings.update(decline_reason="", cancel_reason="")
    user.driver_bookings.update(plate="", note="")
    user.owner_bookings.update(address="", lat=0, lon=0, rules="")

    # The body of a push can quote a reason, a plate or a space's title. An unsent push still goes
    # out, because its title tells the other party about a cancellation.
    links = bookings.values(link=Concat(Value(BOOKING_LINK_PREFIX), Cast("id", CharField())))
    Notification.objects.filter(link__in=links).update(body="")
