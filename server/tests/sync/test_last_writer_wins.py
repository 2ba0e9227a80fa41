import pytest

from tests.builders import (
    EARLIER_TIMESTAMP,
    LATER_TIMESTAMP,
    TIMESTAMP,
    build_open_order,
    build_store,
    pay_order,
)
from tests.clients import pull_records, push_record, save_record

FUTURE_TIMESTAMP = "2099-01-01T00:00:00.000Z"


@pytest.mark.parametrize(
    ("timestamp", "expected_name"),
    [
        (LATER_TIMESTAMP, "Renamed"),
        (TIMESTAMP, "Renamed"),
        (EARLIER_TIMESTAMP, "Bagels"),
        ("2026-01-16T21:00:00+09:00", "Bagels"),
    ],
)
def test_later_timestamp_wins_and_then_later_arrival(
    device_client, category, timestamp, expected_name
):
    save_record(device_client, "category", category | {"name": "Renamed"}, timestamp=timestamp)

    assert pull_records(device_client, "category")[0]["name"] == expected_name


def test_stale_edit_does_not_lower_the_record_timestamp(device_client, category):
    result = push_record(device_client, "category", category, timestamp=EARLIER_TIMESTAMP)

    assert result["confirmed"]["updatedAt"] == TIMESTAMP


def test_delete_survives_a_later_edit(device_client, category):
    save_record(device_client, "category", category | {"deletedAt": TIMESTAMP})

    save_record(device_client, "category", category, timestamp=LATER_TIMESTAMP)

    assert pull_records(device_client, "category")[0]["deletedAt"] == TIMESTAMP


def test_stale_delete_beats_an_edit(device_client, category):
    deleted = category | {"deletedAt": EARLIER_TIMESTAMP}

    save_record(device_client, "category", deleted, timestamp=EARLIER_TIMESTAMP)

    assert pull_records(device_client, "category")[0]["deletedAt"] == EARLIER_TIMESTAMP


def test_store_settings_reach_another_device(device_client, second_device_client, store):
    save_record(device_client, "store", build_store(id=store.id, taxRatePct="8.25", dayStartHour=4))

    [pulled] = pull_records(second_device_client, "store")
    assert (pulled["taxRatePct"], pulled["dayStartHour"]) == ("8.250", 4)


def test_edit_from_a_fast_clock_does_not_block_later_edits(
    device_client, category, set_server_time
):
    set_server_time(TIMESTAMP)
    save_record(device_client, "category", category | {"name": "Fast"}, timestamp=FUTURE_TIMESTAMP)
    set_server_time(LATER_TIMESTAMP)

    merged = save_record(
        device_client, "category", category | {"name": "Later"}, timestamp=LATER_TIMESTAMP
    )

    assert merged["name"] == "Later"


def test_timestamps_inside_a_record_are_capped_at_arrival(device_client, set_server_time):
    set_server_time("2026-01-16T13:30:00.123456Z")
    sale = pay_order(build_open_order(createdAt=FUTURE_TIMESTAMP), createdAt=FUTURE_TIMESTAMP)

    order = save_record(device_client, "order", sale)

    assert order["createdAt"] == order["payments"][0]["createdAt"] == "2026-01-16T13:30:00.123Z"
