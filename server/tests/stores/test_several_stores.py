import time

import pytest
from rest_framework.test import APIClient

from accounts.models import Device
from stores.models import StaffMember
from tests.accounts.actions import fetch_grant, get_error
from tests.builders import BUSINESS_DATE, build_paid_order, build_store_setup
from tests.clients import DeviceClient, post_json, pull_records, save_record, sign_in
from tests.factories import PASSWORD, StaffMemberFactory


@pytest.fixture
def second_membership(manager):
    return StaffMemberFactory(store__name="Atlantic Avenue", auth_user=manager.auth_user)


@pytest.fixture
def grant(device_client):
    return fetch_grant(device_client)


def post_sign_in(membership, **fields):
    credentials = {"email": membership.auth_user.email, "password": PASSWORD}
    return post_json(APIClient(), "/auth/sign-in", credentials | fields)


def compare_stores(client, grant):
    body = {"grant": grant, "startDate": BUSINESS_DATE, "endDate": BUSINESS_DATE}
    return post_json(client, "/account/comparison", body)


def test_email_and_password_alone_sign_in_to_the_oldest_store(store, second_membership):
    result = sign_in(second_membership.auth_user.email).json()

    assert result.keys() == {"token", "refreshToken", "deviceId", "storeId"}
    assert result["storeId"] == str(store.id)


def test_offered_stores_register_no_device(second_membership):
    stores = post_sign_in(second_membership, offersStores=True).json()["stores"]

    assert [store["name"] for store in stores] == ["Court Street", "Atlantic Avenue"]
    assert Device.objects.count() == 0


def test_only_active_store_needs_no_choice(manager, second_membership):
    StaffMember.objects.filter(id=manager.id).update(active=False)

    result = post_sign_in(manager, offersStores=True).json()

    assert result["storeId"] == str(second_membership.store_id)


def test_chosen_store_is_signed_in_to(second_membership):
    store_id = str(second_membership.store_id)

    result = post_sign_in(second_membership, storeId=store_id, offersStores=True).json()

    assert result["storeId"] == store_id


def test_store_of_another_account_cannot_be_chosen(manager, other_store_client):
    assert post_sign_in(manager, storeId=other_store_client.device.store_id).status_code == 401


def test_comparison_has_the_totals_of_each_managed_store(
    device_client, second_membership, other_store_client, grant
):
    second_client = DeviceClient(second_membership)
    for client in (device_client, second_client, second_client, other_store_client):
        save_record(client, "order", build_paid_order())

    rows = compare_stores(device_client, grant).json()

    assert [
        (row["store"]["name"], row["totals"]["netCents"], row["averageTicketCents"]) for row in rows
    ] == [("Atlantic Avenue", 500, 250), ("Court Street", 250, 250)]


@pytest.mark.parametrize("edit", [{"active": False}, {"role": "cashier"}])
def test_comparison_omits_a_store_that_is_no_longer_managed(
    device_client, second_membership, grant, edit
):
    StaffMember.objects.filter(id=second_membership.id).update(**edit)

    [row] = compare_stores(device_client, grant).json()

    assert row["store"]["name"] == "Court Street"


def test_token_alone_reads_nothing_of_the_accounts_other_store(device_client, second_membership):
    save_record(device_client, "order", build_paid_order())
    client = DeviceClient(second_membership)

    assert pull_records(client, "order") == []
    assert [store["name"] for store in pull_records(client, "store")] == ["Atlantic Avenue"]
    assert get_error(compare_stores(client, "account")) == (403, "password_required")
    assert post_json(client, "/stores", build_store_setup()).json() == {
        "storeId": str(second_membership.store_id)
    }


def test_grant_is_bound_to_its_device(second_device_client, grant):
    assert get_error(compare_stores(second_device_client, grant)) == (403, "password_required")


def test_grant_ends_with_a_password_change(device_client, manager, grant):
    manager.auth_user.set_password("pumpernickel 77")
    manager.auth_user.save()

    assert get_error(compare_stores(device_client, grant)) == (403, "password_required")


def test_grant_expires_after_15_minutes(device_client, grant, monkeypatch):
    expiry_time = time.time() + 15 * 60 + 1
    monkeypatch.setattr("time.time", lambda: expiry_time)

    assert get_error(compare_stores(device_client, grant)) == (403, "password_required")
