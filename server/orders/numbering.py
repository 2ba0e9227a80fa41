from functools import cache
from uuid import UUID

from django.db.models import F, Max

from core.compiled_queries import CompiledQuery, declare_parameter
from orders.models import Order
from sync.changes import Record
from sync.expressions import EqualsAny


def assign_order_numbers(*, store_id: UUID, orders: list[Record]) -> None:
    """Give each unnumbered order the next number of its business date. Needs the store's lock."""
    new_orders = [order for order in orders if order["number"] is None]
    if not new_orders:
        return
    dates = list({order["business_date"] for order in new_orders})
    rows = _compile_last_number_query().fetch_rows(store_id=store_id, dates=dates)
    last_numbers = {row["business_date"]: row["last_number"] for row in rows}
    # A restored order has a number before it is saved.
    for order in orders:
        date = order["business_date"]
        last_numbers[date] = max(last_numbers.get(date, 0), order["number"] or 0)
    for order in new_orders:
        order["number"] = last_numbers.get(order["business_date"], 0) + 1
        last_numbers[order["business_date"]] = order["number"]


@cache
def _compile_last_number_query() -> CompiledQuery:
    orders = Order.objects.filter(
        EqualsAny(F("business_date"), declare_parameter("dates")),
        store_id=declare_parameter("store_id"),
    )
    return CompiledQuery(orders.values("business_date").annotate(last_number=Max("number")))
