"""Staff decisions. The space lock orders them, so the second of two raises ReviewOutdatedError."""

from typing import TYPE_CHECKING, TypeVar
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext_lazy as _

from dvorik.accounts.models import User
from dvorik.notifications.services import create_notification
from dvorik.spaces.errors import ReviewOutdatedError, SelfModerationError
from dvorik.spaces.listing import read_previous_content, read_terms, write_content, write_terms
from dvorik.spaces.models import (
    PUBLISHED_STATUSES,
    ContentChange,
    ReviewStatus,
    Space,
    SpaceRevision,
    SpaceStatus,
)
from dvorik.spaces.selectors import get_space
from dvorik.spaces.services.events import emit_space_updated
from dvorik.spaces.services.review_items import withdraw_content_change, withdraw_review_items

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

ReviewItemT = TypeVar("ReviewItemT", SpaceRevision, ContentChange)


@transaction.atomic
def approve_listing(*, moderator: User, space_id: UUID, version: int) -> Space:
    """Publish a pending space. `version` is the `Space.version` that the moderator saw."""
    space = lock_pending_listing(moderator=moderator, space_id=space_id, version=version)
    space.status = SpaceStatus.APPROVED
    space.save()
    notify_owner(space=space, title=_("Your space is on the map"))
    return space


@transaction.atomic
def reject_listing(*, moderator: User, space_id: UUID, version: int, reason: str) -> Space:
    space = lock_pending_listing(moderator=moderator, space_id=space_id, version=version)
    space.status = SpaceStatus.REJECTED
    space.reject_reason = reason
    space.save()
    notify_owner(space=space, title=_("Your listing needs changes"), reason=reason)
    return space


@transaction.atomic
def unpublish_space(*, moderator: User, space_id: UUID, reason: str) -> Space:
    """Reject a published space. Its owner can resubmit it. The caller handles its bookings."""
    space = lock_space_for_moderator(moderator=moderator, space_id=space_id)
    if space.status not in PUBLISHED_STATUSES:
        raise ReviewOutdatedError(f"space_id={space_id} has status={space.status}")
    withdraw_review_items(space=space)
    space.status = SpaceStatus.REJECTED
    space.reject_reason = reason
    space.save()
    notify_owner(space=space, title=_("Your space was taken off the map"), reason=reason)
    return space


def apply_revision(*, revision: SpaceRevision) -> None:
    """Make a revision from `lock_pending_item()` live. The caller checks the bookings."""
    record_decision(item=revision, status=ReviewStatus.APPROVED)
    revision.space.current_revision = None
    write_terms(space=revision.space, terms=read_terms(revision))
    notify_owner(space=revision.space, title=_("Your changes are approved"))


@transaction.atomic
def reject_revision(*, moderator: User, revision_id: UUID, reason: str) -> SpaceRevision:
    revision = lock_pending_item(SpaceRevision, moderator=moderator, item_id=revision_id)
    record_decision(item=revision, status=ReviewStatus.REJECTED, reason=reason)
    notify_owner(space=revision.space, title=_("Your changes were not approved"), reason=reason)
    return revision


@transaction.atomic
def approve_content_change(*, moderator: User, change_id: UUID) -> ContentChange:
    change = lock_pending_item(ContentChange, moderator=moderator, item_id=change_id)
    record_decision(item=change, status=ReviewStatus.APPROVED)
    withdraw_content_change(space=change.space)
    change.space.save()
    notify_owner(space=change.space, title=_("Your text and photos are approved"))
    return change


@transaction.atomic
def reject_content_change(*, moderator: User, change_id: UUID, reason: str) -> ContentChange:
    """Restore the last approved title, rules and photos."""
    change = lock_pending_item(ContentChange, moderator=moderator, item_id=change_id)
    record_decision(item=change, status=ReviewStatus.REJECTED, reason=reason)
    write_content(space=change.space, content=read_previous_content(change))
    notify_owner(
        space=change.space, title=_("We restored your earlier text and photos"), reason=reason
    )
    return change


def lock_space_for_moderator(*, moderator: User, space_id: UUID) -> Space:
    space = get_space(Space.objects.select_for_update(no_key=True), space_id=space_id)
    if space.owner_id == moderator.id:
        raise SelfModerationError(f"moderator_id={moderator.id} owns space_id={space_id}")
    return space


def lock_pending_listing(*, moderator: User, space_id: UUID, version: int) -> Space:
    space = lock_space_for_moderator(moderator=moderator, space_id=space_id)
    if (space.status, space.version) != (SpaceStatus.PENDING, version):
        raise ReviewOutdatedError(
            f"space_id={space_id} has status={space.status} and version={space.version}; "
            f"expected status=pending and version={version}"
        )
    return space


def lock_pending_item(model: type[ReviewItemT], *, moderator: User, item_id: UUID) -> ReviewItemT:
    """Lock the item's space and return the item, with the locked row as its `space`."""
    pending_items = model.objects.filter(id=item_id, status=ReviewStatus.PENDING)
    if space_id := pending_items.values_list("space_id", flat=True).first():
        space = lock_space_for_moderator(moderator=moderator, space_id=space_id)
        # The item can be decided or superseded while this transaction waits for the lock.
        if item := pending_items.first():
            item.space = space
            return item
    raise ReviewOutdatedError(f"{model.__name__} item_id={item_id} is not pending")


def record_decision(
    *, item: SpaceRevision | ContentChange, status: ReviewStatus, reason: str = ""
) -> None:
    item.status = status
    item.reject_reason = reason
    item.save(update_fields=["status", "reject_reason"])


def notify_owner(*, space: Space, title: "StrOrPromise", reason: str = "") -> None:
    body = f"{space.title}: {reason}" if reason else space.title
    link = f"dvorik://my-spaces/{space.id}"
    create_notification(user=space.owner, title=title, body=body, link=link)
    emit_space_updated(space=space)
