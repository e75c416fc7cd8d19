from typing import Any, Self

import psycopg

from config.settings.environment import env

CONNECTION_TIMEOUT_SECONDS = 10
PLANNER_SETTINGS = {
    # The default of 4 describes a spinning disk, and prefers table scans to the covering indexes.
    "random_page_cost": "1.1",
    # Starting workers or compiling a plan takes longer than running most of our queries.
    "max_parallel_workers_per_gather": "0",
    "jit": "off",
}
REPLACE_DEFAULT_SETTING = (
    "SELECT set_config(name, %s, false) FROM pg_settings WHERE name = %s AND source = 'default'"
)


class TunedConnection(psycopg.Connection):
    """Applies those of `PLANNER_SETTINGS` that the operator has not set. Needs `autocommit`.

    They follow the startup, because PgBouncer refuses the `options` startup parameter.
    """

    @classmethod
    def connect(cls, *args: Any, **kwargs: Any) -> Self:
        connection = super().connect(*args, **kwargs)
        for name, value in PLANNER_SETTINGS.items():
            connection.execute(REPLACE_DEFAULT_SETTING, [value, name])
        return connection


def build_database_settings(database_url: str) -> dict[str, Any]:
    """Return `DATABASES` for `database_url`. Celery workers set DATABASE_POOL_SIZE=0."""
    database = env.db_url_config(database_url)
    # The pool replaces a connection that was dropped while idle, instead of handing it out.
    database["CONN_HEALTH_CHECKS"] = True
    options = database.setdefault("OPTIONS", {})
    options.setdefault("connect_timeout", CONNECTION_TIMEOUT_SECONDS)
    if pool_size := env.int("DATABASE_POOL_SIZE", default=10):
        options["pool"] = {
            "min_size": 1,
            "max_size": pool_size,
            "connection_class": TunedConnection,
        }
    return {"default": database}
