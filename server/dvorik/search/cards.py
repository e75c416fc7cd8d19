"""The summaries of spaces that the results list and the map's mini card show."""

import math
from collections.abc import Mapping
from datetime import timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from django.db.models import Expression, FloatField, QuerySet, Value
from django.db.models.functions import Least, Sqrt

from dvorik.bookings.pricing import calculate_price
from dvorik.common.errors import NotFoundError
from dvorik.places.geometry import METERS_PER_DEGREE, Point, SquaredDistance
from dvorik.spaces.models import Space
from dvorik.spaces.selectors import select_cover_thumbnail_key

MAX_CARD_COUNT = 100
CARD_COLUMNS = (
    "id",
    "title",
    "address",
    "lat",
    "lon",
    "type",
    "ev_charging",
    "instant_booking",
    "price_per_hour",
    "price_per_day",
    "rating_avg",
    "rating_count",
)

Card = dict[str, Any]


class SortOrder(StrEnum):
    DISTANCE = "distance"
    TOTAL = "total"
    RATING = "rating"


def list_cards(
    *, spaces: QuerySet[Space], origin: Point | None, duration: timedelta | None
) -> list[Card]:
    """Return the first `MAX_CARD_COUNT` of `spaces` as cards.

    `distance_meters` is None without `origin`, and `total` is None without `duration`.
    """
    rows = spaces.values(
        *CARD_COLUMNS,
        cover_thumbnail_key=select_cover_thumbnail_key(),
        distance_meters=build_distance_meters(origin) if origin else Value(None, FloatField()),
    )
    return [
        {**row, "total": calculate_total(card=row, duration=duration) if duration else None}
        for row in rows[:MAX_CARD_COUNT]
    ]


def calculate_total(*, card: Mapping[str, Any], duration: timedelta) -> int:
    return calculate_price(
        duration=duration,
        price_per_hour=card["price_per_hour"],
        price_per_day=card["price_per_day"],
    ).total


def get_card(
    *, spaces: QuerySet[Space], space_id: UUID, origin: Point | None, duration: timedelta | None
) -> Card:
    cards = list_cards(spaces=spaces.filter(id=space_id), origin=origin, duration=duration)
    if not cards:
        raise NotFoundError(f"space_id={space_id} does not exist for the caller")
    return cards[0]


def build_distance_meters(origin: Point) -> Expression:
    """Measure both ways around the globe, for spaces across the antimeridian from `origin`."""
    wrapped_origin = origin._replace(lon=origin.lon - math.copysign(360, origin.lon))
    squared_distance = Least(SquaredDistance(origin), SquaredDistance(wrapped_origin))
    return Sqrt(squared_distance) * METERS_PER_DEGREE


def order_by_distance(*, spaces: QuerySet[Space], origin: Point) -> QuerySet[Space]:
    return spaces.order_by(build_distance_meters(origin), "id")


def sort_cards(*, cards: list[Card], order: SortOrder) -> list[Card]:
    """Reorder `cards`, which are nearest first. Ties keep that order."""
    match order:
        case SortOrder.DISTANCE:
            return cards
        case SortOrder.TOTAL:
            return sorted(cards, key=lambda card: card["total"] or card["price_per_hour"])
        case SortOrder.RATING:
            return sorted(cards, key=lambda card: (-card["rating_avg"], -card["rating_count"]))
