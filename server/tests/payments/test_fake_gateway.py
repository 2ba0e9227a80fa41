"""The parts of the fake gateway that the server's own requests do not exercise."""

import re

import httpx
import pytest

from fake_gateway.ledger import Ledger

PAYMENT_BODY = {
    "merchantId": "store-1",
    "amountCents": 123_456,
    "currency": "USD",
    "description": "Court Street, order #1",
    "expiresInSeconds": 600,
}


@pytest.fixture
def create_payment(gateway):
    def send_request(api_key=gateway.api_key, idempotency_key="key-1", **fields):
        headers = {"Authorization": f"Bearer {api_key}", "Idempotency-Key": idempotency_key}
        return httpx.post(f"{gateway.url}/payments", json=PAYMENT_BODY | fields, headers=headers)

    return send_request


def fetch_page(response):
    return httpx.get(response.json()["qrPayload"]).text


@pytest.mark.parametrize(
    ("overrides", "expected_status"),
    [
        ({"api_key": "other"}, 401),
        ({"idempotency_key": ""}, 400),
        ({"amountCents": 0}, 400),
        ({"amountCents": "871"}, 400),
    ],
)
def test_invalid_request_is_refused(create_payment, overrides, expected_status):
    assert create_payment(**overrides).status_code == expected_status


def test_idempotency_key_cannot_be_reused_for_another_amount(create_payment):
    create_payment()

    assert create_payment(amountCents=1).status_code == 409


def test_page_offers_each_outcome(create_payment):
    labels = re.findall(r">([^<]+)</button>", fetch_page(create_payment()))

    assert labels == ["Pay", "Decline", "Leave pending"]


@pytest.mark.parametrize(
    ("fields", "expected_html"),
    [
        ({}, "1,234.56 <small>USD"),
        ({"currency": "JPY"}, "123,456 <small>JPY"),
        ({"description": "<b>Café</b> & $form"}, "&lt;b&gt;Café&lt;/b&gt; &amp; $form"),
    ],
)
def test_page_shows_the_payment_as_text(create_payment, fields, expected_html):
    assert expected_html in fetch_page(create_payment(**fields))


def test_expired_payment_cannot_be_paid(create_payment, gateway):
    payment = create_payment().json()
    gateway.ledger.payments[payment["providerRef"]].expires_at -= 600

    assert gateway.ledger.resolve_payment(payment["providerRef"], "captured").status == "failed"


def test_state_file_keeps_payments_across_a_restart(create_payment, gateway, tmp_path):
    gateway.ledger = Ledger(tmp_path / "gateway.json")
    payment = create_payment().json()

    gateway.ledger = Ledger(tmp_path / "gateway.json")

    assert create_payment().json() == payment
