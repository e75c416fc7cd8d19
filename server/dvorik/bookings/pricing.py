import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from dvorik.spaces.models import Space

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@dataclass(frozen=True)
class Price:
    """A total and its breakdown, in kopecks."""

    day_count: int
    price_per_day: int | None
    hour_count: int
    price_per_hour: int

    @property
    def total(self) -> int:
        return self.day_count * (self.price_per_day or 0) + self.hour_count * self.price_per_hour


def calculate_price(
    *, duration: timedelta, price_per_hour: int, price_per_day: int | None
) -> Price:
    """Charge full days at `price_per_day`, when set, and the remainder in hours, rounded up."""
    day_count = 0 if price_per_day is None else duration // DAY
    return Price(
        day_count=day_count,
        price_per_day=price_per_day,
        hour_count=math.ceil((duration - day_count * DAY) / HOUR),
        price_per_hour=price_per_hour,
    )


def calculate_space_price(*, space: Space, start: datetime, end: datetime) -> Price:
    return calculate_price(
        duration=end - start, price_per_hour=space.price_per_hour, price_per_day=space.price_per_day
    )
