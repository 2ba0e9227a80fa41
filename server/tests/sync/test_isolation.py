"""One store can neither read nor write another's records.

A new record type needs a row in SAMPLE_BUILDERS, and one in REFERENCES per id that it refers to.
"""

import pytest

from sync.registry import RECORD_TYPES
from tests.builders import LATER_TIMESTAMP, build_change, build_paid_order
from tests.clients import pull_page, push_changes, push_record
from tests.json_paths import get_value, replace_value
from tests.sync.samples import SAMPLE_BUILDERS, build_sample, save_sample

# Record type, path of the reference, referenced record type, path of the referenced id.
REFERENCES = [
    ("menuItem", "categoryId", "category", "id"),
    ("modifierGroup", "itemIds.0", "menuItem", "id"),
    ("order", "createdBy", "staffMember", "id"),
    ("order", "lines.0.itemId", "menuItem", "id"),
    ("order", "lines.0.modifiers.0.optionId", "modifierGroup", "options.0.id"),
    ("order", "payments.0.staffId", "staffMember", "id"),
    ("order", "payments.0.deviceId", "device", "id"),
    ("order", "events.0.staffId", "staffMember", "id"),
    ("order", "reviewedById", "staffMember", "id"),
    ("order", "discount.presetId", "discountPreset", "id"),
    ("order", "discount.approvedById", "staffMember", "id"),
    ("order", "lines.0.discount.presetId", "discountPreset", "id"),
    ("order", "lines.0.discount.approvedById", "staffMember", "id"),
    ("order", "lines.0.modifiers.0.stockItemId", "menuItem", "id"),
    ("order", "refunds.0.staffId", "staffMember", "id"),
    ("order", "refunds.0.approvedById", "staffMember", "id"),
    ("order", "refunds.0.deviceId", "device", "id"),
    ("menuItem", "recipeId", "recipe", "id"),
    ("modifierGroup", "options.0.stockItemId", "menuItem", "id"),
    ("soldOutFlag", "id", "menuItem", "id"),
    ("doughBatch", "recipeId", "recipe", "id"),
    ("doughBatch", "staffId", "staffMember", "id"),
    ("doughBatch", "approvedById", "staffMember", "id"),
    ("bakeBatch", "itemId", "menuItem", "id"),
    ("bakeBatch", "doughBatchId", "doughBatch", "id"),
    ("bakeBatch", "staffId", "staffMember", "id"),
    ("bakeBatch", "approvedById", "staffMember", "id"),
    ("stockCount", "itemId", "menuItem", "id"),
    ("stockCount", "staffId", "staffMember", "id"),
]
PRIMARY_KEYS = [
    (name, path)
    for name in SAMPLE_BUILDERS
    for path in ["id", *(f"{table.key}.0.id" for table in RECORD_TYPES[name].child_tables)]
]


@pytest.fixture(autouse=True)
def keep_samples_in_working_set(set_server_time):
    set_server_time(LATER_TIMESTAMP)


def pull_record_ids(client, **query):
    return {entry["record"]["id"] for entry in pull_page(client, **query)["records"]}


def test_every_record_type_that_devices_write_has_a_sample():
    assert SAMPLE_BUILDERS.keys() == RECORD_TYPES.keys() - {"forecast"}


@pytest.mark.parametrize("record_type", SAMPLE_BUILDERS)
def test_first_pull_excludes_another_store(device_client, other_store_client, record_type):
    foreign_record = save_sample(other_store_client, record_type)
    own_record = save_sample(device_client, record_type)

    record_ids = pull_record_ids(device_client, storeId=other_store_client.device.store_id)

    assert own_record["id"] in record_ids
    assert foreign_record["id"] not in record_ids


@pytest.mark.parametrize("record_type", SAMPLE_BUILDERS)
def test_cursor_of_another_store_reads_only_own_records(
    device_client, other_store_client, record_type
):
    foreign_cursor = pull_page(other_store_client)["cursor"]
    foreign_record = save_sample(other_store_client, record_type)
    own_record = save_sample(device_client, record_type)

    record_ids = pull_record_ids(device_client, since=foreign_cursor)

    assert own_record["id"] in record_ids
    assert foreign_record["id"] not in record_ids


@pytest.mark.parametrize("get_sample", [build_sample, save_sample])
@pytest.mark.parametrize(("record_type", "path"), PRIMARY_KEYS)
def test_row_of_another_store_cannot_be_overwritten(
    device_client, other_store_client, get_sample, record_type, path
):
    foreign_id = get_value(save_sample(other_store_client, record_type), path)
    foreign_page = pull_page(other_store_client)
    record = replace_value(get_sample(device_client, record_type), path, foreign_id)

    result = push_record(device_client, record_type, record, timestamp=LATER_TIMESTAMP)

    assert foreign_id not in str([result, pull_page(device_client)])
    assert pull_page(other_store_client) == foreign_page


@pytest.mark.parametrize(("record_type", "path", "target_type", "target_path"), REFERENCES)
def test_reference_to_another_store_is_rejected(
    device_client, other_store_client, record_type, path, target_type, target_path
):
    foreign_id = get_value(save_sample(other_store_client, target_type), target_path)
    record = replace_value(build_sample(device_client, record_type), path, foreign_id)

    result = push_record(device_client, record_type, record)

    assert (result["outcome"], result.get("status")) == ("rejected", 404)
    assert record["id"] not in pull_record_ids(device_client)


@pytest.mark.parametrize("field", ["staffId", "approvedById"])
@pytest.mark.parametrize("record_type", SAMPLE_BUILDERS)
def test_manager_of_another_store_cannot_author_or_approve(
    device_client, other_store_client, record_type, field
):
    record = build_sample(device_client, record_type)

    result = push_record(device_client, record_type, record, **{field: other_store_client.staff_id})

    assert (result["outcome"], result.get("status")) == ("rejected", 404)


@pytest.mark.parametrize("record_type", SAMPLE_BUILDERS)
def test_store_id_inside_a_record_is_ignored(device_client, other_store_client, record_type):
    foreign_page = pull_page(other_store_client)
    fields = dict.fromkeys(["store", "storeId", "store_id"], other_store_client.device.store_id)

    push_record(device_client, record_type, build_sample(device_client, record_type) | fields)

    assert pull_page(other_store_client) == foreign_page


def test_replaying_a_change_of_another_store_returns_no_record(device_client, other_store_client):
    change = build_change("order", build_paid_order())
    push_changes(other_store_client, [change])

    [result] = push_changes(device_client, [change | {"record": {}}])

    assert result.keys() == {"changeId", "outcome", "status", "reason"}


def test_change_id_used_by_another_store_does_not_drop_a_sale(device_client, other_store_client):
    change_id = push_record(other_store_client, "order", build_paid_order())["changeId"]
    sale = build_paid_order()

    result = push_record(device_client, "order", sale, id=change_id)

    assert result["confirmed"]["record"]["id"] == sale["id"]


def test_refund_of_a_payment_of_another_store_is_rejected(device_client, other_store_client):
    foreign_id = get_value(save_sample(other_store_client, "order"), "payments.0.id")
    order = replace_value(build_sample(device_client, "order"), "refunds.0.paymentId", foreign_id)

    result = push_record(device_client, "order", order)

    assert result["reason"] == "A refund is for a payment that this order did not receive."
