from uuid import UUID

from django.db import transaction

from dvorik.accounts.locks import lock_active_user
from dvorik.accounts.models import User
from dvorik.uploads.models import Upload, UploadPurpose
from dvorik.uploads.selectors import get_own_uploads
from dvorik.uploads.services import delete_uploads


@transaction.atomic
def update_profile(*, user_id: UUID, name: str | None, language: str | None) -> User:
    """Change the fields that are not None."""
    user = lock_active_user(user_id=user_id)
    user.name = name or user.name
    user.language = language or user.language
    user.save(update_fields=["name", "language"])
    return user


@transaction.atomic
def set_avatar(*, user_id: UUID, upload_id: UUID | None) -> None:
    """Replace the avatar, or remove it if `upload_id` is None, and delete the previous file."""
    user = lock_active_user(user_id=user_id)
    previous_upload_id = user.avatar_id
    if upload_id == previous_upload_id:
        return
    if upload_id is not None:
        get_own_uploads(owner_id=user_id, purpose=UploadPurpose.AVATAR, upload_ids=[upload_id])
    user.avatar_id = upload_id
    user.save(update_fields=["avatar"])
    if previous_upload_id is not None:
        delete_uploads(Upload.objects.filter(id=previous_upload_id))
