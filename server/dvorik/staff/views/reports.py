from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from dvorik.reports.models import Report
from dvorik.reports.services import dismiss_reports, hide_reported_content
from dvorik.staff.forms.base import ConsoleForm
from dvorik.staff.forms.reports import HidingForm
from dvorik.staff.models import AuditAction
from dvorik.staff.pagination import get_page
from dvorik.staff.queues.reports import ReportQueue
from dvorik.staff.selectors.reports import (
    get_related_reports,
    get_snapshot_messages,
    get_snapshot_photos,
    is_report_party,
)
from dvorik.staff.selectors.users import get_user_history
from dvorik.staff.views.base import QueueItemPage
from dvorik.workflows.services.suspension import suspend_reported_user


class ReportPage(QueueItemPage[Report]):
    template_name = "staff/pages/report.html"
    queue_class = ReportQueue
    form_classes = {
        AuditAction.DISMISS_REPORTS: ConsoleForm,
        AuditAction.HIDE_CONTENT: HidingForm,
        AuditAction.SUSPEND_USER: HidingForm,
    }

    def get_queryset(self) -> QuerySet[Report]:
        # A moderator must not learn who reported them.
        reports = Report.objects.exclude(reported_user=self.moderator)
        return reports.select_related("reporter", "reported_user")

    def get_affected_user_id(self) -> UUID | None:
        return self.target.reported_user_id

    def get_page_context(self) -> dict[str, Any]:
        report, author = self.target, self.target.reported_user
        return {
            "report": report,
            "snapshot": report.snapshot,
            "photos": get_snapshot_photos(report=report),
            "snapshot_messages": get_snapshot_messages(report=report),
            "page": get_page(self.request, get_related_reports(report=report)),
            "history": get_user_history(user=author) if author else None,
            "is_involved": is_report_party(user=self.moderator, report=report),
        }

    def dismiss_reports(self, form: ConsoleForm) -> None:
        dismiss_reports(moderator=self.moderator, report=self.target)

    def hide_content(self, form: HidingForm) -> None:
        reason = self.build_reason(form)
        hide_reported_content(moderator=self.moderator, report=self.target, reason=reason)

    def suspend_user(self, form: HidingForm) -> None:
        reason = self.build_reason(form)
        suspend_reported_user(moderator=self.moderator, report=self.target, reason=reason)

    def build_reason(self, form: HidingForm) -> str:
        author = self.target.reported_user
        return form.build_reason(language=author.language if author else None)
