from datetime import timedelta

import pytest
from django.utils import timezone

from dvorik.accounts.tests.factories import UserFactory
from dvorik.bookings.models import BookingActor
from dvorik.bookings.services.cancellation import cancel_booking, refund_booking
from dvorik.bookings.tests.api import complete_checkout, create_unpaid_booking, open_checkout
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.disputes.services import reject_dispute
from dvorik.disputes.tests.factories import create_dispute
from dvorik.payments.models import PaymentStatus
from dvorik.payouts.selectors import Balance
from dvorik.payouts.tests.factories import (
    PayoutAccountFactory,
    create_earning,
    get_current_balance,
    pay_out,
)

EMPTY_BALANCE = Balance(upcoming=0, disputed=0, due=0, paid_out=0)


def test_paid_booking_is_upcoming_without_commission(owner):
    BookingFactory(space__owner=owner, total=450_00)

    assert get_current_balance(owner) == Balance(upcoming=450_00, disputed=0, due=0, paid_out=0)


def test_unpaid_booking_earns_nothing(owner):
    open_checkout(create_unpaid_booking(space__owner=owner))

    assert get_current_balance(owner) == EMPTY_BALANCE


def test_another_owners_booking_earns_nothing(owner):
    create_earning(UserFactory(), driver=owner)

    assert get_current_balance(owner) == EMPTY_BALANCE


@pytest.mark.parametrize(
    ("time_since_end", "expected_due"),
    [(timedelta(hours=48, seconds=-1), 0), (timedelta(hours=48), 200_00)],
)
def test_earnings_become_due_48_hours_after_the_end(owner, time_since_end, expected_due):
    create_earning(owner, end=timezone.now() - time_since_end)

    assert get_current_balance(owner).due == expected_due


def test_pending_refunds_lower_the_earnings(owner):
    booking = create_earning(owner, 500_00)

    refund_booking(booking_id=booking.id, amount=100_00)
    refund_booking(booking_id=booking.id, amount=50_00)

    assert get_current_balance(owner).due == 350_00


@pytest.mark.parametrize(("notice_hours", "expected_earnings"), [(2, 600_00), (25, 0)])
def test_driver_cancellation_earns_only_when_late(owner, notice_hours, expected_earnings):
    start = timezone.now() + timedelta(hours=notice_hours)
    booking = BookingFactory(space__owner=owner, start=start, total=600_00)

    cancel_booking(booking_id=booking.id, actor=BookingActor.DRIVER)

    assert get_current_balance(owner).upcoming == expected_earnings


def test_late_charge_earns_nothing(clock, owner):
    checkout = open_checkout(create_unpaid_booking(space__owner=owner))
    clock.shift(timedelta(minutes=16))

    complete_checkout(checkout)

    assert get_current_balance(owner) == EMPTY_BALANCE


def test_duplicate_charge_earns_nothing(owner):
    booking = create_unpaid_booking(space__owner=owner)
    failed_checkout = open_checkout(booking)
    complete_checkout(failed_checkout, PaymentStatus.FAILED)
    complete_checkout(open_checkout(booking))

    complete_checkout(failed_checkout)

    assert get_current_balance(owner).upcoming == booking.total


def test_open_dispute_keeps_earnings_from_becoming_due(clock, owner):
    create_dispute(booking=create_earning(owner, end=timezone.now()))

    clock.shift(timedelta(days=10))

    expected_balance = Balance(upcoming=200_00, disputed=200_00, due=0, paid_out=0)
    assert get_current_balance(owner) == expected_balance


def test_closed_dispute_releases_the_earnings(clock, owner):
    dispute = create_dispute(booking=create_earning(owner, end=timezone.now()))
    clock.shift(timedelta(days=10))

    reject_dispute(moderator=UserFactory(), dispute_id=dispute.id, resolution="No damage found.")

    assert get_current_balance(owner).due == 200_00


def test_refund_after_a_payout_makes_the_balance_negative(owner):
    PayoutAccountFactory(owner=owner)
    booking = create_earning(owner, 200_00)
    pay_out(owner, 200_00)

    refund_booking(booking_id=booking.id, amount=150_00)

    assert get_current_balance(owner).due == -150_00


def test_negative_balance_is_deducted_from_later_earnings(owner):
    PayoutAccountFactory(owner=owner)
    booking = create_earning(owner, 200_00)
    pay_out(owner, 200_00)
    refund_booking(booking_id=booking.id, amount=150_00)

    create_earning(owner, 400_00)

    assert get_current_balance(owner).due == 250_00
