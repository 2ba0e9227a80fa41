from rest_framework import serializers

from core.currencies import CURRENCY_CODES
from core.fields import TimestampField
from core.serializers import CamelCaseSerializer


class RoyaltyChargeSerializer(CamelCaseSerializer):
    week_start = serializers.DateField()
    week_end = serializers.DateField(help_text="Inclusive.")
    net_sales_cents = serializers.IntegerField()
    royalty_pct = serializers.DecimalField(max_digits=5, decimal_places=3)
    royalty_cents = serializers.IntegerField()
    marketing_pct = serializers.DecimalField(max_digits=5, decimal_places=3)
    marketing_cents = serializers.IntegerField()
    total_cents = serializers.IntegerField()


class RoyaltyStatementSerializer(CamelCaseSerializer):
    currency = serializers.ChoiceField(CURRENCY_CODES)
    issued_at = TimestampField()
    charge = RoyaltyChargeSerializer()
    adjustments = RoyaltyChargeSerializer(many=True)
    total_cents = serializers.IntegerField(help_text="Includes adjustments. Negative is a credit.")


class RoyaltiesSerializer(CamelCaseSerializer):
    current_week = RoyaltyChargeSerializer(allow_null=True, help_text="Null without a rate.")
    statements = RoyaltyStatementSerializer(many=True)
