"""The free, taken and closed intervals of one space."""

from bisect import bisect_right
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from itertools import groupby, pairwise
from zoneinfo import ZoneInfo

from dvorik.bookings.periods import MINUTE, split_into_local_segments
from dvorik.spaces.models import Space

Period = tuple[datetime, datetime]


class IntervalState(StrEnum):
    FREE = "free"
    TAKEN = "taken"
    CLOSED = "closed"


@dataclass(frozen=True)
class Interval:
    start: datetime
    end: datetime
    state: IntervalState


def build_timeline(
    *, space: Space, start: datetime, end: datetime, now: datetime
) -> list[Interval]:
    """Return consecutive intervals that cover `[start, end)`. Neighbours differ in state."""
    reservations = space.bookings.filter_reserving(now=now).filter_overlapping(start=start, end=end)
    taken_periods = list(reservations.order_by("start").values_list("start", "end"))
    open_periods = list(generate_open_periods(space=space, start=start, end=end))

    def get_state(period: Period) -> IntervalState:
        if contains_instant(taken_periods, period[0]):
            return IntervalState.TAKEN
        is_open = contains_instant(open_periods, period[0])
        return IntervalState.FREE if is_open else IntervalState.CLOSED

    edges = {edge for period in taken_periods + open_periods for edge in period}
    boundaries = [start, *sorted(edge for edge in edges if start < edge < end), end]
    intervals = []
    for state, group in groupby(pairwise(boundaries), key=get_state):
        periods = list(group)
        intervals.append(Interval(start=periods[0][0], end=periods[-1][1], state=state))
    return intervals


def generate_open_periods(*, space: Space, start: datetime, end: datetime) -> Iterator[Period]:
    segments = split_into_local_segments(start=start, end=end, time_zone=space.time_zone)
    for segment_start, minutes in segments:
        if segment_start.astimezone(ZoneInfo(space.time_zone)).date() in space.closed_dates:
            continue
        for open_range in space.open_minutes:
            first_index = max(open_range.lower, minutes.start) - minutes.start
            end_index = min(open_range.upper, minutes.stop) - minutes.start
            if first_index < end_index:
                yield segment_start + first_index * MINUTE, segment_start + end_index * MINUTE


def contains_instant(periods: list[Period], instant: datetime) -> bool:
    """Return whether one of the sorted, disjoint `periods` contains `instant`."""
    index = bisect_right(periods, instant, key=lambda period: period[0])
    return index > 0 and instant < periods[index - 1][1]
