"""Recomputes an order's totals from the prices, discounts and tax rate that it was sold at."""

from catalog.models import DiscountKind, TaxClass
from core.money import allocate_cents, apply_rate, calculate_percentage_cents
from orders.models import OrderType
from sync.changes import Record


def calculate_line_total_cents(line: Record) -> int:
    """Return the line's price with its modifiers, before discounts and tax."""
    modifier_cents = sum(modifier["price_delta_cents"] for modifier in line["modifiers"])
    return int((line["unit_price_cents"] + modifier_cents) * line["qty"])


def has_correct_totals(order: Record) -> bool:
    lines = order["lines"]
    gross_amounts = [calculate_line_total_cents(line) for line in lines]
    net_amounts = _apply_discounts(order, gross_amounts)
    taxable_amounts = [
        cents if is_line_taxable(line, order["type"]) else 0
        for line, cents in zip(lines, net_amounts, strict=True)
    ]
    tax_cents = apply_rate(cents=sum(taxable_amounts), rate_pct=order["tax_rate_pct"])
    discounts = [gross - net for gross, net in zip(gross_amounts, net_amounts, strict=True)]
    return bool(
        order["subtotal_cents"] == sum(gross_amounts)
        and order["discount_cents"] == sum(discounts)
        and order["tax_cents"] == tax_cents
        and order["total_cents"] == sum(net_amounts) + tax_cents
        and [line["discount_cents"] for line in lines] == discounts
        and [line["tax_cents"] for line in lines] == allocate_cents(tax_cents, taxable_amounts)
    )


def _apply_discounts(order: Record, gross_amounts: list[int]) -> list[int]:
    """Return each line's amount after its own discount and its share of the order's."""
    amounts = [
        cents - _calculate_discount_cents(line["discount"], cents)
        for line, cents in zip(order["lines"], gross_amounts, strict=True)
    ]
    shares = allocate_cents(_calculate_discount_cents(order["discount"], sum(amounts)), amounts)
    return [cents - share for cents, share in zip(amounts, shares, strict=True)]


def _calculate_discount_cents(discount: Record | None, cents: int) -> int:
    if discount is None:
        return 0
    if discount["kind"] == DiscountKind.PERCENT:
        return calculate_percentage_cents(cents=cents, milli_pct=discount["value"])
    return min(cents, int(discount["value"]))


def is_line_taxable(line: Record, order_type: str) -> bool:
    if line["tax_class"] == TaxClass.TAXABLE_IF_PREPARED:
        return order_type == OrderType.DINE_IN or any(
            modifier["is_preparation"] for modifier in line["modifiers"]
        )
    return bool(line["tax_class"] == TaxClass.TAXABLE)
