import pytest

from tests.builders import LATER_TIMESTAMP, TIMESTAMP, build_change, generate_id
from tests.clients import get_rejection, pull_records, push_changes, push_record, save_record
from tests.marks import in_either_order
from tests.production_builders import (
    build_bake_batch,
    build_dough_batch,
    build_stock_count,
    build_timestamp,
)

READY_FIELDS = {"state": "ready", "retardStartAt": build_timestamp("00:00"), "readyAt": TIMESTAMP}
for_each_timer = pytest.mark.parametrize(
    ("state", "start_field", "deadline_field"),
    [("boiling", "startedAt", "boilEndsAt"), ("baking", "ovenStartAt", "ovenEndsAt")],
)


def merge_versions(client, first_fields, second_fields):
    """Push two edits of one planned batch, the second as the last writer."""
    bake = build_bake_batch()
    save_record(client, "bakeBatch", bake | first_fields)
    return save_record(client, "bakeBatch", bake | second_fields, timestamp=LATER_TIMESTAMP)


def test_stale_done_stays_before_the_count_of_40(
    device_client, second_device_client, set_server_time
):
    set_server_time(TIMESTAMP)
    bake = build_bake_batch(qty=48, state="done", doneAt=build_timestamp("07:00"))
    count = build_stock_count(itemId=bake["itemId"], onHand=40, at=build_timestamp("07:30"))
    stale_bake = bake | {"doneAt": build_timestamp("08:00")}
    save_record(device_client, "bakeBatch", bake, timestamp=bake["doneAt"])
    save_record(device_client, "stockCount", count, timestamp=count["at"])

    save_record(second_device_client, "bakeBatch", stale_bake, timestamp=stale_bake["doneAt"])

    assert pull_records(second_device_client, "bakeBatch") == [bake]
    assert pull_records(second_device_client, "stockCount") == [count]


def test_first_done_keeps_its_date_and_loss(device_client):
    merged = merge_versions(
        device_client,
        {"state": "done", "doneAt": TIMESTAMP, "lostQty": 3},
        {"state": "done", "doneAt": LATER_TIMESTAMP, "businessDate": "2026-01-17"},
    )

    assert (merged["businessDate"], merged["lostQty"]) == ("2026-01-16", 3)


def test_done_wins_over_a_later_cancellation(device_client):
    merged = merge_versions(
        device_client,
        {"state": "done", "doneAt": TIMESTAMP},
        {"state": "cancelled", "cancelledAt": LATER_TIMESTAMP},
    )

    assert merged["state"] == "done"


@for_each_timer
def test_stale_start_does_not_restart_a_timer(device_client, state, start_field, deadline_field):
    first = {start_field: build_timestamp("07:00"), deadline_field: build_timestamp("07:15")}
    stale = {start_field: build_timestamp("07:10"), deadline_field: build_timestamp("07:25")}

    merged = merge_versions(device_client, first | {"state": state}, stale | {"state": state})

    assert merged[deadline_field] == "2026-01-16T07:15:00.000Z"


@for_each_timer
@in_either_order
def test_extended_timer_stays_extended(device_client, state, start_field, deadline_field, arrange):
    running = {
        "state": state,
        start_field: build_timestamp("07:00"),
        deadline_field: build_timestamp("07:15"),
    }
    extended = running | {deadline_field: build_timestamp("07:16")}

    merged = merge_versions(device_client, *arrange([running, extended]))

    assert merged[deadline_field] == "2026-01-16T07:16:00.000Z"


def test_bake_from_unready_dough_without_approval_is_rejected(device_client, baker_id):
    dough = save_record(device_client, "doughBatch", build_dough_batch())
    bake = build_bake_batch(doughBatchId=dough["id"])

    assert get_rejection(push_record(device_client, "bakeBatch", bake, staffId=baker_id)) == (
        403,
        "A manager must approve baking from dough that is not ready.",
    )


def test_bake_from_unready_dough_stores_its_approver(device_client, manager, baker_id):
    dough = save_record(device_client, "doughBatch", build_dough_batch())
    bake = build_bake_batch(doughBatchId=dough["id"])

    merged = save_record(
        device_client, "bakeBatch", bake, staffId=baker_id, approvedById=str(manager.id)
    )

    assert merged["approvedById"] == str(manager.id)


def test_offline_queue_from_mixing_to_baking_syncs_in_one_push(device_client, baker_id):
    dough = build_dough_batch()
    changes = [
        build_change("doughBatch", dough, staffId=baker_id),
        build_change("doughBatch", dough | READY_FIELDS, staffId=baker_id),
        build_change("bakeBatch", build_bake_batch(doughBatchId=dough["id"]), staffId=baker_id),
    ]

    results = push_changes(device_client, changes)

    assert [result["outcome"] for result in results] == ["applied", "applied", "applied"]


def test_bake_from_unknown_dough_is_rejected(device_client):
    result = push_record(device_client, "bakeBatch", build_bake_batch(doughBatchId=generate_id()))

    assert get_rejection(result) == (404, "Its dough batch was not found in this store.")


@pytest.mark.parametrize("fields", [{"qty": 0}, {"qty": 501}, {"lostQty": 49}, {"state": "done"}])
def test_invalid_bake_is_rejected(device_client, fields):
    result = push_record(device_client, "bakeBatch", build_bake_batch(**fields))

    assert get_rejection(result)[0] == 400
