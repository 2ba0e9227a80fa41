"""The requests of a device, a customer and the gateway. Each acts on the order's first payment."""

import httpx

from tests.builders import BUSINESS_DATE, generate_id, refund_order
from tests.clients import post_json


def read_order(response):
    assert response.status_code == 200, response.content
    return response.json()["record"]


def read_error(response):
    return response.status_code, response.json()["message"]


def fetch_order(client):
    """Return the store's only order, without a gateway call."""
    [entry] = client.get("/orders").json()["records"]
    return entry["record"]


def get_statuses(order):
    """Return the order's state, then the status of each payment and refund."""
    return [order["state"], *(row["status"] for row in order["payments"] + order["refunds"])]


def get_payment_path(order):
    return f"/payments/{order['payments'][0]['id']}"


def start_payment(client, order, /, **overrides):
    body = {
        "id": generate_id(),
        "orderId": order["id"],
        "amountCents": order["totalCents"],
        "tipCents": 0,
        "businessDate": BUSINESS_DATE,
        "staffId": client.staff_id,
    }
    return post_json(client, "/payments", body | overrides)


def cancel_payment(client, order):
    return client.post(f"{get_payment_path(order)}/cancel")


def start_refund(client, order, amount_cents, /, **overrides):
    fields = {"method": "online", "staffId": client.staff_id, "approvedById": client.staff_id}
    refund = refund_order(order, amount_cents, **fields | overrides)["refunds"][-1]
    return post_json(client, f"{get_payment_path(order)}/refunds", refund)


def submit_payment_page(order, status):
    """Press a button on the page that the QR code opens. The gateway then sends its webhook."""
    url = order["payments"][0]["qrPayload"]
    return httpx.post(url, data={"status": status}, follow_redirects=True, timeout=30)


def capture_without_webhook(gateway, order):
    gateway.ledger.resolve_payment(order["payments"][0]["providerRef"], "captured")


def build_webhook(order, /, **overrides):
    provider_ref = order["payments"][0]["providerRef"]
    return {"providerRef": provider_ref, "status": "captured", "amountCents": 871, **overrides}
