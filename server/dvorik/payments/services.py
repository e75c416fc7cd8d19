import logging
from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet, Sum
from django.utils import timezone

from dvorik.common.staff_mail import queue_staff_mail
from dvorik.payments.errors import InvalidRefundAmountError, ProviderUnavailableError
from dvorik.payments.models import Payment, PaymentStatus, Refund, RefundReason, RefundStatus
from dvorik.payments.provider import get_payment_provider

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY_MINUTES = 60


@transaction.atomic
def create_refund(*, payment: Payment, amount: int, reason: RefundReason) -> Refund:
    """Record that `amount` of a succeeded payment is owed. Call in the transaction of the cause."""
    payment = Payment.objects.select_for_update(no_key=True).get(id=payment.id)
    has_succeeded = payment.status == PaymentStatus.SUCCEEDED
    refundable_amount = payment.get_refundable_amount() if has_succeeded else 0
    if not 0 < amount <= refundable_amount:
        raise InvalidRefundAmountError(
            f"amount={amount} is outside 1..{refundable_amount} for payment_id={payment.id}",
            details={"refundableAmount": refundable_amount},
        )
    return payment.refunds.create(amount=amount, reason=reason)


def send_refund(*, refund: Refund) -> bool:
    """Make one attempt at a pending refund and return whether the provider confirmed it."""
    if not claim_refund_attempt(refund=refund):
        return False
    try:
        get_payment_provider().refund_charge(
            provider_ref=refund.payment.provider_ref,
            amount=refund.amount,
            idempotency_key=refund.id,
        )
    except ProviderUnavailableError:
        logger.exception("refund_id=%s failed at attempt %s", refund.id, refund.attempt_count + 1)
        if refund.attempt_count == 0:
            queue_staff_mail(
                subject="Refund failed",
                body=f"Refund {refund.id} of booking {refund.payment.booking_id} will be retried.",
            )
        return False
    complete_refund(refund=refund)
    return True


def claim_refund_attempt(*, refund: Refund) -> bool:
    """Schedule the retry in advance. Of the workers that read the same row, one gets True."""
    delay_minutes = min(2**refund.attempt_count, MAX_RETRY_DELAY_MINUTES)
    unclaimed = Refund.objects.filter(
        id=refund.id, status=RefundStatus.PENDING, attempt_count=refund.attempt_count
    )
    updated_row_count = unclaimed.update(
        attempt_count=refund.attempt_count + 1,
        next_attempt_at=timezone.now() + timedelta(minutes=delay_minutes),
    )
    return updated_row_count == 1


@transaction.atomic
def complete_refund(*, refund: Refund) -> None:
    payment = Payment.objects.select_for_update(no_key=True).get(id=refund.payment_id)
    payment.refunds.filter(id=refund.id).update(status=RefundStatus.SUCCEEDED)

    succeeded_refunds = payment.refunds.filter(status=RefundStatus.SUCCEEDED)
    if succeeded_refunds.aggregate(total=Sum("amount"))["total"] == payment.amount:
        set_payment_status(payment=payment, status=PaymentStatus.REFUNDED)


def set_payment_status(*, payment: Payment, status: PaymentStatus) -> None:
    payment.status = status
    payment.save(update_fields=["status", "updated_at"])


@transaction.atomic
def update_payments(payments: QuerySet[Payment], **changes: object) -> None:
    """Update the rows of a checkout. A plain UPDATE locks them in any order and can deadlock."""
    locked_ids = list(
        payments.order_by("id").select_for_update(no_key=True).values_list("id", flat=True)
    )
    Payment.objects.filter(id__in=locked_ids).update(**changes)
