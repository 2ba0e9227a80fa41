from typing import NoReturn

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.authentication import get_device
from accounts.serializers import (
    CredentialsSerializer,
    RefreshRequestSerializer,
    SignInResultSerializer,
    TokenPairSerializer,
)
from accounts.services import revoke_device, sign_in
from accounts.tokens import authenticate_token, issue_tokens
from core.serializers import ErrorSerializer
from core.views import PublicView, validate_input


class SignInThrottledError(Throttled):
    default_detail = "Too many sign-in attempts."
    extra_detail_singular = extra_detail_plural = "Wait a minute and try again."


class SignInView(PublicView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="signIn",
        request=CredentialsSerializer,
        responses={200: SignInResultSerializer, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Register a device and return its tokens and the account's store id, or null."""
        device = sign_in(**validate_input(CredentialsSerializer, request.data))
        result = {**issue_tokens(device), "device_id": device.id, "store_id": device.store_id}
        return Response(SignInResultSerializer(result).data)

    def throttled(self, request: Request, wait: float) -> NoReturn:
        raise SignInThrottledError(wait)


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
