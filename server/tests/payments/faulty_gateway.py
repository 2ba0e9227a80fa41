"""The fake gateway on a loopback port, with faults that a test can turn on."""

import socket
from contextlib import contextmanager, suppress
from threading import Event
from unittest.mock import patch

from django.test import override_settings

from fake_gateway.ledger import Ledger
from fake_gateway.server import GatewayHandler, GatewayServer


class InterceptingHandler(GatewayHandler):
    def send_body(self, content_type, text, status=200):
        status, text = self.server.intercept_response(status, text)
        # The client may have timed out.
        with suppress(ConnectionError):
            super().send_body(content_type, text, status)


class FaultyGateway(GatewayServer):
    def __init__(self, webhook_url):
        super().__init__(
            ("127.0.0.1", 0),
            ledger=Ledger(),
            api_key="test-api-key",
            webhook_url=webhook_url,
            webhook_secret="test-webhook-secret",
        )
        self.RequestHandlerClass = InterceptingHandler

    def intercept_response(self, status, text):
        """Runs after a request has taken effect, and returns the response to send."""
        return status, text

    def replace_responses(self, status, text):
        return patch.object(self, "intercept_response", return_value=(status, text))

    def run_before_responses(self, function):
        def intercept_response(*response):
            function()
            return response

        return patch.object(self, "intercept_response", side_effect=intercept_response)

    @contextmanager
    def withhold_responses(self):
        is_released = Event()
        with (
            self.run_before_responses(is_released.wait),
            override_settings(PAYMENT_GATEWAY_TIMEOUT_SECONDS=0.2),
        ):
            try:
                yield
            finally:
                is_released.set()

    @contextmanager
    def refuse_connections(self):
        with socket.socket() as unlistening_socket:
            unlistening_socket.bind(("127.0.0.1", 0))
            host, port = unlistening_socket.getsockname()
            with override_settings(PAYMENT_GATEWAY_URL=f"http://{host}:{port}"):
                yield

    def list_refunded_cents(self):
        payments = self.ledger.payments.values()
        return [cents for payment in payments for cents in payment.refunded_cents_by_key.values()]


FAULTS = {
    "down": FaultyGateway.refuse_connections,
    "slow": FaultyGateway.withhold_responses,
    "server error": lambda gateway: gateway.replace_responses(503, "{}"),
    "not JSON": lambda gateway: gateway.replace_responses(200, "<html>"),
    "not an object": lambda gateway: gateway.replace_responses(200, "null"),
    "unknown status": lambda gateway: gateway.replace_responses(200, '{"status": "ok"}'),
}
