from datetime import timedelta

import pytest

from dev.checkout.models import FakeRefund
from dvorik.bookings.services.cancellation import refund_booking
from dvorik.bookings.tasks import send_pending_refunds
from dvorik.bookings.tests.api import fetch_booking
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.common.models import StaffMail
from dvorik.payments.errors import InvalidRefundAmountError
from dvorik.payments.models import Refund, RefundStatus


@pytest.fixture
def booking():
    return BookingFactory()


@pytest.mark.parametrize(("amount", "expected_status"), [(200_00, "refunded"), (1, "succeeded")])
def test_payment_becomes_refunded_only_when_all_of_it_has_returned(
    booking, amount, expected_status
):
    refund_booking(booking_id=booking.id, amount=amount)

    send_pending_refunds()

    body = fetch_booking(booking)
    assert (body["refunds"][0]["status"], body["paymentStatus"]) == ("succeeded", expected_status)


@pytest.mark.parametrize("amount", [-1, 0, 50_01])
def test_refunds_never_exceed_the_payment(booking, amount):
    refund_booking(booking_id=booking.id, amount=150_00)

    with pytest.raises(InvalidRefundAmountError):
        refund_booking(booking_id=booking.id, amount=amount)


def test_failed_refund_waits_for_its_retry_time(booking, provider_outage):
    refund_booking(booking_id=booking.id, amount=200_00)
    send_pending_refunds()

    send_pending_refunds()

    assert Refund.objects.values_list("status", "attempt_count").get() == (RefundStatus.PENDING, 1)


def test_failed_refund_is_retried_with_its_id_as_the_idempotency_key(
    booking, provider_outage, clock
):
    refund = refund_booking(booking_id=booking.id, amount=200_00)
    send_pending_refunds()
    provider_outage.undo()
    clock.shift(timedelta(minutes=1))

    send_pending_refunds()

    assert FakeRefund.objects.values_list("idempotency_key", "amount").get() == (refund.id, 200_00)


def test_staff_get_one_mail_for_a_refund_that_keeps_failing(booking, provider_outage, clock):
    refund_booking(booking_id=booking.id, amount=200_00)

    send_pending_refunds()
    clock.shift(timedelta(minutes=1))
    send_pending_refunds()

    assert (Refund.objects.get().attempt_count, StaffMail.objects.count()) == (2, 1)
