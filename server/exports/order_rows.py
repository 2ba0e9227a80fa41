"""The orders table: a row for each sale on the day it was paid, and for each day's refunds."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from core.currencies import convert_to_major_units
from exports.csv_format import Row, format_phone
from exports.selectors import get_staff_names
from orders.balances import list_received_payments, list_refunds, sum_amounts
from orders.models import Order, OrderState, OrderType, PaymentMethod, RefundKind
from orders.selectors import ORDER_RECORD_TYPE
from reports.refunds import SalesReduction, list_sales_reductions
from reports.types import ReportScope
from stores.models import Store
from sync.changes import Record
from sync.repository import load_records
from sync.snapshots import read_snapshot

ORDER_HEADER = (
    "Date",
    "Time",
    "Entry",
    "Order date",
    "Order number",
    "Order type",
    "Customer",
    "Phone",
    "Staff",
    "Details",
    "Tender",
    "Gross sales",
    "Discounts",
    "Refunds",
    "Net sales",
    "Tax",
    "Total",
    "Currency",
)


@dataclass(frozen=True)
class Entry:
    """A sale or a refund. Amounts that lower sales are negative."""

    label: str
    order: Record
    occurred_at: datetime
    staff_id: UUID
    details: str
    methods: list[str]
    tax_cents: int
    gross_cents: int = 0
    discount_cents: int = 0
    refund_cents: int = 0

    def list_amounts(self) -> list[int]:
        amounts = [self.gross_cents, self.discount_cents, self.refund_cents]
        net_cents = sum(amounts)
        return [*amounts, net_cents, self.tax_cents, net_cents + self.tax_cents]


def build_order_rows(store: Store, business_date: date) -> Iterator[Row]:
    staff_names = get_staff_names(store.id)
    for entry in _list_entries(store.id, business_date):
        order = entry.order
        yield (
            business_date,
            entry.occurred_at.astimezone(ZoneInfo(store.time_zone)),
            entry.label,
            order["business_date"],
            order["number"],
            OrderType(order["type"]).label.capitalize(),
            order["customer_name"],
            format_phone(order["customer_phone"]),
            staff_names.get(entry.staff_id),
            entry.details,
            _join_distinct(str(PaymentMethod(method).label) for method in entry.methods),
            *(convert_to_major_units(cents, store.currency) for cents in entry.list_amounts()),
            store.currency,
        )


@read_snapshot()
def _list_entries(store_id: UUID, business_date: date) -> list[Entry]:
    sales = Order.objects.filter(store_id=store_id, paid_date=business_date)
    sale_ids = list(sales.values_list("id", flat=True))
    reductions_by_order_id = defaultdict(list)
    for reduction in list_sales_reductions(ReportScope(store_id, business_date, business_date)):
        reductions_by_order_id[reduction.order_id].append(reduction)
    orders = load_records(ORDER_RECORD_TYPE, store_id, [*sale_ids, *reductions_by_order_id])
    entries = [_build_sale_entry(orders[order_id]) for order_id in sale_ids] + [
        _build_refund_entry(orders[order_id], reductions)
        for order_id, reductions in reductions_by_order_id.items()
    ]
    return sorted(entries, key=lambda entry: (entry.occurred_at, entry.order["number"]))


def _build_sale_entry(order: Record) -> Entry:
    paid_times = (event["at"] for event in order["events"] if event["to_state"] == OrderState.PAID)
    payments = list_received_payments(order)
    return Entry(
        label="Sale",
        order=order,
        occurred_at=next(paid_times, order["created_at"]),
        staff_id=order["created_by"],
        details=", ".join(f"{line['qty']} × {line['name_snapshot']}" for line in order["lines"]),
        methods=[payment["method"] for payment in payments if not _is_reversed(order, payment)],
        gross_cents=order["subtotal_cents"],
        discount_cents=-order["discount_cents"],
        tax_cents=order["tax_cents"],
    )


def _is_reversed(order: Record, payment: Record) -> bool:
    reversals = list_refunds(order, kind=RefundKind.REVERSAL, payment_id=payment["id"])
    return bool(reversals and sum_amounts(reversals) >= payment["amount_cents"])


def _build_refund_entry(order: Record, reductions: list[SalesReduction]) -> Entry:
    """Combine the order's refunds of one business date, which `reductions` value."""
    refunds = list_refunds(order, kind=RefundKind.SALE, business_date=reductions[0].date)
    return Entry(
        label="Refund",
        order=order,
        occurred_at=refunds[-1]["created_at"],
        staff_id=refunds[-1]["staff_id"],
        details=_join_distinct(refund["reason"] for refund in refunds),
        methods=[refund["method"] for refund in refunds],
        refund_cents=-sum(reduction.net_cents for reduction in reductions),
        tax_cents=-sum(reduction.tax_cents for reduction in reductions),
    )


def _join_distinct(texts: Iterable[str]) -> str:
    return ", ".join(dict.fromkeys(texts))
