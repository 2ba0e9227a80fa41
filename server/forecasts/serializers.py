from rest_framework import serializers

from core.serializers import CamelCaseSerializer, RecordSerializer
from forecasts.models import Forecast


class DayForecastSerializer(CamelCaseSerializer):
    date = serializers.DateField()
    expected_qty = serializers.FloatField(help_text="Excludes scheduled orders.")
    suggested_qty = serializers.IntegerField(help_text="Weighs a lost sale against waste.")
    hourly_shares = serializers.ListField(
        child=serializers.FloatField(),
        help_text="The fraction of the day's sales in each hour of the store's clock, 0 to 23.",
    )


class ForecastSerializer(RecordSerializer):
    item_id = serializers.UUIDField()
    days = serializers.ListField(child=DayForecastSerializer())

    class Meta:
        model = Forecast
        fields = ["id", "item_id", "history_day_count", "days"]


class DailyResultSerializer(CamelCaseSerializer):
    item_id = serializers.UUIDField()
    date = serializers.DateField()
    expected_qty = serializers.IntegerField(allow_null=True)
    sold_qty = serializers.IntegerField(help_text="Excludes scheduled orders.")
    baked_qty = serializers.IntegerField()
    wasted_qty = serializers.IntegerField()
    is_sold_out = serializers.BooleanField()


class BakeReportSerializer(CamelCaseSerializer):
    results = serializers.ListField(child=DailyResultSerializer())
