from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from dev.checkout.models import FakeCheckout
from dvorik.bookings.models import Booking, BookingStatus
from dvorik.bookings.tasks import reconcile_pending_payments
from dvorik.bookings.tests.api import (
    complete_checkout,
    create_request,
    create_unpaid_booking,
    deliver_webhook,
    fetch_booking,
    get_refusal,
    open_checkout,
    post_action,
    settle_checkout,
)
from dvorik.bookings.tests.factories import PaymentFactory, build_period
from dvorik.payments.models import Payment, PaymentStatus, Refund, RefundReason


@pytest.fixture
def booking():
    return create_unpaid_booking(**build_period(10, 12))


def get_stored_status(booking):
    return Booking.objects.get(id=booking.id).status


def list_refunds():
    return list(Refund.objects.values_list("amount", "reason"))


def test_checkout_has_the_total_the_deadline_and_the_return_link(booking):
    checkout = open_checkout(booking)

    assert (checkout.amount, checkout.expires_at, checkout.return_url) == (
        200_00,
        booking.payment_deadline,
        f"app://payment-return?booking={booking.id}",
    )


def test_repeated_pay_returns_the_pending_checkout(booking):
    assert open_checkout(booking) == open_checkout(booking)


def test_only_the_driver_can_pay(booking):
    assert post_action(booking, "pay", user=booking.owner).status_code == 404


def test_request_cannot_be_paid():
    request = create_request()

    response = post_action(request, "pay", user=request.driver)

    assert get_refusal(response) == (409, "invalid_transition")


def test_booking_cannot_be_paid_at_its_deadline(booking, clock):
    clock.move_to(booking.payment_deadline)

    response = post_action(booking, "pay", user=booking.driver)

    assert get_refusal(response) == (409, "invalid_transition")


def test_payment_row_survives_a_provider_outage(booking, provider_outage):
    response = post_action(booking, "pay", user=booking.driver)

    assert get_refusal(response) == (503, "payment_provider_unavailable")
    assert booking.payments.get().status == PaymentStatus.PENDING


def test_retry_after_a_provider_outage_reuses_the_idempotency_key(booking, provider_outage):
    post_action(booking, "pay", user=booking.driver)
    provider_outage.undo()

    checkout = open_checkout(booking)

    assert checkout.idempotency_key == booking.payments.get().checkout_key


def test_payment_that_never_reached_the_provider_fails_at_the_deadline(booking, clock):
    PaymentFactory(booking=booking, provider_ref="", status=PaymentStatus.PENDING)
    clock.move_to(booking.payment_deadline)

    reconcile_pending_payments()

    assert booking.payments.get().status == PaymentStatus.FAILED


def test_webhook_of_a_succeeded_checkout_marks_the_booking_paid(booking):
    complete_checkout(open_checkout(booking))

    assert get_stored_status(booking) == BookingStatus.PAID


def test_webhook_alone_does_not_mark_the_booking_paid(booking):
    deliver_webhook(open_checkout(booking))

    assert get_stored_status(booking) == BookingStatus.AWAITING_PAYMENT


def test_webhook_with_a_wrong_signature_is_refused(booking):
    checkout = open_checkout(booking)
    settle_checkout(checkout)

    response = APIClient().post(
        "/payments/webhook", {"checkoutId": checkout.id}, headers={"X-Checkout-Signature": "0"}
    )

    assert get_refusal(response) == (403, "invalid_webhook")
    assert get_stored_status(booking) == BookingStatus.AWAITING_PAYMENT


def test_repeated_webhook_changes_nothing(booking):
    checkout = open_checkout(booking)
    complete_checkout(checkout)

    response = deliver_webhook(checkout)

    assert (response.status_code, list_refunds()) == (204, [])
    assert booking.driver.notifications.count() == 1


def test_charge_of_another_amount_is_refunded_and_pays_nothing(booking):
    complete_checkout(open_checkout(booking), amount=150_00)

    assert get_stored_status(booking) == BookingStatus.AWAITING_PAYMENT
    assert list_refunds() == [(150_00, RefundReason.UNAPPLIED_CHARGE)]


def test_status_polling_finds_a_payment_whose_webhook_was_lost(booking):
    settle_checkout(open_checkout(booking))

    assert fetch_booking(booking)["status"] == "paid"


def test_status_polling_survives_a_provider_outage(booking, provider_outage):
    PaymentFactory(booking=booking, status=PaymentStatus.PENDING)

    assert fetch_booking(booking)["paymentStatus"] == "pending"


def test_periodic_task_finds_a_payment_whose_webhook_was_lost(booking):
    settle_checkout(open_checkout(booking))

    reconcile_pending_payments()

    assert get_stored_status(booking) == BookingStatus.PAID


def test_failed_payment_leaves_the_booking_payable(booking):
    complete_checkout(open_checkout(booking), PaymentStatus.FAILED)

    body = fetch_booking(booking)

    assert (body["paymentStatus"], body["allowedActions"]) == (
        "failed",
        ["pay", "cancel", "changePlate"],
    )


def test_retry_after_a_failed_payment_keeps_the_original_deadline(booking, clock):
    failed_checkout = open_checkout(booking)
    settle_checkout(failed_checkout, PaymentStatus.FAILED)
    clock.shift(timedelta(minutes=5))

    checkout = open_checkout(booking)

    assert checkout != failed_checkout
    assert checkout.expires_at == booking.payment_deadline


def test_booking_expires_while_the_provider_still_says_pending(booking, clock):
    open_checkout(booking)
    clock.move_to(booking.payment_deadline)

    body = fetch_booking(booking)

    assert (body["status"], body["paymentStatus"]) == ("expired", "pending")


def test_periodic_task_asks_about_an_abandoned_checkout_until_it_fails(booking, clock):
    open_checkout(booking)
    clock.move_to(booking.payment_deadline)
    reconcile_pending_payments()
    clock.shift(timedelta(hours=1))

    reconcile_pending_payments()

    assert booking.payments.get().status == PaymentStatus.FAILED


def test_charge_for_an_expired_booking_is_refunded(booking, clock):
    settle_checkout(open_checkout(booking))
    clock.move_to(booking.payment_deadline)

    reconcile_pending_payments()

    assert get_stored_status(booking) == BookingStatus.EXPIRED
    assert list_refunds() == [(200_00, RefundReason.UNAPPLIED_CHARGE)]


def test_charge_for_a_cancelled_booking_is_refunded(booking):
    checkout = open_checkout(booking)
    post_action(booking, "cancel", user=booking.driver)

    complete_checkout(checkout)

    assert get_stored_status(booking) == BookingStatus.CANCELLED
    assert list_refunds() == [(200_00, RefundReason.UNAPPLIED_CHARGE)]


def test_periodic_task_finds_a_charge_for_a_cancelled_booking(booking):
    checkout = open_checkout(booking)
    post_action(booking, "cancel", user=booking.driver)
    settle_checkout(checkout)

    reconcile_pending_payments()

    assert list_refunds() == [(200_00, RefundReason.UNAPPLIED_CHARGE)]


def test_duplicate_charge_is_refunded_and_the_booking_stays_paid(booking):
    first_checkout = open_checkout(booking)
    complete_checkout(first_checkout, PaymentStatus.FAILED)
    complete_checkout(open_checkout(booking))

    complete_checkout(first_checkout)

    assert get_stored_status(booking) == BookingStatus.PAID
    assert Refund.objects.get().payment.provider_ref == str(first_checkout.id)


def test_booking_paid_after_its_start_becomes_active():
    booking = create_unpaid_booking(start=timezone.now())

    complete_checkout(open_checkout(booking))

    assert get_stored_status(booking) == BookingStatus.ACTIVE


def test_one_checkout_pays_every_booking_that_shares_it(booking):
    checkout = open_checkout(booking)
    second_booking = create_unpaid_booking(driver=booking.driver)
    PaymentFactory(booking=second_booking, provider_ref=checkout.id, status=PaymentStatus.PENDING)

    complete_checkout(checkout, amount=400_00)

    assert Booking.objects.filter(status=BookingStatus.PAID).count() == 2


def test_pay_does_not_open_a_second_checkout_after_an_unreported_success(booking):
    settle_checkout(open_checkout(booking))

    post_action(booking, "pay", user=booking.driver)

    assert (FakeCheckout.objects.count(), Payment.objects.get().status) == (1, "succeeded")
