import pytest
from django.core import mail
from pytest_django.asserts import assertContains, assertNotContains

from accounts.models import Invitation
from stores.models import StaffMember
from tests.accounts.actions import (
    INVITEE_EMAIL,
    NEW_PASSWORD,
    accept_invitation,
    invite_manager,
    preview_invitation,
    read_mailed_code,
    run_commit_hooks,
)
from tests.builders import build_store_setup
from tests.clients import create_token_client, post_json, sign_in
from tests.factories import PASSWORD, StaffMemberFactory, UserFactory

INVITATIONS_PATH = "/admin/accounts/invitation/"


def submit_form(admin_client, path, form):
    with run_commit_hooks():
        return admin_client.post(f"{INVITATIONS_PATH}{path}", form, follow=True)


@pytest.fixture
def invitation(admin_client):
    submit_form(admin_client, "add/", {"email": "Noor@Example.com"})
    return Invitation.objects.get()


def test_invited_franchisee_signs_in_without_a_store(invitation):
    accept_invitation(read_mailed_code())

    assert mail.outbox[0].body.startswith("You are invited to run your store with Poppyseed.")
    assert sign_in(INVITEE_EMAIL, NEW_PASSWORD).json()["storeId"] is None


def test_invited_former_manager_can_set_up_one_store(invitation):
    StaffMemberFactory(auth_user=UserFactory(email=INVITEE_EMAIL), active=False)
    accept_invitation(read_mailed_code(), password=PASSWORD)
    client = create_token_client(sign_in(INVITEE_EMAIL).json()["token"])
    setup = build_store_setup()

    assert post_json(client, "/stores", setup).json() == {"storeId": setup["store"]["id"]}

    StaffMember.objects.update(active=False)
    assert sign_in(INVITEE_EMAIL).status_code == 401


def test_list_omits_the_invitations_of_stores(admin_client, invitation, device_client):
    invite_manager(device_client, email="manager@example.com")

    response = admin_client.get(INVITATIONS_PATH)

    assertContains(response, "noor@example.com")
    assertNotContains(response, "manager@example.com")


@pytest.mark.parametrize("page", ["change", "history", "delete"])
def test_invitation_page_renders_without_the_hash(admin_client, invitation, page):
    response = admin_client.get(f"{INVITATIONS_PATH}{invitation.id}/{page}/")

    assertContains(response, "noor@example.com")
    assertNotContains(response, invitation.code_hash)


def test_second_invitation_of_an_address_is_a_form_error(admin_client, invitation):
    response = submit_form(admin_client, "add/", {"email": "NOOR@example.com"})

    assertContains(response, "This address is already invited.")


def test_address_cannot_be_edited(admin_client, invitation):
    response = submit_form(admin_client, f"{invitation.id}/change/", {"email": "a@example.com"})

    assert response.status_code == 403


def test_resend_action_replaces_the_code(admin_client, invitation):
    first_code = read_mailed_code()
    form = {"action": "resend_invitations", "_selected_action": invitation.id}

    response = submit_form(admin_client, "", form)

    assertContains(response, "A new code is on its way to noor@example.com.")
    assert preview_invitation(first_code).status_code == 400
    assert preview_invitation(read_mailed_code()).status_code == 200


def test_deletion_withdraws_the_invitation(admin_client, invitation):
    submit_form(admin_client, f"{invitation.id}/delete/", {"post": "yes"})

    assert preview_invitation(read_mailed_code()).status_code == 400
