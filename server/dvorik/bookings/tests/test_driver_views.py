from base64 import b64encode
from datetime import timedelta

import pytest
from django.utils import timezone

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.api import fetch_booking, post_action
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.spaces.models import Space
from dvorik.spaces.tests.factories import SpacePhotoFactory

ACCESS_INFO = "Gate code 4816"


def list_booking_ids(driver, group):
    response = create_api_client(driver).get("/bookings", {"group": group})
    return [booking["id"] for booking in response.json()["results"]]


def create_booking_in(driver, **lead_time):
    return str(BookingFactory(driver=driver, start=timezone.now() + timedelta(**lead_time)).id)


def test_booking_is_hidden_from_another_user():
    assert fetch_booking(BookingFactory(), viewer=UserFactory())["code"] == "not_found"


def test_another_user_cannot_cancel():
    assert post_action(BookingFactory(), "cancel", user=UserFactory()).status_code == 404


def test_booking_shows_no_phone_number():
    booking = BookingFactory()

    body = str(fetch_booking(booking))

    assert booking.owner.phone not in body
    assert booking.driver.phone not in body


@pytest.mark.parametrize(
    ("status", "driver_actions", "owner_actions"),
    [
        (BookingStatus.REQUESTED, ["cancel", "changePlate"], ["accept", "decline"]),
        (BookingStatus.AWAITING_PAYMENT, ["pay", "cancel", "changePlate"], []),
        (BookingStatus.PAID, ["cancel", "extend", "changePlate"], ["cancel"]),
        (BookingStatus.ACTIVE, ["extend", "changePlate"], []),
        (BookingStatus.COMPLETED, [], []),
        (BookingStatus.DECLINED, [], []),
        (BookingStatus.CANCELLED, [], []),
        (BookingStatus.EXPIRED, [], []),
    ],
)
def test_allowed_actions_follow_status_and_role(status, driver_actions, owner_actions):
    booking = BookingFactory(status=status)

    assert fetch_booking(booking)["allowedActions"] == driver_actions
    assert fetch_booking(booking, viewer=booking.owner)["allowedActions"] == owner_actions


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        (BookingStatus.REQUESTED, None),
        (BookingStatus.AWAITING_PAYMENT, None),
        (BookingStatus.PAID, ACCESS_INFO),
        (BookingStatus.ACTIVE, ACCESS_INFO),
        (BookingStatus.DECLINED, None),
        (BookingStatus.EXPIRED, None),
    ],
)
def test_driver_sees_the_access_instruction_only_after_payment(status, expected):
    assert fetch_booking(BookingFactory(status=status))["accessInfo"] == expected


@pytest.mark.parametrize(("minutes_after_end", "expected"), [(59, ACCESS_INFO), (60, None)])
def test_driver_loses_the_access_instruction_an_hour_after_the_end(
    minutes_after_end, expected, clock
):
    booking = BookingFactory()

    clock.move_to(booking.end + timedelta(minutes=minutes_after_end))

    assert fetch_booking(booking)["accessInfo"] == expected


def test_driver_loses_the_access_instruction_on_cancellation():
    booking = BookingFactory()

    assert post_action(booking, "cancel", user=booking.driver).json()["accessInfo"] is None


def test_owner_sees_the_access_instruction_before_payment():
    booking = BookingFactory(status=BookingStatus.REQUESTED)

    assert fetch_booking(booking, viewer=booking.owner)["accessInfo"] == ACCESS_INFO


def test_edited_access_instruction_reaches_an_existing_booking():
    booking = BookingFactory()

    Space.objects.update(access_info="New code 1234")

    assert fetch_booking(booking)["accessInfo"] == "New code 1234"


def test_booking_is_not_stored_in_an_http_cache():
    booking = BookingFactory()

    response = create_api_client(booking.driver).get(f"/bookings/{booking.id}")

    assert "no-store" in response.headers["Cache-Control"]


def test_list_omits_the_access_instruction():
    response = create_api_client(BookingFactory().driver).get("/bookings")

    assert ACCESS_INFO not in response.content.decode()


def test_list_groups_bookings_by_effective_status_with_the_nearest_first():
    driver = UserFactory()
    ids_by_hour = {hours: create_booking_in(driver, hours=hours) for hours in (9, -9, 5, -1, -5)}

    ids_by_group = [list_booking_ids(driver, group) for group in ("upcoming", "active", "past")]

    assert ids_by_group == [
        [ids_by_hour[5], ids_by_hour[9]],
        [ids_by_hour[-1]],
        [ids_by_hour[-5], ids_by_hour[-9]],
    ]


def test_list_omits_bookings_that_the_caller_owns():
    assert list_booking_ids(BookingFactory().owner, "upcoming") == []


def test_list_refuses_an_unknown_group():
    assert create_api_client(UserFactory()).get("/bookings", {"group": "all"}).status_code == 400


def test_list_makes_two_queries(django_assert_num_queries):
    driver = UserFactory()
    for booking in BookingFactory.create_batch(3, driver=driver):
        SpacePhotoFactory(space=booking.space)
    client = create_api_client(driver)

    with django_assert_num_queries(2):
        results = client.get("/bookings").json()["results"]

    assert [bool(booking["space"]["coverThumbnailUrl"]) for booking in results] == [True] * 3


def test_counts_follow_the_effective_status():
    driver = UserFactory()
    for hours in (9, 5, -1, -5):
        create_booking_in(driver, hours=hours)

    response = create_api_client(driver).get("/bookings/counts")

    assert response.json() == {"upcomingCount": 2, "activeCount": 1}


def test_list_refuses_a_cursor_whose_position_is_not_a_time():
    response = create_api_client(UserFactory()).get("/bookings", {"cursor": b64encode(b"p=abc")})

    assert response.status_code == 404
