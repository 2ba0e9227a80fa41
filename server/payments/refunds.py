"""Online refunds. Each is stored as pending before the gateway hears of it, so none is lost."""

from contextlib import suppress

from rest_framework.exceptions import PermissionDenied

from accounts.authentication import StoreScope
from core.errors import ConflictError
from orders.balances import (
    RECEIVED_STATUSES,
    is_over_reversed,
    is_payment_over_refunded,
    is_sale_over_refunded,
)
from orders.models import (
    UNPAID_STATES,
    Payment,
    PaymentMethod,
    Refund,
    RefundKind,
    RefundStatus,
    ReviewFlag,
)
from orders.review import add_review_flag
from orders.rows import add_row, get_row, has_row, replace_row
from orders.services import update_order
from payments import gateway
from stores.models import StaffMember
from stores.selectors import filter_active_managers
from sync.changes import Record


def start_refund(*, scope: StoreScope, payment: Payment, refund: Record) -> Record:
    """Refund an online payment and return the order. Idempotent by the refund's id."""
    gateway.check_is_configured()
    row = {
        **refund,
        "payment_id": payment.id,
        "method": PaymentMethod.ONLINE,
        "status": RefundStatus.PENDING,
        "device_id": scope.device_id,
    }
    order = update_order(
        store_id=scope.store_id,
        order_id=payment.order_id,
        update=lambda latest: _add_refund(latest, row),
    )
    if get_row(order, "refunds", row["id"])["status"] == RefundStatus.PENDING:
        # If the gateway does not answer, settle_pending_payments submits it again.
        with suppress(gateway.GatewayError):
            return submit_refund(Refund.objects.get(id=row["id"]))
    return order


def _add_refund(order: Record, refund: Record) -> Record:
    # First, because refusing a retry would tell the device that a stored refund did not happen.
    if has_row(order, "refunds", refund["id"]):
        return order
    managers = filter_active_managers().filter(store_id=order["store_id"])
    if not managers.filter(id=refund["approved_by_id"]).exists():
        raise PermissionDenied("A manager must approve a refund.")
    # The cashier may have been deactivated since the device last synced.
    cashier = StaffMember.objects.filter(store_id=order["store_id"], id=refund["staff_id"])
    if not cashier.exists():
        raise PermissionDenied("Only this store’s staff can give a refund.")
    if Refund.objects.filter(id=refund["id"]).exists():
        raise ConflictError("This refund could not be started. Try again.")
    payment = get_row(order, "payments", refund["payment_id"])
    if payment["status"] not in RECEIVED_STATUSES:
        raise ConflictError("This payment was never completed.")
    if refund["kind"] == RefundKind.SALE and order["state"] in UNPAID_STATES:
        raise ConflictError("Only a paid order can be refunded.")
    refunded_order = add_row(order, "refunds", refund)
    is_excessive = is_sale_over_refunded if refund["kind"] == RefundKind.SALE else is_over_reversed
    if is_excessive(refunded_order) or is_payment_over_refunded(refunded_order, payment):
        raise ConflictError("That is more than is left to refund.")
    return refunded_order


def submit_refund(refund: Refund) -> Record:
    """Send a pending refund to the gateway, store its status and return the order."""
    status = _send_refund(refund)

    def apply_status(order: Record) -> Record:
        row = get_row(order, "refunds", refund.id)
        if row["status"] != RefundStatus.PENDING:
            return order
        if status == RefundStatus.FAILED:
            order = add_review_flag(order, ReviewFlag.REFUND_FAILED)
        return replace_row(order, "refunds", {**row, "status": status})

    return update_order(
        store_id=refund.order.store_id, order_id=refund.order_id, update=apply_status
    )


def _send_refund(refund: Refund) -> RefundStatus:
    amount_cents = refund.amount_cents + refund.tip_cents
    # Refunding a free line moves no money, and the gateway takes only positive amounts.
    if amount_cents == 0:
        return RefundStatus.COMPLETED
    result = gateway.refund_payment(
        str(refund.payment.provider_ref), refund_id=refund.id, amount_cents=amount_cents
    )
    return RefundStatus(result["status"])
