"""Copies a menu between stores. It names no data column, so a new column is copied too."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID, uuid4

from catalog.record_types import (
    CategoryRecordType,
    DiscountPresetRecordType,
    MenuItemRecordType,
    ModifierGroupRecordType,
)
from production.record_types import RecipeRecordType
from sync.changes import Record
from sync.record_type import RecordType
from sync.repository import load_records, save_records
from sync.revisions import lock_store

# Each type refers only to the types before it.
COPIED_TYPES = (
    RecipeRecordType(),
    CategoryRecordType(),
    MenuItemRecordType(),
    ModifierGroupRecordType(),
    DiscountPresetRecordType(),
)

Menu = dict[RecordType, list[Record]]


def copy_menu(*, source_store_id: UUID, target_store_id: UUID) -> None:
    # The lock keeps a concurrent push from changing the menu between the queries.
    with lock_store(source_store_id):
        menu = _load_menu(source_store_id)
    new_ids = {row_id: uuid4() for row_id in _list_row_ids(menu)}
    new_ids[source_store_id] = target_store_id
    with lock_store(target_store_id) as store_revision:
        for record_type in COPIED_TYPES:
            copies = [
                _replace_ids(record, new_ids) | {"revision": store_revision.allocate()}
                for record in menu[record_type]
            ]
            save_records(record_type, stored={}, merged={copy["id"]: copy for copy in copies})


def _load_menu(store_id: UUID) -> Menu:
    """Omit deleted records, except those that a copy would otherwise refer to across stores."""
    menu: Menu = {}
    referenced_ids: set[UUID] = set()
    for record_type in reversed(COPIED_TYPES):
        ids = record_type.filter_by_store(store_id).values_list("id", flat=True)
        menu[record_type] = [
            record
            for record in load_records(record_type, store_id, ids).values()
            if record["deleted_at"] is None or record["id"] in referenced_ids
        ]
        referenced_ids.update(_list_uuids(menu[record_type]))
    return menu


def _list_row_ids(menu: Menu) -> Iterator[UUID]:
    for record_type, records in menu.items():
        for record in records:
            yield record["id"]
            for table in record_type.child_tables:
                yield from (child["id"] for child in record[table.key])


def _list_uuids(value: Any) -> Iterator[UUID]:
    if isinstance(value, UUID):
        yield value
    elif isinstance(value, dict):
        yield from _list_uuids(list(value.values()))
    elif isinstance(value, list):
        for element in value:
            yield from _list_uuids(element)


def _replace_ids(value: Any, new_ids: dict[UUID, UUID]) -> Any:
    if isinstance(value, UUID):
        return new_ids.get(value, value)
    if isinstance(value, dict):
        return {key: _replace_ids(element, new_ids) for key, element in value.items()}
    if isinstance(value, list):
        return [_replace_ids(element, new_ids) for element in value]
    return value
