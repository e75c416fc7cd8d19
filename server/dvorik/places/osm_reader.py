"""Streams the streets, addresses, stations and landmarks of an OpenStreetMap extract."""

from collections.abc import Iterator
from pathlib import Path
from statistics import fmean
from tempfile import TemporaryDirectory
from typing import NamedTuple

import osmium
from osmium.osm import Area, Node, TagList, Way

from dvorik.places.geometry import Point
from dvorik.places.models import PlaceKind

STREET_CLASSES = {
    *("motorway", "trunk", "primary", "secondary", "tertiary"),
    *("residential", "unclassified", "living_street", "pedestrian", "service"),
}
STATION_CLASSES = {"station", "halt"}
LANDMARK_TAGS = {
    "aeroway": {"aerodrome", "terminal"},
    "amenity": {
        *("arts_centre", "bus_station", "cinema", "conference_centre", "exhibition_centre"),
        *("hospital", "marketplace", "place_of_worship", "theatre", "university"),
    },
    "leisure": {"park", "sports_centre", "stadium"},
    "place": {"neighbourhood", "quarter", "square", "suburb"},
    "shop": {"mall"},
    "tourism": {"attraction", "gallery", "hotel", "museum", "theme_park", "zoo"},
}
NAME_KEYS = ["name", "name:ru", "name:en"]


class UnreadableExtractError(Exception):
    pass


class PlaceRecord(NamedTuple):
    """A house is a street record with a `house_number`."""

    kind: PlaceKind
    name: str
    house_number: str | None
    point: Point


def get_point(osm_object: object) -> Point | None:
    """Return a point of a line or the centre of an outline, or None outside the extract."""
    match osm_object:
        case Node():
            locations = [osm_object.location]
        case Way():
            locations = [node.location for node in osm_object.nodes]
        # A closed way arrives twice, as a way and as an area.
        case Area() if not osm_object.from_way():
            locations = [node.location for ring in osm_object.outer_rings() for node in ring]
        case _:
            return None
    points = [Point(location.lat, location.lon) for location in locations if location.valid()]
    if not points:
        return None
    if len(points) == 1 or points[0] != points[-1]:
        return points[len(points) // 2]
    corners = set(points)
    return Point(fmean(point.lat for point in corners), fmean(point.lon for point in corners))


def list_names(tags: TagList) -> Iterator[tuple[PlaceKind, str, str | None]]:
    """Yield the kind, name and house number of each place that `tags` describe."""
    house_number = tags.get("addr:housenumber")
    if house_number and (street_name := tags.get("addr:street") or tags.get("addr:place")):
        yield PlaceKind.STREET, street_name, house_number
    if "name" not in tags:
        return

    names = {tags[key] for key in NAME_KEYS if key in tags}
    if tags.get("highway") in STREET_CLASSES:
        yield PlaceKind.STREET, tags["name"], None
    elif tags.get("railway") in STATION_CLASSES:
        yield from ((PlaceKind.STATION, name, None) for name in names)
    elif any(tags.get(key) in values for key, values in LANDMARK_TAGS.items()):
        yield from ((PlaceKind.LANDMARK, name, None) for name in names)


def read_place_records(extract_file: Path) -> Iterator[PlaceRecord]:
    with TemporaryDirectory() as index_directory:
        # Node locations go to a file, so the heap does not grow with the extract.
        processor = (
            osmium.FileProcessor(extract_file)
            .with_locations(f"sparse_file_array,{index_directory}/locations")
            .with_areas(osmium.filter.KeyFilter("name", "addr:housenumber"))
            .with_filter(osmium.filter.KeyFilter("name", "addr:housenumber"))
        )
        try:
            for osm_object in processor:
                names = list(list_names(osm_object.tags))
                if names and (point := get_point(osm_object)):
                    yield from (PlaceRecord(*name, point) for name in names)
        except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
            raise UnreadableExtractError(
                f"{extract_file} is not a readable OpenStreetMap extract: {error}"
            ) from error
