"""The gateway's payments and refunds. Every public method is thread-safe."""

import json
import secrets
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import asdict, dataclass, field
from http import HTTPStatus
from pathlib import Path
from threading import Lock


class RequestError(Exception):
    def __init__(self, status: HTTPStatus, message: str) -> None:
        super().__init__(message)
        self.status = status


@dataclass
class Payment:
    idempotency_key: str
    merchant_id: str
    amount_cents: int
    currency: str
    # Equality covers the fields above, which a repeated request must not change.
    description: str = field(compare=False)
    expires_at: float = field(compare=False)
    provider_ref: str = field(compare=False, default_factory=lambda: f"pay_{secrets.token_hex(8)}")
    status: str = field(compare=False, default="pending")
    refunded_cents_by_key: dict[str, int] = field(compare=False, default_factory=dict)


class Ledger:
    def __init__(self, state_path: Path | None = None) -> None:
        """With `state_path`, payments survive a restart, as the orders that refer to them do."""
        self._state_path = state_path
        self._lock = Lock()
        rows = json.loads(state_path.read_text()) if state_path and state_path.exists() else []
        self.payments = {row["provider_ref"]: Payment(**row) for row in rows}

    def add_payment(self, payment: Payment) -> Payment:
        """Store `payment`, or return the earlier payment that has its idempotency key."""
        with self._open_transaction():
            for stored in self.payments.values():
                if stored.idempotency_key == payment.idempotency_key:
                    _check_repeated_request(stored, payment)
                    return self._find_payment(stored.provider_ref)
            self.payments[payment.provider_ref] = payment
            return payment

    def get_payment(self, provider_ref: str) -> Payment:
        with self._lock:
            return self._find_payment(provider_ref)

    def resolve_payment(self, provider_ref: str, status: str) -> Payment:
        """Set `status` if the payment is still pending, and return the payment."""
        with self._open_transaction():
            payment = self._find_payment(provider_ref)
            if payment.status == "pending":
                payment.status = status
            return payment

    def refund_payment(self, provider_ref: str, *, idempotency_key: str, amount_cents: int) -> str:
        """Return the refund's status. It fails if it exceeds what is left of the capture."""
        with self._open_transaction():
            payment = self._find_payment(provider_ref)
            refunds = dict(payment.refunded_cents_by_key)
            _check_repeated_request(refunds.setdefault(idempotency_key, amount_cents), amount_cents)
            if payment.status != "captured" or sum(refunds.values()) > payment.amount_cents:
                return "failed"
            payment.refunded_cents_by_key = refunds
            return "completed"

    def get_refunded_cents(self, provider_ref: str, idempotency_key: str) -> int:
        refunds = self.get_payment(provider_ref).refunded_cents_by_key
        if idempotency_key not in refunds:
            raise RequestError(HTTPStatus.NOT_FOUND, f"No refund has key {idempotency_key}.")
        return refunds[idempotency_key]

    def _find_payment(self, provider_ref: str) -> Payment:
        payment = self.payments.get(provider_ref)
        if payment is None:
            raise RequestError(HTTPStatus.NOT_FOUND, f"No payment has providerRef {provider_ref}.")
        if payment.status == "pending" and payment.expires_at <= time.time():
            payment.status = "failed"
        return payment

    @contextmanager
    def _open_transaction(self) -> Iterator[None]:
        with self._lock:
            yield
            if self._state_path:
                self._state_path.write_text(json.dumps(list(map(asdict, self.payments.values()))))


def _check_repeated_request(stored: object, repeated: object) -> None:
    if stored != repeated:
        raise RequestError(HTTPStatus.CONFLICT, "Idempotency-Key was used with a different body.")
