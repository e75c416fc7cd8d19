"""Weekly availability as ranges of local minutes, counted from Monday 00:00."""

from collections.abc import Sequence
from datetime import time
from typing import NamedTuple

from psycopg.types.range import Range

from dvorik.spaces.models import AvailabilityRule, Space

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY


class WeeklyRule(NamedTuple):
    weekday: int
    from_time: time
    to_time: time


def get_minute_of_week(*, weekday: int, local_time: time) -> int:
    return weekday * MINUTES_PER_DAY + local_time.hour * 60 + local_time.minute


def build_minute_ranges(*, first_minute: int, minute_count: int) -> list[Range[int]]:
    """Return the ranges that `minute_count` minutes cover, wrapping from Sunday into Monday."""
    end_minute = first_minute + min(minute_count, MINUTES_PER_WEEK)
    if end_minute <= MINUTES_PER_WEEK:
        return [Range(first_minute, end_minute)]
    return [Range(first_minute, MINUTES_PER_WEEK), Range(0, end_minute - MINUTES_PER_WEEK)]


def convert_rules_to_minute_ranges(rules: Sequence[WeeklyRule]) -> list[Range[int]]:
    """Return one or two ranges per rule. PostgreSQL merges adjacent ranges when it stores them."""
    ranges = []
    for rule in rules:
        first_minute = get_minute_of_week(weekday=rule.weekday, local_time=rule.from_time)
        end_minute = get_minute_of_week(weekday=rule.weekday, local_time=rule.to_time)
        if end_minute <= first_minute:
            end_minute += MINUTES_PER_DAY
        minute_count = end_minute - first_minute
        ranges += build_minute_ranges(first_minute=first_minute, minute_count=minute_count)
    return ranges


def replace_availability_rules(*, space: Space, rules: Sequence[WeeklyRule]) -> None:
    """Store `rules` and the `open_minutes` derived from them. Call inside a transaction."""
    space.availability_rules.all().delete()
    AvailabilityRule.objects.bulk_create(
        AvailabilityRule(space=space, **rule._asdict()) for rule in rules
    )
    space.open_minutes = convert_rules_to_minute_ranges(rules)
    space.save(update_fields=["open_minutes"])
    space.refresh_from_db(fields=["open_minutes"])
