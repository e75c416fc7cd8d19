"""The days of a repeat booking."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from dvorik.bookings.errors import InvalidSeriesDatesError, SeriesPeriodTooLongError
from dvorik.bookings.models import Booking, BookingStatus
from dvorik.bookings.pricing import DAY

MIN_SERIES_DAY_COUNT = 2
MAX_SERIES_DAY_COUNT = 30


@dataclass(frozen=True)
class SeriesSummary:
    day_count: int
    weekdays: list[int]
    first_start: datetime
    last_start: datetime
    total: int


def get_local_date(*, instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def validate_series_date(*, local_date: date, first_date: date) -> None:
    if not 0 <= (local_date - first_date).days < MAX_SERIES_DAY_COUNT:
        raise InvalidSeriesDatesError(
            f"date={local_date} is outside the {MAX_SERIES_DAY_COUNT} days from {first_date}"
        )


def list_series_dates(
    *, first_date: date, last_date: date, weekdays: Collection[int]
) -> list[date]:
    validate_series_date(local_date=last_date, first_date=first_date)
    dates = (first_date + timedelta(days=i) for i in range((last_date - first_date).days + 1))
    return [local_date for local_date in dates if local_date.weekday() in weekdays]


def repeat_period(
    *, start: datetime, end: datetime, local_date: date, time_zone: str
) -> tuple[datetime, datetime]:
    """Return the period that starts on `local_date` and has the same local wall-clock times."""
    # Arithmetic within one ZoneInfo ignores UTC offsets, so it keeps the wall-clock time.
    zone = ZoneInfo(time_zone)
    local_start, local_end = start.astimezone(zone), end.astimezone(zone)
    if local_end - local_start > DAY:
        raise SeriesPeriodTooLongError(f"start={start}, end={end} would overlap its next day")
    validate_series_date(local_date=local_date, first_date=local_start.date())
    shift = local_date - local_start.date()
    return (local_start + shift).astimezone(UTC), (local_end + shift).astimezone(UTC)


def get_joint_bookings(*, booking: Booking) -> list[Booking]:
    """Return the bookings that change status together with `booking`, earliest first.

    These are the unpaid days of its series that have its status, or else `booking` alone.
    """
    if booking.series is None or booking.payment_id:
        return [booking]
    return [day for day in list_series_days(booking=booking) if day.status == booking.status]


def list_series_days(*, booking: Booking) -> list[Booking]:
    return sorted(booking.series.days.all(), key=lambda day: day.start) if booking.series else []


def list_remaining_days(*, booking: Booking, now: datetime) -> list[Booking]:
    """Return the paid days of the series of `booking` that have not started, earliest first."""
    days = list_series_days(booking=booking)
    return [day for day in days if day.status == BookingStatus.PAID and now < day.start]


def summarize_series(*, booking: Booking) -> SeriesSummary | None:
    """Describe the days for which `booking` stands in a list; None if it stands for itself."""
    if booking.status == BookingStatus.PAID:
        days = [
            day
            for day in list_series_days(booking=booking)
            if day.status == BookingStatus.PAID and day.start >= booking.start
        ]
    else:
        days = get_joint_bookings(booking=booking)
    if len(days) < MIN_SERIES_DAY_COUNT:
        return None
    dates = [get_local_date(instant=day.start, time_zone=day.time_zone) for day in days]
    return SeriesSummary(
        day_count=len(days),
        weekdays=sorted({local_date.weekday() for local_date in dates}),
        first_start=days[0].start,
        last_start=days[-1].start,
        total=sum(day.total for day in days),
    )


def group_by_series(bookings: Iterable[Booking]) -> list[list[Booking]]:
    """Return one list per series and one per booking without a series, each earliest first."""
    groups: dict[UUID, list[Booking]] = defaultdict(list)
    for booking in sorted(bookings, key=lambda row: row.start):
        groups[booking.series_id or booking.id].append(booking)
    return list(groups.values())
