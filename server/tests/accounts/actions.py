"""The requests of invitations and password resets, and the codes that they mail."""

import re

from django.core import mail
from django.test import TestCase
from rest_framework.test import APIClient

from tests.builders import PIN_HASH
from tests.clients import post_json
from tests.factories import PASSWORD

INVITEE_EMAIL = "noor@example.com"
NEW_PASSWORD = "pumpernickel 77"
WRONG_CODE = "AAAA-AAAA"


def run_commit_hooks():
    return TestCase.captureOnCommitCallbacks(execute=True)


def read_mailed_code():
    return re.search(r"Your code: (\S+)", str(mail.outbox[-1].body))[1]


def get_error(response):
    return response.status_code, response.json()["code"]


def invite_manager(client, **overrides):
    body = {
        "email": INVITEE_EMAIL,
        "displayName": "Noor Haddad",
        "staffMemberId": None,
        "invitedById": client.staff_id,
    }
    with run_commit_hooks():
        return post_json(client, "/invitations", body | overrides)


def preview_invitation(code, email=INVITEE_EMAIL, **options):
    body = {"email": email, "code": code}
    return post_json(APIClient(), "/auth/invitation/preview", body, **options)


def accept_invitation(code, **overrides):
    body = {"email": INVITEE_EMAIL, "code": code, "password": NEW_PASSWORD, "pinHash": PIN_HASH}
    return post_json(APIClient(), "/auth/invitation/accept", body | overrides)


def request_reset_code(email, **options):
    with run_commit_hooks():
        return post_json(APIClient(), "/auth/password/code", {"email": email}, **options)


def reset_password(email, code, **overrides):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return post_json(APIClient(), "/auth/password/reset", body | overrides)


def fetch_grant(client):
    return post_json(client, "/account/grant", {"password": PASSWORD}).json()["grant"]
