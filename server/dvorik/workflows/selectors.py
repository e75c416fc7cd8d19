from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.db.models import Q, QuerySet
from django.utils import timezone

from dvorik.bookings.models import CONFIRMED_STATUSES, UNFINISHED_STATUSES, Booking
from dvorik.bookings.selectors import select_summary_relations
from dvorik.spaces.models import Space


def get_confirmed_bookings(*, space: Space) -> QuerySet[Booking]:
    """Return the bookings of `space` that are paid or active now."""
    bookings = Booking.objects.filter(space=space, status__in=CONFIRMED_STATUSES)
    return bookings.filter_by_effective_status(CONFIRMED_STATUSES, now=timezone.now())


def get_bookings_within_dates(
    *, spaces: QuerySet[Space], first_date: date, last_date: date, now: datetime
) -> QuerySet[Booking]:
    """Return the unfinished bookings that touch the inclusive range in their space's time zone."""
    condition = Q()
    for time_zone in spaces.values_list("time_zone", flat=True).distinct():
        zone = ZoneInfo(time_zone)
        condition |= Q(
            space__time_zone=time_zone,
            start__lt=datetime.combine(last_date + timedelta(days=1), time.min, zone),
            end__gt=datetime.combine(first_date, time.min, zone),
        )
    bookings = Booking.objects.filter(condition, space__in=spaces)
    unfinished_bookings = bookings.filter_by_effective_status(UNFINISHED_STATUSES, now=now)
    return select_summary_relations(unfinished_bookings).order_by("start", "id")
