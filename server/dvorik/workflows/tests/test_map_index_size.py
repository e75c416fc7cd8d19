from datetime import date, time, timedelta

from dvorik.spaces.input_serializers import MAX_RULE_COUNT
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.spaces.weekly_schedule import WeeklyRule
from dvorik.workflows.closed_date_serializers import MAX_DATE_DISTANCE


def test_space_with_the_most_rules_and_closed_dates_fits_the_map_index():
    rules = [WeeklyRule(n % 7, time(n // 7), time(n // 7, 30)) for n in range(MAX_RULE_COUNT)]
    dates = [date(2030, 1, 1) + timedelta(days=n) for n in range(MAX_DATE_DISTANCE.days + 2)]

    space = SpaceFactory(schedule=rules, closed_dates=dates)

    assert len(space.open_minutes) == MAX_RULE_COUNT
