from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from typing import Any
from uuid import UUID

from stores.models import Role, StaffMember

# A row as a dictionary of column values, with each child table as a list of such rows.
Record = dict[str, Any]


@dataclass(frozen=True)
class Change:
    """One whole version of a record, as saved on a device."""

    id: UUID
    type: str
    record_id: UUID
    timestamp: datetime
    staff_id: UUID
    approved_by_id: UUID | None
    record: Record


@dataclass
class PushContext:
    """Per-run data shared by a record type's hooks. Each value is loaded on first use."""

    store_id: UUID

    @cached_property
    def active_roles_by_staff_id(self) -> dict[UUID, str]:
        staff = StaffMember.objects.filter(store_id=self.store_id, active=True)
        return dict(staff.values_list("id", "role"))

    @cached_property
    def manager_ids(self) -> set[UUID]:
        roles = self.active_roles_by_staff_id
        return {staff_id for staff_id, role in roles.items() if role == Role.MANAGER}
