from datetime import date
from functools import cache
from uuid import UUID

from core.compiled_queries import CompiledQuery, declare_parameter
from orders.models import Order
from sync.changes import Record


def assign_order_numbers(*, store_id: UUID, orders: list[Record]) -> None:
    """Give each unnumbered order the next number of its business date. Needs the store's lock."""
    for business_date in {order["business_date"] for order in orders if order["number"] is None}:
        day_orders = [order for order in orders if order["business_date"] == business_date]
        # A restored order has a number before it is saved.
        unsaved_numbers = (order["number"] or 0 for order in day_orders)
        last_number = max(_get_last_saved_number(store_id, business_date), *unsaved_numbers)
        new_orders = [order for order in day_orders if order["number"] is None]
        for number, order in enumerate(new_orders, start=last_number + 1):
            order["number"] = number


def _get_last_saved_number(store_id: UUID, business_date: date) -> int:
    rows = _compile_last_number_query().fetch_rows(store_id=store_id, business_date=business_date)
    return int(rows[0]["number"]) if rows else 0


@cache
def _compile_last_number_query() -> CompiledQuery:
    orders = Order.objects.filter(
        store_id=declare_parameter("store_id"), business_date=declare_parameter("business_date")
    )
    return CompiledQuery(orders.order_by("-number").values("number")[:1])
