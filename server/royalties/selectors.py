"""Reads statements, and calculates unsaved charges from the sales that have synced so far."""

from collections import defaultdict
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db.models import F, Q, QuerySet

from core.money import apply_rate
from reports.selectors import get_sales_totals
from royalties.models import Charge, Percentages, Rate, Statement
from royalties.weeks import get_week_end


def query_statements(*, store_id: UUID) -> QuerySet[Statement]:
    return Statement.objects.filter(store_id=store_id).order_by("-week_start")


def calculate_week_charge(*, store_id: UUID, week_start: date) -> Charge | None:
    """Return None if no rate covers the week."""
    rate = (
        Rate.objects.filter(Q(store_id=store_id) | Q(store=None), start_date__lte=week_start)
        .exclude(end_date__lt=week_start)
        .order_by(F("store_id").asc(nulls_last=True), "-start_date")
        .first()
    )
    return _calculate_charge(store_id, week_start, rate) if rate else None


def calculate_adjustments(*, store_id: UUID, before_date: date) -> list[Charge]:
    """Return a charge for each issued week whose net sales differ from those charged so far."""
    charges_by_week = defaultdict(list)
    for charge in Charge.objects.filter(statement__store_id=store_id, week_start__lt=before_date):
        charges_by_week[charge.week_start].append(charge)
    adjustments = (_calculate_adjustment(store_id, rows) for rows in charges_by_week.values())
    return [adjustment for adjustment in adjustments if adjustment.net_sales_cents]


def _calculate_adjustment(store_id: UUID, issued_charges: list[Charge]) -> Charge:
    """Recalculate the whole week at its issued rates, so that rounding never accumulates."""
    adjustment = _calculate_charge(store_id, issued_charges[0].week_start, issued_charges[0])
    for charge in issued_charges:
        adjustment.net_sales_cents -= charge.net_sales_cents
        adjustment.royalty_cents -= charge.royalty_cents
        adjustment.marketing_cents -= charge.marketing_cents
    return adjustment


def _calculate_charge(store_id: UUID, week_start: date, percentages: Percentages) -> Charge:
    net_sales_cents = get_sales_totals(
        store_id=store_id, start_date=week_start, end_date=get_week_end(week_start)
    ).net_cents
    return Charge(
        week_start=week_start,
        net_sales_cents=net_sales_cents,
        royalty_pct=percentages.royalty_pct,
        royalty_cents=_calculate_fee_cents(net_sales_cents, percentages.royalty_pct),
        marketing_pct=percentages.marketing_pct,
        marketing_cents=_calculate_fee_cents(net_sales_cents, percentages.marketing_pct),
    )


def _calculate_fee_cents(net_sales_cents: int, rate_pct: Decimal) -> int:
    """Round half away from zero, so that a refund credits exactly what its sale was charged."""
    cents = apply_rate(cents=abs(net_sales_cents), rate_pct=rate_pct)
    return -cents if net_sales_cents < 0 else cents
