"""The columns and rows of each kind of export. The figures come from the reports' selectors."""

from collections.abc import Callable, Iterator
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from zoneinfo import ZoneInfo

from core.currencies import convert_to_major_units
from exports.csv_format import Row
from exports.models import ExportKind
from exports.order_rows import ORDER_HEADER, build_order_rows
from exports.selectors import get_staff_names
from reports.selectors import get_item_sales, get_tax_report
from shifts.selectors import iterate_worked_entries
from stores.models import Store

ITEM_SALES_HEADER = ("Date", "Item", "Quantity", "Gross sales", "Currency")
TAX_HEADER = (
    "Date",
    "Orders",
    "Gross sales",
    "Discounts",
    "Refunds",
    "Net sales",
    "Taxable sales",
    "Exempt sales",
    "Tax charged",
    "Tax refunded",
    "Tax",
    "Tips",
    "Currency",
)
HOURS_HEADER = (
    "Date",
    "Staff",
    "Clock in",
    "Clock out",
    "Minutes",
    "Hours",
    "Corrected by",
    "Correction reason",
)


def _build_item_sales_rows(store: Store, business_date: date) -> Iterator[Row]:
    for item in get_item_sales(store_id=store.id, start_date=business_date, end_date=business_date):
        gross_sales = convert_to_major_units(item.gross_cents, store.currency)
        yield business_date, item.name, item.qty, gross_sales, store.currency


def _build_tax_rows(store: Store, business_date: date) -> Iterator[Row]:
    report = get_tax_report(store_id=store.id, start_date=business_date, end_date=business_date)
    totals = report.totals
    amounts = (
        totals.gross_cents,
        -totals.discount_cents,
        -totals.refund_cents,
        totals.net_cents,
        report.taxable_cents,
        report.exempt_cents,
        totals.tax_cents + totals.refund_tax_cents,
        -totals.refund_tax_cents,
        totals.tax_cents,
        report.tip_cents,
    )
    yield (
        business_date,
        totals.order_count,
        *(convert_to_major_units(cents, store.currency) for cents in amounts),
        store.currency,
    )


def _build_hours_rows(store: Store, business_date: date) -> Iterator[Row]:
    staff_names = get_staff_names(store.id)
    time_zone = ZoneInfo(store.time_zone)
    for worked_entry in iterate_worked_entries(
        store_id=store.id, start_date=business_date, end_date=business_date
    ):
        entry = worked_entry.entry
        yield (
            business_date,
            staff_names.get(entry.staff_id),
            entry.clock_in_at.astimezone(time_zone),
            entry.clock_out_at.astimezone(time_zone) if entry.clock_out_at else None,
            worked_entry.worked_minutes,
            round(Decimal(worked_entry.worked_minutes) / 60, 2),
            staff_names.get(entry.corrected_by_id) if entry.corrected_by_id else None,
            entry.correction_reason,
        )


class Table(NamedTuple):
    header: Row
    # Yields the rows of one business date.
    build_rows: Callable[[Store, date], Iterator[Row]]


TABLES: dict[str, Table] = {
    ExportKind.ORDERS: Table(ORDER_HEADER, build_order_rows),
    ExportKind.ITEM_SALES: Table(ITEM_SALES_HEADER, _build_item_sales_rows),
    ExportKind.TAX: Table(TAX_HEADER, _build_tax_rows),
    ExportKind.HOURS: Table(HOURS_HEADER, _build_hours_rows),
}
