from datetime import UTC, datetime, timedelta

import pytest

from forecasts.movements import load_movements
from tests.builders import build_order_line, build_paid_order
from tests.production_builders import build_timestamp

DAY_START = datetime(2026, 1, 16, tzinfo=UTC)


@pytest.mark.parametrize(("refund_time", "expected_qty"), [("15:00", 1), ("17:00", 2)])
def test_only_a_refund_before_the_kitchen_time_saves_stock(
    store, save_order, add_refund, refund_time, expected_qty
):
    line = build_order_line(unitPriceCents=400, qty=2)
    order = build_paid_order(
        lines=[line],
        kitchenState="queued",
        kitchenAt=build_timestamp("16:00"),
        dueAt=build_timestamp("16:30"),
    )
    refund = {
        "lines": [{"lineId": line["id"], "qty": 1}],
        "createdAt": build_timestamp(refund_time),
    }
    save_order(add_refund(order, 436, taxCents=36, **refund))

    movements = load_movements(store.id, DAY_START, DAY_START + timedelta(days=1))

    assert [movement.qty for movement in movements] == [expected_qty]
