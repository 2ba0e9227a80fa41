from functools import partial
from threading import Thread

import pytest

from tests.order_builders import build_order_of_871
from tests.payments.actions import fetch_order, read_order, start_payment, submit_payment_page
from tests.payments.faulty_gateway import FAULTS, FaultyGateway


@pytest.fixture(autouse=True)
def gateway(live_server, settings):
    with FaultyGateway(f"{live_server.url}/payments/webhook") as server:
        settings.PAYMENT_GATEWAY_URL = server.url
        settings.PAYMENT_GATEWAY_API_KEY = server.api_key
        settings.PAYMENT_WEBHOOK_SECRET = server.webhook_secret
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture(params=FAULTS)
def inject_fault(request, gateway):
    """A context manager inside which the gateway gives no valid response."""
    return partial(FAULTS[request.param], gateway)


@pytest.fixture
def open_order(save_order):
    return save_order(build_order_of_871())


@pytest.fixture
def pending_order(device_client, open_order):
    """An open order with a pending online payment of 871."""
    return read_order(start_payment(device_client, open_order))


@pytest.fixture
def paid_order(device_client, pending_order):
    submit_payment_page(pending_order, "captured")
    return fetch_order(device_client)
