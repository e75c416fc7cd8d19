from uuid import UUID

from django.db.models import Count, QuerySet

from dvorik.accounts.models import User
from dvorik.bookings.models import Booking
from dvorik.bookings.selectors import get_booking
from dvorik.common.errors import NotFoundError
from dvorik.reviews.models import MAX_RATING, MIN_RATING, Review
from dvorik.spaces.selectors import get_owned_spaces, get_visible_spaces


def get_space_reviews(*, viewer: User, space_id: UUID) -> QuerySet[Review]:
    """Return the visible reviews of a space that `viewer` can see or owns."""
    spaces = get_visible_spaces(viewer=viewer) | get_owned_spaces(owner=viewer)
    if not spaces.filter(id=space_id).exists():
        raise NotFoundError(f"space_id={space_id} does not exist for the caller")
    return Review.objects.filter(space_id=space_id, hidden=False).select_related("author__avatar")


def get_rating_distribution(*, viewer: User, space_id: UUID) -> list[dict[str, int]]:
    """Return the number of visible reviews with each rating, highest rating first."""
    reviews = get_space_reviews(viewer=viewer, space_id=space_id)
    counts_by_rating = dict(reviews.values_list("rating").annotate(Count("rating")))
    return [
        {"rating": rating, "review_count": counts_by_rating.get(rating, 0)}
        for rating in range(MAX_RATING, MIN_RATING - 1, -1)
    ]


def get_booking_review(*, driver: User, booking_id: UUID) -> Review | None:
    """Return the driver's own review, also when staff have hidden it."""
    booking = get_booking(Booking.objects.filter(driver=driver), booking_id=booking_id)
    return Review.objects.filter(booking=booking).select_related("author__avatar").first()
