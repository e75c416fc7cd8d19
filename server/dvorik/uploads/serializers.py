from django.core.files.storage import default_storage
from rest_framework import serializers

from dvorik.common.serializers import CamelCaseSerializer


class PublicFileUrlField(serializers.URLField):
    """Renders a public storage key as an absolute URL. Needs `request` in the context."""

    def to_representation(self, value: str) -> str:
        return str(self.context["request"].build_absolute_uri(default_storage.url(value)))


class PublicPhotoSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    url = PublicFileUrlField(source="file_key")
    thumbnail_url = PublicFileUrlField(source="thumbnail_key")
