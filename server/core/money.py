from decimal import ROUND_HALF_UP, Decimal

MAX_PRICE_CENTS = 9_999_999


def calculate_tax_cents(*, taxable_cents: int, tax_rate_pct: Decimal) -> int:
    """Return the tax on `taxable_cents`, rounded half up."""
    return int((taxable_cents * tax_rate_pct / 100).to_integral_value(ROUND_HALF_UP))
