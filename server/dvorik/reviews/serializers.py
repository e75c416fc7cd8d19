from rest_framework import serializers

from dvorik.accounts.public_profile import PublicUserSerializer
from dvorik.common.serializers import CamelCaseSerializer
from dvorik.reviews.models import MAX_RATING, MIN_RATING

MAX_TEXT_LENGTH = 1_000


class CreateReviewSerializer(CamelCaseSerializer):
    rating = serializers.IntegerField(min_value=MIN_RATING, max_value=MAX_RATING)
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH, allow_blank=True, required=False)


class ReviewSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    booking_id = serializers.UUIDField()
    space_id = serializers.UUIDField()
    author_id = serializers.UUIDField()
    author = PublicUserSerializer()
    rating = serializers.IntegerField()
    text = serializers.CharField()
    hidden = serializers.BooleanField(help_text="Only its author receives a hidden review.")
    created_at = serializers.DateTimeField()


class BookingReviewSerializer(CamelCaseSerializer):
    review = ReviewSerializer(allow_null=True)


class RatingCountSerializer(CamelCaseSerializer):
    rating = serializers.IntegerField()
    review_count = serializers.IntegerField()


class RatingDistributionSerializer(CamelCaseSerializer):
    ratings = RatingCountSerializer(many=True)
