import pytest

from orders.models import Order
from tests.builders import (
    build_line_modifier,
    build_open_order,
    build_order_line,
    build_paid_order,
    pay_order,
    transition_order,
)
from tests.clients import get_rejection, push_record, save_record


@pytest.mark.parametrize(
    ("price_cents", "tax_rate_pct", "tax_cents"),
    [(1200, "8.875", 107), (200, "7.25", 15), (250, "0", 0), (0, "8.875", 0)],
)
def test_tax_rounded_half_up_is_accepted(device_client, price_cents, tax_rate_pct, tax_cents):
    line = build_order_line(unitPriceCents=price_cents)
    sale = build_paid_order(lines=[line], taxRatePct=tax_rate_pct)

    assert save_record(device_client, "order", sale)["taxCents"] == tax_cents


def test_modifiers_are_charged_per_unit(device_client):
    line = build_order_line(qty=2, modifiers=[build_line_modifier(priceDeltaCents=150)])

    order = save_record(device_client, "order", build_paid_order(lines=[line]))

    assert (order["subtotalCents"], order["taxCents"], order["totalCents"]) == (800, 71, 871)


@pytest.mark.parametrize(
    "totals",
    [
        {"totalCents": 271},
        {"totalCents": 273},
        {"taxCents": 23, "totalCents": 273},
        {"subtotalCents": 249, "totalCents": 271},
    ],
)
def test_totals_that_are_one_cent_off_are_rejected(device_client, totals):
    result = push_record(device_client, "order", build_paid_order(**totals))

    assert get_rejection(result) == (400, "The order's totals do not add up.")
    assert Order.objects.count() == 0


INVALID_ORDERS_BY_REASON = {
    "The payments do not cover the order's total.": pay_order(build_open_order(), amountCents=271),
    "Payments: The cash received is less than the amount paid.": pay_order(
        build_open_order(), tenderedCents=271
    ),
    "The order's status does not match its history.": build_paid_order() | {"state": "ready"},
    "Events: An order cannot move backward.": transition_order(build_paid_order(), "voided"),
    "Lines: The same entry appears twice.": build_open_order(lines=[build_order_line()] * 2),
    "Lines: Ensure this field has at least 1 elements.": build_open_order(lines=[]),
    "Qty: Ensure this value is greater than or equal to 1.": build_open_order(
        lines=[build_order_line(qty=0)]
    ),
    "Lines: An item's price is below zero.": build_open_order(
        lines=[
            build_order_line(),
            build_order_line(modifiers=[build_line_modifier(priceDeltaCents=-251)]),
        ]
    ),
}


@pytest.mark.parametrize("expected_reason", INVALID_ORDERS_BY_REASON)
def test_inconsistent_order_is_rejected(device_client, expected_reason):
    result = push_record(device_client, "order", INVALID_ORDERS_BY_REASON[expected_reason])

    assert get_rejection(result) == (400, expected_reason)


def test_total_beyond_the_column_range_is_rejected(device_client):
    sale = build_paid_order(lines=[build_order_line(unitPriceCents=9_999_999, qty=999)])

    assert push_record(device_client, "order", sale)["status"] == 400
