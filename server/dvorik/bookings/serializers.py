"""Responses about bookings. Money is kopecks.

Booking serializers need `request` in their context, and `BookingSerializer` also `now`.
"""

from datetime import datetime
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from dvorik.accounts.authentication import get_request_user
from dvorik.accounts.public_profile import PublicUserSerializer
from dvorik.bookings import policies
from dvorik.bookings.chains import list_later_extensions
from dvorik.bookings.models import (
    LIVE_STATUSES,
    PAID_STATUSES,
    Booking,
    BookingActor,
    BookingStatus,
)
from dvorik.bookings.pricing import calculate_price
from dvorik.bookings.quote_serializers import PriceSerializer
from dvorik.bookings.renewals import find_renewal
from dvorik.bookings.series import list_remaining_days, list_series_days, summarize_series
from dvorik.common.serializers import CamelCaseSerializer
from dvorik.payments.models import PaymentStatus, RefundReason, RefundStatus
from dvorik.uploads.serializers import PublicFileUrlField

MAX_LISTED_CONFLICT_COUNT = 20


class SeriesSummarySerializer(CamelCaseSerializer):
    day_count = serializers.IntegerField()
    weekdays = serializers.ListField(child=serializers.IntegerField())
    first_start = serializers.DateTimeField()
    last_start = serializers.DateTimeField()
    total = serializers.IntegerField()


class SeriesCancellationSerializer(CamelCaseSerializer):
    day_count = serializers.IntegerField(help_text="The paid days that have not started.")
    refunded_day_count = serializers.IntegerField(help_text="Those of them that are refunded.")
    refund = serializers.IntegerField(help_text="The sum of their refunds, extensions included.")


class LinkedBookingSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(BookingStatus.values, source="effective_status")
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    total = serializers.IntegerField()


class RenewalSerializer(CamelCaseSerializer):
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    repeat_dates = serializers.ListField(child=serializers.DateField(), allow_null=True)
    total = serializers.IntegerField()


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
    combined_start = serializers.DateTimeField(help_text="The start of the paid chain.")
    combined_end = serializers.DateTimeField(help_text="The end of the last paid extension.")
    original_booking_id = serializers.UUIDField(allow_null=True, help_text="Set on an extension.")
    series = serializers.SerializerMethodField()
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
        role = self.get_viewer_role(booking)
        now = self.context.get("now") or timezone.now()
        return policies.get_allowed_actions(booking=booking, role=role, now=now)

    @extend_schema_field(SeriesSummarySerializer(allow_null=True))
    def get_series(self, booking: Booking) -> Any:
        """The days answered and paid together with this one; once paid, the days from this one."""
        summary = summarize_series(booking=booking)
        return summary and SeriesSummarySerializer(summary).data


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
    extensions = serializers.SerializerMethodField()
    series_days = serializers.SerializerMethodField()
    series_cancellation = serializers.SerializerMethodField()
    renewal = serializers.SerializerMethodField()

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
        """The refund, extensions included, if the caller cancels now; null if they cannot."""
        if policies.BookingAction.CANCEL not in self.get_allowed_actions(booking):
            return None
        return policies.calculate_cancellation_refund(
            booking=booking, actor=self.get_viewer_role(booking), now=self.context["now"]
        )

    @extend_schema_field(LinkedBookingSerializer(many=True))
    def get_extensions(self, booking: Booking) -> Any:
        """The live extensions that follow this booking."""
        if booking.effective_status not in PAID_STATUSES:
            return []
        extensions = [
            row
            for row in list_later_extensions(booking=booking)
            if row.effective_status in LIVE_STATUSES
        ]
        return LinkedBookingSerializer(extensions, many=True).data

    @extend_schema_field(LinkedBookingSerializer(many=True))
    def get_series_days(self, booking: Booking) -> Any:
        """Every day of the booking's series, in any status."""
        return LinkedBookingSerializer(list_series_days(booking=booking), many=True).data

    @extend_schema_field(SeriesCancellationSerializer(allow_null=True))
    def get_series_cancellation(self, booking: Booking) -> Any:
        """What `cancel-series` does now. Null for the owner, and if no other day remains."""
        days = list_remaining_days(booking=booking, now=self.context["now"])
        if self.get_viewer_role(booking) != BookingActor.DRIVER or days in ([], [booking]):
            return None
        cancellation = policies.quote_series_cancellation(days=days, now=self.context["now"])
        return SeriesCancellationSerializer(cancellation).data

    @extend_schema_field(RenewalSerializer(allow_null=True))
    def get_renewal(self, booking: Booking) -> Any:
        """What the driver of an expired booking can request again."""
        if self.get_viewer_role(booking) != BookingActor.DRIVER:
            return None
        renewal = find_renewal(booking=booking, now=self.context["now"])
        return renewal and RenewalSerializer(renewal).data


class CreatedBookingSerializer(BookingSerializer):
    checkout_url = serializers.SerializerMethodField()

    def get_checkout_url(self, booking: Booking) -> str | None:
        """Null without `startsCheckout`, for a request, and while the provider is unavailable."""
        checkout_url = self.context["checkout_url"]
        return self.context["request"].build_absolute_uri(checkout_url) if checkout_url else None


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
    bookings = BookingSummarySerializer(many=True, help_text="The earliest conflicts.")
    booking_count = serializers.IntegerField(help_text="The number of all conflicts.")
