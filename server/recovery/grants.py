"""Which changes a restore explains. `sync.epochs` gives a device its grant."""

from datetime import timedelta

from django.utils import timezone

from accounts.models import Device
from stores.models import Store
from sync.changes import Change

# Leaves a manager time to retry a record that was rejected.
GRANT_LIFETIME = timedelta(days=7)


def may_restore(*, store: Store, device: Device, change: Change) -> bool:
    """Return whether `device` has proved a restore, and `change` is dated before it."""
    granted_at = device.restore_granted_at
    if granted_at is None:
        return False
    # Measured to the last pull, so the grant cannot expire while its device is offline.
    is_expired = (device.last_synced_at or granted_at) - granted_at > GRANT_LIFETIME
    return not is_expired and round(change.timestamp.timestamp() * 1000) <= store.sync_epoch


def renew_grant(*, device: Device) -> None:
    Device.objects.filter(id=device.id).update(restore_granted_at=timezone.now())
