from rest_framework import serializers

from dvorik.accounts.public_profile import PublicUserSerializer
from dvorik.accounts.serializers import VerifiedCodeSerializer
from dvorik.common.serializers import CamelCaseSerializer


class BlockingBookingSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    end = serializers.DateTimeField()
    time_zone = serializers.CharField()


class DeletionPreviewSerializer(CamelCaseSerializer):
    blocking_booking = BlockingBookingSerializer(allow_null=True)
    unpaid_earnings = serializers.IntegerField(help_text="Kopecks, due or upcoming.")
    has_payout_account = serializers.BooleanField()


class VerificationSerializer(VerifiedCodeSerializer):
    deletion_preview = DeletionPreviewSerializer(
        required=False, help_text="Comes with a deletion token, which cannot request it."
    )


class CreateBlockSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField()


class BlockSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    blocker_id = serializers.UUIDField()
    blocked_id = serializers.UUIDField()
    user = PublicUserSerializer(source="blocked")
    created_at = serializers.DateTimeField()
