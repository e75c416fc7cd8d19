import pytest

from dev.checkout.provider import FakePaymentProvider
from dvorik.payments.errors import ProviderUnavailableError


@pytest.fixture(autouse=True)
def freeze_clock(clock):
    """Every booking test runs at the `clock` fixture's time."""


@pytest.fixture
def provider_outage(monkeypatch):
    """Make every provider call fail, until `provider_outage.undo()`."""

    def raise_unavailable(*args, **kwargs):
        raise ProviderUnavailableError("The provider timed out")

    for method_name in ("create_checkout", "fetch_checkout", "refund_charge"):
        monkeypatch.setattr(FakePaymentProvider, method_name, raise_unavailable)
    return monkeypatch
