"""Applies the provider's answer about a checkout. Nothing else marks a booking paid."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from dvorik.accounts.locks import lock_users
from dvorik.bookings.models import Booking, BookingStatus
from dvorik.bookings.notifications import (
    emit_booking_updated,
    notify_charge_returned,
    notify_status_changed,
)
from dvorik.bookings.services.requests import decline_overlapping_requests
from dvorik.bookings.services.transitions import lock_spaces, store_event
from dvorik.bookings.state_table import BookingEvent
from dvorik.payments.errors import ProviderUnavailableError
from dvorik.payments.models import Payment, PaymentStatus, RefundReason
from dvorik.payments.provider import Checkout, get_payment_provider
from dvorik.payments.services import create_refund, set_payment_status, update_payments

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
    """Bring the checkout of `payment` up to date. An unavailable provider leaves it pending."""
    now = timezone.now()
    pending_payments = Payment.objects.filter(
        checkout_key=payment.checkout_key, status=PaymentStatus.PENDING
    )
    # The longer a checkout has been past its expiry, the less often the worker asks about it.
    check_interval = min(max(now - payment.expires_at, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)
    update_payments(pending_payments, next_check_at=now + check_interval)

    if not payment.provider_ref:
        # The driver never received a checkout URL, so no charge can exist.
        expired_payments = pending_payments.filter(provider_ref="", expires_at__lte=now)
        update_payments(expired_payments, status=PaymentStatus.FAILED, updated_at=now)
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
        apply_charge(payments=payments, now=now)


def lock_checkout_payments(*, provider_ref: str) -> tuple[list[Payment], datetime]:
    bookings = list(Booking.objects.filter(payments__provider_ref=provider_ref))
    lock_users(*(user_id for row in bookings for user_id in (row.driver_id, row.owner_id)))
    now = lock_spaces(space_ids=[booking.space_id for booking in bookings])
    payments = Payment.objects.filter(provider_ref=provider_ref, booking__in=bookings)
    locked_payments = payments.order_by("id").select_for_update(no_key=True, of=["self"])
    return sorted(locked_payments.select_related("booking"), key=lambda row: row.booking.start), now


def fail_payments(*, payments: list[Payment]) -> None:
    pending_payments = [payment for payment in payments if payment.status == PaymentStatus.PENDING]
    for payment in pending_payments:
        set_payment_status(payment=payment, status=PaymentStatus.FAILED)
    if pending_payments:
        emit_booking_updated(booking=pending_payments[0].booking)


def apply_charge(*, payments: list[Payment], now: datetime) -> None:
    """Pay every booking of the checkout, or none if one of them no longer awaits payment."""
    bookings = [payment.booking for payment in payments]
    if any(booking.status != BookingStatus.AWAITING_PAYMENT for booking in bookings):
        return_charge(payments=payments)
        return
    for payment in payments:
        set_payment_status(payment=payment, status=PaymentStatus.SUCCEEDED)
        event = BookingEvent.PAY if now < payment.booking.start else BookingEvent.PAY_AFTER_START
        store_event(booking=payment.booking, event=event, payment=payment)
    notify_status_changed(bookings=bookings, event=BookingEvent.PAY)
    decline_overlapping_requests(paid_bookings=bookings)


def return_mismatched_charge(*, payments: list[Payment], charged_amount: int) -> None:
    """Pay no booking. The first row records what was really charged, so that all of it returns."""
    charged_payment, *other_payments = payments
    logger.error(
        "provider_ref=%s has unexpected amount=%s", charged_payment.provider_ref, charged_amount
    )
    charged_payment.amount = charged_amount
    charged_payment.save(update_fields=["amount"])
    return_charge(payments=[charged_payment])
    fail_payments(payments=other_payments)


def return_charge(*, payments: list[Payment]) -> None:
    for payment in payments:
        set_payment_status(payment=payment, status=PaymentStatus.SUCCEEDED)
        create_refund(payment=payment, amount=payment.amount, reason=RefundReason.UNAPPLIED_CHARGE)
    notify_charge_returned(bookings=[payment.booking for payment in payments])
