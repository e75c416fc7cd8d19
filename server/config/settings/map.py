from typing import Any

from config.settings.environment import BASE_DIR, env

DEFAULT_CITY: dict[str, Any] = {
    "name": env.str("DEFAULT_CITY_NAME", default="Astana"),
    "lat": env.float("DEFAULT_CITY_LAT", default=51.1605),
    "lon": env.float("DEFAULT_CITY_LON", default=71.4300),
}

# Gzipped vector tiles in the OpenMapTiles schema. A relative path starts at server/.
MAP_TILES_FILE = BASE_DIR / env.str("MAP_TILES_FILE", default="data/map.mbtiles")
