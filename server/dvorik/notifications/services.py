import logging
from collections.abc import Iterable
from datetime import timedelta
from typing import TYPE_CHECKING, Any
from uuid import UUID

from celery import current_app
from django.db import connection, transaction
from django.utils import timezone, translation

from dvorik.accounts.models import Session, User
from dvorik.common.events import publish_event
from dvorik.common.jobs import claim_due_row
from dvorik.notifications.gateway import PushPayload, PushUnavailableError, get_push_gateway
from dvorik.notifications.models import Notification

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

logger = logging.getLogger(__name__)

USER_EVENT = "user_event"
DELIVERY_TASK_NAME = "dvorik.notifications.tasks.deliver_notifications"
RETRY_DELAY = timedelta(minutes=1)
NOTIFICATION_RETENTION = timedelta(days=2)


def create_notification(
    *, user: User, title: "StrOrPromise", body: "StrOrPromise", link: str
) -> Notification:
    """Queue a push. Lazy `title` and `body` are rendered in the language of `user`.

    `link` is the `dvorik://` address that the app opens when the push is tapped.
    """
    with translation.override(user.language):
        notification = Notification.objects.create(
            user=user, title=str(title), body=str(body), link=link
        )
    # If the broker is down, the error is logged and the next periodic run sends the push.
    transaction.on_commit(queue_delivery_task, robust=True)
    return notification


def queue_delivery_task() -> None:
    # The task is named, not imported, because tasks import services.
    current_app.send_task(DELIVERY_TASK_NAME, retry=False, ignore_result=True)


def send_due_notifications() -> None:
    gateway = get_push_gateway()
    unsent_notifications = Notification.objects.filter(sent_at=None)
    while notification := claim_due_row(unsent_notifications, retry_delay=RETRY_DELAY):
        payload = PushPayload(
            id=str(notification.id),
            title=notification.title,
            body=notification.body,
            link=notification.link,
        )
        try:
            gateway.send(user_id=notification.user_id, payload=payload)
        except PushUnavailableError:
            logger.exception("The push gateway failed for notification_id=%s", notification.id)
            return
        Notification.objects.filter(id=notification.id).update(sent_at=timezone.now())


def delete_old_notifications() -> None:
    Notification.objects.filter(created_at__lte=timezone.now() - NOTIFICATION_RETENTION).delete()


def register_push_token(*, session: Session, token: str) -> None:
    """Move `token` to `session`, so that the device's previous account no longer reaches it."""
    get_push_gateway().register(token=token)
    with transaction.atomic():
        # The advisory lock orders concurrent claims of a token that no row holds yet.
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [token])
        Session.objects.filter(push_token=token).update(push_token=None)
        Session.objects.filter(id=session.id).update(push_token=token)


def emit_to_users(*, user_ids: Iterable[UUID], event: str, data: dict[str, Any]) -> None:
    """Emit Socket.IO `event` to every socket of the users when the transaction commits."""
    publish_event(
        name=USER_EVENT, payload={"user_ids": list(user_ids), "event": event, "data": data}
    )
