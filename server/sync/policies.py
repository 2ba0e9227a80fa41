"""Merge policies. Pure functions: no queries, no mutation of the arguments."""

from collections.abc import Iterable, Mapping, Sequence
from operator import itemgetter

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


def merge_append_only(stored: Record | None, change: Change) -> Record:
    """The first version stays."""
    return dict(stored or change.record)


def merge_furthest_state(
    stored: Record | None,
    change: Change,
    *,
    states: Sequence[str],
    transitions: Mapping[str, Sequence[str]],
) -> Record:
    """The later of `states` wins, and each transition keeps its earliest time.

    `transitions` maps each transition's time field to the fields that are set along with it.
    Other fields follow the last writer, except that null never replaces a value.
    """
    if stored is None:
        return dict(change.record)
    versions = (stored, change.record)
    merged = merge_last_writer_wins(stored, change)
    for version in versions:
        merged |= {name: value for name, value in version.items() if merged[name] is None}
    for time_field, companion_fields in transitions.items():
        if reached_versions := [version for version in versions if version[time_field]]:
            first_version = min(reached_versions, key=itemgetter(time_field))
            merged |= pick_fields(first_version, [time_field, *companion_fields])
    merged["state"] = max(stored["state"], change.record["state"], key=states.index)
    return merged
