from datetime import timedelta

from rest_framework_simplejwt.tokens import Token

from dvorik.accounts.models import Session


class SessionToken(Token):
    token_type = "session"
    lifetime = timedelta(days=180)


def issue_session_token(*, session: Session) -> str:
    token = SessionToken.for_user(session.user)
    token["session_id"] = str(session.id)
    return str(token)
