from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from accounts.models import Device, User
from accounts.services import add_device_to_store, find_membership
from core.errors import ConflictError
from stores.models import Role, StaffMember, Store
from sync.models import StoreRevision
from sync.revisions import lock_store


@transaction.atomic
def set_up_store(*, device: Device, store: dict[str, Any], manager: dict[str, Any]) -> UUID:
    """Create the store with the device's account as its manager, and return the store id.

    If the account already has a store, because a response was lost or another device finished
    setup first, the device joins that store instead.
    """
    user = User.objects.select_for_update().get(id=device.user_id)
    # A concurrent retry may have added the device to the store while this call awaited the lock.
    device.refresh_from_db()
    membership = find_membership(user)
    if membership is None:
        try:
            membership = _create_store(user=user, store=store, manager=manager)
        except IntegrityError as error:
            raise ConflictError("This store could not be created. Try again.") from error
    if device.store_id is None:
        add_device_to_store(device=device, store_id=membership.store_id)
    return membership.store_id


def _create_store(*, user: User, store: dict[str, Any], manager: dict[str, Any]) -> StaffMember:
    new_store = Store.objects.create(**store, revision=1)
    StoreRevision.objects.create(store=new_store, revision=1)
    with lock_store(new_store.id) as store_revision:
        return StaffMember.objects.create(
            **manager,
            store=new_store,
            auth_user=user,
            role=Role.MANAGER,
            active=True,
            active_updated_at=timezone.now(),
            revision=store_revision.allocate(),
        )
