from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.db import IntegrityError
from django.utils import timezone
from hypothesis import given, settings
from hypothesis import strategies as st

from dvorik.bookings.availability import (
    build_availability_check,
    filter_available_spaces,
    is_space_available,
)
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.periods import MINUTE, split_into_local_segments
from dvorik.bookings.tests.factories import BookingFactory, build_moscow_time, build_period
from dvorik.spaces.models import Space
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.spaces.weekly_schedule import WeeklyRule, get_minute_of_week

FRIDAY = 4
SUNDAY = 6
OFFSET_CHANGES = [
    ("Europe/Berlin", datetime(2027, 3, 28, 1, tzinfo=UTC)),
    ("Europe/Berlin", datetime(2027, 10, 31, 1, tzinfo=UTC)),
    ("America/Santiago", datetime(2027, 4, 4, 3, tzinfo=UTC)),
    ("Australia/Lord_Howe", datetime(2027, 10, 2, 15, 30, tzinfo=UTC)),
]


def is_available(space, *, start, end):
    return is_space_available(space=space, start=start, end=end, now=timezone.now())


@pytest.mark.parametrize(("weekday", "day"), [(FRIDAY, 14), (SUNDAY, 16)])
def test_overnight_rule_covers_a_period_across_midnight(weekday, day):
    space = SpaceFactory(schedule=[WeeklyRule(weekday, time(20), time(8))])

    assert is_available(
        space, start=build_moscow_time(23, 30, day=day), end=build_moscow_time(1, 30, day=day + 1)
    )


@pytest.mark.parametrize(("second_from_time", "expected"), [(time(12), True), (time(12, 1), False)])
def test_two_rules_cover_a_period_only_without_a_gap(second_from_time, expected):
    space = SpaceFactory(
        schedule=[
            WeeklyRule(FRIDAY, time(8), time(12)),
            WeeklyRule(FRIDAY, second_from_time, time(18)),
        ]
    )

    assert is_available(space, **build_period(10, 14)) is expected


@pytest.mark.parametrize(("overrun_seconds", "expected"), [(0, True), (1, False)])
def test_period_may_end_at_closing_time_but_not_after(overrun_seconds, expected):
    space = SpaceFactory(schedule=[WeeklyRule(FRIDAY, time(8), time(12))])
    end = build_moscow_time(12) + timedelta(seconds=overrun_seconds)

    assert is_available(space, start=build_moscow_time(8), end=end) is expected


def test_always_open_space_is_available_for_thirty_days():
    start = build_moscow_time(10)

    assert is_available(SpaceFactory(), start=start, end=start + timedelta(days=30))


@pytest.mark.parametrize(("utc_start", "expected"), [(time(6, 59), False), (time(7), True)])
def test_opening_time_follows_daylight_saving_time(utc_start, expected):
    space = SpaceFactory(
        time_zone="Europe/Berlin", schedule=[WeeklyRule(SUNDAY, time(9), time(18))]
    )
    start = datetime.combine(datetime(2027, 3, 28, tzinfo=UTC), utc_start, UTC)

    assert is_available(space, start=start, end=start + timedelta(hours=1)) is expected


def test_each_space_is_checked_in_its_own_time_zone():
    schedule = [WeeklyRule(FRIDAY, time(10), time(12))]
    moscow_space = SpaceFactory(time_zone="Europe/Moscow", schedule=schedule)
    SpaceFactory(time_zone="Europe/Samara", schedule=schedule)

    check = build_availability_check(
        time_zones=["Europe/Moscow", "Europe/Samara"], now=timezone.now(), **build_period(10, 12)
    )
    spaces = filter_available_spaces(spaces=Space.objects.all(), check=check)

    assert list(spaces) == [moscow_space]


@settings(deadline=None)
@given(
    offset_change=st.sampled_from(OFFSET_CHANGES),
    minutes_before_change=st.integers(0, 1_600),
    minute_count=st.integers(60, 3_000),
)
def test_segments_map_every_minute_to_its_local_time_around_an_offset_change(
    offset_change, minutes_before_change, minute_count
):
    time_zone, change_time = offset_change
    start = change_time - minutes_before_change * MINUTE
    local_times = [
        (start + index * MINUTE).astimezone(ZoneInfo(time_zone)) for index in range(minute_count)
    ]

    segments = split_into_local_segments(
        start=start, end=start + minute_count * MINUTE, time_zone=time_zone
    )

    assert [minute for segment in segments for minute in segment.minutes_of_week] == [
        get_minute_of_week(weekday=local.weekday(), local_time=local.time())
        for local in local_times
    ]


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        (BookingStatus.REQUESTED, True),
        (BookingStatus.AWAITING_PAYMENT, False),
        (BookingStatus.PAID, False),
        (BookingStatus.ACTIVE, False),
        (BookingStatus.DECLINED, True),
        (BookingStatus.CANCELLED, True),
        (BookingStatus.EXPIRED, True),
    ],
)
def test_only_reserving_statuses_make_an_overlapping_period_unavailable(status, expected):
    booking = BookingFactory(status=status, **build_period(10, 12))

    assert is_available(booking.space, **build_period(11, 13)) is expected


@pytest.mark.parametrize("period", [build_period(9, 10), build_period(12, 13)])
def test_adjacent_period_is_available(period):
    booking = BookingFactory(**build_period(10, 12))

    assert is_available(booking.space, **period)


def test_period_is_available_at_the_payment_deadline_without_the_worker(clock):
    booking = BookingFactory(status=BookingStatus.AWAITING_PAYMENT, **build_period(10, 12))

    clock.move_to(booking.payment_deadline)

    assert is_available(booking.space, **build_period(10, 12))


def test_database_refuses_overlapping_reservations():
    booking = BookingFactory(**build_period(10, 12))

    with pytest.raises(IntegrityError, match="booking_no_overlap"):
        BookingFactory(space=booking.space, **build_period(11, 13))
