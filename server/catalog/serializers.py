from typing import Any

from rest_framework import serializers

from catalog.models import Category, MenuItem, ModifierGroup, ModifierOption
from core.serializers import RecordSerializer, validate_unique_ids


class CategorySerializer(RecordSerializer):
    class Meta:
        model = Category
        fields = ["id", "name", "sort_order", "deleted_at"]


class MenuItemSerializer(RecordSerializer):
    category_id = serializers.UUIDField()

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
            "deleted_at",
        ]


class ModifierOptionSerializer(RecordSerializer):
    class Meta:
        model = ModifierOption
        fields = ["id", "name", "price_delta_cents", "is_default"]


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
