"""Online payments. No gateway call is made under the store's lock, where it would stall sync."""

from contextlib import suppress
from uuid import UUID

from django.utils import timezone

from accounts.authentication import StoreScope
from core.errors import ConflictError
from orders.balances import RECEIVED_STATUSES, calculate_paid_cents
from orders.models import OrderState, Payment, PaymentMethod, PaymentStatus, ReviewFlag
from orders.review import add_review_flag
from orders.rows import add_row, calculate_charged_cents, get_row, has_row, replace_row
from orders.selectors import get_order
from orders.services import update_order
from payments import gateway
from stores.models import StaffMember, Store
from sync.changes import Record

# Half of the rows that a push accepts, so a device can always add the payment that ends the sale.
MAX_PAYMENT_COUNT = 50


def start_payment(*, scope: StoreScope, order_id: UUID, payment: Record) -> Record:
    """Add a pending payment to the order and return the order. Idempotent by the payment's id."""
    order = get_order(store_id=scope.store_id, order_id=order_id)
    if has_row(order, "payments", payment["id"]):
        return order
    _check_amount_is_due(order, payment)
    _check_payment_ids(scope, payment)
    if len(order["payments"]) >= MAX_PAYMENT_COUNT:
        raise ConflictError("This order has had too many payments. Take cash or card.")

    store = Store.objects.get(id=scope.store_id)
    created = gateway.create_payment(
        payment_id=payment["id"],
        store_id=store.id,
        amount_cents=calculate_charged_cents(payment),
        currency=store.currency,
        description=f"{store.name}, order #{order['number']}",
    )
    row = {
        **payment,
        "method": PaymentMethod.ONLINE,
        "status": PaymentStatus.PENDING,
        "tendered_cents": None,
        "provider_ref": created["provider_ref"],
        "qr_payload": created["qr_payload"],
        "device_id": scope.device_id,
        "created_at": timezone.now(),
    }
    return update_order(
        store_id=store.id, order_id=order_id, update=lambda latest: _add_payment(latest, row)
    )


def _add_payment(order: Record, payment: Record) -> Record:
    if has_row(order, "payments", payment["id"]):
        return order
    # The order may have changed during the gateway call. Nobody can pay a QR that is never shown.
    _check_amount_is_due(order, payment)
    return add_row(order, "payments", payment)


def _check_amount_is_due(order: Record, payment: Record) -> None:
    due_cents = order["total_cents"] - calculate_paid_cents(order)
    if order["state"] != OrderState.OPEN or payment["amount_cents"] > due_cents:
        raise ConflictError("This order no longer owes that amount.")


def _check_payment_ids(scope: StoreScope, payment: Record) -> None:
    is_own_staff = StaffMember.objects.filter(
        store_id=scope.store_id, id=payment["staff_id"]
    ).exists()
    if not is_own_staff or Payment.objects.filter(id=payment["id"]).exists():
        raise ConflictError("This payment could not be started. Try again.")


def refresh_payment(payment: Payment) -> Record:
    """Ask the gateway about a pending payment, if it answers, and return the order."""
    if payment.status == PaymentStatus.PENDING:
        with suppress(gateway.GatewayError):
            return record_gateway_status(payment, gateway.read_payment(str(payment.provider_ref)))
    return get_order(store_id=payment.order.store_id, order_id=payment.order_id)


def cancel_payment(payment: Payment) -> Record:
    if payment.status != PaymentStatus.PENDING:
        return get_order(store_id=payment.order.store_id, order_id=payment.order_id)
    return record_gateway_status(payment, gateway.cancel_payment(str(payment.provider_ref)))


def record_gateway_status(payment: Payment, gateway_payment: Record) -> Record:
    """Store what the gateway reports and return the order. A repeated capture changes nothing."""

    def apply_status(order: Record) -> Record:
        row = get_row(order, "payments", payment.id)
        if row["status"] in RECEIVED_STATUSES or gateway_payment["status"] == PaymentStatus.PENDING:
            return order
        if gateway_payment["status"] == PaymentStatus.FAILED:
            return replace_row(order, "payments", {**row, "status": PaymentStatus.FAILED})
        return _capture_payment(order, row, gateway_payment["amount_cents"])

    return update_order(
        store_id=payment.order.store_id, order_id=payment.order_id, update=apply_status
    )


def _capture_payment(order: Record, payment: Record, captured_cents: int) -> Record:
    """Record the amount that really moved, even after a failure, and flag an unexpected one."""
    if captured_cents != calculate_charged_cents(payment):
        order = add_review_flag(order, ReviewFlag.AMOUNT_MISMATCH)
    # A shortfall comes off the tip first.
    tip_cents = min(payment["tip_cents"], max(0, captured_cents - payment["amount_cents"]))
    captured_fields = {
        "status": PaymentStatus.CAPTURED,
        "amount_cents": captured_cents - tip_cents,
        "tip_cents": tip_cents,
    }
    return replace_row(order, "payments", payment | captured_fields)
