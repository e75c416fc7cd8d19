"""A chain is a booking and its extensions. Its live bookings are consecutive in time."""

from datetime import datetime

from django.db.models import Q

from dvorik.bookings.errors import ExtensionPendingError, NotExtendableError
from dvorik.bookings.models import LIVE_STATUSES, UNPAID_STATUSES, Booking, BookingQuerySet


def get_chain(*, booking: Booking, now: datetime) -> BookingQuerySet:
    """Return the live bookings of the chain of `booking`, earliest first."""
    original_id = booking.original_booking_id or booking.id
    chain = Booking.objects.filter(Q(id=original_id) | Q(original_booking_id=original_id))
    return chain.filter_by_effective_status(LIVE_STATUSES, now=now).order_by("start")


def list_later_extensions(*, booking: Booking) -> list[Booking]:
    """Return the extensions after a paid `booking` whose stored status is live, earliest first."""
    if booking.payment_id is None:
        return []
    extensions = (booking.original_booking or booking).extensions.all()
    return sorted(
        (row for row in extensions if row.status in LIVE_STATUSES and row.start >= booking.end),
        key=lambda row: row.start,
    )


def require_valid_extension(*, extension: Booking, now: datetime) -> None:
    """Require the new `extension` to continue a chain that is fully paid.

    A paid booking neither expires nor is declined, so only a cancellation can orphan an extension.
    """
    chain = get_chain(booking=extension, now=now)
    own_chain = chain.filter(driver_id=extension.driver_id, space_id=extension.space_id)
    bookings = list(own_chain)
    original_id = extension.original_booking_id
    if not bookings or bookings[0].original_booking_id or bookings[0].payment_id is None:
        raise NotExtendableError(
            f"original_booking_id={original_id} is not the caller's paid booking at this space"
        )
    last_booking = bookings[-1]
    if last_booking.effective_status in UNPAID_STATUSES:
        raise ExtensionPendingError(f"The extension booking_id={last_booking.id} is not paid")
    if (extension.start, extension.plate) != (last_booking.end, last_booking.plate):
        raise NotExtendableError(
            f"start and plate must equal the end and plate of booking_id={last_booking.id}"
        )
