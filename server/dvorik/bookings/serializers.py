"""Responses. Booking serializers need `request` and `now` in their context. Money is kopecks."""

from datetime import datetime
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from dvorik.accounts.authentication import get_request_user
from dvorik.accounts.public_profile import PublicUserSerializer
from dvorik.bookings import policies
from dvorik.bookings.models import Booking, BookingActor, BookingStatus
from dvorik.bookings.pricing import calculate_price
from dvorik.bookings.timeline import IntervalState
from dvorik.common.serializers import CamelCaseSerializer
from dvorik.payments.models import PaymentStatus, RefundReason, RefundStatus
from dvorik.uploads.serializers import PublicFileUrlField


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


class BookedSpaceSerializer(CamelCaseSerializer):
    """The space of a booking, with the location that it had when the booking was made."""

    id = serializers.UUIDField(source="space_id")
    title = serializers.CharField(source="space.title")
    cover_thumbnail_url = PublicFileUrlField(source="cover_thumbnail_key", allow_null=True)
    address = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    time_zone = serializers.CharField()


class BookingSummarySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(BookingStatus.values, source="effective_status")
    space_id = serializers.UUIDField()
    driver_id = serializers.UUIDField()
    owner_id = serializers.UUIDField()
    space = BookedSpaceSerializer(source="*")
    driver = PublicUserSerializer()
    owner = PublicUserSerializer()
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    plate = serializers.CharField()
    note = serializers.CharField()
    total = serializers.IntegerField()
    answer_deadline = serializers.DateTimeField(allow_null=True)
    payment_deadline = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()
    viewer_role = serializers.SerializerMethodField()
    allowed_actions = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(["driver", "owner"]))
    def get_viewer_role(self, booking: Booking) -> BookingActor:
        viewer = get_request_user(self.context["request"])
        return policies.get_party_role(booking=booking, party=viewer)

    def get_allowed_actions(self, booking: Booking) -> list[policies.BookingAction]:
        return policies.get_allowed_actions(booking=booking, role=self.get_viewer_role(booking))


class RefundSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    amount = serializers.IntegerField()
    reason = serializers.ChoiceField(RefundReason.values)
    status = serializers.ChoiceField(RefundStatus.values)
    created_at = serializers.DateTimeField()


class BookingSerializer(BookingSummarySerializer):
    rules = serializers.CharField()
    closed_by = serializers.ChoiceField(
        BookingActor.values, allow_blank=True, help_text="Who declined or cancelled the booking."
    )
    decline_reason = serializers.CharField()
    cancel_reason = serializers.CharField()
    payment_id = serializers.UUIDField(allow_null=True)
    payment_status = serializers.SerializerMethodField()
    price = serializers.SerializerMethodField()
    refunds = serializers.SerializerMethodField()
    access_info = serializers.SerializerMethodField()
    access_deadline = serializers.SerializerMethodField()
    free_cancellation_deadline = serializers.SerializerMethodField()
    cancellation_refund = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(PaymentStatus.values, allow_null=True))
    def get_payment_status(self, booking: Booking) -> str | None:
        """The status of the applied payment, or else of the latest attempt."""
        attempts = booking.payments.all()
        payment = booking.payment or max(attempts, key=lambda row: row.created_at, default=None)
        return payment.status if payment else None

    @extend_schema_field(PriceSerializer)
    def get_price(self, booking: Booking) -> Any:
        price = calculate_price(
            duration=booking.end - booking.start,
            price_per_hour=booking.price_per_hour,
            price_per_day=booking.price_per_day,
        )
        return PriceSerializer(price).data

    @extend_schema_field(RefundSerializer(many=True))
    def get_refunds(self, booking: Booking) -> Any:
        refunds = [refund for payment in booking.payments.all() for refund in payment.refunds.all()]
        return RefundSerializer(refunds, many=True).data

    def get_access_info(self, booking: Booking) -> str | None:
        role = self.get_viewer_role(booking)
        return policies.get_access_info(booking=booking, role=role, now=self.context["now"])

    def get_access_deadline(self, booking: Booking) -> datetime:
        return policies.get_access_deadline(booking=booking)

    def get_free_cancellation_deadline(self, booking: Booking) -> datetime | None:
        return policies.get_free_cancellation_deadline(start=booking.start, now=self.context["now"])

    def get_cancellation_refund(self, booking: Booking) -> int | None:
        """The driver's refund if the caller cancels now; null when the caller cannot cancel."""
        if policies.BookingAction.CANCEL not in self.get_allowed_actions(booking):
            return None
        return policies.calculate_cancellation_refund(
            booking=booking, actor=self.get_viewer_role(booking), now=self.context["now"]
        )


class BookingCountsSerializer(CamelCaseSerializer):
    upcoming_count = serializers.IntegerField()
    active_count = serializers.IntegerField()


class CheckoutSerializer(CamelCaseSerializer):
    checkout_url = serializers.URLField()


class IncomingBookingSerializer(BookingSummarySerializer):
    driver_completed_booking_count = serializers.IntegerField()


class RequestSummarySerializer(CamelCaseSerializer):
    request_count = serializers.IntegerField()
    earliest_deadline = serializers.DateTimeField(allow_null=True)


class BookingConflictsSerializer(CamelCaseSerializer):
    bookings = BookingSummarySerializer(many=True)
