from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce
from django.utils import timezone

from dvorik.accounts.blocks import get_blocks_between
from dvorik.accounts.models import User, UserStatus
from dvorik.bookings.models import Booking
from dvorik.chat.models import Membership, Message, ReadOnlyReason, Thread
from dvorik.common.errors import NotFoundError
from dvorik.spaces.selectors import select_cover_thumbnail_key


def get_thread(*, user_id: UUID, thread_id: UUID) -> Thread:
    thread = Thread.objects.filter(id=thread_id, memberships__user_id=user_id).first()
    if thread is None:
        raise NotFoundError(f"user_id={user_id} is not a member of thread_id={thread_id}")
    return thread


def get_memberships(*, user: User) -> QuerySet[Membership]:
    """Return the user's memberships with everything that a row of the thread list shows."""
    latest_bookings = Booking.objects.filter(
        driver_id=OuterRef("thread__user_id"), space_id=OuterRef("thread__space_id")
    ).order_by("-created_at")
    annotations = {
        "booking_id": Coalesce(
            "thread__disputed_booking_id", Subquery(latest_bookings.values("id")[:1])
        ),
        "cover_thumbnail_key": select_cover_thumbnail_key("thread__space_id"),
    }
    memberships = Membership.objects.filter(user=user).select_related(
        "thread__user__avatar",
        "thread__owner__avatar",
        "thread__space",
        "thread__last_message__attachment",
    )
    return memberships.annotate(**annotations)


def get_listed_memberships(*, user: User) -> QuerySet[Membership]:
    return get_memberships(user=user).filter(last_activity_at__isnull=False)


def get_membership(*, user: User, thread_id: UUID) -> Membership:
    thread = get_thread(user_id=user.id, thread_id=thread_id)
    return get_memberships(user=user).get(thread=thread)


def get_thread_booking(*, membership: Membership) -> Booking | None:
    """Return the disputed or latest booking. `membership` comes from `get_memberships()`."""
    if membership.booking_id is None:
        return None
    bookings = Booking.objects.annotate_effective_status(now=timezone.now())
    return bookings.get(id=membership.booking_id)


def get_messages(*, user: User, thread_id: UUID) -> QuerySet[Message]:
    return get_thread(user_id=user.id, thread_id=thread_id).messages.select_related("attachment")


def count_unread_messages(*, user: User) -> int:
    memberships = Membership.objects.filter(user=user, unread_count__gt=0)
    return int(memberships.aggregate(total=Sum("unread_count", default=0))["total"])


def get_read_only_reason(
    *, thread: Thread, user: User, counterpart: User | None
) -> ReadOnlyReason | None:
    """Return why `user` cannot write to `counterpart`, who is None if the other side is staff."""
    if thread.is_closed:
        return ReadOnlyReason.CLOSED
    if counterpart is None:
        return None
    if counterpart.status == UserStatus.DELETED:
        return ReadOnlyReason.USER_DELETED
    if counterpart.status == UserStatus.SUSPENDED:
        return ReadOnlyReason.USER_SUSPENDED
    blocks = get_blocks_between(first_user_id=user.id, second_user_id=counterpart.id)
    blocker_ids = set(blocks.values_list("blocker_id", flat=True))
    if user.id in blocker_ids:
        return ReadOnlyReason.BLOCKED_BY_ME
    return ReadOnlyReason.BLOCKED_BY_OTHER if blocker_ids else None


def get_message_with_recipients(*, message_id: UUID) -> tuple[Message, list[UUID]]:
    """Return the message and the IDs of the members who may receive it now."""
    message = Message.objects.select_related("attachment", "thread").get(id=message_id)
    recipients = User.objects.filter(id__in=message.thread.member_ids, status=UserStatus.ACTIVE)
    if not message.is_from_staff:
        recipients = recipients.exclude(blocks_made__blocked_id=message.sender_id).exclude(
            blocks_received__blocker_id=message.sender_id
        )
    return message, list(recipients.values_list("id", flat=True))
