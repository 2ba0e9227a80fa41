from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_store_scope
from core.serializers import CamelCaseSerializer, ErrorSerializer
from core.views import validate_input
from orders.selectors import search_orders
from sync.schema import describe_confirmed_record
from sync.serializers import serialize_confirmed_record

PAGE_SIZE = 30

ORDER_SEARCH_PAGE = inline_serializer(
    "OrderSearchPage",
    {
        "records": serializers.ListField(child=describe_confirmed_record()),
        "hasMore": serializers.BooleanField(),
    },
)


class OrderSearchQuerySerializer(CamelCaseSerializer):
    query = serializers.CharField(max_length=80, allow_blank=True, default="")
    after_date = serializers.DateField(
        required=False, help_text="The business date of the previous page's last order."
    )
    after_number = serializers.IntegerField(
        min_value=0, max_value=10**9, default=0, help_text="That order's number."
    )


class OrderSearchView(APIView):
    @extend_schema(
        operation_id="searchOrders",
        parameters=[OrderSearchQuerySerializer],
        responses={200: ORDER_SEARCH_PAGE, "4XX": ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """Search all of the store's orders by number, provisional number, name or phone."""
        scope = get_store_scope(request)
        params = validate_input(OrderSearchQuerySerializer, request.query_params)
        after = (params["after_date"], params["after_number"]) if "after_date" in params else None
        orders = search_orders(
            store_id=scope.store_id, query=params["query"], after=after, limit=PAGE_SIZE + 1
        )
        records = [serialize_confirmed_record("order", order) for order in orders[:PAGE_SIZE]]
        return Response({"records": records, "hasMore": len(orders) > PAGE_SIZE})
