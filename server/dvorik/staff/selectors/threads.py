from typing import NamedTuple
from uuid import UUID, uuid4

from django.db.models import QuerySet

from dvorik.accounts.models import User
from dvorik.chat.models import Message, Thread, ThreadKind

MESSAGE_PAGE_SIZE = 50


class Conversation(NamedTuple):
    thread: Thread
    messages: list[Message]
    # Makes the reply idempotent when its form is submitted twice.
    client_id: UUID


def get_staff_threads(*, moderator: User) -> QuerySet[Thread]:
    """Return the support and dispute threads in which `moderator` is not involved."""
    return (
        Thread.objects.exclude(kind=ThreadKind.BOOKING)
        .exclude(user=moderator)
        .exclude(disputed_booking__driver=moderator)
        .exclude(disputed_booking__owner=moderator)
        .select_related("user")
    )


def get_messages_after(*, thread: Thread, sequence: int) -> list[Message]:
    """Return up to `MESSAGE_PAGE_SIZE` messages that follow `sequence`, oldest first."""
    messages = thread.messages.filter(sequence__range=(sequence + 1, sequence + MESSAGE_PAGE_SIZE))
    # Without the slice, PostgreSQL expects many rows and scans all users and uploads.
    messages = messages.select_related("sender", "attachment").order_by("sequence")
    return list(messages[:MESSAGE_PAGE_SIZE])


def get_messages_before(*, thread: Thread, sequence: int) -> list[Message]:
    """Return up to `MESSAGE_PAGE_SIZE` messages that precede `sequence`, oldest first."""
    return get_messages_after(thread=thread, sequence=sequence - 1 - MESSAGE_PAGE_SIZE)


def get_conversation(*, thread: Thread) -> Conversation:
    messages = get_messages_before(thread=thread, sequence=thread.last_sequence + 1)
    return Conversation(thread=thread, messages=messages, client_id=uuid4())
