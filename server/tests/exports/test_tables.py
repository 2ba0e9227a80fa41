from datetime import date
from decimal import Decimal

import pytest

from reports.selectors import get_period_report
from tests.builders import (
    LATER_TIMESTAMP,
    build_open_order,
    build_order_line,
    build_paid_order,
    pay_order,
    transition_order,
)
from tests.clients import save_record
from tests.order_builders import (
    add_payment,
    build_discounted_order,
    build_order_of_871,
    build_refunded_lines,
    list_values,
)
from tests.shift_builders import build_time_entry

NEXT_DATE = "2026-01-17"


@pytest.fixture
def two_days_of_sales(save_order, add_refund):
    """Sales of 871 and 784 and two unpaid orders, then a refund of 436 and a sale of 272."""
    order = save_order(pay_order(build_order_of_871()))
    save_order(pay_order(build_discounted_order(), tipCents=100, tenderedCents=884))
    save_order(build_open_order())
    save_order(transition_order(build_open_order(), "voided"))
    save_order(build_paid_order(businessDate=NEXT_DATE))
    lines = build_refunded_lines(order, qty=1)
    save_order(
        add_refund(
            order, 436, taxCents=36, lines=lines, businessDate=NEXT_DATE, createdAt=LATER_TIMESTAMP
        )
    )


def sum_cents(rows, column):
    return sum(map(Decimal, list_values(rows, column))) * 100


def join_cells(rows):
    return ["|".join(row.values()) for row in rows]


def test_sale_row_has_the_store_local_time(export_rows, save_order, manager):
    order = build_order_of_871(
        customerName='Zoë "Z", Jr', customerPhone="(212) 555-0100", createdBy=str(manager.id)
    )
    save_order(pay_order(order))

    assert export_rows() == [
        {
            "Date": "2026-01-16",
            "Time": "2026-01-16 08:00",
            "Entry": "Sale",
            "Order date": "2026-01-16",
            "Order number": "1",
            "Order type": "Takeout",
            "Customer": 'Zoë "Z", Jr',
            "Phone": "(212) 555-0100",
            "Staff": manager.display_name,
            "Details": "2 × Plain bagel",
            "Tender": "Cash",
            "Gross sales": "8.00",
            "Discounts": "0.00",
            "Refunds": "0.00",
            "Net sales": "8.00",
            "Tax": "0.71",
            "Total": "8.71",
            "Currency": "USD",
        }
    ]


def test_refund_is_a_negative_row_on_its_own_date(export_rows, two_days_of_sales):
    rows = export_rows(startDate=NEXT_DATE, endDate=NEXT_DATE)

    assert list_values(rows, "Entry") == ["Sale", "Refund"]
    assert list_values(rows, "Order date") == ["2026-01-17", "2026-01-16"]
    assert list_values(rows, "Total") == ["2.72", "-4.36"]


def test_corrected_tender_replaces_the_wrong_one(export_rows, save_order, add_refund):
    order = save_order(pay_order(build_order_of_871()))
    reversed_order = add_refund(order, 871, kind="reversal")
    save_order(add_payment(reversed_order, 871, method="card", tenderedCents=None))

    assert list_values(export_rows(), "Tender") == ["Card"]


def test_partly_reversed_tender_is_listed(export_rows, save_order, add_refund):
    order = save_order(pay_order(build_order_of_871()))
    reversed_order = add_refund(order, 371, kind="reversal")
    save_order(add_payment(reversed_order, 371, method="card", tenderedCents=None))

    assert list_values(export_rows(), "Tender") == ["Cash, Card"]


@pytest.mark.parametrize("kind", ["orders", "tax"])
def test_columns_add_up_to_the_report(export_rows, two_days_of_sales, store, kind):
    totals = get_period_report(
        store_id=store.id, start_date=date(2026, 1, 16), end_date=date(2026, 1, 17)
    ).totals

    rows = export_rows(kind=kind, endDate=NEXT_DATE)

    assert sum_cents(rows, "Gross sales") == totals.gross_cents == 1850
    assert sum_cents(rows, "Discounts") == -totals.discount_cents == -80
    assert sum_cents(rows, "Refunds") == -totals.refund_cents == -400
    assert sum_cents(rows, "Net sales") == totals.net_cents == 1370
    assert sum_cents(rows, "Tax") == totals.tax_cents == 121


def test_tax_has_a_row_for_every_day(export_rows, two_days_of_sales):
    assert join_cells(export_rows(kind="tax", endDate="2026-01-18")) == [
        "2026-01-16|2|16.00|-0.80|0.00|15.20|15.20|0.00|1.35|0.00|1.35|1.00|USD",
        "2026-01-17|1|2.50|0.00|-4.00|-1.50|-1.50|0.00|0.22|-0.36|-0.14|0.00|USD",
        "2026-01-18|0|0.00|0.00|0.00|0.00|0.00|0.00|0.00|0.00|0.00|0.00|USD",
    ]


def test_item_names_stay_text(export_rows, save_order):
    lines = [build_order_line(nameSnapshot="Café €", qty=2), build_order_line(nameSnapshot="=1+1")]
    save_order(build_paid_order(lines=lines))

    assert join_cells(export_rows(kind="item_sales")) == [
        "2026-01-16|Café €|2|5.00|USD",
        "2026-01-16|'=1+1|1|2.50|USD",
    ]


def test_yen_have_no_decimals(export_rows, save_order, store):
    store.currency = "JPY"
    store.save()
    save_order(build_paid_order())

    assert list_values(export_rows(), "Total") == ["272"]


def test_hours_count_only_finished_shifts(export_rows, device_client, manager):
    for times in (
        {"clockInAt": "2026-01-16T10:00:00.000Z", "clockOutAt": "2026-01-16T12:20:00.000Z"},
        {"clockInAt": "2026-01-16T13:00:00.000Z"},
    ):
        save_record(device_client, "timeEntry", build_time_entry(staffId=str(manager.id), **times))

    assert join_cells(export_rows(kind="hours")) == [
        f"2026-01-16|{manager.display_name}|2026-01-16 05:00|2026-01-16 07:20|140|2.33||",
        f"2026-01-16|{manager.display_name}|2026-01-16 08:00||0|0.00||",
    ]


def test_other_stores_records_are_left_out(export_rows, other_store_client):
    save_record(other_store_client, "order", build_paid_order())
    entry = build_time_entry(staffId=other_store_client.staff_id)
    save_record(other_store_client, "timeEntry", entry)

    assert [export_rows(kind=kind) for kind in ("orders", "item_sales", "hours")] == [[], [], []]
    assert list_values(export_rows(kind="tax"), "Orders") == ["0"]
