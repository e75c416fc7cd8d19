from datetime import datetime

from django.db.models import QuerySet
from django.urls import reverse
from django.utils.text import Truncator
from django.utils.translation import gettext_lazy as _

from dvorik.chat.models import Thread, ThreadKind
from dvorik.staff.queues.base import Queue, QueueRow


class SupportQueue(Queue[Thread]):
    slug = "support"
    icon = "forum"
    title = _("Support")
    description = _("Conversations in which the user wrote last.")
    time_field = "last_message_at"

    def get_threads(self) -> QuerySet[Thread]:
        threads = Thread.objects.filter(kind=ThreadKind.SUPPORT, last_message_at__isnull=False)
        return threads.exclude(user=self.moderator).select_related("user", "last_message")

    def get_items(self) -> QuerySet[Thread]:
        return self.get_threads().filter(is_awaiting_staff=True)

    def get_finished_items(self) -> QuerySet[Thread]:
        return self.get_threads().filter(is_awaiting_staff=False).order_by("-last_message_at")

    def get_entry_time(self, item: Thread) -> datetime:
        # A reply advances `last_message_at`, but must not change which thread is the next one.
        if not item.is_awaiting_staff:
            user_message = item.messages.filter(is_from_staff=False).order_by("sequence").last()
            if user_message:
                return user_message.created_at
        return super().get_entry_time(item)

    def build_row(self, item: Thread) -> QueueRow:
        last_message = item.last_message
        assert last_message is not None, "get_threads() leaves out empty threads"
        textless_title = _("Photo") if last_message.attachment_id else _("Erased with the account")
        return QueueRow(
            url=reverse("staff:thread", args=[item.id]),
            title=Truncator(last_message.text).chars(80) or str(textless_title),
            detail="",
            user=item.user,
            waiting_since=last_message.created_at,
        )
