"""Responses about a period that is not booked yet. Money is kopecks."""

from rest_framework import serializers

from dvorik.bookings.timeline import IntervalState
from dvorik.common.serializers import CamelCaseSerializer


class PriceSerializer(CamelCaseSerializer):
    day_count = serializers.IntegerField()
    price_per_day = serializers.IntegerField(allow_null=True)
    hour_count = serializers.IntegerField()
    price_per_hour = serializers.IntegerField()
    total = serializers.IntegerField()


class FullDayOfferSerializer(CamelCaseSerializer):
    end = serializers.DateTimeField()
    total = serializers.IntegerField()


class QuoteSerializer(CamelCaseSerializer):
    total = serializers.IntegerField(source="price.total")
    price = PriceSerializer()
    is_available = serializers.BooleanField()
    free_cancellation_deadline = serializers.DateTimeField(allow_null=True)
    full_day_offer = FullDayOfferSerializer(allow_null=True)


class IntervalSerializer(CamelCaseSerializer):
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    state = serializers.ChoiceField([state.value for state in IntervalState])


class TimelineSerializer(CamelCaseSerializer):
    intervals = IntervalSerializer(many=True)


class QuotedDaySerializer(IntervalSerializer):
    date = serializers.DateField(help_text="The local date of `start`.")
    total = serializers.IntegerField(help_text="The price of the day, whatever its state.")


class SeriesQuoteSerializer(CamelCaseSerializer):
    days = QuotedDaySerializer(many=True)
    total = serializers.IntegerField(help_text="The price of the free days.")
