from datetime import timedelta
from uuid import UUID

from django.contrib.auth import authenticate
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import Device, User
from stores.models import StaffMember
from sync.revisions import lock_store

SYNC_TIME_RESOLUTION = timedelta(seconds=30)


@transaction.atomic
def sign_in(*, email: str, password: str) -> Device:
    """Register a new device for the account, in the account's store if it has one."""
    user = authenticate(username=email, password=password)
    if user is None:
        raise AuthenticationFailed("That e-mail or password is not right.")

    membership = find_membership(user)
    device = Device.objects.create(user=user)
    if membership:
        add_device_to_store(device=device, store_id=membership.store_id)
    return device


def find_membership(user: User) -> StaffMember | None:
    """Return the account's staff member, if any. Raise AuthenticationFailed if it is inactive."""
    membership = StaffMember.objects.filter(auth_user=user).order_by("-active").first()
    if membership and not membership.active:
        raise AuthenticationFailed("Your access to this store has ended. Ask its manager.")
    return membership


def add_device_to_store(*, device: Device, store_id: UUID) -> None:
    with lock_store(store_id) as store_revision:
        device.name = f"Device {Device.objects.filter(store_id=store_id).count() + 1}"
        device.store_id = store_id
        device.revision = store_revision.allocate()
        device.save(update_fields=["name", "store", "revision"])


def revoke_device(*, device: Device) -> None:
    device.revoked_at = timezone.now()
    device.save(update_fields=["revoked_at"])


def record_sync_time(*, device: Device) -> None:
    """Set `last_synced_at`, with at most one write per SYNC_TIME_RESOLUTION."""
    now = timezone.now()
    if device.last_synced_at is None or now - device.last_synced_at >= SYNC_TIME_RESOLUTION:
        device.last_synced_at = now
        device.save(update_fields=["last_synced_at"])
