from dataclasses import dataclass
from datetime import datetime

from dvorik.bookings.availability import is_space_available
from dvorik.bookings.periods import validate_booking_period
from dvorik.bookings.policies import get_free_cancellation_deadline
from dvorik.bookings.pricing import DAY, Price, calculate_space_price
from dvorik.spaces.models import Space


@dataclass(frozen=True)
class FullDayOffer:
    end: datetime
    total: int


@dataclass(frozen=True)
class Quote:
    price: Price
    is_available: bool
    free_cancellation_deadline: datetime | None
    full_day_offer: FullDayOffer | None


def build_quote(*, space: Space, start: datetime, end: datetime, now: datetime) -> Quote:
    validate_booking_period(start=start, end=end, now=now)
    price = calculate_space_price(space=space, start=start, end=end)
    return Quote(
        price=price,
        is_available=is_space_available(space=space, start=start, end=end, now=now),
        free_cancellation_deadline=get_free_cancellation_deadline(start=start, now=now),
        full_day_offer=find_full_day_offer(space=space, start=start, price=price, now=now),
    )


def find_full_day_offer(
    *, space: Space, start: datetime, price: Price, now: datetime
) -> FullDayOffer | None:
    """Return the period rounded up to full days, if it is available and costs less than `price`."""
    if price.price_per_day is None:
        return None
    end = start + (price.day_count + 1) * DAY
    total = calculate_space_price(space=space, start=start, end=end).total
    if total < price.total and is_space_available(space=space, start=start, end=end, now=now):
        return FullDayOffer(end=end, total=total)
    return None
