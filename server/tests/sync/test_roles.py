import pytest

from stores.models import Role
from tests.builders import build_category, build_paid_order, build_staff_member, generate_id
from tests.clients import get_rejection, push_record
from tests.factories import StaffMemberFactory
from tests.sync.samples import build_sample

MANAGER_RECORD_TYPES = ["store", "device", "staffMember", "category", "menuItem", "modifierGroup"]
MANAGER_REQUIRED = (403, "Only a manager can make this change.")


@pytest.mark.parametrize("record_type", MANAGER_RECORD_TYPES)
@pytest.mark.parametrize("role", [Role.CASHIER, Role.KITCHEN, Role.BAKER])
def test_settings_record_requires_a_manager(device_client, store, record_type, role):
    author = StaffMemberFactory(store=store, role=role)
    record = build_sample(device_client, record_type)

    result = push_record(device_client, record_type, record, staffId=author.id)

    assert get_rejection(result) == MANAGER_REQUIRED


def test_manager_override_authorizes_a_change(device_client, manager, cashier):
    result = push_record(
        device_client, "category", build_category(), staffId=cashier.id, approvedById=manager.id
    )

    assert result["outcome"] == "applied"


def test_cashier_cannot_approve_their_own_promotion(device_client, cashier):
    promoted = build_staff_member(id=cashier.id, role="manager")

    result = push_record(
        device_client, "staffMember", promoted, staffId=cashier.id, approvedById=cashier.id
    )

    assert get_rejection(result) == MANAGER_REQUIRED


def test_deactivated_manager_cannot_edit_the_menu(device_client, store):
    author = StaffMemberFactory(store=store, active=False)

    result = push_record(device_client, "category", build_category(), staffId=author.id)

    assert get_rejection(result) == MANAGER_REQUIRED


@pytest.mark.parametrize("staff_fields", [{"role": Role.BAKER}, {"active": False}])
def test_sale_is_accepted_after_its_cashier_lost_the_role(device_client, store, staff_fields):
    author = StaffMemberFactory(store=store, **staff_fields)
    sale = build_paid_order(createdBy=author.id)

    assert push_record(device_client, "order", sale, staffId=author.id)["outcome"] == "applied"


def test_sale_is_accepted_from_a_cashier_who_never_synced(device_client):
    result = push_record(device_client, "order", build_paid_order(), staffId=generate_id())

    assert result["outcome"] == "applied"
