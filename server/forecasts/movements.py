"""Loads stock movements by the rules of the app's `domain/production/stock.ts`."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from enum import IntEnum, auto
from uuid import UUID

from django.db.models import F, Q
from django.db.models.functions import Coalesce, Least

from orders.models import (
    KitchenState,
    Order,
    OrderLine,
    OrderState,
    Refund,
    RefundStatus,
)
from orders.selectors import query_state_time
from production.models import BakeBatch, StockCount


class MovementKind(IntEnum):
    """Declared in the order in which movements with equal times apply."""

    COUNT = auto()
    BAKE = auto()
    WASTE = auto()
    SALE = auto()
    SCHEDULED_SALE = auto()


@dataclass(frozen=True, order=True)
class Movement:
    at: datetime
    kind: MovementKind
    item_id: UUID
    qty: int


def load_movements(store_id: UUID, start: datetime, end: datetime) -> list[Movement]:
    """Return the movements of all items, baked or not, from `start` until before `end`."""
    return sorted([*_load_sales(store_id, start, end), *_load_production(store_id, start, end)])


def _count_unmade_units(
    store_id: UUID, start: datetime, times_and_kinds: dict[UUID, tuple[datetime, MovementKind]]
) -> Counter[UUID]:
    """Return, by line id, the units that were refunded before their order reached the kitchen."""
    refunds = Refund.objects.filter(order__store_id=store_id, order__updated_at__gte=start).exclude(
        status=RefundStatus.FAILED
    )
    unit_counts: Counter[UUID] = Counter()
    for order_id, created_at, lines in refunds.values_list("order_id", "created_at", "lines"):
        if order_id in times_and_kinds and created_at < times_and_kinds[order_id][0]:
            unit_counts.update({UUID(line["line_id"]): line["qty"] for line in lines})
    return unit_counts


def _load_sales(store_id: UUID, start: datetime, end: datetime) -> Iterator[Movement]:
    queue_time = Coalesce("kitchen_at", query_state_time(OrderState.PAID))
    start_time = Coalesce("kitchen_ready_at", query_state_time(OrderState.IN_PROGRESS))
    orders = (
        Order.objects.filter(store_id=store_id, updated_at__gte=start)
        .annotate(kitchen_time=Least(queue_time, start_time))
        .annotate(refund_time=Coalesce(query_state_time(OrderState.REFUNDED), "kitchen_time"))
        .filter(kitchen_time__gte=start, kitchen_time__lt=end)
        .exclude(
            Q(state=OrderState.VOIDED, kitchen_state=KitchenState.QUEUED)
            | Q(state=OrderState.REFUNDED, refund_time__lt=F("kitchen_time"))
        )
    )
    times_and_kinds = {
        order_id: (at, MovementKind.SCHEDULED_SALE if due_at else MovementKind.SALE)
        for order_id, at, due_at in orders.values_list("id", "kitchen_time", "due_at")
    }
    unmade_counts = _count_unmade_units(store_id, start, times_and_kinds)
    lines = OrderLine.objects.filter(order__store_id=store_id, order__updated_at__gte=start)
    for line in lines.values("id", "order_id", "item_id", "qty", "modifiers").iterator():
        if time_and_kind := times_and_kinds.get(line["order_id"]):
            qty = max(0, line["qty"] - unmade_counts[line["id"]])
            yield Movement(*time_and_kind, line["item_id"], qty)
            for modifier in line["modifiers"]:
                if stock_item_id := modifier.get("stock_item_id"):
                    yield Movement(*time_and_kind, UUID(stock_item_id), qty)


def _load_production(store_id: UUID, start: datetime, end: datetime) -> Iterator[Movement]:
    bakes = BakeBatch.objects.filter(store_id=store_id, done_at__gte=start, done_at__lt=end)
    for at, item_id, qty, lost_qty in bakes.values_list("done_at", "item_id", "qty", "lost_qty"):
        assert at is not None
        yield Movement(at, MovementKind.BAKE, item_id, qty)
        yield Movement(at, MovementKind.WASTE, item_id, lost_qty)
    for entry in StockCount.objects.filter(store_id=store_id, at__gte=start, at__lt=end):
        if entry.on_hand is None:
            yield Movement(entry.at, MovementKind.WASTE, entry.item_id, entry.wasted)
        else:
            yield Movement(entry.at, MovementKind.COUNT, entry.item_id, entry.on_hand)
