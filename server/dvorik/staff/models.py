from typing import Any

from django.db import models
from django.utils.translation import gettext_lazy as _

from dvorik.accounts.models import User
from dvorik.common.models import BaseModel


class AuditAction(models.TextChoices):
    SIGN_IN = "sign_in", _("Signed in")
    CHANGE_PASSWORD = "change_password", _("Password changed")
    DOWNLOAD_DOCUMENT = "download_document", _("Document opened")
    APPROVE_LISTING = "approve_listing", _("Listing approved")
    REJECT_LISTING = "reject_listing", _("Listing rejected")
    UNPUBLISH_SPACE = "unpublish_space", _("Space taken off the map")
    APPROVE_REVISION = "approve_revision", _("New terms approved")
    REJECT_REVISION = "reject_revision", _("New terms rejected")
    APPROVE_CONTENT_CHANGE = "approve_content_change", _("Text and photos approved")
    REJECT_CONTENT_CHANGE = "reject_content_change", _("Text and photos rejected")
    CANCEL_BOOKING = "cancel_booking", _("Booking cancelled")
    RETRY_REFUNDS = "retry_refunds", _("Refund retry scheduled")
    SEND_MESSAGE = "send_message", _("Reply sent")
    OPEN_SUPPORT_THREAD = "open_support_thread", _("Support chat opened")
    MARK_ANSWERED = "mark_answered", _("Marked as answered")
    HIDE_CONTENT = "hide_content", _("Reported content hidden")
    DISMISS_REPORTS = "dismiss_reports", _("Reports dismissed")
    SUSPEND_USER = "suspend_user", _("User suspended")
    LIFT_SUSPENSION = "lift_suspension", _("Suspension lifted")
    RESOLVE_DISPUTE = "resolve_dispute", _("Dispute resolved")
    REJECT_DISPUTE = "reject_dispute", _("Dispute rejected")
    RECORD_PAYOUT = "record_payout", _("Payout recorded")


def get_audit_actions() -> list[tuple[str, Any]]:
    """A callable keeps the choices out of the migrations, so that a new action needs none."""
    return AuditAction.choices


class AuditEntry(BaseModel):
    """One staff action. It holds IDs only, so account deletion has nothing to erase here."""

    moderator = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    action = models.CharField(max_length=40, choices=get_audit_actions)
    # The lower-case model name and the ID of the row that was acted on.
    target_type = models.CharField(max_length=40)
    target_id = models.UUIDField()
    affected_user_id = models.UUIDField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["created_at"], name="audit_time"),
            models.Index(fields=["moderator", "created_at"], name="audit_moderator"),
            models.Index(fields=["action", "created_at"], name="audit_action"),
            models.Index(fields=["affected_user_id", "created_at"], name="audit_affected_user"),
        ]
