"""The fakes have no network, so their unresponsive variants are those of the fault run."""

import pytest

from dev.checkout.models import FakeCheckout, FakeRefund
from dev.checkout.provider import FakePaymentProvider, build_webhook
from dev.messaging.models import SentPush, SentSms
from dev.messaging.push import FakePushGateway
from dev.messaging.sms import FakeSmsSender
from harness import providers
from harness.tests.contracts import PaymentProviderContract, PushGatewayContract, SmsSenderContract


@pytest.fixture(autouse=True)
def time_out_every_unreliable_call(monkeypatch, tmp_path):
    probability_file = tmp_path / "timeout-probability"
    probability_file.write_text("1")
    monkeypatch.setenv("TIMEOUT_PROBABILITY_FILE", str(probability_file))
    monkeypatch.setattr(providers, "TIMEOUT_SECONDS", 0)


class TestFakeSmsSender(SmsSenderContract):
    @pytest.fixture
    def sender(self):
        return FakeSmsSender()

    @pytest.fixture
    def unresponsive_sender(self):
        return providers.UnreliableSmsSender()

    @pytest.fixture
    def phone(self):
        return "+79990000001"

    @pytest.fixture
    def list_received_texts(self):
        return lambda phone: [sms.text for sms in SentSms.objects.filter(phone=phone)]


class TestFakePushGateway(PushGatewayContract):
    @pytest.fixture
    def gateway(self):
        return FakePushGateway()

    @pytest.fixture
    def unresponsive_gateway(self):
        return providers.UnreliablePushGateway()

    @pytest.fixture
    def token(self):
        return "device-token"

    @pytest.fixture
    def list_received_payloads(self):
        return lambda token: [
            push.payload for push in SentPush.objects.filter(push_tokens__contains=token)
        ]


class TestFakePaymentProvider(PaymentProviderContract):
    @pytest.fixture
    def provider(self):
        return FakePaymentProvider()

    @pytest.fixture
    def unresponsive_provider(self):
        return providers.UnreliablePaymentProvider()

    @pytest.fixture
    def settle_checkout(self):
        def store_status(checkout, status):
            records = FakeCheckout.objects.filter(id=checkout.provider_ref)
            records.update(status=status)
            return build_webhook(records.get())

        return store_status

    @pytest.fixture
    def get_refunded_amount(self):
        return lambda checkout: sum(
            refund.amount
            for refund in FakeRefund.objects.filter(provider_ref=checkout.provider_ref)
        )
