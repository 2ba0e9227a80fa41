"""The client for the payment gateway's HTTP contract, which docs/payments.md describes."""

import logging
from functools import cache
from ssl import SSLContext
from typing import Any
from urllib.parse import quote
from uuid import UUID

import httpx
from django.conf import settings
from django.db import connection
from rest_framework import serializers, status
from rest_framework.exceptions import APIException

from core.errors import ConflictError
from core.serializers import CamelCaseSerializer
from core.views import validate_input
from orders.models import PaymentStatus, RefundStatus
from sync.changes import Record

logger = logging.getLogger(__name__)

PAYMENT_TIMEOUT_SECONDS = 600


class GatewayNotConfiguredError(ConflictError):
    default_code = "payments_not_set_up"
    default_detail = "Online payments are not set up for this store."


class GatewayError(APIException):
    """The gateway gave no valid answer, so the request may or may not have taken effect."""

    # Not a 5xx, which would tell the device that our own server is unreachable.
    status_code = status.HTTP_424_FAILED_DEPENDENCY
    default_code = "gateway_unavailable"
    default_detail = "The payment service is not answering."


class GatewayNotFoundError(GatewayError):
    """The gateway answered 404."""


class GatewayPaymentSerializer(CamelCaseSerializer):
    provider_ref = serializers.CharField(max_length=200)
    status = serializers.ChoiceField(
        [PaymentStatus.PENDING.value, PaymentStatus.CAPTURED.value, PaymentStatus.FAILED.value]
    )
    amount_cents = serializers.IntegerField(
        min_value=0, max_value=10**9, help_text="Includes the tip."
    )


class CreatedGatewayPaymentSerializer(GatewayPaymentSerializer):
    qr_payload = serializers.CharField(max_length=1000)


class GatewayRefundSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(RefundStatus.choices)


class RecordedGatewayRefundSerializer(GatewayRefundSerializer):
    amount_cents = serializers.IntegerField()


def check_is_configured() -> None:
    if not settings.PAYMENT_GATEWAY_URL:
        raise GatewayNotConfiguredError


def create_payment(
    *, payment_id: UUID, store_id: UUID, amount_cents: int, currency: str, description: str
) -> Record:
    body = {
        "merchantId": str(store_id),
        "amountCents": amount_cents,
        "currency": currency,
        "description": description,
        "expiresInSeconds": PAYMENT_TIMEOUT_SECONDS,
    }
    return _send_request(
        "POST", "payments", CreatedGatewayPaymentSerializer, body=body, idempotency_key=payment_id
    )


def read_payment(provider_ref: str) -> Record:
    return _send_request("GET", _get_payment_path(provider_ref), GatewayPaymentSerializer)


def cancel_payment(provider_ref: str) -> Record:
    """Return the payment afterwards: failed, or captured if the customer paid first."""
    return _send_request(
        "POST", f"{_get_payment_path(provider_ref)}/cancel", GatewayPaymentSerializer
    )


def refund_payment(provider_ref: str, *, refund_id: UUID, amount_cents: int) -> Record:
    """Return the refund. Repeating the call returns its current status and refunds nothing."""
    return _send_request(
        "POST",
        f"{_get_payment_path(provider_ref)}/refunds",
        GatewayRefundSerializer,
        body={"amountCents": amount_cents},
        idempotency_key=refund_id,
    )


def read_refund(provider_ref: str, *, refund_id: UUID) -> Record:
    """Return a refund. Unlike `refund_payment`, this cannot create one."""
    path = f"{_get_payment_path(provider_ref)}/refunds/{refund_id}"
    return _send_request("GET", path, RecordedGatewayRefundSerializer)


def _get_payment_path(provider_ref: str) -> str:
    return f"payments/{quote(provider_ref, safe='')}"


@cache
def _get_ssl_context() -> SSLContext:
    """Loading the CA certificates takes longer than the rest of a request."""
    return httpx.create_ssl_context()


def _send_request(
    method: str,
    path: str,
    response_serializer: type[CamelCaseSerializer],
    *,
    body: dict[str, Any] | None = None,
    idempotency_key: UUID | None = None,
) -> Record:
    check_is_configured()
    # Returns the connection to the pool, which requests waiting on a slow gateway would exhaust.
    connection.close()
    headers = {"Authorization": f"Bearer {settings.PAYMENT_GATEWAY_API_KEY}"}
    if idempotency_key:
        headers["Idempotency-Key"] = str(idempotency_key)
    try:
        with httpx.Client(
            base_url=settings.PAYMENT_GATEWAY_URL,
            timeout=settings.PAYMENT_GATEWAY_TIMEOUT_SECONDS,
            verify=_get_ssl_context(),
        ) as client:
            response = client.request(method, path, json=body, headers=headers)
        return validate_input(response_serializer, response.raise_for_status().json())
    except (httpx.HTTPError, ValueError, serializers.ValidationError) as error:
        logger.warning("Gateway request %s %s failed: %r", method, path, error)
        is_not_found = (
            isinstance(error, httpx.HTTPStatusError)
            and error.response.status_code == status.HTTP_404_NOT_FOUND
        )
        raise (GatewayNotFoundError if is_not_found else GatewayError) from error
