from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from dvorik.accounts.models import User
from dvorik.common.indexes import build_text_search_index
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


PUBLISHED_STATUSES = (SpaceStatus.APPROVED, SpaceStatus.PAUSED)


class ReviewStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUPERSEDED = "superseded"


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
    # Sorted dates in `time_zone`. As a column, they add no join to the map search.
    closed_dates = ArrayField(models.DateField(), default=list, db_default=[])
    rating_avg = models.FloatField(default=0)
    rating_count = models.PositiveIntegerField(default=0)
    updated_at = models.DateTimeField(auto_now=True)
    submitted_at = models.DateTimeField(default=timezone.now)
    # Incremented by each edit, so that a moderator's decision names the version that they saw.
    version = models.PositiveIntegerField(default=1)
    idempotency_key = models.UUIDField(null=True)
    # The pending or rejected submissions that the owner is shown.
    current_revision = models.ForeignKey(
        "SpaceRevision", models.SET_NULL, null=True, related_name="+"
    )
    current_content_change = models.ForeignKey(
        "ContentChange", models.SET_NULL, null=True, related_name="+"
    )

    class Meta:
        indexes = [
            # Holds every column that the map filters by or shows, so a search reads no table row.
            # An entry may take 2,704 bytes, which bounds `closed_dates` and `open_minutes`.
            models.Index(
                fields=["lat", "lon"],
                include=[
                    *("id", "owner", "type", "ev_charging", "max_height_cm", "price_per_hour"),
                    *("time_zone", "open_minutes", "closed_dates"),
                ],
                condition=models.Q(status=SpaceStatus.APPROVED),
                name="space_map",
            ),
            models.Index(
                fields=["time_zone", "lat", "lon"],
                condition=models.Q(status=SpaceStatus.APPROVED),
                name="space_time_zone",
            ),
            models.Index(
                fields=["submitted_at"],
                condition=models.Q(status=SpaceStatus.PENDING),
                name="space_moderation_queue",
            ),
            models.Index(fields=["owner", "-created_at", "-id"], name="space_owner_list"),
            # The console's search reads the first for a rare word and the second for a common one.
            build_text_search_index("title", "address", name="space_text_search"),
            models.Index(fields=["created_at"], name="space_created_at"),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["owner", "idempotency_key"], name="space_idempotency_key_unique"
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


class SpaceDocument(BaseModel):
    space = models.ForeignKey(Space, models.CASCADE, related_name="documents")
    upload = models.ForeignKey(Upload, models.PROTECT, related_name="space_documents")

    class Meta:
        ordering = ["upload__created_at"]


class AvailabilityRule(BaseModel):
    """Weekday 0 is Monday. A rule whose `to_time` is not after `from_time` ends the next day."""

    space = models.ForeignKey(Space, models.CASCADE, related_name="availability_rules")
    weekday = models.PositiveSmallIntegerField()
    from_time = models.TimeField()
    to_time = models.TimeField()

    class Meta:
        ordering = ["weekday", "from_time"]


class ReviewItem(BaseModel):
    """An edit of a published space that staff review. Only the decision fields ever change."""

    status = models.CharField(max_length=10, choices=ReviewStatus, default=ReviewStatus.PENDING)
    reject_reason = models.TextField(blank=True)

    class Meta:
        abstract = True
        indexes = [
            models.Index(
                fields=["created_at"],
                condition=models.Q(status=ReviewStatus.PENDING),
                name="%(class)s_queue",
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["space"],
                condition=models.Q(status=ReviewStatus.PENDING),
                name="%(class)s_one_pending",
            ),
        ]


class SpaceRevision(ReviewItem):
    """A proposed address, prices and documents. The space keeps its own until approval."""

    space = models.ForeignKey(Space, models.CASCADE, related_name="revisions")
    address = models.CharField(max_length=200)
    lat = models.FloatField()
    lon = models.FloatField()
    price_per_hour = models.PositiveIntegerField()
    price_per_day = models.PositiveIntegerField(null=True)


class RevisionDocument(BaseModel):
    revision = models.ForeignKey(SpaceRevision, models.CASCADE, related_name="documents")
    upload = models.ForeignKey(Upload, models.PROTECT, related_name="revision_documents")

    class Meta:
        ordering = ["upload__created_at"]


class ContentChange(ReviewItem):
    """The last approved title, rules and photos. The space already shows their replacements."""

    space = models.ForeignKey(Space, models.CASCADE, related_name="content_changes")
    previous_title = models.CharField(max_length=80)
    previous_rules = models.TextField(blank=True)


class PreviousPhoto(BaseModel):
    change = models.ForeignKey(ContentChange, models.CASCADE, related_name="previous_photos")
    upload = models.ForeignKey(Upload, models.PROTECT, related_name="previous_photos")
    order = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ["order"]
