from unittest.mock import patch

import pytest

from dev.checkout.models import FakeCheckout
from dvorik.bookings.tests.api import create_unpaid_booking, fetch_booking, open_checkout
from dvorik.bookings.tests.factories import BookingFactory


@pytest.fixture(autouse=True)
def send_webhook():
    with patch("dev.checkout.views.send_webhook") as send_webhook:
        yield send_webhook


def submit_outcome(client, checkout, outcome):
    return client.post(f"/dev/checkout/{checkout.id}", {"outcome": outcome})


def test_page_is_in_the_drivers_language(client):
    checkout = open_checkout(create_unpaid_booking(driver__language="ru"))

    assert "Провести платёж" in client.get(f"/dev/checkout/{checkout.id}").text


def test_page_shows_markup_in_a_title_as_text(client):
    checkout = open_checkout(create_unpaid_booking(space__title="<b>Bay</b>"))

    assert "&lt;b&gt;Bay" in client.get(f"/dev/checkout/{checkout.id}").text


def test_payment_sends_the_webhook_and_redirects_to_the_return_link(client, send_webhook):
    booking = create_unpaid_booking()

    response = submit_outcome(client, open_checkout(booking), "succeeded")

    send_webhook.assert_called_once()
    assert response["Location"] == f"app://payment-return?booking={booking.id}"


def test_expired_checkout_takes_no_payment(client, clock):
    checkout = open_checkout(create_unpaid_booking())
    clock.move_to(checkout.expires_at)

    submit_outcome(client, checkout, "succeeded")

    assert FakeCheckout.objects.get().status == "pending"


@pytest.mark.parametrize(
    ("status", "action", "expected_status"),
    [
        ("requested", "expire", "expired"),
        ("awaitingPayment", "expire", "expired"),
        ("paid", "start", "active"),
        ("paid", "end", "completed"),
    ],
)
def test_dev_route_moves_the_booking_past_a_deadline(client, status, action, expected_status):
    booking = BookingFactory(status=status)

    client.post(f"/dev/bookings/{booking.id}/{action}")

    assert fetch_booking(booking)["status"] == expected_status
