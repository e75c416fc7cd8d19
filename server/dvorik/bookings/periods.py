"""The limits on a booking's period, and its conversion to the local time of a space."""

import math
from bisect import bisect_left
from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from dvorik.bookings.errors import (
    PeriodTooLongError,
    PeriodTooShortError,
    StartInPastError,
    StartTooFarError,
)
from dvorik.common.errors import DomainError
from dvorik.spaces.weekly_schedule import MINUTES_PER_DAY, get_minute_of_week

MINUTE = timedelta(minutes=1)
MIN_DURATION = timedelta(hours=1)
MAX_DURATION = timedelta(days=30)
MAX_START_DELAY = timedelta(minutes=5)
MAX_LEAD_TIME = timedelta(days=180)


def validate_booking_period(*, start: datetime, end: datetime, now: datetime) -> None:
    if start < now - MAX_START_DELAY:
        raise StartInPastError(f"start={start} is more than {MAX_START_DELAY} before now={now}")
    if start > now + MAX_LEAD_TIME:
        raise StartTooFarError(f"start={start} is more than {MAX_LEAD_TIME} after now={now}")
    if end - start < MIN_DURATION:
        raise PeriodTooShortError(f"start={start}, end={end} is shorter than {MIN_DURATION}")
    if end - start > MAX_DURATION:
        raise PeriodTooLongError(f"start={start}, end={end} is longer than {MAX_DURATION}")


def is_valid_booking_period(*, start: datetime, end: datetime, now: datetime) -> bool:
    try:
        validate_booking_period(start=start, end=end, now=now)
    except DomainError:
        return False
    return True


class LocalSegment(NamedTuple):
    """Part of a period that lies within one local day and has one UTC offset."""

    start: datetime
    minutes_of_week: range


def count_minutes_with_same_offset(*, start: datetime, limit: int, zone: ZoneInfo) -> int:
    """Return how many of the `limit` minutes from `start` precede a change of UTC offset."""
    offset = start.astimezone(zone).utcoffset()

    def has_other_offset(minute_index: int) -> bool:
        return (start + minute_index * MINUTE).astimezone(zone).utcoffset() != offset

    return bisect_left(range(limit), True, key=has_other_offset)


def split_into_local_segments(
    *, start: datetime, end: datetime, time_zone: str
) -> Iterator[LocalSegment]:
    """Split the period, widened to whole minutes, at local midnights and UTC offset changes."""
    zone = ZoneInfo(time_zone)
    segment_start = start.astimezone(UTC).replace(second=0, microsecond=0)
    while segment_start < end:
        local_start = segment_start.astimezone(zone)
        first_minute = get_minute_of_week(
            weekday=local_start.weekday(), local_time=local_start.time()
        )
        minutes_until_midnight = MINUTES_PER_DAY - first_minute % MINUTES_PER_DAY
        minutes_until_end = math.ceil((end - segment_start) / MINUTE)
        minute_count = count_minutes_with_same_offset(
            start=segment_start, limit=min(minutes_until_midnight, minutes_until_end), zone=zone
        )
        yield LocalSegment(segment_start, range(first_minute, first_minute + minute_count))
        segment_start += minute_count * MINUTE
