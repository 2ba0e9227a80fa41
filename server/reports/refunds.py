"""How much each refund lowers sales. Mirrors src/domain/reports/salesReductions.ts."""

from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from core.money import allocate_cents
from orders.balances import RefundedValue, calculate_refunded_value, list_refunds, sum_amounts
from orders.models import Refund, RefundKind, RefundStatus
from orders.selectors import ORDER_RECORD_TYPE
from reports.types import ReportScope
from sync.changes import Record
from sync.repository import load_records


@dataclass(frozen=True)
class SalesReduction:
    order_id: UUID
    date: date
    net_cents: int
    taxable_cents: int
    tax_cents: int


class _RunningTotal(NamedTuple):
    net_cents: int
    taxable_cents: int
    tax_cents: int


def list_sales_reductions(scope: ReportScope) -> list[SalesReduction]:
    order_ids = Refund.objects.filter(
        store_id=scope.store_id, business_date__range=scope.date_range, kind=RefundKind.SALE
    ).values_list("order_id", flat=True)
    orders = load_records(ORDER_RECORD_TYPE, scope.store_id, list(order_ids))
    return [row for order in orders.values() for row in _list_order_reductions(order, scope)]


def _list_order_reductions(order: Record, scope: ReportScope) -> list[SalesReduction]:
    refunds = list_refunds(order, kind=RefundKind.SALE)
    reductions = []
    for index, refund in enumerate(refunds):
        if _is_in_scope(refund, scope):
            before = _calculate_running_total(order, refunds[:index])
            after = _calculate_running_total(order, refunds[: index + 1])
            reductions.append(
                SalesReduction(
                    order_id=order["id"],
                    date=refund["business_date"],
                    net_cents=after.net_cents - before.net_cents,
                    taxable_cents=after.taxable_cents - before.taxable_cents,
                    tax_cents=after.tax_cents - before.tax_cents,
                )
            )
    return reductions


def _is_in_scope(refund: Record, scope: ReportScope) -> bool:
    return bool(
        scope.start_date <= refund["business_date"] <= scope.end_date
        and (scope.until is None or refund["created_at"] <= scope.until)
    )


def _calculate_running_total(order: Record, refunds: list[Record]) -> _RunningTotal:
    """Sum `refunds`. Several may hold a duplicate, so they are capped at their lines' value."""
    lower, upper = _calculate_value_range(order, refunds)
    amount_cents = sum_amounts(refunds)
    tax_cents = sum_amounts(refunds, "tax_cents")
    if len(refunds) > 1 and amount_cents >= upper.amount_cents:
        amount_cents, tax_cents = upper.amount_cents, upper.tax_cents
    net_cents = amount_cents - tax_cents
    return _RunningTotal(net_cents, _interpolate_taxable_cents(net_cents, lower, upper), tax_cents)


def _calculate_value_range(
    order: Record, refunds: list[Record]
) -> tuple[RefundedValue, RefundedValue]:
    """Return the value of the refunded lines without and with those covered only in part.

    Those are the newest lines or, if the first row of a split refund has failed, that row's.
    """
    value = calculate_refunded_value(order, refunds)
    refunds_with_lines = [refund for refund in refunds if refund["lines"]]
    if sum_amounts(refunds) <= value.amount_cents or len(refunds_with_lines) == len(refunds):
        return calculate_refunded_value(order, refunds_with_lines[:-1]), value
    failed_refunds = [row for row in order["refunds"] if row["status"] == RefundStatus.FAILED]
    return value, calculate_refunded_value(order, refunds + failed_refunds)


def _interpolate_taxable_cents(net_cents: int, lower: RefundedValue, upper: RefundedValue) -> int:
    """Lines that are refunded in part count as taxable in proportion, like their tax."""
    lower_net_cents = lower.amount_cents - lower.tax_cents
    range_cents = upper.amount_cents - upper.tax_cents - lower_net_cents
    taxable_range_cents = upper.taxable_cents - lower.taxable_cents
    share_cents, _ = allocate_cents(
        min(range_cents, max(0, net_cents - lower_net_cents)),
        [taxable_range_cents, range_cents - taxable_range_cents],
    )
    return min(net_cents, lower.taxable_cents + share_cents)
