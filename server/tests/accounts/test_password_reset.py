import pytest
from django.core import mail

from accounts.tasks import mail_password_reset
from tests.accounts.actions import (
    NEW_PASSWORD,
    WRONG_CODE,
    get_error,
    read_mailed_code,
    request_reset_code,
    reset_password,
)
from tests.builders import build_store_setup
from tests.clients import post_json, sign_in
from tests.factories import PASSWORD, UserFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def email(manager):
    return manager.auth_user.email


@pytest.fixture
def code(email):
    request_reset_code(email.upper())
    return read_mailed_code()


def test_reset_replaces_the_password(email, code):
    assert reset_password(email, code).status_code == 204

    assert sign_in(email, NEW_PASSWORD).status_code == 200
    assert sign_in(email, PASSWORD).status_code == 401


@pytest.mark.parametrize("address", ["unknown@example.com", "inactive@example.com"])
def test_address_without_an_active_account_gets_the_same_response_and_no_mail(address):
    UserFactory(email="inactive@example.com", is_active=False)

    assert (request_reset_code(address).status_code, mail.outbox) == (204, [])


def test_request_does_not_look_the_account_up(client, email, django_assert_num_queries):
    with django_assert_num_queries(0):
        post_json(client, "/auth/password/code", {"email": email})


def test_wrong_code_gets_one_response_for_any_address(email, code):
    known, unknown = (
        reset_password(address, WRONG_CODE, password="short")
        for address in (email, "unknown@example.com")
    )

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


def test_code_works_once(email, code):
    reset_password(email, code)

    assert get_error(reset_password(email, code)) == (400, "wrong_code")


def test_code_does_not_reset_another_account(code):
    assert get_error(reset_password(UserFactory().email, code)) == (400, "wrong_code")


@pytest.mark.parametrize(("time", "expected_status"), [("10:29:59", 204), ("10:30:00", 400)])
def test_code_expires_after_30_minutes(email, set_server_time, time, expected_status):
    set_server_time("2026-03-02T10:00:00Z")
    request_reset_code(email)

    set_server_time(f"2026-03-02T{time}Z")

    assert reset_password(email, read_mailed_code()).status_code == expected_status


def test_five_wrong_codes_require_a_new_one(email, code):
    for _ in range(5):
        reset_password(email, WRONG_CODE)

    assert reset_password(email, code).status_code == 400
    request_reset_code(email)
    assert reset_password(email, read_mailed_code()).status_code == 204


def test_repeated_task_leaves_only_the_newest_code_redeemable(email, code):
    mail_password_reset(email)

    assert reset_password(email, code).status_code == 400
    assert reset_password(email, read_mailed_code()).status_code == 204


def test_weak_password_keeps_the_code_redeemable(email, code):
    assert get_error(reset_password(email, code, password="8273645519")) == (400, "weak_password")

    assert reset_password(email, code).status_code == 204


def test_registers_stay_signed_in_by_default(email, code, device_client):
    reset_password(email, code)

    assert device_client.get("/sync").status_code == 200


def test_reset_signs_out_the_accounts_devices_if_asked(
    email, code, device_client, other_store_client
):
    reset_password(email, code, signsOutDevices=True)

    assert device_client.get("/sync").status_code == 401
    assert other_store_client.get("/sync").status_code == 200


def test_reset_signs_out_a_device_in_setup(setup_client, new_account):
    request_reset_code(new_account.email)

    reset_password(new_account.email, read_mailed_code())

    assert post_json(setup_client, "/stores", build_store_setup()).status_code == 401
