"""The orders table: a row for each sale on the day it was paid, and for each day's refunds."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Exists, F, OuterRef, Sum, TextField, Value
from django.db.models.functions import Concat

from core.currencies import convert_to_major_units
from exports.csv_format import Row, format_phone
from exports.selectors import get_staff_names
from orders.balances import RECEIVED_STATUSES, list_refunds
from orders.models import (
    OrderLine,
    OrderType,
    Payment,
    PaymentMethod,
    Refund,
    RefundKind,
    RefundStatus,
)
from orders.selectors import ORDER_RECORD_TYPE
from reports.refunds import SalesReduction, list_sales_reductions
from reports.sales import filter_sales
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
    scope = ReportScope(store_id, business_date, business_date)
    reductions_by_order_id = defaultdict(list)
    for reduction in list_sales_reductions(scope):
        reductions_by_order_id[reduction.order_id].append(reduction)
    orders = load_records(ORDER_RECORD_TYPE, store_id, reductions_by_order_id)
    entries = [_build_sale_entry(sale) for sale in _query_sales(scope)] + [
        _build_refund_entry(orders[order_id], reductions)
        for order_id, reductions in reductions_by_order_id.items()
    ]
    return sorted(entries, key=lambda entry: (entry.occurred_at, entry.order["number"]))


def _query_sales(scope: ReportScope) -> Iterable[Record]:
    """Select only what a row shows. Loading whole orders takes several times as long."""
    lines = OrderLine.objects.filter(order=OuterRef("id")).order_by("position")
    line_text = Concat("qty", Value(" × "), "name_snapshot", output_field=TextField())
    whole_reversals = (
        Refund.objects.filter(payment=OuterRef("id"), kind=RefundKind.REVERSAL)
        .exclude(status=RefundStatus.FAILED)
        .values("payment")
        .annotate(reversed_cents=Sum("amount_cents"))
        .filter(reversed_cents__gte=OuterRef("amount_cents"))
    )
    kept_payments = Payment.objects.filter(
        ~Exists(whole_reversals), order=OuterRef("id"), status__in=RECEIVED_STATUSES
    ).order_by("position")
    sales: Iterable[Any] = filter_sales(scope).values(
        *("business_date", "number", "type", "customer_name", "customer_phone", "created_by"),
        *("subtotal_cents", "discount_cents", "tax_cents"),
        occurred_at=F("paid_at"),
        line_texts=ArraySubquery(lines.values(text=line_text)),
        methods=ArraySubquery(kept_payments.values("method")),
    )
    return sales


def _build_sale_entry(sale: Record) -> Entry:
    return Entry(
        label="Sale",
        order=sale,
        occurred_at=sale["occurred_at"],
        staff_id=sale["created_by"],
        details=", ".join(sale["line_texts"]),
        methods=sale["methods"],
        gross_cents=sale["subtotal_cents"],
        discount_cents=-sale["discount_cents"],
        tax_cents=sale["tax_cents"],
    )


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
