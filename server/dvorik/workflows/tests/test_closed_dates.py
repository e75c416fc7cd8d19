from datetime import date, timedelta

import pytest

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.api import create_request, get_refusal, post_action, post_booking
from dvorik.bookings.tests.factories import BookingFactory, build_moscow_time, build_period
from dvorik.search.tests.search_requests import get_ids, list_pin_ids
from dvorik.spaces.tests.factories import SpaceFactory, edit_listing

pytestmark = pytest.mark.usefixtures("clock")

FRIDAY = date(2027, 5, 14)


def change_dates(owner, **fields):
    """Close Friday for all spaces of `owner`, unless `fields` say otherwise."""
    body = {"firstDate": FRIDAY, "lastDate": FRIDAY, "isClosed": True, **fields}
    return create_api_client(owner).post("/owner/closed-dates", body)


def list_closed_dates(owner):
    spaces = create_api_client(owner).get("/owner/closed-dates").json()["spaces"]
    return {space["title"]: space["closedDates"] for space in spaces}


def request_conflicts(client, **parameters):
    query = {"firstDate": FRIDAY, "lastDate": FRIDAY, **parameters}
    return client.get("/owner/closed-dates/conflicts", query)


def list_conflict_ids(owner, **parameters):
    bookings = request_conflicts(create_api_client(owner), **parameters).json()["bookings"]
    return {booking["id"] for booking in bookings}


def is_quoted_as_available(space, period):
    client = create_api_client(UserFactory())
    return client.get(f"/spaces/{space.id}/quote", period).json()["isAvailable"]


def test_closing_one_space_leaves_the_others_open():
    yard = SpaceFactory(title="Yard")
    SpaceFactory(title="Garage", owner=yard.owner)

    change_dates(yard.owner, spaceId=yard.id, lastDate="2027-05-15")

    assert list_closed_dates(yard.owner) == {"Yard": ["2027-05-14", "2027-05-15"], "Garage": []}


def test_closing_without_a_space_closes_all_of_the_owner():
    yard = SpaceFactory(title="Yard")
    SpaceFactory(title="Garage", owner=yard.owner)

    change_dates(yard.owner)

    assert list_closed_dates(yard.owner) == {"Yard": ["2027-05-14"], "Garage": ["2027-05-14"]}


def test_closing_all_spaces_does_not_affect_other_owners():
    other_space = SpaceFactory(title="Yard")

    change_dates(SpaceFactory().owner)

    assert list_closed_dates(other_space.owner) == {"Yard": []}


def test_space_of_another_owner_is_not_found():
    assert change_dates(UserFactory(), spaceId=SpaceFactory().id).status_code == 404


def test_reopening_splits_a_closed_range():
    owner = SpaceFactory(title="Yard").owner
    change_dates(owner, firstDate="2027-05-13", lastDate="2027-05-15")

    change_dates(owner, isClosed=False)

    assert list_closed_dates(owner) == {"Yard": ["2027-05-13", "2027-05-15"]}


def test_dates_that_have_passed_at_the_space_are_dropped():
    moscow_space = SpaceFactory(title="Moscow")
    SpaceFactory(title="Honolulu", time_zone="Pacific/Honolulu", owner=moscow_space.owner)

    change_dates(moscow_space.owner, firstDate="2027-05-10", lastDate="2027-05-11")

    assert list_closed_dates(moscow_space.owner) == {"Moscow": [], "Honolulu": ["2027-05-11"]}


def test_editing_the_listing_keeps_closed_dates():
    space = SpaceFactory(closed_dates=[FRIDAY])

    edit_listing(space, content={"title": "Yard"})

    assert list_closed_dates(space.owner) == {"Yard": ["2027-05-14"]}


@pytest.mark.parametrize(
    "fields",
    [
        {"lastDate": "2027-05-13"},
        {"lastDate": "2028-05-13"},
        {"lastDate": "9999-12-31"},
        {"firstDate": "0001-01-01"},
        {"firstDate": "2027-02-30"},
        {"spaceId": None},
    ],
)
def test_invalid_change_is_refused(fields):
    response = change_dates(SpaceFactory().owner, **fields)

    assert get_refusal(response) == (400, "validation_failed")


def test_search_for_a_closed_date_omits_the_space():
    SpaceFactory(closed_dates=[FRIDAY])
    open_space = SpaceFactory(closed_dates=[FRIDAY + timedelta(days=1)])

    pin_ids = list_pin_ids(create_api_client(UserFactory()), **build_period(10, 12))

    assert pin_ids == get_ids(open_space)


@pytest.mark.parametrize(
    ("start", "end", "is_available"),
    [
        (build_moscow_time(22, day=13), build_moscow_time(0), True),
        (build_moscow_time(22, day=13), build_moscow_time(0, 1), False),
        (build_moscow_time(10, day=13), build_moscow_time(10, day=15), False),
        (build_moscow_time(23, 59), build_moscow_time(2, day=15), False),
        (build_moscow_time(0, day=15), build_moscow_time(2, day=15), True),
    ],
)
def test_closed_date_runs_from_midnight_to_midnight(start, end, is_available):
    space = SpaceFactory(closed_dates=[FRIDAY])

    assert is_quoted_as_available(space, {"start": start, "end": end}) is is_available


@pytest.mark.parametrize(
    ("time_zone", "is_available"), [("Europe/Moscow", True), ("Asia/Vladivostok", False)]
)
def test_closed_date_is_in_the_time_zone_of_the_space(time_zone, is_available):
    space = SpaceFactory(closed_dates=[FRIDAY], time_zone=time_zone)

    assert is_quoted_as_available(space, build_period(20, 22, day=13)) is is_available


def test_timeline_shows_a_closed_date():
    space = SpaceFactory(closed_dates=[FRIDAY])
    window = {"start": build_moscow_time(12, day=13), "end": build_moscow_time(12, day=15)}

    response = create_api_client(UserFactory()).get(f"/spaces/{space.id}/availability", window)

    assert [(row["state"], row["start"]) for row in response.json()["intervals"]] == [
        ("free", "2027-05-13T09:00:00Z"),
        ("closed", "2027-05-13T21:00:00Z"),
        ("free", "2027-05-14T21:00:00Z"),
    ]


def test_booking_on_a_closed_date_is_refused():
    response = post_booking(SpaceFactory(closed_dates=[FRIDAY]))

    assert get_refusal(response) == (409, "time_unavailable")


def test_request_cannot_be_accepted_after_its_date_is_closed():
    request = create_request(**build_period(10, 12))
    change_dates(request.owner)

    response = post_action(request, "accept", user=request.owner)

    assert get_refusal(response) == (409, "time_unavailable")


def test_closing_keeps_a_paid_booking():
    booking = BookingFactory(**build_period(10, 12))

    change_dates(booking.owner)

    booking.refresh_from_db()
    assert booking.status == BookingStatus.PAID


def test_conflicts_are_the_unfinished_bookings_within_the_dates():
    space = SpaceFactory()
    paid_booking = BookingFactory(space=space, **build_period(10, 12))
    request = create_request(space=space, **build_period(13, 15))
    BookingFactory(space=space, status=BookingStatus.CANCELLED, **build_period(16, 18))
    BookingFactory(space=space, start=build_moscow_time(22, day=13), end=build_moscow_time(0))
    BookingFactory(**build_period(10, 12))

    assert list_conflict_ids(space.owner) == get_ids(paid_booking, request)


def test_conflicts_use_the_time_zone_of_each_space():
    moscow_booking = BookingFactory(**build_period(20, 22, day=13))
    vladivostok_space = SpaceFactory(owner=moscow_booking.owner, time_zone="Asia/Vladivostok")
    vladivostok_booking = BookingFactory(space=vladivostok_space, **build_period(20, 22, day=13))

    assert list_conflict_ids(moscow_booking.owner) == get_ids(vladivostok_booking)


def test_conflicts_can_be_limited_to_one_space():
    booking = BookingFactory(**build_period(10, 12))
    BookingFactory(space__owner=booking.owner, **build_period(10, 12))

    assert list_conflict_ids(booking.owner, spaceId=booking.space_id) == get_ids(booking)


def test_conflicts_beyond_the_listed_ones_are_counted():
    space = SpaceFactory()
    BookingFactory.create_batch(21, space=space, status=BookingStatus.REQUESTED)

    conflicts = request_conflicts(create_api_client(space.owner)).json()

    assert (len(conflicts["bookings"]), conflicts["bookingCount"]) == (20, 21)


def test_conflicts_make_a_constant_number_of_queries(django_assert_num_queries):
    owner = UserFactory()
    BookingFactory.create_batch(3, space__owner=owner)
    client = create_api_client(owner)

    with django_assert_num_queries(4):
        request_conflicts(client)


def test_list_makes_a_constant_number_of_queries(django_assert_num_queries):
    owner = UserFactory()
    SpaceFactory.create_batch(3, owner=owner)
    client = create_api_client(owner)

    with django_assert_num_queries(2):
        client.get("/owner/closed-dates")
