import pytest
from django.db import IntegrityError
from rest_framework.test import APIClient

from royalties.models import Charge, Rate, Statement
from royalties.tasks import issue_statements
from tests.builders import pay_order
from tests.concurrency import run_concurrently
from tests.factories import StoreFactory
from tests.order_builders import build_discounted_order, build_refunded_lines, list_values

pytestmark = pytest.mark.usefixtures("default_rate")


def list_charge_values(statements, field):
    return list_values(list_values(statements, "charge"), field)


def test_fees_are_on_net_sales_without_tax_or_tips(save_order, issue_on):
    save_order(pay_order(build_discounted_order(), tipCents=100, tenderedCents=884))

    assert issue_on("2026-01-19") == [
        {
            "currency": "USD",
            "issuedAt": "2026-01-19T05:00:00.000Z",
            "charge": {
                "weekStart": "2026-01-12",
                "weekEnd": "2026-01-18",
                "netSalesCents": 720,
                "royaltyPct": "5.000",
                "royaltyCents": 36,
                "marketingPct": "2.000",
                "marketingCents": 14,
                "totalCents": 50,
            },
            "adjustments": [],
            "totalCents": 50,
        }
    ]


def test_week_is_not_issued_before_it_ends_at_the_store(issue_on):
    assert issue_on("2026-01-18", "23:59") == []


def test_run_after_an_outage_issues_every_missed_week(issue_on):
    assert list_charge_values(issue_on("2026-01-28"), "weekStart") == ["2026-01-19", "2026-01-12"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_issue_one_statement(set_server_time):
    set_server_time("2026-01-19T12:00Z")

    run_concurrently(issue_statements, issue_statements)

    assert (Statement.objects.count(), Charge.objects.count()) == (1, 1)


def test_issued_week_ignores_later_sales_and_rate_edits(save_sale, issue_on):
    issued_statements = issue_on("2026-01-19")
    save_sale("2026-01-16", 10_000)
    Rate.objects.update(royalty_pct=9)

    assert issue_on("2026-01-20") == issued_statements


def test_database_refuses_to_change_an_issued_charge(issue_on):
    issue_on("2026-01-19")

    with pytest.raises(IntegrityError, match="immutable"):
        Charge.objects.update(royalty_cents=1)


def test_late_sale_is_adjusted_once_at_the_rate_of_its_own_week(save_sale, issue_on):
    Rate.objects.create(start_date="2026-01-19", royalty_pct=8, marketing_pct=3)
    issue_on("2026-01-19")
    save_sale("2026-01-16", 10_000)
    save_sale("2026-01-19", 20_000)

    statements = issue_on("2026-02-02")

    [adjustment] = statements[1]["adjustments"]
    assert (adjustment["weekStart"], adjustment["totalCents"]) == ("2026-01-12", 700)
    assert list_values(statements, "totalCents") == [0, 2900, 0]


def test_late_refund_is_a_credit(save_sale, save_order, add_refund, issue_on):
    order = save_sale("2026-01-16", 10_000)
    issue_on("2026-01-19")
    lines = build_refunded_lines(order, qty=1)
    save_order(add_refund(order, 10_888, taxCents=888, lines=lines))

    assert list_values(issue_on("2026-01-26"), "totalCents") == [-700, 700]


def test_refund_in_the_next_week_returns_a_rounded_fee(save_sale, save_order, add_refund, issue_on):
    order = save_sale("2026-01-16", 250)
    lines = build_refunded_lines(order, qty=1)
    save_order(add_refund(order, 272, taxCents=22, lines=lines, businessDate="2026-01-19"))

    assert list_charge_values(issue_on("2026-01-26"), "royaltyCents") == [-13, 13]


def test_adjusted_week_is_rounded_as_a_whole(save_sale, issue_on):
    save_sale("2026-01-16", 250)
    issue_on("2026-01-19")
    save_sale("2026-01-16", 250)

    second, first = issue_on("2026-01-26")

    assert (first["charge"]["royaltyCents"], second["adjustments"][0]["royaltyCents"]) == (13, 12)


def test_store_rate_replaces_even_a_newer_default_until_it_ends(store, issue_on):
    Rate.objects.create(
        store=store, start_date="2026-01-12", end_date="2026-01-25", royalty_pct=1, marketing_pct=0
    )
    Rate.objects.create(start_date="2026-01-19", royalty_pct=6, marketing_pct=2)

    assert list_charge_values(issue_on("2026-02-02"), "royaltyPct") == ["6.000", "1.000", "1.000"]


def test_other_stores_rate_does_not_apply(issue_on):
    Rate.objects.update(store=StoreFactory())

    assert issue_on("2026-01-19") == []


def test_current_week_shows_the_fees_so_far(device_client, save_sale, set_server_time):
    save_sale("2026-01-16", 10_000)
    set_server_time("2026-01-17T12:00Z")

    assert device_client.get("/royalties").json()["currentWeek"]["totalCents"] == 700


def test_store_without_a_rate_has_no_current_week(device_client):
    Rate.objects.all().delete()

    assert device_client.get("/royalties").json() == {"currentWeek": None, "statements": []}


def test_other_store_sees_neither_sales_nor_statements(other_store_client, save_sale, issue_on):
    save_sale("2026-01-19", 10_000)
    issue_on("2026-01-19")

    royalties = other_store_client.get("/royalties").json()

    assert (royalties["currentWeek"]["netSalesCents"], royalties["statements"]) == (0, [])


def test_royalties_need_a_device_with_a_store(setup_client):
    assert APIClient().get("/royalties").status_code == 401
    assert setup_client.get("/royalties").status_code == 403
