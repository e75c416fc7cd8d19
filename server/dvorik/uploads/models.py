from django.conf import settings
from django.db import models

from dvorik.common.models import BaseModel


class UploadPurpose(models.TextChoices):
    SPACE_PHOTO = "spacePhoto"
    SPACE_DOCUMENT = "spaceDocument"
    AVATAR = "avatar"
    ATTACHMENT = "attachment"


class Upload(BaseModel):
    owner = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="uploads")
    purpose = models.CharField(max_length=20, choices=UploadPurpose)
    mime = models.CharField(max_length=40)
    file_key = models.CharField(max_length=100)
    thumbnail_key = models.CharField(max_length=100, blank=True)
