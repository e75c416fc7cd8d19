"""The fake provider's own records. No production table refers to them."""

from django.db import models

from dvorik.common.models import BaseModel
from dvorik.payments.models import PaymentStatus


class FakeCheckout(BaseModel):
    idempotency_key = models.UUIDField(unique=True)
    amount = models.PositiveBigIntegerField()
    description = models.TextField()
    language = models.CharField(max_length=2)
    return_url = models.TextField()
    expires_at = models.DateTimeField()
    status = models.CharField(max_length=10, choices=PaymentStatus, default=PaymentStatus.PENDING)


class FakeRefund(BaseModel):
    idempotency_key = models.UUIDField(unique=True)
    provider_ref = models.CharField(max_length=200)
    amount = models.PositiveBigIntegerField()
