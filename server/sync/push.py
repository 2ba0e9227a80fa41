import json
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, replace
from uuid import UUID

from django.db import DataError, IntegrityError
from rest_framework.exceptions import APIException, ValidationError

from accounts.authentication import StoreScope
from core.errors import format_error_detail
from sync.changes import Change, Record
from sync.cursor import Cursor
from sync.models import ChangeLogEntry, StoreRevision
from sync.record_type import RecordType
from sync.registry import RECORD_TYPES
from sync.repository import RecordsById, load_records
from sync.revisions import lock_store
from sync.runs import RunResult, apply_run, merge_and_save, split_into_runs

RecordsByType = defaultdict[str, RecordsById]
SaveRun = Callable[[RecordType, list[Change], StoreRevision], RunResult]


@dataclass(frozen=True)
class ChangeOutcome:
    log_entry: ChangeLogEntry
    # The record's current version, or None if the change was rejected.
    record: Record | None


def push_changes(
    *, scope: StoreScope, changes: list[Change], cursor: Cursor | None
) -> list[ChangeOutcome]:
    """Apply `changes`, whose records are not yet validated, in order and in one transaction.

    A change whose id is already in the log is not applied again and gets its logged outcome.
    Raise InvalidCursorError, and save nothing, if `cursor` is ahead of the store's revision.
    """
    try:
        return _push_in_transaction(scope, changes, cursor, merge_and_save)
    except (APIException, IntegrityError, DataError):
        # Saving rarely fails, so only this second attempt pays for savepoints.
        return _push_in_transaction(scope, changes, cursor, apply_run)


def _push_in_transaction(
    scope: StoreScope, changes: list[Change], cursor: Cursor | None, save_run: SaveRun
) -> list[ChangeOutcome]:
    unique_changes: dict[UUID, Change] = {}
    for change in changes:
        unique_changes.setdefault(change.id, change)
    valid_changes, errors = _validate_changes(list(unique_changes.values()))

    with lock_store(scope.store_id) as store_revision:
        if cursor:
            cursor.check_revision(store_revision.revision)
        earlier_entries = ChangeLogEntry.objects.filter(
            store_id=scope.store_id, change_id__in=unique_changes
        )
        log = {entry.change_id: entry for entry in earlier_entries}
        new_changes = [change for change in valid_changes if change.id not in log]
        records, apply_errors = _apply_changes(new_changes, store_revision, save_run)
        errors |= apply_errors
        _cache_last_record(store_revision, records)
        new_entries = ChangeLogEntry.objects.bulk_create(
            build_log_entry(scope, change, errors.get(change.id))
            for change in unique_changes.values()
            if change.id not in log
        )
        log |= {entry.change_id: entry for entry in new_entries}
        return _build_outcomes(scope, [log[change.id] for change in changes], records)


def _validate_changes(changes: list[Change]) -> tuple[list[Change], dict[UUID, APIException]]:
    valid_changes = []
    errors: dict[UUID, APIException] = {}
    for change in changes:
        try:
            valid_changes.append(replace(change, record=_validate_record(change)))
        except ValidationError as error:
            errors[change.id] = error
    return valid_changes, errors


def _validate_record(change: Change) -> Record:
    if change.type not in RECORD_TYPES:
        raise ValidationError("The server is too old to save this kind of change.")
    record: Record = RECORD_TYPES[change.type].serializer.run_validation(change.record)
    if record["id"] != change.record_id:
        raise ValidationError("The change does not match the record that it carries.")
    return record


def _apply_changes(
    changes: list[Change], store_revision: StoreRevision, save_run: SaveRun
) -> tuple[RecordsByType, dict[UUID, APIException]]:
    records: RecordsByType = defaultdict(dict)
    errors: dict[UUID, APIException] = {}
    for record_type, run in split_into_runs(changes):
        result = save_run(record_type, run, store_revision)
        records[record_type.name] |= result.saved_records
        errors |= result.errors_by_change_id
    return records, errors


def _cache_last_record(store_revision: StoreRevision, records: RecordsByType) -> None:
    for type_name, records_by_id in records.items():
        for record in records_by_id.values():
            if record["revision"] == store_revision.revision:
                record_type = RECORD_TYPES[type_name]
                store_revision.last_pushed_record = record_type.serialize_confirmed_record(record)


def build_log_entry(
    scope: StoreScope, change: Change, error: APIException | None
) -> ChangeLogEntry:
    entry = ChangeLogEntry(
        store_id=scope.store_id,
        device_id=scope.device_id,
        change_id=change.id,
        record_type=change.type,
        record_id=change.record_id,
        staff_id=change.staff_id,
        approved_by_id=change.approved_by_id,
        timestamp=change.timestamp,
    )
    if error:
        entry.rejection_status = error.status_code
        entry.rejection_reason = format_error_detail(error.detail)
        entry.rejected_record = json.dumps(change.record)
    return entry


def _build_outcomes(
    scope: StoreScope, entries: list[ChangeLogEntry], records: RecordsByType
) -> list[ChangeOutcome]:
    """Pair each entry with its record, loading those that an earlier push applied."""
    unloaded_ids = defaultdict(set)
    for entry in entries:
        if not entry.rejection_status and entry.record_id not in records[entry.record_type]:
            unloaded_ids[entry.record_type].add(entry.record_id)
    for type_name, ids in unloaded_ids.items():
        records[type_name] |= load_records(RECORD_TYPES[type_name], scope.store_id, ids)
    return [
        ChangeOutcome(
            entry, None if entry.rejection_status else records[entry.record_type][entry.record_id]
        )
        for entry in entries
    ]
