from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_store_scope
from core.serializers import CamelCaseSerializer, ErrorSerializer
from core.views import validate_input
from shifts.selectors import query_time_entries
from shifts.serializers import TimeEntrySerializer

MAX_DAY_COUNT = 31


class TimeEntryQuerySerializer(CamelCaseSerializer):
    start_date = serializers.DateField()
    end_date = serializers.DateField(help_text="Inclusive.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not 0 <= (attrs["end_date"] - attrs["start_date"]).days < MAX_DAY_COUNT:
            raise serializers.ValidationError(f"Choose a range of 1 to {MAX_DAY_COUNT} days.")
        return attrs


class TimeEntryListView(APIView):
    @extend_schema(
        operation_id="listTimeEntries",
        parameters=[TimeEntryQuerySerializer],
        responses={200: TimeEntrySerializer(many=True), "4XX": ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """List the store's undeleted time entries in a range of business dates."""
        store_id = get_store_scope(request).store_id
        dates = validate_input(TimeEntryQuerySerializer, request.query_params)
        entries = query_time_entries(store_id=store_id, **dates)
        return Response(TimeEntrySerializer(entries, many=True).data)
