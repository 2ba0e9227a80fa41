from orders.models import Order
from tests.builders import (
    build_change,
    build_open_order,
    build_order_line,
    build_paid_order,
    pay_order,
)
from tests.clients import push_changes, save_record


def test_orders_are_numbered_in_queue_order(device_client):
    changes = [build_change("order", build_paid_order()) for _ in range(3)]

    results = push_changes(device_client, changes)

    assert [result["confirmed"]["record"]["number"] for result in results] == [1, 2, 3]


def test_equal_provisional_numbers_get_distinct_numbers(device_client, second_device_client):
    orders = [
        save_record(
            client, "order", build_paid_order(provisionalNumber=1, provisionalDeviceName=name)
        )
        for client, name in [(device_client, "Front"), (second_device_client, "Window")]
    ]

    assert [
        (order["number"], order["provisionalNumber"], order["provisionalDeviceName"])
        for order in orders
    ] == [(1, 1, "Front"), (2, 1, "Window")]
    assert Order.objects.count() == 2


def test_numbers_restart_on_each_business_date(device_client):
    dates = ["2026-01-16", "2026-01-17", "2026-01-16"]
    changes = [build_change("order", build_paid_order(businessDate=date)) for date in dates]

    results = push_changes(device_client, changes)

    assert [result["confirmed"]["record"]["number"] for result in results] == [1, 1, 2]


def test_each_store_has_its_own_sequence(device_client, other_store_client):
    save_record(other_store_client, "order", build_paid_order())

    assert save_record(device_client, "order", build_paid_order())["number"] == 1


def test_number_sent_by_a_device_is_ignored(device_client):
    assert save_record(device_client, "order", build_paid_order(number=77))["number"] == 1


def test_order_keeps_its_number_when_it_changes(device_client):
    order = build_open_order()
    save_record(device_client, "order", order)
    save_record(device_client, "order", build_paid_order())

    assert save_record(device_client, "order", pay_order(order))["number"] == 1


def test_provisional_number_survives_a_version_without_it(device_client):
    order = build_open_order()
    save_record(device_client, "order", order | {"provisionalNumber": 3})

    assert save_record(device_client, "order", pay_order(order))["provisionalNumber"] == 3


def test_friday_sale_synced_on_saturday_keeps_its_price_and_date(
    device_client, menu_item, set_server_time
):
    save_record(device_client, "order", build_paid_order(businessDate="2026-01-16"))
    line = build_order_line(itemId=menu_item["id"], unitPriceCents=250)
    offline_sale = build_paid_order(businessDate="2026-01-16", lines=[line])
    set_server_time("2026-01-17T15:00:00Z")
    save_record(device_client, "menuItem", menu_item | {"priceCents": 300})
    for _ in range(3):
        save_record(device_client, "order", build_paid_order(businessDate="2026-01-17"))

    order = save_record(device_client, "order", offline_sale)

    assert (order["subtotalCents"], order["number"]) == (250, 2)
    assert order["businessDate"] == order["payments"][0]["businessDate"] == "2026-01-16"
