from rest_framework import serializers

from core.fields import UUIDStringField
from core.money import MAX_PRICE_CENTS
from core.serializers import CamelCaseSerializer, RecordSerializer, validate_unique_ids
from orders.models import UNPAID_STATES, Order, OrderEvent, OrderLine, OrderState, Payment
from orders.states import get_state_rank
from orders.totals import calculate_line_total_cents, calculate_totals, is_fully_paid
from sync.changes import Record


class LineModifierSerializer(CamelCaseSerializer):
    option_id = UUIDStringField()
    name = serializers.CharField(max_length=80)
    price_delta_cents = serializers.IntegerField(
        min_value=-MAX_PRICE_CENTS, max_value=MAX_PRICE_CENTS
    )


class OrderLineSerializer(RecordSerializer):
    modifiers = serializers.ListField(child=LineModifierSerializer(), max_length=500)

    class Meta:
        model = OrderLine
        fields = ["id", "item_id", "name_snapshot", "unit_price_cents", "qty", "modifiers", "note"]

    def validate(self, attrs: Record) -> Record:
        if calculate_line_total_cents(attrs) < 0:
            raise serializers.ValidationError("An item's price is below zero.")
        return attrs


class PaymentSerializer(RecordSerializer):
    class Meta:
        model = Payment
        fields = [
            "id",
            "method",
            "status",
            "amount_cents",
            "tendered_cents",
            "business_date",
            "staff_id",
            "device_id",
            "created_at",
        ]

    def validate(self, attrs: Record) -> Record:
        if (attrs["tendered_cents"] or 0) < attrs["amount_cents"]:
            raise serializers.ValidationError("The cash received is less than the amount paid.")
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
    lines = serializers.ListField(
        child=OrderLineSerializer(), min_length=1, max_length=200, validators=[validate_unique_ids]
    )
    payments = serializers.ListField(
        child=PaymentSerializer(), max_length=100, validators=[validate_unique_ids]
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
            "state",
            "tax_rate_pct",
            "subtotal_cents",
            "tax_cents",
            "total_cents",
            "lines",
            "lines_updated_at",
            "payments",
            "events",
            "created_by",
            "created_at",
        ]

    def validate(self, attrs: Record) -> Record:
        if any(attrs[name] != cents for name, cents in calculate_totals(attrs).items()):
            raise serializers.ValidationError("The order's totals do not add up.")
        if attrs["state"] not in UNPAID_STATES and not is_fully_paid(attrs):
            raise serializers.ValidationError("The payments do not cover the order's total.")
        reached_states = {OrderState.OPEN, *(event["to_state"] for event in attrs["events"])}
        if attrs["state"] != max(reached_states, key=get_state_rank):
            raise serializers.ValidationError("The order's status does not match its history.")
        return attrs
