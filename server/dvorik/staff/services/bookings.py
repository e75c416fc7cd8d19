from django.utils import timezone

from dvorik.accounts.models import User
from dvorik.bookings.models import Booking, BookingActor
from dvorik.bookings.services.cancellation import cancel_booking
from dvorik.spaces.errors import SelfModerationError
from dvorik.staff.selectors.bookings import get_failed_refunds, is_booking_party


def cancel_booking_as_staff(
    *, moderator: User, booking: Booking, reason: str, expected_refund: int
) -> None:
    require_uninvolved_moderator(moderator=moderator, booking=booking)
    cancel_booking(
        booking_id=booking.id,
        actor=BookingActor.STAFF,
        reason=reason,
        expected_refund=expected_refund,
    )


def schedule_refund_retries(*, moderator: User, booking: Booking) -> None:
    """Make the failed refunds of `booking` due, so that the worker's next run sends them."""
    require_uninvolved_moderator(moderator=moderator, booking=booking)
    get_failed_refunds().filter(payment__booking=booking).update(next_attempt_at=timezone.now())


def require_uninvolved_moderator(*, moderator: User, booking: Booking) -> None:
    if is_booking_party(user=moderator, booking=booking):
        raise SelfModerationError(
            f"moderator_id={moderator.id} is a party to booking_id={booking.id}"
        )
