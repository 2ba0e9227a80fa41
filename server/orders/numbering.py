from uuid import UUID

from django.db.models import Max

from orders.models import Order
from sync.changes import Record


def assign_order_numbers(*, store_id: UUID, orders: list[Record]) -> None:
    """Give each unnumbered order the next number of its business date. Needs the store's lock."""
    new_orders = [order for order in orders if order["number"] is None]
    business_dates = {order["business_date"] for order in new_orders}
    last_numbers = dict(
        Order.objects.filter(store_id=store_id, business_date__in=business_dates)
        .values_list("business_date")
        .annotate(Max("number"))
    )
    # A restored order has a number before it is saved.
    for order in orders:
        date = order["business_date"]
        last_numbers[date] = max(last_numbers.get(date, 0), order["number"] or 0)
    for order in new_orders:
        order["number"] = last_numbers.get(order["business_date"], 0) + 1
        last_numbers[order["business_date"]] = order["number"]
