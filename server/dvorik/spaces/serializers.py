from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from dvorik.accounts.public_profile import PublicUserSerializer
from dvorik.common.serializers import CamelCaseSerializer
from dvorik.spaces.models import ReviewStatus, Space, SpaceRevision, SpaceStatus, SpaceType
from dvorik.uploads.serializers import DocumentSerializer, PublicFileUrlField


@extend_schema_field({"type": "string", "pattern": r"^\d\d:\d\d$", "example": "08:30"})
class LocalTimeField(serializers.TimeField):
    format = "%H:%M"
    input_formats = ["%H:%M"]


class AvailabilityRuleSerializer(CamelCaseSerializer):
    """Local hours of one weekday. A rule whose `to` is not after `from` ends the next day."""

    id = serializers.UUIDField(read_only=True)
    space_id = serializers.UUIDField(read_only=True)
    weekday = serializers.IntegerField(min_value=0, max_value=6, help_text="0 is Monday.")

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        return {
            **super().get_fields(),
            "from": LocalTimeField(source="from_time"),
            "to": LocalTimeField(source="to_time"),
        }


class SpacePhotoSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="upload_id", help_text="The ID of the upload.")
    space_id = serializers.UUIDField()
    url = PublicFileUrlField(source="upload.file_key")
    thumbnail_url = PublicFileUrlField(source="upload.thumbnail_key")
    order = serializers.IntegerField(help_text="0 is the cover.")


class SpaceSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(SpaceStatus.values)
    title = serializers.CharField()
    address = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    time_zone = serializers.CharField()
    type = serializers.ChoiceField(SpaceType.values)
    ev_charging = serializers.BooleanField()
    max_height_cm = serializers.IntegerField(allow_null=True)
    length_cm = serializers.IntegerField(allow_null=True)
    width_cm = serializers.IntegerField(allow_null=True)
    price_per_hour = serializers.IntegerField()
    price_per_day = serializers.IntegerField(allow_null=True)
    instant_booking = serializers.BooleanField()
    rules = serializers.CharField()
    photos = SpacePhotoSerializer(many=True)
    availability = AvailabilityRuleSerializer(source="availability_rules", many=True)
    rating_avg = serializers.FloatField()
    rating_count = serializers.IntegerField()
    owner_id = serializers.UUIDField()
    owner = PublicUserSerializer()
    updated_at = serializers.DateTimeField()


@extend_schema_field(DocumentSerializer(many=True))
class DocumentListField(serializers.ReadOnlyField):
    """Renders the `documents` of the space or revision that is being serialized."""

    def __init__(self) -> None:
        super().__init__(source="*")

    def to_representation(self, value: Space | SpaceRevision) -> Any:
        uploads = [document.upload for document in value.documents.all()]
        return DocumentSerializer(uploads, many=True, context=self.context).data


class ReviewStateSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField([ReviewStatus.PENDING.value, ReviewStatus.REJECTED.value])
    reject_reason = serializers.CharField()


class SpaceRevisionSerializer(ReviewStateSerializer):
    address = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    price_per_hour = serializers.IntegerField()
    price_per_day = serializers.IntegerField(allow_null=True)
    documents = DocumentListField()


class OwnedSpaceSummarySerializer(CamelCaseSerializer):
    """`status`, address and prices are the live ones, also while `revision` is pending."""

    id = serializers.UUIDField()
    status = serializers.ChoiceField(SpaceStatus.values)
    reject_reason = serializers.CharField()
    title = serializers.CharField()
    address = serializers.CharField()
    price_per_hour = serializers.IntegerField()
    cover_url = PublicFileUrlField(source="cover_thumbnail_key", allow_null=True)
    revision = ReviewStateSerializer(source="current_revision", allow_null=True)
    content_change = ReviewStateSerializer(source="current_content_change", allow_null=True)


class OwnedSpaceSerializer(OwnedSpaceSummarySerializer, SpaceSerializer):
    access_info = serializers.CharField()
    documents = DocumentListField()
    revision = SpaceRevisionSerializer(source="current_revision", allow_null=True)


class PriceRangeSerializer(CamelCaseSerializer):
    low = serializers.IntegerField()
    high = serializers.IntegerField()
    space_count = serializers.IntegerField()


class TypicalPricesSerializer(CamelCaseSerializer):
    """A range is null when fewer than five comparable spaces have that price."""

    price_per_hour = PriceRangeSerializer(allow_null=True)
    price_per_day = PriceRangeSerializer(allow_null=True)
