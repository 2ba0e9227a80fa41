"""An order spans several queries, so a read must exclude writers until its last one."""

from uuid import UUID

import pytest
from django.db import connection, transaction

from orders.selectors import get_order, search_orders
from sync.models import StoreRevision
from tests.builders import build_paid_order
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


@transaction.atomic
def can_lock_store():
    return bool(StoreRevision.objects.select_for_update(skip_locked=True))


@pytest.mark.parametrize(
    "read_order",
    [
        get_order,
        lambda store_id, **_: search_orders(store_id=store_id, query="", after=None, limit=1),
    ],
    ids=["get_order", "search_orders"],
)
def test_writers_wait_while_the_lines_load(store, save_order, read_order):
    order_id = UUID(save_order(build_paid_order())["id"])
    lock_results = []

    def try_lock_before_lines(execute, sql, *args):
        if "orders_orderline" in sql:
            lock_results.extend(run_concurrently(can_lock_store))
        return execute(sql, *args)

    with connection.execute_wrapper(try_lock_before_lines):
        read_order(store_id=store.id, order_id=order_id)

    assert lock_results == [False]
