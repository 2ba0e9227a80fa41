from rest_framework import serializers

from core.serializers import DateRangeSerializer, RecordSerializer
from shifts.models import CashMovement, CashMovementKind, DrawerSession, DrawerState, TimeEntry
from sync.changes import Record

CLOSING_FIELDS = ["counted_cents", "closed_at", "closed_by_id"]


class DrawerSessionSerializer(RecordSerializer):
    class Meta:
        model = DrawerSession
        fields = [
            "id",
            "device_id",
            "state",
            "business_date",
            "float_cents",
            "opened_at",
            "opened_by_id",
            *CLOSING_FIELDS,
        ]

    def validate(self, attrs: Record) -> Record:
        is_open = attrs["state"] == DrawerState.OPEN
        if any((attrs[name] is None) != is_open for name in CLOSING_FIELDS):
            raise serializers.ValidationError(
                "A drawer is counted when it is closed, and only then."
            )
        if not is_open and attrs["closed_at"] < attrs["opened_at"]:
            raise serializers.ValidationError("The drawer was closed before it was opened.")
        return attrs


class CashMovementSerializer(RecordSerializer):
    class Meta:
        model = CashMovement
        fields = [
            "id",
            "device_id",
            "kind",
            "amount_cents",
            "reason",
            "business_date",
            "staff_id",
            "approved_by_id",
            "created_at",
        ]

    def validate(self, attrs: Record) -> Record:
        if (attrs["kind"] == CashMovementKind.NO_SALE) != (attrs["amount_cents"] == 0):
            raise serializers.ValidationError("Cash paid in or out has an amount, and only that.")
        # The approver's role is not checked: cash that left the drawer is never dropped.
        if attrs["kind"] == CashMovementKind.PAID_OUT and attrs["approved_by_id"] is None:
            raise serializers.ValidationError("A paid out needs a manager to approve it.")
        return attrs


class TimeEntrySerializer(RecordSerializer):
    class Meta:
        model = TimeEntry
        fields = [
            "id",
            "staff_id",
            "business_date",
            "clock_in_at",
            "clock_out_at",
            "corrected_by_id",
            "correction_reason",
            "deleted_at",
        ]

    def validate(self, attrs: Record) -> Record:
        if attrs["clock_out_at"] and attrs["clock_out_at"] < attrs["clock_in_at"]:
            raise serializers.ValidationError("The clock-out is before the clock-in.")
        return attrs


class TimeEntryQuerySerializer(DateRangeSerializer):
    max_day_count = 31
