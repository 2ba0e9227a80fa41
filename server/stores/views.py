from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_device
from core.serializers import ErrorSerializer
from core.views import validate_input
from stores.serializers import StoreSetupResultSerializer, StoreSetupSerializer
from stores.services import set_up_store


class StoresView(APIView):
    @extend_schema(
        operation_id="createStore",
        request=StoreSetupSerializer,
        responses={201: StoreSetupResultSerializer, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Create the account's store. A repeated call returns the existing store's id."""
        setup = validate_input(StoreSetupSerializer, request.data)
        store_id = set_up_store(device=get_device(request), **setup)
        result = StoreSetupResultSerializer({"store_id": store_id})
        return Response(result.data, status=status.HTTP_201_CREATED)
