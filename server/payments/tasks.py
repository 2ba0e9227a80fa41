from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from orders.models import Payment, PaymentStatus, Refund, RefundStatus
from payments.gateway import PAYMENT_TIMEOUT_SECONDS, GatewayError
from payments.refunds import submit_refund
from payments.services import cancel_payment, refresh_payment


@shared_task
def settle_pending_payments() -> None:
    """Settle payments whose webhook never came, and refunds that the gateway has not confirmed."""
    expiry_cutoff = timezone.now() - timedelta(seconds=PAYMENT_TIMEOUT_SECONDS)
    for payment in Payment.objects.filter(status=PaymentStatus.PENDING).select_related("order"):
        settle_payment = cancel_payment if payment.created_at < expiry_cutoff else refresh_payment
        with suppress(GatewayError):
            settle_payment(payment)
    for refund in Refund.objects.filter(status=RefundStatus.PENDING).select_related(
        "order", "payment"
    ):
        with suppress(GatewayError):
            submit_refund(refund)
