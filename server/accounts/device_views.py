from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_store_scope
from accounts.models import Device
from accounts.selectors import filter_active_devices
from accounts.serializers import SignedInDeviceSerializer
from accounts.services import revoke_lost_device
from core.serializers import ErrorSerializer


class DevicesView(APIView):
    @extend_schema(
        operation_id="listDevices",
        responses={200: SignedInDeviceSerializer(many=True), "4XX": ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """Return the store's signed-in devices, oldest first."""
        devices = filter_active_devices().filter(store_id=get_store_scope(request).store_id)
        return Response(SignedInDeviceSerializer(devices.order_by("created_at"), many=True).data)


class DeviceRevocationView(APIView):
    @extend_schema(
        operation_id="revokeDevice", request=None, responses={204: None, "4XX": ErrorSerializer}
    )
    def post(self, request: Request, device_id: UUID) -> Response:
        """Sign out one of the store's devices, and withdraw the invitations sent from it."""
        store_id = get_store_scope(request).store_id
        device = Device.objects.filter(store_id=store_id, id=device_id).first()
        if device is None:
            raise NotFound("This store has no such device.")
        revoke_lost_device(device=device)
        return Response(status=status.HTTP_204_NO_CONTENT)
