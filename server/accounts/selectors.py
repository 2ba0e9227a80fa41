from functools import cache

from django.db.models import Exists, OuterRef, Q, QuerySet

from accounts.models import Device, Invitation
from stores.models import StaffMember
from stores.selectors import filter_active_managers


def filter_active_devices() -> QuerySet[Device]:
    """Match the devices that are not revoked and whose account still has access to their store."""
    return _build_active_device_query().all()


@cache
def _build_active_device_query() -> QuerySet[Device]:
    """Every request needs this query, and copying it is cheaper than building it."""
    active_membership = StaffMember.objects.filter(
        store=OuterRef("store"), auth_user=OuterRef("user"), active=True
    )
    return Device.objects.filter(
        Q(store=None) | Exists(active_membership), revoked_at=None, user__is_active=True
    )


def filter_open_invitations() -> QuerySet[Invitation]:
    """Omit each invitation whose sender or invited staff member is no longer an active manager."""
    managers = filter_active_managers()
    return Invitation.objects.filter(
        Q(store=None) | Exists(managers.filter(id=OuterRef("invited_by"))),
        Q(staff_member=None) | Exists(managers.filter(id=OuterRef("staff_member"), auth_user=None)),
    )
