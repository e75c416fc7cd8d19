from uuid import UUID

from django.db import models
from django.db.models import Q

from dvorik.accounts.models import User
from dvorik.bookings.models import Booking
from dvorik.common.models import BaseModel
from dvorik.spaces.models import Space
from dvorik.uploads.models import Upload


class ThreadKind(models.TextChoices):
    BOOKING = "booking"
    DISPUTE = "dispute"
    SUPPORT = "support"


class ReadOnlyReason(models.TextChoices):
    BLOCKED_BY_ME = "blockedByMe"
    BLOCKED_BY_OTHER = "blockedByOther"
    USER_SUSPENDED = "userSuspended"
    USER_DELETED = "userDeleted"
    CLOSED = "closed"


class Thread(BaseModel):
    """A conversation of `user` with `owner` in a booking thread, and with staff otherwise."""

    kind = models.CharField(max_length=10, choices=ThreadKind)
    user = models.ForeignKey(User, models.PROTECT, related_name="+")
    owner = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    space = models.ForeignKey(Space, models.PROTECT, null=True, related_name="threads")
    # Not a foreign key, because the disputes app imports this one.
    dispute_id = models.UUIDField(null=True)
    disputed_booking = models.ForeignKey(Booking, models.PROTECT, null=True, related_name="+")
    last_message = models.ForeignKey("Message", models.SET_NULL, null=True, related_name="+")
    last_message_at = models.DateTimeField(null=True)
    last_sequence = models.PositiveIntegerField(default=0)
    is_awaiting_staff = models.BooleanField(default=False)
    is_closed = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "space"],
                condition=Q(kind=ThreadKind.BOOKING),
                name="thread_booking_unique",
            ),
            models.UniqueConstraint(
                fields=["dispute_id", "user"],
                condition=Q(dispute_id__isnull=False),
                name="thread_dispute_unique",
            ),
            models.UniqueConstraint(
                fields=["user"], condition=Q(kind=ThreadKind.SUPPORT), name="thread_support_unique"
            ),
        ]
        indexes = [
            models.Index(
                fields=["kind", "-is_awaiting_staff", "-last_message_at"],
                condition=~Q(kind=ThreadKind.BOOKING),
                name="thread_staff_inbox",
            ),
        ]

    @property
    def member_ids(self) -> list[UUID]:
        return [self.user_id] if self.owner_id is None else [self.user_id, self.owner_id]


class Membership(BaseModel):
    """One user's state in a thread. Staff reply without a membership."""

    # Annotated by get_memberships().
    booking_id: UUID | None

    thread = models.ForeignKey(Thread, models.CASCADE, related_name="memberships", db_index=False)
    user = models.ForeignKey(User, models.PROTECT, related_name="memberships", db_index=False)
    unread_count = models.PositiveIntegerField(default=0)
    # Orders the user's thread list from one index. NULL keeps the thread out of that list.
    last_activity_at = models.DateTimeField(null=True)
    # The socket that displays the thread. The expiry covers a server process that crashed.
    presence_socket_id = models.CharField(max_length=40, blank=True)
    presence_expires_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["thread", "user"], name="membership_unique")]
        indexes = [
            models.Index(fields=["user", "-last_activity_at", "-id"], name="membership_list"),
            models.Index(
                fields=["user"],
                include=["unread_count"],
                condition=Q(unread_count__gt=0),
                name="membership_unread",
            ),
            models.Index(
                fields=["presence_socket_id"],
                condition=~Q(presence_socket_id=""),
                name="membership_presence",
            ),
        ]

    @property
    def counterpart(self) -> User | None:
        """The other member, or None in a thread with staff."""
        return self.thread.owner if self.user_id == self.thread.user_id else self.thread.user


class Message(BaseModel):
    """A message with neither `text` nor `attachment` was erased with its sender's account."""

    thread = models.ForeignKey(Thread, models.CASCADE, related_name="messages", db_index=False)
    sender = models.ForeignKey(User, models.PROTECT, related_name="messages")
    # 1, 2, 3… in commit order. Timestamps of different processes give no reliable order.
    sequence = models.PositiveIntegerField()
    client_id = models.CharField(max_length=64)
    text = models.TextField(blank=True)
    attachment = models.ForeignKey(Upload, models.SET_NULL, null=True, related_name="+")
    is_from_staff = models.BooleanField(default=False)
    hidden = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["thread", "sequence"], name="message_sequence_unique"),
            models.UniqueConstraint(
                fields=["thread", "sender", "client_id"], name="message_client_id_unique"
            ),
        ]
