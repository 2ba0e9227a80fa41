"""Generates a store's order history in SQL, for benchmarks. Django must be set up first."""

from datetime import date
from pathlib import Path
from uuid import UUID

from django.db import connection, transaction

SQL_PATH = Path(__file__).with_suffix(".sql")


def insert_order_history(
    *, store_id: UUID, start_date: date, end_date: date, orders_per_day: int = 900
) -> None:
    """Insert completed orders for each date, which must have none yet, and update the statistics.

    An order has two lines, one payment and three events. One in 100 has a line refunded.
    """
    params: dict[str, UUID | date | int] = {
        "store_id": store_id,
        "start_date": start_date,
        "day_count": (end_date - start_date).days + 1,
        "orders_per_day": orders_per_day,
    }
    with connection.cursor() as cursor:
        with transaction.atomic():
            cursor.execute(SQL_PATH.read_text(), params)
        cursor.execute("ANALYZE")
