"""Plans a past day's orders as copies of the seeded morning's, so that the two agree in size."""

from collections import Counter
from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random
from uuid import UUID

from django.db.models import Count

from catalog.models import MenuItem
from orders.models import Order, OrderLine, OrderState
from stores.models import Store

ORDER_COUNTS_BY_HOUR = {6: 12, 7: 25, 8: 32, 9: 35, 10: 33, 11: 29, 12: 33, 13: 20, 14: 11}
# Monday first.
WEEKDAY_FACTORS = [0.84, 0.88, 0.92, 0.95, 1.04, 1.16, 1.24]
WEEKLY_GROWTH = 0.01
# The share of orders whose bagel is drawn again by par, so that every product has sales.
REDRAWN_BAGEL_SHARE = 0.7


@dataclass(frozen=True)
class Template:
    order: Order
    lines: list[OrderLine]


@dataclass(frozen=True)
class Sale:
    template: Template
    created_at: datetime
    # The line of the template whose item becomes `bagel`.
    replaced_line_id: UUID | None
    bagel: MenuItem

    def count_stock_use(self) -> Counter[str]:
        qty_by_item_id: Counter[str] = Counter()
        for line in self.template.lines:
            item_id = self.bagel.id if line.id == self.replaced_line_id else line.item_id
            qty_by_item_id[str(item_id)] += line.qty
            for modifier in line.modifiers:
                if modifier["stock_item_id"]:
                    qty_by_item_id[modifier["stock_item_id"]] += line.qty
        return qty_by_item_id


def load_templates(store: Store, day_start: datetime) -> list[Template]:
    orders = (
        Order.objects.annotate(payment_count=Count("payments"))
        .filter(store=store, created_at__gte=day_start, state=OrderState.COMPLETED)
        .filter(payment_count=1, refunds=None, due_at=None, review_flags=[])
        .exclude(payments__provider_ref__isnull=False)
        .order_by("number")
        .prefetch_related("lines")
    )
    return [Template(order, list(order.lines.all())) for order in orders]


def plan_sales(
    templates: list[Template],
    bagels: list[MenuItem],
    midnight: datetime,
    days_ago: int,
    random: Random,
) -> list[Sale]:
    day_factor = (
        WEEKDAY_FACTORS[midnight.weekday()]
        * (1 - WEEKLY_GROWTH * days_ago / 7)
        * random.gauss(1, 0.05)
    )
    order_times = sorted(
        midnight + timedelta(hours=hour, seconds=random.randrange(3600))
        for hour, order_count in ORDER_COUNTS_BY_HOUR.items()
        for _ in range(round(order_count * day_factor * random.gauss(1, 0.1)))
    )
    bagel_ids = {bagel.id for bagel in bagels}
    weights = [bagel.par_level + 1 for bagel in bagels]
    sales = []
    for created_at in order_times:
        template = random.choice(templates)
        line_ids = [line.id for line in template.lines if line.item_id in bagel_ids]
        is_redrawn = line_ids and random.random() < REDRAWN_BAGEL_SHARE
        [bagel] = random.choices(bagels, weights)
        sales.append(Sale(template, created_at, line_ids[0] if is_redrawn else None, bagel))
    return sales
