from dvorik.accounts.tests.factories import UserFactory
from dvorik.reports.models import ReportReason
from dvorik.reports.services import create_report


def report_target(target, *, reporter=None, **fields):
    """Report a space, review, message or thread through the service."""
    return create_report(
        reporter=reporter or UserFactory(),
        target_type=target._meta.model_name,
        target_id=target.id,
        reason=ReportReason.SPAM,
        **fields,
    )
