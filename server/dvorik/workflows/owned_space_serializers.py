from rest_framework import serializers

from dvorik.spaces.models import Space
from dvorik.spaces.serializers import OwnedSpaceSerializer
from dvorik.workflows.selectors import get_confirmed_bookings


class OwnedSpaceDetailSerializer(OwnedSpaceSerializer):
    confirmed_booking_count = serializers.SerializerMethodField(
        help_text="Paid and active bookings. While any exist, the space cannot move or be removed."
    )

    def get_confirmed_booking_count(self, space: Space) -> int:
        return get_confirmed_bookings(space=space).count()
