import pytest

from tests.accounts.actions import NEW_PASSWORD, get_error
from tests.clients import post_json
from tests.factories import PASSWORD, StaffMemberFactory, UserFactory


def confirm_password(client, staff_member, password=PASSWORD):
    return post_json(client, f"/staff/{staff_member.id}/confirm-password", {"password": password})


def test_password_is_that_of_the_manager_not_of_the_device(device_client, store):
    user = UserFactory(password=NEW_PASSWORD)
    second_manager = StaffMemberFactory(store=store, auth_user=user)

    assert confirm_password(device_client, second_manager, NEW_PASSWORD).status_code == 204
    assert get_error(confirm_password(device_client, second_manager)) == (403, "wrong_password")


@pytest.mark.parametrize("fields", [{"auth_user": None}, {"active": False}, {"role": "cashier"}])
def test_only_an_active_manager_with_an_account_is_confirmed(device_client, store, fields):
    member = StaffMemberFactory(store=store, **{"auth_user": UserFactory()} | fields)

    assert confirm_password(device_client, member).status_code == 404


def test_manager_of_another_store_is_not_found(other_store_client, manager):
    assert confirm_password(other_store_client, manager).status_code == 404
