from django.db.models import Exists, OuterRef, Q, QuerySet

from accounts.models import Device
from stores.models import StaffMember


def filter_active_devices() -> QuerySet[Device]:
    """Match the devices that are not revoked and whose account still has access to their store."""
    active_membership = StaffMember.objects.filter(
        store=OuterRef("store"), auth_user=OuterRef("user"), active=True
    )
    return Device.objects.filter(
        Q(store=None) | Exists(active_membership), revoked_at=None, user__is_active=True
    )
