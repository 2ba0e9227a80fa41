import pytest

from tests.builders import LATER_TIMESTAMP
from tests.clients import get_rejection, pull_records, push_record, save_record
from tests.production_builders import build_stock_count


def test_first_version_of_a_count_stays(device_client):
    count = save_record(device_client, "stockCount", build_stock_count(onHand=12))

    merged = save_record(
        device_client, "stockCount", count | {"onHand": 99}, timestamp=LATER_TIMESTAMP
    )

    assert merged["onHand"] == 12


def test_count_of_zero_and_waste_are_separate_entries(device_client, set_server_time):
    set_server_time(LATER_TIMESTAMP)
    count = build_stock_count(onHand=0)
    waste = build_stock_count(itemId=count["itemId"], onHand=None, wasted=3, wasteReason="burnt")

    save_record(device_client, "stockCount", count)
    save_record(device_client, "stockCount", waste)

    assert pull_records(device_client, "stockCount") == [count, waste]


@pytest.mark.parametrize(
    "fields", [{"wasted": 3}, {"onHand": None}, {"onHand": -1}, {"onHand": 10_000}]
)
def test_invalid_entry_is_rejected(device_client, fields):
    result = push_record(device_client, "stockCount", build_stock_count(**fields))

    assert get_rejection(result)[0] == 400
