import gzip

import mapbox_vector_tile
import pytest

from dvorik.staff import map_drawing

# The centre of tile 14/8192/8191, which lies north-east of latitude 0 and longitude 0.
TILE_CENTER = {"lat": 0.0109863, "lon": 0.0109863}
LAYERS = {
    "building": [("POLYGON((2048 2048, 2068 2048, 2068 2068, 2048 2048))", {})],
    "transportation_name": [("LINESTRING(0 2100, 4096 2100)", {"name": "<b>Abay</b>"})],
    "housenumber": [
        ("POINT(2048 1948)", {"housenumber": "7"}),
        ("POINT(2049 1948)", {"housenumber": "9"}),
    ],
}


@pytest.fixture(autouse=True)
def use_single_tile(monkeypatch):
    layers = [
        {"name": name, "features": [{"geometry": wkt, "properties": tags} for wkt, tags in rows]}
        for name, rows in LAYERS.items()
    ]
    tile = mapbox_vector_tile.encode(layers, default_options={"y_coord_down": True})
    tiles = {(14, 8192, 8191): gzip.compress(tile)}
    monkeypatch.setattr(map_drawing, "read_zoom_range", lambda: {"maxzoom": 14})
    monkeypatch.setattr(map_drawing, "read_tile", lambda zoom, x, y: tiles.get((zoom, x, y)))


def test_feature_at_the_pin_is_drawn_at_the_centre_of_the_viewport():
    (building,) = map_drawing.draw_map(**TILE_CENTER, zoom=16).shapes

    assert "360.0,200.0" in building.path


def test_label_that_overlaps_an_earlier_one_is_left_out():
    labels = map_drawing.draw_map(**TILE_CENTER, zoom=16).labels

    assert [label.text for label in labels] == ["<b>Abay</b>", "7"]


def test_street_name_is_shown_as_text(console):
    response = console.get("/staff/map", {**TILE_CENTER, "zoom": 16})

    assert "&lt;b&gt;Abay&lt;/b&gt;" in response.text


@pytest.mark.parametrize(("lat", "lon"), [(55.75, 37.61), (90, 180), (-90, -180)])
def test_point_outside_the_tiles_says_that_the_map_has_no_data(console, lat, lon):
    response = console.get("/staff/map", {"lat": lat, "lon": lon, "zoom": 16})

    assert "Our map has no data here" in response.text


@pytest.mark.parametrize("parameter", [{"lat": "nan"}, {"lon": "181"}, {"zoom": "1"}])
def test_invalid_viewport_is_refused(console, parameter):
    assert console.get("/staff/map", {**TILE_CENTER, "zoom": 16, **parameter}).status_code == 400
