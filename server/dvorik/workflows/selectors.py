from django.db.models import QuerySet
from django.utils import timezone

from dvorik.bookings.models import CONFIRMED_STATUSES, Booking
from dvorik.spaces.models import Space


def get_confirmed_bookings(*, space: Space) -> QuerySet[Booking]:
    """Return the bookings of `space` that are paid or active now."""
    bookings = Booking.objects.filter(space=space, status__in=CONFIRMED_STATUSES)
    return bookings.filter_by_effective_status(CONFIRMED_STATUSES, now=timezone.now())
