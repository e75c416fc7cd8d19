from typing import Any

from config.settings.environment import env


def build_database_settings(database_url: str) -> dict[str, Any]:
    """Return `DATABASES` for `database_url`. Celery workers set DATABASE_POOL_SIZE=0."""
    database = env.db_url_config(database_url)
    pool_size = env.int("DATABASE_POOL_SIZE", default=10)
    if pool_size:
        database.setdefault("OPTIONS", {})["pool"] = {"min_size": 1, "max_size": pool_size}
    return {"default": database}
