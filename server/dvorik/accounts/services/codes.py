"""One-time SMS codes, each bound to an E.164 phone and a purpose."""

import logging
import math
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from django.utils.translation import gettext_lazy as _

from dvorik.accounts.errors import CodeExpiredError, InvalidCodeError, ResendTooSoonError
from dvorik.accounts.models import CodePurpose, User, VerificationCode
from dvorik.accounts.phones import hash_phone
from dvorik.accounts.sms import SmsUnavailableError, get_sms_sender
from dvorik.common.errors import RateLimitedError
from dvorik.common.rate_limits import consume_rate_limit

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5
RESEND_INTERVAL = timedelta(seconds=60)
LIMIT_WINDOW = timedelta(days=1)

SMS_TEMPLATES = {
    CodePurpose.SIGN_IN: _("%(code)s is your Dvorik code. Don't share it."),
    CodePurpose.DELETE_ACCOUNT: _("%(code)s deletes your Dvorik account. Don't share it."),
    CodePurpose.STAFF_SIGN_IN: _("%(code)s is your Dvorik staff code. Don't share it."),
    CodePurpose.CHANGE_PAYOUT_ACCOUNT: _(
        "%(code)s changes where Dvorik sends your earnings. Don't share it."
    ),
}


def hash_code(*, phone: str, purpose: CodePurpose, code: str) -> str:
    return salted_hmac("code", f"{phone}:{purpose}:{code}", algorithm="sha256").hexdigest()


def get_resend_delay_seconds(*, stored_code: VerificationCode, now: datetime) -> int:
    return max(0, math.ceil((stored_code.resend_available_at - now).total_seconds()))


def send_code(*, phone: str, purpose: CodePurpose, ip_address: str) -> None:
    """Replace the code of `phone` and `purpose`, and send it in the active language."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    stored_code = store_code(phone=phone, purpose=purpose, code=code, ip_address=ip_address)
    if not consume_new_phone_limit(phone=phone):
        return
    try:
        get_sms_sender().send(phone=phone, text=SMS_TEMPLATES[purpose] % {"code": code})
    except SmsUnavailableError:
        # Deleting the unsent code ends the resend interval, so the caller can retry at once.
        stored_code.delete()
        raise


@transaction.atomic
def store_code(*, phone: str, purpose: CodePurpose, code: str, ip_address: str) -> VerificationCode:
    stored_code, _is_created = VerificationCode.objects.select_for_update().get_or_create(
        phone_hash=hash_phone(phone),
        purpose=purpose,
        defaults={"expires_at": timezone.now, "resend_available_at": timezone.now},
    )
    now = timezone.now()
    if delay_seconds := get_resend_delay_seconds(stored_code=stored_code, now=now):
        raise ResendTooSoonError(
            f"A code for purpose={purpose} can be sent again in {delay_seconds} s",
            details={"retryAfterSeconds": delay_seconds},
        )

    consume_rate_limit(
        scope="code_per_phone",
        subject=f"{phone}:{purpose}",
        limit=settings.DAILY_CODE_LIMIT_PER_PHONE,
        window=LIMIT_WINDOW,
    )
    consume_rate_limit(
        scope="code_per_ip",
        subject=ip_address,
        limit=settings.DAILY_CODE_LIMIT_PER_IP,
        window=LIMIT_WINDOW,
    )

    stored_code.code_hash = hash_code(phone=phone, purpose=purpose, code=code)
    stored_code.remaining_attempts = MAX_ATTEMPTS
    stored_code.expires_at = now + CODE_LIFETIME
    stored_code.resend_available_at = now + RESEND_INTERVAL
    stored_code.save()
    return stored_code


def consume_new_phone_limit(*, phone: str) -> bool:
    """Return whether the total limit for phones without an account allows an SMS to `phone`.

    Exhaustion is logged instead of raised: an error would reveal that `phone` has no account.
    """
    if User.objects.filter(phone=phone).exists():
        return True
    limit = settings.DAILY_CODE_LIMIT_FOR_NEW_PHONES
    try:
        consume_rate_limit(
            scope="code_for_new_phones", subject="", limit=limit, window=LIMIT_WINDOW
        )
    except RateLimitedError:
        logger.error("DAILY_CODE_LIMIT_FOR_NEW_PHONES=%s is exhausted; no SMS was sent", limit)
        return False
    return True


@contextmanager
def redeem_code(*, phone: str, purpose: CodePurpose, code: str) -> Iterator[None]:
    """Run the block in a transaction if `code` is correct, and consume the code with it.

    If the block raises, the code stays valid and no attempt is counted. Do not call this inside
    a transaction: its rollback would undo the count of a wrong attempt.
    """
    with transaction.atomic():
        stored_code = (
            VerificationCode.objects.select_for_update()
            .filter(phone_hash=hash_phone(phone), purpose=purpose)
            .first()
        )
        now = timezone.now()
        if stored_code is None or stored_code.expires_at <= now:
            raise CodeExpiredError(
                f"No unexpired code exists for purpose={purpose}", details={"remainingAttempts": 0}
            )

        if stored_code.remaining_attempts > 0:
            code_hash = hash_code(phone=phone, purpose=purpose, code=code)
            if constant_time_compare(code_hash, stored_code.code_hash):
                yield
                stored_code.delete()
                return
            record_wrong_attempt(stored_code=stored_code, now=now)

    raise InvalidCodeError(
        f"The code is refused; remaining_attempts={stored_code.remaining_attempts}",
        details={
            "remainingAttempts": stored_code.remaining_attempts,
            "retryAfterSeconds": get_resend_delay_seconds(stored_code=stored_code, now=now),
        },
    )


def record_wrong_attempt(*, stored_code: VerificationCode, now: datetime) -> None:
    stored_code.remaining_attempts -= 1
    if stored_code.remaining_attempts == 0:
        stored_code.resend_available_at = now + RESEND_INTERVAL
    stored_code.save(update_fields=["remaining_attempts", "resend_available_at"])


def delete_expired_codes() -> None:
    now = timezone.now()
    VerificationCode.objects.filter(expires_at__lte=now, resend_available_at__lte=now).delete()
