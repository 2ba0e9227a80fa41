from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied

from accounts.models import Device, User
from accounts.services import add_device_to_store, list_accessible_stores, revoke_devices_in_setup
from core.errors import ConflictError
from stores.menu_copy import copy_menu
from stores.models import Role, StaffMember, Store
from stores.selectors import filter_active_managers
from sync.models import StoreRevision
from sync.revisions import lock_store


@transaction.atomic
def set_up_store(*, device: Device, store: dict[str, Any], manager: dict[str, Any]) -> UUID:
    """Create the store with the device's account as its manager, and return the store id.

    If the account already has a store, because a response was lost or another device finished
    setup first, the device joins that store instead.
    """
    user = _lock_account(device.user_id)
    # A concurrent retry may have added the device to the store while this call awaited the lock.
    device.refresh_from_db()
    if device.store_id:
        return device.store_id
    stores = list_accessible_stores(user=user) or [_create_store(user, store, manager)]
    add_device_to_store(device=device, store_id=stores[0].id)
    return stores[0].id


@transaction.atomic
def add_store(
    *, user: User, source_store_id: UUID, store: dict[str, Any], copies_menu: bool
) -> None:
    """Create another store, where `user` has the same name and PIN as in the source store."""
    _lock_account(user.id)
    memberships = filter_active_managers().filter(auth_user=user)
    membership = memberships.filter(store_id=source_store_id).first()
    if membership is None:
        raise PermissionDenied("Only a manager’s account can add a store.")
    if memberships.filter(store_id=store["id"]).exists():
        return
    manager = {"display_name": membership.display_name, "pin_hash": membership.pin_hash}
    _create_store(user, store, manager)
    revoke_devices_in_setup(user=user)
    if copies_menu:
        copy_menu(source_store_id=source_store_id, target_store_id=store["id"])


def create_manager(store_revision: StoreRevision, *, user: User, **fields: Any) -> None:
    """Add `user` as an active manager of the store whose lock yielded `store_revision`."""
    StaffMember.objects.create(
        **fields,
        store_id=store_revision.store_id,
        auth_user=user,
        role=Role.MANAGER,
        active=True,
        active_updated_at=timezone.now(),
        revision=store_revision.allocate(),
    )


def _lock_account(user_id: UUID) -> User:
    """Serialize the account's store creations. `no_key` lets its sign-ins commit meanwhile."""
    return User.objects.select_for_update(no_key=True).get(id=user_id)


def _create_store(user: User, store: dict[str, Any], manager: dict[str, Any]) -> Store:
    try:
        new_store = Store.objects.create(**store, revision=1)
        StoreRevision.objects.create(store=new_store, revision=1)
        with lock_store(new_store.id) as store_revision:
            create_manager(store_revision, user=user, **manager)
    except IntegrityError as error:
        raise ConflictError("This store could not be created. Try again.") from error
    user.is_invited_to_set_up = False
    user.save(update_fields=["is_invited_to_set_up"])
    return new_store
