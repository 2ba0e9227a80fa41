from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.authentication import get_device
from accounts.serializers import (
    CredentialsSerializer,
    RefreshRequestSerializer,
    SignInResultSerializer,
    StoreChoicesSerializer,
    TokenPairSerializer,
)
from accounts.services import (
    list_accessible_stores,
    register_device,
    revoke_device,
    verify_credentials,
)
from accounts.throttling import ThrottledPublicView
from accounts.tokens import authenticate_token, issue_tokens
from core.serializers import ErrorSerializer
from core.views import PublicView, validate_input

SIGN_IN_RESPONSE = PolymorphicProxySerializer(
    component_name="SignInResponse",
    serializers=[SignInResultSerializer, StoreChoicesSerializer],
    resource_type_field_name=None,
)


class SignInView(ThrottledPublicView):
    @extend_schema(
        operation_id="signIn",
        request=CredentialsSerializer,
        responses={200: SIGN_IN_RESPONSE, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Register a device and return its tokens and the account's store id, or null."""
        body = validate_input(CredentialsSerializer, request.data)
        user = verify_credentials(email=body["email"], password=body["password"])
        stores = list_accessible_stores(user=user, store_id=body.get("store_id"))
        if body.get("offers_stores") and len(stores) > 1:
            return Response(StoreChoicesSerializer({"stores": stores}).data)
        device = register_device(user=user, store=stores[0] if stores else None)
        result = {**issue_tokens(device), "device_id": device.id, "store_id": device.store_id}
        return Response(SignInResultSerializer(result).data)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshTokens",
        request=RefreshRequestSerializer,
        responses={200: TokenPairSerializer, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Exchange a refresh token for a new token pair."""
        body = validate_input(RefreshRequestSerializer, request.data)
        device = authenticate_token(body["refresh_token"], RefreshToken)
        return Response(TokenPairSerializer(issue_tokens(device)).data)


class SignOutView(APIView):
    @extend_schema(
        operation_id="signOut", request=None, responses={204: None, "4XX": ErrorSerializer}
    )
    def post(self, request: Request) -> Response:
        """Revoke the calling device."""
        revoke_device(device=get_device(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
