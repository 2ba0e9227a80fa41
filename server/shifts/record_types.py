from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Q

from accounts.models import Device
from shifts.merge import merge_time_entry
from shifts.models import CashMovement, DrawerSession, DrawerState, TimeEntry
from shifts.selectors import (
    build_recent_drawer_filter,
    build_session_filter,
    list_long_drawer_sessions,
)
from shifts.serializers import CashMovementSerializer, DrawerSessionSerializer, TimeEntrySerializer
from stores.models import StaffMember
from sync.changes import Change, PushContext, Record
from sync.policies import merge_append_only, merge_furthest_state
from sync.record_type import RecordType, build_recent_filter
from sync.references import Reference

# Devices keep time entries longer than other records, so this week's hours work offline.
TIME_ENTRY_EXTRA_RETENTION = timedelta(days=7)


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
        transitions = {
            "opened_at": ["device_id", "business_date", "float_cents", "opened_by_id"],
            "closed_at": ["counted_cents", "closed_by_id"],
        }
        return merge_furthest_state(
            stored, change, states=DrawerState.values, transitions=transitions
        )

    def get_working_set_filter(self, window_start: datetime) -> Q:
        return build_recent_drawer_filter(window_start)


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
        return build_recent_filter(window_start)

    def list_required_ids(self, store_id: UUID, window_start: datetime) -> list[UUID]:
        movement_ids = self.filter_by_store(store_id).values_list("id", flat=True)
        return [
            movement_id
            for session in list_long_drawer_sessions(store_id=store_id, window_start=window_start)
            for movement_id in movement_ids.filter(build_session_filter(session))
        ]


class TimeEntryRecordType(RecordType):
    name = "timeEntry"
    model = TimeEntry
    serializer = TimeEntrySerializer()
    writer_roles = None

    def list_references(self, record: Record) -> Iterable[Reference]:
        yield Reference(StaffMember, record["staff_id"])
        yield Reference(StaffMember, record["corrected_by_id"])

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        return merge_time_entry(stored, change, context.manager_ids)

    def get_working_set_filter(self, window_start: datetime) -> Q:
        is_recent = Q(updated_at__gte=window_start - TIME_ENTRY_EXTRA_RETENTION)
        return is_recent | Q(clock_out_at=None, deleted_at=None)
