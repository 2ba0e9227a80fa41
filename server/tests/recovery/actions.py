from io import StringIO
from uuid import UUID

from django.core.management import call_command

from tests.builders import build_change
from tests.clients import post_json, pull_page


def start_epoch():
    call_command("start_sync_epoch", stdout=StringIO())


def fetch_cursor(client):
    """Return the cursor of a device that has completed two sync cycles."""
    return pull_page(client, since=pull_page(client)["cursor"])["cursor"]


def is_cursor_refused(client, cursor):
    return client.get("/sync", {"since": cursor}).json().get("code") == "invalid_cursor"


def notice_restore(client):
    """Start an epoch, present a cursor from before it, and return that cursor."""
    cursor = fetch_cursor(client)
    start_epoch()
    assert is_cursor_refused(client, cursor)
    return cursor


def send_restore(client, record_type, records, /, **change_overrides):
    """Send `records` from a device that has just noticed a restore."""
    notice_restore(client)
    return post_restore(client, record_type, records, **change_overrides)


def post_restore(client, record_type, records, /, **change_overrides):
    changes = [
        build_change(record_type, record, staffId=UUID(int=0)) | change_overrides
        for record in records
    ]
    response = post_json(client, "/sync/restore", {"changes": changes})
    assert response.status_code == 200, response.content
    return response.json()["results"]


def restore_record(client, record_type, record, /, **change_overrides):
    """Restore a record that must be accepted, and return the merged record."""
    [result] = send_restore(client, record_type, [record], **change_overrides)
    assert result["outcome"] == "applied", result
    return result["confirmed"]["record"]
