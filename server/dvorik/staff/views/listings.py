from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils.translation import gettext as _

from dvorik.common.money import format_money
from dvorik.reports.services import take_down_space
from dvorik.spaces.models import (
    PUBLISHED_STATUSES,
    ContentChange,
    Space,
    SpaceRevision,
    SpaceStatus,
)
from dvorik.spaces.services import moderation
from dvorik.staff.comparison import compare_texts
from dvorik.staff.forms.base import ConsoleForm
from dvorik.staff.forms.listings import (
    ContentRejectionForm,
    ListingRejectionForm,
    ListingVersionForm,
    RejectionForm,
    RevisionRejectionForm,
)
from dvorik.staff.models import AuditAction
from dvorik.staff.queues.listings import ContentChangeQueue, ListingQueue, RevisionQueue
from dvorik.staff.selectors.documents import get_reviewed_documents
from dvorik.staff.selectors.users import get_user_history
from dvorik.staff.views.base import QueueItemPage
from dvorik.uploads.models import Upload
from dvorik.workflows.services.listings import approve_revision


def get_photos(space: Space) -> list[Upload]:
    return [photo.upload for photo in space.photos.select_related("upload")]


def get_space_context(space: Space) -> dict[str, Any]:
    return {
        "space": space,
        "photos": get_photos(space),
        "history": get_user_history(user=space.owner),
    }


def describe_terms(source: Space | SpaceRevision) -> dict[str, str]:
    return {
        _("Address"): source.address,
        _("Pin"): f"{source.lat:.5f}, {source.lon:.5f}",
        _("Per hour"): format_money(source.price_per_hour),
        _("Per day"): format_money(source.price_per_day) if source.price_per_day else "—",
    }


class SpacePage(QueueItemPage[Space]):
    template_name = "staff/pages/space.html"
    queue_class = ListingQueue
    form_classes = {
        AuditAction.APPROVE_LISTING: ListingVersionForm,
        AuditAction.REJECT_LISTING: ListingRejectionForm,
        AuditAction.UNPUBLISH_SPACE: RejectionForm,
    }

    def get_queryset(self) -> QuerySet[Space]:
        return Space.objects.select_related("owner", "current_revision", "current_content_change")

    def get_affected_user_id(self) -> UUID:
        return self.target.owner_id

    def get_page_context(self) -> dict[str, Any]:
        return {
            **get_space_context(self.target),
            "documents": get_reviewed_documents(source=self.target),
            "is_published": self.target.status in PUBLISHED_STATUSES,
        }

    def find_queue_item(self) -> Space | None:
        # After a POST, the space may have left the queue through another moderator's decision.
        is_reviewed = self.target.status == SpaceStatus.PENDING or "version" in self.request.POST
        return self.target if is_reviewed else None

    def approve_listing(self, form: ListingVersionForm) -> None:
        moderation.approve_listing(
            moderator=self.moderator, space_id=self.target.id, version=form.cleaned_data["version"]
        )

    def reject_listing(self, form: ListingRejectionForm) -> None:
        moderation.reject_listing(
            moderator=self.moderator,
            space_id=self.target.id,
            version=form.cleaned_data["version"],
            reason=form.build_reason(language=self.target.owner.language),
        )

    def unpublish_space(self, form: RejectionForm) -> None:
        reason = form.build_reason(language=self.target.owner.language)
        take_down_space(moderator=self.moderator, space_id=self.target.id, reason=reason)


class RevisionPage(QueueItemPage[SpaceRevision]):
    template_name = "staff/pages/revision.html"
    queue_class = RevisionQueue
    form_classes = {
        AuditAction.APPROVE_REVISION: ConsoleForm,
        AuditAction.REJECT_REVISION: RevisionRejectionForm,
    }

    def get_queryset(self) -> QuerySet[SpaceRevision]:
        return SpaceRevision.objects.select_related("space__owner")

    def get_affected_user_id(self) -> UUID:
        return self.target.space.owner_id

    def get_page_context(self) -> dict[str, Any]:
        revision, space = self.target, self.target.space
        old_terms, new_terms = describe_terms(space), describe_terms(revision)
        old_uploads = [row.upload for row in space.documents.select_related("upload")]
        documents = get_reviewed_documents(source=revision)
        new_uploads = [document.upload for document in documents]
        return {
            **get_space_context(space),
            "item": revision,
            "comparisons": [
                compare_texts(label, old_terms[label], new_terms[label]) for label in old_terms
            ],
            "is_moved": (space.lat, space.lon) != (revision.lat, revision.lon),
            "documents": documents,
            "added_uploads": [upload for upload in new_uploads if upload not in old_uploads],
            "removed_uploads": [upload for upload in old_uploads if upload not in new_uploads],
        }

    def approve_revision(self, form: ConsoleForm) -> None:
        approve_revision(moderator=self.moderator, revision_id=self.target.id)

    def reject_revision(self, form: RejectionForm) -> None:
        reason = form.build_reason(language=self.target.space.owner.language)
        moderation.reject_revision(
            moderator=self.moderator, revision_id=self.target.id, reason=reason
        )


class ContentChangePage(QueueItemPage[ContentChange]):
    template_name = "staff/pages/content_change.html"
    queue_class = ContentChangeQueue
    form_classes = {
        AuditAction.APPROVE_CONTENT_CHANGE: ConsoleForm,
        AuditAction.REJECT_CONTENT_CHANGE: ContentRejectionForm,
    }

    def get_queryset(self) -> QuerySet[ContentChange]:
        return ContentChange.objects.select_related("space__owner")

    def get_affected_user_id(self) -> UUID:
        return self.target.space.owner_id

    def get_page_context(self) -> dict[str, Any]:
        change, space = self.target, self.target.space
        return {
            **get_space_context(space),
            "item": change,
            "comparisons": [
                compare_texts(_("Title"), change.previous_title, space.title),
                compare_texts(_("Rules"), change.previous_rules, space.rules),
            ],
            "old_photos": [row.upload for row in change.previous_photos.select_related("upload")],
        }

    def approve_content_change(self, form: ConsoleForm) -> None:
        moderation.approve_content_change(moderator=self.moderator, change_id=self.target.id)

    def reject_content_change(self, form: RejectionForm) -> None:
        reason = form.build_reason(language=self.target.space.owner.language)
        moderation.reject_content_change(
            moderator=self.moderator, change_id=self.target.id, reason=reason
        )
