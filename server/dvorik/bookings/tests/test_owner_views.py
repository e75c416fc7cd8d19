from datetime import timedelta

import pytest
from django.utils import timezone

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.periods import MAX_DURATION
from dvorik.bookings.serializers import MAX_LISTED_CONFLICT_COUNT
from dvorik.bookings.tests.api import create_request
from dvorik.bookings.tests.factories import BookingFactory, build_period
from dvorik.spaces.tests.factories import SpaceFactory

FRIDAY_WINDOW = build_period(0, 23)


@pytest.fixture
def space():
    return SpaceFactory()


@pytest.fixture
def client(space):
    return create_api_client(space.owner)


def get_ids(bookings):
    return [booking["id"] for booking in bookings]


def create_request_due_in(space, *, hours):
    return create_request(space=space, answer_deadline=timezone.now() + timedelta(hours=hours))


def find_conflict_ids(client, space, availability):
    response = client.post(f"/owner/spaces/{space.id}/conflicts", {"availability": availability})
    return get_ids(response.json()["bookings"])


def test_open_requests_are_listed_most_urgent_first(space, client):
    requests = {hours: create_request_due_in(space, hours=hours) for hours in (5, 0, 2)}
    create_request()

    results = client.get("/owner/requests").json()["results"]

    assert get_ids(results) == [str(requests[2].id), str(requests[5].id)]


def test_request_has_the_drivers_count_of_completed_bookings(space, client):
    driver = create_request(space=space).driver
    BookingFactory.create_batch(2, driver=driver, start=timezone.now() - timedelta(days=1))
    BookingFactory(driver=driver, status=BookingStatus.CANCELLED)

    [request] = client.get("/owner/requests").json()["results"]

    assert request["driverCompletedBookingCount"] == 2


def test_summary_has_the_count_and_the_earliest_deadline(space, client):
    for hours in (5, 0, 2):
        create_request_due_in(space, hours=hours)

    summary = client.get("/owner/requests/summary").json()

    assert summary == {"requestCount": 2, "earliestDeadline": "2027-05-12T08:00:00Z"}


def test_calendar_lists_the_live_bookings_that_overlap_the_window(space, client):
    booking = BookingFactory(space=space, **build_period(10, 12))
    BookingFactory(space=space, status=BookingStatus.CANCELLED, **build_period(10, 12))
    BookingFactory(space=space, **build_period(10, 12, day=15))
    BookingFactory(**build_period(10, 12))

    results = client.get("/owner/bookings", FRIDAY_WINDOW).json()["results"]

    assert get_ids(results) == [str(booking.id)]


def test_calendar_lists_a_longest_booking_that_ends_inside_the_window(space, client):
    end = build_period(10, 12)["end"]
    booking = BookingFactory(space=space, start=end - MAX_DURATION, end=end)

    results = client.get("/owner/bookings", FRIDAY_WINDOW).json()["results"]

    assert get_ids(results) == [str(booking.id)]


@pytest.mark.parametrize("path", ["/owner/requests", "/owner/bookings"])
def test_owner_list_filters_by_space(space, client, path):
    request = create_request(space=space)
    create_request(space__owner=space.owner)

    results = client.get(path, {**FRIDAY_WINDOW, "spaceId": space.id}).json()["results"]

    assert get_ids(results) == [str(request.id)]


@pytest.mark.parametrize("path", ["/owner/requests", "/owner/bookings"])
def test_owner_list_makes_two_queries(space, client, path, django_assert_num_queries):
    BookingFactory.create_batch(3, space__owner=space.owner, status=BookingStatus.REQUESTED)

    with django_assert_num_queries(2):
        results = client.get(path, FRIDAY_WINDOW).json()["results"]

    assert len(results) == 3


def test_every_unfinished_booking_conflicts_with_a_pause(space, client):
    booking = BookingFactory(space=space)
    BookingFactory(space=space, start=timezone.now() - timedelta(days=1))

    assert find_conflict_ids(client, space, []) == [str(booking.id)]


def test_only_bookings_outside_the_proposed_hours_conflict(space, client):
    BookingFactory(space=space, **build_period(10, 12))
    evening_booking = BookingFactory(space=space, **build_period(17, 19))

    conflict_ids = find_conflict_ids(
        client, space, [{"weekday": 4, "from": "10:00", "to": "18:00"}]
    )

    assert conflict_ids == [str(evening_booking.id)]


def test_conflicts_of_another_owners_space_are_not_found(space):
    client = create_api_client(UserFactory())

    response = client.post(f"/owner/spaces/{space.id}/conflicts", {"availability": []})

    assert response.status_code == 404


def test_conflicts_past_the_limit_are_counted_but_not_listed(space, client):
    for hour in range(MAX_LISTED_CONFLICT_COUNT + 1):
        BookingFactory(space=space, **build_period(hour, hour + 1))

    conflicts = client.post(f"/owner/spaces/{space.id}/conflicts", {"availability": []}).json()

    assert len(conflicts["bookings"]) == MAX_LISTED_CONFLICT_COUNT
    assert conflicts["bookingCount"] == MAX_LISTED_CONFLICT_COUNT + 1
