from typing import Any, cast
from uuid import UUID

from django.conf import settings
from django.db import DEFAULT_DB_ALIAS
from django.db.models import QuerySet
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError

from dvorik.accounts.errors import (
    AccountDeletedError,
    AccountSuspendedError,
    InvalidDeletionTokenError,
    InvalidTokenError,
)
from dvorik.accounts.models import Session, User, UserStatus
from dvorik.accounts.tokens import DeletionToken, SessionToken
from dvorik.common.compiled_queries import CompiledQuery

USER_COLUMNS = [field.attname for field in User._meta.concrete_fields]


@CompiledQuery
def select_session_user(*, session_id: UUID) -> QuerySet[Any, Any]:
    return User.objects.filter(sessions__id=session_id).values_list(*USER_COLUMNS)


def find_session(*, session_id: UUID) -> Session | None:
    """Return the session with its user. The session's other fields are deferred."""
    rows = select_session_user.fetch_rows(session_id=session_id)
    if not rows:
        return None
    session = Session.from_db(DEFAULT_DB_ALIAS, ["id"], [session_id])
    session.user = User.from_db(DEFAULT_DB_ALIAS, USER_COLUMNS, rows[0])
    return session


def require_active_user(*, user: User) -> None:
    if user.status == UserStatus.DELETED:
        raise AccountDeletedError(f"user_id={user.id} is deleted")
    if user.status == UserStatus.SUSPENDED:
        raise AccountSuspendedError(
            f"user_id={user.id} is suspended", details={"contact": settings.OPERATOR_CONTACT}
        )


def authenticate_session_token(*, raw_token: str) -> Session:
    """Return the session that `raw_token` names, with its user. REST and Socket.IO share this."""
    try:
        token = SessionToken(raw_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise InvalidTokenError(str(error)) from error

    session = find_session(session_id=UUID(token["session_id"]))
    if session is None:
        # Suspension and deletion remove sessions; the user's status gives the client the reason.
        for user in User.objects.filter(id=token["user_id"]):
            require_active_user(user=user)
        raise InvalidTokenError(f"session_id={token['session_id']} is revoked")
    require_active_user(user=session.user)
    return session


def authenticate_deletion_token(*, raw_token: str) -> User:
    """Return the user that `raw_token` may delete. A suspended user is accepted."""
    try:
        token = DeletionToken(raw_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise InvalidDeletionTokenError(str(error)) from error

    user = User.objects.get(id=token["user_id"])
    if user.status == UserStatus.DELETED:
        raise AccountDeletedError(f"user_id={user.id} is deleted")
    return user


def get_bearer_token(request: Request) -> str | None:
    scheme, _, raw_token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
    return raw_token if scheme.lower() == "bearer" else None


class BearerAuthentication(BaseAuthentication):
    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class SessionTokenAuthentication(BearerAuthentication):
    def authenticate(self, request: Request) -> tuple[User, Session] | None:
        raw_token = get_bearer_token(request)
        if raw_token is None:
            return None
        session = authenticate_session_token(raw_token=raw_token)
        return session.user, session


class DeletionTokenAuthentication(BearerAuthentication):
    def authenticate(self, request: Request) -> tuple[User, None] | None:
        raw_token = get_bearer_token(request)
        if raw_token is None:
            return None
        return authenticate_deletion_token(raw_token=raw_token), None


class SessionTokenScheme(OpenApiAuthenticationExtension):
    target_class = SessionTokenAuthentication
    name = "sessionToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


class DeletionTokenScheme(SessionTokenScheme):
    target_class = DeletionTokenAuthentication  # type: ignore[assignment]
    name = "deletionToken"


def get_request_user(request: Request) -> User:
    """Return the caller of a view that requires authentication."""
    return cast(User, request.user)


def get_request_session(request: Request) -> Session:
    """Return the session of a view that uses `SessionTokenAuthentication`."""
    return cast(Session, request.auth)
