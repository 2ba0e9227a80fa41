from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from typing import NamedTuple
from uuid import UUID

from django.db import models
from rest_framework.exceptions import NotFound

from core.compiled_queries import CompiledQuery
from sync.expressions import build_id_filter, format_id_array

# A model, and the lookup of its rows' store id.
Table = tuple[type[models.Model], str]


class Reference(NamedTuple):
    """An id inside a record that names another row."""

    model: type[models.Model]
    id: UUID | None
    # If false, an id that names no row is accepted. Another store's row never is.
    must_exist: bool = False
    store_lookup: str = "store_id"


class ReferenceChecker:
    """Loads the owning store of every referenced row in one query."""

    def __init__(self, store_id: UUID, references: Iterable[Reference]) -> None:
        ids_by_table: dict[Table, set[UUID]] = defaultdict(set)
        for reference in references:
            if reference.id is not None:
                ids_by_table[reference.model, reference.store_lookup].add(reference.id)
        id_arrays = {
            model.__name__: format_id_array(ids) for (model, _), ids in ids_by_table.items()
        }
        rows = _compile_owner_query(frozenset(ids_by_table)).fetch_rows(**id_arrays)
        self._store_id = store_id
        self._owner_ids = {(row["model_name"], row["id"]): row["owner_id"] for row in rows}

    def check_references(self, references: Iterable[Reference]) -> None:
        """Raise NotFound for the first reference that the store may not use."""
        for model, row_id, must_exist, _ in references:
            owner_id = self._owner_ids.get((model.__name__, row_id))
            is_missing = owner_id is None and row_id is not None
            if owner_id not in (None, self._store_id) or (must_exist and is_missing):
                raise NotFound(f"Its {model._meta.verbose_name} was not found in this store.")


@cache
def _compile_owner_query(tables: frozenset[Table]) -> CompiledQuery:
    first_query, *other_queries = (
        model._default_manager.filter(build_id_filter("id", model.__name__)).values(
            "id", model_name=models.Value(model.__name__), owner_id=models.F(store_lookup)
        )
        for model, store_lookup in tables
    )
    return CompiledQuery(first_query.union(*other_queries, all=True))
