from datetime import timedelta

from django.utils import timezone

from dvorik.bookings.notifications import emit_booking_updated
from dvorik.bookings.services.confirmation import reconcile_payment
from dvorik.bookings.services.transitions import apply_due_transitions
from dvorik.common.jobs import register_periodic_task
from dvorik.payments.models import Payment, PaymentStatus, Refund, RefundStatus
from dvorik.payments.services import send_refund

# Each row costs a provider call. The next run takes the rows that remain.
PROVIDER_BATCH_SIZE = 100


@register_periodic_task(interval=timedelta(seconds=10))
def apply_booking_deadlines() -> None:
    apply_due_transitions()


@register_periodic_task(interval=timedelta(seconds=15))
def reconcile_pending_payments() -> None:
    due_payments = Payment.objects.filter(
        status=PaymentStatus.PENDING, next_check_at__lte=timezone.now()
    )
    batch = due_payments.order_by("next_check_at")[:PROVIDER_BATCH_SIZE]
    payments_by_checkout = {payment.checkout_key: payment for payment in batch}
    for payment in payments_by_checkout.values():
        reconcile_payment(payment=payment)


@register_periodic_task(interval=timedelta(seconds=10))
def send_pending_refunds() -> None:
    due_refunds = Refund.objects.filter(
        status=RefundStatus.PENDING, next_attempt_at__lte=timezone.now()
    ).select_related("payment__booking")
    for refund in due_refunds.order_by("next_attempt_at")[:PROVIDER_BATCH_SIZE]:
        if send_refund(refund=refund):
            emit_booking_updated(booking=refund.payment.booking)
