import json
from collections.abc import Mapping
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from django.urls import reverse
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from dev.checkout.models import FakeCheckout, FakeRefund
from dvorik.payments.errors import InvalidWebhookError, ProviderUnavailableError
from dvorik.payments.models import PaymentStatus
from dvorik.payments.provider import Checkout, CheckoutRequest

SIGNATURE_HEADER = "X-Checkout-Signature"
# Like a real provider, the fake reports an abandoned checkout as failed only some time later.
SETTLEMENT_DELAY = timedelta(minutes=10)


def sign_webhook(body: bytes) -> str:
    return salted_hmac("fake-checkout-webhook", body, algorithm="sha256").hexdigest()


def build_webhook(checkout: FakeCheckout) -> tuple[bytes, dict[str, str]]:
    """Return the body and the headers of the notice that `checkout` has changed."""
    body = json.dumps({"checkoutId": str(checkout.id)}).encode()
    return body, {"Content-Type": "application/json", SIGNATURE_HEADER: sign_webhook(body)}


def describe_checkout(checkout: FakeCheckout) -> Checkout:
    is_abandoned = (
        checkout.status == PaymentStatus.PENDING
        and timezone.now() >= checkout.expires_at + SETTLEMENT_DELAY
    )
    return Checkout(
        provider_ref=str(checkout.id),
        # Relative, so that the API resolves it against the address that the phone has used.
        url=reverse("fake_checkout", args=[checkout.id]),
        amount=checkout.amount,
        status=PaymentStatus.FAILED if is_abandoned else PaymentStatus(checkout.status),
    )


class FakePaymentProvider:
    def create_checkout(self, *, request: CheckoutRequest) -> Checkout:
        checkout, _ = FakeCheckout.objects.get_or_create(
            idempotency_key=request.idempotency_key, defaults=asdict(request)
        )
        return describe_checkout(checkout)

    def fetch_checkout(self, *, provider_ref: str) -> Checkout:
        try:
            return describe_checkout(FakeCheckout.objects.get(id=provider_ref))
        except FakeCheckout.DoesNotExist:
            raise ProviderUnavailableError(f"provider_ref={provider_ref} is unknown") from None

    def refund_charge(self, *, provider_ref: str, amount: int, idempotency_key: UUID) -> None:
        FakeRefund.objects.get_or_create(
            idempotency_key=idempotency_key,
            defaults={"provider_ref": provider_ref, "amount": amount},
        )

    def authenticate_webhook(self, *, body: bytes, headers: Mapping[str, str]) -> str:
        if not constant_time_compare(headers.get(SIGNATURE_HEADER, ""), sign_webhook(body)):
            raise InvalidWebhookError(f"{SIGNATURE_HEADER} does not match the body")
        return str(json.loads(body)["checkoutId"])
