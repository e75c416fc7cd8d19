from uuid import UUID

from django.db.models import Q
from django.utils import timezone
from django.utils.text import Truncator
from django.utils.translation import gettext_lazy

from dvorik.accounts.models import User
from dvorik.chat.models import Message
from dvorik.notifications.models import Notification
from dvorik.notifications.services import create_notification

PUSH_BODY_LENGTH = 140


def build_thread_link(thread_id: UUID) -> str:
    return f"dvorik://chats/{thread_id}"


def push_message(*, message: Message) -> None:
    """Queue a push for each recipient who does not have the thread open."""
    is_absent = Q(presence_expires_at=None) | Q(presence_expires_at__lte=timezone.now())
    memberships = message.thread.memberships.filter(is_absent).exclude(user=message.sender)
    for membership in memberships.select_related("user"):
        create_notification(
            user=membership.user,
            title=gettext_lazy("Dvorik Support") if message.is_from_staff else message.sender.name,
            body=Truncator(message.text).chars(PUSH_BODY_LENGTH) or gettext_lazy("Photo"),
            link=build_thread_link(message.thread_id),
        )


def delete_message_pushes(*, user: User) -> None:
    """Delete the stored pushes of the user's threads, which quote their name and messages."""
    thread_ids = user.memberships.values_list("thread_id", flat=True)
    Notification.objects.filter(link__in=map(build_thread_link, thread_ids)).delete()
