import secrets
from http import HTTPStatus

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import timezone
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from core.throttling import limit_rate
from orders.models import Order
from tracking.selectors import filter_orders_by_token
from tracking.statuses import (
    EXPIRED,
    STEP_LABELS,
    WAITING,
    Status,
    calculate_expiry,
    get_order_status,
)


def _get_public_fields(order: Order) -> dict[str, object]:
    """Return all that the template may know about `order`."""
    return {
        "number": order.number,
        "provisional_number": order.provisional_number,
        "due_at": order.due_at,
        "store_name": order.store.name,
        "time_zone": order.store.time_zone,
    }


def _render_page(request: HttpRequest, status: Status, order: Order | None = None) -> HttpResponse:
    nonce = secrets.token_hex(16)
    response = render(
        request,
        "tracking/order.html",
        {
            "status": status,
            "order": _get_public_fields(order) if order else None,
            "step_labels": STEP_LABELS,
            "nonce": nonce,
            # The open page parses a poll's response, and its policy would block this nonce.
            "is_poll": "poll" in request.GET,
        },
        status=HTTPStatus.GONE if status is EXPIRED else HTTPStatus.OK,
    )
    response["Content-Security-Policy"] = (
        f"default-src 'none'; connect-src 'self'; img-src data:; "
        f"script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'"
    )
    response["Referrer-Policy"] = "no-referrer"
    response["X-Robots-Tag"] = "noindex, nofollow"
    return response


@require_safe
@never_cache
@limit_rate
def show_order_status(request: HttpRequest, token: str) -> HttpResponse:
    try:
        order = filter_orders_by_token(token).select_related("store").get()
    except Order.DoesNotExist:
        return _render_page(request, WAITING)
    now = timezone.now()
    if now >= calculate_expiry(order):
        return _render_page(request, EXPIRED)
    return _render_page(request, get_order_status(order, now), order)
