from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from config import celery_app
from orders.models import Payment
from payments.tasks import settle_pending_payments
from tests.builders import TIMESTAMP, pay_order
from tests.clients import pull_page
from tests.concurrency import run_concurrently
from tests.order_builders import build_order_of_871
from tests.payments.actions import (
    capture_without_webhook,
    fetch_order,
    get_statuses,
    start_payment,
    start_refund,
)


def test_beat_schedules_the_task_every_minute():
    entry = celery_app.conf.beat_schedule["settle-pending-payments"]

    assert (entry["task"], entry["schedule"]) == (settle_pending_payments.name, 60)


def test_capture_without_a_webhook_is_recorded_once(device_client, pending_order, gateway):
    capture_without_webhook(gateway, pending_order)

    settle_pending_payments()
    page = pull_page(device_client)
    settle_pending_payments()

    assert get_statuses(fetch_order(device_client)) == ["paid", "captured"]
    assert pull_page(device_client) == page


@pytest.mark.parametrize(
    ("run_time", "expected_status"),
    [("2026-01-16T13:09:59Z", "pending"), ("2026-01-16T13:10:00Z", "failed")],
)
def test_payment_is_cancelled_after_10_minutes(
    device_client, open_order, set_server_time, run_time, expected_status
):
    set_server_time(TIMESTAMP)
    start_payment(device_client, open_order)
    set_server_time(run_time)

    settle_pending_payments()

    assert get_statuses(fetch_order(device_client)) == ["open", expected_status]


def test_payment_is_cancelled_once_cash_has_paid_the_order(
    device_client, pending_order, save_order
):
    save_order(pay_order(pending_order))

    settle_pending_payments()

    assert get_statuses(fetch_order(device_client)) == ["paid", "failed", "captured"]


def test_pending_refund_is_paid_out_once_after_a_fault(
    device_client, paid_order, gateway, inject_fault
):
    with inject_fault():
        start_refund(device_client, paid_order, 100)
        settle_pending_payments()

    settle_pending_payments()
    settle_pending_payments()

    assert get_statuses(fetch_order(device_client)) == ["paid", "captured", "completed"]
    assert gateway.list_refunded_cents() == [100]


def test_payment_unknown_to_the_gateway_does_not_block_another(
    device_client, pending_order, save_order, gateway
):
    start_payment(device_client, save_order(build_order_of_871()))
    gateway.ledger.payments.popitem()
    capture_without_webhook(gateway, pending_order)

    settle_pending_payments()

    assert sorted(Payment.objects.values_list("status", flat=True)) == ["captured", "pending"]


@pytest.mark.usefixtures("pending_order")
def test_run_is_skipped_while_another_waits_for_the_gateway(gateway):
    start_second_run = partial(run_concurrently, settle_pending_payments)

    with gateway.run_before_responses(start_second_run) as intercept_response:
        settle_pending_payments()

    assert intercept_response.call_count == 1


def test_run_stops_calling_the_gateway_after_45_seconds(
    device_client, save_order, gateway, set_server_time
):
    for _ in range(5):
        start_payment(device_client, save_order(build_order_of_871()))

    def advance_clock():
        set_server_time((timezone.now() + timedelta(seconds=30)).isoformat())

    with gateway.run_before_responses(advance_clock) as intercept_response:
        settle_pending_payments()

    assert intercept_response.call_count == 2
