"""The label and colour role of each enum value that the console shows."""

from typing import TYPE_CHECKING, NamedTuple

from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy

from dvorik.accounts.models import UserStatus
from dvorik.bookings.models import BookingActor, BookingStatus
from dvorik.disputes.models import DisputeReason, DisputeStatus
from dvorik.payments.models import PaymentStatus, RefundReason, RefundStatus
from dvorik.reports.models import ReportReason, ReportStatus, ReportTargetType
from dvorik.spaces.models import ReviewStatus, SpaceStatus, SpaceType
from dvorik.staff.models import AuditAction

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise


class Label(NamedTuple):
    text: "StrOrPromise"
    color: str = "neutral"


LABELS_BY_ENUM: dict[str, dict[str, Label]] = {
    "audit_action": {action: Label(action.label) for action in AuditAction},
    "user_status": {
        UserStatus.ACTIVE: Label(pgettext_lazy("user", "Active"), "success"),
        UserStatus.SUSPENDED: Label(pgettext_lazy("user", "Suspended"), "error"),
        UserStatus.DELETED: Label(pgettext_lazy("user", "Deleted")),
    },
    "space_status": {
        SpaceStatus.DRAFT: Label(_("Draft")),
        SpaceStatus.PENDING: Label(_("Pending review"), "tertiary"),
        SpaceStatus.APPROVED: Label(pgettext_lazy("space", "Approved"), "success"),
        SpaceStatus.REJECTED: Label(_("Rejected"), "error"),
        SpaceStatus.PAUSED: Label(_("Paused"), "warning"),
        SpaceStatus.REMOVED: Label(_("Removed")),
    },
    "space_type": {
        SpaceType.OPEN: Label(_("Open-air")),
        SpaceType.COVERED: Label(_("Covered")),
        SpaceType.UNDERGROUND: Label(_("Underground")),
        SpaceType.GARAGE: Label(_("Garage")),
    },
    "review_status": {
        ReviewStatus.PENDING: Label(_("Pending review"), "tertiary"),
        ReviewStatus.APPROVED: Label(_("Approved"), "success"),
        ReviewStatus.REJECTED: Label(_("Rejected"), "error"),
        ReviewStatus.SUPERSEDED: Label(_("Replaced or withdrawn")),
    },
    "booking_status": {
        BookingStatus.REQUESTED: Label(_("Requested"), "tertiary"),
        BookingStatus.AWAITING_PAYMENT: Label(_("Awaiting payment"), "warning"),
        BookingStatus.PAID: Label(_("Paid"), "primary"),
        BookingStatus.ACTIVE: Label(pgettext_lazy("booking", "Active"), "success"),
        BookingStatus.COMPLETED: Label(_("Completed")),
        BookingStatus.DECLINED: Label(_("Declined"), "error"),
        BookingStatus.CANCELLED: Label(_("Cancelled")),
        BookingStatus.EXPIRED: Label(_("Expired")),
    },
    "booking_actor": {
        BookingActor.DRIVER: Label(_("Driver")),
        BookingActor.OWNER: Label(_("Owner")),
        BookingActor.STAFF: Label(_("Staff")),
        BookingActor.SYSTEM: Label(_("System")),
    },
    "payment_status": {
        PaymentStatus.PENDING: Label(_("In progress"), "warning"),
        PaymentStatus.SUCCEEDED: Label(_("Paid"), "success"),
        PaymentStatus.FAILED: Label(_("Failed"), "error"),
        PaymentStatus.REFUNDED: Label(_("Refunded")),
    },
    "refund_status": {
        RefundStatus.PENDING: Label(_("In progress"), "warning"),
        RefundStatus.SUCCEEDED: Label(_("Refunded"), "success"),
    },
    "refund_reason": {
        RefundReason.CANCELLATION: Label(_("Refund for a cancellation")),
        RefundReason.DISPUTE: Label(_("Refund after a dispute")),
        RefundReason.UNAPPLIED_CHARGE: Label(_("Refund of a late or duplicate charge")),
    },
    "dispute_status": {
        DisputeStatus.OPEN: Label(pgettext_lazy("dispute", "Open"), "warning"),
        DisputeStatus.RESOLVED: Label(pgettext_lazy("dispute", "Resolved"), "success"),
        DisputeStatus.REJECTED: Label(pgettext_lazy("dispute", "Rejected")),
    },
    "dispute_reason": {
        DisputeReason.CANNOT_PARK: Label(_("The driver can't park")),
        DisputeReason.NOT_AS_DESCRIBED: Label(_("Not as described")),
        DisputeReason.DAMAGE: Label(_("Damage")),
        DisputeReason.OVERSTAY: Label(_("The car stayed too long")),
        DisputeReason.PAYMENT: Label(_("Payment problem")),
        DisputeReason.OTHER: Label(_("Other reason")),
    },
    "report_status": {
        ReportStatus.NEW: Label(pgettext_lazy("report", "New"), "warning"),
        ReportStatus.ACTIONED: Label(pgettext_lazy("report", "Upheld"), "success"),
        ReportStatus.DISMISSED: Label(pgettext_lazy("report", "Dismissed")),
    },
    "report_reason": {
        ReportReason.SPAM: Label(_("Spam")),
        ReportReason.FRAUD: Label(_("Fraud")),
        ReportReason.OFFENSIVE: Label(_("Offensive content")),
        ReportReason.WRONG_INFO: Label(_("Wrong information")),
        ReportReason.OTHER: Label(_("Other reason")),
    },
    "report_target": {
        ReportTargetType.SPACE: Label(_("Space")),
        ReportTargetType.REVIEW: Label(_("Review")),
        ReportTargetType.MESSAGE: Label(_("Message")),
        ReportTargetType.THREAD: Label(_("Conversation")),
    },
    "hiding_effect": {
        ReportTargetType.SPACE: Label(_("The owner can fix a hidden listing and resubmit it.")),
        ReportTargetType.REVIEW: Label(_("A hidden review no longer counts in the rating.")),
        ReportTargetType.MESSAGE: Label(_("A hidden message disappears for both people.")),
        ReportTargetType.THREAD: Label(_("Hiding removes all of the author's messages here.")),
    },
}


def get_label(value: str, enum_name: str) -> str:
    return str(LABELS_BY_ENUM[enum_name][value].text)
