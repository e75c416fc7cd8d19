from django.db.models import QuerySet
from django.urls import reverse
from django.utils.translation import gettext_lazy as _

from dvorik.reports.models import Report
from dvorik.staff.labels import Label, get_label
from dvorik.staff.queues.base import Queue, QueueRow
from dvorik.staff.selectors.reports import get_first_reports


class ReportQueue(Queue[Report]):
    slug = "reports"
    icon = "flag"
    title = _("Reports")
    description = _("Reported content stays visible until you hide it.")

    def get_items(self) -> QuerySet[Report]:
        return get_first_reports(moderator=self.moderator).select_related("reported_user")

    def build_row(self, item: Report) -> QueueRow:
        target_name = get_label(item.target_type, "report_target")
        report_count = item.report_count  # type: ignore[attr-defined]
        return QueueRow(
            url=reverse("staff:report", args=[item.id]),
            title=f"{target_name} · {get_label(item.reason, 'report_reason')}",
            detail=describe_snapshot(item),
            user=item.reported_user,
            waiting_since=item.created_at,
            labels=[Label(_("Reports: %(count)s") % {"count": report_count}, "warning")],
        )


def describe_snapshot(report: Report) -> str:
    """Return the title of a space, the text of a review, or the text of the last message."""
    snapshot = report.snapshot
    content = snapshot["messages"][-1] if snapshot.get("messages") else snapshot
    return str(content.get("title") or content.get("text", ""))
