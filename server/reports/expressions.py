"""PostgreSQL expressions that the ORM lacks."""

from django.db.models import Aggregate, BigIntegerField, Func


class Median(Aggregate):
    template = "percentile_cont(0.5) WITHIN GROUP (ORDER BY %(expressions)s)"


class ModifierCents(Func):
    """The sum of the price deltas in an order line's `modifiers`."""

    # Most lines have none, and the comparison is much cheaper than the subquery.
    template = (
        "CASE WHEN %(expressions)s = '[]' THEN 0"
        " ELSE (SELECT sum((modifier->>'price_delta_cents')::integer)"
        " FROM jsonb_array_elements(%(expressions)s) AS modifier) END"
    )
    output_field = BigIntegerField()
