from functools import partial

import pytest

from stores.models import Store
from tests.builders import build_store_setup
from tests.clients import create_token_client, post_json, pull_records, sign_in
from tests.concurrency import run_concurrently
from tests.factories import StaffMemberFactory


def list_device_names(client):
    return sorted(device["name"] for device in pull_records(client, "device"))


def test_setup_saves_the_store(setup_client):
    setup = build_store_setup()

    response = post_json(setup_client, "/stores", setup)

    assert (response.status_code, response.json()) == (201, {"storeId": setup["store"]["id"]})
    [store] = pull_records(setup_client, "store")
    assert {name: store[name] for name in setup["store"]} == setup["store"]


def test_setup_makes_the_account_an_active_manager(setup_client, new_account):
    post_json(setup_client, "/stores", build_store_setup())

    [manager] = pull_records(setup_client, "staffMember")
    assert (manager["displayName"], manager["role"], manager["active"]) == (
        "Owner",
        "manager",
        True,
    )
    assert manager["authUserId"] == str(new_account.id)


def test_repeated_setup_changes_nothing(setup_client):
    first_response = post_json(setup_client, "/stores", build_store_setup(name="First"))

    second_response = post_json(setup_client, "/stores", build_store_setup(name="Second"))

    assert second_response.json() == first_response.json()
    assert Store.objects.get().name == "First"
    assert list_device_names(setup_client) == ["Device 1"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_setups_create_one_store_and_one_device(setup_client):
    post_setup = partial(post_json, setup_client, "/stores", build_store_setup())

    responses = run_concurrently(post_setup, post_setup)

    assert [response.status_code for response in responses] == [201, 201]
    assert Store.objects.count() == 1
    assert list_device_names(setup_client) == ["Device 1"]


def test_second_device_in_setup_joins_the_existing_store(setup_client, new_account):
    second_client = create_token_client(sign_in(new_account.email).json()["token"])
    first_response = post_json(setup_client, "/stores", build_store_setup())

    second_response = post_json(second_client, "/stores", build_store_setup())

    assert second_response.json() == first_response.json()
    assert list_device_names(second_client) == ["Device 1", "Device 2"]


def test_deactivated_staff_member_cannot_join_through_setup(
    setup_client, new_account, store, device_client
):
    StaffMemberFactory(store=store, auth_user=new_account, active=False)

    response = post_json(setup_client, "/stores", build_store_setup())

    assert response.status_code == 401
    assert list_device_names(device_client) == ["Register"]


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_sync_is_forbidden_before_setup(setup_client, method):
    response = setup_client.generic(method, "/sync")

    assert (response.status_code, response.json()["message"]) == (403, "Set up your store first.")


def test_device_can_sign_out_before_setup(setup_client):
    assert setup_client.post("/auth/sign-out").status_code == 204

    assert post_json(setup_client, "/stores", build_store_setup()).status_code == 401


@pytest.mark.parametrize(
    ("overrides", "expected_label"),
    [
        ({"name": " "}, "Name"),
        ({"name": "x" * 81}, "Name"),
        ({"taxRatePct": "-1"}, "Tax rate pct"),
        ({"taxRatePct": "100"}, "Tax rate pct"),
        ({"taxRatePct": "8.8755"}, "Tax rate pct"),
        ({"currency": "XYZ"}, "Currency"),
        ({"timeZone": "America/Brooklyn"}, "Time zone"),
        ({"openingHours": []}, "Opening hours"),
        ({"openingHours": [{"isOpen": True, "opensAt": "24:00"}] * 7}, "Opens at"),
        ({"lateThresholdMin": 0}, "Late threshold min"),
        ({"dayStartHour": 24}, "Day start hour"),
    ],
)
def test_invalid_store_error_names_the_field(setup_client, overrides, expected_label):
    response = post_json(setup_client, "/stores", build_store_setup(**overrides))

    assert response.status_code == 400
    assert response.json()["message"].partition(":")[0] == expected_label
    assert Store.objects.count() == 0


def test_plaintext_pin_is_refused(setup_client):
    setup = build_store_setup()
    setup["manager"]["pinHash"] = "1234"

    assert post_json(setup_client, "/stores", setup).status_code == 400


@pytest.mark.parametrize("key", ["store", "manager"])
def test_setup_cannot_reuse_an_id_of_another_store(setup_client, store, manager, key):
    setup = build_store_setup(name="Overwritten")
    setup[key]["id"] = {"store": store.id, "manager": manager.id}[key]

    assert post_json(setup_client, "/stores", setup).status_code == 409

    assert Store.objects.get().name == "Court Street"
    assert setup_client.get("/sync").status_code == 403
