"""An owner's changes. A function that takes `space` expects it locked in a transaction."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from dvorik.accounts.models import User
from dvorik.spaces.errors import SpaceLimitError, SpaceNotPublishedError
from dvorik.spaces.listing import Listing, write_content, write_terms
from dvorik.spaces.models import PUBLISHED_STATUSES, Space, SpaceStatus
from dvorik.spaces.selectors import get_owned_spaces, lock_owned_space
from dvorik.spaces.services.events import emit_space_updated
from dvorik.spaces.services.review_items import (
    change_published_content,
    propose_terms,
    withdraw_review_items,
)
from dvorik.spaces.weekly_schedule import replace_availability_rules
from dvorik.uploads.errors import UploadNotFoundError
from dvorik.uploads.models import UploadPurpose
from dvorik.uploads.selectors import get_own_uploads

MAX_SPACES_PER_OWNER = 200


def create_space(*, owner: User, listing: Listing, idempotency_key: UUID | None) -> Space:
    """Create a pending space. Call with `owner` locked."""
    if get_owned_spaces(owner=owner).count() >= MAX_SPACES_PER_OWNER:
        raise SpaceLimitError(
            f"owner_id={owner.id} has reached limit={MAX_SPACES_PER_OWNER} spaces",
            details={"limit": MAX_SPACES_PER_OWNER},
        )
    space = Space(owner=owner, idempotency_key=idempotency_key, version=0)
    update_space(space=space, listing=listing)
    return space


def update_space(*, space: Space, listing: Listing) -> None:
    """Apply `listing`. An unpublished space takes all of it and is submitted for moderation."""
    require_own_uploads(owner_id=space.owner_id, listing=listing)
    for name, value in listing.attributes._asdict().items():
        setattr(space, name, value)
    space.version += 1

    if space.status in PUBLISHED_STATUSES:
        propose_terms(space=space, terms=listing.terms)
        change_published_content(space=space, content=listing.content)
    else:
        if space.status != SpaceStatus.PENDING:
            space.status = SpaceStatus.PENDING
            space.reject_reason = ""
            space.submitted_at = timezone.now()
        write_terms(space=space, terms=listing.terms)
        write_content(space=space, content=listing.content)
    space.save()
    replace_availability_rules(space=space, rules=listing.availability)
    emit_space_updated(space=space)


def require_own_uploads(*, owner_id: UUID, listing: Listing) -> None:
    """Report missing photos and documents in one error, so that the app resends them together."""
    missing_ids: list[str] = []
    for purpose, upload_ids in (
        (UploadPurpose.SPACE_PHOTO, listing.content.photo_ids),
        (UploadPurpose.SPACE_DOCUMENT, listing.terms.document_ids),
    ):
        try:
            get_own_uploads(owner_id=owner_id, purpose=purpose, upload_ids=list(upload_ids))
        except UploadNotFoundError as error:
            missing_ids += error.details["uploadIds"]
    if missing_ids:
        raise UploadNotFoundError(
            f"owner_id={owner_id} cannot attach upload_ids={missing_ids}",
            details={"uploadIds": missing_ids},
        )


def pause_space(*, owner: User, space_id: UUID) -> None:
    set_published_status(owner=owner, space_id=space_id, status=SpaceStatus.PAUSED)


def resume_space(*, owner: User, space_id: UUID) -> None:
    set_published_status(owner=owner, space_id=space_id, status=SpaceStatus.APPROVED)


@transaction.atomic
def set_published_status(*, owner: User, space_id: UUID, status: SpaceStatus) -> None:
    space = lock_owned_space(owner=owner, space_id=space_id)
    if space.status not in PUBLISHED_STATUSES:
        raise SpaceNotPublishedError(f"space_id={space_id} has status={space.status}")
    space.status = status
    space.save()
    emit_space_updated(space=space)


def mark_space_removed(*, space: Space) -> None:
    """Retire the space. The row and its photos remain for past bookings and reviews."""
    withdraw_review_items(space=space)
    space.status = SpaceStatus.REMOVED
    space.idempotency_key = None
    space.save()
    space.documents.all().delete()
    space.revisions.all().delete()
    space.content_changes.all().delete()
    emit_space_updated(space=space)


def erase_owned_spaces(*, owner: User) -> None:
    """Remove the owner's spaces, erase their text and location, and detach every upload."""
    for space in owner.spaces.order_by("id").select_for_update(no_key=True):
        space.title = space.address = space.rules = space.access_info = space.reject_reason = ""
        space.lat = space.lon = 0
        space.photos.all().delete()
        mark_space_removed(space=space)
