"""Queries that the ORM compiles once per process, for the hottest request paths.

Building and compiling the map's queries takes Django longer than PostgreSQL takes to run them.
Only the SQL text is kept; every use runs it.
"""

from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache
from typing import Any, Generic, ParamSpec

from django.core.exceptions import EmptyResultSet
from django.db import connection
from django.db.models import Expression, QuerySet
from django.db.models.expressions import RawSQL

MAX_STATEMENT_COUNT = 512

Arguments = ParamSpec("Arguments")
QuerySetBuilder = Callable[..., QuerySet[Any, Any]]


@dataclass(frozen=True)
class Placeholder:
    """Stands in a queryset for the value at `index`."""

    index: int

    def resolve_expression(self, *args: Any, **kwargs: Any) -> Expression:
        return RawSQL("%s", [self])

    def __bool__(self) -> bool:
        raise TypeError(f"The value at index={self.index} is unknown while its query is compiled")


def extract_values(argument: Any, values: list[object]) -> Any:
    """Return `argument` with a `Placeholder` for each value, which is appended to `values`."""
    if argument is None or isinstance(argument, bool):
        return argument
    if isinstance(argument, tuple):
        items = [extract_values(item, values) for item in argument]
        return argument._make(items) if hasattr(argument, "_make") else tuple(items)
    values.append(argument)
    return Placeholder(len(values) - 1)


@lru_cache(maxsize=MAX_STATEMENT_COUNT)
def compile_statement(
    build_queryset: QuerySetBuilder, /, **arguments: Any
) -> tuple[str, tuple[Any, ...]]:
    return build_queryset(**arguments).query.sql_with_params()


class CompiledQuery(Generic[Arguments]):
    """Wraps a function that builds a queryset from keyword arguments.

    The function runs once for each shape of its arguments. It may branch on None, on booleans and
    on the length of tuples, including named ones. Every other value reaches it as a `Placeholder`,
    which it may only pass to the ORM, and reaches psycopg without a field's conversion.
    """

    def __init__(self, build_queryset: Callable[Arguments, QuerySet[Any, Any]]) -> None:
        self.build_queryset: QuerySetBuilder = build_queryset

    def build_statement(self, arguments: dict[str, Any]) -> tuple[str, list[Any]]:
        values: list[object] = []
        shape = {name: extract_values(argument, values) for name, argument in arguments.items()}
        sql, parameters = compile_statement(self.build_queryset, **shape)
        return sql, [
            values[item.index] if isinstance(item, Placeholder) else item for item in parameters
        ]

    def bind(self, *args: Arguments.args, **kwargs: Arguments.kwargs) -> RawSQL:
        """Return the query as a subquery."""
        return RawSQL(*self.build_statement(kwargs))

    def fetch_rows(
        self, *args: Arguments.args, **kwargs: Arguments.kwargs
    ) -> list[tuple[Any, ...]]:
        try:
            sql, parameters = self.build_statement(kwargs)
        except EmptyResultSet:
            return []
        with connection.cursor() as cursor:
            cursor.execute(sql, parameters)
            return list(cursor.fetchall())
