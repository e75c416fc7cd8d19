from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from dvorik.accounts.authentication import require_active_user
from dvorik.accounts.locks import lock_users
from dvorik.accounts.models import User
from dvorik.bookings.models import Booking
from dvorik.bookings.services.cancellation import cancel_unpaid_bookings
from dvorik.chat.models import Message
from dvorik.chat.services.messages import hide_message
from dvorik.common.rate_limits import consume_rate_limit
from dvorik.reports.errors import AlreadyReportedError, OwnContentReportError
from dvorik.reports.models import Report, ReportStatus, ReportTargetType
from dvorik.reports.selectors import get_report_group
from dvorik.reports.snapshots import take_snapshot
from dvorik.reviews.models import Review
from dvorik.reviews.services import hide_review
from dvorik.spaces.errors import ReviewOutdatedError, SelfModerationError
from dvorik.spaces.models import PUBLISHED_STATUSES, Space
from dvorik.spaces.services.moderation import unpublish_space

DAILY_REPORT_LIMIT = 30


@transaction.atomic
def create_report(
    *, reporter: User, target_type: str, target_id: UUID, reason: str, comment: str = ""
) -> Report:
    author_id, _ = take_snapshot(reporter=reporter, target_type=target_type, target_id=target_id)
    if author_id == reporter.id:
        raise OwnContentReportError(f"user_id={reporter.id} is the author of target_id={target_id}")

    # The snapshot is taken again under the locks, so it holds nothing that a deletion just erased.
    users = lock_users(*filter(None, [reporter.id, author_id]))
    require_active_user(user=users[reporter.id])
    snapshot = take_snapshot(reporter=reporter, target_type=target_type, target_id=target_id)
    if reporter.reports_made.filter(target_type=target_type, target_id=target_id).exists():
        raise AlreadyReportedError(f"user_id={reporter.id} has reported target_id={target_id}")
    consume_rate_limit(
        scope="report", subject=str(reporter.id), limit=DAILY_REPORT_LIMIT, window=timedelta(days=1)
    )
    return reporter.reports_made.create(
        target_type=target_type,
        target_id=target_id,
        reported_user_id=author_id,
        snapshot=snapshot.content,
        reason=reason,
        comment=comment,
    )


@transaction.atomic
def close_reports(*, moderator: User, report: Report, status: ReportStatus) -> None:
    """Give `status` to the group of `report`. Of two moderators, the second is refused."""
    # Callers go on to act on the author and on a review's space owner, and users are locked first.
    owner_ids = Review.objects.filter(id=report.target_id).values_list("space__owner_id", flat=True)
    lock_users(*filter(None, [report.reported_user_id, *owner_ids]))
    reports = list(get_report_group(report=report).order_by("id").select_for_update())
    if report not in reports:
        raise ReviewOutdatedError(f"report_id={report.id} is already closed")
    reporter_ids = [member.reporter_id for member in reports]
    if moderator.id in {report.reported_user_id, *owner_ids, *reporter_ids}:
        raise SelfModerationError(f"user_id={moderator.id} is a party of report_id={report.id}")
    Report.objects.filter(id__in=[member.id for member in reports]).update(status=status)


def dismiss_reports(*, moderator: User, report: Report) -> None:
    close_reports(moderator=moderator, report=report, status=ReportStatus.DISMISSED)


@transaction.atomic
def hide_reported_content(*, moderator: User, report: Report, reason: str) -> None:
    """Hide the target and close its reports. `reason` is shown to the owner of a space."""
    close_reports(moderator=moderator, report=report, status=ReportStatus.ACTIONED)
    hide_target(moderator=moderator, report=report, reason=reason)


@transaction.atomic
def take_down_space(*, moderator: User, space_id: UUID, reason: str) -> None:
    """Unpublish the space and cancel its unpaid bookings, so that no further driver pays for it."""
    unpublish_space(moderator=moderator, space_id=space_id, reason=reason)
    cancel_unpaid_bookings(bookings=Booking.objects.filter(space_id=space_id))


def hide_target(*, moderator: User, report: Report, reason: str) -> None:
    target_id = report.target_id
    match report.target_type:
        case ReportTargetType.SPACE:
            if Space.objects.filter(id=target_id, status__in=PUBLISHED_STATUSES).exists():
                take_down_space(moderator=moderator, space_id=target_id, reason=reason)
        case ReportTargetType.REVIEW:
            hide_review(review=Review.objects.get(id=target_id))
        case ReportTargetType.MESSAGE:
            hide_message(message=Message.objects.get(id=target_id))
        case ReportTargetType.THREAD:
            messages = Message.objects.filter(thread_id=target_id, hidden=False)
            for message in messages.exclude(sender_id=report.reporter_id).select_related("thread"):
                hide_message(message=message)


def scrub_reports(*, user: User) -> None:
    """Erase the snapshots and comments of the reports by and about `user`."""
    Report.objects.filter(Q(reporter=user) | Q(reported_user=user)).update(snapshot={}, comment="")
