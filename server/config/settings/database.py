from typing import Any

from config.settings.environment import env

CONNECTION_TIMEOUT_SECONDS = 10


def build_database_settings(database_url: str) -> dict[str, Any]:
    """Return `DATABASES` for `database_url`. Celery workers set DATABASE_POOL_SIZE=0."""
    database = env.db_url_config(database_url)
    # The pool replaces a connection that was dropped while idle, instead of handing it out.
    database["CONN_HEALTH_CHECKS"] = True
    options = database.setdefault("OPTIONS", {})
    options.setdefault("connect_timeout", CONNECTION_TIMEOUT_SECONDS)
    if pool_size := env.int("DATABASE_POOL_SIZE", default=10):
        options["pool"] = {"min_size": 1, "max_size": pool_size}
    return {"default": database}
