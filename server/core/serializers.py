from contextlib import suppress
from functools import cached_property
from typing import Any, ClassVar

from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import models
from inflection import camelize
from rest_framework import serializers
from rest_framework.fields import SkipField, empty

from core.fields import PastTimestampField


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Uses camelCase keys on the wire and snake_case keys in Python."""

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        wire_fields = {}
        for name, field in super().get_fields().items():
            wire_name = camelize(name, uppercase_first_letter=False)
            if wire_name != name:
                field.source = name
                # DRF looks up a field's validation method by its wire name.
                if validate_field := getattr(self, f"validate_{name}", None):
                    setattr(self, f"validate_{wire_name}", validate_field)
            wire_fields[wire_name] = field
        return wire_fields

    def run_validators(self, value: Any) -> None:
        """Without validators, skip DRF's search of every field for defaults to pass to them."""
        if self.validators:
            super().run_validators(value)


class RecordSerializer(CamelCaseSerializer, serializers.ModelSerializer[Any]):
    """Validates a whole record without querying the database.

    A field is required unless its model field has a default. A field added to a released record
    type therefore needs a default, so that changes queued by the earlier release stay valid.
    """

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateTimeField: PastTimestampField,
    }

    id = serializers.UUIDField()

    def build_standard_field(self, field_name: str, model_field: Any) -> tuple[Any, dict[str, Any]]:
        field_class, field_kwargs = super().build_standard_field(field_name, model_field)
        field_kwargs.pop("required", None)
        if model_field.has_default():
            field_kwargs["default"] = model_field.default
        if model_field.null:
            field_kwargs.pop("allow_blank", None)
        return field_class, field_kwargs

    def get_validators(self) -> list[Any]:
        """Leave uniqueness to the database constraints; each validator would cost a query."""
        return []

    def to_internal_value(self, data: Any) -> Any:
        """Run each field's validation directly. DRF's slower loop reports any error."""
        if type(data) is dict and not self._has_field_methods:
            with suppress(serializers.ValidationError, DjangoValidationError, SkipField):
                return {
                    field.source: field.run_validation(data.get(wire_name, empty))
                    for wire_name, field in self._input_fields
                }
        return super().to_internal_value(data)

    def to_representation(self, instance: Any) -> dict[str, Any]:
        """Read a dictionary's values by key, in half the time of DRF's general lookup."""
        if not isinstance(instance, dict):
            return super().to_representation(instance)
        representation = {}
        for wire_name, field in self._output_fields:
            source = field.source
            value = instance[source] if source in instance else field.get_attribute(instance)
            representation[wire_name] = None if value is None else field.to_representation(value)
        return representation

    @cached_property
    def _has_field_methods(self) -> bool:
        return any(hasattr(self, f"validate_{wire_name}") for wire_name in self.fields)

    @cached_property
    def _input_fields(self) -> list[tuple[str, serializers.Field[Any, Any, Any, Any]]]:
        return [(name, field) for name, field in self.fields.items() if not field.read_only]

    @cached_property
    def _output_fields(self) -> list[tuple[str, serializers.Field[Any, Any, Any, Any]]]:
        return [(name, field) for name, field in self.fields.items() if not field.write_only]


class DateRangeSerializer(CamelCaseSerializer):
    max_day_count: ClassVar[int]
    default_error_messages = {
        "reversed": "Choose a range of 1 to {max_day_count} days.",
        "too_long": "Choose a range of 1 to {max_day_count} days.",
    }

    start_date = serializers.DateField()
    end_date = serializers.DateField(help_text="Inclusive.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        day_count = (attrs["end_date"] - attrs["start_date"]).days + 1
        if day_count < 1:
            self.fail("reversed", max_day_count=self.max_day_count)
        if day_count > self.max_day_count:
            self.fail("too_long", max_day_count=self.max_day_count)
        return attrs


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField(help_text="Text to show to the user as is.")


def validate_unique_ids(rows: list[dict[str, Any]]) -> None:
    if len({row["id"] for row in rows}) != len(rows):
        raise serializers.ValidationError("The same entry appears twice.")
