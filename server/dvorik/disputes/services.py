from collections.abc import Sequence
from datetime import timedelta
from typing import TYPE_CHECKING
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext_lazy as _

from dvorik.accounts.authentication import require_active_user
from dvorik.accounts.models import User
from dvorik.bookings.models import Booking
from dvorik.bookings.notifications import emit_booking_updated, push_to_party
from dvorik.bookings.selectors import get_booking_for_party
from dvorik.bookings.services.cancellation import refund_booking
from dvorik.bookings.services.transitions import lock_booking
from dvorik.chat.services.threads import close_dispute_threads, open_dispute_thread
from dvorik.common.rate_limits import consume_rate_limit
from dvorik.common.staff_mail import queue_staff_mail
from dvorik.disputes.errors import DisputeAlreadyOpenError, DisputeWindowClosedError
from dvorik.disputes.models import Dispute, DisputePhoto, DisputeReason, DisputeStatus
from dvorik.disputes.selectors import is_within_dispute_window
from dvorik.spaces.errors import ReviewOutdatedError, SelfModerationError
from dvorik.uploads.models import UploadPurpose
from dvorik.uploads.selectors import get_own_uploads

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

DAILY_DISPUTE_LIMIT = 10


@transaction.atomic
def open_dispute(
    *, party: User, booking_id: UUID, reason: str, text: str = "", photo_ids: Sequence[UUID] = ()
) -> Dispute:
    """Open a dispute, with one staff thread for each party of the booking."""
    get_booking_for_party(party=party, booking_id=booking_id)
    booking, now = lock_booking(booking_id=booking_id)
    is_driver = party.id == booking.driver_id
    require_active_user(user=booking.driver if is_driver else booking.owner)
    if not is_within_dispute_window(booking=booking, now=now):
        raise DisputeWindowClosedError(f"booking_id={booking_id} is unpaid or ended too long ago")
    if booking.disputes.filter(status=DisputeStatus.OPEN).exists():
        raise DisputeAlreadyOpenError(f"booking_id={booking_id} has an open dispute")
    consume_rate_limit(
        scope="dispute", subject=str(party.id), limit=DAILY_DISPUTE_LIMIT, window=timedelta(days=1)
    )

    is_urgent = is_driver and reason == DisputeReason.CANNOT_PARK and now < booking.end
    dispute = booking.disputes.create(
        opened_by=party, reason=reason, text=text, is_urgent=is_urgent
    )
    attach_photos(dispute=dispute, photo_ids=photo_ids)
    for user in (booking.driver, booking.owner):
        open_dispute_thread(user=user, dispute_id=dispute.id, booking=booking)

    other_party = booking.owner if is_driver else booking.driver
    push_to_party(booking=booking, party=other_party, title=_("A dispute was opened"))
    emit_booking_updated(booking=booking)
    queue_staff_mail(
        subject="Urgent dispute: a driver cannot park" if is_urgent else "New dispute",
        body=f"Dispute {dispute.id} with reason {reason} was opened on booking {booking.id}.",
    )
    return dispute


def attach_photos(*, dispute: Dispute, photo_ids: Sequence[UUID]) -> None:
    uploads = get_own_uploads(
        owner_id=dispute.opened_by_id, purpose=UploadPurpose.ATTACHMENT, upload_ids=photo_ids
    )
    DisputePhoto.objects.bulk_create(
        DisputePhoto(dispute=dispute, upload=upload, order=index)
        for index, upload in enumerate(uploads)
    )


@transaction.atomic
def resolve_dispute(
    *, moderator: User, dispute_id: UUID, resolution: str, refund_amount: int
) -> Dispute:
    """Close the dispute and refund `refund_amount` kopecks, which may be 0, to the driver."""
    dispute = lock_open_dispute(moderator=moderator, dispute_id=dispute_id)
    if refund_amount:
        dispute.refund = refund_booking(booking_id=dispute.booking_id, amount=refund_amount)
    close_dispute(dispute=dispute, status=DisputeStatus.RESOLVED, resolution=resolution)
    notify_parties(booking=dispute.booking, title=_("The dispute is resolved"))
    return dispute


@transaction.atomic
def reject_dispute(*, moderator: User, dispute_id: UUID, resolution: str) -> Dispute:
    dispute = lock_open_dispute(moderator=moderator, dispute_id=dispute_id)
    close_dispute(dispute=dispute, status=DisputeStatus.REJECTED, resolution=resolution)
    notify_parties(booking=dispute.booking, title=_("The dispute was rejected"))
    return dispute


def lock_open_dispute(*, moderator: User, dispute_id: UUID) -> Dispute:
    """The booking's lock guards its disputes, so two moderators reach one decision."""
    dispute = Dispute.objects.get(id=dispute_id)
    booking, _now = lock_booking(booking_id=dispute.booking_id)
    if moderator.id in (booking.driver_id, booking.owner_id):
        raise SelfModerationError(f"user_id={moderator.id} is a party of booking_id={booking.id}")
    dispute.refresh_from_db()
    if dispute.status != DisputeStatus.OPEN:
        raise ReviewOutdatedError(f"dispute_id={dispute_id} has status={dispute.status}")
    dispute.booking = booking
    return dispute


def close_dispute(*, dispute: Dispute, status: DisputeStatus, resolution: str) -> None:
    dispute.status = status
    dispute.resolution = resolution
    dispute.save(update_fields=["status", "resolution", "refund"])
    close_dispute_threads(dispute_id=dispute.id)


def notify_parties(*, booking: Booking, title: "StrOrPromise") -> None:
    for party in (booking.driver, booking.owner):
        push_to_party(booking=booking, party=party, title=title)
    emit_booking_updated(booking=booking)


def erase_dispute_text(*, user: User) -> None:
    """Erase the free text of the user's disputes. An open one stays open and can still refund."""
    user.opened_disputes.update(text="")
    user_bookings = Booking.objects.filter_by_party(user_id=user.id)
    Dispute.objects.filter(booking__in=user_bookings).update(resolution="")
