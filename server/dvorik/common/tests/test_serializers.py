import pytest
from rest_framework import serializers

from dvorik.common.serializers import CamelCaseSerializer, OffsetDateTimeField, parse_input


class PriceSerializer(CamelCaseSerializer):
    price_per_hour = serializers.IntegerField()


def test_output_uses_camel_case_names():
    assert PriceSerializer({"price_per_hour": 100}).data == {"pricePerHour": 100}


def test_validated_input_uses_snake_case_names():
    assert parse_input(PriceSerializer, {"pricePerHour": 100}) == {"price_per_hour": 100}


def test_timestamp_without_an_offset_is_refused():
    with pytest.raises(serializers.ValidationError) as raised:
        OffsetDateTimeField().run_validation("2027-05-14T10:00:00")

    assert raised.value.get_codes() == ["offset_required"]
