import httpx
import pytest

from tests.builders import pay_order, transition_order
from tests.clients import pull_page
from tests.concurrency import run_concurrently
from tests.order_builders import list_values
from tests.payments.actions import (
    build_webhook,
    cancel_payment,
    fetch_order,
    get_statuses,
    read_order,
    start_payment,
)


@pytest.mark.parametrize("status", ["captured", "pending", "failed"])
def test_duplicate_or_stale_webhook_changes_nothing(device_client, paid_order, gateway, status):
    cursor = pull_page(device_client)["cursor"]

    response = gateway.send_webhook(build_webhook(paid_order, status=status))

    assert response.status_code == 204
    assert pull_page(device_client, since=cursor)["records"] == []


def test_concurrent_duplicates_capture_once(device_client, pending_order, gateway):
    cursor = pull_page(device_client)["cursor"]

    responses = run_concurrently(*[lambda: gateway.send_webhook(build_webhook(pending_order))] * 4)

    [order] = list_values(pull_page(device_client, since=cursor)["records"], "record")
    assert [response.status_code for response in responses] == [204] * 4
    assert (get_statuses(order), order["reviewFlags"]) == (["paid", "captured"], [])


def test_two_captures_after_a_timeout_and_cash_overpay_once(
    device_client, pending_order, save_order, gateway
):
    timed_out = read_order(cancel_payment(device_client, pending_order))
    save_order(pay_order(timed_out))

    gateway.send_webhook(build_webhook(pending_order))
    gateway.send_webhook(build_webhook(pending_order))

    order = fetch_order(device_client)
    assert list_values(order["payments"], "amountCents") == [871, 871]
    assert get_statuses(order) == ["paid", "captured", "captured"]
    assert (order["totalCents"], order["reviewFlags"]) == (871, ["overpaid"])


def test_capture_after_a_void_is_no_sale(device_client, pending_order, save_order, gateway):
    save_order(transition_order(pending_order, "voided"))

    gateway.send_webhook(build_webhook(pending_order))

    order = fetch_order(device_client)
    assert get_statuses(order) == ["voided", "captured"]
    assert (order["paidDate"], order["reviewFlags"]) == (None, ["overpaid"])


@pytest.mark.parametrize(
    ("captured_cents", "expected_amounts", "expected_state", "expected_flags"),
    [
        (500, (500, 0), "open", ["amount_mismatch"]),
        (900, (871, 29), "paid", ["amount_mismatch"]),
        (1000, (900, 100), "paid", ["amount_mismatch", "overpaid"]),
    ],
)
def test_wrong_amount_is_recorded_as_captured_and_flagged(
    device_client,
    open_order,
    gateway,
    captured_cents,
    expected_amounts,
    expected_state,
    expected_flags,
):
    pending = read_order(start_payment(device_client, open_order, tipCents=100))

    gateway.send_webhook(build_webhook(pending, amountCents=captured_cents))

    order = fetch_order(device_client)
    [payment] = order["payments"]
    assert (payment["amountCents"], payment["tipCents"]) == expected_amounts
    assert (order["state"], order["reviewFlags"]) == (expected_state, expected_flags)


def test_review_clears_an_amount_mismatch(
    device_client, pending_order, gateway, save_order, review_order
):
    gateway.send_webhook(build_webhook(pending_order, amountCents=500))

    assert save_order(review_order(fetch_order(device_client)))["reviewFlags"] == []


@pytest.mark.parametrize(
    "headers", [{}, {"Gateway-Signature": b"\xe9"}], ids=["missing", "not ASCII"]
)
def test_unsigned_webhook_is_refused(device_client, pending_order, gateway, headers):
    response = httpx.post(gateway.webhook_url, json=build_webhook(pending_order), headers=headers)

    assert response.status_code == 401
    assert fetch_order(device_client) == pending_order


@pytest.mark.parametrize(("server_secret", "signing_secret"), [("current", "other"), ("", "")])
def test_webhook_signed_with_a_wrong_or_empty_secret_is_refused(
    device_client, pending_order, gateway, settings, server_secret, signing_secret
):
    settings.PAYMENT_WEBHOOK_SECRET = server_secret
    gateway.webhook_secret = signing_secret

    assert gateway.send_webhook(build_webhook(pending_order)).status_code == 401
    assert fetch_order(device_client) == pending_order


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"providerRef": "pay_unknown"}, 404),
        ({"status": "refunded"}, 400),
        ({"amountCents": -871}, 400),
    ],
)
def test_invalid_signed_webhook_is_refused(
    device_client, pending_order, gateway, fields, expected_status
):
    response = gateway.send_webhook(build_webhook(pending_order, **fields))

    assert response.status_code == expected_status
    assert fetch_order(device_client) == pending_order
