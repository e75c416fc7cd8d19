from django.db import models

from dvorik.accounts.models import User
from dvorik.bookings.models import Booking
from dvorik.common.models import BaseModel
from dvorik.payments.models import Refund
from dvorik.uploads.models import Upload


class DisputeReason(models.TextChoices):
    CANNOT_PARK = "cannotPark"
    NOT_AS_DESCRIBED = "notAsDescribed"
    DAMAGE = "damage"
    OVERSTAY = "overstay"
    PAYMENT = "payment"
    OTHER = "other"


class DisputeStatus(models.TextChoices):
    OPEN = "open"
    RESOLVED = "resolved"
    REJECTED = "rejected"


class Dispute(BaseModel):
    booking = models.ForeignKey(Booking, models.PROTECT, related_name="disputes")
    opened_by = models.ForeignKey(User, models.PROTECT, related_name="opened_disputes")
    reason = models.CharField(max_length=20, choices=DisputeReason)
    text = models.TextField(blank=True)
    # The driver cannot park and the booking has not ended. Staff take these first.
    is_urgent = models.BooleanField(default=False)
    status = models.CharField(max_length=10, choices=DisputeStatus, default=DisputeStatus.OPEN)
    resolution = models.TextField(blank=True)
    refund = models.OneToOneField(Refund, models.PROTECT, null=True, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["booking"],
                condition=models.Q(status=DisputeStatus.OPEN),
                name="dispute_one_open_per_booking",
            ),
        ]
        indexes = [
            models.Index(fields=["status", "-is_urgent", "created_at"], name="dispute_queue"),
        ]


class DisputePhoto(BaseModel):
    dispute = models.ForeignKey(Dispute, models.CASCADE, related_name="photos")
    upload = models.ForeignKey(Upload, models.CASCADE, related_name="+")
    order = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ["order"]
