from collections.abc import Sequence
from typing import Any

from django.core import checks
from django.db import connection


def check_cyrillic_trigrams(
    *, databases: Sequence[str] | None = None, **kwargs: Any
) -> list[checks.Error]:
    """Report a database whose locale makes pg_trgm ignore Cyrillic letters."""
    if not databases:
        return []
    with connection.cursor() as cursor:
        cursor.execute("SELECT FROM pg_extension WHERE extname = 'pg_trgm'")
        if not cursor.rowcount:
            return []
        cursor.execute("SELECT show_trgm('Тверская')")
        (trigrams,) = cursor.fetchone()
    if trigrams:
        return []
    return [
        checks.Error(
            "show_trgm('Тверская') returned no trigrams: the database's LC_CTYPE is not UTF-8.",
            hint="CREATE DATABASE ... TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C.UTF-8'",
            id="common.E001",
        )
    ]
