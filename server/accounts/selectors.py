from datetime import datetime
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from django.db import DEFAULT_DB_ALIAS
from django.db.models import Exists, Model, OuterRef, Q, QuerySet

from accounts.models import Device, Invitation, User
from core.compiled_queries import CompiledQuery, declare_parameter
from stores.models import StaffMember, Store
from stores.selectors import filter_active_managers

Instance = TypeVar("Instance", bound=Model)


def filter_active_devices() -> QuerySet[Device]:
    """Match the devices that are not revoked and whose account still has access to their store."""
    active_membership = StaffMember.objects.filter(
        store=OuterRef("store"), auth_user=OuterRef("user"), active=True
    )
    return Device.objects.filter(
        Q(store=None) | Exists(active_membership), revoked_at=None, user__is_active=True
    )


def find_active_device(device_id: str) -> Device | None:
    """Return the device with its user and store loaded."""
    rows = _compile_device_query().fetch_rows(device_id=device_id)
    if not rows:
        return None
    [row] = rows
    device = _build_instance(Device, row)
    device.user = _build_instance(User, row, prefix="user__")
    if device.store_id:
        device.store = _build_instance(Store, row, prefix="store__")
    return device


@cache
def _compile_device_query() -> CompiledQuery:
    devices = filter_active_devices().filter(id=declare_parameter("device_id"))
    return CompiledQuery(
        devices.values(
            *_list_columns(Device), *_list_columns(User, "user__"), *_list_columns(Store, "store__")
        )
    )


def _list_columns(model: type[Model], prefix: str = "") -> list[str]:
    return [prefix + field.attname for field in model._meta.fields]


def _build_instance(model: type[Instance], row: dict[str, Any], prefix: str = "") -> Instance:
    values = [row[column] for column in _list_columns(model, prefix)]
    return model.from_db(DEFAULT_DB_ALIAS, _list_columns(model), values)


def get_sync_times(store_id: UUID) -> dict[UUID, datetime | None]:
    """Return `last_synced_at` by device id, for the store's active devices."""
    rows = _compile_sync_time_query().fetch_rows(store_id=store_id)
    return {row["id"]: row["last_synced_at"] for row in rows}


@cache
def _compile_sync_time_query() -> CompiledQuery:
    devices = filter_active_devices().filter(store_id=declare_parameter("store_id"))
    return CompiledQuery(devices.values("id", "last_synced_at"))


def filter_open_invitations() -> QuerySet[Invitation]:
    """Omit each invitation whose sender or invited staff member is no longer an active manager."""
    managers = filter_active_managers()
    return Invitation.objects.filter(
        Q(store=None) | Exists(managers.filter(id=OuterRef("invited_by"))),
        Q(staff_member=None) | Exists(managers.filter(id=OuterRef("staff_member"), auth_user=None)),
    )
