from django.conf import settings
from django.core.files.storage import Storage, storages
from django.db import models

from dvorik.common.models import BaseModel


class UploadPurpose(models.TextChoices):
    SPACE_PHOTO = "spacePhoto"
    SPACE_DOCUMENT = "spaceDocument"
    AVATAR = "avatar"
    ATTACHMENT = "attachment"


PUBLIC_PURPOSES = (UploadPurpose.SPACE_PHOTO, UploadPurpose.AVATAR)


class Upload(BaseModel):
    """A stored file. It is attached while a foreign key of any app refers to it."""

    owner = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="uploads")
    purpose = models.CharField(max_length=20, choices=UploadPurpose)
    mime = models.CharField(max_length=40)
    file_key = models.CharField(max_length=100)
    thumbnail_key = models.CharField(max_length=100, blank=True)
    # Only documents have a name and a SHA-256 hash, and only photos have a thumbnail.
    name = models.CharField(max_length=255, blank=True)
    content_hash = models.CharField(max_length=64, blank=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["content_hash"],
                condition=models.Q(purpose=UploadPurpose.SPACE_DOCUMENT),
                name="upload_document_hash",
            ),
        ]

    @property
    def storage(self) -> Storage:
        return storages["default" if self.purpose in PUBLIC_PURPOSES else "private"]
