import pytest

from tests.builders import (
    BUSINESS_DATE,
    LATER_TIMESTAMP,
    TIMESTAMP,
    build_line_modifier,
    build_open_order,
    build_order_line,
    build_paid_order,
    pay_order,
    transition_order,
)
from tests.clients import save_record
from tests.order_builders import build_discounted_order, build_order_of_871, list_values
from tests.reports.actions import NEXT_DATE, fetch_report


def build_order_paid_at(timestamp, **overrides):
    order = build_paid_order(**overrides)
    return order | {"events": [order["events"][0] | {"at": timestamp}]}


def test_totals_sum_the_paid_orders(device_client, save_order):
    save_order(pay_order(build_order_of_871()))
    save_order(pay_order(build_discounted_order()))

    assert fetch_report(device_client)["totals"] == {
        "grossCents": 1600,
        "discountCents": 80,
        "refundCents": 0,
        "netCents": 1520,
        "taxCents": 135,
        "refundTaxCents": 0,
        "orderCount": 2,
    }


def test_open_and_voided_orders_are_not_sales(device_client, save_order):
    save_order(build_open_order())
    save_order(transition_order(build_open_order(), "voided"))

    report = fetch_report(device_client)

    assert (report["totals"]["orderCount"], report["averageTicketCents"]) == (0, 0)
    assert (report["items"], report["days"], report["typicalWaitMinutes"]) == ([], [], None)


def test_order_counts_on_the_date_on_which_it_became_paid(device_client, save_order):
    save_order(pay_order(build_open_order(), businessDate=NEXT_DATE))

    report = fetch_report(device_client, BUSINESS_DATE, NEXT_DATE)

    assert list_values(report["days"], "date") == [NEXT_DATE]


def test_friday_sale_synced_on_saturday_keeps_its_price_and_date(
    device_client, save_order, menu_item, set_server_time
):
    set_server_time("2026-01-17T15:00:00Z")
    save_record(device_client, "menuItem", menu_item | {"priceCents": 300})

    save_order(build_paid_order(lines=[build_order_line(itemId=menu_item["id"])]))

    assert fetch_report(device_client)["items"] == [
        {"itemId": menu_item["id"], "name": "Plain bagel", "qty": 1, "grossCents": 250}
    ]
    assert fetch_report(device_client, NEXT_DATE)["totals"]["grossCents"] == 0


def test_item_sales_include_modifiers(device_client, save_order):
    save_order(build_paid_order(lines=[build_order_line(qty=2, modifiers=[build_line_modifier()])]))

    assert list_values(fetch_report(device_client)["items"], "grossCents") == [800]


@pytest.mark.parametrize(
    ("tax_class", "order_type", "is_preparation", "expected_cents"),
    [
        ("taxable", "takeout", False, (400, 0)),
        ("exempt", "dine_in", True, (0, 400)),
        ("taxable_if_prepared", "takeout", False, (0, 400)),
        ("taxable_if_prepared", "takeout", True, (400, 0)),
        ("taxable_if_prepared", "dine_in", False, (400, 0)),
    ],
)
def test_sales_split_into_taxable_and_exempt(
    device_client, save_order, tax_class, order_type, is_preparation, expected_cents
):
    modifiers = [build_line_modifier(isPreparation=is_preparation)]
    line = build_order_line(taxClass=tax_class, modifiers=modifiers)
    save_order(build_paid_order(lines=[line], type=order_type, taxRatePct="0"))

    report = fetch_report(device_client)

    assert (report["taxableCents"], report["exemptCents"]) == expected_cents


def test_hour_repeated_by_daylight_saving_is_one_row(device_client, save_order):
    for timestamp in ["2025-11-02T05:30:00.000Z", "2025-11-02T06:30:00.000Z"]:
        save_order(build_order_paid_at(timestamp, businessDate="2025-11-02"))

    assert fetch_report(device_client, "2025-11-02")["hours"] == [
        {"hour": 1, "grossCents": 500, "orderCount": 2}
    ]


def test_typical_wait_is_the_median_rounded_half_up(device_client, save_order):
    for minute in ["01", "02", "03", "40"]:
        ready_at = f"{BUSINESS_DATE}T13:{minute}:00.000Z"
        save_order(transition_order(build_paid_order(), "ready", at=ready_at))

    assert fetch_report(device_client)["typicalWaitMinutes"] == 3


def test_trend_limits_only_its_totals_to_until(device_client, save_order, add_refund):
    save_order(add_refund(build_paid_order(), 272, taxCents=22, createdAt=LATER_TIMESTAMP))
    save_order(build_order_paid_at(LATER_TIMESTAMP))

    trend = fetch_report(device_client, path="/reports/trend", until=TIMESTAMP)

    assert (trend["totals"]["grossCents"], trend["totals"]["refundCents"]) == (250, 0)
    assert list_values(trend["hours"], "hour") == [8, 9]
