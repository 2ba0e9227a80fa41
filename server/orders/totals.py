from core.money import calculate_tax_cents
from orders.models import PaymentStatus
from sync.changes import Record


def calculate_line_total_cents(line: Record) -> int:
    """Return the line's price with its modifiers, before tax."""
    modifier_cents = sum(modifier["price_delta_cents"] for modifier in line["modifiers"])
    return int((line["unit_price_cents"] + modifier_cents) * line["qty"])


def calculate_totals(order: Record) -> dict[str, int]:
    """Recompute the order's totals from the prices and the tax rate that it was sold at."""
    subtotal_cents = sum(calculate_line_total_cents(line) for line in order["lines"])
    tax_cents = calculate_tax_cents(
        taxable_cents=subtotal_cents, tax_rate_pct=order["tax_rate_pct"]
    )
    return {
        "subtotal_cents": subtotal_cents,
        "tax_cents": tax_cents,
        "total_cents": subtotal_cents + tax_cents,
    }


def is_fully_paid(order: Record) -> bool:
    amounts = [
        payment["amount_cents"]
        for payment in order["payments"]
        if payment["status"] == PaymentStatus.CAPTURED
    ]
    return bool(amounts) and sum(amounts) >= order["total_cents"]
