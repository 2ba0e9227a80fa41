"""Issues and accepts cursors, and detects from them that the database was restored.

A store's epoch is the time, in milliseconds, before which its database may have lost writes.
"""

from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from drf_spectacular.utils import OpenApiParameter

from accounts.models import Device
from accounts.services import record_sync_time
from stores.models import Store
from sync.cursor import (
    Cursor,
    InvalidCursorError,
    IssuedCursor,
    Recipient,
    decode_cursor,
    encode_cursor,
)

SINCE_PARAMETER = OpenApiParameter(
    "since", description="The device's cursor. One from before a restore is refused."
)


def start_epoch(stores: QuerySet[Store]) -> int:
    """Invalidate every cursor of `stores`, and return their count."""
    # Not a counter, which would repeat itself if one backup were restored twice.
    return stores.update(sync_epoch=int(timezone.now().timestamp() * 1000))


def issue_cursor(*, store: Store, device: Device, cursor: Cursor) -> str:
    # A cycle pulls only after it has pushed its queue, so a pull marks the device as synced.
    recipient = Recipient(device.id, int(record_sync_time(device=device).timestamp()))
    return encode_cursor(cursor, store_id=store.id, epoch=store.sync_epoch, recipient=recipient)


@contextmanager
def accept_cursor(*, store: Store, device: Device, since: str | None) -> Iterator[Cursor | None]:
    """Yield the cursor in `since`, or raise InvalidCursorError if the database has lost it.

    The block may raise that error too, by `Cursor.check_revision`. Either way, an authentic
    cursor proves a restore, and lets `device` send its records to POST /sync/restore.
    """
    if not since:
        yield None
        return
    issued = decode_cursor(since, store_id=store.id)
    try:
        if issued.epoch != store.sync_epoch:
            raise InvalidCursorError
        if issued.recipient:
            _record_epoch(device, issued.epoch, _get_recipient_device(device, issued.recipient))
        yield issued.cursor
    except InvalidCursorError:
        if _is_proof_of_restore(issued, device):
            _grant_restore(store, device, issued)
        raise


def _get_recipient_device(device: Device, recipient: Recipient) -> Device:
    """Return `device`, or the earlier sign-in of the same app that received the cursor."""
    recipient_device = (
        device
        if recipient.device_id == device.id
        else Device.objects.filter(id=recipient.device_id).first()
    )
    if recipient_device is None or not recipient.is_recorded(recipient_device.last_synced_at):
        raise InvalidCursorError
    return recipient_device


def _record_epoch(device: Device, epoch: int, recipient_device: Device) -> None:
    """A new sign-in also takes over the grant, because it has taken over the queue."""
    if device.cursor_epoch != epoch:
        # The filter keeps this from undoing a concurrent grant.
        Device.objects.filter(id=device.id, cursor_epoch=device.cursor_epoch).update(
            cursor_epoch=epoch, restore_granted_at=recipient_device.restore_granted_at
        )


def _is_proof_of_restore(issued: IssuedCursor, device: Device) -> bool:
    """A device's first cursor needs no signature: it may predate signing, or SECRET_KEY."""
    if device.cursor_epoch is None:
        return True
    return issued.recipient is not None and issued.epoch >= device.cursor_epoch


@transaction.atomic
def _grant_restore(store: Store, device: Device, issued: IssuedCursor) -> None:
    stores = Store.objects.filter(id=store.id)
    # If the operator skipped start_sync_epoch, this makes the store's other devices notice too.
    start_epoch(stores.filter(sync_epoch__lte=issued.epoch, sync_epoch=store.sync_epoch))
    Device.objects.filter(id=device.id).update(
        cursor_epoch=stores.get().sync_epoch, restore_granted_at=timezone.now()
    )
