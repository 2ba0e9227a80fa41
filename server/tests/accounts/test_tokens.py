from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from tests.builders import build_device, build_staff_member
from tests.clients import DeviceClient, create_token_client, refresh_tokens, save_record
from tests.factories import StaffMemberFactory, UserFactory


def replace_lifetime(token, lifetime):
    token.set_exp(lifetime=lifetime)
    return str(token)


def get_token_status_codes(client):
    """Return the status codes of a request with the access token and of a refresh."""
    refresh_response = refresh_tokens(client.tokens["refresh_token"])
    return client.get("/sync").status_code, refresh_response.status_code


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/sync"), ("POST", "/sync"), ("POST", "/stores"), ("POST", "/auth/sign-out")],
)
def test_route_requires_a_token(client, method, path):
    assert client.generic(method, path).status_code == 401


@pytest.mark.parametrize("token", ["", "undefined", "a.b.c", "é", "a b"])
def test_malformed_token_is_unauthorized(token):
    assert create_token_client(token).get("/sync").status_code == 401


def test_token_with_an_incorrect_signature_is_unauthorized(device_client, other_store_client):
    content = other_store_client.tokens["token"].rpartition(".")[0]
    signature = device_client.tokens["token"].rpartition(".")[2]

    assert create_token_client(f"{content}.{signature}").get("/sync").status_code == 401


def test_expired_access_token_is_unauthorized(device_client):
    token = replace_lifetime(AccessToken(device_client.tokens["token"]), timedelta(seconds=-1))

    assert create_token_client(token).get("/sync").status_code == 401


def test_token_types_are_not_interchangeable(device_client):
    tokens = device_client.tokens

    assert create_token_client(tokens["refresh_token"]).get("/sync").status_code == 401
    assert refresh_tokens(tokens["token"]).status_code == 401


def test_refresh_returns_a_valid_access_token(device_client):
    tokens = refresh_tokens(device_client.tokens["refresh_token"]).json()

    assert create_token_client(tokens["token"]).get("/sync").status_code == 200


def test_refresh_extends_the_expiry_to_90_days(device_client):
    token = replace_lifetime(RefreshToken(device_client.tokens["refresh_token"]), timedelta(days=1))

    new_token = RefreshToken(refresh_tokens(token).json()["refreshToken"])

    assert round((new_token["exp"] - timezone.now().timestamp()) / 86_400) == 90


def test_earlier_tokens_stay_valid_after_a_refresh(device_client):
    refresh_tokens(device_client.tokens["refresh_token"])

    assert get_token_status_codes(device_client) == (200, 200)


def test_expired_refresh_token_asks_for_a_new_sign_in(device_client):
    token = RefreshToken(device_client.tokens["refresh_token"])

    response = refresh_tokens(replace_lifetime(token, timedelta(seconds=-1)))

    assert response.status_code == 401
    assert response.json()["message"] == "Your sign-in has expired. Sign in again."


def test_sign_out_revokes_only_the_calling_device(device_client, second_device_client):
    assert device_client.post("/auth/sign-out").status_code == 204

    assert get_token_status_codes(device_client) == (401, 401)
    assert get_token_status_codes(second_device_client) == (200, 200)


def test_renaming_a_revoked_device_does_not_restore_it(device_client, second_device_client):
    device_client.post("/auth/sign-out")

    save_record(second_device_client, "device", build_device(id=device_client.device.id))

    assert get_token_status_codes(device_client) == (401, 401)


def test_deactivating_a_staff_member_ends_their_devices(device_client, store):
    staff_member = StaffMemberFactory(store=store, auth_user=UserFactory())
    staff_client = DeviceClient(staff_member)

    save_record(device_client, "staffMember", build_staff_member(id=staff_member.id, active=False))

    assert get_token_status_codes(staff_client) == (401, 401)
    assert get_token_status_codes(device_client) == (200, 200)


def test_deactivating_an_account_ends_its_devices(device_client, manager):
    manager.auth_user.is_active = False
    manager.auth_user.save()

    assert get_token_status_codes(device_client) == (401, 401)
