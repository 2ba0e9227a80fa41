import pytest

from tests.builders import pay_order, transition_order
from tests.clients import get_rejection, push_record
from tests.marks import in_either_order
from tests.order_builders import add_payment, build_order_of_871, list_values

CARD = {"method": "card", "tenderedCents": None}


def test_part_payment_leaves_the_order_open(save_order):
    order = save_order(add_payment(build_order_of_871(), 870))

    assert (order["state"], order["paidDate"]) == ("open", None)


def test_split_taken_on_two_devices_pays_the_order(save_order):
    original = build_order_of_871()

    order = save_order(add_payment(original, 400), add_payment(original, 471, **CARD))

    assert list_values(order["events"], "toState") == ["paid"]
    assert (order["state"], order["reviewFlags"]) == ("paid", [])


def test_order_counts_as_a_sale_on_the_date_of_its_last_payment(save_order):
    deposit_paid = add_payment(build_order_of_871(), 400)
    next_day = {"businessDate": "2026-01-17", "createdAt": "2026-01-17T13:00:00.000Z"}

    order = save_order(deposit_paid, add_payment(deposit_paid, 471, **next_day))

    assert (order["businessDate"], order["paidDate"]) == ("2026-01-16", "2026-01-17")


def test_tip_is_no_overpayment(save_order):
    order = save_order(pay_order(build_order_of_871(), tipCents=200, **CARD))

    assert list_values(order["payments"], "tipCents") == [200]
    assert (order["totalCents"], order["reviewFlags"]) == (871, [])


@pytest.mark.parametrize(
    ("payment", "expected_reason"),
    [
        ({"amountCents": 771, "tipCents": 100}, "The payments do not cover the order's total."),
        ({"tipCents": 1}, "Payments: The cash received is less than the amount paid."),
        ({"status": "pending"}, "Payments: Only an online payment can be pending or failed."),
    ],
)
def test_payment_that_falls_short_is_rejected(device_client, payment, expected_reason):
    order = pay_order(build_order_of_871(), **payment)

    assert get_rejection(push_record(device_client, "order", order)) == (400, expected_reason)


def test_correcting_cash_to_card_keeps_the_sale_on_its_date(save_order, add_refund):
    paid = pay_order(build_order_of_871())
    reversed_order = add_refund(paid, 871, kind="reversal")

    order = save_order(paid, add_payment(reversed_order, 871, businessDate="2026-01-17", **CARD))

    assert list_values(order["payments"], "status") == ["refunded", "captured"]
    assert (order["state"], order["paidDate"], order["reviewFlags"]) == ("paid", "2026-01-16", [])


@in_either_order
def test_payment_that_beats_a_void_is_an_unflagged_sale(save_order, arrange):
    original = build_order_of_871()

    order = save_order(*arrange([transition_order(original, "voided"), pay_order(original)]))

    assert (order["state"], order["paidDate"], order["reviewFlags"]) == ("paid", "2026-01-16", [])
