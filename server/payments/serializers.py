from rest_framework import serializers

from core.money import MAX_PRICE_CENTS
from core.serializers import CamelCaseSerializer


class PaymentRequestSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(help_text="Chosen by the device. Repeating it creates nothing.")
    order_id = serializers.UUIDField()
    amount_cents = serializers.IntegerField(min_value=1)
    tip_cents = serializers.IntegerField(min_value=0, max_value=MAX_PRICE_CENTS)
    business_date = serializers.DateField()
    staff_id = serializers.UUIDField()
