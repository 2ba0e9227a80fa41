from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_device, get_store_scope
from accounts.code_serializers import AddressSerializer, PasswordResetSerializer
from accounts.grants import issue_grant
from accounts.password_resets import request_password_reset, reset_password
from accounts.passwords import confirm_password
from accounts.serializers import GrantSerializer, PasswordSerializer
from accounts.throttling import ThrottledPublicView
from core.serializers import ErrorSerializer
from core.views import validate_input
from stores.selectors import filter_active_managers


class ResetCodeView(ThrottledPublicView):
    @extend_schema(
        operation_id="requestResetCode",
        request=AddressSerializer,
        responses={204: None, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Mail a code if the address has an account. The response is the same if it has none."""
        request_password_reset(**validate_input(AddressSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(ThrottledPublicView):
    @extend_schema(
        operation_id="resetPassword",
        request=PasswordResetSerializer,
        responses={204: None, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Redeem a mailed code for a new password."""
        reset_password(**validate_input(PasswordResetSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class GrantView(APIView):
    @extend_schema(
        operation_id="issueGrant",
        request=PasswordSerializer,
        responses={200: GrantSerializer, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Exchange the account's password for a 15-minute grant to add and compare its stores."""
        body = validate_input(PasswordSerializer, request.data)
        grant = issue_grant(device=get_device(request), **body)
        return Response(GrantSerializer({"grant": grant}).data)


class ManagerPasswordView(APIView):
    @extend_schema(
        operation_id="confirmManagerPassword",
        request=PasswordSerializer,
        responses={204: None, "4XX": ErrorSerializer},
    )
    def post(self, request: Request, staff_id: UUID) -> Response:
        """Check the password of one of the store's managers, before the device resets their PIN."""
        store_id = get_store_scope(request).store_id
        body = validate_input(PasswordSerializer, request.data)
        manager = filter_active_managers().filter(store_id=store_id, id=staff_id).first()
        if manager is None or manager.auth_user is None:
            raise NotFound("Ask a manager to set a new PIN for you in Staff.")
        confirm_password(user=manager.auth_user, **body)
        return Response(status=status.HTTP_204_NO_CONTENT)
