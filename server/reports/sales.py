"""Sums over the orders that became paid within a scope."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import fields
from datetime import timedelta
from typing import Any
from zoneinfo import ZoneInfo

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Count, F, Max, Q, QuerySet, Sum, Value
from django.db.models.functions import Coalesce, ExtractHour, Greatest

from catalog.models import TaxClass
from catalog.selectors import get_item_names
from orders.models import Order, OrderLine, OrderState, OrderType
from orders.selectors import query_state_time
from reports.expressions import Median, ModifierCents
from reports.refunds import SalesReduction
from reports.types import DaySales, HourSales, ItemSales, ReportScope, SalesTotals
from stores.models import Store
from sync.expressions import EqualsAny

MINUTE = timedelta(minutes=1)
LINE_GROSS_CENTS = (F("unit_price_cents") + ModifierCents("modifiers")) * F("qty")


def filter_sales(scope: ReportScope) -> QuerySet[Order]:
    orders = Order.objects.filter(store_id=scope.store_id, paid_date__range=scope.date_range).alias(
        paid_at=Coalesce(query_state_time(OrderState.PAID), "created_at")
    )
    return orders.filter(Q(paid_at__lte=scope.until)) if scope.until else orders


def _filter_sold_lines(scope: ReportScope) -> QuerySet[OrderLine]:
    order_ids = ArraySubquery(filter_sales(scope).values("id"))
    return OrderLine.objects.filter(EqualsAny(F("order_id"), order_ids))


def list_day_sales(scope: ReportScope, reductions: list[SalesReduction]) -> list[DaySales]:
    """Return the dates that have a sale or a refund, in order."""
    rows: Iterable[Any] = (
        filter_sales(scope)
        .values_list("paid_date")
        .annotate(Sum("subtotal_cents"), Sum("discount_cents"), Count("id"), Sum("tax_cents"))
    )
    sums_by_date = {day: sums for day, *sums in rows}
    reductions_by_date = defaultdict(list)
    for reduction in reductions:
        reductions_by_date[reduction.date].append(reduction)
    return [
        DaySales(day, _build_totals(reductions_by_date[day], *sums_by_date.get(day, [])))
        for day in sorted({*sums_by_date, *reductions_by_date})
    ]


def _build_totals(
    reductions: list[SalesReduction],
    gross_cents: int = 0,
    discount_cents: int = 0,
    order_count: int = 0,
    charged_tax_cents: int = 0,
) -> SalesTotals:
    refund_cents = sum(reduction.net_cents for reduction in reductions)
    refund_tax_cents = sum(reduction.tax_cents for reduction in reductions)
    return SalesTotals(
        gross_cents=gross_cents,
        discount_cents=discount_cents,
        refund_cents=refund_cents,
        net_cents=gross_cents - discount_cents - refund_cents,
        tax_cents=charged_tax_cents - refund_tax_cents,
        refund_tax_cents=refund_tax_cents,
        order_count=order_count,
    )


def sum_day_sales(days: list[DaySales]) -> SalesTotals:
    return SalesTotals(
        *(sum(getattr(day.totals, field.name) for day in days) for field in fields(SalesTotals))
    )


def list_hour_sales(scope: ReportScope) -> list[HourSales]:
    """Return the hours of the store's clock that have a sale, from 0 to 23."""
    time_zone = ZoneInfo(Store.objects.get(id=scope.store_id).time_zone)
    rows = (
        filter_sales(scope)
        .values(hour=ExtractHour("paid_at", tzinfo=time_zone))
        .annotate(gross_cents=Sum("subtotal_cents"), order_count=Count("id"))
        .order_by("hour")
    )
    return [HourSales(**row) for row in rows]


def list_item_sales(scope: ReportScope) -> list[ItemSales]:
    """Return the items sold, highest gross sales first."""
    rows: Iterable[Any] = (
        _filter_sold_lines(scope)
        .values_list("item_id")
        .annotate(Max("name_snapshot"), Sum("qty"), gross_cents=Sum(LINE_GROSS_CENTS))
        .order_by("-gross_cents", "item_id")
    )
    item_names = get_item_names(scope.store_id, [item_id for item_id, *_ in rows])
    return [
        ItemSales(item_id, item_names.get(item_id, sold_name), qty, gross_cents)
        for item_id, sold_name, qty, gross_cents in rows
    ]


def sum_taxable_sales(scope: ReportScope) -> int:
    """Return the taxable lines' total after discounts and before refunds."""
    dine_in_orders = filter_sales(scope).filter(type=OrderType.DINE_IN)
    is_prepared = Q(modifiers__contains=[{"is_preparation": True}]) | Q(order__in=dine_in_orders)
    lines = _filter_sold_lines(scope).filter(
        Q(tax_class=TaxClass.TAXABLE) | Q(is_prepared, tax_class=TaxClass.TAXABLE_IF_PREPARED)
    )
    sums = lines.aggregate(cents=Sum(LINE_GROSS_CENTS - F("discount_cents"), default=0))
    return int(sums["cents"])


def get_typical_wait_minutes(scope: ReportScope) -> int | None:
    """Return the median wait of unscheduled orders until ready, or None if none became ready."""
    ready_at = Coalesce("kitchen_ready_at", query_state_time(OrderState.READY))
    waits = (
        filter_sales(scope)
        .filter(due_at=None)
        .values("id", wait=ready_at - Coalesce("kitchen_at", "paid_at"))
        # Keeps PostgreSQL from running the subqueries again for each use of `wait`.
        .distinct()
    )
    median_wait: timedelta | None = waits.aggregate(
        median=Median(Greatest("wait", Value(timedelta())), filter=Q(wait__isnull=False))
    )["median"]
    return None if median_wait is None else (median_wait + MINUTE / 2) // MINUTE
