"""The owner's answer to a request."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q

from dvorik.accounts.blocks import has_block_between
from dvorik.bookings.availability import require_available_space
from dvorik.bookings.errors import DriverUnavailableError
from dvorik.bookings.models import Booking, BookingActor, BookingStatus
from dvorik.bookings.notifications import notify_status_changed
from dvorik.bookings.policies import PAYMENT_TIMEOUT
from dvorik.bookings.series import get_joint_bookings
from dvorik.bookings.services.transitions import apply_event, lock_booking, store_event
from dvorik.bookings.state_table import BookingEvent, require_permitted_event


@transaction.atomic
def accept_booking(*, booking_id: UUID) -> None:
    """Reserve the requested period, or every day of a series, for `PAYMENT_TIMEOUT`."""
    booking, now = lock_booking(booking_id=booking_id)
    require_permitted_event(status=booking.status, event=BookingEvent.ACCEPT)
    is_blocked = has_block_between(first_user_id=booking.driver_id, second_user_id=booking.owner_id)
    if is_blocked or not booking.driver.is_active:
        raise DriverUnavailableError(f"driver_id={booking.driver_id} is blocked or not active")

    days = get_joint_bookings(booking=booking)
    for day in days:
        require_available_space(space=booking.space, start=day.start, end=day.end, now=now)
        store_event(booking=day, event=BookingEvent.ACCEPT, payment_deadline=now + PAYMENT_TIMEOUT)
    notify_status_changed(bookings=days, event=BookingEvent.ACCEPT)


@transaction.atomic
def decline_booking(*, booking_id: UUID, reason: str) -> None:
    booking, _ = lock_booking(booking_id=booking_id)
    apply_event(
        bookings=get_joint_bookings(booking=booking),
        event=BookingEvent.DECLINE,
        closed_by=BookingActor.OWNER,
        decline_reason=reason,
    )


def decline_overlapping_requests(*, paid_bookings: list[Booking]) -> None:
    """Decline the requests that `paid_bookings` of one space overlap. Needs the space lock.

    A requested series loses only the overlapped days.
    """
    overlaps = [Q(start__lt=booking.end, end__gt=booking.start) for booking in paid_bookings]
    requests = Booking.objects.filter(
        Q(*overlaps, _connector=Q.OR),
        space_id=paid_bookings[0].space_id,
        status=BookingStatus.REQUESTED,
    )
    apply_event(
        bookings=requests, event=BookingEvent.DECLINE_AS_TAKEN, closed_by=BookingActor.SYSTEM
    )
