from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime

from dvorik.bookings.periods import is_valid_booking_period, validate_booking_period
from dvorik.bookings.pricing import calculate_space_price
from dvorik.bookings.series import get_local_date, list_series_dates, repeat_period
from dvorik.bookings.timeline import Interval, IntervalState, build_timeline
from dvorik.spaces.models import Space


@dataclass(frozen=True)
class QuotedDay:
    date: date
    start: datetime
    end: datetime
    state: IntervalState
    total: int


@dataclass(frozen=True)
class SeriesQuote:
    days: list[QuotedDay]
    # The price of the free days.
    total: int


def build_series_quote(
    *,
    space: Space,
    start: datetime,
    end: datetime,
    weekdays: Collection[int],
    last_date: date,
    now: datetime,
) -> SeriesQuote:
    """Quote the period on each of `weekdays` from the local date of `start` to `last_date`."""
    validate_booking_period(start=start, end=end, now=now)
    first_date = get_local_date(instant=start, time_zone=space.time_zone)
    periods = [
        repeat_period(start=start, end=end, local_date=local_date, time_zone=space.time_zone)
        for local_date in list_series_dates(
            first_date=first_date, last_date=last_date, weekdays=weekdays
        )
    ]
    return quote_periods(space=space, periods=periods, now=now)


def quote_periods(
    *, space: Space, periods: list[tuple[datetime, datetime]], now: datetime
) -> SeriesQuote:
    """Quote the sorted `periods`. One outside the limits of a booking counts as closed."""
    if not periods:
        return SeriesQuote(days=[], total=0)
    timeline = build_timeline(space=space, start=periods[0][0], end=periods[-1][1], now=now)
    days = [
        QuotedDay(
            date=get_local_date(instant=start, time_zone=space.time_zone),
            start=start,
            end=end,
            state=get_period_state(timeline=timeline, start=start, end=end, now=now),
            total=calculate_space_price(space=space, start=start, end=end).total,
        )
        for start, end in periods
    ]
    total = sum(day.total for day in days if day.state == IntervalState.FREE)
    return SeriesQuote(days=days, total=total)


def get_period_state(
    *, timeline: list[Interval], start: datetime, end: datetime, now: datetime
) -> IntervalState:
    states = {
        interval.state for interval in timeline if interval.start < end and interval.end > start
    }
    if IntervalState.CLOSED in states or not is_valid_booking_period(start=start, end=end, now=now):
        return IntervalState.CLOSED
    return IntervalState.TAKEN if IntervalState.TAKEN in states else IntervalState.FREE
