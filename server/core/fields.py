from datetime import UTC, datetime
from typing import Any

from django.utils import timezone
from rest_framework import serializers


def format_timestamp(value: datetime) -> str:
    """Format `value` like JavaScript's toISOString(), so timestamps sort as strings."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class TimestampField(serializers.DateTimeField):
    """A point in time that may be in the future, such as a deadline."""

    def __init__(self, **kwargs: Any) -> None:
        # Otherwise DRF looks up the current time zone, which is always UTC, for each value.
        super().__init__(default_timezone=UTC, **kwargs)

    def to_representation(self, value: datetime) -> str:
        return format_timestamp(value)


class PastTimestampField(TimestampField):
    """The time of a past event, capped at the time of arrival in case the device clock is fast."""

    def to_internal_value(self, value: Any) -> datetime:
        now = timezone.now()
        # Truncated to the wire's precision, so the value survives a round trip unchanged.
        arrival_time = now.replace(microsecond=now.microsecond // 1000 * 1000)
        return min(super().to_internal_value(value), arrival_time)


class UUIDStringField(serializers.UUIDField):
    """A UUID inside a JSON column, validated to the string that the column stores."""

    def to_internal_value(self, data: Any) -> Any:
        return str(super().to_internal_value(data))
