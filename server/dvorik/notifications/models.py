from django.db import models
from django.utils import timezone

from dvorik.accounts.models import User
from dvorik.common.models import BaseModel


class Notification(BaseModel):
    """A push that was committed with its cause and is sent at least once."""

    user = models.ForeignKey(User, models.CASCADE, related_name="notifications")
    title = models.TextField()
    body = models.TextField()
    link = models.CharField(max_length=200)
    sent_at = models.DateTimeField(null=True)
    next_attempt_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(
                fields=["next_attempt_at"],
                condition=models.Q(sent_at=None),
                name="notification_unsent",
            ),
            models.Index(fields=["created_at"], name="notification_created_at"),
        ]
