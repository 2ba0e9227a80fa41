"""Restores an order with the fields that normally only the server sets."""

from rest_framework import serializers

from core.serializers import validate_unique_ids
from orders.balances import RECEIVED_STATUSES, is_over_refunded
from orders.merge import merge_order
from orders.models import UNPAID_STATES, Order, PaymentMethod, ReviewFlag
from orders.money_serializers import PaymentSerializer
from orders.record_types import OrderRecordType
from orders.review import add_review_flag, has_discarded_lines
from orders.rows import add_row, get_row, has_row, replace_row
from orders.serializers import OrderSerializer
from orders.settlement import settle_order
from sync.changes import Change, PushContext, Record
from sync.policies import pick_fields

# Far below the column's maximum, so the numbers that follow it always fit.
MAX_ORDER_NUMBER = 999_999


class RestoredPaymentSerializer(PaymentSerializer):
    provider_ref = serializers.CharField(max_length=200, allow_null=True, default=None)
    qr_payload = serializers.CharField(max_length=1000, allow_null=True, default=None)


class RestoredOrderSerializer(OrderSerializer):
    number = serializers.IntegerField(min_value=1, max_value=MAX_ORDER_NUMBER, allow_null=True)
    paid_date = serializers.DateField(allow_null=True, default=None)
    review_flags = serializers.ListField(
        child=serializers.ChoiceField(ReviewFlag.choices), max_length=len(ReviewFlag), default=list
    )
    payments = serializers.ListField(
        child=RestoredPaymentSerializer(), max_length=100, validators=[validate_unique_ids]
    )

    def validate(self, attrs: Record) -> Record:
        if attrs["paid_date"] and attrs["state"] in UNPAID_STATES:
            raise serializers.ValidationError("An unpaid order has a payment date.")
        return super().validate(attrs)


class RestoredOrderRecordType(OrderRecordType):
    serializer = RestoredOrderSerializer()

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        """The online payments and refunds in `change` must already be verified."""
        restored = change.record
        base = _add_online_rows(stored, restored) if stored else {**restored, "flagged_at": None}
        merged = merge_order(base, restored) | _merge_reviews(base, restored)
        merged["paid_date"] = base["paid_date"] or restored["paid_date"]
        merged = settle_order(merged, at=change.timestamp)
        return _flag_new_conflicts(merged, [stored, restored]) if stored else merged

    def finalize(self, records: list[Record], context: PushContext) -> None:
        """Give a new number to each order whose own has been taken since the restore."""
        numbered_orders = Order.objects.filter(
            store_id=context.store_id,
            business_date__in={order["business_date"] for order in records},
            number__in={order["number"] for order in records},
        ).values_list("business_date", "number", "id")
        owner_ids = {(date, number): order_id for date, number, order_id in numbered_orders}
        for order in records:
            key = (order["business_date"], order["number"])
            if owner_ids.setdefault(key, order["id"]) != order["id"]:
                order["number"] = None
        super().finalize(records, context)


def _add_online_rows(order: Record, restored: Record) -> Record:
    """Add the online rows that `order` lacks, and the captures that it missed."""
    for key in ("payments", "refunds"):
        for row in restored[key]:
            if row["method"] != PaymentMethod.ONLINE:
                continue
            if not has_row(order, key, row["id"]):
                order = add_row(order, key, row)
            elif key == "payments" and _is_missed_capture(get_row(order, key, row["id"]), row):
                order = replace_row(order, key, row)
    return order


def _is_missed_capture(stored: Record, restored: Record) -> bool:
    return (
        stored["provider_ref"] == restored["provider_ref"]
        and stored["status"] not in RECEIVED_STATUSES
        and restored["status"] in RECEIVED_STATUSES
    )


def _merge_reviews(stored: Record, restored: Record) -> Record:
    """Return the later review, and the flags of both versions that it did not clear."""
    if _has_later_review(stored, restored):
        return {}
    if not _has_later_review(restored, stored):
        return {"review_flags": sorted({*stored["review_flags"], *restored["review_flags"]})}
    is_flagged_since = stored["flagged_at"] and stored["flagged_at"] > restored["reviewed_at"]
    flags = {*restored["review_flags"], *(stored["review_flags"] if is_flagged_since else [])}
    return pick_fields(restored, ["reviewed_at", "reviewed_by_id"]) | {
        "review_flags": sorted(flags)
    }


def _has_later_review(order: Record, other: Record) -> bool:
    return order["reviewed_at"] is not None and (
        other["reviewed_at"] is None or order["reviewed_at"] > other["reviewed_at"]
    )


def _flag_new_conflicts(merged: Record, versions: list[Record]) -> Record:
    """Flag what only the combination of `versions` causes, such as a refund that was repeated."""
    if is_over_refunded(merged) and not any(map(is_over_refunded, versions)):
        merged = add_review_flag(merged, ReviewFlag.OVER_REFUNDED)
    unreviewed_versions = [
        version for version in versions if not _has_later_review(merged, version)
    ]
    if any(has_discarded_lines(version, merged) for version in unreviewed_versions):
        merged = add_review_flag(merged, ReviewFlag.DISCARDED_LINES)
    return merged
