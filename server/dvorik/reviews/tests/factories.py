from datetime import timedelta

import factory
from django.utils import timezone

from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.reviews.models import Review
from dvorik.spaces.tests.factories import SpaceFactory


class CompletedBookingFactory(BookingFactory):
    status = BookingStatus.COMPLETED
    start = factory.LazyFunction(lambda: timezone.now() - timedelta(days=2))


class ReviewFactory(factory.django.DjangoModelFactory):
    """A review that leaves the rating columns unchanged. `update_ratings()` recalculates them."""

    class Meta:
        model = Review

    space = factory.SubFactory(SpaceFactory)
    booking = factory.SubFactory(CompletedBookingFactory, space=factory.SelfAttribute("..space"))
    author = factory.SelfAttribute("booking.driver")
    rating = 5
    text = "Quiet yard, wide bay."
