"""Derives an order's state from its money. Runs after every change to an order."""

from datetime import datetime
from operator import itemgetter
from uuid import UUID, uuid5

from orders.balances import (
    RECEIVED_STATUSES,
    is_fully_paid,
    is_fully_refunded,
    list_received_payments,
    list_refunds,
    sum_amounts,
)
from orders.models import (
    UNPAID_STATES,
    KitchenState,
    OrderState,
    PaymentStatus,
    RefundKind,
    RefundStatus,
)
from orders.review import update_overpaid_flag
from orders.states import get_state_rank
from sync.changes import Record

# The states that a paid order passes through to catch up with the kitchen's progress.
CATCH_UP_STATES = {
    KitchenState.IN_PROGRESS: [OrderState.IN_PROGRESS],
    KitchenState.READY: [OrderState.IN_PROGRESS, OrderState.READY],
}


def settle_order(order: Record, *, at: datetime) -> Record:
    """Return the settled order. `at` is the time of any payment event that this adds."""
    is_newly_paid = order["state"] == OrderState.OPEN and is_fully_paid(order)
    if is_newly_paid or order["state"] not in UNPAID_STATES:
        order = _settle_refunds(_settle_payment(order, at))
    payments = [_settle_payment_status(order, payment) for payment in order["payments"]]
    return update_overpaid_flag({**order, "payments": payments})


def _settle_payment(order: Record, at: datetime) -> Record:
    last_payment = max(list_received_payments(order), key=itemgetter("created_at"))
    for state in [OrderState.PAID, *CATCH_UP_STATES.get(order["kitchen_state"], [])]:
        order = _move_order(order, state, staff_id=last_payment["staff_id"], at=at)
    return {**order, "paid_date": order["paid_date"] or last_payment["business_date"]}


def _settle_refunds(order: Record) -> Record:
    if not is_fully_refunded(order):
        return order
    last_refund = list_refunds(order, kind=RefundKind.SALE, status=RefundStatus.COMPLETED)[-1]
    return _move_order(
        order, OrderState.REFUNDED, staff_id=last_refund["staff_id"], at=last_refund["created_at"]
    )


def _settle_payment_status(order: Record, payment: Record) -> Record:
    if payment["status"] not in RECEIVED_STATUSES:
        return payment
    refunds = list_refunds(order, payment_id=payment["id"], status=RefundStatus.COMPLETED)
    is_refunded = refunds and sum_amounts(refunds) >= payment["amount_cents"]
    return {**payment, "status": PaymentStatus.REFUNDED if is_refunded else PaymentStatus.CAPTURED}


def _move_order(order: Record, to_state: str, *, staff_id: UUID, at: datetime) -> Record:
    if get_state_rank(to_state) <= get_state_rank(order["state"]):
        return order
    event = {
        "id": uuid5(order["id"], to_state),
        "from_state": order["state"],
        "to_state": to_state,
        "staff_id": staff_id,
        "at": at,
    }
    return {**order, "state": to_state, "events": [*order["events"], event]}
