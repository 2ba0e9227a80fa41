from rest_framework import serializers

from catalog.models import DiscountKind
from catalog.serializers import validate_discount_value
from core.fields import UUIDStringField
from core.money import MAX_PRICE_CENTS
from core.serializers import CamelCaseSerializer, RecordSerializer
from orders.balances import RECEIVED_STATUSES
from orders.models import Payment, PaymentMethod, Refund, RefundKind, RefundStatus
from sync.changes import Record

MONEY_MOVEMENT_FIELDS = [
    "id",
    "method",
    "status",
    "amount_cents",
    "tip_cents",
    "business_date",
    "staff_id",
    "device_id",
    "created_at",
]


class DiscountSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=60)
    kind = serializers.ChoiceField(DiscountKind.choices)
    value = serializers.IntegerField(
        min_value=1, max_value=MAX_PRICE_CENTS, help_text="Cents, or thousandths of a percent."
    )
    preset_id = UUIDStringField(allow_null=True, help_text="Null for a custom discount.")
    approved_by_id = UUIDStringField(allow_null=True)

    def validate(self, attrs: Record) -> Record:
        return validate_discount_value(attrs)


class PaymentSerializer(RecordSerializer):
    provider_ref = serializers.CharField(read_only=True, allow_null=True)
    qr_payload = serializers.CharField(read_only=True, allow_null=True)

    class Meta:
        model = Payment
        fields = [*MONEY_MOVEMENT_FIELDS, "tendered_cents", "provider_ref", "qr_payload"]

    def validate(self, attrs: Record) -> Record:
        is_short = (attrs["tendered_cents"] or 0) < attrs["amount_cents"] + attrs["tip_cents"]
        if attrs["method"] == PaymentMethod.CASH and is_short:
            raise serializers.ValidationError("The cash received is less than the amount paid.")
        if attrs["method"] != PaymentMethod.ONLINE and attrs["status"] not in RECEIVED_STATUSES:
            raise serializers.ValidationError("Only an online payment can be pending or failed.")
        return attrs


class RefundedLineSerializer(CamelCaseSerializer):
    line_id = UUIDStringField()
    qty = serializers.IntegerField(min_value=1, max_value=999)


class RefundSerializer(RecordSerializer):
    payment_id = serializers.UUIDField()
    lines = serializers.ListField(child=RefundedLineSerializer(), max_length=200)

    class Meta:
        model = Refund
        fields = [
            *MONEY_MOVEMENT_FIELDS,
            "payment_id",
            "kind",
            "tax_cents",
            "lines",
            "reason",
            "approved_by_id",
        ]

    def validate(self, attrs: Record) -> Record:
        max_tax_cents = attrs["amount_cents"] if attrs["kind"] == RefundKind.SALE else 0
        if attrs["tax_cents"] > max_tax_cents:
            raise serializers.ValidationError("The refund's tax does not fit its amount.")
        if attrs["method"] != PaymentMethod.ONLINE and attrs["status"] != RefundStatus.COMPLETED:
            raise serializers.ValidationError("Only an online refund can be pending or failed.")
        return attrs
