"""The fakes, with timeouts whose probability is the number in the file TIMEOUT_PROBABILITY_FILE.

A file lets the harness change the probability for every process while they run.
"""

import os
import random
import time
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

from dev.checkout.provider import FakePaymentProvider
from dev.messaging.push import FakePushGateway
from dev.messaging.sms import FakeSmsSender
from dvorik.accounts.sms import SmsUnavailableError
from dvorik.common.errors import DomainError
from dvorik.notifications.gateway import PushUnavailableError
from dvorik.payments.errors import ProviderUnavailableError
from dvorik.payments.provider import Checkout

TIMEOUT_SECONDS = 0.5


@contextmanager
def inject_timeout(error_class: type[DomainError]) -> Iterator[None]:
    """Half of the timeouts lose the request. The others lose the response, after the effect."""

    def raise_timeout() -> None:
        time.sleep(TIMEOUT_SECONDS)
        raise error_class(f"The provider did not answer within {TIMEOUT_SECONDS} s")

    probability = float(Path(os.environ["TIMEOUT_PROBABILITY_FILE"]).read_text() or 0)
    sample = random.random()
    if sample < probability / 2:
        raise_timeout()
    yield
    if sample < probability:
        raise_timeout()


class UnreliableSmsSender(FakeSmsSender):
    @inject_timeout(SmsUnavailableError)
    def send(self, **arguments: Any) -> None:
        super().send(**arguments)


class UnreliablePushGateway(FakePushGateway):
    @inject_timeout(PushUnavailableError)
    def register(self, **arguments: Any) -> None:
        super().register(**arguments)

    @inject_timeout(PushUnavailableError)
    def send(self, **arguments: Any) -> None:
        super().send(**arguments)


class UnreliablePaymentProvider(FakePaymentProvider):
    @inject_timeout(ProviderUnavailableError)
    def create_checkout(self, **arguments: Any) -> Checkout:
        return super().create_checkout(**arguments)

    @inject_timeout(ProviderUnavailableError)
    def fetch_checkout(self, **arguments: Any) -> Checkout:
        return super().fetch_checkout(**arguments)

    @inject_timeout(ProviderUnavailableError)
    def refund_charge(self, **arguments: Any) -> None:
        super().refund_charge(**arguments)
