"""Records which thread a socket displays, so that any process can decide whether to push."""

from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from dvorik.chat.models import Membership, Thread
from dvorik.chat.selectors import get_thread
from dvorik.common.write_limit import consume_write_limit

PRESENCE_LIFETIME = timedelta(seconds=60)


def join_thread(*, user_id: UUID, thread_id: UUID, socket_id: str) -> Thread:
    """Suppress the thread's pushes to the user for `PRESENCE_LIFETIME`. Joining again renews it."""
    consume_write_limit(user_id=user_id)
    thread = get_thread(user_id=user_id, thread_id=thread_id)
    thread.memberships.filter(user_id=user_id).update(
        presence_socket_id=socket_id, presence_expires_at=timezone.now() + PRESENCE_LIFETIME
    )
    return thread


def leave_threads(*, socket_id: str) -> None:
    memberships = Membership.objects.filter(presence_socket_id=socket_id)
    memberships.update(presence_socket_id="", presence_expires_at=None)
