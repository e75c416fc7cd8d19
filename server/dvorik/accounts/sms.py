from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from dvorik.common.errors import DomainError


class SmsUnavailableError(DomainError):
    code = "sms_unavailable"
    http_status = 503


class SmsSender(Protocol):
    def send(self, *, phone: str, text: str) -> None:
        """Send `text` to E.164 `phone`. Raise `SmsUnavailableError` if the provider fails."""


def get_sms_sender() -> SmsSender:
    sender_class: type[SmsSender] = import_string(settings.SMS_SENDER)
    return sender_class()
