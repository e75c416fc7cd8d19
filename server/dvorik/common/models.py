import uuid

from django.db import models
from django.utils import timezone


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


class RateLimitCounter(models.Model):
    key = models.CharField(primary_key=True, max_length=200)
    hit_count = models.PositiveIntegerField()
    expires_at = models.DateTimeField(db_index=True)


class StaffMail(BaseModel):
    """A mail that was committed with its cause. The row is deleted once the mail is sent."""

    subject = models.TextField()
    body = models.TextField()
    next_attempt_at = models.DateTimeField(default=timezone.now)
