import hashlib
import secrets
from datetime import timedelta
from functools import partial
from typing import Any
from uuid import UUID

from django.contrib.auth import get_user_model
from django.core.files import File
from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from dvorik.common.errors import NotFoundError
from dvorik.uploads.errors import FileDamagedError, FileTooLargeError
from dvorik.uploads.file_formats import (
    EXTENSIONS_BY_MIME,
    JPEG_MIME,
    encode_photo,
    identify_document,
)
from dvorik.uploads.models import Upload, UploadPurpose
from dvorik.uploads.selectors import get_unattached_uploads

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_DOCUMENT_BYTES = 15 * 1024 * 1024
UNATTACHED_RETENTION = timedelta(days=30)
DELETION_BATCH_SIZE = 1_000


def create_upload(*, owner_id: UUID, purpose: str, file: "File[Any]") -> Upload:
    """Validate and store `file`. A photo is re-encoded; a document keeps its bytes."""
    upload = Upload(owner_id=owner_id, purpose=purpose)
    if purpose == UploadPurpose.SPACE_DOCUMENT:
        content = read_file(file, max_bytes=MAX_DOCUMENT_BYTES)
        upload.mime = identify_document(content)
        upload.name = file.name or ""
        upload.content_hash = hashlib.sha256(content).hexdigest()
        upload.file_key = store_content(upload=upload, content=content)
    else:
        photo = encode_photo(read_file(file, max_bytes=MAX_PHOTO_BYTES))
        upload.mime = JPEG_MIME
        upload.file_key = store_content(upload=upload, content=photo.content)
        upload.thumbnail_key = store_content(upload=upload, content=photo.thumbnail)
    upload.save()

    # A deletion of the account that ran while the file was being encoded did not see this row.
    if not is_owner_active(owner_id=owner_id):
        delete_uploads(Upload.objects.filter(id=upload.id))
        raise NotFoundError(f"owner_id={owner_id} is not an active user")
    return upload


@transaction.atomic
def is_owner_active(*, owner_id: UUID) -> bool:
    """Read the status under the user's lock, which waits for a deletion in progress."""
    return get_user_model().objects.select_for_update(no_key=True).get(id=owner_id).is_active


def read_file(file: "File[Any]", *, max_bytes: int) -> bytes:
    if file.size > max_bytes:
        raise FileTooLargeError(
            f"size={file.size} exceeds max_bytes={max_bytes}", details={"maxBytes": max_bytes}
        )
    if file.size == 0:
        raise FileDamagedError("The file is empty")
    return bytes(file.read())


def store_content(*, upload: Upload, content: bytes) -> str:
    """Save `content` under an unguessable key and return the key."""
    token = secrets.token_hex(16)
    key = f"{upload.purpose}/{token[:2]}/{token}.{EXTENSIONS_BY_MIME[upload.mime]}"
    return upload.storage.save(key, ContentFile(content))


def delete_unattached_uploads() -> None:
    expired_uploads = get_unattached_uploads().filter(
        created_at__lt=timezone.now() - UNATTACHED_RETENTION
    )
    while delete_uploads(expired_uploads[:DELETION_BATCH_SIZE]):
        pass


def erase_user_uploads(*, owner_id: UUID) -> None:
    """Delete every upload of the user. Rows that protect an upload must be deleted first."""
    delete_uploads(Upload.objects.filter(owner_id=owner_id))


@transaction.atomic
def delete_uploads(uploads: QuerySet[Upload]) -> int:
    """Delete the rows now and their files after the commit. Return the number of uploads."""
    locked_uploads = list(uploads.select_for_update())
    Upload.objects.filter(id__in=[upload.id for upload in locked_uploads]).delete()
    for upload in locked_uploads:
        for key in filter(None, [upload.file_key, upload.thumbnail_key]):
            transaction.on_commit(partial(upload.storage.delete, key), robust=True)
    return len(locked_uploads)
