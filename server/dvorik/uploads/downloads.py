"""Serves private files through the server, so that access rules are the same on every storage."""

from datetime import timedelta

from django.core import signing
from django.core.files.storage import storages
from django.http import FileResponse
from django.urls import reverse
from django.utils.cache import patch_cache_control

from dvorik.common.errors import NotFoundError
from dvorik.uploads.file_formats import JPEG_MIME
from dvorik.uploads.models import Upload

SIGNED_URL_LIFETIME = timedelta(hours=1)
SIGNING_SALT = "dvorik.uploads.attachment"


def build_attachment_path(key: str) -> str:
    """Return a path that serves the attachment file `key` for `SIGNED_URL_LIFETIME`."""
    return reverse("attachment", kwargs={"token": signing.dumps(key, salt=SIGNING_SALT)})


def build_attachment_response(*, token: str) -> FileResponse:
    try:
        key = signing.loads(token, salt=SIGNING_SALT, max_age=SIGNED_URL_LIFETIME)
        response = FileResponse(storages["private"].open(key), content_type=JPEG_MIME)
    except (signing.BadSignature, FileNotFoundError) as error:
        raise NotFoundError("The token is invalid or expired, or its file is deleted") from error
    patch_cache_control(response, private=True, max_age=SIGNED_URL_LIFETIME.total_seconds())
    return response


def build_document_response(*, document: Upload) -> FileResponse:
    """Return `document` for inline display. The caller authorizes the download."""
    response = FileResponse(
        document.storage.open(document.file_key), content_type=document.mime, filename=document.name
    )
    patch_cache_control(response, private=True, no_store=True)
    return response
