from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from django.db import models
from rest_framework.exceptions import NotFound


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
        ids_by_table = defaultdict(set)
        for reference in references:
            if reference.id is not None:
                ids_by_table[reference.model, reference.store_lookup].add(reference.id)
        queries = [
            model._default_manager.filter(id__in=ids).values_list(
                models.Value(model.__name__), "id", store_lookup
            )
            for (model, store_lookup), ids in ids_by_table.items()
        ]
        rows = queries[0].union(*queries[1:], all=True) if queries else []
        self._store_id = store_id
        self._owner_ids = {(model_name, row_id): owner_id for model_name, row_id, owner_id in rows}

    def check_references(self, references: Iterable[Reference]) -> None:
        """Raise NotFound for the first reference that the store may not use."""
        for model, row_id, must_exist, _ in references:
            owner_id = self._owner_ids.get((model.__name__, row_id))
            is_missing = owner_id is None and row_id is not None
            if owner_id not in (None, self._store_id) or (must_exist and is_missing):
                raise NotFound(f"Its {model._meta.verbose_name} was not found in this store.")
