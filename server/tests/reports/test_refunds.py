import pytest

from orders.models import Refund
from tests.builders import pay_order
from tests.order_builders import add_payment, build_order_of_871, build_refunded_lines
from tests.reports.actions import NEXT_DATE, fetch_report


@pytest.fixture
def sale():
    return pay_order(build_order_of_871())


@pytest.fixture
def refund_one_unit(sale, add_refund):
    lines = build_refunded_lines(sale, qty=1)
    return lambda **overrides: add_refund(sale, 436, taxCents=36, lines=lines, **overrides)


def get_net_tax_and_cash(report):
    totals = report["totals"]
    return totals["netCents"], totals["taxCents"], report["cash"]["expectedCents"]


def test_refund_counts_on_the_date_that_it_is_given(device_client, save_order, refund_one_unit):
    save_order(refund_one_unit(businessDate=NEXT_DATE))

    assert get_net_tax_and_cash(fetch_report(device_client)) == (800, 71, 871)
    assert get_net_tax_and_cash(fetch_report(device_client, NEXT_DATE)) == (-400, -36, -436)


def test_refund_lowers_taxable_sales(device_client, save_order, refund_one_unit):
    save_order(refund_one_unit())

    report = fetch_report(device_client)

    assert (report["taxableCents"], report["exemptCents"]) == (400, 0)


def test_refund_beyond_the_units_sold_lowers_only_cash(device_client, save_order, refund_one_unit):
    save_order(refund_one_unit(), refund_one_unit(), refund_one_unit())

    assert get_net_tax_and_cash(fetch_report(device_client)) == (0, 0, -437)


def test_duplicate_refund_that_was_collected_back_lowers_sales_once(
    device_client, save_order, sale, add_refund
):
    lines = build_refunded_lines(sale, qty=2)
    merged = save_order(*(add_refund(sale, 871, taxCents=71, lines=lines) for _ in range(2)))
    save_order(add_payment(merged, 871))

    report = fetch_report(device_client)

    assert get_net_tax_and_cash(report) == (0, 0, 0)
    assert (report["totals"]["refundCents"], report["refundedOrderCount"]) == (800, 1)


def test_returned_overpayment_leaves_sales_unchanged(device_client, save_order, sale, add_refund):
    save_order(add_refund(add_payment(sale, 871), 871, kind="reversal"))

    assert get_net_tax_and_cash(fetch_report(device_client)) == (800, 71, 871)


def test_failed_refund_counts_nowhere(device_client, save_order, refund_one_unit):
    save_order(refund_one_unit())
    Refund.objects.update(status="failed")

    assert get_net_tax_and_cash(fetch_report(device_client)) == (800, 71, 871)
