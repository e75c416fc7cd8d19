from typing import Protocol

from dvorik.common.errors import DomainError
from dvorik.common.providers import prepare_provider_call


class SmsUnavailableError(DomainError):
    code = "sms_unavailable"
    http_status = 503


class SmsSender(Protocol):
    def send(self, *, phone: str, text: str) -> None:
        """Send `text` to E.164 `phone`. Raise `SmsUnavailableError` if the provider fails."""


def get_sms_sender() -> SmsSender:
    sender: SmsSender = prepare_provider_call("SMS_SENDER")
    return sender
