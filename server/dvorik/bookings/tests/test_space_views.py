from datetime import time, timedelta

import pytest
from django.utils import timezone

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.bookings.tests.factories import BookingFactory, build_moscow_time, build_period
from dvorik.spaces.models import SpaceStatus
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.spaces.weekly_schedule import WeeklyRule


def fetch_resource(space, resource, **period):
    return create_api_client(UserFactory()).get(f"/spaces/{space.id}/{resource}", period)


def fetch_quote(space, *, hours):
    start = build_moscow_time(10)
    return fetch_resource(space, "quote", start=start, end=start + timedelta(hours=hours)).json()


def list_intervals(space, **window):
    intervals = fetch_resource(space, "availability", **window).json()["intervals"]
    return [(row["start"][8:16], row["end"][8:16], row["state"]) for row in intervals]


def test_quote_has_the_total_its_breakdown_and_the_cancellation_deadline():
    assert fetch_quote(SpaceFactory(), hours=26) == {
        "total": 1_200_00,
        "price": {
            "dayCount": 1,
            "pricePerDay": 1_000_00,
            "hourCount": 2,
            "pricePerHour": 100_00,
            "total": 1_200_00,
        },
        "isAvailable": True,
        "freeCancellationDeadline": "2027-05-13T07:00:00Z",
        "fullDayOffer": None,
    }


def test_quote_charges_elapsed_time_across_a_daylight_saving_change():
    period = {"start": "2027-10-31T01:00:00+02:00", "end": "2027-10-31T04:00:00+01:00"}

    quote = fetch_resource(SpaceFactory(time_zone="Europe/Berlin"), "quote", **period).json()

    assert quote["price"]["hourCount"] == 4


def test_quote_within_a_day_of_the_start_has_no_free_cancellation():
    quote = fetch_resource(SpaceFactory(), "quote", **build_period(9, 12, day=13)).json()

    assert quote["freeCancellationDeadline"] is None


def test_quote_reports_a_taken_period():
    booking = BookingFactory(**build_period(11, 13))

    assert fetch_quote(booking.space, hours=2)["isAvailable"] is False


@pytest.mark.parametrize(
    ("hours", "expected_offer"),
    [
        (10, None),
        (11, {"end": "2027-05-15T07:00:00Z", "total": 1_000_00}),
        (24, None),
        (47, {"end": "2027-05-16T07:00:00Z", "total": 2_000_00}),
    ],
)
def test_quote_offers_full_days_only_when_they_are_cheaper(hours, expected_offer):
    assert fetch_quote(SpaceFactory(), hours=hours)["fullDayOffer"] == expected_offer


def test_quote_offers_no_full_day_whose_extra_time_is_taken():
    booking = BookingFactory(**build_period(9, 10, day=15))

    assert fetch_quote(booking.space, hours=23)["fullDayOffer"] is None


def test_quote_refuses_a_period_that_cannot_be_booked():
    assert fetch_quote(SpaceFactory(), hours=0.5)["code"] == "period_too_short"


@pytest.mark.parametrize("resource", ["quote", "availability"])
def test_unpublished_space_is_not_found(resource):
    space = SpaceFactory(status=SpaceStatus.PENDING)

    assert fetch_resource(space, resource, **build_period(10, 12)).status_code == 404


def test_timeline_covers_the_window_with_free_taken_and_closed_intervals():
    space = SpaceFactory(schedule=[WeeklyRule(4, time(8), time(22))])
    BookingFactory(space=space, **build_period(10, 12))
    BookingFactory(space=space, **build_period(12, 13))

    assert list_intervals(space, **build_period(3, 23)) == [
        ("14T00:00", "14T05:00", "closed"),
        ("14T05:00", "14T07:00", "free"),
        ("14T07:00", "14T10:00", "taken"),
        ("14T10:00", "14T19:00", "free"),
        ("14T19:00", "14T20:00", "closed"),
    ]


def test_timeline_of_an_always_open_space_is_one_interval():
    window = {"start": build_moscow_time(3), "end": build_moscow_time(3, day=28)}

    assert list_intervals(SpaceFactory(), **window) == [("14T00:00", "28T00:00", "free")]


def test_timeline_follows_daylight_saving_time():
    space = SpaceFactory(time_zone="Europe/Berlin", schedule=[WeeklyRule(6, time(9), time(0))])

    assert list_intervals(space, start="2027-03-28T00:00:00Z", end="2027-03-28T12:00:00Z") == [
        ("28T00:00", "28T07:00", "closed"),
        ("28T07:00", "28T12:00", "free"),
    ]


@pytest.mark.parametrize(
    ("lead_days", "day_count"), [(0, 0), (0, -1), (0, 63), (2_900_000, 1), (-700_000, 1)]
)
def test_timeline_refuses_a_window_past_its_limits(lead_days, day_count):
    start = timezone.now() + timedelta(days=lead_days)
    end = start + timedelta(days=day_count)

    assert fetch_resource(SpaceFactory(), "availability", start=start, end=end).status_code == 400
