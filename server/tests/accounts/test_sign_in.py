import pytest

from accounts.models import Device
from tests.clients import create_token_client, pull_records, sign_in
from tests.factories import PASSWORD, StaffMemberFactory, UserFactory

pytestmark = pytest.mark.django_db


def test_account_without_a_store_gets_a_null_store_id():
    response = sign_in(UserFactory().email)

    assert (response.status_code, response.json()["storeId"]) == (200, None)


def test_account_with_a_store_gets_its_store_id(store, manager):
    assert sign_in(manager.auth_user.email).json()["storeId"] == str(store.id)


def test_each_sign_in_registers_a_numbered_device(manager):
    first, second = (sign_in(manager.auth_user.email).json() for _ in range(2))

    devices = pull_records(create_token_client(first["token"]), "device")

    assert {device["id"]: device["name"] for device in devices} == {
        first["deviceId"]: "Device 1",
        second["deviceId"]: "Device 2",
    }


@pytest.mark.parametrize("email", ["Owner@example.com", "OWNER@EXAMPLE.COM", " owner@example.com "])
def test_email_case_and_surrounding_whitespace_are_ignored(email):
    UserFactory(email="owner@example.com")

    assert sign_in(email).status_code == 200


@pytest.mark.parametrize(
    ("email", "password"),
    [
        ("owner@example.com", "incorrect"),
        ("owner@example.com", f"{PASSWORD} "),
        ("unknown@example.com", PASSWORD),
        ("%@example.com", PASSWORD),
        ("inactive@example.com", PASSWORD),
    ],
)
def test_refusal_does_not_reveal_whether_the_account_exists(email, password):
    UserFactory(email="owner@example.com")
    UserFactory(email="inactive@example.com", is_active=False)

    response = sign_in(email, password)

    assert response.status_code == 401
    assert response.json() == {
        "code": "authentication_failed",
        "message": "That e-mail or password is not right.",
    }
    assert Device.objects.count() == 0


def test_blank_password_error_names_the_field():
    response = sign_in("owner@example.com", "")

    assert response.status_code == 400
    assert response.json()["message"] == "Password: This field may not be blank."


def test_deactivated_staff_member_cannot_sign_in():
    staff_member = StaffMemberFactory(auth_user=UserFactory(), active=False)

    response = sign_in(staff_member.auth_user.email)

    assert response.status_code == 401
    assert response.json()["message"] == "Your access to this store has ended. Ask its manager."


def test_eleventh_attempt_in_a_minute_is_throttled():
    email = UserFactory().email
    status_codes = [sign_in(email, "incorrect").status_code for _ in range(10)]

    response = sign_in(email)

    assert status_codes == [401] * 10
    assert response.status_code == 429
    assert response.json()["message"] == "Too many sign-in attempts. Wait a minute and try again."
    assert 0 < int(response["Retry-After"]) <= 60


def test_forwarded_for_header_does_not_reset_the_throttle():
    responses = [
        sign_in("owner@example.com", HTTP_X_FORWARDED_FOR=f"192.0.2.{index}") for index in range(11)
    ]

    assert responses[-1].status_code == 429


def test_throttle_is_per_client_address():
    email = UserFactory().email
    for _ in range(11):
        sign_in(email, "incorrect", REMOTE_ADDR="192.0.2.1")

    assert sign_in(email, REMOTE_ADDR="192.0.2.2").status_code == 200
