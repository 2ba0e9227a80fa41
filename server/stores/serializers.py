from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from core.fields import TimestampField
from core.serializers import CamelCaseSerializer, RecordSerializer
from stores.models import StaffMember, Store

TIME_OF_DAY_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"
TIME_ZONES = available_timezones() - {"localtime", "Factory"}


class DayHoursSerializer(CamelCaseSerializer):
    is_open = serializers.BooleanField()
    opens_at = serializers.RegexField(TIME_OF_DAY_PATTERN)
    closes_at = serializers.RegexField(
        TIME_OF_DAY_PATTERN, help_text="A time at or before opensAt is on the next day."
    )


class StoreSerializer(RecordSerializer):
    opening_hours = serializers.ListField(
        child=DayHoursSerializer(), min_length=7, max_length=7, help_text="Monday first."
    )
    # Not `read_only`, which OpenAPI would declare as always present.
    created_at = TimestampField(
        required=False, help_text="Set by the server. A record cached by release 0.1.0 lacks it."
    )

    class Meta:
        model = Store
        fields = [
            "id",
            "name",
            "tax_rate_pct",
            "currency",
            "time_zone",
            "opening_hours",
            "late_threshold_min",
            "day_start_hour",
            "scheduled_lead_min",
            "auto_complete_orders",
            "created_at",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs.pop("created_at", None)
        return attrs

    def validate_time_zone(self, time_zone: str) -> str:
        if time_zone not in TIME_ZONES:
            raise serializers.ValidationError("Choose a time zone from the list.")
        return time_zone


class StaffMemberSerializer(RecordSerializer):
    auth_user_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = StaffMember
        fields = [
            "id",
            "auth_user_id",
            "display_name",
            "role",
            "pin_hash",
            "active",
            "active_updated_at",
        ]


class FirstManagerSerializer(RecordSerializer):
    class Meta:
        model = StaffMember
        fields = ["id", "display_name", "pin_hash"]


class StoreSetupSerializer(CamelCaseSerializer):
    store = StoreSerializer()
    manager = FirstManagerSerializer()


class StoreSetupResultSerializer(CamelCaseSerializer):
    store_id = serializers.UUIDField()
