"""Limits per client address (SignInRateLimit), and per e-mail address or store (AttemptLimit)."""

import math
from dataclasses import dataclass
from hashlib import sha256
from typing import Any

from django.core.cache import cache
from django.template.defaultfilters import pluralize
from django.utils import timezone

from core.throttling import RateLimit, RateLimitError
from core.views import PublicView


class SignInRateLimit(RateLimit):
    """All public routes that take a password or a code share one allowance per client address."""

    scope = "sign_in"
    message = "Too many sign-in attempts. Wait a minute and try again."

    def get_cache_key(self, request: Any, view: Any) -> str:
        return f"rate:sign_in:{self.get_ident(request)}"


class ThrottledPublicView(PublicView):
    throttle_classes = (SignInRateLimit,)


class TooManyAttemptsError(RateLimitError):
    def __init__(self, wait_seconds: int) -> None:
        minutes = math.ceil(wait_seconds / 60)
        super().__init__(
            f"Too many attempts. Try again in {minutes} minute{pluralize(minutes)}.", wait_seconds
        )


@dataclass(frozen=True)
class AttemptLimit:
    """A fixed-window counter. Unlike DRF's throttles, it counts concurrent attempts exactly."""

    scope: str
    max_attempts: int
    window_minutes: int

    def count_attempt(self, subject: str) -> None:
        """Raise TooManyAttemptsError if `subject` has exceeded `max_attempts` in this window."""
        window_index, remaining_seconds = self._get_window()
        key = self._build_key(subject, window_index)
        # The key outlives its window, so that it cannot expire between these two calls.
        cache.add(key, 0, timeout=remaining_seconds + 60)
        if cache.incr(key) > self.max_attempts:
            raise TooManyAttemptsError(remaining_seconds)

    def clear_attempts(self, subject: str) -> None:
        window_index, _ = self._get_window()
        cache.delete(self._build_key(subject, window_index))

    def _get_window(self) -> tuple[int, int]:
        """Return the current window's index and its remaining seconds."""
        window_seconds = self.window_minutes * 60
        index, elapsed_seconds = divmod(int(timezone.now().timestamp()), window_seconds)
        return index, window_seconds - elapsed_seconds

    def _build_key(self, subject: str, window_index: int) -> str:
        # Upper case, as in the `iexact` lookup that finds the account.
        digest = sha256(subject.upper().encode()).hexdigest()
        return f"attempts:{self.scope}:{window_index}:{digest}"


PASSWORD_LIMIT = AttemptLimit("password", max_attempts=20, window_minutes=15)
CODE_LIMIT = AttemptLimit("code", max_attempts=20, window_minutes=15)
RESET_MAIL_LIMIT = AttemptLimit("reset_mail", max_attempts=5, window_minutes=60)
INVITATION_MAIL_LIMIT = AttemptLimit("invitation_mail", max_attempts=5, window_minutes=60)
STORE_INVITATION_LIMIT = AttemptLimit("store_invitation", max_attempts=20, window_minutes=60)
