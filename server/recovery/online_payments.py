"""Replaces what a device says about online money with what the gateway reports.

Only reads go to the gateway, so a device's copy of an order can move no money.
"""

from datetime import datetime, timedelta
from functools import cached_property
from uuid import UUID

from django.utils import timezone

from orders.balances import RECEIVED_STATUSES
from orders.models import Payment, PaymentMethod, PaymentStatus, Refund, RefundStatus, ReviewFlag
from orders.rows import calculate_charged_cents
from payments import gateway
from sync.changes import Record

# Keeps a request within the device's timeout. The device sends the other orders again.
MAX_DURATION = timedelta(seconds=4)


class OnlinePaymentVerifier:
    """Verifies the orders of one request."""

    def __init__(self, store_id: UUID) -> None:
        self._store_id = store_id

    def verify_order(self, order: Record) -> Record:
        """Raise GatewayError if the gateway does not answer, or MAX_DURATION is used up."""
        payments = [self._verify_payment(order, payment) for payment in order["payments"]]
        order = {**order, "payments": list(filter(None, payments))}
        refunds = [self._verify_refund(order, refund) for refund in order["refunds"]]
        if _count_failed_refunds(refunds) > _count_failed_refunds(order["refunds"]):
            order["review_flags"] = [*order["review_flags"], ReviewFlag.REFUND_FAILED]
        return {**order, "refunds": refunds}

    def _verify_payment(self, order: Record, payment: Record) -> Record | None:
        """Return None for a payment that the gateway does not know."""
        if payment["method"] != PaymentMethod.ONLINE:
            return {**payment, "provider_ref": None, "qr_payload": None}
        # The merge keeps the server's own row.
        if self._is_stored(Payment, order, id=payment["id"], status__in=RECEIVED_STATUSES):
            return payment
        if payment["provider_ref"] is None:
            return None
        self._check_deadline()
        try:
            reported = gateway.read_payment(payment["provider_ref"])
        except gateway.GatewayNotFoundError:
            return None
        # The settle job records and flags the real amount of a pending payment.
        is_exact = calculate_charged_cents(payment) == reported["amount_cents"]
        return {**payment, "status": reported["status"] if is_exact else PaymentStatus.PENDING}

    def _verify_refund(self, order: Record, refund: Record) -> Record:
        is_online = refund["method"] == PaymentMethod.ONLINE
        if not is_online or self._is_stored(Refund, order, id=refund["id"]):
            return refund
        provider_refs = {payment["id"]: payment["provider_ref"] for payment in order["payments"]}
        status = self._read_refund_status(refund, provider_refs.get(refund["payment_id"]))
        return {**refund, "status": status}

    def _read_refund_status(self, refund: Record, provider_ref: str | None) -> str:
        if provider_ref is None:
            return RefundStatus.FAILED
        # The refund of a free line never went to the gateway.
        if calculate_charged_cents(refund) == 0:
            return RefundStatus.COMPLETED
        self._check_deadline()
        try:
            reported = gateway.read_refund(provider_ref, refund_id=refund["id"])
        except gateway.GatewayNotFoundError:
            return RefundStatus.FAILED
        is_exact = calculate_charged_cents(refund) == reported["amount_cents"]
        return str(reported["status"]) if is_exact else RefundStatus.FAILED

    def _is_stored(self, model: type[Payment | Refund], order: Record, **lookup: object) -> bool:
        rows = model.objects.filter(order_id=order["id"], order__store_id=self._store_id)
        return rows.filter(**lookup).exists()

    @cached_property
    def _deadline(self) -> datetime:
        """Counts from the first gateway call, so each request makes progress."""
        return timezone.now() + MAX_DURATION

    def _check_deadline(self) -> None:
        if timezone.now() > self._deadline:
            raise gateway.GatewayError


def _count_failed_refunds(refunds: list[Record]) -> int:
    return sum(refund["status"] == RefundStatus.FAILED for refund in refunds)
