"""The routes that reach beyond the device's store. A device's token alone opens none of them."""

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_device, get_store_scope
from accounts.grants import verify_grant
from core.serializers import ErrorSerializer
from core.views import validate_input
from stores.account_serializers import (
    AdditionalStoreSerializer,
    ComparisonRequestSerializer,
    StoreSalesSerializer,
)
from stores.comparison import list_store_sales
from stores.serializers import StoreSetupResultSerializer
from stores.services import add_store


class AccountStoresView(APIView):
    @extend_schema(
        operation_id="addStore",
        request=AdditionalStoreSerializer,
        responses={201: StoreSetupResultSerializer, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Add a store to the account. Idempotent by the store's id."""
        source_store_id = get_store_scope(request).store_id
        device = get_device(request)
        body = validate_input(AdditionalStoreSerializer, request.data)
        verify_grant(device=device, grant=body.pop("grant"))
        add_store(user=device.user, source_store_id=source_store_id, **body)
        result = StoreSetupResultSerializer({"store_id": body["store"]["id"]})
        return Response(result.data, status=status.HTTP_201_CREATED)


class ComparisonView(APIView):
    @extend_schema(
        operation_id="compareStores",
        request=ComparisonRequestSerializer,
        responses={200: StoreSalesSerializer(many=True), "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Return the sales of each store that the account manages."""
        device = get_device(request)
        body = validate_input(ComparisonRequestSerializer, request.data)
        verify_grant(device=device, grant=body.pop("grant"))
        store_sales = list_store_sales(user=device.user, **body)
        return Response(StoreSalesSerializer(store_sales, many=True).data)
