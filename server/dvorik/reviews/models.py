from django.db import models

from dvorik.accounts.models import User
from dvorik.bookings.models import Booking
from dvorik.common.models import BaseModel
from dvorik.spaces.models import Space

MIN_RATING = 1
MAX_RATING = 5


class Review(BaseModel):
    booking = models.OneToOneField(Booking, models.PROTECT, related_name="review")
    author = models.ForeignKey(User, models.PROTECT, related_name="reviews")
    space = models.ForeignKey(Space, models.PROTECT, related_name="reviews", db_index=False)
    rating = models.PositiveSmallIntegerField()
    text = models.TextField(blank=True)
    hidden = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(rating__range=(MIN_RATING, MAX_RATING)),
                name="review_rating_range",
            )
        ]
        indexes = [
            models.Index(
                fields=["space", "-created_at", "-id"],
                include=["rating", "hidden"],
                name="review_space_list",
            )
        ]
