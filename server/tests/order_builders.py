"""Orders for the money tests. Unless overridden: 2 x 400 at 8.875%, so 800 + 71 = 871."""

from tests.builders import (
    build_open_order,
    build_order_line,
    build_payment,
    generate_id,
)


def build_order_of_871(**overrides):
    line = build_order_line(unitPriceCents=400, qty=2)
    return build_open_order(**{"lines": [line], "editIds": [generate_id()], **overrides})


def build_discount(**overrides):
    return {
        "name": "Neighbor",
        "kind": "percent",
        "value": 10_000,
        "presetId": generate_id(),
        "approvedById": None,
        **overrides,
    }


def build_discounted_order(**discount_overrides):
    """Return the order with 10% off: 800 - 80 + 64 = 784."""
    order = build_order_of_871(discount=build_discount(**discount_overrides))
    amounts = {"discountCents": 80, "taxCents": 64}
    return order | amounts | {"totalCents": 784, "lines": [order["lines"][0] | amounts]}


def add_payment(order, amount_cents, /, **overrides):
    """Return `order` with one more payment, in the same state."""
    return order | {"payments": [*order["payments"], build_payment(amount_cents, **overrides)]}


def build_refunded_lines(order, qty):
    """Return the `lines` of a refund of `qty` units of the order's first line."""
    return [{"lineId": order["lines"][0]["id"], "qty": qty}]


def list_values(rows, field):
    return [row[field] for row in rows]
