from dataclasses import dataclass
from datetime import datetime, timedelta

from orders.models import KitchenState, Order, OrderState

LINK_LIFETIME = timedelta(hours=24)
STEP_LABELS = ["Received", "Preparing", "Ready"]


@dataclass(frozen=True)
class Status:
    title: str
    message: str
    tone: str = "primary"
    icon: str = "clock"
    # How many of STEP_LABELS the order has reached. None hides the steps.
    step_count: int | None = None
    # The page stops polling at a final status.
    is_final: bool = False


WAITING = Status(
    "Waiting for the store",
    "Your order hasn’t reached this page yet. It shows here as soon as the store is back online. "
    "Until then, listen for the number on your receipt.",
    step_count=0,
)
EXPIRED = Status(
    "This link has expired",
    "An order can be followed for one day. For anything else, please ask at the store.",
    tone="neutral",
    is_final=True,
)
HELD = Status("On hold", "We’ll start on it once you’ve checked out at the counter.", step_count=0)
SCHEDULED = Status("Scheduled", "We’ll make it fresh, just before you pick it up.", step_count=1)
RECEIVED = Status("We’ve got your order", "It’s in line for the kitchen.", step_count=1)
PREPARING = Status("We’re making it now", "It won’t be long.", icon="bagel", step_count=2)
READY = Status(
    "Ready for pickup",
    "Come and get it at the counter.",
    tone="success",
    icon="check",
    step_count=3,
)
PICKED_UP = Status(
    "Picked up", "Enjoy, and see you soon.", icon="check", step_count=3, is_final=True
)
# Not final, because a payment from an offline device overrides a void.
CANCELLED = Status(
    "Cancelled", "If that’s a surprise, please ask at the counter.", tone="neutral", icon="cross"
)
REFUNDED = Status(
    "Refunded", "This order was refunded in full.", tone="neutral", icon="cross", is_final=True
)

_STATUSES_BY_KITCHEN_STATE: dict[str, Status] = {
    KitchenState.UNSENT: HELD,
    KitchenState.QUEUED: RECEIVED,
    KitchenState.IN_PROGRESS: PREPARING,
    KitchenState.READY: READY,
}
_STATUSES_BY_ORDER_STATE: dict[str, Status] = {
    OrderState.VOIDED: CANCELLED,
    OrderState.PAID: RECEIVED,
    OrderState.IN_PROGRESS: PREPARING,
    OrderState.READY: READY,
    OrderState.COMPLETED: PICKED_UP,
    OrderState.REFUNDED: REFUNDED,
}


def get_order_status(order: Order, now: datetime) -> Status:
    status = (
        _STATUSES_BY_KITCHEN_STATE[order.kitchen_state]
        if order.state == OrderState.OPEN
        else _STATUSES_BY_ORDER_STATE[order.state]
    )
    is_before_lead_time = order.due_at and order.kitchen_at and order.kitchen_at > now
    return SCHEDULED if status is RECEIVED and is_before_lead_time else status


def calculate_expiry(order: Order) -> datetime:
    """The link's lifetime runs from the latest of creation, payment and the due time."""
    paid_times = order.events.filter(to_state=OrderState.PAID).values_list("at", flat=True)
    return max(order.created_at, order.due_at or order.created_at, *paid_times) + LINK_LIFETIME
