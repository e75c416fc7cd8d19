from typing import Any

from rest_framework import serializers

from dvorik.common.serializers import CamelCaseSerializer, require_both_or_neither
from dvorik.places.models import PlaceKind


class PointSerializer(CamelCaseSerializer):
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lon = serializers.FloatField(min_value=-180, max_value=180)


class PlaceQuerySerializer(CamelCaseSerializer):
    q = serializers.CharField(max_length=100, allow_blank=True)
    lat = serializers.FloatField(min_value=-90, max_value=90, required=False)
    lon = serializers.FloatField(min_value=-180, max_value=180, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        require_both_or_neither(attrs, "lat", "lon")
        return attrs


class PlaceSerializer(PointSerializer):
    label = serializers.CharField()  # type: ignore[assignment]
    kind = serializers.ChoiceField(PlaceKind.values)


class PlaceListSerializer(CamelCaseSerializer):
    results = PlaceSerializer(many=True)


class NearestPlaceSerializer(CamelCaseSerializer):
    place = PlaceSerializer(allow_null=True)
