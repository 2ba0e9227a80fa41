"""Request rate limits. The rates are in the DEFAULT_THROTTLE_RATES setting."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any

from django.http import HttpRequest, HttpResponse, HttpResponseBase
from rest_framework.exceptions import Throttled
from rest_framework.throttling import SimpleRateThrottle

View = Callable[..., HttpResponseBase]


class RateLimitError(Throttled):
    def __init__(self, message: str, wait_seconds: int) -> None:
        # Given `wait`, DRF would append its own sentence to `message`.
        super().__init__(detail=message)
        self.wait = wait_seconds


class RateLimit(SimpleRateThrottle):
    """Raises an error that users can read, in place of DRF's own."""

    message = "Too many requests. Wait a minute and try again."
    retry_after_seconds = 60

    def allow_request(self, request: Any, view: Any) -> bool:
        if not super().allow_request(request, view):
            raise RateLimitError(self.message, self.retry_after_seconds)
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


class AdminLoginRateLimit(AddressRateLimit):
    scope = "sign_in"


def limit_rate(view: View, limit_class: type[RateLimit] = AddressRateLimit) -> View:
    """Apply `limit_class` to a plain Django view."""

    @wraps(view)
    def handle_request(request: HttpRequest, **kwargs: Any) -> HttpResponseBase:
        try:
            limit_class().allow_request(request, view)
        except RateLimitError:
            return HttpResponse(
                limit_class.message,
                content_type="text/plain",
                status=HTTPStatus.TOO_MANY_REQUESTS,
                headers={"Retry-After": str(limit_class.retry_after_seconds)},
            )
        return view(request, **kwargs)

    return handle_request
