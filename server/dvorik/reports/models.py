from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from dvorik.accounts.models import User
from dvorik.common.models import BaseModel


class ReportTargetType(models.TextChoices):
    SPACE = "space"
    REVIEW = "review"
    MESSAGE = "message"
    THREAD = "thread"


class ReportReason(models.TextChoices):
    SPAM = "spam"
    FRAUD = "fraud"
    OFFENSIVE = "offensive"
    WRONG_INFO = "wrongInfo"
    OTHER = "other"


class ReportStatus(models.TextChoices):
    NEW = "new"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class Report(BaseModel):
    reporter = models.ForeignKey(User, models.PROTECT, related_name="reports_made", db_index=False)
    # The author of the target. NULL when the target is Support.
    reported_user = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="reports_received"
    )
    target_type = models.CharField(max_length=10, choices=ReportTargetType)
    target_id = models.UUIDField()
    # What the reporter saw; see snapshots.py. Empty once either user has deleted their account.
    snapshot = models.JSONField(encoder=DjangoJSONEncoder)
    reason = models.CharField(max_length=10, choices=ReportReason)
    comment = models.TextField(blank=True)
    status = models.CharField(max_length=10, choices=ReportStatus, default=ReportStatus.NEW)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["reporter", "target_type", "target_id"], name="report_unique"
            ),
        ]
        indexes = [
            models.Index(fields=["target_id", "created_at"], name="report_target"),
            models.Index(
                fields=["created_at"],
                condition=models.Q(status=ReportStatus.NEW),
                name="report_queue",
            ),
        ]
