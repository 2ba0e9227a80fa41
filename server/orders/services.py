from collections.abc import Callable
from uuid import UUID

from django.utils import timezone

from orders.selectors import ORDER_RECORD_TYPE, get_order
from orders.settlement import settle_order
from sync.changes import Record
from sync.repository import save_records
from sync.revisions import lock_store


def update_order(*, store_id: UUID, order_id: UUID, update: Callable[[Record], Record]) -> Record:
    """Apply a change that the server itself makes, under the store's lock, and return the order.

    Nothing is saved if `update` returns an equal order.
    """
    with lock_store(store_id) as store_revision:
        stored = get_order(store_id=store_id, order_id=order_id)
        updated = update(stored)
        if updated == stored:
            return stored
        now = timezone.now()
        order = {
            **settle_order(updated, at=now),
            "updated_at": now,
            "revision": store_revision.allocate(),
        }
        save_records(ORDER_RECORD_TYPE, stored={order_id: stored}, merged={order_id: order})
        return order
