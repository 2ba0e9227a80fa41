from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, replace
from uuid import UUID

from django.db import DataError, IntegrityError, transaction
from rest_framework.exceptions import APIException, ValidationError

from accounts.authentication import StoreScope
from accounts.models import Device
from core.inserts import insert_instances
from stores.models import Store
from sync.changes import Change, Record
from sync.cursor import Cursor
from sync.live_pages import publish_page
from sync.models import ChangeLogEntry, StoreRevision
from sync.outcomes import (
    ChangeOutcome,
    RecordsByType,
    build_log_entry,
    build_outcomes,
    load_log_entries,
)
from sync.pages import Page
from sync.record_type import RecordType
from sync.registry import RECORD_TYPES
from sync.revisions import lock_store
from sync.runs import RunResult, apply_run, merge_and_save, split_into_runs

SaveRun = Callable[[RecordType, list[Change], StoreRevision], RunResult]


@dataclass(frozen=True)
class PushResult:
    outcomes: list[ChangeOutcome]
    # The records that this push changed.
    page: Page


def push_changes(
    *, store: Store, device: Device, changes: list[Change], cursor: Cursor | None
) -> PushResult:
    """Apply `changes`, whose records are not yet validated, in order and in one transaction.

    A change whose id is already in the log is not applied again and gets its logged outcome.
    Raise InvalidCursorError, and save nothing, if `cursor` is ahead of the store's revision.
    """
    scope = StoreScope(store_id=store.id, device_id=device.id)
    try:
        result = _push_in_transaction(scope, changes, cursor, is_optimistic=True)
    except (APIException, IntegrityError, DataError):
        result = _push_in_transaction(scope, changes, cursor, is_optimistic=False)
    if result.page.records:
        # robust: a Redis outage must not fail a committed write. Devices also poll.
        transaction.on_commit(lambda: publish_page(store, result.page), robust=True)
    return result


def _push_in_transaction(
    scope: StoreScope, changes: list[Change], cursor: Cursor | None, *, is_optimistic: bool
) -> PushResult:
    """An optimistic attempt neither reads the log nor takes savepoints.

    It fails as a whole if a change cannot be saved, or breaks the log's unique constraint.
    """
    unique_changes: dict[UUID, Change] = {}
    for change in changes:
        unique_changes.setdefault(change.id, change)
    valid_changes, errors = _validate_changes(list(unique_changes.values()))

    with lock_store(scope.store_id, notifies_devices=False) as store_revision:
        start_revision = store_revision.revision
        if cursor:
            cursor.check_revision(start_revision)
        log = {} if is_optimistic else load_log_entries(scope.store_id, list(unique_changes))
        new_changes = [change for change in valid_changes if change.id not in log]
        save_run = merge_and_save if is_optimistic else apply_run
        records, apply_errors = _apply_changes(new_changes, store_revision, save_run)
        errors |= apply_errors
        new_entries = [
            build_log_entry(scope, change, errors.get(change.id))
            for change in unique_changes.values()
            if change.id not in log
        ]
        insert_instances(ChangeLogEntry, new_entries)
        log |= {entry.change_id: entry for entry in new_entries}
        outcomes = build_outcomes(scope, [log[change.id] for change in changes], records)
    return PushResult(outcomes, _build_page(outcomes, start_revision, store_revision.revision))


def _build_page(outcomes: list[ChangeOutcome], start_revision: int, end_revision: int) -> Page:
    # Several changes may share a record, and a repeated change returns an earlier revision.
    records_by_revision = {
        outcome.record["revision"]: outcome.confirmed_record
        for outcome in outcomes
        if outcome.record and outcome.record["revision"] > start_revision
    }
    return Page(list(records_by_revision.values()), start_revision, Cursor(end_revision))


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
