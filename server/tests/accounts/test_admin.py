import pytest
from pytest_django.asserts import assertContains, assertNotContains, assertRedirects

from tests.clients import sign_in
from tests.factories import PASSWORD, UserFactory

ACCOUNTS_PATH = "/admin/accounts/user/"


def submit_account(admin_client, email):
    form = {"email": email, "password1": PASSWORD, "password2": PASSWORD}
    return admin_client.post(f"{ACCOUNTS_PATH}add/", form)


def test_account_list_is_searchable_by_email(admin_client):
    UserFactory(email="court@example.com")
    UserFactory(email="smith@example.com")

    response = admin_client.get(ACCOUNTS_PATH, {"q": "court"})

    assertContains(response, "court@example.com")
    assertNotContains(response, "smith@example.com")


def test_add_page_asks_for_an_email(admin_client):
    assertContains(admin_client.get(f"{ACCOUNTS_PATH}add/"), 'name="email"')


@pytest.mark.parametrize("page", ["change", "password", "history", "delete"])
def test_account_page_renders(admin_client, page):
    user = UserFactory()

    assertContains(admin_client.get(f"{ACCOUNTS_PATH}{user.id}/{page}/"), user.email)


def test_added_account_can_sign_in(admin_client):
    submit_account(admin_client, "new@example.com")

    assert sign_in("new@example.com").status_code == 200


def test_account_cannot_be_added_without_a_password(admin_client):
    response = admin_client.post(f"{ACCOUNTS_PATH}add/", {"email": "new@example.com"})

    assertContains(response, "This field is required.")


def test_email_that_differs_only_in_case_is_a_form_error(admin_client):
    UserFactory(email="court@example.com")

    assertContains(submit_account(admin_client, "Court@example.com"), "already exists")


def test_password_reset_replaces_the_password(admin_client):
    user = UserFactory()
    form = {"password1": "pumpernickel 77", "password2": "pumpernickel 77"}

    admin_client.post(f"{ACCOUNTS_PATH}{user.id}/password/", form)

    assert sign_in(user.email, "pumpernickel 77").status_code == 200
    assert sign_in(user.email, PASSWORD).status_code == 401


def test_clearing_the_active_checkbox_blocks_sign_in(admin_client):
    user = UserFactory()

    admin_client.post(f"{ACCOUNTS_PATH}{user.id}/change/", {"email": user.email})

    assert sign_in(user.email).status_code == 401


def test_franchisee_cannot_open_the_admin_site(client, manager):
    client.force_login(manager.auth_user)

    assertRedirects(client.get(ACCOUNTS_PATH), f"/admin/login/?next={ACCOUNTS_PATH}")
