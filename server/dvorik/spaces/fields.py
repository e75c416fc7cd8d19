from typing import Any

from django.contrib.postgres.lookups import DataContains
from django.db import models
from psycopg.types.multirange import Int4Multirange


class IntegerMultirangeField(models.Field):  # type: ignore[type-arg]
    """A PostgreSQL `int4multirange`, with the `contains` lookup."""

    empty_strings_allowed = False

    def db_type(self, connection: Any) -> str:
        return "int4multirange"

    def get_prep_value(self, value: Any) -> Int4Multirange:
        return Int4Multirange(value)


IntegerMultirangeField.register_lookup(DataContains)
