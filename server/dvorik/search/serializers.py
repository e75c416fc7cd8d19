from typing import Any

from django.utils import timezone
from rest_framework import serializers

from dvorik.bookings.periods import validate_booking_period
from dvorik.common.serializers import (
    CamelCaseSerializer,
    OffsetDateTimeField,
    require_both_or_neither,
)
from dvorik.search.bounding_box import BoundingBox
from dvorik.search.cards import SortOrder
from dvorik.spaces.models import SpaceType
from dvorik.uploads.serializers import PublicFileUrlField

MAX_PRICE_FILTER = 1_000_000_00
MAX_HEIGHT_FILTER_CM = 1_000


class BoundingBoxField(serializers.CharField):
    default_error_messages = {
        "invalid": "Pass four numbers: west,south,east,north.",
        "latitude": "south and north must lie within [-90, 90], and south must not exceed north.",
        "longitude": "west and east must lie within [-180, 180].",
    }

    def run_validation(self, data: Any = serializers.empty) -> BoundingBox:
        text = super().run_validation(data)
        try:
            bbox = BoundingBox(*map(float, text.split(",")))
        except (TypeError, ValueError):
            self.fail("invalid")
        # NaN fails every comparison, so these checks refuse it too.
        if not -90 <= bbox.south <= bbox.north <= 90:
            self.fail("latitude")
        if not (-180 <= bbox.west <= 180 and -180 <= bbox.east <= 180):
            self.fail("longitude")
        return bbox


class OptionalPeriodSerializer(CamelCaseSerializer):
    start = OffsetDateTimeField(required=False)
    end = OffsetDateTimeField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        require_both_or_neither(attrs, "start", "end")
        if "start" in attrs:
            validate_booking_period(start=attrs["start"], end=attrs["end"], now=timezone.now())
        return attrs


class MapQuerySerializer(OptionalPeriodSerializer):
    bbox = BoundingBoxField(
        max_length=120,
        help_text="west,south,east,north. west exceeds east across the antimeridian.",
    )
    covered = serializers.BooleanField(
        required=False, help_text="true: covered, underground or garage. false: open air."
    )
    ev_charging = serializers.BooleanField(required=False, help_text="false does not filter.")
    max_price_per_hour = serializers.IntegerField(
        required=False, min_value=0, max_value=MAX_PRICE_FILTER, help_text="Kopecks."
    )
    min_height_cm = serializers.IntegerField(
        required=False,
        min_value=0,
        max_value=MAX_HEIGHT_FILTER_CM,
        help_text="The vehicle's height. Spaces without a stated height pass.",
    )


class CardQuerySerializer(OptionalPeriodSerializer):
    lat = serializers.FloatField(required=False, min_value=-90, max_value=90)
    lon = serializers.FloatField(required=False, min_value=-180, max_value=180)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        require_both_or_neither(attrs, "lat", "lon")
        return super().validate(attrs)


class SearchQuerySerializer(MapQuerySerializer, CardQuerySerializer):
    sort = serializers.ChoiceField(
        [order.value for order in SortOrder],
        default=SortOrder.DISTANCE.value,
        help_text="Without a period, `total` sorts by the hourly price.",
    )


class PinSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    price_per_hour = serializers.IntegerField()
    ev_charging = serializers.BooleanField()


class ClusterSerializer(CamelCaseSerializer):
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    space_count = serializers.IntegerField()


class MapMarkersSerializer(CamelCaseSerializer):
    """The pins and clusters of a bounding box."""

    pins = PinSerializer(many=True)
    clusters = ClusterSerializer(many=True)
    time_zone = serializers.CharField(help_text="The IANA zone at the centre of the box.")


class SpaceCardSerializer(PinSerializer):
    title = serializers.CharField()
    address = serializers.CharField()
    type = serializers.ChoiceField(SpaceType.values)
    instant_booking = serializers.BooleanField()
    price_per_day = serializers.IntegerField(allow_null=True)
    rating_avg = serializers.FloatField()
    rating_count = serializers.IntegerField()
    thumbnail_url = PublicFileUrlField(source="cover_thumbnail_key", allow_null=True)
    distance_meters = serializers.IntegerField(
        allow_null=True, help_text="From lat and lon; null without them."
    )
    total = serializers.IntegerField(allow_null=True, help_text="For the period; null without one.")


class SpaceCardListSerializer(CamelCaseSerializer):
    results = SpaceCardSerializer(many=True)
