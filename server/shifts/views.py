from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_store_scope
from core.serializers import ErrorSerializer
from core.views import validate_input
from shifts.selectors import query_time_entries
from shifts.serializers import TimeEntryQuerySerializer, TimeEntrySerializer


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
