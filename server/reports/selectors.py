"""Reports over a range of business dates. `start_date` and `end_date` are both inclusive."""

from dataclasses import replace
from datetime import date, datetime
from uuid import UUID

from reports.refunds import SalesReduction, list_sales_reductions
from reports.sales import (
    get_typical_wait_minutes,
    list_day_sales,
    list_hour_sales,
    list_item_sales,
    sum_day_sales,
    sum_taxable_sales,
)
from reports.tenders import sum_tenders_and_cash
from reports.types import (
    DaySales,
    ItemSales,
    PeriodReport,
    ReportScope,
    SalesTotals,
    SalesTrend,
    TaxReport,
    TenderTotal,
)
from reports.waste import list_product_waste
from sync.snapshots import read_snapshot


@read_snapshot()
def get_sales_totals(
    *, store_id: UUID, start_date: date, end_date: date, until: datetime | None = None
) -> SalesTotals:
    """Return the totals, without the sales and refunds after `until`."""
    scope = ReportScope(store_id, start_date, end_date, until)
    return sum_day_sales(_list_net_day_sales(scope))


@read_snapshot()
def get_sales_trend(
    *, store_id: UUID, start_date: date, end_date: date, until: datetime | None = None
) -> SalesTrend:
    """Return the totals up to `until`, with the days and hours of the whole range."""
    scope = ReportScope(store_id, start_date, end_date)
    days = _list_net_day_sales(scope)
    counted_days = _list_net_day_sales(replace(scope, until=until)) if until else days
    return SalesTrend(totals=sum_day_sales(counted_days), days=days, hours=list_hour_sales(scope))


def _list_net_day_sales(scope: ReportScope) -> list[DaySales]:
    return list_day_sales(scope, list_sales_reductions(scope))


@read_snapshot()
def get_item_sales(*, store_id: UUID, start_date: date, end_date: date) -> list[ItemSales]:
    return list_item_sales(ReportScope(store_id, start_date, end_date))


@read_snapshot()
def get_tax_report(*, store_id: UUID, start_date: date, end_date: date) -> TaxReport:
    scope = ReportScope(store_id, start_date, end_date)
    reductions = list_sales_reductions(scope)
    totals = sum_day_sales(list_day_sales(scope, reductions))
    tenders, _ = sum_tenders_and_cash(scope)
    return _build_tax_report(scope, totals, reductions, tenders)


def _build_tax_report(
    scope: ReportScope,
    totals: SalesTotals,
    reductions: list[SalesReduction],
    tenders: list[TenderTotal],
) -> TaxReport:
    taxable_cents = sum_taxable_sales(scope) - sum(row.taxable_cents for row in reductions)
    return TaxReport(
        totals=totals,
        taxable_cents=taxable_cents,
        exempt_cents=totals.net_cents - taxable_cents,
        tip_cents=sum(tender.tip_cents for tender in tenders),
    )


@read_snapshot()
def get_period_report(*, store_id: UUID, start_date: date, end_date: date) -> PeriodReport:
    scope = ReportScope(store_id, start_date, end_date)
    reductions = list_sales_reductions(scope)
    days = list_day_sales(scope, reductions)
    totals = sum_day_sales(days)
    tenders, cash = sum_tenders_and_cash(scope)
    return PeriodReport(
        **vars(_build_tax_report(scope, totals, reductions, tenders)),
        days=days,
        hours=list_hour_sales(scope),
        average_ticket_cents=totals.average_ticket_cents,
        refunded_order_count=len({(row.order_id, row.date) for row in reductions if row.net_cents}),
        typical_wait_minutes=get_typical_wait_minutes(scope),
        tenders=tenders,
        cash=cash,
        items=list_item_sales(scope),
        waste=list_product_waste(scope),
    )
