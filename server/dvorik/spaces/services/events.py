from dvorik.notifications.services import emit_to_users
from dvorik.spaces.models import Space


def emit_space_updated(*, space: Space) -> None:
    emit_to_users(user_ids=[space.owner_id], event="space:updated", data={"spaceId": space.id})
