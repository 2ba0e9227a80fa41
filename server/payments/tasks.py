import random
from collections.abc import Callable, Iterator
from contextlib import suppress
from datetime import datetime, timedelta
from functools import partial

from celery import shared_task
from django.core.cache import cache
from django.utils import timezone

from orders.models import OrderState, Payment, PaymentStatus, Refund, RefundStatus
from payments.gateway import PAYMENT_TIMEOUT_SECONDS, GatewayError
from payments.refunds import submit_refund
from payments.services import cancel_payment, refresh_payment
from sync.changes import Record

LOCK_KEY = "settle-pending-payments"
# Releases the lock of a worker that was killed.
LOCK_TIMEOUT_SECONDS = 120
MAX_RUN_DURATION = timedelta(seconds=45)


@shared_task
def settle_pending_payments() -> None:
    """Settle payments whose webhook never came, and refunds that the gateway has not confirmed."""
    if not cache.add(LOCK_KEY, True, LOCK_TIMEOUT_SECONDS):
        return
    try:
        _run_until_deadline(list(_build_settlement_steps()), timezone.now() + MAX_RUN_DURATION)
    finally:
        cache.delete(LOCK_KEY)


def _build_settlement_steps() -> Iterator[Callable[[], Record]]:
    expiry_cutoff = timezone.now() - timedelta(seconds=PAYMENT_TIMEOUT_SECONDS)
    for payment in Payment.objects.filter(status=PaymentStatus.PENDING).select_related("order"):
        is_payable = payment.created_at > expiry_cutoff and payment.order.state == OrderState.OPEN
        yield partial(refresh_payment if is_payable else cancel_payment, payment)
    refunds = Refund.objects.filter(status=RefundStatus.PENDING).select_related("order", "payment")
    for refund in refunds:
        yield partial(submit_refund, refund)


def _run_until_deadline(steps: list[Callable[[], Record]], deadline: datetime) -> None:
    # In a fixed order, steps that always time out would starve the later ones.
    for run_step in random.sample(steps, len(steps)):
        if timezone.now() >= deadline:
            return
        with suppress(GatewayError):
            run_step()
