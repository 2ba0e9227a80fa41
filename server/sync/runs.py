"""Applies a run: consecutive changes of one record type, merged in memory and saved in bulk."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import chain, groupby
from uuid import UUID

from django.db import DataError, IntegrityError, transaction
from rest_framework.exceptions import APIException, NotFound, PermissionDenied

from core.errors import ConflictError
from stores.models import StaffMember
from sync.changes import Change, PushContext, Record
from sync.models import StoreRevision
from sync.record_type import RecordType
from sync.references import Reference, ReferenceChecker
from sync.registry import RECORD_TYPES
from sync.repository import RecordsById, load_records, save_records


@dataclass
class RunResult:
    saved_records: RecordsById = field(default_factory=dict)
    errors_by_change_id: dict[UUID, APIException] = field(default_factory=dict)


def split_into_runs(changes: list[Change]) -> Iterator[tuple[RecordType, list[Change]]]:
    """Yield each run with its record type.

    A staff change is a run of its own, because it may change who can author the next change.
    """
    for record_type, run in groupby(changes, key=lambda change: RECORD_TYPES[change.type]):
        if record_type.model is StaffMember:
            yield from ((record_type, [change]) for change in run)
        else:
            yield record_type, list(run)


def apply_run(
    record_type: RecordType, changes: list[Change], store_revision: StoreRevision
) -> RunResult:
    """Apply `changes` together or, if saving them fails, in halves to isolate the fault."""
    try:
        with transaction.atomic():
            return merge_and_save(record_type, changes, store_revision)
    except APIException as error:
        rejection = error
    except (IntegrityError, DataError):
        rejection = ConflictError("It conflicts with something that is already saved.")

    if len(changes) == 1:
        return RunResult(errors_by_change_id={changes[0].id: rejection})
    result = RunResult()
    middle_index = len(changes) // 2
    for half in (changes[:middle_index], changes[middle_index:]):
        half_result = apply_run(record_type, half, store_revision)
        result.saved_records |= half_result.saved_records
        result.errors_by_change_id |= half_result.errors_by_change_id
    return result


def merge_and_save(
    record_type: RecordType, changes: list[Change], store_revision: StoreRevision
) -> RunResult:
    """Apply `changes` without a savepoint. After an exception, the caller must roll back."""
    context = PushContext(store_revision.store_id)
    stored = load_records(record_type, context.store_id, (change.record_id for change in changes))
    references = {change.id: _list_references(record_type, change) for change in changes}
    checker = ReferenceChecker(context.store_id, chain.from_iterable(references.values()))

    merged: RecordsById = {}
    errors_by_change_id = {}
    for change in changes:
        current = merged.get(change.record_id) or stored.get(change.record_id)
        try:
            checker.check_references(references[change.id])
            merged[change.record_id] = _merge_change(record_type, current, change, context)
        except APIException as error:
            errors_by_change_id[change.id] = error

    record_type.finalize(list(merged.values()), context)
    for record in merged.values():
        record["revision"] = store_revision.allocate()
    save_records(record_type, stored=stored, merged=merged)
    record_type.verify_saved(context)
    return RunResult(merged, errors_by_change_id)


def _list_references(record_type: RecordType, change: Change) -> list[Reference]:
    return [
        Reference(StaffMember, change.staff_id),
        Reference(StaffMember, change.approved_by_id),
        *record_type.list_references(change.record),
    ]


def _merge_change(
    record_type: RecordType, current: Record | None, change: Change, context: PushContext
) -> Record:
    _check_author(record_type, change, context)
    if current is None and not record_type.is_creatable:
        raise NotFound("It was not found in this store.")
    return {
        **record_type.merge(current, change, context),
        record_type.store_column: context.store_id,
        "updated_at": max(current["updated_at"], change.timestamp) if current else change.timestamp,
    }


def _check_author(record_type: RecordType, change: Change, context: PushContext) -> None:
    roles = record_type.writer_roles
    author_ids = filter(None, (change.staff_id, change.approved_by_id))
    if roles and not any(context.active_roles_by_staff_id.get(id) in roles for id in author_ids):
        raise PermissionDenied(f"Only a {' or '.join(roles)} can make this change.")
