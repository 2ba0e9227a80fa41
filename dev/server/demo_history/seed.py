from datetime import datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from django.utils import timezone

from catalog.models import MenuItem
from demo_history.bakes import BakeLog
from demo_history.order_copies import insert_orders
from demo_history.sales import Sale, load_templates, plan_sales
from forecasts.services import refresh_store_forecasts
from orders.models import Order
from production.models import BakeBatch, StockCount
from stores.business_date import get_business_date, get_day_start
from stores.models import Role, StaffMember, Store
from sync.revisions import lock_store

HISTORY_DAY_COUNT = 56


def seed_history(email: str) -> None:
    """Fill each of the last eight weeks' days that has no orders, then forecast from them."""
    owner = StaffMember.objects.filter(auth_user__email=email).earliest("store__created_at")
    store = owner.store
    bagels = MenuItem.objects.filter(store=store, baked_product=True, deleted_at=None)
    bake_log = BakeLog(
        baker=StaffMember.objects.filter(store=store, role=Role.BAKER).first() or owner,
        bagels=list(bagels.order_by("sort_order")),
    )
    if sales := _plan_missing_days(store, bake_log):
        with lock_store(store.id) as store_revision:
            insert_orders(sales, store_revision)
            for record in (*bake_log.bakes, *bake_log.waste_entries):
                record.revision = store_revision.allocate()
            BakeBatch.objects.bulk_create(bake_log.bakes)
            StockCount.objects.bulk_create(bake_log.waste_entries)
    # Without Redis there is no Celery beat to do this.
    refresh_store_forecasts(store)


def _plan_missing_days(store: Store, bake_log: BakeLog) -> list[Sale]:
    today = get_business_date(store, timezone.now())
    templates = load_templates(store, get_day_start(store, today))
    if not templates or not bake_log.bagels:
        return []
    orders = Order.objects.filter(store=store)
    filled_dates = set(orders.values_list("business_date", flat=True).distinct())
    sales = []
    for days_ago in range(HISTORY_DAY_COUNT, 0, -1):
        date = today - timedelta(days=days_ago)
        if date not in filled_dates:
            random = Random(date.isoformat())
            midnight = datetime.combine(date, time(), ZoneInfo(store.time_zone))
            planned_sales = plan_sales(templates, bake_log.bagels, midnight, days_ago, random)
            sales += bake_log.add_day(midnight, planned_sales, random)
    return sales
