"""Queues the edits of a published space. The caller locks `space` and saves it afterwards."""

from dvorik.spaces.listing import (
    Content,
    Terms,
    read_content,
    read_previous_content,
    read_terms,
    write_content,
)
from dvorik.spaces.models import (
    ContentChange,
    PreviousPhoto,
    ReviewStatus,
    RevisionDocument,
    Space,
    SpaceRevision,
)


def propose_terms(*, space: Space, terms: Terms) -> None:
    """Make `terms` the pending revision. Terms equal to the live ones withdraw the revision."""
    pending_revision = space.revisions.filter(status=ReviewStatus.PENDING).first()
    if pending_revision and terms == read_terms(pending_revision):
        return
    withdraw_revision(space=space)
    if terms == read_terms(space):
        return

    revision = SpaceRevision.objects.create(
        space=space,
        price_per_hour=terms.price_per_hour,
        price_per_day=terms.price_per_day,
        **terms.location._asdict(),
    )
    RevisionDocument.objects.bulk_create(
        RevisionDocument(revision=revision, upload_id=upload_id) for upload_id in terms.document_ids
    )
    space.current_revision = revision


def change_published_content(*, space: Space, content: Content) -> None:
    """Show `content` at once and queue it for comparison with the last approved content."""
    live_content = read_content(space)
    pending_change = space.content_changes.filter(status=ReviewStatus.PENDING).first()
    if pending_change and content == live_content:
        return
    approved_content = read_previous_content(pending_change) if pending_change else live_content
    withdraw_content_change(space=space)
    write_content(space=space, content=content)
    if content == approved_content:
        return

    change = ContentChange.objects.create(
        space=space, previous_title=approved_content.title, previous_rules=approved_content.rules
    )
    PreviousPhoto.objects.bulk_create(
        PreviousPhoto(change=change, upload_id=upload_id, order=order)
        for order, upload_id in enumerate(approved_content.photo_ids)
    )
    space.current_content_change = change


def withdraw_review_items(*, space: Space) -> None:
    withdraw_revision(space=space)
    withdraw_content_change(space=space)


def withdraw_revision(*, space: Space) -> None:
    space.revisions.filter(status=ReviewStatus.PENDING).update(status=ReviewStatus.SUPERSEDED)
    space.current_revision = None


def withdraw_content_change(*, space: Space) -> None:
    space.content_changes.filter(status=ReviewStatus.PENDING).update(status=ReviewStatus.SUPERSEDED)
    PreviousPhoto.objects.filter(change__space=space).delete()
    space.current_content_change = None
