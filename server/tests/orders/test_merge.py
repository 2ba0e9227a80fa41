from itertools import permutations

import pytest

from tests.builders import (
    EARLIER_TIMESTAMP,
    LATER_TIMESTAMP,
    TIMESTAMP,
    build_change,
    build_open_order,
    build_order_line,
    build_paid_order,
    edit_order,
    pay_order,
    transition_order,
)
from tests.clients import pull_page, pull_records, push_changes
from tests.marks import in_either_order


@pytest.fixture(params=["one push", "separate pushes"])
def merge_versions(request, device_client, manager):
    """A function that pushes versions of one order and returns the order that a pull delivers."""

    def push_versions(versions):
        cursor = pull_page(device_client)["cursor"]
        changes = [build_change("order", version, staffId=manager.id) for version in versions]
        batches = [changes] if request.param == "one push" else [[change] for change in changes]
        for batch in batches:
            results = push_changes(device_client, batch)
            assert {result["outcome"] for result in results} == {"applied"}, results
        [order] = pull_records(device_client, "order", since=cursor)
        return order

    return push_versions


@pytest.mark.parametrize("arrival_indexes", list(permutations(range(3))))
def test_furthest_state_wins(merge_versions, arrival_indexes):
    paid = build_paid_order()
    in_progress = transition_order(paid, "in_progress")
    versions = [paid, in_progress, transition_order(in_progress, "ready")]

    order = merge_versions(versions[index] for index in arrival_indexes)

    assert order["state"] == "ready"
    assert [event["toState"] for event in order["events"]] == ["paid", "in_progress", "ready"]
    assert len(order["payments"]) == 1


@in_either_order
def test_payment_beats_a_void(merge_versions, arrange):
    open_order = build_open_order()
    voided = transition_order(open_order, "voided", at=LATER_TIMESTAMP)

    order = merge_versions(arrange([voided, pay_order(open_order)]))

    assert (order["state"], len(order["payments"])) == ("paid", 1)


@in_either_order
def test_void_beats_an_edit(merge_versions, arrange):
    open_order = build_open_order()
    edited = edit_order(open_order, customerName="Table 4", linesUpdatedAt=LATER_TIMESTAMP)

    order = merge_versions(arrange([transition_order(open_order, "voided"), edited]))

    assert order["state"] == "voided"


def test_order_paid_on_two_devices_keeps_both_payments(merge_versions):
    open_order = build_open_order()

    order = merge_versions([pay_order(open_order), pay_order(open_order)])

    assert [payment["amountCents"] for payment in order["payments"]] == [272, 272]
    assert order["totalCents"] == 272


def test_payment_is_immutable(merge_versions):
    paid = build_paid_order()
    altered = paid | {"payments": [paid["payments"][0] | {"tenderedCents": 2000}]}

    order = merge_versions([paid, altered])

    assert [payment["tenderedCents"] for payment in order["payments"]] == [272]


@in_either_order
def test_same_transition_on_two_devices_keeps_the_earlier_event(merge_versions, arrange):
    paid = build_paid_order()
    versions = [transition_order(paid, "in_progress", at=at) for at in (TIMESTAMP, LATER_TIMESTAMP)]

    order = merge_versions(arrange(versions))

    assert [(event["toState"], event["at"]) for event in order["events"]] == [
        ("paid", TIMESTAMP),
        ("in_progress", TIMESTAMP),
    ]


@in_either_order
def test_later_line_edit_wins_while_unpaid(merge_versions, arrange):
    open_order = build_open_order(linesUpdatedAt=EARLIER_TIMESTAMP)
    edited = edit_order(open_order, lines=[build_order_line(qty=3)], linesUpdatedAt=TIMESTAMP)

    order = merge_versions(arrange([open_order, edited]))

    assert ([line["qty"] for line in order["lines"]], order["totalCents"]) == ([3], 817)


@in_either_order
def test_paid_lines_beat_a_later_edit(merge_versions, arrange):
    open_order = build_open_order()
    edited = edit_order(open_order, lines=[build_order_line(qty=3)], linesUpdatedAt=LATER_TIMESTAMP)

    order = merge_versions(arrange([pay_order(open_order), edited]))

    assert ([line["qty"] for line in order["lines"]], order["totalCents"]) == ([1], 272)
