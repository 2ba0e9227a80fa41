from unittest.mock import patch

import pytest
from django.core.management import CommandError, call_command

from accounts.models import User
from tests.clients import sign_in
from tests.factories import PASSWORD, UserFactory

pytestmark = pytest.mark.django_db


def create_franchisee(email, password):
    with patch("accounts.management.commands.create_franchisee.getpass", return_value=password):
        call_command("create_franchisee", email)


def test_created_account_can_sign_in(capsys):
    create_franchisee("new@example.com", PASSWORD)

    assert capsys.readouterr().out == "Created new@example.com.\n"
    assert sign_in("new@example.com").status_code == 200


def test_created_account_is_not_an_administrator():
    create_franchisee("new@example.com", PASSWORD)

    assert User.objects.values_list("is_staff", "is_superuser").get() == (False, False)


@pytest.mark.parametrize(
    ("email", "password", "expected_message"),
    [
        ("new@example.com", "xq7", "too short"),
        ("new@example.com", "password", "too common"),
        ("new.example.com", PASSWORD, "valid email address"),
        ("owner@example.com", PASSWORD, "already exists"),
        ("OWNER@example.com", PASSWORD, "already exists"),
    ],
)
def test_invalid_input_creates_no_account(email, password, expected_message):
    UserFactory(email="owner@example.com")

    with pytest.raises(CommandError, match=expected_message):
        create_franchisee(email, password)

    assert User.objects.count() == 1
