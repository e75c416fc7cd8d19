from datetime import time

from psycopg.types.range import Range

from dvorik.spaces.models import Space
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.spaces.weekly_schedule import WeeklyRule


def test_all_day_rules_merge_into_the_whole_week():
    assert list(SpaceFactory().open_minutes) == [Range(0, 10080)]


def test_sunday_overnight_rule_wraps_into_monday():
    space = SpaceFactory(schedule=[WeeklyRule(6, time(20), time(8))])

    assert list(space.open_minutes) == [Range(0, 480), Range(9840, 10080)]


def test_contains_lookup_excludes_a_range_that_crosses_a_gap():
    SpaceFactory(schedule=[WeeklyRule(0, time(8), time(10)), WeeklyRule(0, time(11), time(12))])

    assert not Space.objects.filter(open_minutes__contains=[Range(540, 690)]).exists()
