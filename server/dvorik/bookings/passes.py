from datetime import datetime

from django.db.models import Prefetch

from dvorik.accounts.models import User
from dvorik.bookings.models import CONFIRMED_STATUSES, BookingQuerySet, BookingStatus
from dvorik.bookings.policies import ACCESS_GRACE_PERIOD
from dvorik.bookings.selectors import select_summary_relations
from dvorik.spaces.models import SpacePhoto

# The app stores the list as one AsyncStorage entry, which Android cannot read near 2 MB.
# With every text at its maximum length, this many passes take about 1 MB.
MAX_PASS_COUNT = 50


def get_passes(*, driver: User, now: datetime) -> BookingQuerySet:
    """Return the earliest bookings whose access instruction `driver` may see at `now`."""
    bookings = driver.driver_bookings.filter(
        status__in=(*CONFIRMED_STATUSES, BookingStatus.COMPLETED),
        end__gt=now - ACCESS_GRACE_PERIOD,
    ).annotate_effective_status(now=now)
    photos = Prefetch("space__photos", SpacePhoto.objects.select_related("upload"))
    passes = select_summary_relations(bookings).prefetch_related(photos)
    return passes.order_by("start", "id")[:MAX_PASS_COUNT]
