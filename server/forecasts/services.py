from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.db.models import Min, QuerySet
from django.utils import timezone

from catalog.models import MenuItem
from core.inserts import insert_instances
from forecasts.history import ItemDay, SalesHistory
from forecasts.method import MAX_HISTORY_DAY_COUNT, fit_demand_model, fit_model_before
from forecasts.models import DailyResult, Forecast
from forecasts.movements import load_movements
from orders.models import Order
from production.models import BakeBatch, StockCount
from stores.business_date import get_business_date, get_day_start
from stores.models import Store
from sync.revisions import get_head_revision, lock_store

# Today and the next seven.
FORECAST_DAY_COUNT = 8
REPORT_DURATION = timedelta(days=28)


def refresh_store_forecasts(store: Store) -> None:
    """Recalculate the store's forecasts and daily results, unless they are current."""
    today = get_business_date(store, timezone.now())
    source_revision = get_head_revision(store.id)
    items = MenuItem.objects.filter(store=store, baked_product=True, active=True, deleted_at=None)
    item_ids = list(items.values_list("id", flat=True))
    if not item_ids or _are_forecasts_current(store, item_ids, today):
        return

    first_date = today - REPORT_DURATION - timedelta(days=MAX_HISTORY_DAY_COUNT)
    start, end = get_day_start(store, first_date), get_day_start(store, today)
    history = SalesHistory(store, load_movements(store.id, start, end))
    forecasts, results = [], []
    for item_id in item_ids:
        item_days = history.list_item_days(item_id)
        results += _build_results(store, item_id, item_days, today)
        forecasts.append(
            Forecast(
                store=store,
                item_id=item_id,
                business_date=today,
                source_revision=source_revision,
                history_day_count=len(item_days),
                days=_build_forecast_days(store, history, item_days, today),
            )
        )
    _save_forecasts(store, forecasts, results)


def _are_forecasts_current(store: Store, item_ids: list[UUID], today: date) -> bool:
    """Whether each item has today's forecast, and no setting or past day has changed since."""
    forecasts = Forecast.objects.filter(store=store, item_id__in=item_ids, business_date=today)
    if forecasts.count() < len(item_ids):
        return False
    revision = forecasts.aggregate(oldest=Min("source_revision"))["oldest"]
    sources: list[QuerySet[Any]] = [
        Store.objects.filter(id=store.id),
        Order.objects.filter(store=store, business_date__lt=today),
        BakeBatch.objects.filter(store=store, business_date__lt=today),
        StockCount.objects.filter(store=store, date__lt=today),
    ]
    return not any(rows.filter(revision__gt=revision).exists() for rows in sources)


def _build_forecast_days(
    store: Store, history: SalesHistory, item_days: list[ItemDay], today: date
) -> list[dict[str, Any]]:
    model = fit_demand_model(item_days)
    if model is None:
        return []
    # An item that was never offered on an open weekday, such as a weekend special, stays off.
    skipped_weekdays = {day.weekday() for day in history.open_dates} - {
        item_day.date.weekday() for item_day in item_days
    }
    forecast_days = []
    for day_offset in range(FORECAST_DAY_COUNT):
        day = today + timedelta(days=day_offset)
        weekday = day.weekday()
        is_offered = store.opening_hours[weekday]["is_open"] and weekday not in skipped_weekdays
        forecast_days.append(
            {
                "date": day.isoformat(),
                "expected_qty": round(model.get_expected_qty(day), 1) if is_offered else 0,
                "suggested_qty": model.get_suggested_qty(day) if is_offered else 0,
                "hourly_shares": [round(share, 4) for share in history.get_hourly_shares(day)],
            }
        )
    return forecast_days


def _build_results(
    store: Store, item_id: UUID, item_days: list[ItemDay], today: date
) -> list[DailyResult]:
    return [
        DailyResult(
            store=store,
            item_id=item_id,
            date=day.date,
            expected_qty=_get_past_expected_qty(item_days, day.date),
            sold_qty=day.sold_qty,
            baked_qty=day.baked_qty,
            wasted_qty=day.wasted_qty,
            is_sold_out=day.is_sold_out,
        )
        for day in item_days
        if day.date >= today - REPORT_DURATION
    ]


def _get_past_expected_qty(item_days: list[ItemDay], day: date) -> int | None:
    model = fit_model_before(item_days, day)
    return round(model.get_expected_qty(day)) if model else None


def _save_forecasts(store: Store, forecasts: list[Forecast], results: list[DailyResult]) -> None:
    with lock_store(store.id) as store_revision:
        for forecast in forecasts:
            forecast.revision = store_revision.allocate()
        Forecast.objects.bulk_create(
            forecasts,
            update_conflicts=True,
            unique_fields=["item_id"],
            update_fields=[
                "revision",
                "updated_at",
                "business_date",
                "source_revision",
                "history_day_count",
                "days",
            ],
        )
        DailyResult.objects.filter(store=store).delete()
        insert_instances(DailyResult, results)
