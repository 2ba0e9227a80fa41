"""Raises and clears the flags that put an order in a manager's Needs review list."""

from uuid import UUID

from orders.balances import is_over_refunded
from orders.models import ReviewFlag
from sync.changes import PushContext, Record
from sync.policies import pick_fields


def set_review_flag(order: Record, flag: ReviewFlag, *, is_set: bool = True) -> Record:
    other_flags = set(order["review_flags"]) - {flag}
    return {**order, "review_flags": sorted(other_flags | {flag} if is_set else other_flags)}


def list_discounts(order: Record) -> list[Record]:
    return [owner["discount"] for owner in (order, *order["lines"]) if owner["discount"]]


def review_merge(
    *, stored: Record | None, incoming: Record, merged: Record, context: PushContext
) -> Record:
    """Apply a manager's review in `incoming`, then flag the problems that the merge adds."""
    if (
        stored
        and _is_new_review(stored, incoming)
        and incoming["reviewed_by_id"] in context.manager_ids
    ):
        merged = {
            **merged,
            **pick_fields(incoming, ["reviewed_at", "reviewed_by_id"]),
            "review_flags": [],
        }

    new_refunds = merged["refunds"][len(stored["refunds"]) if stored else 0 :]
    approver_ids = {refund["approved_by_id"] for refund in new_refunds} | _list_discount_approvers(
        stored, merged
    )
    if approver_ids and not approver_ids <= context.manager_ids:
        merged = set_review_flag(merged, ReviewFlag.DOUBTFUL_APPROVAL)
    if new_refunds and is_over_refunded(merged):
        merged = set_review_flag(merged, ReviewFlag.OVER_REFUNDED)
    if stored and any(_has_discarded_lines(version, merged) for version in (stored, incoming)):
        merged = set_review_flag(merged, ReviewFlag.DISCARDED_LINES)
    return merged


def _is_new_review(stored: Record, incoming: Record) -> bool:
    if incoming["reviewed_at"] is None:
        return False
    return stored["reviewed_at"] is None or incoming["reviewed_at"] > stored["reviewed_at"]


def _list_discount_approvers(stored: Record | None, merged: Record) -> set[UUID | None]:
    """Return the approver of each new custom discount. A preset needs none."""
    known_discounts = list_discounts(stored) if stored else []
    return {
        parse_optional_uuid(discount["approved_by_id"])
        for discount in list_discounts(merged)
        if discount["preset_id"] is None and discount not in known_discounts
    }


def _has_discarded_lines(version: Record, merged: Record) -> bool:
    """Return whether `version` holds an edit that lost the merge and had more of some line."""
    if set(version["edit_ids"]) <= set(merged["edit_ids"]):
        return False
    kept_qtys = {line["id"]: line["qty"] for line in merged["lines"]}
    return any(line["qty"] > kept_qtys.get(line["id"], 0) for line in version["lines"])


def parse_optional_uuid(text: str | None) -> UUID | None:
    return UUID(text) if text else None
