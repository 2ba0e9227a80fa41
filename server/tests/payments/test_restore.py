"""Online payments and refunds after a restore from backup."""

from datetime import timedelta

import pytest
from django.utils import timezone

from orders.models import Order, OrderEvent, Payment, Refund
from tests.builders import build_paid_order, refund_order, transition_order
from tests.clients import get_rejection
from tests.payments.actions import capture_without_webhook, get_statuses, read_order, start_refund
from tests.recovery.actions import (
    fetch_cursor,
    notice_restore,
    post_restore,
    restore_record,
    send_restore,
)

NOT_COVERED = (400, "The payments do not cover the order's total.")


def delete_orders():
    for model in (Refund, Payment, Order):
        model.objects.all().delete()


def edit_payment(order, **fields):
    return order | {"payments": [order["payments"][0] | fields]}


def test_payment_and_refund_come_back_without_moving_money(device_client, paid_order, gateway):
    refunded_order = read_order(start_refund(device_client, paid_order, 871))
    delete_orders()

    assert restore_record(device_client, "order", refunded_order) == refunded_order
    assert gateway.list_refunded_cents() == [871]


def test_payment_that_is_pending_in_the_backup_is_captured(device_client, paid_order):
    OrderEvent.objects.all().delete()
    Order.objects.update(state="open", paid_date=None)
    Payment.objects.update(status="pending")

    assert restore_record(device_client, "order", paid_order) == paid_order


def test_payment_made_during_the_outage_pays_its_order(device_client, pending_order, gateway):
    delete_orders()
    capture_without_webhook(gateway, pending_order)

    restored = restore_record(device_client, "order", pending_order)

    assert get_statuses(restored) == ["paid", "captured"]


def test_capture_that_the_gateway_denies_is_rejected(device_client, pending_order):
    delete_orders()
    order = transition_order(edit_payment(pending_order, status="captured"), "paid")

    [result] = send_restore(device_client, "order", [order])

    assert get_rejection(result) == NOT_COVERED


@pytest.mark.parametrize(
    "fields", [{"providerRef": "pay_unknown"}, {"providerRef": None}, {"tipCents": 500}]
)
def test_payment_that_differs_from_the_gateway_is_rejected(device_client, paid_order, fields):
    delete_orders()

    [result] = send_restore(device_client, "order", [edit_payment(paid_order, **fields)])

    assert get_rejection(result) == NOT_COVERED


def test_refund_unknown_to_the_gateway_fails_and_is_flagged(device_client, paid_order, gateway):
    order = refund_order(paid_order, 871, method="online")

    restored = restore_record(device_client, "order", order)

    assert get_statuses(restored) == ["paid", "captured", "failed"]
    assert (restored["reviewFlags"], gateway.list_refunded_cents()) == (["refund_failed"], [])


def test_gateway_fault_postpones_only_the_online_order(device_client, paid_order, inject_fault):
    delete_orders()

    with inject_fault():
        results = send_restore(device_client, "order", [build_paid_order(number=2), paid_order])

    assert [result["confirmed"]["record"]["number"] for result in results] == [2]


def test_postponed_order_outlasts_the_grant_lifetime(
    device_client, paid_order, inject_fault, set_server_time
):
    delete_orders()
    notice_restore(device_client)
    set_server_time((timezone.now() + timedelta(days=30)).isoformat())
    with inject_fault():
        assert post_restore(device_client, "order", [paid_order]) == []
    fetch_cursor(device_client)

    [result] = post_restore(device_client, "order", [paid_order])

    assert result["confirmed"]["record"] == paid_order
