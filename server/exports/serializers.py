from datetime import date
from typing import Any

from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from exports.models import ExportKind, ExportStatus

MAX_DAY_COUNT = 366
MIN_START_DATE = date(2000, 1, 1)


class ExportRequestSerializer(CamelCaseSerializer):
    kind = serializers.ChoiceField(ExportKind.choices)
    start_date = serializers.DateField()
    end_date = serializers.DateField(help_text="Inclusive.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        day_count = (attrs["end_date"] - attrs["start_date"]).days + 1
        if day_count < 1:
            raise serializers.ValidationError("The last day can’t be before the first day.")
        if day_count > MAX_DAY_COUNT:
            raise serializers.ValidationError("Export up to one year at a time.")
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
