import pytest

from tests.builders import build_change, build_paid_order
from tests.clients import push_changes, save_record
from tests.order_builders import list_values


def search_orders(client, **params):
    """Return the matching orders, and whether there are more."""
    response = client.get("/orders", params)
    assert response.status_code == 200, response.content
    return list_values(response.json()["records"], "record"), response.json()["hasMore"]


@pytest.mark.parametrize(
    ("query", "expected_numbers"),
    [
        ("", [4, 3, 2, 1]),
        ("2", [2]),
        (" #2 ", [2]),
        ("L7", [3]),
        ("l7", [3]),
        ("jose", [1]),
        ("NÚÑEZ josé", [1]),
        ("Jose\N{COMBINING ACUTE ACCENT}", [1]),
        ("zoë", [2]),
        ("o\N{RIGHT SINGLE QUOTATION MARK}neil", [2]),
        ("0142", [1]),
        ("718.555.0142", [1]),
        ("+1 718 555 0142", [1]),
        ("#0142", []),
        ("718", []),
        ("%", [4]),
        ("\N{FULLWIDTH PERCENT SIGN}", [4]),
        ("(", [4]),
        ("_", []),
        (".*", []),
        ("\\", []),
        ("[0142", [1]),
        ("9" * 80, []),
    ],
)
def test_query_finds_the_matching_orders(device_client, save_order, query, expected_numbers):
    save_order(build_paid_order(customerName="José Núñez", customerPhone="(718) 555-0142"))
    save_order(build_paid_order(customerName="Zoe O'Neil"))
    save_order(build_paid_order(provisionalNumber=7, provisionalDeviceName="Front"))
    save_order(build_paid_order(customerName="100% Rye (office)"))

    orders, _ = search_orders(device_client, query=query)

    assert list_values(orders, "number") == expected_numbers


def test_pages_list_each_order_once_from_the_newest(device_client):
    dates = ["2025-03-02"] * 20 + ["2025-03-01"] * 12 + ["2025-02-28"] * 4
    sales = [build_paid_order(businessDate=date) for date in dates]
    push_changes(device_client, [build_change("order", sale) for sale in sales])

    first_page, has_second_page = search_orders(device_client)
    second_page, has_third_page = search_orders(
        device_client, afterDate="2025-03-01", afterNumber=3
    )

    assert list_values(first_page, "number") == [*range(20, 0, -1), *range(12, 2, -1)]
    assert list_values(second_page, "number") == [2, 1, 4, 3, 2, 1]
    assert (has_second_page, has_third_page) == (True, False)


@pytest.mark.parametrize("query", ["", "1", "L7", "Zoe", "0142"])
def test_search_excludes_another_store(device_client, other_store_client, query):
    order = build_paid_order(customerName="Zoe", customerPhone="555-0142", provisionalNumber=7)
    save_record(other_store_client, "order", order)

    assert search_orders(device_client, query=query) == ([], False)


@pytest.mark.parametrize(
    "params", [{"query": "a" * 81}, {"query": "a\0"}, {"afterDate": "soon"}, {"afterNumber": -1}]
)
def test_invalid_parameter_is_refused(device_client, params):
    assert device_client.get("/orders", params).status_code == 400


def test_search_needs_a_token(client):
    assert client.get("/orders").status_code == 401
