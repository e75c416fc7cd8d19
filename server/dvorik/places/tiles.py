"""Reads the MBTiles file that `settings.MAP_TILES_FILE` names."""

import sqlite3
from contextlib import closing
from typing import Any

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured


def query_tiles_file(statement: str, *parameters: int) -> list[Any]:
    # One connection per query lets an operator replace the file while the server runs.
    uri = f"{settings.MAP_TILES_FILE.as_uri()}?mode=ro&immutable=1"
    try:
        with closing(sqlite3.connect(uri, uri=True)) as connection:
            return connection.execute(statement, parameters).fetchall()
    except sqlite3.DatabaseError as error:
        raise ImproperlyConfigured(
            f"MAP_TILES_FILE={settings.MAP_TILES_FILE} is not a readable MBTiles file: {error}"
        ) from error


def read_zoom_range() -> dict[str, int]:
    """Return `minzoom` and `maxzoom`. Clients enlarge the tiles of `maxzoom` beyond it."""
    rows = query_tiles_file("SELECT name, value FROM metadata WHERE name IN ('minzoom', 'maxzoom')")
    return {name: int(value) for name, value in rows}


def read_tile(*, zoom: int, x: int, y: int) -> bytes | None:
    """Return the gzipped tile, or None where the file has no data."""
    # URLs count rows from the north and MBTiles from the south.
    row = 2**zoom - 1 - y
    rows = query_tiles_file(
        "SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
        zoom,
        x,
        row,
    )
    return rows[0][0] if rows else None
