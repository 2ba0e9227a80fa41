"""Reports over a range of business dates. `start_date` and `end_date` are both inclusive."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, datetime
from uuid import UUID

from django.db import connection, transaction

from catalog.models import MenuItem
from core.money import divide_rounding_half_up
from reports.refunds import list_sales_reductions
from reports.sales import (
    get_typical_wait_minutes,
    list_day_sales,
    list_hour_sales,
    list_item_sales,
    sum_day_sales,
    sum_taxable_sales,
)
from reports.tenders import sum_tenders_and_cash
from reports.types import PeriodReport, ReportScope, SalesTotals, SalesTrend
from reports.waste import list_product_waste


@contextmanager
def _read_snapshot() -> Iterator[None]:
    """Run the queries on one snapshot, so that a concurrent sync cannot make figures disagree."""
    if connection.in_atomic_block:
        # The isolation level belongs to the caller's transaction.
        yield
        return
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ")
        # Compiling these queries takes longer than running them.
        cursor.execute("SET LOCAL jit = off")
        yield


@_read_snapshot()
def get_sales_totals(
    *, store_id: UUID, start_date: date, end_date: date, until: datetime | None = None
) -> SalesTotals:
    """Return the totals, without the sales and refunds after `until`."""
    scope = ReportScope(store_id, start_date, end_date, until)
    return sum_day_sales(list_day_sales(scope, list_sales_reductions(scope)))


@_read_snapshot()
def get_sales_trend(
    *, store_id: UUID, start_date: date, end_date: date, until: datetime | None = None
) -> SalesTrend:
    """Return the totals up to `until`, with the days and hours of the whole range."""
    scope = ReportScope(store_id, start_date, end_date)
    return SalesTrend(
        totals=get_sales_totals(
            store_id=store_id, start_date=start_date, end_date=end_date, until=until
        ),
        days=list_day_sales(scope, list_sales_reductions(scope)),
        hours=list_hour_sales(scope),
    )


@_read_snapshot()
def get_period_report(*, store_id: UUID, start_date: date, end_date: date) -> PeriodReport:
    scope = ReportScope(store_id, start_date, end_date)
    item_names = dict(MenuItem.objects.filter(store_id=store_id).values_list("id", "name"))
    reductions = list_sales_reductions(scope)
    days = list_day_sales(scope, reductions)
    totals = sum_day_sales(days)
    taxable_cents = sum_taxable_sales(scope) - sum(row.taxable_cents for row in reductions)
    tenders, cash = sum_tenders_and_cash(scope)
    return PeriodReport(
        totals=totals,
        days=days,
        hours=list_hour_sales(scope),
        average_ticket_cents=divide_rounding_half_up(
            totals.gross_cents, max(1, totals.order_count)
        ),
        refunded_order_count=len({(row.order_id, row.date) for row in reductions if row.net_cents}),
        taxable_cents=taxable_cents,
        exempt_cents=totals.net_cents - taxable_cents,
        tip_cents=sum(tender.tip_cents for tender in tenders),
        typical_wait_minutes=get_typical_wait_minutes(scope),
        tenders=tenders,
        cash=cash,
        items=list_item_sales(scope, item_names),
        waste=list_product_waste(scope, item_names),
    )
