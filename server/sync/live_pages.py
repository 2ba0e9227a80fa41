"""Sends the records of a push over the store's sockets, so that its devices need not pull."""

import json

from accounts.selectors import get_sync_times
from stores.models import Store
from sync.cursor import Recipient, encode_cursor
from sync.notifications import send_change_notice, send_page
from sync.pages import Page, serialize_page

# Bounds what Redis and each socket buffer. A sale takes about 2 KB.
MAX_PAGE_BYTES = 64 * 1024
# Spares a backlog the encoding of a page that would be too large.
MAX_PAGE_RECORD_COUNT = 50


def publish_page(store: Store, page: Page) -> None:
    """Call this after the commit, so that a device that had lost access by then gets no record."""
    page_json = _encode_page(store, page)
    if page_json is None:
        send_change_notice(store.id)
        return
    cursors_by_device_id = {
        str(device_id): encode_cursor(
            page.cursor,
            store_id=store.id,
            epoch=store.sync_epoch,
            recipient=Recipient(device_id, int(synced_at.timestamp()) if synced_at else 0),
        )
        for device_id, synced_at in get_sync_times(store.id).items()
    }
    send_page(store.id, page_json=page_json, cursors_by_device_id=cursors_by_device_id)


def _encode_page(store: Store, page: Page) -> str | None:
    """Return None if `page` is too large for the sockets."""
    if len(page.records) > MAX_PAGE_RECORD_COUNT:
        return None
    page_json = json.dumps(serialize_page(page, epoch=store.sync_epoch))
    return page_json if len(page_json) <= MAX_PAGE_BYTES else None
