import pytest

from dvorik.accounts.tests.factories import create_api_client
from dvorik.bookings.models import Booking, BookingStatus
from dvorik.bookings.tests.api import complete_checkout, create_series, get_refusal, open_checkout
from dvorik.bookings.tests.factories import BookingFactory, build_period, create_extension

OLD_PLATE = "А482КМ797"
NEW_PLATE = "В111ОР77"


def put_plate(booking, plate=NEW_PLATE, *, user=None):
    client = create_api_client(user or booking.driver)
    return client.put(f"/bookings/{booking.id}/plate", {"plate": plate})


def list_plates():
    return list(Booking.objects.order_by("start").values_list("plate", flat=True))


@pytest.mark.parametrize("status", ["requested", "awaitingPayment", "paid", "active"])
def test_plate_of_an_unfinished_booking_changes_and_is_normalized(status):
    assert put_plate(BookingFactory(status=status), "b 111 op 77").json()["plate"] == NEW_PLATE


def test_plate_cannot_change_from_the_end(clock):
    booking = BookingFactory()
    clock.move_to(booking.end)

    assert get_refusal(put_plate(booking)) == (409, "invalid_transition")


def test_plate_of_a_cancelled_booking_cannot_change():
    assert put_plate(BookingFactory(status=BookingStatus.CANCELLED)).status_code == 409


def test_owner_cannot_change_the_plate():
    booking = BookingFactory()

    assert put_plate(booking, user=booking.owner).status_code == 404


def test_owner_gets_one_push_with_the_new_plate():
    booking = BookingFactory(**build_period(10, 12))

    put_plate(booking)
    put_plate(booking)

    assert booking.owner.notifications.values_list("title", "body").get() == (
        "The driver changed the vehicle",
        f"Courtyard bay · 14 May, 10:00\n{NEW_PLATE}",
    )


def test_change_past_the_hourly_limit_is_refused(monkeypatch):
    monkeypatch.setattr("dvorik.bookings.services.plates.MAX_PLATE_CHANGES_PER_HOUR", 1)
    booking = BookingFactory()
    put_plate(booking)

    assert get_refusal(put_plate(booking, OLD_PLATE)) == (429, "rate_limited")


def test_extensions_follow_the_plate():
    booking = BookingFactory()
    create_extension(booking)

    put_plate(booking)

    assert list_plates() == [NEW_PLATE] * 2


def test_days_of_an_unpaid_series_share_the_plate():
    put_plate(create_series()[1])

    assert list_plates() == [NEW_PLATE] * 3


def test_paid_day_of_a_series_has_its_own_plate():
    day = create_series()[1]
    complete_checkout(open_checkout(day))

    put_plate(day)

    assert list_plates() == [OLD_PLATE, NEW_PLATE, OLD_PLATE]
