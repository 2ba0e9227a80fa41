from collections.abc import Sequence
from functools import cache
from typing import Any

from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import ValidationError
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from core.throttling import AddressRateLimit


def validate_input(serializer_class: type[Serializer[Any]], data: Any) -> dict[str, Any]:
    """Return the validated form of `data`, or raise ValidationError."""
    if data is None:
        raise ValidationError("No data provided")
    return dict(_get_shared_serializer(serializer_class).run_validation(data))


@cache
def _get_shared_serializer(serializer_class: type[Serializer[Any]]) -> Serializer[Any]:
    """Building a serializer's fields costs more than validating a request."""
    return serializer_class()


class PublicView(APIView):
    """A view that needs no token."""

    authentication_classes = ()
    permission_classes = (AllowAny,)
    throttle_classes: Sequence[type[BaseThrottle]] = (AddressRateLimit,)

    def get_authenticate_header(self, request: Request) -> str:
        """Without a WWW-Authenticate value, DRF would turn each 401 into a 403."""
        return "Bearer"


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        """Answer 204 if the server can reach its database."""
        connection.ensure_connection()
        return Response(status=status.HTTP_204_NO_CONTENT)
