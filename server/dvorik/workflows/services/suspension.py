from uuid import UUID

from django.db import transaction

from dvorik.accounts.locks import lock_users
from dvorik.accounts.models import User, UserStatus
from dvorik.accounts.services.sessions import revoke_user_sessions
from dvorik.bookings.models import Booking
from dvorik.bookings.services.cancellation import cancel_upcoming_bookings
from dvorik.chat.services.threads import emit_threads_changed_to_counterparts
from dvorik.reports.models import Report
from dvorik.reports.services import hide_reported_content
from dvorik.spaces.errors import ReviewOutdatedError, SelfModerationError


@transaction.atomic
def suspend_user(*, moderator: User, user_id: UUID) -> User:
    """Sign the user out and cancel their future bookings, as driver or owner, with full refunds.

    The status alone hides their spaces, so lifting the suspension shows them again.
    """
    user = change_status(
        moderator=moderator,
        user_id=user_id,
        old_status=UserStatus.ACTIVE,
        new_status=UserStatus.SUSPENDED,
    )
    revoke_user_sessions(user=user)
    cancel_upcoming_bookings(bookings=Booking.objects.filter_by_party(user_id=user_id))
    return user


@transaction.atomic
def lift_suspension(*, moderator: User, user_id: UUID) -> User:
    return change_status(
        moderator=moderator,
        user_id=user_id,
        old_status=UserStatus.SUSPENDED,
        new_status=UserStatus.ACTIVE,
    )


@transaction.atomic
def suspend_reported_user(*, moderator: User, report: Report, reason: str) -> None:
    """Hide the reported content, close its reports and suspend its author if still active."""
    hide_reported_content(moderator=moderator, report=report, reason=reason)
    for author in User.objects.filter(reports_received=report, status=UserStatus.ACTIVE):
        suspend_user(moderator=moderator, user_id=author.id)


def change_status(
    *, moderator: User, user_id: UUID, old_status: UserStatus, new_status: UserStatus
) -> User:
    if moderator.id == user_id:
        raise SelfModerationError(f"user_id={user_id} is the moderator")
    user = lock_users(user_id)[user_id]
    if user.status != old_status:
        raise ReviewOutdatedError(f"user_id={user_id} has status={user.status}")
    user.status = new_status
    user.save(update_fields=["status"])
    emit_threads_changed_to_counterparts(user=user)
    return user
