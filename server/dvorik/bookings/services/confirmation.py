"""Applies the provider's answer about a checkout. Nothing else marks a booking paid."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from dvorik.accounts.locks import lock_users
from dvorik.bookings.models import Booking, BookingStatus
from dvorik.bookings.notifications import emit_booking_updated, notify_charge_returned
from dvorik.bookings.services.requests import decline_overlapping_requests
from dvorik.bookings.services.transitions import apply_event, lock_spaces
from dvorik.bookings.state_table import BookingEvent
from dvorik.payments.errors import ProviderUnavailableError
from dvorik.payments.models import Payment, PaymentStatus, RefundReason
from dvorik.payments.provider import Checkout, get_payment_provider
from dvorik.payments.services import create_refund, set_payment_status

logger = logging.getLogger(__name__)

MIN_CHECK_INTERVAL = timedelta(seconds=15)
MAX_CHECK_INTERVAL = timedelta(hours=1)


def confirm_checkout(*, provider_ref: str) -> None:
    """Ask the provider about the checkout and apply a final answer. Call with no lock held."""
    checkout = get_payment_provider().fetch_checkout(provider_ref=provider_ref)
    if checkout.status != PaymentStatus.PENDING:
        apply_final_checkout(checkout=checkout)


def reconcile_booking_payment(*, booking_id: UUID) -> None:
    for payment in Payment.objects.filter(booking_id=booking_id, status=PaymentStatus.PENDING):
        reconcile_payment(payment=payment)


def reconcile_payment(*, payment: Payment) -> None:
    """Bring a pending payment up to date. An unavailable provider leaves it pending."""
    now = timezone.now()
    pending_payments = Payment.objects.filter(id=payment.id, status=PaymentStatus.PENDING)
    # The longer a checkout has been past its expiry, the less often the worker asks about it.
    check_interval = min(max(now - payment.expires_at, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)
    pending_payments.update(next_check_at=now + check_interval)

    if not payment.provider_ref:
        # The driver never received a checkout URL, so no charge can exist.
        pending_payments.filter(provider_ref="", expires_at__lte=now).update(
            status=PaymentStatus.FAILED, updated_at=now
        )
        return
    try:
        confirm_checkout(provider_ref=payment.provider_ref)
    except ProviderUnavailableError:
        logger.warning("The provider did not answer about payment_id=%s", payment.id, exc_info=True)


@transaction.atomic
def apply_final_checkout(*, checkout: Checkout) -> None:
    payments, now = lock_checkout_payments(provider_ref=checkout.provider_ref)
    charged_statuses = (PaymentStatus.SUCCEEDED, PaymentStatus.REFUNDED)
    if not payments or any(payment.status in charged_statuses for payment in payments):
        return

    if checkout.status == PaymentStatus.FAILED:
        fail_payments(payments=payments)
    elif checkout.amount != sum(payment.amount for payment in payments):
        return_mismatched_charge(payments=payments, charged_amount=checkout.amount)
    else:
        for payment in payments:
            apply_charge(payment=payment, now=now)


def lock_checkout_payments(*, provider_ref: str) -> tuple[list[Payment], datetime]:
    bookings = list(Booking.objects.filter(payments__provider_ref=provider_ref))
    lock_users(*(user_id for row in bookings for user_id in (row.driver_id, row.owner_id)))
    now = lock_spaces(space_ids=[booking.space_id for booking in bookings])
    payments = Payment.objects.filter(provider_ref=provider_ref, booking__in=bookings)
    return list(payments.order_by("id").select_for_update(no_key=True)), now


def fail_payments(*, payments: list[Payment]) -> None:
    for payment in payments:
        if payment.status == PaymentStatus.PENDING:
            set_payment_status(payment=payment, status=PaymentStatus.FAILED)
            emit_booking_updated(booking=payment.booking)


def apply_charge(*, payment: Payment, now: datetime) -> None:
    booking = payment.booking
    if booking.status != BookingStatus.AWAITING_PAYMENT:
        return_charge(payment=payment)
        return
    set_payment_status(payment=payment, status=PaymentStatus.SUCCEEDED)
    event = BookingEvent.PAY if now < booking.start else BookingEvent.PAY_AFTER_START
    apply_event(booking=booking, event=event, payment=payment)
    decline_overlapping_requests(paid_booking=booking)


def return_mismatched_charge(*, payments: list[Payment], charged_amount: int) -> None:
    """Pay no booking. The first row records what was really charged, so that all of it returns."""
    charged_payment, *other_payments = payments
    logger.error(
        "provider_ref=%s has unexpected amount=%s", charged_payment.provider_ref, charged_amount
    )
    charged_payment.amount = charged_amount
    charged_payment.save(update_fields=["amount"])
    return_charge(payment=charged_payment)
    fail_payments(payments=other_payments)


def return_charge(*, payment: Payment) -> None:
    set_payment_status(payment=payment, status=PaymentStatus.SUCCEEDED)
    create_refund(payment=payment, amount=payment.amount, reason=RefundReason.UNAPPLIED_CHARGE)
    notify_charge_returned(booking=payment.booking)
    emit_booking_updated(booking=payment.booking)
