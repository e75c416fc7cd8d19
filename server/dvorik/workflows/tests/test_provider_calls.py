"""A request that waits for a provider holds no database connection, and so no lock."""

import pytest
from django.db import connection, transaction

from dev.checkout.provider import FakePaymentProvider
from dev.messaging.push import FakePushGateway
from dev.messaging.sms import FakeSmsSender
from dvorik.accounts.sms import get_sms_sender
from dvorik.accounts.tests.code_requests import PHONE, post_code_request
from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.bookings.tests.api import create_unpaid_booking, fetch_booking, open_checkout

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def record_connections(monkeypatch):
    """Return a function that makes a method list the connection that each of its calls finds."""

    def patch_method(provider_class, method_name):
        connections = []
        method = getattr(provider_class, method_name)

        def call_method(*args, **kwargs):
            connections.append(connection.connection)
            return method(*args, **kwargs)

        monkeypatch.setattr(provider_class, method_name, call_method)
        return connections

    return patch_method


def test_sms_is_sent_without_a_connection(record_connections):
    connections = record_connections(FakeSmsSender, "send")

    post_code_request()

    assert connections == [None]


def test_push_token_is_registered_without_a_connection(record_connections):
    connections = record_connections(FakePushGateway, "register")

    create_api_client(UserFactory()).put("/me/push-token", {"token": "device-token"})

    assert connections == [None]


def test_checkout_is_created_without_a_connection(record_connections):
    connections = record_connections(FakePaymentProvider, "create_checkout")

    open_checkout(create_unpaid_booking())

    assert connections == [None]


def test_payment_is_polled_without_a_connection(record_connections):
    booking = create_unpaid_booking()
    open_checkout(booking)
    connections = record_connections(FakePaymentProvider, "fetch_checkout")

    fetch_booking(booking)

    assert connections == [None]


def test_suite_refuses_a_provider_call_in_a_transaction():
    with pytest.raises(RuntimeError, match="durable"), transaction.atomic():
        get_sms_sender().send(phone=PHONE, text="Text")
