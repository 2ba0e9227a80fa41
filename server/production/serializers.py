from rest_framework import serializers

from core.fields import TimestampField
from core.serializers import CamelCaseSerializer, RecordSerializer
from production.models import BakeBatch, BakeState, DoughBatch, DoughState, Recipe, StockCount
from sync.changes import Record

FORMULA_FIELDS = ["name", "ingredients", "piece_weight_g", "min_retard_h", "max_retard_h"]

DOUGH_TIME_FIELDS = {
    DoughState.MIXED: "mixed_at",
    DoughState.BULK_PROOF: "bulk_proof_at",
    DoughState.SHAPED: "shaped_at",
    DoughState.RETARDING: "retard_start_at",
    DoughState.READY: "ready_at",
    DoughState.DISCARDED: "discarded_at",
    DoughState.USED: "used_at",
}
BAKE_TIME_FIELDS = {
    BakeState.PLANNED: "created_at",
    BakeState.BOILING: "started_at",
    BakeState.BAKING: "oven_start_at",
    BakeState.CANCELLED: "cancelled_at",
    BakeState.DONE: "done_at",
}
MISSING_TIME_MESSAGE = "The batch has no time for its current step."


class IngredientSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=60)
    bakers_pct = serializers.RegexField(
        r"^[0-9]{1,3}(\.[0-9]{1,3})?$", help_text="A decimal percentage of the flour weight."
    )
    is_flour = serializers.BooleanField(
        required=False, help_text="Whether it is a share of the flour. If absent, its name decides."
    )


class FormulaSerializer(RecordSerializer):
    """The part of a recipe that a dough batch keeps a copy of."""

    ingredients = serializers.ListField(child=IngredientSerializer(), max_length=30)

    class Meta:
        model = Recipe
        fields = FORMULA_FIELDS

    def validate(self, attrs: Record) -> Record:
        if attrs["min_retard_h"] > attrs["max_retard_h"]:
            raise serializers.ValidationError(
                "The shortest time in the cooler exceeds the longest."
            )
        return attrs


class RecipeSerializer(FormulaSerializer):
    """A dough formula. Flour is the implicit 100%; a flour ingredient is a share of it."""

    class Meta:
        model = Recipe
        fields = ["id", *FORMULA_FIELDS, "deleted_at"]


class DoughBatchSerializer(RecordSerializer):
    recipe_snapshot = FormulaSerializer()

    class Meta:
        model = DoughBatch
        fields = [
            "id",
            "recipe_id",
            "recipe_snapshot",
            "batch_number",
            "flour_kg",
            "expected_pieces",
            "state",
            "business_date",
            "staff_id",
            "approved_by_id",
            "discard_reason",
            *DOUGH_TIME_FIELDS.values(),
        ]

    def validate(self, attrs: Record) -> Record:
        if attrs[DOUGH_TIME_FIELDS[attrs["state"]]] is None:
            raise serializers.ValidationError(MISSING_TIME_MESSAGE)
        if attrs["state"] == DoughState.DISCARDED and attrs["discard_reason"] is None:
            raise serializers.ValidationError("Discarded dough needs a reason.")
        return attrs


class BakeBatchSerializer(RecordSerializer):
    dough_batch_id = serializers.UUIDField(allow_null=True)
    boil_ends_at = TimestampField(allow_null=True)
    oven_ends_at = TimestampField(allow_null=True)

    class Meta:
        model = BakeBatch
        fields = [
            "id",
            "item_id",
            "dough_batch_id",
            "qty",
            "lost_qty",
            "state",
            "business_date",
            "staff_id",
            "approved_by_id",
            "boil_seconds",
            "oven_minutes",
            "boil_ends_at",
            "oven_ends_at",
            *BAKE_TIME_FIELDS.values(),
        ]

    def validate(self, attrs: Record) -> Record:
        if attrs[BAKE_TIME_FIELDS[attrs["state"]]] is None:
            raise serializers.ValidationError(MISSING_TIME_MESSAGE)
        if attrs["lost_qty"] > attrs["qty"]:
            raise serializers.ValidationError("More pieces were lost than were baked.")
        return attrs


class StockCountSerializer(RecordSerializer):
    class Meta:
        model = StockCount
        fields = ["id", "item_id", "date", "at", "on_hand", "wasted", "waste_reason", "staff_id"]

    def validate(self, attrs: Record) -> Record:
        if (attrs["on_hand"] is None) == (attrs["wasted"] == 0):
            raise serializers.ValidationError("An entry must be either a count or waste.")
        return attrs
