"""Converts the vector tiles around a point to SVG paths, so the console needs no map script."""

import gzip
import math
from collections import defaultdict
from collections.abc import Iterator
from itertools import product
from typing import Any, NamedTuple

import mapbox_vector_tile
import shapely
from shapely.affinity import affine_transform, rotate

from dvorik.places.tiles import read_tile, read_zoom_range

WIDTH, HEIGHT = 720, 400
VIEWPORT = shapely.box(0, 0, WIDTH, HEIGHT)
TILE_SIZE = 512
MIN_HOUSE_NUMBER_ZOOM = 16
# Approximate label metrics in pixels, for skipping the labels that don't fit or would overlap.
CHARACTER_WIDTH, LINE_HEIGHT = 7, 14

# OpenMapTiles layers, in drawing order.
SHAPE_LAYERS = ["landcover", "water", "waterway", "building", "transportation"]
LABEL_LAYERS = ["transportation_name", "housenumber"]


class Feature(NamedTuple):
    layer: str
    properties: dict[str, Any]
    # In viewport pixels.
    geometry: shapely.Geometry


class MapShape(NamedTuple):
    layer: str
    feature_class: str
    path: str


class MapLabel(NamedTuple):
    text: str
    x: float
    y: float
    angle: float


class MapDrawing(NamedTuple):
    shapes: list[MapShape]
    labels: list[MapLabel]


def draw_map(*, lat: float, lon: float, zoom: int) -> MapDrawing:
    """Return the `WIDTH` by `HEIGHT` viewport centred on `lat` and `lon`."""
    features = list(read_features(lat=lat, lon=lon, zoom=zoom))
    labels = build_street_labels(features)
    if zoom >= MIN_HOUSE_NUMBER_ZOOM:
        labels += build_house_labels(features)
    return MapDrawing(build_shapes(features), remove_overlapping_labels(labels))


def read_features(*, lat: float, lon: float, zoom: int) -> Iterator[Feature]:
    world_size = TILE_SIZE * 2**zoom
    left = world_size * (lon + 180) / 360 - WIDTH / 2
    top = world_size * (1 - math.asinh(math.tan(math.radians(lat))) / math.pi) / 2 - HEIGHT / 2
    tile_zoom = min(zoom, read_zoom_range()["maxzoom"])
    tile_size = world_size / 2**tile_zoom
    columns = range(int(left // tile_size), int((left + WIDTH) // tile_size) + 1)
    rows = range(int(top // tile_size), int((top + HEIGHT) // tile_size) + 1)
    for x, y in product(columns, rows):
        if tile := read_tile(zoom=tile_zoom, x=x, y=y):
            offset = (x * tile_size - left, y * tile_size - top)
            yield from decode_tile(tile, tile_size=tile_size, offset=offset)


def decode_tile(tile: bytes, *, tile_size: float, offset: tuple[float, float]) -> Iterator[Feature]:
    layers = mapbox_vector_tile.decode(
        gzip.decompress(tile), default_options={"y_coord_down": True}
    )
    for name in layers.keys() & {*SHAPE_LAYERS, *LABEL_LAYERS}:
        scale = tile_size / layers[name]["extent"]
        for feature in layers[name]["features"]:
            geometry = shapely.geometry.shape(feature["geometry"])
            geometry = affine_transform(geometry, [scale, 0, 0, scale, *offset])
            if geometry.envelope.intersects(VIEWPORT):
                yield Feature(name, feature["properties"], geometry)


def build_shapes(features: list[Feature]) -> list[MapShape]:
    """Return one path for each layer and feature class."""
    paths: dict[tuple[str, str], str] = defaultdict(str)
    for layer, properties, geometry in features:
        if layer in SHAPE_LAYERS:
            paths[layer, properties.get("class", "")] += build_path(geometry)
    shapes = [MapShape(*key, path) for key, path in paths.items()]
    return sorted(shapes, key=lambda shape: SHAPE_LAYERS.index(shape.layer))


def build_path(geometry: shapely.Geometry) -> str:
    parts = shapely.get_parts(geometry)
    lines = shapely.get_rings(parts) if shapely.get_dimensions(geometry) == 2 else parts
    return "".join("M" + " ".join(f"{x:.1f},{y:.1f}" for x, y in line.coords) for line in lines)


def build_street_labels(features: list[Feature]) -> list[MapLabel]:
    """Label each street in the middle of each visible line that its name fits on."""
    lines_by_name = defaultdict(list)
    for layer, properties, geometry in features:
        if layer == "transportation_name" and properties.get("name"):
            visible_lines = shapely.clip_by_rect(geometry, 0, 0, WIDTH, HEIGHT)
            lines_by_name[properties["name"]].append(visible_lines)

    labels = []
    for name, lines in lines_by_name.items():
        for line in shapely.get_parts(shapely.line_merge(shapely.union_all(lines))):
            half_width = len(name) * CHARACTER_WIDTH / 2
            if line.length >= 2 * half_width:
                start = line.interpolate(line.length / 2 - half_width)
                end = line.interpolate(line.length / 2 + half_width)
                angle = math.degrees(math.atan2(end.y - start.y, end.x - start.x))
                upright_angle = (angle + 90) % 180 - 90
                x, y = (start.x + end.x) / 2, (start.y + end.y) / 2
                labels.append(MapLabel(name, x, y, upright_angle))
    return labels


def build_house_labels(features: list[Feature]) -> list[MapLabel]:
    return [
        MapLabel(str(properties["housenumber"]), geometry.centroid.x, geometry.centroid.y, 0)
        for layer, properties, geometry in features
        if layer == "housenumber" and "housenumber" in properties
    ]


def remove_overlapping_labels(labels: list[MapLabel]) -> list[MapLabel]:
    """Keep each label that overlaps no earlier one."""
    kept_labels = []
    kept_boxes: list[shapely.Geometry] = []
    for label in labels:
        half_width, half_height = len(label.text) * CHARACTER_WIDTH / 2, LINE_HEIGHT / 2
        box = shapely.box(
            label.x - half_width, label.y - half_height, label.x + half_width, label.y + half_height
        )
        box = rotate(box, label.angle)
        if not shapely.intersects(box, kept_boxes).any():
            kept_labels.append(label)
            kept_boxes.append(box)
    return kept_labels
