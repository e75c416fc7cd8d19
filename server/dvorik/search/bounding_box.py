from typing import NamedTuple

from django.db.models import Q

from dvorik.places.geometry import Point


class BoundingBox(NamedTuple):
    """An area in degrees. A box whose `west` exceeds its `east` crosses the antimeridian."""

    west: float
    south: float
    east: float
    north: float

    @property
    def crosses_antimeridian(self) -> bool:
        return self.west > self.east

    @property
    def width(self) -> float:
        return self.east - self.west + (360 if self.crosses_antimeridian else 0)

    @property
    def height(self) -> float:
        return self.north - self.south

    @property
    def center(self) -> Point:
        lon = self.west + self.width / 2
        return Point(lat=self.south + self.height / 2, lon=lon - 360 if lon > 180 else lon)

    def split_at_antimeridian(self) -> tuple["BoundingBox", ...]:
        if self.crosses_antimeridian:
            return self._replace(east=180.0), self._replace(west=-180.0)
        return (self,)

    def build_condition(self) -> Q:
        """The box must not cross the antimeridian."""
        return Q(lat__range=(self.south, self.north), lon__range=(self.west, self.east))
