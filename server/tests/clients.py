"""An authenticated API client, and the sync requests that a device makes."""

import json
from urllib.parse import urlencode

from rest_framework.test import APIClient

from accounts.tokens import issue_tokens
from tests.builders import build_change
from tests.factories import PASSWORD, DeviceFactory


class DeviceClient(APIClient):
    """A new device, signed in with the account of `staff_member`."""

    default_format = "json"

    def __init__(self, staff_member):
        super().__init__()
        self.staff_id = str(staff_member.id)
        self.device = DeviceFactory(user=staff_member.auth_user, store=staff_member.store)
        self.tokens = issue_tokens(self.device)
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {self.tokens['token']}")


def post_json(client, path, body, **options):
    """Post `body` ASCII-escaped, which unlike DRF's renderer can encode lone surrogates."""
    encoded_body = json.dumps(body, default=str)
    return client.post(path, encoded_body, content_type="application/json", **options)


def send_push(client, changes, **query):
    """Return the response's body."""
    response = post_json(client, f"/sync?{urlencode(query)}", {"changes": changes})
    assert response.status_code == 200, response.content
    return response.json()


def push_changes(client, changes):
    """Return one result per change."""
    return send_push(client, changes)["results"]


def push_record(client, record_type, record, /, **change_overrides):
    """Push one change, by default authored by the client's staff member, and return its result."""
    change = build_change(record_type, record, staffId=client.staff_id) | change_overrides
    return push_changes(client, [change])[0]


def save_record(client, record_type, record, /, **change_overrides):
    """Push one change that must be applied, and return the merged record."""
    result = push_record(client, record_type, record, **change_overrides)
    assert result["outcome"] == "applied", result
    return result["confirmed"]["record"]


def get_rejection(result):
    """Return the status and reason of a change that must have been rejected."""
    assert result["outcome"] == "rejected", result
    return result["status"], result["reason"]


def pull_page(client, **query):
    response = client.get("/sync", query)
    assert response.status_code == 200, response.content
    return response.json()


def pull_records(client, record_type, **query):
    """Return the records of `record_type` in one page, by default the first pull's."""
    entries = pull_page(client, **query)["records"]
    return [entry["record"] for entry in entries if entry["type"] == record_type]


def sign_in(email, password=PASSWORD, **options):
    return post_json(
        APIClient(), "/auth/sign-in", {"email": email, "password": password}, **options
    )


def refresh_tokens(refresh_token):
    return post_json(APIClient(), "/auth/refresh", {"refreshToken": refresh_token})


def create_token_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})
