import gzip
import sqlite3
from contextlib import closing

import pytest
from django.core.exceptions import ImproperlyConfigured

TILE = gzip.compress(b"tile")


@pytest.fixture(autouse=True)
def tiles_file(settings, tmp_path):
    settings.MAP_TILES_FILE = tmp_path / "city.mbtiles"
    with closing(sqlite3.connect(settings.MAP_TILES_FILE)) as connection, connection:
        connection.execute("CREATE TABLE metadata (name, value)")
        connection.execute("INSERT INTO metadata VALUES ('minzoom', '0'), ('maxzoom', '13')")
        connection.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
        connection.execute("INSERT INTO tiles VALUES (2, 1, 3, ?)", [TILE])
    return settings.MAP_TILES_FILE


def test_tile_rows_count_from_the_north(client):
    response = client.get("/map/tiles/2/1/0")

    assert (response.content, response["Content-Encoding"]) == (TILE, "gzip")


@pytest.mark.parametrize("coordinates", ["2/1/1", "29/999999999/999999999"])
def test_tile_without_data_is_empty(client, coordinates):
    assert client.get(f"/map/tiles/{coordinates}").status_code == 204


def test_missing_tiles_file_names_the_setting(client, tiles_file):
    tiles_file.unlink()

    with pytest.raises(ImproperlyConfigured, match="MAP_TILES_FILE"):
        client.get("/map/tiles/2/1/0")


def test_style_urls_use_the_requested_host(client):
    style = client.get("/map/styles/dark.json", headers={"host": "phone.test:8000"}).json()

    map_url = "http://phone.test:8000/map"
    assert style["sources"]["openmaptiles"]["tiles"] == [map_url + "/tiles/{z}/{x}/{y}"]
    assert style["glyphs"] == map_url + "/glyphs/{fontstack}/{range}.pbf"
    assert style["sprite"] == map_url + "/sprites/dark"


def test_style_has_the_zoom_range_of_the_tiles_file(client):
    source = client.get("/map/styles/light.json").json()["sources"]["openmaptiles"]

    assert (source["minzoom"], source["maxzoom"]) == (0, 13)


def test_style_credits_the_data_sources(client):
    source = client.get("/map/styles/light.json").json()["sources"]["openmaptiles"]

    assert "© OpenMapTiles" in source["attribution"]
    assert "© OpenStreetMap contributors" in source["attribution"]


@pytest.mark.parametrize("font", ["Nunito Bold", "Nunito ExtraBold"])
@pytest.mark.parametrize("glyph_range", ["0-255", "1024-1279", "8192-8447", "8448-8703"])
def test_fonts_have_glyphs_for_addresses_and_prices(client, font, glyph_range):
    assert len(client.get(f"/map/glyphs/{font}/{glyph_range}.pbf").content) > 1000


def test_glyph_range_that_the_font_lacks_is_empty(client):
    response = client.get("/map/glyphs/Nunito Bold/19968-20223.pbf")

    assert (response.status_code, response.content) == (200, b"")


@pytest.mark.parametrize("sprite", ["light", "light@2x", "dark", "dark@2x"])
@pytest.mark.parametrize("icon", ["pin", "pin-selected", "pin-offline"])
def test_price_pins_are_stretchable(client, sprite, icon):
    index = client.get(f"/map/sprites/{sprite}.json").json()

    assert {"stretchX", "content"} <= index[icon].keys()


@pytest.mark.parametrize(
    "path", ["styles/sepia.json", "glyphs/Arial/0-255.pbf", "glyphs/../0-255.pbf", "tiles/99/0/0"]
)
def test_unknown_map_file_is_not_found(client, path):
    assert client.get(f"/map/{path}").status_code == 404


@pytest.mark.parametrize(
    "path",
    ["styles/light.json", "tiles/2/1/0", "glyphs/Nunito Bold/0-255.pbf", "sprites/dark@2x.png"],
)
def test_unchanged_map_file_is_revalidated_without_a_body(client, path):
    etag = client.get(f"/map/{path}")["ETag"]

    response = client.get(f"/map/{path}", headers={"if-none-match": etag})

    assert (response.status_code, response["Cache-Control"]) == (304, "public, max-age=86400")
