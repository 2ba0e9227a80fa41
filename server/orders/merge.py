"""The merge policy for orders. Pure functions: no queries, no mutation of the arguments."""

from operator import itemgetter

from orders.models import UNPAID_STATES
from orders.states import get_state_rank
from sync.changes import Record
from sync.policies import pick_fields

# Everything that an edit at the register changes. These fields merge as one unit.
CONTENT_FIELDS = (
    "type",
    "customer_name",
    "customer_phone",
    "lines",
    "lines_updated_at",
    "tax_rate_pct",
    "subtotal_cents",
    "tax_cents",
    "total_cents",
)
PROVISIONAL_FIELDS = ("provisional_number", "provisional_device_name")


def merge_order(stored: Record | None, incoming: Record) -> Record:
    if stored is None:
        return {**incoming, "number": None}
    return {
        **stored,
        **pick_fields(_select_content_version(stored, incoming), CONTENT_FIELDS),
        **pick_fields(stored if stored["provisional_number"] else incoming, PROVISIONAL_FIELDS),
        "state": max(stored["state"], incoming["state"], key=get_state_rank),
        "payments": _merge_immutable_rows(stored["payments"], incoming["payments"]),
        "events": _merge_events(stored["events"], incoming["events"]),
    }


def _select_content_version(stored: Record, incoming: Record) -> Record:
    """Return the first paid version to arrive or, if neither is paid, the later edit."""
    for version in (stored, incoming):
        if version["state"] not in UNPAID_STATES:
            return version
    return max(stored, incoming, key=itemgetter("lines_updated_at"))


def _merge_immutable_rows(stored_rows: list[Record], incoming_rows: list[Record]) -> list[Record]:
    stored_ids = {row["id"] for row in stored_rows}
    return stored_rows + [row for row in incoming_rows if row["id"] not in stored_ids]


def _merge_events(stored_events: list[Record], incoming_events: list[Record]) -> list[Record]:
    """Keep the earliest event for each target state, in state order."""
    earliest_by_state: dict[str, Record] = {}
    for event in sorted(
        _merge_immutable_rows(stored_events, incoming_events), key=itemgetter("at")
    ):
        earliest_by_state.setdefault(event["to_state"], event)
    return [earliest_by_state[state] for state in sorted(earliest_by_state, key=get_state_rank)]
