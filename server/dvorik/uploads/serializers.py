from typing import Any
from urllib.parse import unquote

from django.core.files.storage import default_storage
from django.urls import reverse
from rest_framework import serializers

from dvorik.common.serializers import CamelCaseSerializer
from dvorik.uploads.downloads import build_attachment_path
from dvorik.uploads.models import Upload, UploadPurpose


class PublicFileUrlField(serializers.URLField):
    """Renders a public storage key as an absolute URL. Needs `request` in the context."""

    def to_representation(self, value: str) -> str:
        return str(self.context["request"].build_absolute_uri(default_storage.url(value)))


class SignedFileUrlField(serializers.URLField):
    """Renders an attachment's storage key as a short-lived URL. Needs `request` in the context."""

    def to_representation(self, value: str) -> str:
        return str(self.context["request"].build_absolute_uri(build_attachment_path(value)))


class PublicPhotoSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    url = PublicFileUrlField(source="file_key")
    thumbnail_url = PublicFileUrlField(source="thumbnail_key")


class AttachmentSerializer(CamelCaseSerializer):
    """A chat, dispute or support photo. Its URLs expire, so cache the image by `id`."""

    id = serializers.UUIDField()
    url = SignedFileUrlField(source="file_key")
    thumbnail_url = SignedFileUrlField(source="thumbnail_key")


class DocumentSerializer(CamelCaseSerializer):
    """An ownership document. Its URL needs the owner's bearer token."""

    id = serializers.UUIDField()
    url = serializers.SerializerMethodField()
    name = serializers.CharField()
    mime = serializers.CharField()

    def get_url(self, document: Upload) -> str:
        path = reverse("document", kwargs={"upload_id": document.id})
        return str(self.context["request"].build_absolute_uri(path))


class UploadSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    url = serializers.SerializerMethodField()

    def get_url(self, upload: Upload) -> str:
        serializer_classes: dict[str, type[CamelCaseSerializer]] = {
            UploadPurpose.SPACE_PHOTO: PublicPhotoSerializer,
            UploadPurpose.AVATAR: PublicPhotoSerializer,
            UploadPurpose.ATTACHMENT: AttachmentSerializer,
            UploadPurpose.SPACE_DOCUMENT: DocumentSerializer,
        }
        return str(serializer_classes[upload.purpose](upload, context=self.context).data["url"])


class UploadInputSerializer(CamelCaseSerializer):
    file = serializers.FileField(allow_empty_file=True)
    purpose = serializers.ChoiceField(UploadPurpose.values)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # React Native percent-encodes the file name. UploadedFile truncates it to 255 characters.
        name = "".join(filter(str.isprintable, unquote(attrs["file"].name)))
        attrs["file"].name = name.replace("/", "_").strip(". ") or "document"
        return attrs
