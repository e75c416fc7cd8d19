from datetime import timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from dvorik.accounts.plates import PlateField
from dvorik.bookings.selectors import BookingGroup
from dvorik.bookings.series import MAX_SERIES_DAY_COUNT, MIN_SERIES_DAY_COUNT
from dvorik.common.serializers import CamelCaseSerializer, OffsetDateTimeField
from dvorik.spaces.input_serializers import MAX_RULE_COUNT
from dvorik.spaces.serializers import AvailabilityRuleSerializer

MAX_TEXT_LENGTH = 500
MAX_WINDOW_LENGTH = timedelta(days=62)
MAX_WINDOW_DISTANCE = timedelta(days=3_650)


def validate_window(attrs: dict[str, Any]) -> None:
    """Bound `start` and `end`, so that no conversion to local time overflows."""
    if abs(attrs["start"] - timezone.now()) > MAX_WINDOW_DISTANCE:
        message = f"start must be within {MAX_WINDOW_DISTANCE.days} days of now."
        raise serializers.ValidationError({"start": message})
    if not timedelta(0) < attrs["end"] - attrs["start"] <= MAX_WINDOW_LENGTH:
        message = f"end must follow start by at most {MAX_WINDOW_LENGTH.days} days."
        raise serializers.ValidationError({"end": message})


class PeriodSerializer(CamelCaseSerializer):
    start = OffsetDateTimeField()
    end = OffsetDateTimeField()


class WindowSerializer(PeriodSerializer):
    """The range of time that a timeline or a calendar shows."""

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_window(attrs)
        return attrs


class SpaceFilterSerializer(CamelCaseSerializer):
    space_id = serializers.UUIDField(required=False)


class BookingGroupSerializer(CamelCaseSerializer):
    group = serializers.ChoiceField(
        [group.value for group in BookingGroup], default=BookingGroup.UPCOMING.value
    )


class CreateBookingSerializer(PeriodSerializer):
    space_id = serializers.UUIDField()
    plate = PlateField()
    note = serializers.CharField(max_length=MAX_TEXT_LENGTH, allow_blank=True, required=False)
    expected_total = serializers.IntegerField(min_value=0, help_text="The quote's total.")
    original_booking_id = serializers.UUIDField(
        required=False, help_text="Makes this an extension, which starts at that `combinedEnd`."
    )
    repeat_dates = serializers.ListField(
        child=serializers.DateField(),
        min_length=MIN_SERIES_DAY_COUNT,
        max_length=MAX_SERIES_DAY_COUNT,
        required=False,
        help_text="Makes this a series: the local times of the period on exactly these dates.",
    )
    starts_checkout = serializers.BooleanField(
        required=False, help_text="Also start the checkout, which saves the request to `/pay`."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        dates = attrs.get("repeat_dates")
        if dates is None:
            return attrs
        validate_window(attrs)
        if "original_booking_id" in attrs:
            raise serializers.ValidationError({"repeatDates": "An extension cannot repeat."})
        if len(set(dates)) < len(dates):
            raise serializers.ValidationError({"repeatDates": "The dates must be distinct."})
        return attrs


class SeriesPatternSerializer(PeriodSerializer):
    weekdays = serializers.ListField(
        child=serializers.IntegerField(min_value=0, max_value=6),
        min_length=1,
        max_length=7,
        help_text="0 is Monday.",
    )
    last_date = serializers.DateField(help_text="At most 29 days after the local date of `start`.")


class ChangePlateSerializer(CamelCaseSerializer):
    plate = PlateField()


class IdempotencyKeySerializer(CamelCaseSerializer):
    idempotency_key = serializers.CharField(max_length=100, allow_blank=True)


class CancelBookingSerializer(CamelCaseSerializer):
    reason = serializers.CharField(
        max_length=MAX_TEXT_LENGTH,
        allow_blank=True,
        required=False,
        help_text="Required from the owner.",
    )
    expected_refund = serializers.IntegerField(
        min_value=0, required=False, help_text="The `cancellationRefund` that the caller confirmed."
    )


class CancelSeriesSerializer(CamelCaseSerializer):
    expected_refund = serializers.IntegerField(
        min_value=0,
        required=False,
        help_text="The `seriesCancellation.refund` that the driver confirmed.",
    )


class DeclineBookingSerializer(CamelCaseSerializer):
    reason = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class ProposedAvailabilitySerializer(CamelCaseSerializer):
    availability = serializers.ListField(
        child=AvailabilityRuleSerializer(), max_length=MAX_RULE_COUNT
    )
