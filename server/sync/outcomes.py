"""What became of each pushed change, as the change log records it."""

import json
from collections import defaultdict
from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from rest_framework.exceptions import APIException

from accounts.authentication import StoreScope
from core.errors import format_error_detail
from sync.changes import Change, Record
from sync.models import ChangeLogEntry
from sync.registry import RECORD_TYPES
from sync.repository import RecordsById, load_records

RecordsByType = defaultdict[str, RecordsById]


@dataclass(frozen=True)
class ChangeOutcome:
    log_entry: ChangeLogEntry
    # The record's current version, or None if the change was rejected.
    record: Record | None

    @cached_property
    def confirmed_record(self) -> dict[str, Any]:
        """The wire format of `record`, which the response and the sockets both need."""
        assert self.record is not None
        return RECORD_TYPES[self.log_entry.record_type].serialize_confirmed_record(self.record)


def load_log_entries(store_id: UUID, change_ids: list[UUID]) -> dict[UUID, ChangeLogEntry]:
    entries = ChangeLogEntry.objects.filter(store_id=store_id, change_id__in=change_ids)
    return {entry.change_id: entry for entry in entries}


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


def build_outcomes(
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
