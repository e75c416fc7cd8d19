from django.db import models

from dvorik.accounts.models import User
from dvorik.common.models import BaseModel


class PayoutAccount(BaseModel):
    """The Russian bank account that receives an owner's payouts."""

    owner = models.OneToOneField(User, models.CASCADE, related_name="payout_account")
    recipient_name = models.CharField(max_length=160)
    bic = models.CharField(max_length=9)
    account_number = models.CharField(max_length=20)
    changed_at = models.DateTimeField()

    # A snapshot for the staff queue, written by refresh_payout_account(). No payout relies on it.
    due_amount = models.PositiveBigIntegerField(default=0)
    due_since = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["due_since"],
                condition=models.Q(due_since__isnull=False),
                name="payout_account_due",
            ),
        ]


class Payout(BaseModel):
    """A bank transfer that staff have made to an owner. `amount` is kopecks."""

    owner = models.ForeignKey(User, models.PROTECT, related_name="payouts", db_index=False)
    # The owner's payouts are numbered from 1, without gaps.
    sequence_number = models.PositiveIntegerField()
    amount = models.PositiveBigIntegerField()
    transfer_reference = models.CharField(max_length=40)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["owner", "sequence_number"], name="payout_unique"),
            models.CheckConstraint(condition=models.Q(amount__gt=0), name="payout_amount_positive"),
        ]
        indexes = [models.Index(fields=["owner", "created_at"], name="payout_owner_time")]
