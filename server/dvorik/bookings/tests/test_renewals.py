from datetime import timedelta

import pytest

from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.api import create_request, create_series, fetch_booking
from dvorik.bookings.tests.factories import BookingFactory, build_period, create_extension
from dvorik.spaces.models import Space, SpaceStatus


@pytest.fixture
def booking():
    return BookingFactory(status=BookingStatus.EXPIRED, **build_period(10, 12))


def test_expired_booking_is_offered_at_the_current_price(booking):
    Space.objects.update(price_per_hour=150_00)

    assert fetch_booking(booking)["renewal"] == {
        "start": "2027-05-14T07:00:00Z",
        "end": "2027-05-14T09:00:00Z",
        "repeatDates": None,
        "total": 300_00,
    }


def test_declined_booking_is_not_offered():
    assert fetch_booking(BookingFactory(status=BookingStatus.DECLINED))["renewal"] is None


def test_owner_gets_no_offer(booking):
    assert fetch_booking(booking, viewer=booking.owner)["renewal"] is None


def test_taken_period_is_not_offered(booking):
    BookingFactory(space=booking.space, **build_period(11, 13))

    assert fetch_booking(booking)["renewal"] is None


def test_started_period_is_not_offered(booking, clock):
    clock.move_to(booking.start + timedelta(minutes=6))

    assert fetch_booking(booking)["renewal"] is None


def test_paused_space_is_not_offered(booking):
    Space.objects.update(status=SpaceStatus.PAUSED)

    assert fetch_booking(booking)["renewal"] is None


def test_period_that_was_requested_again_is_not_offered(booking):
    create_request(space=booking.space, driver=booking.driver, **build_period(10, 12))

    assert fetch_booking(booking)["renewal"] is None


@pytest.mark.parametrize(("original_status", "expected"), [("paid", True), ("cancelled", False)])
def test_extension_is_offered_only_while_its_original_is_paid(original_status, expected):
    extension = create_extension(BookingFactory(status=original_status), status="expired")

    assert (fetch_booking(extension)["renewal"] is not None) is expected


def test_series_is_offered_without_the_day_that_has_passed(clock):
    first_day = create_series()[0]
    clock.move_to(first_day.end)

    renewal = fetch_booking(first_day)["renewal"]

    assert (renewal["repeatDates"], renewal["total"]) == (["2027-05-17", "2027-05-18"], 400_00)
