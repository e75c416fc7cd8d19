from uuid import UUID

from dvorik.accounts.authentication import require_active_user
from dvorik.accounts.models import User


def lock_users(*user_ids: UUID) -> dict[UUID, User]:
    """Lock the users until the transaction ends and return their current rows by ID.

    The lock order is users, spaces, bookings, payments, each by ID.
    """
    users = User.objects.filter(id__in=user_ids).order_by("id").select_for_update(no_key=True)
    return {user.id: user for user in users}


def lock_active_user(*, user_id: UUID) -> User:
    """Lock the user, so that a concurrent deletion is not followed by a write of personal data."""
    user = lock_users(user_id)[user_id]
    require_active_user(user=user)
    return user
