from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

from sync.models import StoreRevision


def get_group_name(store_id: UUID) -> str:
    return f"store.{store_id}"


@contextmanager
def lock_store(store_id: UUID) -> Iterator[StoreRevision]:
    """Open a transaction that holds the store's lock, and yield its revision counter.

    Revisions are allocated under the lock, so they commit in order and a pull skips none. If any
    was allocated, the store's sockets are notified after the commit.
    """
    with transaction.atomic():
        counters = StoreRevision.objects.defer("last_pushed_record")
        store_revision = counters.select_for_update().get(store_id=store_id)
        initial_revision = store_revision.revision
        yield store_revision
        if store_revision.revision != initial_revision:
            store_revision.save()
            # robust: a Redis outage must not fail a committed write. Devices also poll.
            transaction.on_commit(lambda: _notify_devices(store_id), robust=True)


def _notify_devices(store_id: UUID) -> None:
    send_to_group = async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)
    send_to_group(get_group_name(store_id), {"type": "send.change.notice"})
