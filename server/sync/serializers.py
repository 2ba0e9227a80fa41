from typing import Any

from rest_framework import serializers

from core.fields import PastTimestampField
from core.serializers import CamelCaseSerializer
from core.views import validate_input
from sync.changes import Change, Record
from sync.outcomes import ChangeOutcome
from sync.registry import RECORD_TYPES

MAX_PUSH_SIZE = 200
MAX_PULL_SIZE = 500


class ChangeEnvelopeSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    type = serializers.CharField(max_length=40)
    record_id = serializers.UUIDField()
    timestamp = PastTimestampField()
    staff_id = serializers.UUIDField()
    approved_by_id = serializers.UUIDField(allow_null=True, default=None)
    # Validated later, per change, so that one malformed record does not fail the request.
    record = serializers.DictField()


class PushEnvelopeSerializer(CamelCaseSerializer):
    changes: serializers.ListSerializer[Any] = serializers.ListSerializer(
        child=ChangeEnvelopeSerializer(),
        max_length=MAX_PUSH_SIZE,
    )


class PushQuerySerializer(CamelCaseSerializer):
    is_last_batch = serializers.BooleanField(
        default=False, help_text="Whether the device would pull next. If so, it may get a page."
    )


class PullQuerySerializer(CamelCaseSerializer):
    since = serializers.CharField(
        required=False, allow_blank=True, help_text="The previous page's cursor."
    )
    limit = serializers.IntegerField(min_value=1, max_value=MAX_PULL_SIZE, default=MAX_PULL_SIZE)


def parse_changes(data: Any) -> list[Change]:
    """Return the changes of a push's body. Their records are not yet validated."""
    return [Change(**change) for change in validate_input(PushEnvelopeSerializer, data)["changes"]]


def serialize_confirmed_record(type_name: str, record: Record) -> dict[str, Any]:
    return RECORD_TYPES[type_name].serialize_confirmed_record(record)


def serialize_outcome(outcome: ChangeOutcome) -> dict[str, Any]:
    entry = outcome.log_entry
    if outcome.record is None:
        return {
            "changeId": entry.change_id,
            "outcome": "rejected",
            "status": entry.rejection_status,
            "reason": entry.rejection_reason,
        }
    return {
        "changeId": entry.change_id,
        "outcome": "applied",
        "confirmed": outcome.confirmed_record,
    }
