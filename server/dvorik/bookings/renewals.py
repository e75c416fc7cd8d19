"""The offer to request an expired booking again."""

from dataclasses import dataclass
from datetime import date, datetime

from dvorik.bookings.chains import require_valid_extension
from dvorik.bookings.models import Booking, BookingStatus
from dvorik.bookings.policies import require_bookable_space
from dvorik.bookings.series import MIN_SERIES_DAY_COUNT, get_joint_bookings
from dvorik.bookings.series_quotes import quote_periods
from dvorik.bookings.timeline import IntervalState
from dvorik.common.errors import DomainError


@dataclass(frozen=True)
class Renewal:
    """The arguments with which `POST /bookings` books the period again, at today's price."""

    start: datetime
    end: datetime
    repeat_dates: list[date] | None
    total: int


def find_renewal(*, booking: Booking, now: datetime) -> Renewal | None:
    """Offer the days of an expired booking that are still free. Needs `effective_status`."""
    if booking.effective_status != BookingStatus.EXPIRED:
        return None
    periods = [(day.start, day.end) for day in get_joint_bookings(booking=booking)]
    if not can_request_again(booking=booking, periods=periods, now=now):
        return None
    quote = quote_periods(space=booking.space, periods=periods, now=now)
    free_days = [day for day in quote.days if day.state == IntervalState.FREE]
    if not free_days:
        return None
    is_series = len(free_days) >= MIN_SERIES_DAY_COUNT
    return Renewal(
        start=free_days[0].start,
        end=free_days[0].end,
        repeat_dates=[day.date for day in free_days] if is_series else None,
        total=quote.total,
    )


def can_request_again(
    *, booking: Booking, periods: list[tuple[datetime, datetime]], now: datetime
) -> bool:
    try:
        require_bookable_space(space=booking.space, driver=booking.driver)
        if booking.original_booking_id:
            require_valid_extension(extension=booking, now=now)
    except DomainError:
        return False
    # A request reserves no time, so availability does not reveal an earlier renewal.
    same_bookings = booking.driver.driver_bookings.filter(
        space_id=booking.space_id, start__in=[start for start, _ in periods]
    )
    return not same_bookings.filter_by_effective_status([BookingStatus.REQUESTED], now=now).exists()
