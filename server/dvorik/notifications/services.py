from collections.abc import Iterable
from typing import TYPE_CHECKING, Any
from uuid import UUID

from django.utils import translation

from dvorik.accounts.models import User
from dvorik.common.events import publish_event
from dvorik.notifications.models import Notification

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

USER_EVENT = "user_event"


def create_notification(
    *, user: User, title: "StrOrPromise", body: "StrOrPromise", link: str
) -> Notification:
    """Queue a push. Lazy `title` and `body` are rendered in the language of `user`.

    `link` is the `dvorik://` address that the app opens when the push is tapped.
    """
    with translation.override(user.language):
        return Notification.objects.create(user=user, title=str(title), body=str(body), link=link)


def emit_to_users(*, user_ids: Iterable[UUID], event: str, data: dict[str, Any]) -> None:
    """Emit Socket.IO `event` to every socket of the users when the transaction commits."""
    publish_event(
        name=USER_EVENT, payload={"user_ids": list(user_ids), "event": event, "data": data}
    )
