from dev.checkout.models import FakeCheckout
from dvorik.accounts.tests.factories import UserFactory
from dvorik.bookings.models import Booking
from dvorik.bookings.tests.api import post_action, post_booking, post_series
from dvorik.spaces.tests.factories import SpaceFactory


def test_creation_returns_the_same_checkout_as_pay():
    response = post_booking(SpaceFactory(instant_booking=True), startsCheckout=True)

    booking = Booking.objects.get()
    pay_response = post_action(booking, "pay", user=booking.driver)
    assert response.json()["checkoutUrl"] == pay_response.json()["checkoutUrl"]


def test_creation_starts_no_checkout_by_default():
    post_booking(SpaceFactory(instant_booking=True))

    assert not FakeCheckout.objects.exists()


def test_request_has_no_checkout():
    response = post_booking(SpaceFactory(instant_booking=False), startsCheckout=True)

    assert (response.status_code, response.json()["checkoutUrl"]) == (201, None)


def test_series_checkout_covers_every_day():
    post_series(SpaceFactory(instant_booking=True), startsCheckout=True)

    assert FakeCheckout.objects.get().amount == 600_00


def test_booking_is_created_during_a_provider_outage(provider_outage):
    response = post_booking(SpaceFactory(instant_booking=True), startsCheckout=True)

    assert (response.status_code, response.json()["checkoutUrl"]) == (201, None)


def test_replayed_creation_returns_the_same_checkout():
    space = SpaceFactory(instant_booking=True)
    fields = {"driver": UserFactory(), "headers": {"Idempotency-Key": "1"}, "startsCheckout": True}
    first_response = post_booking(space, **fields)

    second_response = post_booking(space, **fields)

    assert second_response.json()["checkoutUrl"] == first_response.json()["checkoutUrl"]
    assert FakeCheckout.objects.count() == 1
