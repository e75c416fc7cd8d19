from datetime import UTC, datetime, time, timedelta

import pytest

from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.factories import BookingFactory, build_period
from dvorik.search.tests.search_requests import get_ids, list_pin_ids, request_markers
from dvorik.spaces.models import SpaceType
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.spaces.weekly_schedule import WeeklyRule

FRIDAY_DAYTIME = [WeeklyRule(4, time(9), time(18))]


@pytest.mark.parametrize(
    ("covered", "expected_types"),
    [("true", ["covered", "underground", "garage"]), ("false", ["open"])],
)
def test_covered_filter_selects_types(api_client, covered, expected_types):
    spaces = {space_type: SpaceFactory(type=space_type) for space_type in SpaceType.values}

    pin_ids = list_pin_ids(api_client, covered=covered)

    assert pin_ids == get_ids(*(spaces[space_type] for space_type in expected_types))


def test_absent_covered_filter_keeps_every_type(api_client):
    spaces = [SpaceFactory(type=space_type) for space_type in SpaceType.values]

    assert list_pin_ids(api_client) == get_ids(*spaces)


def test_ev_filter_keeps_spaces_with_charging(api_client):
    space = SpaceFactory(ev_charging=True)
    SpaceFactory(ev_charging=False)

    assert list_pin_ids(api_client, evCharging="true") == get_ids(space)


def test_price_filter_includes_its_limit(api_client):
    space = SpaceFactory(price_per_hour=150_00)
    SpaceFactory(price_per_hour=150_01)

    assert list_pin_ids(api_client, maxPricePerHour=150_00) == get_ids(space)


def test_height_filter_keeps_high_enough_and_unstated_heights(api_client):
    spaces = [SpaceFactory(max_height_cm=210), SpaceFactory(max_height_cm=None)]
    SpaceFactory(max_height_cm=209)

    assert list_pin_ids(api_client, minHeightCm=210) == get_ids(*spaces)


def test_period_omits_space_that_closes_within_it(api_client):
    SpaceFactory(schedule=FRIDAY_DAYTIME)

    assert list_pin_ids(api_client, **build_period(17, 19)) == set()


def test_period_omits_space_with_overlapping_booking(api_client):
    BookingFactory(**build_period(10, 12))

    assert list_pin_ids(api_client, **build_period(11, 13)) == set()


def test_period_keeps_space_with_adjacent_booking(api_client):
    booking = BookingFactory(**build_period(10, 12))

    assert list_pin_ids(api_client, **build_period(12, 13)) == get_ids(booking.space)


def test_period_keeps_space_after_payment_deadline(api_client, clock):
    booking = BookingFactory(status=BookingStatus.AWAITING_PAYMENT, **build_period(10, 12))
    clock.shift(timedelta(minutes=15))

    assert list_pin_ids(api_client, **build_period(10, 12)) == get_ids(booking.space)


def test_period_is_converted_to_time_zone_of_each_space(api_client):
    moscow_space = SpaceFactory(schedule=FRIDAY_DAYTIME)
    SpaceFactory(schedule=FRIDAY_DAYTIME, lat=56.8, lon=60.6, time_zone="Asia/Yekaterinburg")

    pin_ids = list_pin_ids(api_client, bbox="30,50,65,60", **build_period(16, 18))

    assert pin_ids == get_ids(moscow_space)


@pytest.mark.parametrize(
    ("day", "utc_hour", "pin_count"), [(24, 7, 1), (24, 6, 0), (31, 8, 1), (31, 7, 0)]
)
def test_opening_time_follows_daylight_saving_time(api_client, day, utc_hour, pin_count):
    sunday_daytime = [WeeklyRule(6, time(9), time(18))]
    SpaceFactory(schedule=sunday_daytime, lat=52.5, lon=13.4, time_zone="Europe/Berlin")
    start = datetime(2027, 10, day, utc_hour, tzinfo=UTC)

    pin_ids = list_pin_ids(
        api_client, bbox="13,52,14,53", start=start, end=start + timedelta(hours=1)
    )

    assert len(pin_ids) == pin_count


@pytest.mark.parametrize(
    ("filters", "expected_code"),
    [
        ({"start": "2027-05-14T10:00Z"}, "validation_failed"),
        ({"start": "2027-05-14T10:00", "end": "2027-05-14T12:00"}, "validation_failed"),
        (build_period(12, 10), "period_too_short"),
        (build_period(10, 12, day=11), "start_in_past"),
        ({"start": "2027-05-14T10:00Z", "end": "9999-12-31T00:00Z"}, "period_too_long"),
        ({"covered": "sometimes"}, "validation_failed"),
        ({"maxPricePerHour": -1}, "validation_failed"),
        ({"maxPricePerHour": 10**30}, "validation_failed"),
        ({"minHeightCm": "nan"}, "validation_failed"),
    ],
)
def test_refuses_invalid_filter(api_client, filters, expected_code):
    assert request_markers(api_client, **filters).json()["code"] == expected_code
