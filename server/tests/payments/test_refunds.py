from functools import partial

import pytest

from tests.builders import generate_id, pay_order
from tests.concurrency import run_concurrently
from tests.factories import StaffMemberFactory
from tests.payments.actions import (
    build_webhook,
    fetch_order,
    get_statuses,
    read_error,
    read_order,
    start_payment,
    start_refund,
    submit_payment_page,
)

EXCESS_ERROR = (409, "That is more than is left to refund.")


@pytest.fixture
def failed_refund_order(device_client, paid_order, gateway):
    """An order whose refund the gateway refused, because it had already returned one cent."""
    provider_ref = paid_order["payments"][0]["providerRef"]
    gateway.ledger.refund_payment(provider_ref, idempotency_key="dashboard", amount_cents=1)
    return read_order(start_refund(device_client, paid_order, 871))


def test_refunds_of_436_and_435_leave_no_third(device_client, paid_order, gateway):
    first = read_order(start_refund(device_client, paid_order, 436, taxCents=36))
    second = read_order(start_refund(device_client, paid_order, 435, taxCents=35))

    assert get_statuses(first) == ["paid", "captured", "completed"]
    assert get_statuses(second) == ["refunded", "refunded", "completed", "completed"]
    assert read_error(start_refund(device_client, paid_order, 1)) == EXCESS_ERROR
    assert gateway.list_refunded_cents() == [436, 435]


def test_refund_includes_the_tip(device_client, open_order, gateway):
    order = read_order(start_payment(device_client, open_order, tipCents=129))
    submit_payment_page(order, "captured")

    start_refund(device_client, order, 871, tipCents=129)

    assert gateway.list_refunded_cents() == [1000]


def test_refund_of_a_free_line_completes(device_client, paid_order):
    order = read_order(start_refund(device_client, paid_order, 0))

    assert get_statuses(order) == ["paid", "captured", "completed"]


def test_repeated_requests_refund_once(device_client, second_device_client, paid_order, gateway):
    send_request = partial(start_refund, id=generate_id())

    run_concurrently(
        lambda: read_order(send_request(device_client, paid_order, 100)),
        lambda: read_order(send_request(second_device_client, paid_order, 100)),
    )
    order = read_order(send_request(device_client, paid_order, 100))

    assert get_statuses(order) == ["paid", "captured", "completed"]
    assert gateway.list_refunded_cents() == [100]


def test_one_of_two_concurrent_whole_refunds_is_refused(
    device_client, second_device_client, paid_order, gateway
):
    responses = run_concurrently(
        lambda: start_refund(device_client, paid_order, 871),
        lambda: start_refund(second_device_client, paid_order, 871),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert gateway.list_refunded_cents() == [871]


def test_retry_after_a_fault_refunds_once(device_client, paid_order, gateway, inject_fault):
    send_request = partial(start_refund, device_client, paid_order, 100, id=generate_id())

    with inject_fault():
        assert get_statuses(read_order(send_request())) == ["paid", "captured", "pending"]

    assert get_statuses(read_order(send_request())) == ["paid", "captured", "completed"]
    assert gateway.list_refunded_cents() == [100]


def test_retry_succeeds_after_the_approver_is_deactivated(device_client, paid_order, store):
    approver = StaffMemberFactory(store=store)
    fields = {"id": generate_id(), "approvedById": approver.id}
    order = read_order(start_refund(device_client, paid_order, 100, **fields))
    approver.active = False
    approver.save()

    assert read_order(start_refund(device_client, paid_order, 100, **fields)) == order


def test_pending_refund_reserves_its_amount(device_client, paid_order, gateway):
    with gateway.refuse_connections():
        start_refund(device_client, paid_order, 871)

    assert read_error(start_refund(device_client, paid_order, 871)) == EXCESS_ERROR


def test_refund_given_in_cash_is_not_repeated_online(
    device_client, paid_order, save_order, add_refund
):
    save_order(add_refund(paid_order, 871))

    assert read_error(start_refund(device_client, paid_order, 871)) == EXCESS_ERROR


def test_failed_refund_is_flagged_until_reviewed(failed_refund_order, save_order, review_order):
    assert failed_refund_order["reviewFlags"] == ["refund_failed"]
    assert save_order(review_order(failed_refund_order))["reviewFlags"] == []


def test_failed_refund_releases_its_amount(device_client, failed_refund_order):
    order = read_order(start_refund(device_client, failed_refund_order, 870))

    assert get_statuses(order) == ["paid", "captured", "failed", "completed"]


def test_reversal_returns_an_overpayment_and_keeps_the_sale(
    device_client, open_order, paid_order, save_order
):
    overpaid = save_order(pay_order(open_order))

    order = read_order(start_refund(device_client, paid_order, 871, kind="reversal"))

    assert get_statuses(order) == ["paid", "refunded", "captured", "completed"]
    assert (overpaid["reviewFlags"], order["reviewFlags"]) == (["overpaid"], [])


def test_excess_cash_refund_does_not_block_returning_an_overpayment(
    device_client, open_order, paid_order, save_order, add_refund, gateway
):
    save_order(add_refund(pay_order(open_order), 0, tipCents=100))

    start_refund(device_client, paid_order, 871, kind="reversal")

    assert gateway.list_refunded_cents() == [871]


def test_reversal_of_the_only_payment_is_refused(device_client, paid_order):
    assert read_error(start_refund(device_client, paid_order, 871, kind="reversal")) == EXCESS_ERROR


def test_pending_payment_cannot_be_refunded(device_client, pending_order):
    response = start_refund(device_client, pending_order, 871)

    assert read_error(response) == (409, "This payment was never completed.")


def test_part_paid_order_takes_no_sale_refund(device_client, pending_order, gateway):
    gateway.send_webhook(build_webhook(pending_order, amountCents=400))

    response = start_refund(device_client, pending_order, 400)

    assert read_error(response) == (409, "Only a paid order can be refunded.")


def test_cashier_cannot_approve_a_refund(device_client, paid_order, cashier):
    response = start_refund(device_client, paid_order, 871, approvedById=cashier.id)

    assert read_error(response) == (403, "A manager must approve a refund.")


def test_approved_refund_by_a_just_deactivated_cashier_is_accepted(
    device_client, paid_order, cashier
):
    cashier.active = False
    cashier.save()

    assert start_refund(device_client, paid_order, 871, staffId=cashier.id).status_code == 200


def test_server_without_a_gateway_stores_no_refund(device_client, paid_order, settings):
    settings.PAYMENT_GATEWAY_URL = ""

    assert start_refund(device_client, paid_order, 871).status_code == 409
    assert fetch_order(device_client) == paid_order
