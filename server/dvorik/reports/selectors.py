from django.db.models import QuerySet

from dvorik.reports.models import Report, ReportStatus


def get_report_group(*, report: Report) -> QuerySet[Report]:
    """Return the new reports that staff decide together with `report`.

    They share the target and its author. Both members can report one thread, each about the other.
    """
    return Report.objects.filter(
        target_id=report.target_id, reported_user=report.reported_user_id, status=ReportStatus.NEW
    )
