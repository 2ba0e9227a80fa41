"""Reads that every sync request repeats. Building their SQL costs more than running it."""

import json
from dataclasses import dataclass
from typing import Any

from django.db import connection
from django.db.models import QuerySet
from django.db.models.expressions import RawSQL
from psycopg.types.json import set_json_loads


@dataclass(frozen=True)
class _Placeholder:
    name: str


def declare_parameter(name: str) -> Any:
    """Return an expression for the value that `fetch_rows` receives as `name`."""
    return RawSQL("%s", [_Placeholder(name)])


class CompiledQuery:
    """The SQL of a `values()` queryset, to run repeatedly with different arguments."""

    def __init__(self, queryset: QuerySet[Any, Any]) -> None:
        self._sql, self._params = queryset.query.sql_with_params()

    def fetch_rows(self, **arguments: Any) -> list[dict[str, Any]]:
        params = [
            arguments[param.name] if isinstance(param, _Placeholder) else param
            for param in self._params
        ]
        with connection.cursor() as cursor:
            # Django's connection leaves JSON as text for JSONField to decode.
            set_json_loads(json.loads, cursor.cursor)
            cursor.execute(self._sql, params)
            columns = [column.name for column in cursor.description]
            return [dict(zip(columns, row, strict=True)) for row in cursor.fetchall()]
