from functools import partial

import pytest
from django.db import DEFAULT_DB_ALIAS, connections

from tests.builders import generate_id, pay_order, transition_order
from tests.concurrency import run_concurrently
from tests.order_builders import add_payment, list_values
from tests.payments.actions import (
    cancel_payment,
    capture_without_webhook,
    fetch_order,
    get_payment_path,
    get_statuses,
    read_error,
    read_order,
    start_payment,
    submit_payment_page,
)

UNAVAILABLE_ERROR = (424, "The payment service is not answering.")
NOT_DUE_ERROR = (409, "This order no longer owes that amount.")


@pytest.mark.parametrize(
    ("status", "expected_state"), [("captured", "paid"), ("failed", "open"), ("pending", "open")]
)
def test_only_a_capture_pays_the_order(device_client, pending_order, status, expected_state):
    submit_payment_page(pending_order, status)

    assert get_statuses(fetch_order(device_client)) == [expected_state, status]


def test_gateway_charges_the_tip_and_the_order_keeps_it_apart(device_client, open_order, gateway):
    pending = read_order(start_payment(device_client, open_order, tipCents=129))

    submit_payment_page(pending, "captured")

    order = fetch_order(device_client)
    [payment] = order["payments"]
    assert gateway.ledger.get_payment(payment["providerRef"]).amount_cents == 1000
    assert (payment["amountCents"], payment["tipCents"], order["reviewFlags"]) == (871, 129, [])


def test_cash_completes_a_split_that_began_online(device_client, open_order, save_order):
    pending = read_order(start_payment(device_client, open_order, amountCents=400))
    submit_payment_page(pending, "captured")

    order = save_order(pay_order(fetch_order(device_client), amountCents=471))

    assert (get_statuses(order), order["reviewFlags"]) == (["paid", "captured", "captured"], [])


def test_capture_catches_up_with_the_kitchen(device_client, pending_order, save_order):
    save_order(pending_order | {"kitchenState": "ready"})

    submit_payment_page(pending_order, "captured")

    events = fetch_order(device_client)["events"]
    assert list_values(events, "toState") == ["paid", "in_progress", "ready"]


def test_repeated_requests_create_one_payment(
    device_client, second_device_client, open_order, gateway
):
    send_request = partial(start_payment, id=generate_id())

    responses = run_concurrently(
        lambda: send_request(device_client, open_order),
        lambda: send_request(second_device_client, open_order),
    )
    responses.append(send_request(device_client, open_order))

    assert [get_statuses(read_order(each)) for each in responses] == [["open", "pending"]] * 3
    assert len(gateway.ledger.payments) == 1


def test_retry_after_a_fault_creates_one_payment(device_client, open_order, gateway, inject_fault):
    send_request = partial(start_payment, device_client, open_order, id=generate_id())

    with inject_fault():
        assert read_error(send_request()) == UNAVAILABLE_ERROR

    assert fetch_order(device_client) == open_order
    assert get_statuses(read_order(send_request())) == ["open", "pending"]
    assert len(gateway.ledger.payments) == 1


def test_fault_leaves_a_payment_pending(device_client, pending_order, inject_fault):
    with inject_fault():
        assert read_order(device_client.get(get_payment_path(pending_order))) == pending_order
        assert read_error(cancel_payment(device_client, pending_order)) == UNAVAILABLE_ERROR

    assert fetch_order(device_client) == pending_order


def test_gateway_call_holds_no_database_connection(device_client, pending_order, gateway):
    database = connections[DEFAULT_DB_ALIAS]
    held_connections = []

    with gateway.run_before_responses(lambda: held_connections.append(database.connection)):
        device_client.get(get_payment_path(pending_order))

    assert held_connections == [None]


def test_poll_finds_a_capture_whose_webhook_was_lost(device_client, pending_order, gateway):
    capture_without_webhook(gateway, pending_order)

    order = read_order(device_client.get(get_payment_path(pending_order)))

    assert get_statuses(order) == ["paid", "captured"]


def test_cancelled_payment_cannot_be_paid(device_client, pending_order):
    cancel_payment(device_client, pending_order)

    submit_payment_page(pending_order, "captured")

    assert get_statuses(fetch_order(device_client)) == ["open", "failed"]


def test_cancel_after_the_customer_paid_records_the_capture(device_client, pending_order, gateway):
    capture_without_webhook(gateway, pending_order)

    order = read_order(cancel_payment(device_client, pending_order))

    assert get_statuses(order) == ["paid", "captured"]


def test_cancel_reports_a_known_capture_without_the_gateway(device_client, paid_order, gateway):
    with gateway.refuse_connections():
        assert read_order(cancel_payment(device_client, paid_order)) == paid_order


@pytest.mark.parametrize(
    "update_order",
    [
        pay_order,
        lambda order: transition_order(order, "voided"),
        lambda order: add_payment(order, 1),
    ],
    ids=["paid", "voided", "part paid"],
)
def test_amount_that_is_not_due_is_refused(
    device_client, open_order, save_order, gateway, update_order
):
    save_order(update_order(open_order))

    assert read_error(start_payment(device_client, open_order)) == NOT_DUE_ERROR
    assert gateway.ledger.payments == {}


def test_order_paid_during_the_gateway_call_gets_no_qr(
    second_device_client, open_order, save_order, gateway
):
    pay_in_cash = partial(run_concurrently, lambda: save_order(pay_order(open_order)))

    with gateway.run_before_responses(pay_in_cash):
        assert read_error(start_payment(second_device_client, open_order)) == NOT_DUE_ERROR


@pytest.mark.parametrize(
    "fields", [{"amountCents": 0}, {"amountCents": 8.71}, {"tipCents": -1}, {"id": "L1"}]
)
def test_malformed_request_is_refused(device_client, open_order, fields):
    assert start_payment(device_client, open_order, **fields).status_code == 400


def test_server_without_a_gateway_says_so(device_client, open_order, settings):
    settings.PAYMENT_GATEWAY_URL = ""

    response = start_payment(device_client, open_order)

    assert read_error(response) == (409, "Online payments are not set up for this store.")


def test_qr_codes_leave_room_for_a_cash_payment(device_client, open_order, save_order):
    order = open_order
    for _ in range(99):
        order = add_payment(order, 1)
    save_order(order)

    response = start_payment(device_client, order, amountCents=1)

    assert save_order(pay_order(fetch_order(device_client)))["state"] == "paid"
    assert read_error(response) == (409, "This order has had too many payments. Take cash or card.")
