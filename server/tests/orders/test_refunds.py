import pytest

from tests.builders import build_order_line, edit_order, generate_id, pay_order, transition_order
from tests.clients import get_rejection, push_record
from tests.order_builders import build_order_of_871, build_refunded_lines, list_values


@pytest.fixture
def paid_order(save_order):
    return save_order(pay_order(build_order_of_871()))


@pytest.fixture
def refund_one_unit(add_refund):
    def refund_unit(order, amount_cents):
        lines = build_refunded_lines(order, qty=1)
        return add_refund(order, amount_cents, taxCents=amount_cents - 400, lines=lines)

    return refund_unit


def test_partial_refund_leaves_the_order_paid(save_order, paid_order, refund_one_unit):
    order = save_order(refund_one_unit(paid_order, 436))

    assert (order["state"], order["payments"][0]["status"]) == ("paid", "captured")


def test_refunds_of_436_and_435_refund_the_order(save_order, paid_order, refund_one_unit):
    half_refunded = save_order(refund_one_unit(paid_order, 436))

    order = save_order(refund_one_unit(half_refunded, 435))

    assert list_values(order["events"], "toState") == ["paid", "refunded"]
    assert (order["payments"][0]["status"], order["reviewFlags"]) == ("refunded", [])


def test_refund_pushed_twice_counts_once(save_order, paid_order, refund_one_unit):
    half_refunded = refund_one_unit(paid_order, 436)

    order = save_order(half_refunded, half_refunded)

    assert list_values(order["refunds"], "amountCents") == [436]


def test_stale_board_tap_keeps_the_refund(save_order, paid_order, add_refund):
    order = save_order(add_refund(paid_order, 871), transition_order(paid_order, "in_progress"))

    assert (order["state"], list_values(order["refunds"], "amountCents")) == ("refunded", [871])


def test_refunds_by_two_offline_devices_are_kept_and_flagged(save_order, paid_order, add_refund):
    order = save_order(add_refund(paid_order, 871), add_refund(paid_order, 871))

    assert list_values(order["refunds"], "amountCents") == [871, 871]
    assert order["reviewFlags"] == ["over_refunded"]


def test_refunding_more_units_than_were_sold_is_flagged(save_order, paid_order, add_refund):
    lines = build_refunded_lines(paid_order, qty=3)

    assert save_order(add_refund(paid_order, 436, lines=lines))["reviewFlags"] == ["over_refunded"]


@pytest.mark.parametrize("excess", [{"taxCents": 72}, {"tipCents": 1}, {"kind": "reversal"}])
def test_returning_what_was_not_received_is_flagged(save_order, paid_order, add_refund, excess):
    assert save_order(add_refund(paid_order, 436, **excess))["reviewFlags"] == ["over_refunded"]


def test_whole_refund_of_a_cheaper_version_does_not_refund_the_order(save_order, add_refund):
    original = build_order_of_871()
    cheaper = pay_order(edit_order(original, lines=[build_order_line()]))

    order = save_order(pay_order(original), transition_order(add_refund(cheaper, 272), "refunded"))

    assert (order["state"], list_values(order["events"], "toState")) == ("paid", ["paid"])
    assert list_values(order["refunds"], "amountCents") == [272]


def test_refunded_state_needs_refunds_that_cover_the_total(device_client, paid_order, add_refund):
    order = transition_order(add_refund(paid_order, 870), "refunded")

    result = push_record(device_client, "order", order)

    assert get_rejection(result) == (400, "The refunds do not cover the order's total.")


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        (
            {"paymentId": generate_id()},
            "A refund is for a payment that this order did not receive.",
        ),
        ({"taxCents": 101}, "Refunds: The refund's tax does not fit its amount."),
        ({"status": "pending"}, "Refunds: Only an online refund can be pending or failed."),
    ],
)
def test_malformed_refund_is_rejected(
    device_client, paid_order, add_refund, fields, expected_reason
):
    result = push_record(device_client, "order", add_refund(paid_order, 100, **fields))

    assert get_rejection(result) == (400, expected_reason)
