from typing import Any

from rest_framework import serializers

from catalog.models import (
    MAX_PAR_LEVEL,
    Category,
    DiscountKind,
    DiscountPreset,
    MenuItem,
    ModifierGroup,
    ModifierOption,
    SoldOutFlag,
)
from core.money import HUNDRED_PERCENT_MILLI_PCT
from core.serializers import RecordSerializer, validate_unique_ids


class CategorySerializer(RecordSerializer):
    class Meta:
        model = Category
        fields = ["id", "name", "sort_order", "deleted_at"]


class MenuItemSerializer(RecordSerializer):
    category_id = serializers.UUIDField()
    recipe_id = serializers.UUIDField(allow_null=True, default=None)
    weekday_pars = serializers.ListField(
        child=serializers.IntegerField(min_value=0, max_value=MAX_PAR_LEVEL),
        min_length=7,
        max_length=7,
        allow_null=True,
        default=None,
    )

    class Meta:
        model = MenuItem
        fields = [
            "id",
            "category_id",
            "name",
            "price_cents",
            "sort_order",
            "active",
            "baked_product",
            "illustration",
            "photo_key",
            "tax_class",
            "allergens",
            "made_to_order",
            "par_level",
            "weekday_pars",
            "boil_seconds",
            "oven_minutes",
            "recipe_id",
            "deleted_at",
        ]


class ModifierOptionSerializer(RecordSerializer):
    class Meta:
        model = ModifierOption
        fields = [
            "id",
            "name",
            "price_delta_cents",
            "is_default",
            "is_preparation",
            "stock_item_id",
            "allergens",
        ]


class ModifierGroupSerializer(RecordSerializer):
    item_ids = serializers.ListField(child=serializers.UUIDField(), max_length=5000)
    options = serializers.ListField(
        child=ModifierOptionSerializer(),
        min_length=1,
        max_length=100,
        validators=[validate_unique_ids],
    )

    class Meta:
        model = ModifierGroup
        fields = [
            "id",
            "name",
            "item_ids",
            "sort_order",
            "min_select",
            "max_select",
            "allow_repeats",
            "options",
            "deleted_at",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["min_select"] > attrs["max_select"]:
            raise serializers.ValidationError("The minimum choices exceed the maximum.")
        if not attrs["allow_repeats"] and attrs["min_select"] > len(attrs["options"]):
            raise serializers.ValidationError("There are fewer options than must be chosen.")
        return attrs


class SoldOutFlagSerializer(RecordSerializer):
    class Meta:
        model = SoldOutFlag
        fields = ["id", "sold_out_date"]


def validate_discount_value(discount: dict[str, Any]) -> dict[str, Any]:
    if discount["kind"] == DiscountKind.PERCENT and discount["value"] > HUNDRED_PERCENT_MILLI_PCT:
        raise serializers.ValidationError("A discount cannot be more than 100%.")
    return discount


class DiscountPresetSerializer(RecordSerializer):
    class Meta:
        model = DiscountPreset
        fields = ["id", "name", "kind", "value", "sort_order", "deleted_at"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return validate_discount_value(attrs)
