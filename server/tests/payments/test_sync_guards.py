"""Online payments and refunds belong to the server: `POST /sync` can change neither."""

import pytest

from tests.builders import pay_order, transition_order
from tests.clients import get_rejection, push_record
from tests.json_paths import replace_value
from tests.order_builders import add_payment, build_order_of_871
from tests.payments.actions import fetch_order, get_statuses, read_order, start_refund

UNCOVERED_REJECTION = (400, "The payments do not cover the order's total.")


def test_invented_online_payment_is_dropped(save_order):
    order = save_order(add_payment(build_order_of_871(), 871, method="online"))

    assert get_statuses(order) == ["open"]


def test_sale_paid_by_an_invented_online_payment_is_rejected(device_client):
    order = pay_order(build_order_of_871(), method="online")

    assert get_rejection(push_record(device_client, "order", order)) == UNCOVERED_REJECTION


@pytest.mark.parametrize(
    ("field", "value"), [("status", "captured"), ("amountCents", 1), ("providerRef", "pay_other")]
)
def test_edit_of_an_online_payment_is_ignored(save_order, pending_order, field, value):
    assert save_order(replace_value(pending_order, f"payments.0.{field}", value)) == pending_order


def test_sale_paid_by_a_claimed_capture_is_rejected(device_client, pending_order):
    order = transition_order(replace_value(pending_order, "payments.0.status", "captured"), "paid")

    assert get_rejection(push_record(device_client, "order", order)) == UNCOVERED_REJECTION
    assert fetch_order(device_client) == pending_order


def test_cash_under_the_id_of_an_online_payment_is_rejected(
    device_client, open_order, pending_order
):
    order = add_payment(open_order, 400, id=pending_order["payments"][0]["id"])

    status, reason = get_rejection(push_record(device_client, "order", order))

    assert status == 400
    assert reason == "An online payment or refund cannot be changed to cash or card."


def test_stale_copies_keep_a_capture(save_order, open_order, pending_order, paid_order):
    assert save_order(open_order, pending_order) == paid_order


def test_invented_online_refund_is_dropped(save_order, paid_order, add_refund):
    assert save_order(add_refund(paid_order, 871, method="online")) == paid_order


@pytest.mark.parametrize("status", ["pending", "failed"])
def test_cash_refund_is_kept_beside_an_online_refund_claimed_as_completed(
    device_client, save_order, paid_order, gateway, add_refund, status
):
    with gateway.replace_responses(200, f'{{"status": "{status}"}}'):
        order = read_order(start_refund(device_client, paid_order, 436))
    claimed = add_refund(replace_value(order, "refunds.0.status", "completed"), 435)

    order = save_order(transition_order(claimed, "refunded"))

    assert get_statuses(order) == ["paid", "captured", status, "completed"]
