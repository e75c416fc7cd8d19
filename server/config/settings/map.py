from config.settings.environment import env

DEFAULT_CITY = {
    "name": env.str("DEFAULT_CITY_NAME", default="Astana"),
    "lat": env.float("DEFAULT_CITY_LAT", default=51.1605),
    "lon": env.float("DEFAULT_CITY_LON", default=71.4300),
}
