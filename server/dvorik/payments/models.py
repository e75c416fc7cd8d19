from django.db import models
from django.utils import timezone

from dvorik.common.models import BaseModel


class PaymentStatus(models.TextChoices):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"


class Payment(BaseModel):
    """One booking's share of one checkout. `amount` is kopecks."""

    booking = models.ForeignKey("bookings.Booking", models.PROTECT, related_name="payments")
    # Shared by the rows of one checkout, and sent to the provider as its idempotency key.
    checkout_key = models.UUIDField(db_index=True)
    # Both are empty until the provider has created the checkout.
    provider_ref = models.CharField(max_length=200, blank=True, db_index=True)
    checkout_url = models.TextField(blank=True)
    amount = models.PositiveBigIntegerField()
    status = models.CharField(max_length=10, choices=PaymentStatus, default=PaymentStatus.PENDING)
    expires_at = models.DateTimeField()
    next_check_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["booking"],
                condition=models.Q(status=PaymentStatus.PENDING),
                name="payment_one_pending_per_booking",
            ),
        ]
        indexes = [
            models.Index(
                fields=["next_check_at"],
                condition=models.Q(status=PaymentStatus.PENDING),
                name="payment_pending_next_check",
            ),
        ]

    def get_refundable_amount(self) -> int:
        """Return `amount` less every refund, pending ones included."""
        return self.amount - sum(refund.amount for refund in self.refunds.all())


class RefundReason(models.TextChoices):
    CANCELLATION = "cancellation"
    DISPUTE = "dispute"
    # A late or duplicate charge, or one whose amount differs from the checkout's.
    UNAPPLIED_CHARGE = "unappliedCharge"


class RefundStatus(models.TextChoices):
    PENDING = "pending"
    SUCCEEDED = "succeeded"


class Refund(BaseModel):
    """Money owed back to a driver. The ID is the idempotency key of the provider call."""

    payment = models.ForeignKey(Payment, models.PROTECT, related_name="refunds")
    amount = models.PositiveBigIntegerField()
    reason = models.CharField(max_length=20, choices=RefundReason)
    status = models.CharField(max_length=10, choices=RefundStatus, default=RefundStatus.PENDING)
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.CheckConstraint(condition=models.Q(amount__gt=0), name="refund_amount_positive"),
        ]
        indexes = [
            models.Index(
                fields=["next_attempt_at"],
                condition=models.Q(status=RefundStatus.PENDING),
                name="refund_pending_next_attempt",
            ),
            models.Index(
                fields=["created_at"],
                condition=models.Q(status=RefundStatus.PENDING),
                name="refund_staff_queue",
            ),
        ]
