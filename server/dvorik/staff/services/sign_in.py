from contextlib import suppress
from datetime import timedelta

from django.conf import settings
from django.contrib.auth import authenticate

from dvorik.accounts.errors import ResendTooSoonError
from dvorik.accounts.models import CodePurpose, User
from dvorik.accounts.services.codes import redeem_code, send_code
from dvorik.common.rate_limits import consume_rate_limit
from dvorik.staff.errors import InvalidCredentialsError
from dvorik.staff.models import AuditAction
from dvorik.staff.services.audit import record_action

ATTEMPT_WINDOW = timedelta(minutes=15)


def start_sign_in(*, phone: str, password: str, ip_address: str) -> None:
    """Check the password of the moderator with E.164 `phone` and send them an SMS code."""
    consume_rate_limit(
        scope="staff_sign_in_per_ip",
        subject=ip_address,
        limit=settings.STAFF_SIGN_IN_LIMIT_PER_IP,
        window=ATTEMPT_WINDOW,
    )
    consume_rate_limit(
        scope="staff_sign_in_per_phone",
        subject=phone,
        limit=settings.STAFF_SIGN_IN_LIMIT_PER_PHONE,
        window=ATTEMPT_WINDOW,
    )
    user = authenticate(phone=phone, password=password)
    if user is None or not user.is_staff:
        raise InvalidCredentialsError("phone and password match no active moderator")
    # Within the resend interval, the code that was already sent stays valid.
    with suppress(ResendTooSoonError):
        send_sign_in_code(phone=phone, ip_address=ip_address)


def send_sign_in_code(*, phone: str, ip_address: str) -> None:
    send_code(phone=phone, purpose=CodePurpose.STAFF_SIGN_IN, ip_address=ip_address)


def finish_sign_in(*, phone: str, code: str) -> User:
    """Redeem `code` and return the moderator. `phone` must have passed `start_sign_in()`."""
    with redeem_code(phone=phone, purpose=CodePurpose.STAFF_SIGN_IN, code=code):
        moderator = User.objects.filter(phone=phone).first()
        if moderator is None or not (moderator.is_active and moderator.is_staff):
            raise InvalidCredentialsError("phone no longer belongs to an active moderator")
        record_action(moderator=moderator, action=AuditAction.SIGN_IN, target=moderator)
    return moderator
