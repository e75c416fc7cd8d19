from django.db import models

from dvorik.accounts.models import User
from dvorik.common.models import BaseModel


class Notification(BaseModel):
    """A push that was committed with its cause and is sent at least once."""

    user = models.ForeignKey(User, models.CASCADE, related_name="notifications")
    title = models.TextField()
    body = models.TextField()
    link = models.CharField(max_length=200)
    sent_at = models.DateTimeField(null=True)
