"""The map's pins and clusters.

They are built directly in their wire format: serializing 300 pins costs more than querying them.
"""

import math
from typing import Any, TypedDict
from uuid import UUID

from django.contrib.postgres.aggregates import BoolOr
from django.db.models import Avg, Count, F, FloatField, Min, QuerySet, TextField
from django.db.models.functions import Cast, Collate, Floor

from dvorik.common.compiled_queries import CompiledQuery
from dvorik.search.bounding_box import BoundingBox
from dvorik.search.selectors import SearchFilters, find_spaces

MAX_PIN_COUNT = 300
# Approximate; the proportions give square cells on a phone in portrait orientation.
GRID_COLUMN_COUNT = 4
GRID_ROW_COUNT = 7
MIN_CELL_DEGREES = 1e-6
# About 0.1 m. Further digits only enlarge the response.
COORDINATE_DIGITS = 6
# Reading the ID as text saves building a UUID object and converting it back.
TEXT_ID = Cast("id", TextField())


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


def list_markers(*, viewer_id: UUID, filters: SearchFilters, bbox: BoundingBox) -> Markers:
    """Return a pin for each space found, or one marker per grid cell above `MAX_PIN_COUNT`."""
    first_rows = select_first_pins.fetch_rows(viewer_id=viewer_id, filters=filters)
    if len(first_rows) <= MAX_PIN_COUNT:
        return {"pins": [build_pin(*row) for row in first_rows], "clusters": []}

    cells = select_cells.fetch_rows(
        viewer_id=viewer_id,
        filters=filters,
        cell_width=calculate_cell_size(bbox.width / GRID_COLUMN_COUNT),
        cell_height=calculate_cell_size(bbox.height / GRID_ROW_COUNT),
    )
    markers: Markers = {"pins": [], "clusters": []}
    for space_count, space_id, lat, lon, *terms in cells:
        if space_count == 1:
            markers["pins"].append(build_pin(space_id, lat, lon, *terms))
        else:
            markers["clusters"].append(build_cluster(lat, lon, space_count))
    return markers


def build_pin(space_id: str, lat: float, lon: float, price_per_hour: int, ev_charging: bool) -> Pin:
    return {
        "id": space_id,
        "lat": round(lat, COORDINATE_DIGITS),
        "lon": round(lon, COORDINATE_DIGITS),
        "pricePerHour": price_per_hour,
        "evCharging": ev_charging,
    }


def build_cluster(lat: float, lon: float, space_count: int) -> Cluster:
    return {
        "lat": round(lat, COORDINATE_DIGITS),
        "lon": round(lon, COORDINATE_DIGITS),
        "spaceCount": space_count,
    }


def calculate_cell_size(degrees: float) -> float:
    """Round `degrees` to a power of two, so that the grid stays fixed while the map is panned."""
    return math.pow(2, round(math.log2(max(degrees, MIN_CELL_DEGREES))))


@CompiledQuery
def select_first_pins(*, viewer_id: UUID, filters: SearchFilters) -> QuerySet[Any, Any]:
    """Select the arguments of `build_pin()`, for up to one space more than `MAX_PIN_COUNT`."""
    spaces = find_spaces(viewer_id=viewer_id, filters=filters)
    rows = spaces.values_list(TEXT_ID, "lat", "lon", "price_per_hour", "ev_charging")
    return rows[: MAX_PIN_COUNT + 1]


@CompiledQuery
def select_cells(
    *, viewer_id: UUID, filters: SearchFilters, cell_width: float, cell_height: float
) -> QuerySet[Any, Any]:
    """Select each non-empty cell's space count, followed by the arguments of `build_pin()`.

    The position is the mean. For a cell with one space, each aggregate is that space's own value.
    """
    aggregates = {
        "space_count": Count("*"),
        "first_id": Min(Collate(TEXT_ID, "C")),
        "mean_lat": Avg("lat"),
        "mean_lon": Avg("lon"),
        "min_price": Min("price_per_hour"),
        "has_charger": BoolOr("ev_charging"),
    }
    cells = find_spaces(viewer_id=viewer_id, filters=filters).values(
        column=Floor(F("lon") / cell_width, output_field=FloatField()),
        row=Floor(F("lat") / cell_height, output_field=FloatField()),
    )
    return cells.annotate(**aggregates).values_list(*aggregates)
