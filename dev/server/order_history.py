"""Generates order history in SQL, for benchmarks. Usage: order_history.py EMAIL DAY_COUNT

The history ends the day before yesterday, so a first pull includes none of it. An order has two
lines, one payment, three events and a change log entry. One in 100 has a line refunded. Each day
also has bakes and time entries.
"""

import sys
from datetime import date, timedelta
from pathlib import Path
from uuid import UUID

import django
from django.db import connection
from django.utils import timezone

SQL_PATH = Path(__file__).with_suffix(".sql")
ORDERS_PER_DAY = 900


def main() -> None:
    django.setup()
    from stores.business_date import get_business_date
    from stores.models import StaffMember
    from sync.revisions import lock_store

    store = StaffMember.objects.get(auth_user__email=sys.argv[1]).store
    day_count = int(sys.argv[2])
    yesterday = get_business_date(store, timezone.now()) - timedelta(days=1)
    with connection.cursor() as cursor:
        with lock_store(store.id) as store_revision:
            params: dict[str, UUID | date | int | str] = {
                "store_id": store.id,
                "time_zone": store.time_zone,
                "start_date": yesterday - timedelta(days=day_count),
                "day_count": day_count,
                "orders_per_day": ORDERS_PER_DAY,
                "first_revision": store_revision.allocate(),
            }
            cursor.execute(SQL_PATH.read_text(), params)
            cursor.execute("SELECT nextval('next_revision')")
            [store_revision.revision] = cursor.fetchone()
        # Otherwise autovacuum would do this during a measurement.
        cursor.execute("VACUUM ANALYZE")


if __name__ == "__main__":
    main()
