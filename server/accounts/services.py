from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models.functions import Greatest
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import Device, Invitation, User
from accounts.passwords import authenticate_account
from stores.models import Store
from sync.revisions import lock_store

SYNC_TIME_RESOLUTION = timedelta(seconds=30)


def verify_credentials(*, email: str, password: str) -> User:
    user = authenticate_account(email=email, password=password)
    if user is None:
        raise AuthenticationFailed("That e-mail or password is not right.")
    return user


def list_accessible_stores(*, user: User, store_id: UUID | None = None) -> list[Store]:
    """Return the stores that `user` may sign in to, oldest first, or only `store_id`.

    An empty list means that the account may set up a store. If its access has ended instead,
    raise AuthenticationFailed.
    """
    memberships = user.memberships.select_related("store").order_by("store__created_at")
    stores = [
        membership.store
        for membership in memberships
        if membership.active and store_id in (None, membership.store_id)
    ]
    may_set_up = store_id is None and (user.is_invited_to_set_up or not memberships)
    if not stores and not may_set_up:
        raise AuthenticationFailed("Your access to this store has ended. Ask its manager.")
    return stores


@transaction.atomic
def register_device(*, user: User, store: Store | None) -> Device:
    device = Device.objects.create(user=user)
    if store:
        add_device_to_store(device=device, store_id=store.id)
    return device


def add_device_to_store(*, device: Device, store_id: UUID) -> None:
    with lock_store(store_id) as store_revision:
        device.name = f"Device {Device.objects.filter(store_id=store_id).count() + 1}"
        device.store_id = store_id
        device.revision = store_revision.allocate()
        device.save(update_fields=["name", "store", "revision"])


def revoke_device(*, device: Device) -> None:
    device.revoked_at = timezone.now()
    device.save(update_fields=["revoked_at"])


@transaction.atomic
def revoke_lost_device(*, device: Device) -> None:
    """Also withdraw the invitations sent from `device`, with which its finder could return."""
    revoke_device(device=device)
    Invitation.objects.filter(device=device).delete()


def revoke_devices_in_setup(*, user: User) -> None:
    """Revoke the devices without a store, whose token alone could join one through store setup."""
    user.devices.filter(store=None, revoked_at=None).update(revoked_at=timezone.now())


def record_sync_time(*, device: Device) -> datetime:
    """Set and return `last_synced_at`, with at most one write per SYNC_TIME_RESOLUTION."""
    now = timezone.now()
    if device.last_synced_at is None or now - device.last_synced_at >= SYNC_TIME_RESOLUTION:
        device.last_synced_at = now
        # A value that moved backward under concurrent pulls would look like a restore.
        Device.objects.filter(id=device.id).update(last_synced_at=Greatest("last_synced_at", now))
    return device.last_synced_at
