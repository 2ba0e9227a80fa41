"""Reads and edits an order's payment and refund rows, without mutating the order."""

from uuid import UUID

from sync.changes import Record


def get_row(order: Record, key: str, row_id: UUID) -> Record:
    rows: list[Record] = order[key]
    return next(row for row in rows if row["id"] == row_id)


def has_row(order: Record, key: str, row_id: UUID) -> bool:
    return any(row["id"] == row_id for row in order[key])


def add_row(order: Record, key: str, new_row: Record) -> Record:
    return {**order, key: [*order[key], new_row]}


def replace_row(order: Record, key: str, new_row: Record) -> Record:
    return {**order, key: [new_row if row["id"] == new_row["id"] else row for row in order[key]]}


def calculate_charged_cents(row: Record) -> int:
    """Return what a payment or refund moves at the gateway: its amount and its tip."""
    return int(row["amount_cents"] + row["tip_cents"])
