"""Every earnings figure derives from `get_earnings()`. Amounts are kopecks."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from django.db.models import (
    Case,
    Count,
    DateField,
    Exists,
    F,
    Func,
    Max,
    OuterRef,
    QuerySet,
    Subquery,
    Sum,
    Value,
    When,
)
from django.db.models.functions import Cast, Coalesce, TruncMonth

from dvorik.bookings.models import Booking
from dvorik.disputes.models import Dispute, DisputeStatus
from dvorik.disputes.selectors import DISPUTE_WINDOW
from dvorik.payments.models import Refund
from dvorik.payouts.models import Payout, PayoutAccount

MAX_LISTED_SPACE_COUNT = 100

TOTALS = {"amount": Sum("earned_amount"), "booking_count": Count("id")}


class EarningState(StrEnum):
    UPCOMING = "upcoming"
    DISPUTED = "disputed"
    # The dispute window has closed, so the amount counts towards payouts.
    RELEASED = "released"


@dataclass(frozen=True)
class Balance:
    # Not released yet. Includes `disputed`.
    upcoming: int
    disputed: int
    # Negative when a refund has followed a payout.
    due: int
    paid_out: int

    @property
    def unpaid(self) -> int:
        return max(0, self.upcoming + self.due)


def get_earnings(*, owner_id: UUID, now: datetime) -> QuerySet[Any]:
    """Return the owner's bookings that have an applied payment, whatever their status.

    Each has `refunded_amount`, `earned_amount`, `earning_state` and `end_date`, which is the date
    of its end in the space's time zone.
    """
    refunds = Refund.objects.filter(payment_id=OuterRef("payment_id")).values("payment_id")
    refunded_amount = Subquery(refunds.annotate(total=Sum("amount")).values("total"))
    open_disputes = Dispute.objects.filter(booking_id=OuterRef("id"), status=DisputeStatus.OPEN)
    local_end = Func("time_zone", "end", function="timezone")
    return Booking.objects.filter(owner_id=owner_id, payment__isnull=False).annotate(
        refunded_amount=Coalesce(refunded_amount, 0),
        earned_amount=F("payment__amount") - F("refunded_amount"),
        earning_state=Case(
            When(Exists(open_disputes), then=Value(EarningState.DISPUTED.value)),
            When(end__lte=now - DISPUTE_WINDOW, then=Value(EarningState.RELEASED.value)),
            default=Value(EarningState.UPCOMING.value),
        ),
        end_date=Cast(local_end, DateField()),
    )


def get_balance(*, owner_id: UUID, now: datetime) -> Balance:
    totals = get_earnings(owner_id=owner_id, now=now).values("earning_state").annotate(**TOTALS)
    amounts = dict.fromkeys(EarningState, 0) | {
        row["earning_state"]: row["amount"] for row in totals
    }
    paid_out = get_payouts(owner_id=owner_id).aggregate(total=Sum("amount", default=0))["total"]
    return Balance(
        upcoming=amounts[EarningState.UPCOMING] + amounts[EarningState.DISPUTED],
        disputed=amounts[EarningState.DISPUTED],
        due=amounts[EarningState.RELEASED] - paid_out,
        paid_out=paid_out,
    )


def get_ended_earnings(*, owner_id: UUID, now: datetime) -> QuerySet[Any]:
    return get_earnings(owner_id=owner_id, now=now).filter(end__lte=now, earned_amount__gt=0)


def list_monthly_totals(*, owner_id: UUID, now: datetime) -> list[dict[str, Any]]:
    """Return the months that have earnings, newest first."""
    months = get_ended_earnings(owner_id=owner_id, now=now).values(month=TruncMonth("end_date"))
    return list(months.annotate(**TOTALS).order_by("-month"))


def get_month_report(*, owner_id: UUID, month: date, now: datetime) -> dict[str, Any]:
    """Return the earnings of the month whose first day is `month`, by day and by space."""
    next_month = (month + timedelta(days=31)).replace(day=1)
    # No UTC offset reaches a day. These bounds spare PostgreSQL the other months' bookings.
    earliest_end = datetime.combine(month - timedelta(days=1), time.min, UTC)
    latest_end = datetime.combine(next_month, time.max, UTC)
    earnings = get_ended_earnings(owner_id=owner_id, now=now).filter(
        end__range=(earliest_end, latest_end), end_date__gte=month, end_date__lt=next_month
    )

    daily_totals = list(earnings.values("end_date").annotate(**TOTALS))
    daily_amounts = [0] * (next_month - month).days
    for row in daily_totals:
        daily_amounts[row["end_date"].day - 1] = row["amount"]
    space_totals = earnings.values("space_id", title=F("space__title")).annotate(**TOTALS)
    return {
        "month": month,
        "amount": sum(daily_amounts),
        "booking_count": sum(row["booking_count"] for row in daily_totals),
        "daily_amounts": daily_amounts,
        "spaces": list(space_totals.order_by("-amount", "space_id")[:MAX_LISTED_SPACE_COUNT]),
    }


def get_payouts(*, owner_id: UUID) -> QuerySet[Payout]:
    return Payout.objects.filter(owner_id=owner_id).order_by("-created_at")


def get_next_sequence_number(*, owner_id: UUID) -> int:
    payouts = get_payouts(owner_id=owner_id)
    return int(payouts.aggregate(last=Max("sequence_number", default=0))["last"]) + 1


def find_payout_account(*, owner_id: UUID) -> PayoutAccount | None:
    return PayoutAccount.objects.filter(owner_id=owner_id).first()
