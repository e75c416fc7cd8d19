from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models import Exists, Func, IntegerField, OuterRef, Q, QuerySet, Subquery, UUIDField
from django.db.models.functions import Coalesce

from dvorik.accounts.models import User
from dvorik.reports.models import Report, ReportStatus
from dvorik.reports.selectors import get_report_group
from dvorik.reviews.models import Review
from dvorik.uploads.models import Upload


class SnapshotMessage(NamedTuple):
    # None stands for Support.
    sender: User | None
    is_from_reporter: bool
    text: str
    attachment: Upload | None
    created_at: datetime


def get_first_reports(*, moderator: User) -> QuerySet[Report]:
    """Return the first report of each group that `moderator` may decide, with `report_count`."""
    # A report about Support has no reported user, and NULL would not compare equal to itself.
    new_reports = Report.objects.filter(status=ReportStatus.NEW).alias(
        author_key=Coalesce("reported_user", "target_id", output_field=UUIDField())
    )
    group = new_reports.filter(target_id=OuterRef("target_id"), author_key=OuterRef("author_key"))
    is_earlier = Q(created_at__lt=OuterRef("created_at")) | Q(
        created_at=OuterRef("created_at"), id__lt=OuterRef("id")
    )
    group_size = group.values(size=Func("id", function="COUNT", output_field=IntegerField()))
    return (
        new_reports.exclude(reported_user=moderator)
        .exclude(target_id__in=get_received_reviews(owner=moderator).values("id"))
        .exclude(Exists(group.filter(is_earlier | Q(reporter=moderator))))
        .annotate(report_count=Subquery(group_size))
    )


def get_received_reviews(*, owner: User) -> QuerySet[Review]:
    return Review.objects.filter(space__owner=owner)


def is_report_party(*, user: User, report: Report) -> bool:
    """Return whether `user` made one of the new reports, or owns the space of a reported review."""
    return (
        get_report_group(report=report).filter(reporter=user).exists()
        or get_received_reviews(owner=user).filter(id=report.target_id).exists()
    )


def get_related_reports(*, report: Report) -> QuerySet[Report]:
    """Return the reports of any status about the same target and author, newest first."""
    reports = Report.objects.filter(
        target_id=report.target_id, reported_user=report.reported_user_id
    )
    return reports.select_related("reporter").order_by("-created_at")


def get_snapshot_photos(*, report: Report) -> list[Upload]:
    """Return the photos of a reported space that still exist."""
    photo_ids = [UUID(photo_id) for photo_id in report.snapshot.get("photo_ids", [])]
    uploads = Upload.objects.in_bulk(photo_ids)
    return [uploads[photo_id] for photo_id in photo_ids if photo_id in uploads]


def get_snapshot_messages(*, report: Report) -> list[SnapshotMessage]:
    messages = report.snapshot.get("messages", [])
    attachment_ids = [message["attachment_id"] for message in messages if message["attachment_id"]]
    uploads = {str(upload.id): upload for upload in Upload.objects.filter(id__in=attachment_ids)}
    users = {str(user.id): user for user in (report.reporter, report.reported_user) if user}
    return [
        SnapshotMessage(
            sender=users.get(message["sender_id"]),
            is_from_reporter=message["sender_id"] == str(report.reporter_id),
            text=message["text"],
            attachment=uploads.get(message["attachment_id"]),
            created_at=datetime.fromisoformat(message["created_at"]),
        )
        for message in messages
    ]
