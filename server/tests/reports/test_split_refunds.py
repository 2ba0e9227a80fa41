"""A refund that spans several payments, while one of its rows has failed."""

from datetime import date
from decimal import Decimal

import pytest

from exports.order_rows import build_order_rows
from orders.models import Refund
from royalties.models import Rate
from royalties.selectors import calculate_week_charge
from tests.builders import BUSINESS_DATE, build_order_line, build_paid_order, generate_id
from tests.reports.actions import fetch_report

TAXABLE_LINE = {"lineId": generate_id(), "qty": 1}
EXEMPT_LINE = {"lineId": generate_id(), "qty": 1}


@pytest.fixture
def save_refunds(save_order, add_refund):
    """A function that sells a taxable 400 and an exempt 2400, and saves (amount, tax, lines)."""
    lines = [
        build_order_line(id=TAXABLE_LINE["lineId"], unitPriceCents=400, taxCents=36),
        build_order_line(id=EXEMPT_LINE["lineId"], unitPriceCents=2400, taxClass="exempt"),
    ]

    def save_rows(*rows, failed_index):
        order = build_paid_order(subtotalCents=2800, taxCents=36, totalCents=2836)
        for amount_cents, tax_cents, refunded_lines in rows:
            order = add_refund(order, amount_cents, taxCents=tax_cents, lines=refunded_lines)
        save_order(order | {"lines": lines})
        Refund.objects.filter(position=failed_index).update(status="failed")

    return save_rows


@pytest.fixture
def second_refund_partly_failed(save_refunds):
    save_refunds((2400, 0, [EXEMPT_LINE]), (200, 17, [TAXABLE_LINE]), (236, 19, []), failed_index=1)


def fetch_taxable_exempt_and_tax(client):
    report = fetch_report(client)
    return report["taxableCents"], report["exemptCents"], report["totals"]["taxCents"]


@pytest.mark.parametrize("failed_index", [0, 1])
def test_half_of_a_refund_lowers_each_figure_by_half(device_client, save_refunds, failed_index):
    save_refunds((1418, 18, [TAXABLE_LINE, EXEMPT_LINE]), (1418, 18, []), failed_index=failed_index)

    assert fetch_taxable_exempt_and_tax(device_client) == (200, 1200, 18)


def test_both_remaining_rows_lower_sales(device_client, save_refunds):
    save_refunds((109, 9, [TAXABLE_LINE]), (109, 9, []), (218, 18, []), failed_index=0)

    assert fetch_taxable_exempt_and_tax(device_client) == (100, 2400, 9)


def test_retried_row_counts_its_lines_once(device_client, save_refunds):
    save_refunds(
        (200, 17, [TAXABLE_LINE]), (236, 19, []), (200, 17, [TAXABLE_LINE]), failed_index=0
    )

    assert fetch_taxable_exempt_and_tax(device_client) == (0, 2400, 0)


def test_remaining_row_is_no_duplicate(device_client, second_refund_partly_failed):
    assert fetch_taxable_exempt_and_tax(device_client) == (183, 0, 17)


def test_export_includes_the_remaining_row(store, second_refund_partly_failed):
    *_, refund_row = build_order_rows(store, date.fromisoformat(BUSINESS_DATE))

    assert refund_row[-4:] == (Decimal("-26.17"), Decimal("-0.19"), Decimal("-26.36"), "USD")


def test_royalty_excludes_the_remaining_row(store, second_refund_partly_failed):
    week_start = date(2026, 1, 12)
    Rate.objects.create(start_date=week_start, royalty_pct=10, marketing_pct=0)

    charge = calculate_week_charge(store_id=store.id, week_start=week_start)

    assert (charge.net_sales_cents, charge.royalty_cents) == (183, 18)
