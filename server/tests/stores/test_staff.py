import pytest

from tests.builders import EARLIER_TIMESTAMP, LATER_TIMESTAMP, build_change, build_staff_member
from tests.clients import get_rejection, pull_records, push_changes, push_record, save_record
from tests.factories import StaffMemberFactory, UserFactory


def test_stale_edit_does_not_reactivate_a_staff_member(device_client):
    member = build_staff_member(activeUpdatedAt=EARLIER_TIMESTAMP)
    save_record(device_client, "staffMember", member)
    save_record(device_client, "staffMember", build_staff_member(id=member["id"], active=False))

    merged = save_record(
        device_client, "staffMember", member | {"role": "baker"}, timestamp=LATER_TIMESTAMP
    )

    assert (merged["role"], merged["active"]) == ("baker", False)


def test_deactivation_that_arrives_after_a_later_edit_applies(device_client):
    member = build_staff_member(role="baker", activeUpdatedAt=EARLIER_TIMESTAMP)
    save_record(device_client, "staffMember", member, timestamp=LATER_TIMESTAMP)

    deactivated = build_staff_member(id=member["id"], role="cashier", active=False)
    merged = save_record(device_client, "staffMember", deactivated)

    assert (merged["role"], merged["active"]) == ("baker", False)


def test_later_reactivation_applies(device_client):
    member = save_record(device_client, "staffMember", build_staff_member(active=False))

    reactivated = member | {"active": True, "activeUpdatedAt": LATER_TIMESTAMP}

    assert save_record(device_client, "staffMember", reactivated)["active"] is True


@pytest.mark.parametrize("edit", [{"active": False}, {"role": "cashier"}])
def test_last_active_manager_is_kept(device_client, manager, edit):
    record = build_staff_member(id=manager.id, role="manager") | edit

    result = push_record(device_client, "staffMember", record)

    assert get_rejection(result) == (409, "A store needs at least one active manager.")
    [stored] = pull_records(device_client, "staffMember")
    assert (stored["role"], stored["active"]) == ("manager", True)


def test_last_staff_member_with_an_account_is_kept(device_client, store, manager):
    second_manager = StaffMemberFactory(store=store, auth_user=None)
    record = build_staff_member(id=manager.id, role="manager", active=False)

    result = push_record(device_client, "staffMember", record, staffId=second_manager.id)

    assert get_rejection(result) == (
        409,
        "This person has the only account that can sign devices in, so they must stay active.",
    )
    assert device_client.get("/sync").status_code == 200


def test_manager_added_offline_can_edit_staff_in_the_same_push(device_client, manager):
    new_manager = build_staff_member(role="manager")
    changes = [
        build_change("staffMember", new_manager, staffId=manager.id),
        build_change("staffMember", build_staff_member(), staffId=new_manager["id"]),
    ]

    results = push_changes(device_client, changes)

    assert [result["outcome"] for result in results] == ["applied", "applied"]


def test_demoted_manager_cannot_edit_staff_in_the_same_push(device_client, store, manager):
    demoted = build_staff_member(id=StaffMemberFactory(store=store).id, role="cashier")
    changes = [
        build_change("staffMember", demoted, staffId=manager.id),
        build_change("staffMember", demoted | {"role": "manager"}, staffId=demoted["id"]),
    ]

    results = push_changes(device_client, changes)

    assert [result["outcome"] for result in results] == ["applied", "rejected"]


def test_device_cannot_link_a_staff_member_to_an_account(device_client):
    record = build_staff_member(authUserId=UserFactory().id)

    assert save_record(device_client, "staffMember", record)["authUserId"] is None


def test_edit_keeps_the_linked_account(device_client, manager):
    record = build_staff_member(id=manager.id, role="manager", authUserId=None)

    merged = save_record(device_client, "staffMember", record)

    assert merged["authUserId"] == str(manager.auth_user_id)
