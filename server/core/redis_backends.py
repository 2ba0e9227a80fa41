"""A cache backend that keeps requests working while Redis is down or does not answer."""

import logging
import time
from collections.abc import Callable
from typing import Any, ClassVar, TypeVar

from django.core.cache.backends.base import BaseCache
from django.core.cache.backends.locmem import LocMemCache
from django.core.cache.backends.redis import RedisCache
from redis import RedisError

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 10

Result = TypeVar("Result")


class FailoverCache(BaseCache):
    """Uses process memory during an outage, so rate limits still hold for each process."""

    # Shared, because Django creates a backend, and so a connection pool, for each ASGI request.
    _redis_caches: ClassVar[dict[str, RedisCache]] = {}
    _retry_times: ClassVar[dict[str, float]] = {}

    def __init__(self, location: str, params: dict[str, Any]) -> None:
        super().__init__(params)
        self._location = location
        self._redis = self._redis_caches.setdefault(location, RedisCache(location, params))
        self._memory = LocMemCache(location, {"OPTIONS": {"MAX_ENTRIES": 10_000}})

    def get(self, *args: Any, **kwargs: Any) -> Any:
        return self._run_operation(lambda cache: cache.get(*args, **kwargs))

    def set(self, *args: Any, **kwargs: Any) -> None:
        self._run_operation(lambda cache: cache.set(*args, **kwargs))

    def add(self, *args: Any, **kwargs: Any) -> bool:
        return self._run_operation(lambda cache: cache.add(*args, **kwargs))

    def delete(self, *args: Any, **kwargs: Any) -> bool:
        return self._run_operation(lambda cache: cache.delete(*args, **kwargs))

    def incr(self, key: str, delta: int = 1, version: int | None = None) -> int:
        try:
            return self._run_operation(lambda cache: cache.incr(key, delta, version))
        except ValueError:
            # The caller added `key` to the other cache just before a failover.
            return delta

    def _run_operation(self, operation: Callable[[BaseCache], Result]) -> Result:
        if time.monotonic() >= self._retry_times.get(self._location, 0):
            try:
                return operation(self._redis)
            except RedisError as error:
                logger.error("Redis failed; using memory for %d s: %r", RETRY_DELAY_SECONDS, error)
                self._retry_times[self._location] = time.monotonic() + RETRY_DELAY_SECONDS
        return operation(self._memory)
