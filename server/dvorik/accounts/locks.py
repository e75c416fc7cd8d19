from uuid import UUID

from dvorik.accounts.models import User


def lock_users(*user_ids: UUID) -> dict[UUID, User]:
    """Lock the users until the transaction ends and return their current rows by ID.

    The lock order is users, spaces, bookings, payments, each by ID.
    """
    users = User.objects.filter(id__in=user_ids).order_by("id").select_for_update(no_key=True)
    return {user.id: user for user in users}
