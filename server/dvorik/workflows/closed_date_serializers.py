from datetime import date, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from dvorik.common.serializers import CamelCaseSerializer

# The app offers 365 days from the phone's date, which can be a day ahead of the server's.
MAX_DATE_DISTANCE = timedelta(days=366)


def validate_date_distance(value: date) -> None:
    if abs(value - timezone.now().date()) > MAX_DATE_DISTANCE:
        message = f"date={value} must be within {MAX_DATE_DISTANCE.days} days of today."
        raise serializers.ValidationError(message)


class DateRangeSerializer(CamelCaseSerializer):
    """An inclusive range of dates, which each space reads in its own time zone."""

    space_id = serializers.UUIDField(default=None, help_text="Omit for all the caller's spaces.")
    first_date = serializers.DateField(validators=[validate_date_distance])
    last_date = serializers.DateField(validators=[validate_date_distance])

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["last_date"] < attrs["first_date"]:
            raise serializers.ValidationError({"lastDate": "lastDate must not precede firstDate."})
        return attrs


class ClosedDatesChangeSerializer(DateRangeSerializer):
    is_closed = serializers.BooleanField()


class SpaceClosedDatesSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    closed_dates = serializers.ListField(child=serializers.DateField())


class ClosedDatesSerializer(CamelCaseSerializer):
    spaces = SpaceClosedDatesSerializer(many=True)
