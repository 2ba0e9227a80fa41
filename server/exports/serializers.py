from datetime import date
from typing import Any

from rest_framework import serializers

from core.serializers import CamelCaseSerializer, DateRangeSerializer
from exports.models import ExportKind, ExportStatus

MIN_START_DATE = date(2000, 1, 1)


class ExportRequestSerializer(DateRangeSerializer):
    max_day_count = 366
    default_error_messages = {
        "reversed": "The last day can’t be before the first day.",
        "too_long": "Export up to one year at a time.",
    }

    kind = serializers.ChoiceField(ExportKind.choices)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs = super().validate(attrs)
        if attrs["start_date"] < MIN_START_DATE:
            raise serializers.ValidationError(f"Choose days in {MIN_START_DATE.year} or later.")
        return attrs


class ExportSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(ExportStatus.choices)
    progress_pct = serializers.IntegerField()
    download_path = serializers.CharField(
        allow_null=True,
        help_text="Null until the file is ready. Needs no Bearer token, and expires in 10 minutes.",
    )
