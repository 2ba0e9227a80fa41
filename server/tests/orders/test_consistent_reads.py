"""An order spans several queries, and a push may commit between them."""

from uuid import UUID

import pytest
from django.db import connection

from orders.models import OrderLine
from orders.selectors import get_order, search_orders
from tests.builders import LATER_TIMESTAMP, build_open_order, build_order_line, edit_order
from tests.clients import pull_records
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.mark.parametrize("reader_name", ["get_order", "search_orders", "pull_records"])
def test_read_keeps_its_version_while_a_push_commits(
    store, second_device_client, save_order, reader_name
):
    order = save_order(build_open_order(lines=[build_order_line(qty=1)]))
    edited = edit_order(order, lines=[build_order_line(qty=2)], linesUpdatedAt=LATER_TIMESTAMP)
    readers = {
        "get_order": lambda: [get_order(store_id=store.id, order_id=UUID(order["id"]))],
        "search_orders": lambda: search_orders(store_id=store.id, query="", after=None, limit=1),
        "pull_records": lambda: pull_records(second_device_client, "order"),
    }

    def push_before_lines(execute, sql, *args):
        if "orders_orderline" in sql:
            run_concurrently(lambda: save_order(edited))
        return execute(sql, *args)

    with connection.execute_wrapper(push_before_lines):
        [read_order] = readers[reader_name]()

    assert [line["qty"] for line in read_order["lines"]] == [1]
    assert OrderLine.objects.get().qty == 2
