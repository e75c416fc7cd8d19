from datetime import datetime
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from dvorik.bookings.models import Booking
from dvorik.bookings.policies import get_access_deadline
from dvorik.bookings.serializers import BookingSummarySerializer
from dvorik.common.serializers import CamelCaseSerializer
from dvorik.uploads.serializers import PublicPhotoSerializer


class PassSerializer(BookingSummarySerializer):
    rules = serializers.CharField()
    access_info = serializers.CharField(source="space.access_info")
    access_deadline = serializers.SerializerMethodField()
    photos = serializers.SerializerMethodField()

    def get_access_deadline(self, booking: Booking) -> datetime:
        return get_access_deadline(booking=booking)

    @extend_schema_field(PublicPhotoSerializer(many=True))
    def get_photos(self, booking: Booking) -> Any:
        uploads = [photo.upload for photo in booking.space.photos.all()]
        return PublicPhotoSerializer(uploads, many=True, context=self.context).data


class PassListSerializer(CamelCaseSerializer):
    results = PassSerializer(many=True)
