"""Runs random operations through the real services and checks the totals after each one."""

from contextlib import suppress
from datetime import timedelta

import time_machine
from django.db import transaction
from django.db.models import Exists, OuterRef, Sum
from django.utils import timezone
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from dev.checkout.models import FakeCheckout, FakeRefund
from dvorik.accounts.tests.factories import UserFactory
from dvorik.bookings.models import LIVE_STATUSES, PAID_STATUSES, Booking, BookingActor
from dvorik.bookings.series import get_local_date, list_series_days
from dvorik.bookings.services.cancellation import (
    cancel_booking,
    cancel_remaining_days,
    refund_booking,
)
from dvorik.bookings.services.checkout import start_checkout
from dvorik.bookings.services.confirmation import confirm_checkout
from dvorik.bookings.services.creation import BookingDraft, create_booking
from dvorik.bookings.tasks import send_pending_refunds
from dvorik.common.errors import DomainError
from dvorik.disputes.services import resolve_dispute
from dvorik.disputes.tests.factories import create_dispute
from dvorik.payments.models import PaymentStatus, Refund, RefundStatus
from dvorik.payouts.tests.factories import PayoutAccountFactory, get_current_balance, pay_out
from dvorik.spaces.tests.factories import SpaceFactory

BOOKING_DURATION = timedelta(hours=2)
BOOKING_TOTAL = 200_00
SERIES_DAY_COUNT = 3
LEAD_HOURS = st.sampled_from([2, 30])
AMOUNTS = st.sampled_from([1, 70_00, BOOKING_TOTAL, 2 * BOOKING_TOTAL])
OUTCOMES = st.sampled_from([PaymentStatus.SUCCEEDED, PaymentStatus.FAILED, PaymentStatus.PENDING])
ACTORS = st.sampled_from([BookingActor.DRIVER, BookingActor.OWNER, BookingActor.STAFF])
DELAYS = st.sampled_from([timedelta(minutes=16), timedelta(hours=24), timedelta(hours=96)])


def sum_amounts(rows):
    return rows.aggregate(total=Sum("amount", default=0))["total"]


def build_draft(*, space, start, **fields):
    return BookingDraft(space.id, start, start + BOOKING_DURATION, "А482КМ797", **fields)


def report_outcome(checkout_id, outcome):
    FakeCheckout.objects.filter(id=checkout_id).update(status=outcome)
    confirm_checkout(provider_ref=checkout_id)


class MoneyMachine(RuleBasedStateMachine):
    """A refused operation raises `DomainError` and must leave every invariant intact."""

    bookings = Bundle("bookings")
    checkouts = Bundle("checkouts")
    disputes = Bundle("disputes")

    def __init__(self):
        super().__init__()
        self.savepoint_id = transaction.savepoint()
        self.time_travel = time_machine.travel(timezone.now(), tick=False)
        self.clock = self.time_travel.start()
        self.owner = PayoutAccountFactory().owner
        self.moderator = UserFactory()
        self.payout_amounts_by_sequence_number = {}

    def teardown(self):
        self.time_travel.stop()
        transaction.savepoint_rollback(self.savepoint_id)

    @initialize(target=bookings)
    def start_with_due_earnings(self):
        booking = self.book_space(lead_hours=2)
        self.pay_booking(booking, PaymentStatus.SUCCEEDED)
        self.clock.shift(timedelta(hours=52))
        return booking

    @rule(target=bookings, lead_hours=LEAD_HOURS)
    def book_space(self, lead_hours):
        start = timezone.now() + timedelta(hours=lead_hours)
        draft = build_draft(space=SpaceFactory(owner=self.owner), start=start)
        return create_booking(driver=UserFactory(), draft=draft, expected_total=BOOKING_TOTAL)

    @rule(target=bookings, lead_hours=LEAD_HOURS)
    def book_and_pay(self, lead_hours):
        booking = self.book_space(lead_hours)
        self.pay_booking(booking, PaymentStatus.SUCCEEDED)
        return booking

    @rule(target=bookings, lead_hours=LEAD_HOURS, outcome=OUTCOMES)
    def book_series(self, lead_hours, outcome):
        space = SpaceFactory(owner=self.owner)
        start = timezone.now() + timedelta(hours=lead_hours)
        first_date = get_local_date(instant=start, time_zone=space.time_zone)
        first_day = create_booking(
            driver=UserFactory(),
            draft=build_draft(space=space, start=start),
            expected_total=SERIES_DAY_COUNT * BOOKING_TOTAL,
            repeat_dates=[first_date + timedelta(days=index) for index in range(SERIES_DAY_COUNT)],
        )
        self.pay_booking(first_day, outcome)
        return multiple(*list_series_days(booking=first_day))

    @rule(target=bookings, booking=bookings, outcome=OUTCOMES)
    def extend_booking(self, booking, outcome):
        original_id = booking.original_booking_id or booking.id
        draft = build_draft(space=booking.space, start=booking.end, original_booking_id=original_id)
        with suppress(DomainError):
            extension = create_booking(
                driver=booking.driver, draft=draft, expected_total=BOOKING_TOTAL
            )
            self.pay_booking(extension, outcome)
            return extension
        return multiple()

    @rule(target=bookings, lead_hours=LEAD_HOURS, outcome=OUTCOMES)
    def book_and_extend(self, lead_hours, outcome):
        booking = self.book_and_pay(lead_hours)
        return multiple(booking, self.extend_booking(booking, outcome))

    @rule(target=checkouts, booking=bookings, outcome=OUTCOMES)
    def pay_booking(self, booking, outcome):
        with suppress(DomainError):
            checkout_id = start_checkout(booking_id=booking.id).rsplit("/", 1)[1]
            report_outcome(checkout_id, outcome)
            return checkout_id
        return multiple()

    @rule(target=checkouts, lead_hours=LEAD_HOURS, retry_outcome=OUTCOMES)
    def retry_failed_payment(self, lead_hours, retry_outcome):
        booking = self.book_space(lead_hours)
        return multiple(
            self.pay_booking(booking, PaymentStatus.FAILED),
            self.pay_booking(booking, retry_outcome),
        )

    @rule(checkout_id=checkouts)
    def charge_checkout(self, checkout_id):
        """Depending on the history, this is a timely, late or duplicate charge, or a replay."""
        report_outcome(checkout_id, PaymentStatus.SUCCEEDED)

    @rule(booking=bookings, actor=ACTORS)
    def cancel_single_booking(self, booking, actor):
        with suppress(DomainError):
            cancel_booking(booking_id=booking.id, actor=actor, reason="Plans changed.")

    @rule(booking=bookings)
    def cancel_series(self, booking):
        with suppress(DomainError):
            cancel_remaining_days(booking_id=booking.id)

    @rule(booking=bookings, amount=AMOUNTS)
    def refund_payment(self, booking, amount):
        with suppress(DomainError):
            refund_booking(booking_id=booking.id, amount=amount)

    @rule(target=disputes, booking=bookings)
    def open_dispute(self, booking):
        with suppress(DomainError):
            return create_dispute(booking=booking)
        return multiple()

    @rule(dispute=disputes, amount=AMOUNTS)
    def close_dispute(self, dispute, amount):
        with suppress(DomainError):
            resolve_dispute(
                moderator=self.moderator, dispute_id=dispute.id, resolution="", refund_amount=amount
            )

    @rule(delay=DELAYS)
    def advance_time(self, delay):
        self.clock.shift(delay)
        send_pending_refunds()

    @rule(amount=AMOUNTS, is_resubmitted=st.booleans())
    def record_payout(self, amount, is_resubmitted):
        payout_count = len(self.payout_amounts_by_sequence_number)
        sequence_number = payout_count if is_resubmitted else payout_count + 1
        with suppress(DomainError):
            pay_out(self.owner, amount, sequence_number=sequence_number)
            self.payout_amounts_by_sequence_number[sequence_number] = amount
            assert get_current_balance(self.owner).due >= 0

    @invariant()
    def check_money_paid_equals_refunded_plus_earned(self):
        paid = sum_amounts(FakeCheckout.objects.filter(status=PaymentStatus.SUCCEEDED))
        pending_refunds = Refund.objects.filter(status=RefundStatus.PENDING)
        refunded = sum_amounts(FakeRefund.objects.all()) + sum_amounts(pending_refunds)
        balance = get_current_balance(self.owner)

        assert paid == refunded + balance.upcoming + balance.due + balance.paid_out

    @invariant()
    def check_series_is_paid_for_all_days_or_none(self):
        days = Booking.objects.filter(series__isnull=False)
        paid_series_ids = days.filter(payment__isnull=False).values("series_id")

        assert not days.filter(payment=None, series_id__in=paid_series_ids).exists()

    @invariant()
    def check_each_live_extension_follows_a_paid_booking(self):
        extensions = Booking.objects.filter(
            original_booking__isnull=False, status__in=LIVE_STATUSES
        )
        previous_bookings = Booking.objects.filter(
            space_id=OuterRef("space_id"), end=OuterRef("start"), status__in=PAID_STATUSES
        )

        assert not extensions.exclude(Exists(previous_bookings)).exists()

    @invariant()
    def check_each_payout_counts_once(self):
        expected_total = sum(self.payout_amounts_by_sequence_number.values())

        assert sum_amounts(self.owner.payouts.all()) == expected_total


def test_money_is_conserved_and_never_paid_out_twice():
    run_state_machine_as_test(
        MoneyMachine,
        settings=settings(
            max_examples=12,
            stateful_step_count=25,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
