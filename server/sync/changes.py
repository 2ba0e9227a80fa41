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
    def manager_ids(self) -> set[UUID]:
        managers = StaffMember.objects.filter(
            store_id=self.store_id, role=Role.MANAGER, active=True
        )
        return set(managers.values_list("id", flat=True))
