from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from uuid import UUID

from django.db import transaction

from core.compiled_queries import CompiledQuery, declare_parameter
from sync.models import StoreRevision
from sync.notifications import send_change_notice


def get_head_revision(store_id: UUID, *, takes_lock: bool = False) -> int:
    [row] = _compile_revision_query(takes_lock=takes_lock).fetch_rows(store_id=store_id)
    return int(row["revision"])


@cache
def _compile_revision_query(*, takes_lock: bool) -> CompiledQuery:
    rows = StoreRevision.objects.filter(store_id=declare_parameter("store_id")).values("revision")
    return CompiledQuery(rows.select_for_update() if takes_lock else rows)


@contextmanager
def lock_store(store_id: UUID, *, notifies_devices: bool = True) -> Iterator[StoreRevision]:
    """Open a transaction that holds the store's lock, and yield its revision counter.

    Revisions are allocated under the lock, so they commit in order and a pull skips none. If any
    was allocated and `notifies_devices` is true, the store's devices pull after the commit.
    """
    with transaction.atomic():
        initial_revision = get_head_revision(store_id, takes_lock=True)
        store_revision = StoreRevision(store_id=store_id, revision=initial_revision)
        yield store_revision
        if store_revision.revision != initial_revision:
            store_revision.save()
            if notifies_devices:
                # robust: a Redis outage must not fail a committed write. Devices also poll.
                transaction.on_commit(lambda: send_change_notice(store_id), robust=True)
