from functools import partial

import pytest

from accounts.codes import hash_code
from accounts.models import Invitation, User
from stores.models import StaffMember
from tests.accounts.actions import (
    INVITEE_EMAIL,
    NEW_PASSWORD,
    WRONG_CODE,
    accept_invitation,
    get_error,
    invite_manager,
    preview_invitation,
    read_mailed_code,
    reset_password,
)
from tests.builders import build_store_setup
from tests.clients import create_token_client, post_json, pull_page, pull_records, sign_in
from tests.concurrency import run_concurrently
from tests.factories import PASSWORD, StaffMemberFactory, UserFactory


@pytest.fixture
def code(device_client):
    invite_manager(device_client)
    return read_mailed_code()


def test_preview_says_what_accepting_requires(code, store):
    assert preview_invitation(code).json() == {
        "storeId": str(store.id),
        "storeName": "Court Street",
        "hasAccount": False,
        "needsPin": True,
    }


def test_new_manager_signs_in_and_reaches_the_other_devices(code, store, device_client):
    cursor = pull_page(device_client)["cursor"]

    assert accept_invitation(code).status_code == 204

    assert sign_in(INVITEE_EMAIL, NEW_PASSWORD).json()["storeId"] == str(store.id)
    [member] = pull_records(device_client, "staffMember", since=cursor)
    assert (member["displayName"], member["role"]) == ("Noor Haddad", "manager")


def test_existing_manager_gets_the_account_and_keeps_their_pin(device_client, store):
    pin_hash = f"pbkdf2_sha256$1000${'e' * 32}${'f' * 64}"
    member = StaffMemberFactory(store=store, pin_hash=pin_hash)
    invite_manager(device_client, staffMemberId=member.id)
    cursor = pull_page(device_client)["cursor"]

    accept_invitation(read_mailed_code())

    [pulled] = pull_records(device_client, "staffMember", since=cursor)
    assert (pulled["id"], pulled["pinHash"]) == (str(member.id), pin_hash)
    assert pulled["authUserId"] == str(User.objects.get(email=INVITEE_EMAIL).id)


@pytest.mark.parametrize(
    "typed_code", ["k7m0-1xq9", "K7M01XQ9", " K7M0 1XQ9\n", "K7M0\u20131XQ9", "K7MO-lXQ9"]
)
def test_case_spaces_dashes_and_confusable_letters_are_ignored(code, typed_code):
    Invitation.objects.update(code_hash=hash_code("K7M0-1XQ9"))

    assert accept_invitation(typed_code, email=" NOOR@example.com").status_code == 204


def test_code_works_once(code):
    accept_invitation(code)

    assert get_error(accept_invitation(code)) == (400, "wrong_code")


@pytest.mark.django_db(transaction=True)
def test_concurrent_acceptances_create_one_manager(code):
    accept = partial(accept_invitation, code)

    first_status, second_status = sorted(
        response.status_code for response in run_concurrently(accept, accept)
    )

    assert first_status == 204
    assert second_status in (400, 409)
    assert StaffMember.objects.filter(display_name="Noor Haddad").count() == 1


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 400)])
def test_fifth_wrong_code_voids_the_invitation(code, failure_count, expected_status):
    for _ in range(failure_count):
        accept_invitation(WRONG_CODE)

    assert accept_invitation(code).status_code == expected_status


def test_code_works_only_for_its_address(code):
    assert get_error(accept_invitation(code, email="other@example.com")) == (400, "wrong_code")


def test_wrong_code_gets_one_response_for_any_address(code, manager):
    addresses = [INVITEE_EMAIL, manager.auth_user.email, "unknown@example.com"]

    assert len({preview_invitation(WRONG_CODE, email).content for email in addresses}) == 1


def test_weak_password_keeps_the_code_redeemable(code):
    response = accept_invitation(code, password="password123")

    assert response.json() == {"code": "weak_password", "message": "This password is too common."}
    assert accept_invitation(code).status_code == 204


def test_new_manager_must_choose_a_pin(code, client):
    body = {"email": INVITEE_EMAIL, "code": code, "password": NEW_PASSWORD}

    response = post_json(client, "/auth/invitation/accept", body)

    assert (response.status_code, response.json()["message"]) == (400, "Choose a PIN.")


def test_existing_account_joins_with_its_password(code, store):
    user = UserFactory(email="Noor@example.com")

    assert preview_invitation(code).json()["hasAccount"] is True
    assert accept_invitation(code, password=PASSWORD).status_code == 204
    assert user.memberships.get().store == store


def test_invitation_never_changes_an_existing_password(code):
    user = UserFactory(email=INVITEE_EMAIL)

    assert get_error(accept_invitation(code)) == (403, "wrong_password")
    assert get_error(reset_password(INVITEE_EMAIL, code)) == (400, "wrong_code")

    assert sign_in(INVITEE_EMAIL, PASSWORD).status_code == 200
    assert user.memberships.count() == 0


def test_invitation_does_not_reactivate_a_disabled_account(code):
    UserFactory(email=INVITEE_EMAIL, is_active=False)

    assert get_error(accept_invitation(code, password=PASSWORD)) == (403, "wrong_password")


def test_invitation_does_not_reactivate_a_staff_member(code, store):
    StaffMemberFactory(store=store, auth_user=UserFactory(email=INVITEE_EMAIL), active=False)

    assert accept_invitation(code, password=PASSWORD).status_code == 409

    assert sign_in(INVITEE_EMAIL).status_code == 401


def test_device_left_in_setup_cannot_enter_the_joined_store(code):
    UserFactory(email=INVITEE_EMAIL)
    setup_client = create_token_client(sign_in(INVITEE_EMAIL).json()["token"])

    accept_invitation(code, password=PASSWORD)

    assert post_json(setup_client, "/stores", build_store_setup()).status_code == 401
