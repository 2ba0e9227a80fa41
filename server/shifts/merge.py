"""Merges time entries. A change with an approver is a correction; any other is a punch."""

from uuid import UUID

from rest_framework.exceptions import PermissionDenied, ValidationError

from sync.changes import Change, Record

CORRECTION_FIELDS = ("corrected_by_id", "correction_reason", "deleted_at")
MANAGER_ONLY_MESSAGE = "Only a manager can correct the time clock."


def merge_time_entry(stored: Record | None, change: Change, manager_ids: set[UUID]) -> Record:
    if change.approved_by_id is None:
        _check_punch(stored, change, manager_ids)
        return _merge_punch(stored, change.record)
    _check_correction(change, manager_ids)
    return _merge_correction(stored, {**change.record, "corrected_at": change.timestamp})


def _check_punch(stored: Record | None, change: Change, manager_ids: set[UUID]) -> None:
    if change.staff_id not in {(stored or change.record)["staff_id"], *manager_ids}:
        raise PermissionDenied("Staff clock in and out with their own PIN.")
    if stored is None and any(change.record[name] for name in CORRECTION_FIELDS):
        raise PermissionDenied(MANAGER_ONLY_MESSAGE)


def _check_correction(change: Change, manager_ids: set[UUID]) -> None:
    approver_id = change.approved_by_id
    if approver_id not in manager_ids or change.record["corrected_by_id"] != approver_id:
        raise PermissionDenied(MANAGER_ONLY_MESSAGE)
    if not change.record["correction_reason"]:
        raise ValidationError("A correction needs a reason.")


def _merge_punch(stored: Record | None, incoming: Record) -> Record:
    """Create or end an entry. The earliest clock-out stays, unless one was corrected."""
    if stored is None:
        return {**incoming, "corrected_at": None}
    if incoming["clock_out_at"] is None or (stored["corrected_at"] and stored["clock_out_at"]):
        return dict(stored)
    earliest_time = min(filter(None, (stored["clock_out_at"], incoming["clock_out_at"])))
    return {**stored, "clock_out_at": max(earliest_time, stored["clock_in_at"])}


def _merge_correction(stored: Record | None, incoming: Record) -> Record:
    """The latest correction wins, but it neither reopens an entry nor undoes a delete."""
    if stored is None:
        return incoming
    is_stale = stored["corrected_at"] and incoming["corrected_at"] < stored["corrected_at"]
    merged = dict(stored) if is_stale else {**stored, **incoming}
    if merged["clock_out_at"] is None and stored["clock_out_at"]:
        merged["clock_out_at"] = max(stored["clock_out_at"], merged["clock_in_at"])
    merged["deleted_at"] = stored["deleted_at"] or incoming["deleted_at"]
    return merged
