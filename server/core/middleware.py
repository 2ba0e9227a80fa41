from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils import timezone

from core.fields import format_timestamp

RequestHandler = Callable[[HttpRequest], HttpResponse]


def add_server_time(get_response: RequestHandler) -> RequestHandler:
    """Set the Server-Time header.

    A device derives its clock offset from it, and treats a response without it as coming from a
    proxy or captive portal.
    """

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response["Server-Time"] = format_timestamp(timezone.now())
        return response

    return handle_request


def add_default_cache_control(get_response: RequestHandler) -> RequestHandler:
    """Keep a store's data out of proxies and the device's HTTP cache, unless a view allows it."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request
