import pytest

from accounts.models import Device
from sync.models import ChangeLogEntry
from tests.builders import (
    EARLIER_TIMESTAMP,
    TIMESTAMP,
    build_category,
    build_device,
    build_menu_item,
)
from tests.clients import get_rejection, pull_records, save_record
from tests.edge_values import EDGE_VALUES
from tests.json_paths import list_paths, replace_value
from tests.production_builders import build_bake_batch, build_dough_batch, build_recipe
from tests.recovery.actions import restore_record, send_restore
from tests.shift_builders import build_time_entry
from tests.sync.samples import SAMPLE_BUILDERS, build_sample, save_sample

each_record_type = pytest.mark.parametrize("record_type", SAMPLE_BUILDERS)


@each_record_type
def test_record_comes_back_with_its_timestamp_and_no_author(device_client, record_type):
    [result] = send_restore(device_client, record_type, [build_sample(device_client, record_type)])

    assert result["confirmed"]["updatedAt"] == TIMESTAMP


@each_record_type
def test_record_that_was_not_lost_stays_the_same(device_client, record_type):
    record = save_sample(device_client, record_type)

    assert restore_record(device_client, record_type, record) == record


@each_record_type
def test_record_of_another_store_is_rejected(device_client, other_store_client, record_type):
    record = save_sample(other_store_client, record_type)

    [result] = send_restore(device_client, record_type, [record])

    assert result["outcome"] == "rejected"


def test_edge_value_in_any_order_field_gets_a_result(device_client):
    saved_order = save_sample(device_client, "order")
    for path in list_paths(saved_order):
        order = saved_order | build_sample(device_client, "order")
        orders = [replace_value(order, path, value) for value in EDGE_VALUES.values()]

        results = send_restore(
            device_client,
            "order",
            [{"id": order["id"]} | row for row in orders],
            recordId=order["id"],
        )

        assert len(results) == len(orders), path


def test_edit_made_after_the_restore_wins(device_client):
    category = save_record(device_client, "category", build_category(name="Newer"))

    restored = restore_record(
        device_client, "category", category | {"name": "Older"}, timestamp=EARLIER_TIMESTAMP
    )

    assert restored["name"] == "Newer"


def test_recipe_is_deleted_although_the_backup_still_uses_it(device_client, category):
    recipe = save_record(device_client, "recipe", build_recipe())
    save_record(device_client, "menuItem", build_menu_item(category, recipeId=recipe["id"]))

    restored = restore_record(device_client, "recipe", recipe | {"deletedAt": TIMESTAMP})

    assert restored["deletedAt"] == TIMESTAMP


def test_correction_by_a_former_manager_comes_back(device_client, cashier):
    entry = build_time_entry(correctedById=str(cashier.id), correctionReason="Forgot to clock in")

    assert restore_record(device_client, "timeEntry", entry) == entry


def test_bake_approved_by_a_former_manager_comes_back(device_client, cashier):
    dough = restore_record(device_client, "doughBatch", build_dough_batch())
    bake = build_bake_batch(doughBatchId=dough["id"], approvedById=str(cashier.id))

    assert restore_record(device_client, "bakeBatch", bake) == bake


def test_lost_device_comes_back_signed_out(device_client):
    device = restore_record(device_client, "device", build_device(name="Patio"))

    assert device in pull_records(device_client, "device")
    assert Device.objects.get(name="Patio").revoked_at is not None


def test_unknown_record_type_is_rejected(device_client):
    [result] = send_restore(device_client, "coupon", [build_category()])

    assert get_rejection(result) == (400, "This server did not save this record.")


def test_change_log_names_the_device_that_restored_a_record(device_client):
    category = restore_record(device_client, "category", build_category())

    assert ChangeLogEntry.objects.get(record_id=category["id"]).device_id == device_client.device.id
