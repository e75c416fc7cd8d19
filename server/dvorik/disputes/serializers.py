from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from dvorik.common.serializers import CamelCaseSerializer
from dvorik.disputes.models import Dispute, DisputeReason, DisputeStatus
from dvorik.uploads.serializers import AttachmentSerializer

MAX_TEXT_LENGTH = 2_000
MAX_PHOTO_COUNT = 5


class OpenDisputeSerializer(CamelCaseSerializer):
    reason = serializers.ChoiceField(DisputeReason.values)
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH, allow_blank=True, required=False)
    photo_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_PHOTO_COUNT, required=False
    )


class DisputeSerializer(CamelCaseSerializer):
    """A dispute as one party sees it. The text and photos go only to the party who opened it."""

    id = serializers.UUIDField()
    booking_id = serializers.UUIDField()
    opened_by = serializers.UUIDField(source="opened_by_id")
    reason = serializers.ChoiceField(DisputeReason.values)
    text = serializers.SerializerMethodField()
    photos = serializers.SerializerMethodField()
    is_urgent = serializers.BooleanField()
    status = serializers.ChoiceField(DisputeStatus.values)
    resolution = serializers.CharField()
    refund_amount = serializers.IntegerField(source="refund.amount", allow_null=True)
    thread_id = serializers.UUIDField(help_text="The caller's thread with staff.")
    created_at = serializers.DateTimeField()

    def is_opened_by_caller(self, dispute: Dispute) -> bool:
        return bool(dispute.opened_by_id == self.context["request"].user.id)

    def get_text(self, dispute: Dispute) -> str:
        return dispute.text if self.is_opened_by_caller(dispute) else ""

    @extend_schema_field(AttachmentSerializer(many=True))
    def get_photos(self, dispute: Dispute) -> Any:
        photos = dispute.photos.all() if self.is_opened_by_caller(dispute) else []
        uploads = [photo.upload for photo in photos]
        return AttachmentSerializer(uploads, many=True, context=self.context).data


class BookingDisputesSerializer(CamelCaseSerializer):
    disputes = DisputeSerializer(many=True)
    can_open = serializers.BooleanField()
