"""PostgreSQL expressions that the ORM lacks."""

from django.db.models import Aggregate, BigIntegerField, Func


class Median(Aggregate):
    template = "percentile_cont(0.5) WITHIN GROUP (ORDER BY %(expressions)s)"


class ModifierCents(Func):
    """The sum of the price deltas in an order line's `modifiers`."""

    template = (
        "(SELECT coalesce(sum((modifier->>'price_delta_cents')::integer), 0)"
        " FROM jsonb_array_elements(%(expressions)s) AS modifier)"
    )
    output_field = BigIntegerField()
