import pytest

from tests.clients import save_record
from tests.order_builders import build_order_of_871, build_refunded_lines
from tests.payments.actions import (
    cancel_payment,
    fetch_order,
    get_payment_path,
    read_order,
    start_payment,
    start_refund,
    submit_payment_page,
)


@pytest.fixture
def foreign_order(other_store_client):
    """Another store's order, paid online and partly refunded."""
    order = save_record(other_store_client, "order", build_order_of_871())
    order = read_order(start_payment(other_store_client, order))
    submit_payment_page(order, "captured")
    return read_order(start_refund(other_store_client, order, 100))


def test_payment_routes_need_a_token(client, pending_order):
    path = get_payment_path(pending_order)
    responses = [
        client.get(path),
        *map(client.post, ["/payments", f"{path}/cancel", f"{path}/refunds"]),
    ]

    assert [response.status_code for response in responses] == [401] * 4


def test_order_of_another_store_is_not_found(device_client, other_store_client, foreign_order):
    responses = [
        start_payment(device_client, foreign_order),
        device_client.get(get_payment_path(foreign_order)),
        cancel_payment(device_client, foreign_order),
        start_refund(device_client, foreign_order, 100),
    ]

    assert [response.status_code for response in responses] == [404] * 4
    assert fetch_order(other_store_client) == foreign_order


@pytest.mark.parametrize("field", ["id", "staffId"])
def test_payment_with_an_id_of_another_store_is_refused(
    device_client, open_order, foreign_order, field
):
    foreign_fields = {field: foreign_order["payments"][0][field]}

    assert start_payment(device_client, open_order, **foreign_fields).status_code == 409
    assert fetch_order(device_client) == open_order


@pytest.mark.parametrize(
    ("field", "expected_status"),
    [("id", 409), ("staffId", 403), ("approvedById", 403), ("paymentId", 200), ("deviceId", 200)],
)
def test_refund_never_stores_an_id_of_another_store(
    device_client, other_store_client, paid_order, foreign_order, field, expected_status
):
    foreign_id = foreign_order["refunds"][0][field]

    response = start_refund(device_client, paid_order, 100, **{field: foreign_id})

    assert response.status_code == expected_status
    assert foreign_id not in str(fetch_order(device_client))
    assert fetch_order(other_store_client) == foreign_order


def test_refund_of_a_line_of_another_store_is_refused(device_client, paid_order, foreign_order):
    lines = build_refunded_lines(foreign_order, qty=1)

    assert start_refund(device_client, paid_order, 100, lines=lines).status_code == 409
