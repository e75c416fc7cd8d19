from uuid import UUID

from dvorik.accounts.models import Session


def list_push_tokens(*, user_id: UUID) -> list[str]:
    """Return the push tokens of the devices on which the user is signed in."""
    push_tokens = Session.objects.filter(user_id=user_id).values_list("push_token", flat=True)
    return [push_token for push_token in push_tokens if push_token]
