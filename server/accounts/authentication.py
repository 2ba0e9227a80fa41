from dataclasses import dataclass
from typing import Any, cast
from uuid import UUID

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Device, User
from accounts.tokens import authenticate_token
from stores.models import Store


class DeviceAuthentication(BaseAuthentication):
    """Sets `request.auth` to the Device that the Bearer token names."""

    def authenticate(self, request: Request) -> tuple[User, Device] | None:
        scheme, _, encoded_token = request.headers.get("Authorization", "").partition(" ")
        if scheme != "Bearer":
            return None
        device = authenticate_token(encoded_token, AccessToken)
        return device.user, device

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class DeviceAuthenticationScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = DeviceAuthentication
    name = "deviceToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


@dataclass(frozen=True)
class StoreScope:
    """The store that a request may read and write, and the device that made the request."""

    store_id: UUID
    device_id: UUID


def get_device(request: Request) -> Device:
    return cast(Device, request.auth)


def get_store_scope(request: Request) -> StoreScope:
    return StoreScope(store_id=get_store(request).id, device_id=get_device(request).id)


def get_store(request: Request) -> Store:
    """The only source of a view's store; no signed-in route takes one from the client."""
    store = get_device(request).store
    if store is None:
        raise PermissionDenied("Set up your store first.")
    return store
