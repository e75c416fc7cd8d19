"""The interface to the payment provider. The `PAYMENT_PROVIDER` setting names its class."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from dvorik.common.providers import prepare_provider_call
from dvorik.payments.models import PaymentStatus


@dataclass(frozen=True)
class CheckoutRequest:
    idempotency_key: UUID
    amount: int
    description: str
    language: str
    return_url: str
    expires_at: datetime


@dataclass(frozen=True)
class Checkout:
    """The provider's record of a checkout. `status` is pending, succeeded or failed."""

    provider_ref: str
    url: str
    amount: int
    status: PaymentStatus


class PaymentProvider(Protocol):
    """Amounts are kopecks. A call that fails or times out raises `ProviderUnavailableError`."""

    def create_checkout(self, *, request: CheckoutRequest) -> Checkout:
        """Create a checkout, or return the one that has `request.idempotency_key`."""

    def fetch_checkout(self, *, provider_ref: str) -> Checkout:
        """Return the current state. A checkout that expired without a charge is failed."""

    def refund_charge(self, *, provider_ref: str, amount: int, idempotency_key: UUID) -> None:
        """Return only when the provider has confirmed the refund, once per `idempotency_key`."""

    def authenticate_webhook(self, *, body: bytes, headers: Mapping[str, str]) -> str:
        """Return the `provider_ref` that the webhook names, or raise `InvalidWebhookError`."""


def get_payment_provider() -> PaymentProvider:
    provider: PaymentProvider = prepare_provider_call("PAYMENT_PROVIDER")
    return provider
