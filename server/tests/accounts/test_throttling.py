import pytest

from tests.accounts.actions import (
    NEW_PASSWORD,
    WRONG_CODE,
    invite_manager,
    preview_invitation,
    read_mailed_code,
    request_reset_code,
    reset_password,
)
from tests.clients import post_json, sign_in
from tests.factories import PASSWORD, UserFactory

pytestmark = pytest.mark.django_db

EMAIL = "owner@example.com"


@pytest.fixture(autouse=True)
def fix_server_time(set_server_time):
    set_server_time("2026-03-02T10:05:00Z")


def fail_sign_ins(email, attempt_count):
    for index in range(attempt_count):
        assert sign_in(email, "incorrect", REMOTE_ADDR=f"192.0.2.{index}").status_code == 401


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_20_wrong_passwords_throttle_an_address_from_every_client(email):
    UserFactory(email=EMAIL)
    fail_sign_ins(email.upper(), 20)

    response = sign_in(email)

    assert (response.status_code, response["Retry-After"]) == (429, "600")
    assert response.json()["message"] == "Too many attempts. Try again in 10 minutes."


def test_throttle_ends_with_its_window(set_server_time):
    fail_sign_ins(UserFactory(email=EMAIL).email, 20)

    set_server_time("2026-03-02T10:15:00Z")

    assert sign_in(EMAIL).status_code == 200


def test_correct_password_clears_the_count():
    fail_sign_ins(UserFactory(email=EMAIL).email, 19)

    assert [sign_in(EMAIL).status_code for _ in range(3)] == [200, 200, 200]


def test_password_reset_ends_the_throttle():
    fail_sign_ins(UserFactory(email=EMAIL).email, 20)

    request_reset_code(EMAIL)
    reset_password(EMAIL, read_mailed_code())

    assert sign_in(EMAIL, NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize("route", ["/account/grant", "/staff/{staff_id}/confirm-password"])
def test_wrong_passwords_on_a_device_are_throttled_and_leave_it_signed_in(device_client, route):
    def post_password(password):
        body = {"password": password}
        return post_json(device_client, route.format(staff_id=device_client.staff_id), body)

    assert {post_password("incorrect").status_code for _ in range(20)} == {403}
    assert post_password(PASSWORD).status_code == 429
    assert device_client.get("/sync").status_code == 200


@pytest.mark.parametrize(
    "route", ["invitation/preview", "invitation/accept", "password/code", "password/reset"]
)
def test_eleventh_request_of_a_client_in_a_minute_is_throttled(client, route):
    body = {"code": WRONG_CODE, "password": NEW_PASSWORD}

    status_codes = [
        post_json(client, f"/auth/{route}", body | {"email": f"{index}@example.com"}).status_code
        for index in range(11)
    ]

    assert status_codes.index(429) == 10


def test_21st_code_for_an_address_is_throttled():
    status_codes = [
        preview_invitation(WRONG_CODE, REMOTE_ADDR=f"192.0.2.{index}").status_code
        for index in range(21)
    ]

    assert status_codes == [400] * 20 + [429]


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_sixth_reset_request_for_an_address_is_throttled(email):
    UserFactory(email=EMAIL)

    assert [request_reset_code(email).status_code for _ in range(6)] == [204] * 5 + [429]


def test_sixth_invitation_to_an_address_is_throttled(device_client):
    assert [invite_manager(device_client).status_code for _ in range(6)] == [201] * 5 + [429]
    assert preview_invitation(read_mailed_code()).status_code == 200


def test_21st_invitation_of_a_store_is_throttled(device_client):
    responses = [invite_manager(device_client, email=f"{index}@example.com") for index in range(21)]

    assert [response.status_code for response in responses] == [201] * 20 + [429]
