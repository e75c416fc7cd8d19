from django.db import models

from dvorik.accounts.models import User
from dvorik.common.models import BaseModel
from dvorik.spaces.fields import IntegerMultirangeField
from dvorik.uploads.models import Upload


class SpaceType(models.TextChoices):
    OPEN = "open"
    COVERED = "covered"
    UNDERGROUND = "underground"
    GARAGE = "garage"


class SpaceStatus(models.TextChoices):
    DRAFT = "draft"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    PAUSED = "paused"
    REMOVED = "removed"


class Space(BaseModel):
    """A parking space. Prices are kopecks."""

    owner = models.ForeignKey(User, models.PROTECT, related_name="spaces")
    title = models.CharField(max_length=80)
    address = models.CharField(max_length=200)
    lat = models.FloatField()
    lon = models.FloatField()
    time_zone = models.CharField(max_length=64)
    type = models.CharField(max_length=12, choices=SpaceType)
    ev_charging = models.BooleanField(default=False)
    max_height_cm = models.PositiveSmallIntegerField(null=True)
    length_cm = models.PositiveSmallIntegerField(null=True)
    width_cm = models.PositiveSmallIntegerField(null=True)
    price_per_hour = models.PositiveIntegerField()
    price_per_day = models.PositiveIntegerField(null=True)
    instant_booking = models.BooleanField(default=False)
    rules = models.TextField(blank=True)
    access_info = models.TextField()
    status = models.CharField(max_length=10, choices=SpaceStatus, default=SpaceStatus.DRAFT)
    reject_reason = models.TextField(blank=True)
    # Local minutes of the week, from Monday 00:00. Derived by replace_availability_rules().
    open_minutes = IntegerMultirangeField(default=list)
    rating_avg = models.FloatField(default=0)
    rating_count = models.PositiveIntegerField(default=0)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["lat", "lon"],
                condition=models.Q(status=SpaceStatus.APPROVED),
                name="space_approved_location",
            ),
        ]

    def __str__(self) -> str:
        return self.title


class SpacePhoto(BaseModel):
    space = models.ForeignKey(Space, models.CASCADE, related_name="photos")
    upload = models.ForeignKey(Upload, models.PROTECT, related_name="space_photos")
    # The photo with order 0 is the cover.
    order = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ["order"]


class AvailabilityRule(BaseModel):
    """Weekday 0 is Monday. A rule whose `to_time` is not after `from_time` ends the next day."""

    space = models.ForeignKey(Space, models.CASCADE, related_name="availability_rules")
    weekday = models.PositiveSmallIntegerField()
    from_time = models.TimeField()
    to_time = models.TimeField()

    class Meta:
        ordering = ["weekday", "from_time"]
