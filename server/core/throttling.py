"""Request rate limits. The rates are in the DEFAULT_THROTTLE_RATES setting."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any

from django.http import HttpRequest, HttpResponse, HttpResponseBase
from rest_framework.exceptions import Throttled
from rest_framework.throttling import SimpleRateThrottle

RETRY_AFTER_SECONDS = 60
THROTTLED_MESSAGE = "Too many requests. Wait a minute and try again."

View = Callable[..., HttpResponseBase]


class RateLimitError(Throttled):
    def __init__(self) -> None:
        super().__init__(detail=THROTTLED_MESSAGE)
        self.wait = RETRY_AFTER_SECONDS


class RateLimit(SimpleRateThrottle):
    """Raises an error that users can read, in place of DRF's own."""

    def allow_request(self, request: Any, view: Any) -> bool:
        if not super().allow_request(request, view):
            raise RateLimitError
        return True


class DeviceRateLimit(RateLimit):
    scope = "device"

    def get_cache_key(self, request: Any, view: Any) -> str:
        return f"rate:device:{request.auth.id}"


class AddressRateLimit(RateLimit):
    """Counts each route apart, so loading photos cannot keep a store from refreshing tokens."""

    scope = "public"

    def get_cache_key(self, request: Any, view: Any) -> str:
        return f"rate:{request.resolver_match.route}:{self.get_ident(request)}"


class SignInRateLimit(AddressRateLimit):
    scope = "sign_in"


def limit_rate(view: View, limit_class: type[RateLimit] = AddressRateLimit) -> View:
    """Apply `limit_class` to a plain Django view."""

    @wraps(view)
    def handle_request(request: HttpRequest, **kwargs: Any) -> HttpResponseBase:
        try:
            limit_class().allow_request(request, view)
        except RateLimitError:
            return HttpResponse(
                THROTTLED_MESSAGE,
                content_type="text/plain",
                status=HTTPStatus.TOO_MANY_REQUESTS,
                headers={"Retry-After": str(RETRY_AFTER_SECONDS)},
            )
        return view(request, **kwargs)

    return handle_request
