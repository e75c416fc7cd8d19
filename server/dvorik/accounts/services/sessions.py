from datetime import timedelta
from uuid import UUID, uuid4

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac

from dvorik.accounts.authentication import require_active_user
from dvorik.accounts.errors import (
    AccountNotFoundError,
    AccountSuspendedError,
    CodeExpiredError,
    NameRequiredError,
)
from dvorik.accounts.models import CodePurpose, RegistrationBan, Session, User
from dvorik.accounts.phones import hash_phone
from dvorik.accounts.services.codes import CODE_LIFETIME, redeem_code
from dvorik.accounts.tokens import SessionToken
from dvorik.common.events import publish_event

SESSION_REVOKED_EVENT = "session_revoked"
REGISTRATION_BAN_DURATION = timedelta(days=180)


def sign_in(
    *, phone: str, code: str, name: str, language: str | None, idempotency_key: UUID | None
) -> Session:
    """Open a session, first registering `phone` under `name` if it has no account.

    A code opens one session. For `CODE_LIFETIME`, repeating it with the same `idempotency_key`
    returns that session again, so a client whose response was lost needs no second SMS.
    """
    # Without a key from the client, a random one makes the sign-in unrepeatable.
    sign_in_hash = hash_sign_in(code=code, key=idempotency_key or uuid4())
    try:
        return open_session(
            phone=phone, code=code, name=name, language=language, sign_in_hash=sign_in_hash
        )
    except CodeExpiredError:
        session = find_recent_session(phone=phone, sign_in_hash=sign_in_hash)
        if session is None:
            raise
        return session


def hash_sign_in(*, code: str, key: UUID) -> str:
    return salted_hmac("sign_in", f"{code}:{key}", algorithm="sha256").hexdigest()


def find_recent_session(*, phone: str, sign_in_hash: str) -> Session | None:
    sessions = Session.objects.filter(user__phone=phone, sign_in_hash=sign_in_hash)
    return sessions.filter(created_at__gt=timezone.now() - CODE_LIFETIME).first()


def open_session(
    *, phone: str, code: str, name: str, language: str | None, sign_in_hash: str
) -> Session:
    with redeem_code(phone=phone, purpose=CodePurpose.SIGN_IN, code=code):
        # The lock orders this against a concurrent suspension or deletion.
        user = User.objects.select_for_update(no_key=True).filter(phone=phone).first()
        if user is None:
            user = register_user(phone=phone, name=name)
        require_active_user(user=user)
        if language is not None:
            user.language = language
            user.save(update_fields=["language"])
        return Session.objects.create(user=user, sign_in_hash=sign_in_hash)


def register_user(*, phone: str, name: str) -> User:
    bans = RegistrationBan.objects.filter(expires_at__gt=timezone.now())
    if bans.filter(phone_hash=hash_phone(phone)).exists():
        raise AccountSuspendedError(
            "The phone has a registration ban", details={"contact": settings.OPERATOR_CONTACT}
        )
    if not name:
        raise NameRequiredError("The phone has no account, so name is required")
    user = User(phone=phone, name=name)
    user.set_unusable_password()
    user.save()
    return user


def verify_deletion_code(*, phone: str, code: str) -> User:
    """Return the account of `phone`, suspended or not, if `code` is its deletion code."""
    with redeem_code(phone=phone, purpose=CodePurpose.DELETE_ACCOUNT, code=code):
        user = User.objects.filter(phone=phone).first()
        if user is None:
            raise AccountNotFoundError("The phone has no account")
        return user


@transaction.atomic
def revoke_session(*, session: Session) -> None:
    """Invalidate the session's token, drop its push token and close its sockets on commit."""
    publish_event(name=SESSION_REVOKED_EVENT, payload={"session_id": session.id})
    session.delete()


@transaction.atomic
def revoke_user_sessions(*, user: User) -> None:
    for session in user.sessions.all():
        revoke_session(session=session)


def ban_registration(*, phone: str) -> None:
    """Refuse a new account for `phone` during `REGISTRATION_BAN_DURATION`."""
    RegistrationBan.objects.update_or_create(
        phone_hash=hash_phone(phone),
        defaults={"expires_at": timezone.now() + REGISTRATION_BAN_DURATION},
    )


def delete_expired_sessions() -> None:
    for session in Session.objects.filter(created_at__lte=timezone.now() - SessionToken.lifetime):
        revoke_session(session=session)


def delete_expired_registration_bans() -> None:
    RegistrationBan.objects.filter(expires_at__lte=timezone.now()).delete()
