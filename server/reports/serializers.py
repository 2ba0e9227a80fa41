from rest_framework import serializers

from core.serializers import CamelCaseSerializer, DateRangeSerializer
from orders.models import PaymentMethod


class ReportQuerySerializer(DateRangeSerializer):
    max_day_count = 31
    default_error_messages = {
        "reversed": "The last day is before the first day.",
        "too_long": "A report covers up to {max_day_count} days.",
    }


class SalesTrendQuerySerializer(ReportQuerySerializer):
    until = serializers.DateTimeField(
        required=False, help_text="Omits later sales and refunds from `totals`."
    )


class SalesTotalsSerializer(CamelCaseSerializer):
    gross_cents = serializers.IntegerField()
    discount_cents = serializers.IntegerField()
    refund_cents = serializers.IntegerField(help_text="Excludes tax.")
    net_cents = serializers.IntegerField()
    tax_cents = serializers.IntegerField(help_text="Tax charged less `refundTaxCents`.")
    refund_tax_cents = serializers.IntegerField()
    order_count = serializers.IntegerField()


class DaySalesSerializer(CamelCaseSerializer):
    date = serializers.DateField()
    totals = SalesTotalsSerializer()


class HourSalesSerializer(CamelCaseSerializer):
    hour = serializers.IntegerField(help_text="0 to 23, in the store's time zone.")
    gross_cents = serializers.IntegerField()
    order_count = serializers.IntegerField()


class ItemSalesSerializer(CamelCaseSerializer):
    item_id = serializers.UUIDField()
    name = serializers.CharField()
    qty = serializers.IntegerField()
    gross_cents = serializers.IntegerField()


class TenderTotalSerializer(CamelCaseSerializer):
    method = serializers.ChoiceField(PaymentMethod.choices)
    amount_cents = serializers.IntegerField(help_text="Received less returned. Excludes tips.")
    tip_cents = serializers.IntegerField()


class CashTotalsSerializer(CamelCaseSerializer):
    float_cents = serializers.IntegerField()
    sales_cents = serializers.IntegerField(help_text="After change. Excludes tips.")
    tip_cents = serializers.IntegerField()
    refund_cents = serializers.IntegerField(help_text="Includes returned tips and reversals.")
    paid_in_cents = serializers.IntegerField()
    paid_out_cents = serializers.IntegerField()
    expected_cents = serializers.IntegerField()


class ProductWasteSerializer(CamelCaseSerializer):
    item_id = serializers.UUIDField()
    name = serializers.CharField()
    wasted_qty = serializers.IntegerField(help_text="Includes `ovenLossQty`.")
    oven_loss_qty = serializers.IntegerField()
    baked_qty = serializers.IntegerField(help_text="Includes `ovenLossQty`.")


class SalesTrendSerializer(CamelCaseSerializer):
    totals = SalesTotalsSerializer()
    days = DaySalesSerializer(many=True)
    hours = HourSalesSerializer(many=True)


class PeriodReportSerializer(SalesTrendSerializer):
    average_ticket_cents = serializers.IntegerField()
    refunded_order_count = serializers.IntegerField()
    taxable_cents = serializers.IntegerField()
    exempt_cents = serializers.IntegerField()
    tip_cents = serializers.IntegerField()
    typical_wait_minutes = serializers.IntegerField(allow_null=True)
    tenders = TenderTotalSerializer(many=True)
    cash = CashTotalsSerializer()
    items = ItemSalesSerializer(many=True)
    waste = ProductWasteSerializer(many=True)
