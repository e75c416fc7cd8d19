"""What other owners charge for comparable spaces near a point."""

from dataclasses import dataclass
from statistics import quantiles

from django.db.models import Q

from dvorik.accounts.models import User
from dvorik.places.geometry import METERS_PER_DEGREE, Point, SquaredDistance
from dvorik.spaces.models import SpaceType
from dvorik.spaces.selectors import get_visible_spaces

RADIUS_DEGREES = 1_500 / METERS_PER_DEGREE
MIN_SPACE_COUNT = 5
MAX_SPACE_COUNT = 50


@dataclass(frozen=True)
class PriceRange:
    low: int
    high: int
    space_count: int


@dataclass(frozen=True)
class TypicalPrices:
    price_per_hour: PriceRange | None
    price_per_day: PriceRange | None


def calculate_price_range(prices: list[int]) -> PriceRange | None:
    """Return the interquartile range in kopecks, rounded to rubles, or None for too few prices."""
    if len(prices) < MIN_SPACE_COUNT:
        return None
    low, _, high = (int(round(price, -2)) for price in quantiles(prices, method="inclusive"))
    return PriceRange(low=low, high=high, space_count=len(prices))


def find_typical_prices(*, owner: User, origin: Point, space_type: str) -> TypicalPrices:
    """Compare an open-air space with open-air ones, and any other type with those under a roof."""
    is_open_air = Q(type=SpaceType.OPEN)
    lon_radius = RADIUS_DEGREES / origin.lon_scale
    prices = list(
        get_visible_spaces(viewer=owner)
        .exclude(owner=owner)
        .alias(squared_distance=SquaredDistance(origin))
        .filter(
            is_open_air if space_type == SpaceType.OPEN else ~is_open_air,
            lat__range=(origin.lat - RADIUS_DEGREES, origin.lat + RADIUS_DEGREES),
            lon__range=(origin.lon - lon_radius, origin.lon + lon_radius),
            squared_distance__lte=RADIUS_DEGREES**2,
        )
        .order_by("squared_distance")
        .values_list("price_per_hour", "price_per_day")[:MAX_SPACE_COUNT]
    )
    return TypicalPrices(
        price_per_hour=calculate_price_range([hourly for hourly, _ in prices]),
        price_per_day=calculate_price_range([daily for _, daily in prices if daily is not None]),
    )
