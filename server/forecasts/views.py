from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_store_scope
from core.serializers import ErrorSerializer
from forecasts.models import DailyResult
from forecasts.serializers import BakeReportSerializer


class BakeReportView(APIView):
    @extend_schema(
        operation_id="getBakeReport", responses={200: BakeReportSerializer, "4XX": ErrorSerializer}
    )
    def get(self, request: Request) -> Response:
        """List each baked item's forecast, sales, waste and sell-outs over the last 28 days."""
        results = DailyResult.objects.filter(store_id=get_store_scope(request).store_id)
        return Response(BakeReportSerializer({"results": results.order_by("date", "item_id")}).data)
