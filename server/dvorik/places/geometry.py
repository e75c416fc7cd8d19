import math
from typing import NamedTuple

from django.db.models import Expression, F

METERS_PER_DEGREE = 111_320


class Point(NamedTuple):
    lat: float
    lon: float

    @property
    def lon_scale(self) -> float:
        """The length of a degree of longitude here, in degrees of latitude."""
        return math.cos(math.radians(self.lat))


def build_squared_distance(origin: Point) -> Expression:
    """Return a row's squared distance from `origin`, in degrees of latitude, within one city."""
    north = F("lat") - origin.lat
    east = (F("lon") - origin.lon) * origin.lon_scale
    return north * north + east * east
