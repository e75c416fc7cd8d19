import uuid
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from dvorik.accounts.public_profile import PublicUserSerializer
from dvorik.bookings.models import BookingStatus
from dvorik.chat.models import Membership, Message, ReadOnlyReason, ThreadKind
from dvorik.chat.selectors import get_read_only_reason, get_thread_booking
from dvorik.common.serializers import CamelCaseSerializer
from dvorik.uploads.serializers import PublicFileUrlField, SignedFileUrlField

HIDDEN_CONTENT = {"text": "", "attachmentUrl": None, "attachmentThumbnailUrl": None}


class MessageSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    thread_id = serializers.UUIDField()
    sequence = serializers.IntegerField(help_text="1, 2, 3… within the thread, without gaps.")
    client_id = serializers.CharField()
    sender_id = serializers.UUIDField(allow_null=True, help_text="Null for a reply from staff.")
    text = serializers.CharField(help_text="Empty if hidden, or erased with the sender's account.")
    attachment_url = SignedFileUrlField(source="attachment.file_key", allow_null=True)
    attachment_thumbnail_url = SignedFileUrlField(
        source="attachment.thumbnail_key", allow_null=True
    )
    hidden = serializers.BooleanField()
    created_at = serializers.DateTimeField()

    def to_representation(self, instance: Message) -> dict[str, Any]:
        data = super().to_representation(instance)
        if instance.is_from_staff:
            data["senderId"] = None
        if instance.hidden:
            data.update(HIDDEN_CONTENT)
        return data


class ThreadSpaceSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    owner_id = serializers.UUIDField()
    title = serializers.CharField()
    address = serializers.CharField()


class ThreadBookingSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(BookingStatus.values, source="effective_status")
    address = serializers.CharField()
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    time_zone = serializers.CharField()


class ThreadSummarySerializer(CamelCaseSerializer):
    """A thread as one member sees it."""

    id = serializers.UUIDField(source="thread_id")
    kind = serializers.ChoiceField(ThreadKind.values, source="thread.kind")
    member_ids = serializers.ListField(child=serializers.UUIDField(), source="thread.member_ids")
    counterpart = PublicUserSerializer(allow_null=True, help_text="Null in a thread with staff.")
    space = ThreadSpaceSerializer(source="thread.space", allow_null=True)
    space_photo_url = PublicFileUrlField(source="cover_thumbnail_key", allow_null=True)
    booking_id = serializers.UUIDField(allow_null=True, help_text="The disputed or latest booking.")
    dispute_id = serializers.UUIDField(source="thread.dispute_id", allow_null=True)
    last_message = MessageSerializer(source="thread.last_message", allow_null=True)
    last_message_at = serializers.DateTimeField(source="thread.last_message_at", allow_null=True)
    unread_count = serializers.IntegerField()


class ThreadSerializer(ThreadSummarySerializer):
    booking = serializers.SerializerMethodField()
    read_only_reason = serializers.SerializerMethodField()

    @extend_schema_field(ThreadBookingSerializer(allow_null=True))
    def get_booking(self, membership: Membership) -> dict[str, Any] | None:
        booking = get_thread_booking(membership=membership)
        return None if booking is None else ThreadBookingSerializer(booking).data

    @extend_schema_field(serializers.ChoiceField(ReadOnlyReason.values, allow_null=True))
    def get_read_only_reason(self, membership: Membership) -> str | None:
        return get_read_only_reason(
            thread=membership.thread, user=membership.user, counterpart=membership.counterpart
        )


class UnreadCountSerializer(CamelCaseSerializer):
    unread_count = serializers.IntegerField()


class ReadMarkSerializer(CamelCaseSerializer):
    sequence = serializers.IntegerField(min_value=0)


class JoinSerializer(CamelCaseSerializer):
    thread_id = serializers.UUIDField()


class MessageInputSerializer(CamelCaseSerializer):
    thread_id = serializers.UUIDField()
    client_id = serializers.CharField(max_length=64, default=lambda: str(uuid.uuid4()))
    text = serializers.CharField(allow_blank=True, default="")
    attachment_id = serializers.UUIDField(allow_null=True, default=None)
