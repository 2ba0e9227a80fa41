from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction

from sync.models import StoreRevision
from sync.notifications import send_change_notice


@contextmanager
def lock_store(store_id: UUID, *, notifies_devices: bool = True) -> Iterator[StoreRevision]:
    """Open a transaction that holds the store's lock, and yield its revision counter.

    Revisions are allocated under the lock, so they commit in order and a pull skips none. If any
    was allocated and `notifies_devices` is true, the store's devices pull after the commit.
    """
    with transaction.atomic():
        store_revision = StoreRevision.objects.select_for_update().get(store_id=store_id)
        initial_revision = store_revision.revision
        yield store_revision
        if store_revision.revision != initial_revision:
            store_revision.save()
            if notifies_devices:
                # robust: a Redis outage must not fail a committed write. Devices also poll.
                transaction.on_commit(lambda: send_change_notice(store_id), robust=True)
