import pytest

from stores.models import Role
from tests.builders import BUSINESS_DATE, LATER_TIMESTAMP, build_modifier_group
from tests.clients import pull_records, push_record, save_record
from tests.factories import StaffMemberFactory


def build_flag(target, sold_out_date=BUSINESS_DATE):
    return {"id": target["id"], "soldOutDate": sold_out_date}


@pytest.fixture(params=["item", "option"])
def target(request, device_client, menu_item):
    if request.param == "item":
        return menu_item
    return save_record(device_client, "modifierGroup", build_modifier_group())["options"][0]


@pytest.mark.parametrize("role", [Role.CASHIER, Role.KITCHEN, Role.BAKER])
def test_any_role_can_set_a_flag(device_client, store, target, role):
    author = StaffMemberFactory(store=store, role=role)

    save_record(device_client, "soldOutFlag", build_flag(target), staffId=author.id)

    assert pull_records(device_client, "soldOutFlag") == [build_flag(target)]


def test_stale_flag_does_not_undo_a_later_clearing(device_client, second_device_client, menu_item):
    save_record(
        device_client, "soldOutFlag", build_flag(menu_item, None), timestamp=LATER_TIMESTAMP
    )

    merged = save_record(second_device_client, "soldOutFlag", build_flag(menu_item))

    assert merged["soldOutDate"] is None


def test_another_store_cannot_set_a_flag(other_store_client, target):
    assert push_record(other_store_client, "soldOutFlag", build_flag(target))["status"] == 404
