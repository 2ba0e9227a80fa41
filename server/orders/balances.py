"""Sums over an order's payments and refunds. Amounts exclude tips."""

from collections import Counter
from typing import NamedTuple

from core.money import divide_rounding_half_up
from orders.models import OrderState, PaymentStatus, RefundKind, RefundStatus
from orders.totals import calculate_line_total_cents, is_line_taxable
from sync.changes import Record

RECEIVED_STATUSES = (PaymentStatus.CAPTURED, PaymentStatus.REFUNDED)


class RefundedValue(NamedTuple):
    amount_cents: int
    tax_cents: int
    # The part of `amount_cents` on which `tax_cents` was charged.
    taxable_cents: int


def sum_amounts(rows: list[Record], column: str = "amount_cents") -> int:
    return sum(row[column] for row in rows)


def list_received_payments(order: Record) -> list[Record]:
    return [payment for payment in order["payments"] if payment["status"] in RECEIVED_STATUSES]


def list_refunds(order: Record, **expected_values: object) -> list[Record]:
    """Return the pending and completed refunds whose columns have `expected_values`."""
    return [
        refund
        for refund in order["refunds"]
        if refund["status"] != RefundStatus.FAILED
        and all(refund[column] == value for column, value in expected_values.items())
    ]


def calculate_paid_cents(order: Record) -> int:
    """Return the money received less reversals. Sale refunds do not reduce it."""
    reversals = list_refunds(order, kind=RefundKind.REVERSAL)
    return sum_amounts(list_received_payments(order)) - sum_amounts(reversals)


def is_total_covered(order: Record, rows: list[Record]) -> bool:
    """Return whether `rows` add up to the order's total. A total of zero still needs a row."""
    return bool(rows and sum_amounts(rows) >= order["total_cents"])


def is_fully_paid(order: Record) -> bool:
    return bool(
        list_received_payments(order) and calculate_paid_cents(order) >= order["total_cents"]
    )


def is_fully_refunded(order: Record) -> bool:
    refunds = list_refunds(order, kind=RefundKind.SALE, status=RefundStatus.COMPLETED)
    return is_total_covered(order, refunds)


def is_overpaid(order: Record) -> bool:
    owed_cents: int = 0 if order["state"] == OrderState.VOIDED else order["total_cents"]
    # A payment that makes up for an excessive refund is no overpayment.
    return calculate_paid_cents(order) > owed_cents + _calculate_surplus_refund_cents(order)


def _calculate_surplus_refund_cents(order: Record) -> int:
    """Return the part of the sale refunds that exceeds the value of their lines."""
    refunds = list_refunds(order, kind=RefundKind.SALE)
    return max(0, sum_amounts(refunds) - calculate_refunded_value(order, refunds).amount_cents)


def calculate_refunded_value(order: Record, refunds: list[Record]) -> RefundedValue:
    """Return the value of the units in `refunds`. A unit that was refunded twice counts once."""
    refunded_qtys = _count_refunded_units(refunds)
    net_cents = tax_cents = taxable_cents = 0
    for line in order["lines"]:
        qty = min(line["qty"], refunded_qtys[str(line["id"])])
        line_net_cents = calculate_line_total_cents(line) - line["discount_cents"]
        share_cents = divide_rounding_half_up(line_net_cents * qty, line["qty"])
        net_cents += share_cents
        tax_cents += divide_rounding_half_up(line["tax_cents"] * qty, line["qty"])
        if is_line_taxable(line, order["type"]):
            taxable_cents += share_cents
    return RefundedValue(net_cents + tax_cents, tax_cents, taxable_cents)


def _count_refunded_units(refunds: list[Record]) -> Counter[str]:
    refunded_qtys: Counter[str] = Counter()
    for refund in refunds:
        for refunded_line in refund["lines"]:
            refunded_qtys[refunded_line["line_id"]] += refunded_line["qty"]
    return refunded_qtys


def is_over_reversed(order: Record) -> bool:
    return order["paid_date"] is not None and not is_fully_paid(order)


def is_payment_over_refunded(order: Record, payment: Record) -> bool:
    refunds = list_refunds(order, payment_id=payment["id"])
    return any(
        sum_amounts(refunds, column) > payment[column] for column in ("amount_cents", "tip_cents")
    )


def is_sale_over_refunded(order: Record) -> bool:
    sale_refunds = list_refunds(order, kind=RefundKind.SALE)
    sold_qtys = Counter({str(line["id"]): line["qty"] for line in order["lines"]})
    return (
        sum_amounts(sale_refunds) > order["total_cents"]
        or sum_amounts(sale_refunds, "tax_cents") > order["tax_cents"]
        or not _count_refunded_units(sale_refunds) <= sold_qtys
    )


def is_over_refunded(order: Record) -> bool:
    """Return whether more went back than a payment, a line or an overpayment was worth."""
    return (
        is_over_reversed(order)
        or is_sale_over_refunded(order)
        or any(is_payment_over_refunded(order, payment) for payment in order["payments"])
    )
