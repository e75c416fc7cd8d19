from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Q, QuerySet

from dvorik.bookings.availability import (
    AvailabilityCheck,
    build_availability_check,
    filter_available_spaces,
)
from dvorik.search.bounding_box import BoundingBox
from dvorik.search.time_zones import list_time_zones
from dvorik.spaces.models import Space, SpaceType
from dvorik.spaces.selectors import build_visibility_condition


class SearchFilters(NamedTuple):
    """`None` leaves a filter off. Code that reads these follows the rules of `CompiledQuery`."""

    boxes: tuple[BoundingBox, ...]
    availability: AvailabilityCheck | None = None
    covered: bool | None = None
    ev_charging: bool = False
    max_price_per_hour: int | None = None
    min_height_cm: int | None = None

    def build_condition(self) -> Q:
        """Return the condition of every filter except `availability`."""
        condition = Q(*(box.build_condition() for box in self.boxes), _connector=Q.OR)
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


def build_search_filters(
    *,
    bbox: BoundingBox,
    now: datetime,
    start: datetime | None = None,
    end: datetime | None = None,
    **options: Any,
) -> SearchFilters:
    """`options` are further fields of `SearchFilters`."""
    availability = None
    if start and end:
        time_zones = list_time_zones(bbox)
        availability = build_availability_check(
            time_zones=time_zones, start=start, end=end, now=now
        )
    return SearchFilters(boxes=bbox.split_at_antimeridian(), availability=availability, **options)


def find_spaces(*, viewer_id: UUID, filters: SearchFilters) -> QuerySet[Space]:
    is_visible = build_visibility_condition(viewer_id=viewer_id)
    spaces = Space.objects.filter(is_visible, filters.build_condition())
    if filters.availability is None:
        return spaces
    return filter_available_spaces(spaces=spaces, check=filters.availability)
