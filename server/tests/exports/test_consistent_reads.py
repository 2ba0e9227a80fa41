"""A day of the orders table spans several queries, and a write may commit between them."""

from datetime import date
from decimal import Decimal

import pytest

from exports import order_rows
from orders.models import Refund, RefundStatus
from reports.refunds import list_sales_reductions
from tests.builders import BUSINESS_DATE, pay_order
from tests.concurrency import run_concurrently
from tests.order_builders import build_order_of_871, build_refunded_lines


@pytest.mark.django_db(transaction=True)
def test_day_keeps_its_version_while_a_refund_fails(store, save_order, add_refund, monkeypatch):
    order = save_order(pay_order(build_order_of_871()))
    lines = build_refunded_lines(order, qty=1)
    save_order(add_refund(order, 436, taxCents=36, lines=lines))
    Refund.objects.update(status=RefundStatus.PENDING)

    def fail_refund_after_listing(scope):
        reductions = list_sales_reductions(scope)
        run_concurrently(lambda: Refund.objects.update(status=RefundStatus.FAILED))
        return reductions

    monkeypatch.setattr(order_rows, "list_sales_reductions", fail_refund_after_listing)

    rows = order_rows.build_order_rows(store, date.fromisoformat(BUSINESS_DATE))

    total_index = order_rows.ORDER_HEADER.index("Total")
    assert [row[total_index] for row in rows] == [Decimal("8.71"), Decimal("-4.36")]
    assert Refund.objects.get().status == "failed"
