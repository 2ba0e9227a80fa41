"""The record types as a restore merges them.

Roles were checked when the server first accepted each record. They are not checked again, because
its author or approver may have left since.
"""

from dataclasses import replace
from functools import cached_property
from uuid import UUID

from django.utils import timezone

from accounts.record_types import DeviceRecordType
from production.record_types import RecipeRecordType
from recovery.orders import RestoredOrderRecordType
from shifts.record_types import TimeEntryRecordType
from stores.models import StaffMember
from sync.changes import Change, PushContext, Record
from sync.policies import merge_last_writer_wins
from sync.record_type import RecordType
from sync.registry import RECORD_TYPES


class RestoreContext(PushContext):
    @cached_property
    def manager_ids(self) -> set[UUID]:
        """Any staff member may have been a manager at the time of an approval."""
        return set(StaffMember.objects.filter(store_id=self.store_id).values_list("id", flat=True))


class AnyRoleMixin(RecordType):
    writer_roles = None

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        return super().merge(stored, change, RestoreContext(context.store_id))


class RestoredDeviceRecordType(DeviceRecordType):
    is_creatable = True

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        """A lost device comes back signed out, so that its drawer and sales keep its name."""
        if stored:
            return super().merge(stored, change, context)
        user_id = self.filter_by_store(context.store_id).earliest("created_at").user_id
        return {**change.record, "user_id": user_id, "revoked_at": timezone.now()}


class RestoredRecipeRecordType(RecipeRecordType):
    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        """Allow a delete, although the items that stopped using the recipe arrive after it."""
        return merge_last_writer_wins(stored, change)


class RestoredTimeEntryRecordType(TimeEntryRecordType):
    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        entry = change.record
        original_change = replace(
            change, staff_id=entry["staff_id"], approved_by_id=entry["corrected_by_id"]
        )
        return super().merge(stored, original_change, context)


_CLASSES: list[type[RecordType]] = [
    *map(type, RECORD_TYPES.values()),
    # Each of these replaces the class of the same `name` above.
    RestoredDeviceRecordType,
    RestoredOrderRecordType,
    RestoredRecipeRecordType,
    RestoredTimeEntryRecordType,
]

RESTORED_RECORD_TYPES: dict[str, RecordType] = {
    cls.name: type(cls.__name__, (AnyRoleMixin, cls), {})() for cls in _CLASSES
}
