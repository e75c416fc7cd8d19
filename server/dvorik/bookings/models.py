from collections.abc import Collection
from datetime import datetime
from typing import Self
from uuid import UUID

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateTimeRangeField, RangeOperators
from django.db import models
from django.db.models import Case, F, Func, OuterRef, Q, Subquery, Value, When
from django.db.models.functions import Coalesce

from dvorik.accounts.models import User
from dvorik.common.models import BaseModel
from dvorik.payments.models import Payment
from dvorik.spaces.models import Space


class BookingStatus(models.TextChoices):
    REQUESTED = "requested"
    AWAITING_PAYMENT = "awaitingPayment"
    PAID = "paid"
    ACTIVE = "active"
    COMPLETED = "completed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class BookingActor(models.TextChoices):
    DRIVER = "driver"
    OWNER = "owner"
    STAFF = "staff"
    SYSTEM = "system"


UNPAID_STATUSES = (BookingStatus.REQUESTED, BookingStatus.AWAITING_PAYMENT)
UPCOMING_STATUSES = (*UNPAID_STATUSES, BookingStatus.PAID)
CONFIRMED_STATUSES = (BookingStatus.PAID, BookingStatus.ACTIVE)
# A booking in one of these statuses keeps its period from every other booking of the space.
RESERVING_STATUSES = (BookingStatus.AWAITING_PAYMENT, *CONFIRMED_STATUSES)
UNFINISHED_STATUSES = (BookingStatus.REQUESTED, *RESERVING_STATUSES)
PAID_STATUSES = (*CONFIRMED_STATUSES, BookingStatus.COMPLETED)
# Every status except declined, cancelled and expired.
LIVE_STATUSES = (*UNPAID_STATUSES, *PAID_STATUSES)


def build_timed_statuses(now: datetime) -> list[tuple[Q, BookingStatus]]:
    """Return each condition under which time alone changes a status. The first match applies."""
    return [
        (Q(status=BookingStatus.REQUESTED, answer_deadline__lte=now), BookingStatus.EXPIRED),
        (
            Q(status=BookingStatus.AWAITING_PAYMENT, payment_deadline__lte=now),
            BookingStatus.EXPIRED,
        ),
        (Q(status__in=CONFIRMED_STATUSES, end__lte=now), BookingStatus.COMPLETED),
        (Q(status=BookingStatus.PAID, start__lte=now), BookingStatus.ACTIVE),
    ]


class BookingQuerySet(models.QuerySet["Booking"]):
    def annotate_effective_status(self, *, now: datetime) -> Self:
        """Add `effective_status`: the status at `now`, whether or not the worker has stored it."""
        cases = [
            When(condition, then=Value(status)) for condition, status in build_timed_statuses(now)
        ]
        return self.annotate(effective_status=Case(*cases, default=F("status")))

    def annotate_combined_period(self) -> Self:
        """Add `combined_start` and `combined_end`, which span the paid bookings of a chain."""
        paid_extensions = Booking.objects.filter(
            original_booking_id=Coalesce(OuterRef("original_booking_id"), OuterRef("id")),
            status__in=PAID_STATUSES,
        )
        last_end = Subquery(paid_extensions.order_by("-end").values("end")[:1])
        is_paid = Q(status__in=PAID_STATUSES)
        return self.annotate(
            combined_start=Coalesce(Case(When(is_paid, then="original_booking__start")), "start"),
            combined_end=Coalesce(Case(When(is_paid, then=last_end)), "end"),
        )

    def filter_by_effective_status(self, statuses: Collection[str], *, now: datetime) -> Self:
        condition = Q(effective_status__in=statuses)
        if set(statuses) <= set(UNFINISHED_STATUSES):
            # Time reopens no booking, so this changes no result. It permits a partial index.
            condition &= Q(status__in=UNFINISHED_STATUSES)
        return self.annotate_effective_status(now=now).filter(condition)

    def filter_outdated(self, *, now: datetime) -> Self:
        """Keep the bookings whose stored status differs from their effective status."""
        conditions = [condition for condition, _ in build_timed_statuses(now)]
        return self.filter(Q(*conditions, _connector=Q.OR))

    def filter_reserving(self, *, now: datetime) -> Self:
        # PostgreSQL cannot estimate a filter on `effective_status`, and then plans the map badly.
        release_conditions = [
            condition
            for condition, status in build_timed_statuses(now)
            if status not in RESERVING_STATUSES
        ]
        return self.filter(~Q(*release_conditions, _connector=Q.OR), status__in=RESERVING_STATUSES)

    def filter_overlapping(self, *, start: datetime, end: datetime) -> Self:
        return self.filter(start__lt=end, end__gt=start)

    def filter_by_party(self, *, user_id: UUID) -> Self:
        return self.filter(Q(driver_id=user_id) | Q(owner_id=user_id))


class BookingSeries(BaseModel):
    """Groups the days of a repeat booking. Until payment, they change status together."""


class Booking(BaseModel):
    """The half-open period `[start, end)` at one space. Prices are kopecks.

    `status` can lag behind a deadline. Reads use `effective_status`; writes call `lock_spaces()`,
    which stores it.
    """

    effective_status: str
    combined_start: datetime
    combined_end: datetime

    space = models.ForeignKey(Space, models.PROTECT, related_name="bookings")
    driver = models.ForeignKey(User, models.PROTECT, related_name="driver_bookings", db_index=False)
    owner = models.ForeignKey(User, models.PROTECT, related_name="owner_bookings", db_index=False)
    start = models.DateTimeField()
    end = models.DateTimeField()
    plate = models.CharField(max_length=20)
    note = models.TextField(blank=True)
    idempotency_key = models.CharField(max_length=100, blank=True)
    series = models.ForeignKey(
        BookingSeries, models.PROTECT, null=True, related_name="days", db_index=False
    )
    # Set on an extension. A booking and its extensions form a chain; each refers to the first.
    original_booking = models.ForeignKey(
        "self", models.PROTECT, null=True, related_name="extensions", db_index=False
    )

    # The terms of the space when the booking was made.
    total = models.PositiveBigIntegerField()
    price_per_hour = models.PositiveIntegerField()
    price_per_day = models.PositiveIntegerField(null=True)
    address = models.CharField(max_length=200)
    lat = models.FloatField()
    lon = models.FloatField()
    time_zone = models.CharField(max_length=64)
    rules = models.TextField(blank=True)

    status = models.CharField(max_length=15, choices=BookingStatus)
    # NULL for an instant booking.
    answer_deadline = models.DateTimeField(null=True)
    # NULL until the booking awaits payment.
    payment_deadline = models.DateTimeField(null=True)
    # The payment that was applied. `payments` also holds failed, late and duplicate ones.
    payment = models.OneToOneField(Payment, models.PROTECT, null=True, related_name="paid_booking")
    # Who declined or cancelled the booking, and the reason that they gave.
    closed_by = models.CharField(max_length=10, choices=BookingActor, blank=True)
    decline_reason = models.TextField(blank=True)
    cancel_reason = models.TextField(blank=True)

    objects = BookingQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(end__gt=F("start")), name="booking_end_after_start"),
            models.CheckConstraint(
                condition=~Q(status=BookingStatus.REQUESTED, answer_deadline=None)
                & ~Q(status=BookingStatus.AWAITING_PAYMENT, payment_deadline=None),
                name="booking_unpaid_has_deadline",
            ),
            models.UniqueConstraint(
                fields=["driver", "idempotency_key"],
                condition=~Q(idempotency_key=""),
                name="booking_idempotency_key_unique",
            ),
            ExclusionConstraint(
                expressions=[
                    (
                        Func(
                            "start", "end", function="tstzrange", output_field=DateTimeRangeField()
                        ),
                        RangeOperators.OVERLAPS,
                    ),
                    ("space", RangeOperators.EQUAL),
                ],
                condition=Q(status__in=RESERVING_STATUSES),
                name="booking_no_overlap",
            ),
        ]
        indexes = [
            models.Index(fields=["driver", "start"], name="booking_driver_start"),
            models.Index(fields=["owner", "start"], name="booking_owner_start"),
            models.Index(fields=["plate", "start"], name="booking_plate_start"),
            models.Index(
                fields=["series", "start"],
                condition=Q(series__isnull=False),
                name="booking_series_start",
            ),
            models.Index(
                fields=["original_booking", "end"],
                condition=Q(original_booking__isnull=False),
                name="booking_original_end",
            ),
            models.Index(
                fields=["space", "end"],
                include=["start", "status", "answer_deadline", "payment_deadline"],
                condition=Q(status__in=RESERVING_STATUSES),
                name="booking_reserving_space",
            ),
            # A wide map search reads all reservations of its period at once.
            models.Index(
                fields=["end", "start"],
                include=["space", "status", "answer_deadline", "payment_deadline"],
                condition=Q(status__in=RESERVING_STATUSES),
                name="booking_reserving_period",
            ),
            models.Index(
                fields=["driver", "start"],
                condition=Q(status__in=UNFINISHED_STATUSES),
                name="booking_driver_unfinished",
            ),
            # These four serve the conditions of build_timed_statuses().
            models.Index(
                fields=["answer_deadline"],
                condition=Q(status=BookingStatus.REQUESTED),
                name="booking_answer_deadline",
            ),
            models.Index(
                fields=["payment_deadline"],
                condition=Q(status=BookingStatus.AWAITING_PAYMENT),
                name="booking_payment_deadline",
            ),
            models.Index(
                fields=["end"],
                condition=Q(status__in=CONFIRMED_STATUSES),
                name="booking_confirmed_end",
            ),
            models.Index(
                fields=["start"], condition=Q(status=BookingStatus.PAID), name="booking_paid_start"
            ),
        ]
