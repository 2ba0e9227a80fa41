import pytest

from tests.builders import TIMESTAMP
from tests.clients import pull_records, save_record
from tests.production_builders import (
    build_bake_batch,
    build_dough_batch,
    build_recipe,
    build_stock_count,
)

ONE_DAY_LATER = "2026-01-17T13:00:00.000Z"
ONE_WEEK_LATER = "2026-01-23T13:00:00.000Z"
USED_FIELDS = {"state": "used", "usedAt": TIMESTAMP}
DONE_FIELDS = {"state": "done", "doneAt": TIMESTAMP}


@pytest.mark.parametrize(
    ("record_type", "record"),
    [
        ("recipe", build_recipe()),
        ("doughBatch", build_dough_batch()),
        ("bakeBatch", build_bake_batch()),
    ],
)
def test_first_pull_includes_recipes_and_unfinished_batches_at_any_age(
    device_client, set_server_time, record_type, record
):
    save_record(device_client, record_type, record)
    set_server_time(ONE_WEEK_LATER)

    assert pull_records(device_client, record_type) == [record]


@pytest.mark.parametrize(
    ("record_type", "record"),
    [
        ("doughBatch", build_dough_batch(**USED_FIELDS)),
        ("bakeBatch", build_bake_batch(**DONE_FIELDS)),
        ("stockCount", build_stock_count()),
    ],
)
@pytest.mark.parametrize(("now", "expected_count"), [(ONE_DAY_LATER, 1), (ONE_WEEK_LATER, 0)])
def test_first_pull_includes_finished_records_since_yesterday(
    device_client, set_server_time, record_type, record, now, expected_count
):
    save_record(device_client, record_type, record)
    set_server_time(now)

    assert len(pull_records(device_client, record_type)) == expected_count


@pytest.mark.parametrize(("dough_fields", "expected_count"), [({}, 1), (USED_FIELDS, 0)])
def test_first_pull_includes_an_old_bake_only_while_its_dough_is_unfinished(
    device_client, set_server_time, dough_fields, expected_count
):
    dough = save_record(device_client, "doughBatch", build_dough_batch(**dough_fields))
    bake = build_bake_batch(
        doughBatchId=dough["id"], approvedById=device_client.staff_id, **DONE_FIELDS
    )
    save_record(device_client, "bakeBatch", bake)
    set_server_time(ONE_WEEK_LATER)

    assert len(pull_records(device_client, "bakeBatch")) == expected_count
