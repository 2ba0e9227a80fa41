import pytest
from django.db import connection

from tests.builders import (
    TIMESTAMP,
    build_open_order,
    build_order_line,
    build_paid_order,
    transition_order,
)
from tracking.selectors import filter_orders_by_token

ORDER_ID = "3f2b8c1e-5a47-4d09-9b6e-7c1d2e8f4a60"
# The app's receipt test expects the same token for this id.
TOKEN = "48dcb06912673fa083fe48ffab85d4ba"
PATH = f"/track/{TOKEN}"
SCHEDULED = {
    "kitchenState": "queued",
    "kitchenAt": "2026-01-20T14:30:00.000Z",
    "dueAt": "2026-01-20T15:00:00.000Z",
}

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def fix_server_time(set_server_time):
    set_server_time("2026-01-16T15:00:00Z")


def get_heading(response):
    return response.text.partition("<h1>")[2].partition("</h1>")[0]


@pytest.mark.parametrize(
    ("state", "expected_heading"),
    [
        ("in_progress", "We’re making it now"),
        ("ready", "Ready for pickup"),
        ("completed", "Picked up"),
    ],
)
def test_page_follows_the_order_state(client, save_order, state, expected_heading):
    save_order(transition_order(build_paid_order(id=ORDER_ID), state))

    assert get_heading(client.get(PATH)) == expected_heading


@pytest.mark.parametrize(
    ("fields", "expected_heading"),
    [
        ({}, "On hold"),
        ({"kitchenState": "queued", "kitchenAt": TIMESTAMP}, "We’ve got your order"),
        ({"kitchenState": "in_progress", "kitchenAt": TIMESTAMP}, "We’re making it now"),
        (SCHEDULED, "Scheduled"),
    ],
)
def test_unpaid_order_follows_its_kitchen_state(client, save_order, fields, expected_heading):
    save_order(build_open_order(id=ORDER_ID, **fields))

    assert get_heading(client.get(PATH)) == expected_heading


def test_voided_order_is_cancelled(client, save_order):
    save_order(transition_order(build_open_order(id=ORDER_ID), "voided"))

    assert get_heading(client.get(PATH)) == "Cancelled"


def test_unsynced_order_gets_the_waiting_page(client, save_order):
    save_order(build_paid_order())

    response = client.get(PATH)

    assert (response.status_code, get_heading(response)) == (200, "Waiting for the store")


def test_page_shows_the_numbers_and_nothing_personal(client, save_order):
    save_order(
        build_paid_order(
            id=ORDER_ID,
            customerName="Priya",
            customerPhone="(212) 555-0142",
            provisionalNumber=3,
            provisionalDeviceName="Sam phone",
            allergies=["sesame"],
            lines=[build_order_line(note="Birthday")],
        )
    )

    page = client.get(PATH).text

    assert ">#1<" in page
    assert "Also called L3" in page
    private_values = ["Priya", "555-0142", "Sam phone", "sesame", "Birthday", "Plain", ORDER_ID]
    assert [value for value in private_values if value in page] == []


def test_store_name_is_escaped(client, save_order, store):
    store.name = "<b>Bagels</b>"
    store.save()
    save_order(build_paid_order(id=ORDER_ID))

    assert "&lt;b&gt;Bagels&lt;/b&gt;" in client.get(PATH).text


def test_pickup_time_is_in_the_store_time_zone(client, save_order):
    save_order(build_open_order(id=ORDER_ID, **SCHEDULED))

    assert "Pickup Tue, Jan 20, 10:00 AM" in client.get(PATH).text


@pytest.mark.parametrize(
    ("fields", "now", "expected_status_code"),
    [
        ({}, "2026-01-17T12:59:59Z", 200),
        ({}, "2026-01-17T13:00:00Z", 410),
        (SCHEDULED, "2026-01-21T14:59:59Z", 200),
        (SCHEDULED, "2026-01-21T15:00:00Z", 410),
    ],
)
def test_link_expires_after_one_day(
    client, save_order, set_server_time, fields, now, expected_status_code
):
    save_order(build_paid_order(id=ORDER_ID, **fields))
    set_server_time(now)

    response = client.get(PATH)

    assert response.status_code == expected_status_code
    assert (">#1<" in response.text) == (expected_status_code == 200)


def test_page_is_neither_cached_nor_indexed(client):
    headers = client.get(PATH).headers

    assert "no-store" in headers["Cache-Control"]
    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Referrer-Policy"] == "no-referrer"


@pytest.mark.parametrize("token", ["1", TOKEN[:-1], ORDER_ID])
def test_malformed_token_is_not_found(client, token):
    assert client.get(f"/track/{token}").status_code == 404


def test_token_lookup_uses_its_index():
    with connection.cursor() as cursor:
        cursor.execute("SET LOCAL enable_seqscan = off")

    assert "order_tracking_token" in filter_orders_by_token(TOKEN).explain()


def test_poll_response_has_no_element_with_a_nonce(client):
    response = client.get(f"{PATH}?poll")

    assert "<main" in response.text
    assert "nonce" not in response.text
