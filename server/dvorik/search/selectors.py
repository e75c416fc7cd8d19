from dataclasses import dataclass
from datetime import datetime

from django.db.models import Q, QuerySet

from dvorik.accounts.models import User
from dvorik.bookings.availability import filter_available_spaces
from dvorik.search.bounding_box import BoundingBox
from dvorik.search.time_zones import list_time_zones
from dvorik.spaces.models import Space, SpaceType
from dvorik.spaces.selectors import get_visible_spaces


@dataclass(frozen=True)
class SearchFilters:
    """`None` leaves a filter off. The period must have passed `validate_booking_period()`."""

    bbox: BoundingBox
    start: datetime | None = None
    end: datetime | None = None
    covered: bool | None = None
    ev_charging: bool = False
    max_price_per_hour: int | None = None
    min_height_cm: int | None = None

    def build_condition(self) -> Q:
        """Return the condition of every filter except the period."""
        condition = self.bbox.build_condition()
        if self.covered is not None:
            is_open_air = Q(type=SpaceType.OPEN)
            condition &= ~is_open_air if self.covered else is_open_air
        if self.ev_charging:
            condition &= Q(ev_charging=True)
        if self.max_price_per_hour is not None:
            condition &= Q(price_per_hour__lte=self.max_price_per_hour)
        if self.min_height_cm is not None:
            condition &= Q(max_height_cm__gte=self.min_height_cm) | Q(max_height_cm=None)
        return condition


def find_spaces(*, viewer: User, filters: SearchFilters, now: datetime) -> QuerySet[Space]:
    spaces = get_visible_spaces(viewer=viewer).filter(filters.build_condition())
    if filters.start is None or filters.end is None:
        return spaces
    return filter_available_spaces(
        spaces=spaces,
        time_zones=list_time_zones(filters.bbox),
        start=filters.start,
        end=filters.end,
        now=now,
    )
