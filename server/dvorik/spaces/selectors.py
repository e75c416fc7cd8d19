from typing import Any
from uuid import UUID

from django.db.models import OuterRef, Prefetch, Q, QuerySet, Subquery

from dvorik.accounts.models import Block, User, UserStatus
from dvorik.common.compiled_queries import CompiledQuery
from dvorik.common.errors import NotFoundError
from dvorik.spaces.models import RevisionDocument, Space, SpaceDocument, SpacePhoto, SpaceStatus


@CompiledQuery
def select_hidden_owner_ids(*, viewer_id: UUID) -> QuerySet[Any, Any]:
    # PostgreSQL hashes each of these small sets once, which is cheaper than joining the owners.
    inactive_user_ids = User.objects.exclude(status=UserStatus.ACTIVE).values("id")
    blocked_user_ids = Block.objects.filter(blocker_id=viewer_id).values("blocked_id")
    blocker_user_ids = Block.objects.filter(blocked_id=viewer_id).values("blocker_id")
    return inactive_user_ids.union(blocked_user_ids, blocker_user_ids, all=True)


def build_visibility_condition(*, viewer_id: UUID) -> Q:
    """Match approved spaces of active owners, except those across a block with the viewer."""
    hidden_owner_ids = select_hidden_owner_ids.bind(viewer_id=viewer_id)
    return ~Q(owner_id__in=hidden_owner_ids) & Q(status=SpaceStatus.APPROVED)


def get_visible_spaces(*, viewer: User) -> QuerySet[Space]:
    return Space.objects.filter(build_visibility_condition(viewer_id=viewer.id))


def get_owned_spaces(*, owner: User) -> QuerySet[Space]:
    return Space.objects.filter(owner=owner).exclude(status=SpaceStatus.REMOVED)


def select_owned_spaces(*, owner: User, space_id: UUID | None) -> QuerySet[Space]:
    """Return the owner's space `space_id`, or all their spaces when it is None."""
    spaces = get_owned_spaces(owner=owner)
    return spaces.filter(id=get_space(spaces, space_id=space_id).id) if space_id else spaces


def select_cover_thumbnail_key(space_id_field: str = "id") -> Subquery:
    """Return an annotation with the cover's thumbnail key, or NULL for a space without photos.

    `space_id_field` names the outer query's column that holds the space ID.
    """
    photos = SpacePhoto.objects.filter(space_id=OuterRef(space_id_field))
    return Subquery(photos.values("upload__thumbnail_key")[:1])


def get_space_for_viewer(*, viewer: User, space_id: UUID) -> Space:
    """Return a visible space with its public relations. An owner previews any of their own."""
    spaces = Space.objects.filter(
        Q(id__in=get_visible_spaces(viewer=viewer).filter(id=space_id))
        | Q(id__in=get_owned_spaces(owner=viewer).filter(id=space_id))
    )
    return get_space(prefetch_public_relations(spaces), space_id=space_id)


def get_owned_space_summaries(*, owner: User) -> QuerySet[Space]:
    spaces = get_owned_spaces(owner=owner).select_related(
        "current_revision", "current_content_change"
    )
    return spaces.annotate(cover_thumbnail_key=select_cover_thumbnail_key())


def get_owned_space(*, owner: User, space_id: UUID) -> Space:
    """Return the space with every relation that its owner sees."""
    spaces = prefetch_public_relations(get_owned_space_summaries(owner=owner)).prefetch_related(
        Prefetch("documents", SpaceDocument.objects.select_related("upload")),
        Prefetch("current_revision__documents", RevisionDocument.objects.select_related("upload")),
    )
    return get_space(spaces, space_id=space_id)


def lock_owned_space(*, owner: User, space_id: UUID) -> Space:
    spaces = get_owned_spaces(owner=owner).select_for_update(no_key=True)
    return get_space(spaces, space_id=space_id)


def prefetch_public_relations(spaces: QuerySet[Space]) -> QuerySet[Space]:
    return spaces.select_related("owner__avatar").prefetch_related(
        "availability_rules", Prefetch("photos", SpacePhoto.objects.select_related("upload"))
    )


def get_space(spaces: QuerySet[Space], *, space_id: UUID) -> Space:
    try:
        return spaces.get(id=space_id)
    except Space.DoesNotExist:
        raise NotFoundError(f"space_id={space_id} does not exist for the caller") from None
