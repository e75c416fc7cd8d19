"""The map's pins and clusters.

They are built directly in their wire format: serializing 300 pins costs more than querying them.
"""

import math
from typing import TypedDict

from django.db.models import Avg, Count, F, Q, QuerySet, TextField
from django.db.models.functions import Cast, Floor

from dvorik.search.bounding_box import BoundingBox
from dvorik.spaces.models import Space

MAX_PIN_COUNT = 300
# Approximate; the proportions give square cells on a phone in portrait orientation.
GRID_COLUMN_COUNT = 4
GRID_ROW_COUNT = 7
MIN_CELL_DEGREES = 1e-6
# About 0.1 m. Further digits only enlarge the response.
COORDINATE_DIGITS = 6


class Pin(TypedDict):
    id: str
    lat: float
    lon: float
    pricePerHour: int
    evCharging: bool


class Cluster(TypedDict):
    lat: float
    lon: float
    spaceCount: int


class Markers(TypedDict):
    pins: list[Pin]
    clusters: list[Cluster]


def list_markers(*, spaces: QuerySet[Space], bbox: BoundingBox) -> Markers:
    """Return a pin for each of `spaces`, or one marker per grid cell above `MAX_PIN_COUNT`."""
    pins = list_pins(spaces=spaces, limit=MAX_PIN_COUNT + 1)
    if len(pins) <= MAX_PIN_COUNT:
        return {"pins": pins, "clusters": []}

    cells = group_into_cells(spaces=spaces, bbox=bbox)
    # The mean position of a cell with one space is exactly that space's position.
    single_space_conditions = [Q(lat=lat, lon=lon) for lat, lon, count in cells if count == 1]
    single_spaces = (
        spaces.filter(Q(*single_space_conditions, _connector=Q.OR))
        if single_space_conditions
        else spaces.none()
    )
    return {
        "pins": list_pins(spaces=single_spaces, limit=MAX_PIN_COUNT),
        "clusters": [
            {
                "lat": round(lat, COORDINATE_DIGITS),
                "lon": round(lon, COORDINATE_DIGITS),
                "spaceCount": space_count,
            }
            for lat, lon, space_count in cells
            if space_count > 1
        ],
    }


def list_pins(*, spaces: QuerySet[Space], limit: int) -> list[Pin]:
    # Reading the ID as text saves building a UUID object and converting it back.
    rows = spaces.values_list(
        Cast("id", TextField()), "lat", "lon", "price_per_hour", "ev_charging"
    )
    return [
        {
            "id": space_id,
            "lat": round(lat, COORDINATE_DIGITS),
            "lon": round(lon, COORDINATE_DIGITS),
            "pricePerHour": price_per_hour,
            "evCharging": ev_charging,
        }
        for space_id, lat, lon, price_per_hour, ev_charging in rows[:limit]
    ]


def calculate_cell_size(degrees: float) -> float:
    """Round `degrees` to a power of two, so that the grid stays fixed while the map is panned."""
    return math.pow(2, round(math.log2(max(degrees, MIN_CELL_DEGREES))))


def group_into_cells(
    *, spaces: QuerySet[Space], bbox: BoundingBox
) -> list[tuple[float, float, int]]:
    """Return the mean latitude, mean longitude and space count of each non-empty grid cell."""
    cells = spaces.values(
        column=Floor(F("lon") / calculate_cell_size(bbox.width / GRID_COLUMN_COUNT)),
        row=Floor(F("lat") / calculate_cell_size(bbox.height / GRID_ROW_COUNT)),
    ).annotate(mean_lat=Avg("lat"), mean_lon=Avg("lon"), space_count=Count("*"))
    return list(cells.values_list("mean_lat", "mean_lon", "space_count"))
