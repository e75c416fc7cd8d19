import math
from typing import Any, NamedTuple

from django.db.models import FloatField, Func

METERS_PER_DEGREE = 111_320


class Point(NamedTuple):
    lat: float
    lon: float

    @property
    def lon_scale(self) -> float:
        """The length of a degree of longitude here, in degrees of latitude."""
        return math.cos(math.radians(self.lat))


class SquaredDistance(Func):
    """A row's squared distance from `origin`, in degrees of latitude, within one city.

    Django resolves this one node several times faster than the same formula built from `F()`.
    """

    output_field = FloatField()

    def __init__(self, origin: Point) -> None:
        super().__init__("lat", "lon")
        self.origin = origin

    def as_sql(self, compiler: Any, *args: Any, **kwargs: Any) -> tuple[str, list[Any]]:
        lat, lon = (compiler.compile(column)[0] for column in self.get_source_expressions())
        north, east = f"({lat} - %s)", f"(({lon} - %s) * %s)"
        parameters = [self.origin.lat] * 2 + [self.origin.lon, self.origin.lon_scale] * 2
        return f"({north} * {north} + {east} * {east})", parameters
