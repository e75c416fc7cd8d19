from datetime import time, timedelta

import pytest
from django.utils import timezone

from dvorik.accounts.models import Block, UserStatus
from dvorik.accounts.tests.factories import UserFactory
from dvorik.bookings.models import Booking, BookingStatus
from dvorik.bookings.services import creation
from dvorik.bookings.tests.api import (
    create_request,
    create_unpaid_booking,
    fetch_booking,
    get_refusal,
    post_booking,
)
from dvorik.bookings.tests.factories import BookingFactory, build_moscow_time, build_period
from dvorik.spaces.models import Space, SpaceStatus
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.spaces.weekly_schedule import WeeklyRule

KEY_HEADER = {"Idempotency-Key": "key-1"}


def test_instant_booking_awaits_payment_for_fifteen_minutes():
    response = post_booking(SpaceFactory())

    assert response.status_code == 201
    assert response.json()["status"] == "awaitingPayment"
    assert response.json()["paymentDeadline"] == "2027-05-12T06:15:00Z"


@pytest.mark.parametrize(
    ("lead_time", "expected_timeout"),
    [
        (timedelta(days=2), timedelta(hours=24)),
        (timedelta(hours=3), timedelta(hours=3)),
        (timedelta(minutes=5), timedelta(minutes=15)),
    ],
)
def test_request_deadline_is_a_day_or_the_start_but_at_least_fifteen_minutes(
    lead_time, expected_timeout
):
    start = timezone.now() + lead_time

    post_booking(SpaceFactory(instant_booking=False), start=start, end=start + timedelta(hours=2))

    booking = Booking.objects.get(status=BookingStatus.REQUESTED)
    assert booking.answer_deadline == timezone.now() + expected_timeout


def test_26_hours_cost_one_day_and_two_hours():
    response = post_booking(
        SpaceFactory(), end=build_moscow_time(12, day=15), expectedTotal=1_200_00
    )

    assert response.json()["total"] == 1_200_00


def test_overlap_with_a_paid_booking_is_refused():
    booking = BookingFactory(**build_period(10, 12))

    response = post_booking(booking.space, **build_period(11, 13))

    assert get_refusal(response) == (409, "time_unavailable")


def test_period_outside_the_weekly_hours_is_refused():
    space = SpaceFactory(schedule=[WeeklyRule(4, time(11), time(18))])

    assert get_refusal(post_booking(space)) == (409, "time_unavailable")


def test_slot_is_bookable_at_the_payment_deadline_without_the_worker(clock):
    unpaid_booking = create_unpaid_booking(**build_period(10, 12))
    clock.move_to(unpaid_booking.payment_deadline)

    assert post_booking(unpaid_booking.space).status_code == 201


@pytest.mark.parametrize(
    ("lead_time", "duration", "expected_total"),
    [
        (timedelta(minutes=-5), timedelta(hours=1), 100_00),
        (timedelta(days=180), timedelta(days=30), 30_000_00),
    ],
)
def test_period_at_the_limits_is_accepted(lead_time, duration, expected_total):
    start = timezone.now() + lead_time

    response = post_booking(
        SpaceFactory(), start=start, end=start + duration, expectedTotal=expected_total
    )

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("lead_time", "duration", "expected_code"),
    [
        (timedelta(minutes=-5, seconds=-1), timedelta(hours=1), "start_in_past"),
        (timedelta(days=180, seconds=1), timedelta(hours=1), "start_too_far"),
        (timedelta(days=1), timedelta(minutes=59), "period_too_short"),
        (timedelta(days=1), timedelta(hours=-2), "period_too_short"),
        (timedelta(days=1), timedelta(days=30, seconds=1), "period_too_long"),
    ],
)
def test_period_past_a_limit_is_refused(lead_time, duration, expected_code):
    start = timezone.now() + lead_time

    response = post_booking(SpaceFactory(), start=start, end=start + duration)

    assert get_refusal(response) == (400, expected_code)


@pytest.mark.parametrize(
    "fields",
    [
        {"start": "2027-05-14T10:00:00"},
        {"start": "0001-01-01T00:00:00+14:00"},
        {"end": "9999-12-31T23:59:59-12:00"},
        {"end": "9999-12-31T23:59:59Z"},
        {"note": "a\x00b"},
        {"note": "a" * 501},
        {"plate": ""},
        {"expectedTotal": "NaN"},
        {"spaceId": "1"},
        {"headers": {"Idempotency-Key": "k" * 101}},
    ],
)
def test_malformed_input_is_refused(fields):
    assert post_booking(SpaceFactory(), **fields).status_code == 400


def test_plate_is_stored_normalized():
    response = post_booking(SpaceFactory(), plate="a 482 km 797")

    assert response.json()["plate"] == "А482КМ797"


def test_changed_price_is_refused_with_the_new_total():
    response = post_booking(SpaceFactory(price_per_hour=150_00))

    assert get_refusal(response) == (409, "price_changed")
    assert response.json()["details"] == {"total": 300_00}


def test_booking_keeps_its_price_address_and_rules_after_the_space_changes():
    post_booking(SpaceFactory(address="Old street, 1", rules="Cars only"))

    Space.objects.update(price_per_hour=999_00, address="New street, 2", rules="No cars")

    body = fetch_booking(Booking.objects.get())
    assert (body["price"]["total"], body["space"]["address"], body["rules"]) == (
        200_00,
        "Old street, 1",
        "Cars only",
    )


def test_owner_cannot_book_their_own_space():
    space = SpaceFactory()

    assert get_refusal(post_booking(space, driver=space.owner)) == (403, "own_space")


@pytest.mark.parametrize("block_fields", [("blocker", "blocked"), ("blocked", "blocker")])
def test_block_in_either_direction_refuses_the_booking(block_fields):
    space, driver = SpaceFactory(), UserFactory()
    Block.objects.create(**dict(zip(block_fields, (space.owner, driver), strict=True)))

    assert get_refusal(post_booking(space, driver=driver)) == (403, "user_blocked")


@pytest.mark.parametrize(
    ("space_fields", "expected_refusal"),
    [
        ({"status": SpaceStatus.PAUSED}, (409, "space_unavailable")),
        ({"owner__status": UserStatus.SUSPENDED}, (409, "space_unavailable")),
        ({"owner__status": UserStatus.DELETED}, (409, "space_unavailable")),
        ({"status": SpaceStatus.PENDING}, (404, "not_found")),
        ({"status": SpaceStatus.REMOVED}, (404, "not_found")),
    ],
)
def test_space_that_is_not_on_the_map_is_refused(space_fields, expected_refusal):
    assert get_refusal(post_booking(SpaceFactory(**space_fields))) == expected_refusal


@pytest.mark.parametrize(
    ("existing_count", "expected"), [(2, (201, None)), (3, (409, "too_many_unpaid_bookings"))]
)
def test_driver_holds_at_most_three_unpaid_bookings(existing_count, expected):
    driver = UserFactory()
    BookingFactory.create_batch(
        existing_count, driver=driver, status=BookingStatus.AWAITING_PAYMENT
    )

    assert get_refusal(post_booking(SpaceFactory(), driver=driver)) == expected


def test_expired_bookings_do_not_count_toward_the_unpaid_limit(clock):
    driver = UserFactory()
    BookingFactory.create_batch(3, driver=driver, status=BookingStatus.AWAITING_PAYMENT)
    clock.shift(timedelta(minutes=15))

    assert post_booking(SpaceFactory(), driver=driver).status_code == 201


@pytest.mark.parametrize(
    ("existing_count", "expected"), [(9, (201, None)), (10, (409, "too_many_open_requests"))]
)
def test_driver_holds_at_most_ten_open_requests(existing_count, expected):
    driver, space = UserFactory(), SpaceFactory(instant_booking=False)
    BookingFactory.create_batch(
        existing_count, driver=driver, space=space, status=BookingStatus.REQUESTED
    )

    assert get_refusal(post_booking(space, driver=driver)) == expected


def test_bookings_past_the_hourly_rate_are_refused(monkeypatch):
    monkeypatch.setattr(creation, "MAX_BOOKINGS_PER_HOUR", 1)
    driver = UserFactory()
    post_booking(SpaceFactory(), driver=driver)

    assert get_refusal(post_booking(SpaceFactory(), driver=driver)) == (429, "rate_limited")


def test_request_holds_no_time():
    request = create_request(**build_period(10, 12))

    assert post_booking(request.space).status_code == 201


def test_repeated_idempotency_key_returns_the_same_booking():
    space, driver = SpaceFactory(), UserFactory()
    first_response = post_booking(space, driver=driver, headers=KEY_HEADER)

    second_response = post_booking(space, driver=driver, headers=KEY_HEADER)

    assert second_response.json() == first_response.json()


def test_idempotency_key_with_other_parameters_is_refused():
    space, driver = SpaceFactory(), UserFactory()
    post_booking(space, driver=driver, headers=KEY_HEADER)

    response = post_booking(space, driver=driver, headers=KEY_HEADER, **build_period(14, 16))

    assert get_refusal(response) == (409, "idempotency_key_reused")


def test_idempotency_key_is_scoped_to_the_driver():
    post_booking(SpaceFactory(), headers=KEY_HEADER)

    post_booking(SpaceFactory(), headers=KEY_HEADER)

    assert Booking.objects.count() == 2
