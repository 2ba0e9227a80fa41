from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_store_scope
from core.serializers import ErrorSerializer
from core.views import validate_input
from reports.selectors import get_period_report, get_sales_trend
from reports.serializers import (
    PeriodReportSerializer,
    ReportQuerySerializer,
    SalesTrendQuerySerializer,
    SalesTrendSerializer,
)


class PeriodReportView(APIView):
    @extend_schema(
        operation_id="getPeriodReport",
        parameters=[ReportQuerySerializer],
        responses={200: PeriodReportSerializer, "4XX": ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """Report the store's sales, tenders, cash and waste over a range of business dates."""
        store_id = get_store_scope(request).store_id
        params = validate_input(ReportQuerySerializer, request.query_params)
        return Response(PeriodReportSerializer(get_period_report(store_id=store_id, **params)).data)


class SalesTrendView(APIView):
    @extend_schema(
        operation_id="getSalesTrend",
        parameters=[SalesTrendQuerySerializer],
        responses={200: SalesTrendSerializer, "4XX": ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """Report only the sales of a range, to compare another period with."""
        store_id = get_store_scope(request).store_id
        params = validate_input(SalesTrendQuerySerializer, request.query_params)
        return Response(SalesTrendSerializer(get_sales_trend(store_id=store_id, **params)).data)
