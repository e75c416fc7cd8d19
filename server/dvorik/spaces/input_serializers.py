from typing import Any

from rest_framework import serializers

from dvorik.common.serializers import CamelCaseSerializer, parse_input
from dvorik.places.serializers import PointSerializer
from dvorik.spaces.listing import Attributes, Content, Listing, Location, Terms
from dvorik.spaces.models import SpaceType
from dvorik.spaces.serializers import AvailabilityRuleSerializer
from dvorik.spaces.weekly_schedule import WeeklyRule

MAX_RULE_COUNT = 28


def build_dimension_field(*, max_cm: int) -> serializers.IntegerField:
    return serializers.IntegerField(min_value=100, max_value=max_cm, allow_null=True, default=None)


class ListingSerializer(CamelCaseSerializer):
    """Everything that an owner states about a space. Prices are kopecks."""

    title = serializers.CharField(max_length=80)
    address = serializers.CharField(max_length=200)
    # Web Mercator maps end at 85 degrees of latitude.
    lat = serializers.FloatField(min_value=-85, max_value=85)
    lon = serializers.FloatField(min_value=-180, max_value=180)
    type = serializers.ChoiceField(SpaceType.values)
    ev_charging = serializers.BooleanField(default=False)
    max_height_cm = build_dimension_field(max_cm=1_000)
    length_cm = build_dimension_field(max_cm=3_000)
    width_cm = build_dimension_field(max_cm=1_000)
    price_per_hour = serializers.IntegerField(min_value=1_00, max_value=10_000_00)
    price_per_day = serializers.IntegerField(
        min_value=1_00, max_value=100_000_00, allow_null=True, default=None
    )
    instant_booking = serializers.BooleanField(default=False)
    rules = serializers.CharField(max_length=1_000, allow_blank=True, default="")
    access_info = serializers.CharField(max_length=1_000)
    availability = serializers.ListField(
        child=AvailabilityRuleSerializer(), min_length=1, max_length=MAX_RULE_COUNT
    )
    photo_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=10, help_text="Cover first."
    )
    document_ids = serializers.ListField(child=serializers.UUIDField(), min_length=1, max_length=5)


def parse_listing(data: Any) -> Listing:
    values = parse_input(ListingSerializer, data)
    return Listing(
        terms=Terms(
            location=Location(collapse_whitespace(values["address"]), values["lat"], values["lon"]),
            price_per_hour=values["price_per_hour"],
            price_per_day=values["price_per_day"],
            document_ids=frozenset(values["document_ids"]),
        ),
        content=Content(
            title=collapse_whitespace(values["title"]),
            rules=values["rules"],
            photo_ids=tuple(dict.fromkeys(values["photo_ids"])),
        ),
        attributes=Attributes(**{name: values[name] for name in Attributes._fields}),
        availability=sorted({WeeklyRule(**rule) for rule in values["availability"]}),
    )


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


class TypicalPricesQuerySerializer(PointSerializer):
    type = serializers.ChoiceField(SpaceType.values)
