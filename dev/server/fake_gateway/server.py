import hmac
import json
import logging
import time
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any
from urllib.parse import parse_qsl, urlsplit

import httpx

from fake_gateway.ledger import Ledger, Payment, RequestError
from fake_gateway.page import STATUS_LABELS, render_payment_page

logger = logging.getLogger(__name__)

PAYMENT_FIELD_TYPES = {
    "merchantId": str,
    "amountCents": int,
    "currency": str,
    "description": str,
    "expiresInSeconds": int,
}


class GatewayServer(ThreadingHTTPServer):
    def __init__(
        self,
        address: tuple[str, int],
        *,
        ledger: Ledger,
        api_key: str,
        webhook_url: str,
        webhook_secret: str,
    ) -> None:
        super().__init__(address, GatewayHandler)
        self.url = f"http://{address[0]}:{self.server_port}"
        self.ledger = ledger
        self.api_key = api_key
        self.webhook_url = webhook_url
        self.webhook_secret = webhook_secret

    def serialize_payment(self, payment: Payment) -> dict[str, Any]:
        return {
            "providerRef": payment.provider_ref,
            "status": payment.status,
            "amountCents": payment.amount_cents,
            "qrPayload": f"{self.url}/pay/{payment.provider_ref}",
        }

    def send_webhook(self, payload: dict[str, Any]) -> httpx.Response:
        body = json.dumps(payload).encode()
        signature = hmac.new(self.webhook_secret.encode(), body, "sha256").hexdigest()
        headers = {"Content-Type": "application/json", "Gateway-Signature": signature}
        return httpx.post(self.webhook_url, content=body, headers=headers, trust_env=False)


class GatewayHandler(BaseHTTPRequestHandler):
    server: GatewayServer

    def dispatch_request(self) -> None:
        self.body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        route = [self.command, *urlsplit(self.path).path.strip("/").split("/")]
        try:
            match route:
                case ["GET", ""]:
                    self.send_body("text/plain", "Test gateway. Scan a payment's QR code to pay.")
                case ["GET", "pay", provider_ref]:
                    payment = self.server.ledger.get_payment(provider_ref)
                    self.send_body("text/html", render_payment_page(payment))
                case ["POST", "pay", provider_ref]:
                    self._submit_payment_form(provider_ref)
                case _:
                    self.send_body("application/json", json.dumps(self._call_api(route)))
        except RequestError as error:
            self.send_body("text/plain", str(error), error.status)

    do_GET = do_POST = dispatch_request  # noqa: N815

    def send_body(self, content_type: str, text: str, status: int = HTTPStatus.OK) -> None:
        self.send_response(status)
        self.send_header("Content-Type", f"{content_type}; charset=utf-8")
        self.send_header("Cache-Control", "no-store")
        self.end_headers()
        self.wfile.write(text.encode())

    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Omit the access log, which the app's polling would flood."""

    def _submit_payment_form(self, provider_ref: str) -> None:
        status = dict(parse_qsl(self.body.decode(errors="replace"))).get("status", "")
        if status not in STATUS_LABELS:
            raise RequestError(HTTPStatus.BAD_REQUEST, f"status must be in {list(STATUS_LABELS)}.")
        payment = self.server.ledger.resolve_payment(provider_ref, status)
        try:
            self.server.send_webhook(self.server.serialize_payment(payment)).raise_for_status()
        except httpx.HTTPError as error:
            logger.warning("The webhook for %s failed: %r", provider_ref, error)
        self.send_response(HTTPStatus.SEE_OTHER)
        self.send_header("Location", f"/pay/{payment.provider_ref}")
        self.end_headers()

    def _call_api(self, route: list[str]) -> dict[str, Any]:
        if self.headers.get("Authorization") != f"Bearer {self.server.api_key}":
            raise RequestError(HTTPStatus.UNAUTHORIZED, "Authorization must hold the API key.")
        ledger = self.server.ledger
        match route:
            case ["POST", "payments"]:
                return self.server.serialize_payment(ledger.add_payment(self._parse_payment()))
            case ["GET", "payments", provider_ref]:
                return self.server.serialize_payment(ledger.get_payment(provider_ref))
            case ["POST", "payments", provider_ref, "cancel"]:
                return self.server.serialize_payment(ledger.resolve_payment(provider_ref, "failed"))
            case ["POST", "payments", provider_ref, "refunds"]:
                status = ledger.refund_payment(
                    provider_ref,
                    idempotency_key=self._get_idempotency_key(),
                    amount_cents=self._parse_body({"amountCents": int})["amountCents"],
                )
                return {"status": status}
            case ["GET", "payments", provider_ref, "refunds", idempotency_key]:
                amount_cents = ledger.get_refunded_cents(provider_ref, idempotency_key)
                return {"status": "completed", "amountCents": amount_cents}
        raise RequestError(HTTPStatus.NOT_FOUND, f"No route matches {self.command} {self.path}.")

    def _parse_payment(self) -> Payment:
        body = self._parse_body(PAYMENT_FIELD_TYPES)
        return Payment(
            idempotency_key=self._get_idempotency_key(),
            merchant_id=body["merchantId"],
            amount_cents=body["amountCents"],
            currency=body["currency"],
            description=body["description"],
            expires_at=time.time() + body["expiresInSeconds"],
        )

    def _parse_body(self, field_types: dict[str, Any]) -> Any:
        """Return the JSON body. It must have every field, and its integers must be positive."""
        try:
            body = json.loads(self.body)
        except ValueError as error:
            raise RequestError(HTTPStatus.BAD_REQUEST, "The body must be JSON.") from error
        for name, field_type in field_types.items():
            value = body.get(name) if isinstance(body, dict) else None
            if type(value) is not field_type or (isinstance(value, int) and value < 1):
                raise RequestError(HTTPStatus.BAD_REQUEST, f"{name} is invalid: {value!r}.")
        return body

    def _get_idempotency_key(self) -> str:
        if key := self.headers.get("Idempotency-Key"):
            return key
        raise RequestError(HTTPStatus.BAD_REQUEST, "The Idempotency-Key header is required.")
