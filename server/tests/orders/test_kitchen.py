import pytest

from tests.builders import (
    LATER_TIMESTAMP,
    TIMESTAMP,
    build_order_line,
    edit_order,
    generate_id,
    pay_order,
)
from tests.clients import pull_records
from tests.marks import in_either_order
from tests.order_builders import build_order_of_871, list_values

QUEUED = {"kitchenState": "queued", "kitchenAt": TIMESTAMP}
DUE_AT = "2099-01-20T15:00:00.000Z"
SCHEDULED = {"kitchenState": "queued", "kitchenAt": "2099-01-20T14:30:00.000Z", "dueAt": DUE_AT}


@in_either_order
def test_added_line_and_tap_on_a_stale_card_both_stay(save_order, arrange):
    original = save_order(build_order_of_871(**QUEUED))
    edited = edit_order(
        original,
        lines=[*original["lines"], build_order_line()],
        linesUpdatedAt=LATER_TIMESTAMP,
        editIds=[*original["editIds"], generate_id()],
    )

    order = save_order(*arrange([edited, original | {"kitchenState": "in_progress"}]))

    assert list_values(order["lines"], "unitPriceCents") == [400, 250]
    assert (order["state"], order["kitchenState"]) == ("open", "in_progress")
    assert order["reviewFlags"] == []


@in_either_order
@pytest.mark.parametrize(
    ("kitchen_state", "expected_states"),
    [
        ("queued", ["paid"]),
        ("in_progress", ["paid", "in_progress"]),
        ("ready", ["paid", "in_progress", "ready"]),
    ],
)
def test_payment_catches_up_with_the_kitchen(save_order, arrange, kitchen_state, expected_states):
    original = build_order_of_871(**QUEUED)

    order = save_order(*arrange([original | {"kitchenState": kitchen_state}, pay_order(original)]))

    assert list_values(order["events"], "toState") == expected_states
    assert order["state"] == expected_states[-1]


@in_either_order
def test_order_sent_twice_keeps_the_earlier_kitchen_time(save_order, arrange):
    original = build_order_of_871(**QUEUED)

    order = save_order(*arrange([original, original | {"kitchenAt": LATER_TIMESTAMP}]))

    assert order["kitchenAt"] == TIMESTAMP


@in_either_order
def test_rescheduling_moves_the_kitchen_time_later(save_order, arrange):
    original = build_order_of_871(**SCHEDULED)
    new_times = {"dueAt": "2099-01-21T15:00:00.000Z", "kitchenAt": "2099-01-21T14:30:00.000Z"}
    rescheduled = original | new_times | {"linesUpdatedAt": LATER_TIMESTAMP}

    order = save_order(*arrange([original, rescheduled]))

    assert new_times.items() <= order.items()


@in_either_order
@pytest.mark.parametrize("update_held_order", [dict, pay_order])
def test_copy_that_was_never_sent_keeps_the_schedule(save_order, arrange, update_held_order):
    held = build_order_of_871(dueAt=DUE_AT)

    order = save_order(*arrange([held | SCHEDULED, update_held_order(held)]))

    assert SCHEDULED.items() <= order.items()


def test_first_pull_has_a_scheduled_order_paid_weeks_ago(
    device_client, save_order, set_server_time
):
    order = save_order(pay_order(build_order_of_871(**SCHEDULED)))

    set_server_time("2026-02-16T13:00:00.000Z")

    assert pull_records(device_client, "order") == [order]
