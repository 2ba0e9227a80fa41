from collections.abc import Iterable
from datetime import datetime

from django.db.models import Q

from accounts.models import Device
from shifts.models import CashMovement, DrawerSession, DrawerState, TimeEntry
from shifts.serializers import CashMovementSerializer, DrawerSessionSerializer, TimeEntrySerializer
from stores.models import StaffMember
from sync.changes import Change, PushContext, Record
from sync.policies import merge_append_only, merge_furthest_state
from sync.record_type import RecordType
from sync.references import Reference


class DrawerSessionRecordType(RecordType):
    name = "drawerSession"
    model = DrawerSession
    serializer = DrawerSessionSerializer()
    writer_roles = None

    def list_references(self, record: Record) -> Iterable[Reference]:
        yield Reference(Device, record["device_id"])
        yield Reference(StaffMember, record["opened_by_id"])
        yield Reference(StaffMember, record["closed_by_id"])

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        transitions = {"opened_at": [], "closed_at": ["counted_cents", "closed_by_id"]}
        return merge_furthest_state(
            stored, change, states=DrawerState.values, transitions=transitions
        )

    def get_working_set_filter(self, window_start: datetime) -> Q:
        return Q(updated_at__gte=window_start) | Q(state=DrawerState.OPEN)


class CashMovementRecordType(RecordType):
    name = "cashMovement"
    model = CashMovement
    serializer = CashMovementSerializer()
    writer_roles = None

    def list_references(self, record: Record) -> Iterable[Reference]:
        yield Reference(Device, record["device_id"])
        yield Reference(StaffMember, record["staff_id"])
        yield Reference(StaffMember, record["approved_by_id"])

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        return merge_append_only(stored, change)

    def get_working_set_filter(self, window_start: datetime) -> Q:
        return Q(updated_at__gte=window_start)


class TimeEntryRecordType(RecordType):
    name = "timeEntry"
    model = TimeEntry
    serializer = TimeEntrySerializer()
    writer_roles = None

    def list_references(self, record: Record) -> Iterable[Reference]:
        yield Reference(StaffMember, record["staff_id"])
        yield Reference(StaffMember, record["corrected_by_id"])

    def get_working_set_filter(self, window_start: datetime) -> Q:
        return Q(updated_at__gte=window_start) | Q(clock_out_at=None, deleted_at=None)
