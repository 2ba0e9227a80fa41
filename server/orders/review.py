"""Raises and clears the flags that put an order in a manager's Needs review list."""

from uuid import UUID

from django.utils import timezone

from orders.balances import is_over_refunded, is_overpaid
from orders.models import ReviewFlag
from sync.changes import PushContext, Record
from sync.policies import pick_fields


def add_review_flag(order: Record, flag: ReviewFlag) -> Record:
    """Raise `flag` until a manager's later review clears it."""
    flags = sorted({*order["review_flags"], flag})
    return {**order, "review_flags": flags, "flagged_at": timezone.now()}


def update_overpaid_flag(order: Record) -> Record:
    """This flag follows the balance: only returning the excess clears it, never a review."""
    flags = set(order["review_flags"]) - {ReviewFlag.OVERPAID}
    if is_overpaid(order):
        flags.add(ReviewFlag.OVERPAID)
    return {**order, "review_flags": sorted(flags)}


def list_discounts(order: Record) -> list[Record]:
    return [owner["discount"] for owner in (order, *order["lines"]) if owner["discount"]]


def review_merge(
    *, stored: Record | None, incoming: Record, merged: Record, context: PushContext
) -> Record:
    """Apply a manager's review in `incoming`, then flag the problems that the merge adds."""
    if (
        stored
        and _is_current_review(stored, incoming)
        and incoming["reviewed_by_id"] in context.manager_ids
    ):
        review = pick_fields(incoming, ["reviewed_at", "reviewed_by_id"])
        merged = update_overpaid_flag({**merged, **review, "review_flags": []})

    new_refunds = merged["refunds"][len(stored["refunds"]) if stored else 0 :]
    approver_ids = {refund["approved_by_id"] for refund in new_refunds} | _list_discount_approvers(
        stored, merged
    )
    if approver_ids and not approver_ids <= context.manager_ids:
        merged = add_review_flag(merged, ReviewFlag.DOUBTFUL_APPROVAL)
    # A payment can cause this too, by completing a split whose first part was given back.
    is_known_excess = stored and not new_refunds and is_over_refunded(stored)
    if is_over_refunded(merged) and not is_known_excess:
        merged = add_review_flag(merged, ReviewFlag.OVER_REFUNDED)
    if stored and any(has_discarded_lines(version, merged) for version in (stored, incoming)):
        merged = add_review_flag(merged, ReviewFlag.DISCARDED_LINES)
    return merged


def _is_current_review(stored: Record, incoming: Record) -> bool:
    """Return whether `incoming` has a new review, made after the last flag with every refund."""
    reviewed_at = incoming["reviewed_at"]
    reviewed_refund_ids = {refund["id"] for refund in incoming["refunds"]}
    return (
        reviewed_at is not None
        and (stored["reviewed_at"] is None or reviewed_at > stored["reviewed_at"])
        and (stored["flagged_at"] is None or reviewed_at >= stored["flagged_at"])
        and all(refund["id"] in reviewed_refund_ids for refund in stored["refunds"])
    )


def _list_discount_approvers(stored: Record | None, merged: Record) -> set[UUID | None]:
    """Return the approver of each new custom discount. A preset needs none."""
    known_discounts = list_discounts(stored) if stored else []
    return {
        parse_optional_uuid(discount["approved_by_id"])
        for discount in list_discounts(merged)
        if discount["preset_id"] is None and discount not in known_discounts
    }


def has_discarded_lines(version: Record, merged: Record) -> bool:
    """Return whether `version` holds an edit that lost the merge and had more of some line."""
    if set(version["edit_ids"]) <= set(merged["edit_ids"]):
        return False
    kept_qtys = {line["id"]: line["qty"] for line in merged["lines"]}
    return any(line["qty"] > kept_qtys.get(line["id"], 0) for line in version["lines"])


def parse_optional_uuid(text: str | None) -> UUID | None:
    return UUID(text) if text else None
