from datetime import timedelta
from io import StringIO
from itertools import product

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from dev.seed.users import DRIVER_PHONE, OWNER_PHONE
from dvorik.accounts.models import User
from dvorik.bookings.models import Booking, BookingStatus
from dvorik.places.geometry import Point
from dvorik.places.services import replace_places
from dvorik.places.tests.factories import CENTER, build_record
from dvorik.reviews.models import Review
from dvorik.spaces.models import Space, SpaceStatus


@pytest.fixture(autouse=True)
def use_small_city(settings, monkeypatch, clock):
    monkeypatch.setattr("dev.seed.spaces.RESIDENT_SPACE_COUNT", 30)
    settings.DEFAULT_CITY = {"name": "Moscow", **CENTER._asdict()}
    offsets = [step * 0.004 for step in range(-5, 6)]
    points = [
        Point(CENTER.lat + north, CENTER.lon + east) for north, east in product(offsets, offsets)
    ]
    replace_places(
        records=[
            build_record("Арбат", str(index), point=point) for index, point in enumerate(points)
        ]
    )


def run_seed():
    output = StringIO()
    call_command("seed_demo", stdout=output)
    return output.getvalue()


def count_rows():
    return [model.objects.count() for model in (User, Space, Booking, Review)]


def get_effective_statuses(**filters):
    bookings = Booking.objects.filter(**filters).annotate_effective_status(now=timezone.now())
    return {booking.effective_status for booking in bookings}


def test_seed_prints_the_test_logins():
    assert {DRIVER_PHONE, OWNER_PHONE} <= set(run_seed().split())


def test_second_run_adds_nothing():
    run_seed()
    row_counts = count_rows()

    run_seed()

    assert count_rows() == row_counts


def test_space_at_the_city_centre_has_the_standard_prices():
    run_seed()

    space = Space.objects.get(title="Дворик в центре", **CENTER._asdict())
    assert (space.price_per_hour, space.price_per_day) == (100_00, 1_000_00)


def test_owner_has_a_space_in_every_status():
    run_seed()

    spaces = Space.objects.filter(owner__phone=OWNER_PHONE)
    assert {space.status for space in spaces} == set(SpaceStatus.values)


@pytest.mark.parametrize("party", [{"driver__phone": DRIVER_PHONE}, {"owner__phone": OWNER_PHONE}])
def test_test_login_has_a_booking_in_every_status(party):
    run_seed()

    assert get_effective_statuses(**party) == set(BookingStatus.values)


@pytest.mark.parametrize(
    ("party", "expected_status"),
    [({"driver__phone": DRIVER_PHONE}, "paid"), ({"owner__phone": OWNER_PHONE}, "requested")],
)
def test_test_login_has_a_series(party, expected_status):
    run_seed()

    days = Booking.objects.filter(series__isnull=False, **party)
    assert [day.status for day in days] == [expected_status] * 5


def test_running_booking_of_the_driver_has_an_extension():
    run_seed()

    booking = Booking.objects.get(driver__phone=DRIVER_PHONE, status=BookingStatus.ACTIVE)
    assert booking.extensions.get().start == booking.end


def test_later_run_restores_the_statuses_that_have_passed(clock):
    run_seed()
    clock.shift(timedelta(days=10))

    run_seed()

    assert get_effective_statuses(driver__phone=DRIVER_PHONE) == set(BookingStatus.values)


def test_space_ratings_count_the_seeded_reviews():
    run_seed()

    assert sum(space.rating_count for space in Space.objects.all()) == Review.objects.count() > 0


def test_city_without_addresses_names_the_remedy(settings):
    settings.DEFAULT_CITY = {"name": "Berlin", "lat": 52.52, "lon": 13.4}

    with pytest.raises(CommandError, match="Run import_places"):
        run_seed()
