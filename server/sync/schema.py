"""Describes the sync routes in OpenAPI, with one union member per registered record type."""

from functools import cache
from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, inline_serializer
from inflection import camelize
from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from sync.registry import RECORD_TYPES
from sync.serializers import MAX_PUSH_SIZE, ChangeEnvelopeSerializer


class ConfirmedEnvelopeSerializer(CamelCaseSerializer):
    revision = serializers.IntegerField()
    updated_at = serializers.DateTimeField()


# Cached, because drf-spectacular expects one class per component name.
@cache
def _build_union_members(
    union_name: str, envelope_class: type[CamelCaseSerializer]
) -> dict[str, Any]:
    return {
        type_name: type(
            f"{camelize(type_name)}{union_name}",
            (envelope_class,),
            {"type": serializers.ChoiceField([type_name]), "record": record_type.serializer},
        )
        for type_name, record_type in RECORD_TYPES.items()
    }


def _describe_record_union(
    union_name: str, envelope_class: type[CamelCaseSerializer]
) -> PolymorphicProxySerializer:
    members = _build_union_members(union_name, envelope_class)
    return PolymorphicProxySerializer(union_name, members, resource_type_field_name="type")


def describe_confirmed_record() -> PolymorphicProxySerializer:
    return _describe_record_union("ConfirmedRecord", ConfirmedEnvelopeSerializer)


_CHANGE = _describe_record_union("Change", ChangeEnvelopeSerializer)

_APPLIED_RESULT = inline_serializer(
    "AppliedResult",
    {
        "changeId": serializers.UUIDField(),
        "outcome": serializers.ChoiceField(["applied"]),
        "confirmed": describe_confirmed_record(),
    },
)
_REJECTED_RESULT = inline_serializer(
    "RejectedResult",
    {
        "changeId": serializers.UUIDField(),
        "outcome": serializers.ChoiceField(["rejected"]),
        "status": serializers.IntegerField(min_value=400, max_value=499),
        "reason": serializers.CharField(),
    },
)
_CHANGE_RESULT = PolymorphicProxySerializer(
    "ChangeResult",
    {"applied": _APPLIED_RESULT, "rejected": _REJECTED_RESULT},
    resource_type_field_name="outcome",
)

PUSH_REQUEST = inline_serializer(
    "PushRequest", {"changes": serializers.ListField(child=_CHANGE, max_length=MAX_PUSH_SIZE)}
)


class PullPageSerializer(CamelCaseSerializer):
    records = serializers.ListField(child=describe_confirmed_record())
    start_checkpoint = serializers.CharField(
        help_text="Opaque. Equals the endCheckpoint of the page that this one directly follows."
    )
    end_checkpoint = serializers.CharField()
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()
    remaining_count = serializers.IntegerField(help_text="An estimate, for progress bars.")


class PushResponseSerializer(CamelCaseSerializer):
    results = serializers.ListField(child=_CHANGE_RESULT)
    page = PullPageSerializer(
        required=False,
        help_text="Replaces the next pull, if the results hold every change since the cursor.",
    )
