import logging
import re

from dev.messaging.models import SentSms

logger = logging.getLogger(__name__)


class FakeSmsSender:
    def send(self, *, phone: str, text: str) -> None:
        logger.info("SMS to %s: %s", phone, text)
        SentSms.objects.create(phone=phone, text=text)


def extract_code(sms: SentSms) -> str:
    (code,) = re.findall(r"\d{6}", sms.text)
    return str(code)


def get_latest_code(phone: str) -> str:
    return extract_code(SentSms.objects.filter(phone=phone).latest("id"))
