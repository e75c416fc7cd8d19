from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import Avg, Count, OuterRef, Subquery
from django.db.models.functions import Coalesce
from django.utils import timezone
from django.utils.text import format_lazy
from django.utils.translation import gettext_lazy

from dvorik.accounts.authentication import require_active_user
from dvorik.accounts.locks import lock_users
from dvorik.accounts.models import User
from dvorik.bookings.models import Booking, BookingStatus
from dvorik.bookings.selectors import get_booking
from dvorik.notifications.services import create_notification
from dvorik.reviews.errors import AlreadyReviewedError, BookingNotCompletedError
from dvorik.reviews.models import Review
from dvorik.spaces.models import Space


@transaction.atomic
def create_review(*, author: User, booking_id: UUID, rating: int, text: str = "") -> Review:
    bookings = Booking.objects.filter(driver=author).annotate_effective_status(now=timezone.now())
    booking = get_booking(bookings.select_related("space"), booking_id=booking_id)
    users = lock_users(author.id, booking.owner_id)
    require_active_user(user=users[author.id])
    if booking.effective_status != BookingStatus.COMPLETED:
        raise BookingNotCompletedError(
            f"booking_id={booking_id} has status={booking.effective_status}"
        )
    if Review.objects.filter(booking=booking).exists():
        raise AlreadyReviewedError(f"booking_id={booking_id} already has a review")

    review = Review.objects.create(
        booking=booking, author=author, space=booking.space, rating=rating, text=text
    )
    update_ratings(space_ids=[booking.space_id])
    create_notification(
        user=users[booking.owner_id],
        title=format_lazy(gettext_lazy("New review: {rating} out of 5"), rating=rating),
        body=booking.space.title,
        link=f"dvorik://spaces/{booking.space_id}",
    )
    return review


@transaction.atomic
def hide_review(*, review: Review) -> None:
    """Remove the review from its space's list and from both ratings."""
    lock_users(review.space.owner_id)
    review.hidden = True
    review.save(update_fields=["hidden"])
    update_ratings(space_ids=[review.space_id])


def update_ratings(*, space_ids: Collection[UUID]) -> None:
    """Recalculate the rating columns of the spaces and of their owners.

    Needs the lock on each owner: without it, two transactions each miss the other's review.
    """
    spaces = Space.objects.filter(id__in=space_ids)
    spaces.update(**build_rating_columns(group_field="space_id"))
    owners = User.objects.filter(id__in=spaces.values("owner_id"))
    owners.update(**build_rating_columns(group_field="space__owner_id"))


def build_rating_columns(*, group_field: str) -> dict[str, Coalesce]:
    """Aggregate the visible reviews whose `group_field` equals the ID of the updated row."""
    reviews = Review.objects.filter(hidden=False, **{group_field: OuterRef("id")})
    totals = reviews.values(group_field).annotate(average=Avg("rating"), count=Count("rating"))
    return {
        "rating_avg": Coalesce(Subquery(totals.values("average")), 0.0),
        "rating_count": Coalesce(Subquery(totals.values("count")), 0),
    }
