from rest_framework import serializers

from dvorik.common.serializers import CamelCaseSerializer
from dvorik.uploads.serializers import PublicFileUrlField


class PublicUserSerializer(CamelCaseSerializer):
    """What one user sees of another. Select the `avatar` relation with the user."""

    id = serializers.UUIDField()
    name = serializers.CharField(help_text="Empty for a deleted account.")
    avatar_url = PublicFileUrlField(source="avatar.thumbnail_key", allow_null=True)
    rating_avg = serializers.FloatField()
    rating_count = serializers.IntegerField()
