from datetime import timedelta

import pytest

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.api import list_passes
from dvorik.bookings.tests.factories import BookingFactory, build_period
from dvorik.spaces.tests.factories import SpacePhotoFactory

pytestmark = pytest.mark.usefixtures("clock")


def test_pass_has_the_access_instruction():
    booking = BookingFactory(space__access_info="Code 4816")

    assert list_passes(booking.driver)[0]["accessInfo"] == "Code 4816"


def test_pass_has_the_photos_of_the_space():
    booking = BookingFactory()
    photo = SpacePhotoFactory(space=booking.space)

    assert list_passes(booking.driver)[0]["photos"][0]["id"] == str(photo.upload_id)


@pytest.mark.parametrize(
    "status", [BookingStatus.REQUESTED, BookingStatus.AWAITING_PAYMENT, BookingStatus.CANCELLED]
)
def test_unpaid_or_cancelled_booking_has_no_pass(status):
    assert list_passes(BookingFactory(status=status).driver) == []


def test_owner_gets_no_pass():
    assert list_passes(BookingFactory().owner) == []


@pytest.mark.parametrize(("minutes_after_end", "expected_count"), [(59, 1), (60, 0)])
def test_pass_lasts_until_the_access_deadline(clock, minutes_after_end, expected_count):
    booking = BookingFactory()

    clock.move_to(booking.end + timedelta(minutes=minutes_after_end))

    assert len(list_passes(booking.driver)) == expected_count


def test_limit_keeps_the_earliest_passes(monkeypatch):
    monkeypatch.setattr("dvorik.bookings.passes.MAX_PASS_COUNT", 1)
    driver = UserFactory()
    BookingFactory(driver=driver, **build_period(14, 16))
    earliest_booking = BookingFactory(driver=driver, **build_period(10, 12))

    assert [row["id"] for row in list_passes(driver)] == [str(earliest_booking.id)]


@pytest.mark.parametrize("pass_count", [1, 20])
def test_query_count_is_constant(django_assert_num_queries, pass_count):
    driver = UserFactory()
    BookingFactory.create_batch(pass_count, driver=driver)
    api_client = create_api_client(driver)

    with django_assert_num_queries(3):
        api_client.get("/passes")
