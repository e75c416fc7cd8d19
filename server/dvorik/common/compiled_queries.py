"""Subqueries that the ORM compiles once per process, for the hottest request paths.

Building and compiling the map's subqueries takes Django longer than PostgreSQL takes to run them.
Only the SQL text is kept; every use runs it.
"""

from collections.abc import Callable
from functools import cached_property
from inspect import signature
from typing import Any

from django.db.models import Expression, QuerySet
from django.db.models.expressions import RawSQL


class Placeholder(Expression):
    """Stands in a queryset for the value that `CompiledQuery.bind()` receives as `name`."""

    def __init__(self, name: str) -> None:
        super().__init__()
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        return "%s", [self]


class CompiledQuery:
    """Wraps a function that builds a queryset. It may use its arguments only as lookup values."""

    def __init__(self, build_queryset: Callable[..., QuerySet[Any, Any]]) -> None:
        self.build_queryset = build_queryset

    @cached_property
    def statement(self) -> tuple[str, tuple[Any, ...]]:
        names = signature(self.build_queryset).parameters
        queryset = self.build_queryset(**{name: Placeholder(name) for name in names})
        return queryset.query.sql_with_params()

    def bind(self, **values: object) -> RawSQL:
        sql, parameters = self.statement
        return RawSQL(
            sql,
            [values[item.name] if isinstance(item, Placeholder) else item for item in parameters],
        )
