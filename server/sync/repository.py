"""Loads and saves records with a fixed number of queries per table."""

from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

from django.db import IntegrityError, models

from core.compiled_queries import CompiledQuery, declare_parameter
from core.inserts import insert_instances
from sync.changes import Record
from sync.expressions import build_id_filter, format_id_array
from sync.policies import pick_fields
from sync.record_type import ChildTable, RecordType

RecordsById = dict[UUID, Record]


def load_records(record_type: RecordType, store_id: UUID, ids: Iterable[UUID]) -> RecordsById:
    """Return those of `ids` that belong to the store, with their child rows."""
    rows = _compile_root_query(record_type).fetch_rows(store_id=store_id, ids=format_id_array(ids))
    records = {row["id"]: row for row in rows}
    if records:
        for table in record_type.child_tables:
            _load_child_rows(table, records)
    return records


def _load_child_rows(table: ChildTable, records: RecordsById) -> None:
    for record in records.values():
        record[table.key] = []
    for child in _compile_child_query(table).fetch_rows(ids=format_id_array(records)):
        for column in ("position", *table.inherited_columns):
            del child[column]
        records[child.pop(table.parent_column)][table.key].append(child)


@cache
def _compile_root_query(record_type: RecordType) -> CompiledQuery:
    rows = record_type.filter_by_store(declare_parameter("store_id"))
    return CompiledQuery(rows.filter(build_id_filter("id", "ids")).values())


@cache
def _compile_child_query(table: ChildTable) -> CompiledQuery:
    rows = table.model._default_manager.filter(build_id_filter(table.parent_column, "ids"))
    return CompiledQuery(rows.order_by("position").values())


def save_records(record_type: RecordType, *, stored: RecordsById, merged: RecordsById) -> None:
    """Write the difference between each record in `merged` and its version in `stored`."""
    previous = {record_id: stored[record_id] for record_id in merged.keys() & stored.keys()}
    _save_rows(
        record_type.model,
        _get_root_rows(record_type, previous),
        _get_root_rows(record_type, merged),
    )
    for table in record_type.child_tables:
        _save_rows(table.model, _get_child_rows(table, previous), _get_child_rows(table, merged))


def _get_root_rows(record_type: RecordType, records: RecordsById) -> RecordsById:
    child_keys = {table.key for table in record_type.child_tables}
    return {
        record_id: {column: value for column, value in record.items() if column not in child_keys}
        for record_id, record in records.items()
    }


def _get_child_rows(table: ChildTable, records: RecordsById) -> RecordsById:
    rows: RecordsById = {}
    for record_id, record in records.items():
        parent_values = {table.parent_column: record_id} | pick_fields(
            record, table.inherited_columns
        )
        for position, child in enumerate(record[table.key]):
            if child["id"] in rows:
                raise IntegrityError(f"Two {table.model.__name__} rows have id {child['id']}.")
            rows[child["id"]] = {**child, **parent_values, "position": position}
    return rows


def _save_rows(model: type[models.Model], old_rows: RecordsById, new_rows: RecordsById) -> None:
    manager: models.Manager[Any] = model._default_manager
    if removed_ids := old_rows.keys() - new_rows.keys():
        manager.filter(id__in=removed_ids).delete()

    changed_rows = [row for row in new_rows.values() if row != old_rows.get(row["id"])]
    # Only rows loaded from this store are upserted. Any other id is a plain INSERT, which the
    # primary key refuses if the id belongs to another store or record.
    _upsert_rows(model, old_rows, [row for row in changed_rows if row["id"] in old_rows])
    insert_instances(model, [model(**row) for row in changed_rows if row["id"] not in old_rows])


def _upsert_rows(model: type[models.Model], old_rows: RecordsById, rows: list[Record]) -> None:
    """Write only changed columns: a sign-out updates its device without the store's lock."""
    instances = [model(**row) for row in rows]
    changed_columns = [
        column
        for column in (field.attname for field in model._meta.fields)
        if any(getattr(instance, column) != old_rows[instance.pk][column] for instance in instances)
    ]
    if changed_columns:
        model._default_manager.bulk_create(
            instances, update_conflicts=True, unique_fields=["id"], update_fields=changed_columns
        )
