"""The merge policy for orders. Pure functions: no queries, no mutation of the arguments."""

from operator import itemgetter
from typing import Any

from rest_framework.exceptions import ValidationError

from orders.balances import is_fully_refunded, is_total_covered, list_received_payments
from orders.models import UNPAID_STATES, KitchenState, OrderState, PaymentMethod, RefundKind
from orders.states import get_furthest_state, get_state_rank
from sync.changes import Record
from sync.policies import pick_fields

# Everything that an edit at the register changes. These fields merge as one unit.
CONTENT_FIELDS = (
    "type",
    "customer_name",
    "customer_phone",
    "allergies",
    "due_at",
    "lines",
    "lines_updated_at",
    "edit_ids",
    "discount",
    "tax_rate_pct",
    "subtotal_cents",
    "discount_cents",
    "tax_cents",
    "total_cents",
)
PROVISIONAL_FIELDS = ("provisional_number", "provisional_device_name")


def merge_order(stored: Record | None, incoming: Record) -> Record:
    """Return the merged order, or raise ValidationError if `incoming` claims money it lacks."""
    if stored is None:
        stored = {
            **incoming,
            "number": None,
            "paid_date": None,
            "review_flags": [],
            "flagged_at": None,
            "payments": [],
            "refunds": [],
        }
    content = _select_content_version(stored, incoming)
    merged = {
        **stored,
        **pick_fields(content, CONTENT_FIELDS),
        **pick_fields(stored if stored["provisional_number"] else incoming, PROVISIONAL_FIELDS),
        "state": max(stored["state"], incoming["state"], key=get_state_rank),
        "kitchen_state": max(
            stored["kitchen_state"], incoming["kitchen_state"], key=KitchenState.values.index
        ),
        # Rescheduling may move the time later. Otherwise the first sending counts.
        "kitchen_at": (
            content["kitchen_at"]
            if content["due_at"] and content["kitchen_at"]
            else _get_earliest_time("kitchen_at", stored, incoming)
        ),
        "kitchen_ready_at": _get_earliest_time("kitchen_ready_at", stored, incoming),
        "payments": _merge_money_rows(stored["payments"], incoming["payments"]),
        "refunds": _merge_money_rows(stored["refunds"], incoming["refunds"]),
        "events": _merge_events(stored["events"], incoming["events"]),
    }
    _check_money(incoming, merged)
    return merged if is_fully_refunded(merged) else _remove_refunded_state(merged)


def _merge_money_rows(stored_rows: list[Record], incoming_rows: list[Record]) -> list[Record]:
    """Online payments and refunds belong to the server; a device's copies of them are ignored."""
    online_ids = {row["id"] for row in stored_rows if row["method"] == PaymentMethod.ONLINE}
    device_rows = [row for row in incoming_rows if row["method"] != PaymentMethod.ONLINE]
    if any(row["id"] in online_ids for row in device_rows):
        raise ValidationError("An online payment or refund cannot be changed to cash or card.")
    return _merge_immutable_rows(stored_rows, device_rows)


def _remove_refunded_state(order: Record) -> Record:
    """A device may have counted an online refund that is unconfirmed, or lines that lost."""
    if order["state"] != OrderState.REFUNDED:
        return order
    events = [event for event in order["events"] if event["to_state"] != OrderState.REFUNDED]
    return {**order, "events": events, "state": get_furthest_state(events)}


def _check_money(incoming: Record, merged: Record) -> None:
    payments = list_received_payments(merged)
    if incoming["state"] not in UNPAID_STATES and not is_total_covered(incoming, payments):
        raise ValidationError("The payments do not cover the order's total.")
    # Failed refunds count here, because the device may have last seen them pending.
    sale_refunds = [refund for refund in merged["refunds"] if refund["kind"] == RefundKind.SALE]
    if incoming["state"] == OrderState.REFUNDED and not is_total_covered(incoming, sale_refunds):
        raise ValidationError("The refunds do not cover the order's total.")
    payment_ids = {payment["id"] for payment in payments}
    if any(refund["payment_id"] not in payment_ids for refund in merged["refunds"]):
        raise ValidationError("A refund is for a payment that this order did not receive.")


def _get_earliest_time(time_field: str, *versions: Record) -> Any:
    return min((version[time_field] for version in versions if version[time_field]), default=None)


def _select_content_version(stored: Record, incoming: Record) -> Record:
    """Return the first paid version to arrive or, if neither is paid, the later edit."""
    for version in (stored, incoming):
        if version["state"] not in UNPAID_STATES:
            return version
    return max(incoming, stored, key=itemgetter("lines_updated_at"))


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
