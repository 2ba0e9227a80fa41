from collections import Counter
from uuid import UUID

from django.db.models import QuerySet, Sum

from catalog.selectors import get_item_names
from production.models import BakeBatch, BakeState, StockCount
from reports.types import ProductWaste, ReportScope

UNKNOWN_ITEM_NAME = "Removed item"


def list_product_waste(scope: ReportScope) -> list[ProductWaste]:
    """Return the products with logged waste or oven losses, largest quantity first."""
    entries = StockCount.objects.filter(store_id=scope.store_id, date__range=scope.date_range)
    bakes = BakeBatch.objects.filter(
        store_id=scope.store_id, business_date__range=scope.date_range, state=BakeState.DONE
    )
    baked_qtys = _sum_by_item(bakes, "qty")
    oven_loss_qtys = _sum_by_item(bakes, "lost_qty")
    # Adding counters drops the items whose sum is 0.
    wasted_qtys = _sum_by_item(entries, "wasted") + oven_loss_qtys
    item_names = get_item_names(scope.store_id, wasted_qtys.keys())
    rows = [
        ProductWaste(
            item_id=item_id,
            name=item_names.get(item_id, UNKNOWN_ITEM_NAME),
            wasted_qty=wasted_qty,
            oven_loss_qty=oven_loss_qtys[item_id],
            baked_qty=baked_qtys[item_id],
        )
        for item_id, wasted_qty in wasted_qtys.items()
    ]
    return sorted(rows, key=lambda row: (-row.wasted_qty, row.item_id))


def _sum_by_item(records: QuerySet[BakeBatch] | QuerySet[StockCount], column: str) -> Counter[UUID]:
    rows = records.values("item_id").annotate(total=Sum(column))
    return Counter({row["item_id"]: row["total"] for row in rows})
