import pytest

from tests.accounts.actions import invite_manager, preview_invitation, read_mailed_code
from tests.builders import build_category, build_device
from tests.clients import DeviceClient, pull_page, refresh_tokens, save_record
from tests.factories import StaffMemberFactory, UserFactory


def list_device_ids(client):
    return [device["id"] for device in client.get("/devices").json()]


def get_sync_time(client):
    return client.get("/devices").json()[0]["lastSyncedAt"]


@pytest.mark.parametrize(
    ("second_pull_time", "expected"),
    [("10:00:29", "2026-03-02T10:00:00.000Z"), ("10:00:30", "2026-03-02T10:00:30.000Z")],
)
def test_pull_records_the_sync_time_every_30_seconds(
    device_client, set_server_time, second_pull_time, expected
):
    for time in ("10:00:00", second_pull_time):
        set_server_time(f"2026-03-02T{time}Z")
        pull_page(device_client)

    assert get_sync_time(device_client) == expected


def test_push_records_no_sync_time(device_client):
    save_record(device_client, "category", build_category())

    assert get_sync_time(device_client) is None


def test_list_has_only_the_stores_signed_in_devices(
    device_client, second_device_client, other_store_client, store
):
    second_device_client.post("/auth/sign-out")
    DeviceClient(StaffMemberFactory(store=store, auth_user=UserFactory(), active=False))

    assert list_device_ids(device_client) == [str(device_client.device.id)]


def test_device_renames_another_device(device_client, second_device_client):
    record = build_device(id=second_device_client.device.id, name="Kitchen")

    save_record(device_client, "device", record)

    assert device_client.get("/devices").json()[1]["name"] == "Kitchen"


def test_revocation_ends_both_tokens_at_once(device_client, second_device_client):
    response = device_client.post(f"/devices/{second_device_client.device.id}/revoke")

    assert response.status_code == 204
    assert second_device_client.get("/sync").status_code == 401
    assert refresh_tokens(second_device_client.tokens["refresh_token"]).status_code == 401


def test_revocation_withdraws_the_devices_invitations(device_client, second_device_client):
    invite_manager(second_device_client)

    device_client.post(f"/devices/{second_device_client.device.id}/revoke")

    assert preview_invitation(read_mailed_code()).status_code == 400


def test_sign_out_keeps_the_devices_invitations(device_client):
    invite_manager(device_client)

    device_client.post("/auth/sign-out")

    assert preview_invitation(read_mailed_code()).status_code == 200


def test_device_of_the_accounts_other_store_is_neither_listed_nor_revocable(device_client, manager):
    other_client = DeviceClient(StaffMemberFactory(auth_user=manager.auth_user))

    assert list_device_ids(device_client) == [str(device_client.device.id)]
    assert device_client.post(f"/devices/{other_client.device.id}/revoke").status_code == 404
    assert other_client.get("/sync").status_code == 200
