from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Case, F, When

from dvorik.accounts.authentication import require_active_user
from dvorik.accounts.locks import lock_users
from dvorik.accounts.models import User
from dvorik.chat.errors import MessageEmptyError, MessageTooLongError, ThreadReadOnlyError
from dvorik.chat.models import Message, Thread, ThreadKind
from dvorik.chat.selectors import get_read_only_reason, get_thread
from dvorik.chat.services.pushes import delete_message_pushes, push_message
from dvorik.chat.services.threads import lock_thread
from dvorik.common.errors import NotFoundError
from dvorik.common.events import publish_event
from dvorik.common.rate_limits import consume_rate_limit
from dvorik.notifications.services import emit_to_users
from dvorik.uploads.models import UploadPurpose
from dvorik.uploads.selectors import get_own_uploads

MESSAGE_CREATED_EVENT = "message_created"
MAX_MESSAGE_LENGTH = 2_000
MESSAGES_PER_MINUTE = 30


@transaction.atomic
def send_message(
    *,
    sender_id: UUID,
    thread_id: UUID,
    client_id: str,
    text: str,
    attachment_id: UUID | None = None,
) -> Message:
    """Append a member's message, or return the one that `client_id` already created."""
    member_ids = get_thread(user_id=sender_id, thread_id=thread_id).member_ids
    # The user locks order the message against a concurrent block, suspension or deletion.
    users = lock_users(*member_ids)
    sender = users.pop(sender_id)
    require_active_user(user=sender)
    thread = lock_thread(thread_id=thread_id)
    if duplicate := find_message(thread=thread, sender=sender, client_id=client_id):
        return duplicate

    require_writable(thread=thread, sender=sender, counterpart=next(iter(users.values()), None))
    consume_rate_limit(
        scope="message",
        subject=str(sender_id),
        limit=MESSAGES_PER_MINUTE,
        window=timedelta(minutes=1),
    )
    message = Message(thread=thread, sender=sender, client_id=client_id, text=text.strip())
    if attachment_id is not None:
        [message.attachment] = get_own_uploads(
            owner_id=sender_id, purpose=UploadPurpose.ATTACHMENT, upload_ids=[attachment_id]
        )
    return append_message(message=message)


@transaction.atomic
def send_staff_message(*, staff: User, thread_id: UUID, client_id: str, text: str) -> Message:
    """Reply as Support in a support or dispute thread. The caller authorizes `staff`."""
    thread = Thread.objects.exclude(kind=ThreadKind.BOOKING).filter(id=thread_id).first()
    if thread is None:
        raise NotFoundError(f"thread_id={thread_id} is not a support or dispute thread")
    user = lock_users(thread.user_id, staff.id)[thread.user_id]
    thread = lock_thread(thread_id=thread_id)
    if duplicate := find_message(thread=thread, sender=staff, client_id=client_id):
        return duplicate

    require_writable(thread=thread, sender=staff, counterpart=None if user.is_active else user)
    message = Message(
        thread=thread, sender=staff, client_id=client_id, text=text.strip(), is_from_staff=True
    )
    return append_message(message=message)


def find_message(*, thread: Thread, sender: User, client_id: str) -> Message | None:
    messages = thread.messages.select_related("attachment")
    return messages.filter(sender=sender, client_id=client_id).first()


def require_writable(*, thread: Thread, sender: User, counterpart: User | None) -> None:
    if reason := get_read_only_reason(thread=thread, user=sender, counterpart=counterpart):
        raise ThreadReadOnlyError(
            f"thread_id={thread.id} is read-only with reason={reason}", details={"reason": reason}
        )


def validate_content(*, message: Message) -> None:
    if not message.text and message.attachment is None:
        raise MessageEmptyError("The message needs text or an attachment")
    if len(message.text) > MAX_MESSAGE_LENGTH:
        raise MessageTooLongError(
            f"length={len(message.text)} exceeds max_length={MAX_MESSAGE_LENGTH}",
            details={"maxLength": MAX_MESSAGE_LENGTH},
        )


def append_message(*, message: Message) -> Message:
    """Store, deliver and push the unsaved `message`. The caller has locked its thread."""
    validate_content(message=message)
    thread = message.thread
    message.sequence = thread.last_sequence + 1
    message.save()

    thread.last_message = message
    thread.last_message_at = message.created_at
    thread.last_sequence = message.sequence
    thread.is_awaiting_staff = thread.kind != ThreadKind.BOOKING and not message.is_from_staff
    thread.save(
        update_fields=["last_message", "last_message_at", "last_sequence", "is_awaiting_staff"]
    )
    thread.memberships.update(
        last_activity_at=message.created_at,
        unread_count=Case(When(user=message.sender, then=0), default=F("unread_count") + 1),
    )

    publish_event(
        name=MESSAGE_CREATED_EVENT,
        payload={"message_id": message.id, "member_ids": thread.member_ids},
    )
    push_message(message=message)
    return message


@transaction.atomic
def hide_message(*, message: Message) -> None:
    """Withhold the text and photo from members. The row keeps both for staff."""
    message.hidden = True
    message.save(update_fields=["hidden"])
    emit_to_users(
        user_ids=message.thread.member_ids,
        event="message:hidden",
        data={"threadId": message.thread_id, "messageId": message.id},
    )


@transaction.atomic
def anonymize_user_messages(*, user: User) -> None:
    """Erase the user's messages, staff replies to them and the pushes of both.

    Each can hold the user's name, phone or plate.
    """
    user.messages.filter(is_from_staff=False).update(text="", attachment=None)
    Message.objects.filter(thread__user=user, is_from_staff=True).update(text="")
    Thread.objects.filter(user=user, is_awaiting_staff=True).update(is_awaiting_staff=False)
    delete_message_pushes(user=user)
