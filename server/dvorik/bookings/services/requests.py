"""The owner's answer to a request."""

from uuid import UUID

from django.db import transaction

from dvorik.accounts.blocks import has_block_between
from dvorik.bookings.availability import require_available_space
from dvorik.bookings.errors import DriverUnavailableError
from dvorik.bookings.models import Booking, BookingActor, BookingStatus
from dvorik.bookings.policies import PAYMENT_TIMEOUT
from dvorik.bookings.services.transitions import apply_event, lock_booking
from dvorik.bookings.state_table import BookingEvent, require_permitted_event


@transaction.atomic
def accept_booking(*, booking_id: UUID) -> None:
    """Reserve the requested period for `PAYMENT_TIMEOUT`."""
    booking, now = lock_booking(booking_id=booking_id)
    require_permitted_event(status=booking.status, event=BookingEvent.ACCEPT)
    is_blocked = has_block_between(first_user_id=booking.driver_id, second_user_id=booking.owner_id)
    if is_blocked or not booking.driver.is_active:
        raise DriverUnavailableError(f"driver_id={booking.driver_id} is blocked or not active")
    require_available_space(space=booking.space, start=booking.start, end=booking.end, now=now)

    apply_event(booking=booking, event=BookingEvent.ACCEPT, payment_deadline=now + PAYMENT_TIMEOUT)


@transaction.atomic
def decline_booking(*, booking_id: UUID, reason: str) -> None:
    booking, _ = lock_booking(booking_id=booking_id)
    apply_event(
        booking=booking,
        event=BookingEvent.DECLINE,
        closed_by=BookingActor.OWNER,
        decline_reason=reason,
    )


def decline_overlapping_requests(*, paid_booking: Booking) -> None:
    """Decline the requests that `paid_booking` makes impossible. Needs the space lock."""
    requests = Booking.objects.filter(
        space_id=paid_booking.space_id, status=BookingStatus.REQUESTED
    )
    for request in requests.filter_overlapping(start=paid_booking.start, end=paid_booking.end):
        apply_event(
            booking=request, event=BookingEvent.DECLINE_AS_TAKEN, closed_by=BookingActor.SYSTEM
        )
