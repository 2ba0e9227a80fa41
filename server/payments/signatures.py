import hmac

from django.conf import settings
from django.utils.crypto import constant_time_compare


def is_valid_signature(*, body: bytes, signature: str) -> bool:
    """Check a webhook's hex HMAC-SHA256. A replay needs no guard: webhooks are idempotent."""
    secret = settings.PAYMENT_WEBHOOK_SECRET
    expected_signature = hmac.new(secret.encode(), body, "sha256").hexdigest()
    return bool(secret) and constant_time_compare(signature, expected_signature)
