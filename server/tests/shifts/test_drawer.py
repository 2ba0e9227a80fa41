import pytest

from tests.builders import (
    EARLIER_TIMESTAMP,
    LATER_TIMESTAMP,
    TIMESTAMP,
    build_open_order,
    generate_id,
    pay_order,
    transition_order,
)
from tests.clients import get_rejection, pull_records, push_record, save_record
from tests.shift_builders import build_cash_movement, build_drawer_session

DEVICE_ID = generate_id()
NEXT_WEEK_TIMESTAMP = "2026-01-23T14:00:00.000Z"


def close_session(session, **overrides):
    closing = {"countedCents": 25_000, "closedAt": LATER_TIMESTAMP, "closedById": generate_id()}
    return session | {"state": "closed"} | closing | overrides


def build_completed_order(**payment_overrides):
    order = pay_order(build_open_order(), **{"deviceId": DEVICE_ID, **payment_overrides})
    return transition_order(order, "completed")


def count_pulled_records(client):
    return [len(pull_records(client, name)) for name in ("drawerSession", "cashMovement", "order")]


@pytest.fixture
def old_session(device_client, set_server_time):
    """A session that has been open for a week."""
    set_server_time(NEXT_WEEK_TIMESTAMP)
    return save_record(device_client, "drawerSession", build_drawer_session(deviceId=DEVICE_ID))


@pytest.fixture
def used_session(device_client, old_session):
    """`old_session` with a cash sale and a paid-out from its first day."""
    save_record(device_client, "order", build_completed_order())
    save_record(device_client, "cashMovement", build_cash_movement(deviceId=DEVICE_ID))
    return old_session


def test_stale_device_does_not_reopen_a_drawer(device_client):
    session = build_drawer_session()
    save_record(device_client, "drawerSession", close_session(session))

    merged = save_record(device_client, "drawerSession", session, timestamp=LATER_TIMESTAMP)

    assert (merged["state"], merged["countedCents"]) == ("closed", 25_000)


def test_first_of_two_counts_stays(device_client):
    session = build_drawer_session()
    save_record(device_client, "drawerSession", close_session(session))
    first_count = close_session(session, countedCents=24_000, closedAt=TIMESTAMP)

    assert save_record(device_client, "drawerSession", first_count)["countedCents"] == 24_000


def test_float_cannot_be_changed(device_client):
    session = save_record(device_client, "drawerSession", build_drawer_session())

    merged = save_record(device_client, "drawerSession", close_session(session, floatCents=1))

    assert merged["floatCents"] == 20_000


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"countedCents": None}, "A drawer is counted when it is closed, and only then."),
        ({"closedAt": EARLIER_TIMESTAMP}, "The drawer was closed before it was opened."),
    ],
)
def test_invalid_close_is_rejected(device_client, overrides, expected_reason):
    session = close_session(build_drawer_session(), **overrides)

    result = push_record(device_client, "drawerSession", session)

    assert get_rejection(result) == (400, expected_reason)


def test_opening_without_a_sale_is_saved(device_client):
    opening = build_cash_movement(kind="no_sale", amountCents=0, approvedById=None)

    assert save_record(device_client, "cashMovement", opening) == opening


@pytest.mark.parametrize(("kind", "amount_cents"), [("no_sale", 1), ("paid_in", 0)])
def test_amount_that_contradicts_the_kind_is_rejected(device_client, kind, amount_cents):
    movement = build_cash_movement(kind=kind, amountCents=amount_cents)

    result = push_record(device_client, "cashMovement", movement)

    assert get_rejection(result) == (400, "Cash paid in or out has an amount, and only that.")


def test_paid_out_without_approver_is_rejected(device_client):
    result = push_record(device_client, "cashMovement", build_cash_movement(approvedById=None))

    assert get_rejection(result) == (400, "A paid out needs a manager to approve it.")


@pytest.mark.parametrize(
    ("record_type", "build_record"),
    [("drawerSession", build_drawer_session), ("cashMovement", build_cash_movement)],
)
def test_device_of_another_store_is_rejected(
    device_client, other_store_client, record_type, build_record
):
    record = build_record(deviceId=str(other_store_client.device.id))

    result = push_record(device_client, record_type, record)

    assert get_rejection(result) == (404, "Its device was not found in this store.")


@pytest.mark.usefixtures("used_session")
def test_first_pull_has_the_old_cash_of_an_open_drawer(device_client, other_store_client):
    assert count_pulled_records(device_client) == [1, 1, 1]
    assert count_pulled_records(other_store_client) == [0, 0, 0]


def test_first_pull_has_the_old_cash_of_a_drawer_closed_today(device_client, used_session):
    closed = close_session(used_session, closedAt=NEXT_WEEK_TIMESTAMP)
    save_record(device_client, "drawerSession", closed, timestamp=NEXT_WEEK_TIMESTAMP)

    assert count_pulled_records(device_client) == [1, 1, 1]


def test_first_pull_omits_a_drawer_closed_last_week(device_client, used_session):
    save_record(device_client, "drawerSession", close_session(used_session))

    assert count_pulled_records(device_client) == [0, 0, 0]


@pytest.mark.usefixtures("old_session")
@pytest.mark.parametrize(
    "payment_overrides",
    [
        {"method": "card", "tenderedCents": None},
        {"deviceId": generate_id()},
        {"createdAt": EARLIER_TIMESTAMP},
    ],
)
def test_first_pull_omits_an_old_order_outside_the_drawer(device_client, payment_overrides):
    save_record(device_client, "order", build_completed_order(**payment_overrides))

    assert pull_records(device_client, "order") == []


@pytest.mark.usefixtures("old_session")
def test_first_pull_has_an_old_order_refunded_from_the_drawer(device_client, add_refund):
    order = add_refund(build_completed_order(deviceId=generate_id()), 100, deviceId=DEVICE_ID)
    save_record(device_client, "order", order)

    assert len(pull_records(device_client, "order")) == 1
