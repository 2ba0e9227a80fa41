from decimal import Decimal

MAX_PRICE_CENTS = 9_999_999
HUNDRED_PERCENT_MILLI_PCT = 100_000


def divide_rounding_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)


def calculate_percentage_cents(*, cents: int, milli_pct: int) -> int:
    """Return `milli_pct` thousandths of a percent of `cents`, rounded half up."""
    return divide_rounding_half_up(cents * milli_pct, HUNDRED_PERCENT_MILLI_PCT)


def apply_rate(*, cents: int, rate_pct: Decimal) -> int:
    """Return `rate_pct` percent of `cents`, rounded half up. The rate has up to three decimals."""
    return calculate_percentage_cents(cents=cents, milli_pct=int(rate_pct * 1000))


def allocate_cents(cents: int, weights: list[int]) -> list[int]:
    """Split `cents` in proportion to `weights` by largest remainder; the earlier wins a tie."""
    total_weight = sum(weights)
    if total_weight == 0:
        return [0] * len(weights)
    shares = [cents * weight // total_weight for weight in weights]
    indexes = sorted(
        range(len(weights)), key=lambda index: -(cents * weights[index] % total_weight)
    )
    for index in indexes[: cents - sum(shares)]:
        shares[index] += 1
    return shares
