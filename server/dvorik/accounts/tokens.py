from datetime import timedelta

from rest_framework_simplejwt.tokens import Token

from dvorik.accounts.models import Session, User


class SessionToken(Token):
    token_type = "session"
    lifetime = timedelta(days=180)


class DeletionToken(Token):
    """Permits deleting its user's account and nothing else."""

    token_type = "account_deletion"
    lifetime = timedelta(minutes=5)


def issue_session_token(*, session: Session) -> str:
    token = SessionToken.for_user(session.user)
    token["session_id"] = str(session.id)
    return str(token)


def issue_deletion_token(*, user: User) -> str:
    token = DeletionToken()
    token["user_id"] = str(user.id)
    return str(token)
