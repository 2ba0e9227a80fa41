import pytest

from tests.builders import build_line_modifier, build_open_order, build_order_line
from tests.clients import get_rejection, push_record
from tests.order_builders import build_discount, build_discounted_order, list_values

TOTALS_REJECTION = (400, "The order's totals do not add up.")


def build_order_with_shares(lines, **overrides):
    """Return an order whose discount and tax are the sums of those on `lines`."""
    order = build_open_order(lines=lines, **overrides)
    discount_cents = sum(line.get("discountCents", 0) for line in lines)
    tax_cents = sum(list_values(lines, "taxCents"))
    return order | {
        "lines": lines,
        "discountCents": discount_cents,
        "taxCents": tax_cents,
        "totalCents": order["subtotalCents"] - discount_cents + tax_cents,
    }


def build_dozen_line(tax_cents):
    return build_order_line(unitPriceCents=2400, taxClass="taxable_if_prepared", taxCents=tax_cents)


def test_takeout_taxes_a_toasted_bagel_but_not_a_plain_dozen(save_order):
    toasted_line = build_order_line(
        unitPriceCents=400,
        taxClass="taxable_if_prepared",
        modifiers=[build_line_modifier(priceDeltaCents=0, isPreparation=True)],
        taxCents=36,
    )

    order = save_order(build_order_with_shares([build_dozen_line(0), toasted_line]))

    assert (order["taxCents"], order["totalCents"]) == (36, 2836)


def test_dine_in_taxes_a_plain_dozen(save_order):
    order = save_order(build_order_with_shares([build_dozen_line(213)], type="dine_in"))

    assert order["totalCents"] == 2613


@pytest.mark.parametrize(
    ("tax_class", "order_type", "tax_cents"),
    [
        ("taxable", "takeout", 0),
        ("taxable_if_prepared", "takeout", 213),
        ("taxable_if_prepared", "dine_in", 0),
        ("exempt", "dine_in", 213),
    ],
)
def test_tax_against_the_tax_class_is_rejected(device_client, tax_class, order_type, tax_cents):
    line = build_dozen_line(tax_cents) | {"taxClass": tax_class}
    order = build_order_with_shares([line], type=order_type)

    assert get_rejection(push_record(device_client, "order", order)) == TOTALS_REJECTION


def test_discount_comes_off_before_tax(save_order):
    order = save_order(build_discounted_order())

    assert (order["discountCents"], order["taxCents"], order["totalCents"]) == (80, 64, 784)


def test_order_discount_applies_after_a_line_discount(save_order):
    line_discount = build_discount(kind="amount", value=300)
    line = build_order_line(
        unitPriceCents=800, discount=line_discount, discountCents=350, taxCents=40
    )

    order = save_order(build_order_with_shares([line], discount=build_discount()))

    assert order["totalCents"] == 490


def test_amount_discount_stops_at_zero(save_order):
    line = build_order_line(discountCents=250, taxCents=0)
    discount = build_discount(kind="amount", value=500)

    assert save_order(build_order_with_shares([line], discount=discount))["totalCents"] == 0


def test_discount_cents_without_a_discount_are_rejected(device_client):
    order = build_discounted_order() | {"discount": None}

    assert get_rejection(push_record(device_client, "order", order)) == TOTALS_REJECTION


@pytest.mark.parametrize(
    ("tax_shares", "expected_outcome"), [([36, 35], "applied"), ([35, 36], "rejected")]
)
def test_earlier_line_takes_the_odd_cent(device_client, tax_shares, expected_outcome):
    lines = [build_order_line(unitPriceCents=400, taxCents=share) for share in tax_shares]

    result = push_record(device_client, "order", build_order_with_shares(lines))

    assert result["outcome"] == expected_outcome
