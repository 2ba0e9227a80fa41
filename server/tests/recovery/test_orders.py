from functools import partial

import pytest

from tests.builders import (
    LATER_TIMESTAMP,
    build_order_line,
    build_paid_order,
    edit_order,
    generate_id,
    pay_order,
    refund_order,
)
from tests.marks import in_either_order
from tests.order_builders import build_order_of_871
from tests.recovery.actions import restore_record, send_restore


@pytest.fixture
def restore_order(device_client):
    return partial(restore_record, device_client, "order")


def test_numbering_continues_after_a_restored_order(restore_order, save_order):
    assert restore_order(build_paid_order(number=41))["number"] == 41
    assert save_order(build_paid_order())["number"] == 42


def test_only_an_order_whose_number_was_taken_gets_a_new_one(device_client, save_order):
    save_order(build_paid_order())

    orders = [build_paid_order(number=number) for number in (3, 2, 1)]
    results = send_restore(device_client, "order", orders)

    assert [result["confirmed"]["record"]["number"] for result in results] == [3, 2, 4]


def test_refund_approved_by_a_former_manager_raises_no_flag(restore_order, cashier):
    order = refund_order(build_paid_order(number=1), 100, approvedById=str(cashier.id))

    restored = restore_order(order)

    assert (restored["refunds"][0]["amountCents"], restored["reviewFlags"]) == (100, [])


def test_sale_keeps_its_paid_date(restore_order):
    assert restore_order(build_paid_order(paidDate="2026-01-15"))["paidDate"] == "2026-01-15"


def test_unreviewed_flag_comes_back(restore_order, save_order):
    order = save_order(build_paid_order())

    restored = restore_order(order | {"reviewFlags": ["discarded_lines"]})

    assert restored["reviewFlags"] == ["discarded_lines"]


@in_either_order
def test_reviewed_flag_stays_cleared(restore_order, review_order, arrange):
    flagged = refund_order(build_paid_order(number=1), 100)
    flagged["refunds"][0]["tipCents"] = 50
    versions = [flagged | {"reviewFlags": ["over_refunded"]}, review_order(flagged)]

    *_, restored = map(restore_order, arrange(versions))

    assert restored["reviewFlags"] == []


def test_refund_repeated_after_the_restore_is_flagged(restore_order, save_order, add_refund):
    order = save_order(build_paid_order())
    save_order(add_refund(order, 200))

    assert restore_order(add_refund(order, 200))["reviewFlags"] == ["over_refunded"]


def test_lost_items_of_an_order_paid_after_the_restore_are_flagged(restore_order, save_order):
    order = save_order(build_order_of_871())
    lost_version = edit_order(
        order,
        lines=[*order["lines"], build_order_line()],
        editIds=[*order["editIds"], generate_id()],
        linesUpdatedAt=LATER_TIMESTAMP,
    )
    save_order(pay_order(order))

    assert restore_order(lost_version)["reviewFlags"] == ["discarded_lines"]
