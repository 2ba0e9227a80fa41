import pytest

from stores.models import Role
from tests.clients import get_rejection, push_record, save_record
from tests.factories import StaffMemberFactory
from tests.production_builders import (
    build_bake_batch,
    build_dough_batch,
    build_recipe,
    build_stock_count,
)

BUILDERS = {
    "doughBatch": build_dough_batch,
    "bakeBatch": build_bake_batch,
    "stockCount": build_stock_count,
}


@pytest.mark.parametrize("record_type", BUILDERS)
def test_baker_writes_production_records(device_client, baker_id, record_type):
    record = BUILDERS[record_type]()

    assert save_record(device_client, record_type, record, staffId=baker_id) == record


@pytest.mark.parametrize("record_type", BUILDERS)
@pytest.mark.parametrize("role", [Role.CASHIER, Role.KITCHEN])
def test_other_roles_cannot_write_production_records(device_client, store, record_type, role):
    staff_id = str(StaffMemberFactory(store=store, role=role).id)

    result = push_record(device_client, record_type, BUILDERS[record_type](), staffId=staff_id)

    assert get_rejection(result) == (403, "Only a manager or baker can make this change.")


def test_baker_cannot_write_a_recipe(device_client, baker_id):
    result = push_record(device_client, "recipe", build_recipe(), staffId=baker_id)

    assert get_rejection(result) == (403, "Only a manager can make this change.")


@pytest.mark.parametrize(
    ("record_type", "field_name"),
    [
        ("doughBatch", "recipeId"),
        ("doughBatch", "staffId"),
        ("doughBatch", "approvedById"),
        ("bakeBatch", "itemId"),
        ("bakeBatch", "doughBatchId"),
        ("bakeBatch", "staffId"),
        ("bakeBatch", "approvedById"),
        ("stockCount", "itemId"),
        ("stockCount", "staffId"),
    ],
)
def test_reference_to_another_store_is_rejected(
    device_client, other_store_client, menu_item, record_type, field_name
):
    foreign_ids = {
        "recipeId": save_record(device_client, "recipe", build_recipe())["id"],
        "doughBatchId": save_record(device_client, "doughBatch", build_dough_batch())["id"],
        "itemId": menu_item["id"],
        "staffId": device_client.staff_id,
        "approvedById": device_client.staff_id,
    }
    record = BUILDERS[record_type](**{field_name: foreign_ids[field_name]})

    assert get_rejection(push_record(other_store_client, record_type, record))[0] == 404
