from typing import TypeVar

from django.db.models import QuerySet
from django.urls import reverse
from django.utils.translation import gettext_lazy as _

from dvorik.spaces.models import ContentChange, ReviewStatus, Space, SpaceRevision, SpaceStatus
from dvorik.staff.queues.base import Queue, QueueRow

ReviewItemT = TypeVar("ReviewItemT", SpaceRevision, ContentChange)


class ListingQueue(Queue[Space]):
    slug = "listings"
    icon = "add_location_alt"
    title = _("New listings")
    description = _("Spaces that stay off the map until you approve them.")
    time_field = "submitted_at"

    def get_items(self) -> QuerySet[Space]:
        spaces = Space.objects.filter(status=SpaceStatus.PENDING).exclude(owner=self.moderator)
        return spaces.select_related("owner")

    def build_row(self, item: Space) -> QueueRow:
        return QueueRow(
            url=reverse("staff:space", args=[item.id]),
            title=item.title,
            detail=item.address,
            user=item.owner,
            waiting_since=item.submitted_at,
        )


class ReviewItemQueue(Queue[ReviewItemT]):
    model: type[ReviewItemT]
    url_name: str

    def get_items(self) -> QuerySet[ReviewItemT]:
        items = self.model.objects.filter(status=ReviewStatus.PENDING)
        return items.exclude(space__in=self.moderator.spaces.all()).select_related("space__owner")

    def build_row(self, item: ReviewItemT) -> QueueRow:
        return QueueRow(
            url=reverse(self.url_name, args=[item.id]),
            title=item.space.title,
            detail=item.space.address,
            user=item.space.owner,
            waiting_since=item.created_at,
        )


class RevisionQueue(ReviewItemQueue[SpaceRevision]):
    slug = "revisions"
    icon = "difference"
    title = _("Changed terms")
    description = _("New prices, addresses and documents. The old ones are still live.")
    model = SpaceRevision
    url_name = "staff:spacerevision"


class ContentChangeQueue(ReviewItemQueue[ContentChange]):
    slug = "content"
    icon = "photo_library"
    title = _("Text and photos")
    description = _("Edits that drivers already see. Rejecting restores the earlier version.")
    model = ContentChange
    url_name = "staff:contentchange"
