"""Merge policies. Pure functions: no queries, no mutation of the arguments."""

from collections.abc import Iterable

from sync.changes import Change, Record


def pick_fields(record: Record, field_names: Iterable[str]) -> Record:
    return {name: record[name] for name in field_names}


def merge_last_writer_wins(stored: Record | None, change: Change) -> Record:
    """The later timestamp wins, and the later arrival on a tie. A delete beats any edit."""
    if stored is None:
        return dict(change.record)
    is_newer = change.timestamp >= stored["updated_at"]
    merged = {**stored, **change.record} if is_newer else dict(stored)
    if "deleted_at" in stored:
        merged["deleted_at"] = stored["deleted_at"] or change.record["deleted_at"]
    return merged
