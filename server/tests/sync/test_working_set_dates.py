"""Records that last changed before yesterday, but count on a later date."""

import pytest

from tests.builders import build_completed_order
from tests.clients import pull_page, save_record
from tests.production_builders import build_stock_count
from tests.shift_builders import build_cash_movement


@pytest.mark.parametrize(
    ("record_type", "record", "is_expected"),
    [
        ("order", build_completed_order(businessDate="2026-01-17"), True),
        ("order", build_completed_order(kitchenAt="2026-01-17T13:00:00.000Z"), True),
        ("order", build_completed_order(businessDate="2026-01-16"), False),
        ("stockCount", build_stock_count(date="2026-01-17"), True),
        ("cashMovement", build_cash_movement(kind="paid_in", businessDate="2026-01-17"), True),
    ],
)
def test_first_pull_brings_what_is_dated_yesterday_or_later(
    device_client, set_server_time, record_type, record, is_expected
):
    set_server_time("2026-01-18T15:00:00.000Z")
    save_record(device_client, record_type, record)

    pulled_ids = {entry["record"]["id"] for entry in pull_page(device_client)["records"]}

    assert (record["id"] in pulled_ids) is is_expected
