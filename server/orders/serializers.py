from rest_framework import serializers

from core.fields import TimestampField, UUIDStringField
from core.money import MAX_PRICE_CENTS
from core.serializers import CamelCaseSerializer, RecordSerializer, validate_unique_ids
from orders.models import Order, OrderEvent, OrderLine, OrderState, ReviewFlag
from orders.money_serializers import DiscountSerializer, PaymentSerializer, RefundSerializer
from orders.states import get_furthest_state, get_state_rank
from orders.totals import calculate_line_total_cents, has_correct_totals
from sync.changes import Record


class LineModifierSerializer(CamelCaseSerializer):
    option_id = UUIDStringField()
    name = serializers.CharField(max_length=80)
    price_delta_cents = serializers.IntegerField(
        min_value=-MAX_PRICE_CENTS, max_value=MAX_PRICE_CENTS
    )
    is_preparation = serializers.BooleanField(default=False)
    stock_item_id = UUIDStringField(allow_null=True, default=None)


class OrderLineSerializer(RecordSerializer):
    discount = DiscountSerializer(allow_null=True, default=None)
    modifiers = serializers.ListField(child=LineModifierSerializer(), max_length=500)

    class Meta:
        model = OrderLine
        fields = [
            "id",
            "item_id",
            "name_snapshot",
            "unit_price_cents",
            "qty",
            "modifiers",
            "note",
            "tax_class",
            "discount",
            "discount_cents",
            "tax_cents",
        ]

    def validate(self, attrs: Record) -> Record:
        if calculate_line_total_cents(attrs) < 0:
            raise serializers.ValidationError("An item's price is below zero.")
        return attrs


class OrderEventSerializer(RecordSerializer):
    class Meta:
        model = OrderEvent
        fields = ["id", "from_state", "to_state", "staff_id", "at"]

    def validate(self, attrs: Record) -> Record:
        if get_state_rank(attrs["to_state"]) <= get_state_rank(attrs["from_state"]):
            raise serializers.ValidationError("An order cannot move backward.")
        return attrs


class OrderSerializer(RecordSerializer):
    number = serializers.IntegerField(
        read_only=True, allow_null=True, help_text="Null until the server has numbered the order."
    )
    paid_date = serializers.DateField(read_only=True, allow_null=True)
    review_flags = serializers.ListField(
        child=serializers.ChoiceField(ReviewFlag.choices), read_only=True
    )
    kitchen_at = TimestampField(allow_null=True, default=None)
    due_at = TimestampField(allow_null=True, default=None)
    discount = DiscountSerializer(allow_null=True, default=None)
    lines = serializers.ListField(
        child=OrderLineSerializer(), min_length=1, max_length=200, validators=[validate_unique_ids]
    )
    payments = serializers.ListField(
        child=PaymentSerializer(), max_length=100, validators=[validate_unique_ids]
    )
    refunds = serializers.ListField(
        child=RefundSerializer(), max_length=1000, validators=[validate_unique_ids], default=list
    )
    events = serializers.ListField(
        child=OrderEventSerializer(), max_length=len(OrderState), validators=[validate_unique_ids]
    )

    class Meta:
        model = Order
        fields = [
            "id",
            "number",
            "provisional_number",
            "provisional_device_name",
            "business_date",
            "type",
            "customer_name",
            "customer_phone",
            "allergies",
            "state",
            "kitchen_state",
            "kitchen_at",
            "kitchen_ready_at",
            "due_at",
            "paid_date",
            "discount",
            "tax_rate_pct",
            "subtotal_cents",
            "discount_cents",
            "tax_cents",
            "total_cents",
            "lines",
            "lines_updated_at",
            "edit_ids",
            "payments",
            "refunds",
            "events",
            "review_flags",
            "reviewed_at",
            "reviewed_by_id",
            "created_by",
            "created_at",
        ]

    def validate(self, attrs: Record) -> Record:
        if not has_correct_totals(attrs):
            raise serializers.ValidationError("The order's totals do not add up.")
        if attrs["state"] != get_furthest_state(attrs["events"]):
            raise serializers.ValidationError("The order's status does not match its history.")
        return attrs
