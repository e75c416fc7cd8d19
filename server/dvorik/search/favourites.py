from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from dvorik.accounts.locks import lock_active_user
from dvorik.accounts.models import User
from dvorik.search.cards import MAX_CARD_COUNT
from dvorik.search.errors import FavouriteLimitError
from dvorik.search.models import Favourite
from dvorik.spaces.models import Space
from dvorik.spaces.selectors import get_space, get_visible_spaces


def get_favourite_spaces(*, user: User) -> QuerySet[Space]:
    """Return the favourites that `user` can see now, the latest addition first."""
    spaces = get_visible_spaces(viewer=user).filter(favourites__user=user)
    return spaces.order_by("-favourites__created_at")


@transaction.atomic
def add_favourite(*, user: User, space_id: UUID) -> None:
    lock_active_user(user_id=user.id)
    space = get_space(get_visible_spaces(viewer=user), space_id=space_id)
    # The user cannot remove a favourite that is hidden, so only visible ones count.
    if get_favourite_spaces(user=user).exclude(id=space_id).count() >= MAX_CARD_COUNT:
        raise FavouriteLimitError(
            f"user_id={user.id} has {MAX_CARD_COUNT} favourites",
            details={"maxCount": MAX_CARD_COUNT},
        )
    Favourite.objects.get_or_create(user=user, space=space)


def remove_favourite(*, user: User, space_id: UUID) -> None:
    Favourite.objects.filter(user=user, space_id=space_id).delete()
