import pytest
from django.core import mail

from accounts.models import Invitation
from stores.models import StaffMember
from tests.accounts.actions import (
    INVITEE_EMAIL,
    WRONG_CODE,
    get_error,
    invite_manager,
    preview_invitation,
    read_mailed_code,
)
from tests.clients import post_json
from tests.factories import StaffMemberFactory, UserFactory


def test_mail_names_the_sender_and_the_store_as_plain_text(device_client, store, manager):
    store.name = "Sam & Mei's <Bagels>"
    store.save()

    invite_manager(device_client, email="Noor@Example.com")

    [message] = mail.outbox
    assert message.to == ["noor@example.com"]
    assert message.body.startswith(
        f"{manager.display_name} has invited you to manage Sam & Mei's <Bagels> with Poppyseed."
    )


def test_no_mail_is_sent_before_the_commit(device_client):
    body = {"email": INVITEE_EMAIL, "displayName": "Noor", "staffMemberId": None}

    response = post_json(
        device_client, "/invitations", body | {"invitedById": device_client.staff_id}
    )

    assert (response.status_code, mail.outbox) == (201, [])


def test_code_is_neither_stored_nor_returned(device_client):
    response = invite_manager(device_client)

    visible_text = f"{response.json()} {Invitation.objects.values().get()}"
    assert read_mailed_code().replace("-", "") not in visible_text.replace("-", "")


def test_list_shows_an_invitation_until_it_expires_and_after(device_client, set_server_time):
    set_server_time("2026-03-02T10:00:00Z")
    invitation_id = invite_manager(device_client).json()["id"]

    assert device_client.get("/invitations").json() == [
        {
            "id": invitation_id,
            "email": "noor@example.com",
            "displayName": "Noor Haddad",
            "staffMemberId": None,
            "sentAt": "2026-03-02T10:00:00.000Z",
            "expiresAt": "2026-03-09T10:00:00.000Z",
            "isRedeemable": True,
        }
    ]
    set_server_time("2026-03-09T10:00:00Z")
    assert device_client.get("/invitations").json()[0]["isRedeemable"] is False
    assert get_error(preview_invitation(read_mailed_code())) == (400, "wrong_code")


def test_response_is_the_same_for_an_address_with_an_account(device_client, set_server_time):
    set_server_time("2026-03-02T10:00:00Z")
    without_account = invite_manager(device_client).json()
    UserFactory(email=INVITEE_EMAIL)

    with_account = invite_manager(device_client).json()

    assert with_account | {"id": None} == without_account | {"id": None}


def test_resending_replaces_the_code_and_restores_the_attempts(device_client):
    invite_manager(device_client)
    first_code = read_mailed_code()
    for _ in range(5):
        preview_invitation(WRONG_CODE)

    invite_manager(device_client)

    assert preview_invitation(first_code).status_code == 400
    assert preview_invitation(read_mailed_code()).status_code == 200
    assert Invitation.objects.count() == 1


def test_corrected_address_replaces_a_staff_members_invitation(device_client, store):
    member = StaffMemberFactory(store=store)
    invite_manager(device_client, staffMemberId=member.id, email="typo@example.com")

    invite_manager(device_client, staffMemberId=member.id)

    assert Invitation.objects.get().email == "noor@example.com"


def test_withdrawn_invitation_is_not_redeemable(device_client):
    invitation_id = invite_manager(device_client).json()["id"]

    assert device_client.delete(f"/invitations/{invitation_id}").status_code == 204

    assert get_error(preview_invitation(read_mailed_code())) == (400, "wrong_code")


@pytest.mark.parametrize("edit", [{"active": False}, {"role": "cashier"}])
@pytest.mark.parametrize("field", ["invitedById", "staffMemberId"])
def test_invitation_lapses_when_either_person_stops_managing(device_client, store, field, edit):
    member = StaffMemberFactory(store=store)
    invite_manager(device_client, **{field: member.id})

    StaffMember.objects.filter(id=member.id).update(**edit)

    assert get_error(preview_invitation(read_mailed_code())) == (400, "wrong_code")
    assert device_client.get("/invitations").json() == []


def test_cashier_can_neither_invite_nor_be_invited(device_client, cashier):
    assert invite_manager(device_client, invitedById=cashier.id).status_code == 403
    assert invite_manager(device_client, staffMemberId=cashier.id).status_code == 409


def test_account_of_a_staff_member_cannot_be_replaced(device_client, manager):
    assert invite_manager(device_client, staffMemberId=manager.id).status_code == 409


def test_other_store_can_neither_list_nor_withdraw_it(device_client, other_store_client):
    invitation_id = invite_manager(device_client).json()["id"]

    assert other_store_client.get("/invitations").json() == []
    assert other_store_client.delete(f"/invitations/{invitation_id}").status_code == 404
    assert preview_invitation(read_mailed_code()).status_code == 200


def test_other_store_cannot_name_this_stores_managers(store, other_store_client):
    member = StaffMemberFactory(store=store)

    assert invite_manager(other_store_client, invitedById=member.id).status_code == 403
    assert invite_manager(other_store_client, staffMemberId=member.id).status_code == 409


def test_invitations_from_two_stores_are_independent(device_client, other_store_client, store):
    invite_manager(device_client)
    first_code = read_mailed_code()

    invite_manager(other_store_client)

    assert preview_invitation(first_code).json()["storeId"] == str(store.id)
