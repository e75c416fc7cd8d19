"""Tests that every provider must pass. Subclass one and define the fixtures that it lists."""

import signal
import traceback
import uuid
from dataclasses import replace
from datetime import timedelta

import pytest
from django.utils import timezone

from dvorik.accounts.models import Session
from dvorik.accounts.sms import SmsUnavailableError
from dvorik.accounts.tests.factories import UserFactory
from dvorik.common.providers import PROVIDER_TIMEOUT_SECONDS
from dvorik.notifications.gateway import PushPayload, PushUnavailableError
from dvorik.payments.errors import InvalidWebhookError, ProviderUnavailableError
from dvorik.payments.models import PaymentStatus
from dvorik.payments.provider import CheckoutRequest

SMS_TEXT = "042519 — ваш код Dvorik."
PUSH_PAYLOAD = PushPayload(id="1", title="Бронь оплачена", body="200 ₽", link="dvorik://chats/1")
AMOUNT = 199_99


class ProviderContract:
    @pytest.fixture
    def enforce_timeout(self):
        """Fail a test that still runs shortly after `PROVIDER_TIMEOUT_SECONDS`."""

        def fail_test(*args):
            pytest.fail(f"The call outlasted PROVIDER_TIMEOUT_SECONDS={PROVIDER_TIMEOUT_SECONDS}")

        previous_handler = signal.signal(signal.SIGALRM, fail_test)
        signal.alarm(PROVIDER_TIMEOUT_SECONDS + 2)
        yield
        signal.alarm(0)
        signal.signal(signal.SIGALRM, previous_handler)


class SmsSenderContract(ProviderContract):
    """Fixtures: `sender`, `unresponsive_sender`, `phone` and `list_received_texts(phone)`."""

    def test_text_arrives_unchanged(self, sender, phone, list_received_texts):
        sender.send(phone=phone, text=SMS_TEXT)

        assert list_received_texts(phone) == [SMS_TEXT]

    def test_send_times_out(self, unresponsive_sender, phone, enforce_timeout):
        with pytest.raises(SmsUnavailableError):
            unresponsive_sender.send(phone=phone, text=SMS_TEXT)

    def test_error_quotes_neither_phone_nor_code(self, unresponsive_sender, phone, enforce_timeout):
        with pytest.raises(SmsUnavailableError) as failure:
            unresponsive_sender.send(phone=phone, text=SMS_TEXT)

        error_text = "".join(traceback.format_exception(failure.value))
        assert phone.removeprefix("+") not in error_text
        assert SMS_TEXT[:6] not in error_text


class PushGatewayContract(ProviderContract):
    """Fixtures: `gateway`, `unresponsive_gateway`, `token` and `list_received_payloads(token)`."""

    @pytest.fixture
    def session(self, token):
        return Session.objects.create(user=UserFactory(), push_token=token)

    def test_payload_reaches_the_device(self, gateway, session, token, list_received_payloads):
        gateway.register(token=token)

        gateway.send(user_id=session.user_id, payload=PUSH_PAYLOAD)

        assert list_received_payloads(token) == [PUSH_PAYLOAD]

    def test_repeated_registration_adds_no_copy(
        self, gateway, session, token, list_received_payloads
    ):
        gateway.register(token=token)
        gateway.register(token=token)

        gateway.send(user_id=session.user_id, payload=PUSH_PAYLOAD)

        assert len(list_received_payloads(token)) == 1

    def test_signed_out_device_gets_nothing(self, gateway, session, token, list_received_payloads):
        gateway.register(token=token)
        session.delete()

        gateway.send(user_id=session.user_id, payload=PUSH_PAYLOAD)

        assert list_received_payloads(token) == []

    def test_rejected_token_does_not_fail_the_send(
        self, gateway, session, token, list_received_payloads
    ):
        gateway.register(token=token)
        Session.objects.create(user=session.user, push_token="uninstalled-app")

        gateway.send(user_id=session.user_id, payload=PUSH_PAYLOAD)

        assert list_received_payloads(token) == [PUSH_PAYLOAD]

    def test_send_times_out(self, unresponsive_gateway, session, enforce_timeout):
        with pytest.raises(PushUnavailableError):
            unresponsive_gateway.send(user_id=session.user_id, payload=PUSH_PAYLOAD)


class PaymentProviderContract(ProviderContract):
    """Fixtures: `provider`, `unresponsive_provider`, `get_refunded_amount(checkout)`, and
    `settle_checkout(checkout, status)`, which returns the body and headers of its webhook.
    """

    @pytest.fixture
    def checkout_request(self):
        return CheckoutRequest(
            idempotency_key=uuid.uuid4(),
            amount=AMOUNT,
            description="Парковка, 14 мая",
            language="ru",
            return_url=f"app://payment-return?booking={uuid.uuid4()}",
            expires_at=timezone.now() + timedelta(minutes=15),
        )

    @pytest.fixture
    def checkout(self, provider, checkout_request):
        return provider.create_checkout(request=checkout_request)

    @pytest.fixture
    def webhook(self, checkout, settle_checkout):
        return settle_checkout(checkout, PaymentStatus.SUCCEEDED)

    @pytest.fixture
    def charge(self, checkout, webhook):
        return checkout

    def test_new_checkout_is_pending_for_the_exact_amount(self, checkout):
        assert (checkout.status, checkout.amount) == (PaymentStatus.PENDING, AMOUNT)

    def test_repeated_key_returns_the_same_checkout(self, provider, checkout_request, checkout):
        assert provider.create_checkout(request=checkout_request) == checkout

    def test_another_key_creates_another_checkout(self, provider, checkout_request, checkout):
        other_request = replace(checkout_request, idempotency_key=uuid.uuid4())

        other_checkout = provider.create_checkout(request=other_request)

        assert other_checkout.provider_ref != checkout.provider_ref

    @pytest.mark.parametrize("status", [PaymentStatus.SUCCEEDED, PaymentStatus.FAILED])
    def test_fetch_reports_the_outcome(self, provider, checkout, settle_checkout, status):
        settle_checkout(checkout, status)

        fetched_checkout = provider.fetch_checkout(provider_ref=checkout.provider_ref)

        assert (fetched_checkout.status, fetched_checkout.amount) == (status, AMOUNT)

    def test_repeated_refund_key_refunds_once(self, provider, charge, get_refunded_amount):
        refund = {"provider_ref": charge.provider_ref, "idempotency_key": uuid.uuid4()}

        provider.refund_charge(**refund, amount=50_00)
        provider.refund_charge(**refund, amount=50_00)

        assert get_refunded_amount(charge) == 50_00

    def test_partial_refunds_add_up(self, provider, charge, get_refunded_amount):
        for _ in range(2):
            provider.refund_charge(
                provider_ref=charge.provider_ref, amount=50_00, idempotency_key=uuid.uuid4()
            )

        assert get_refunded_amount(charge) == 100_00

    def test_refunded_checkout_is_still_succeeded(self, provider, charge):
        provider.refund_charge(
            provider_ref=charge.provider_ref, amount=AMOUNT, idempotency_key=uuid.uuid4()
        )

        fetched_checkout = provider.fetch_checkout(provider_ref=charge.provider_ref)

        assert fetched_checkout.status == PaymentStatus.SUCCEEDED

    def test_webhook_names_its_checkout(self, provider, checkout, webhook):
        body, headers = webhook

        assert provider.authenticate_webhook(body=body, headers=headers) == checkout.provider_ref

    @pytest.mark.parametrize("body", [b"", b"{}", b"\xff"])
    def test_webhook_with_another_body_is_refused(self, provider, webhook, body):
        _body, headers = webhook

        with pytest.raises(InvalidWebhookError):
            provider.authenticate_webhook(body=body, headers=headers)

    def test_webhook_without_credentials_is_refused(self, provider, webhook):
        body, _headers = webhook

        with pytest.raises(InvalidWebhookError):
            provider.authenticate_webhook(body=body, headers={})

    def test_create_times_out(self, checkout_request, unresponsive_provider, enforce_timeout):
        with pytest.raises(ProviderUnavailableError):
            unresponsive_provider.create_checkout(request=checkout_request)

    def test_fetch_times_out(self, checkout, unresponsive_provider, enforce_timeout):
        with pytest.raises(ProviderUnavailableError):
            unresponsive_provider.fetch_checkout(provider_ref=checkout.provider_ref)

    def test_refund_times_out(self, charge, unresponsive_provider, enforce_timeout):
        with pytest.raises(ProviderUnavailableError):
            unresponsive_provider.refund_charge(
                provider_ref=charge.provider_ref, amount=AMOUNT, idempotency_key=uuid.uuid4()
            )
