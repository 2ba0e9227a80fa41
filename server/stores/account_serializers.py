from rest_framework import serializers

from accounts.serializers import GrantSerializer, StoreSummarySerializer
from core.serializers import CamelCaseSerializer
from reports.serializers import ReportQuerySerializer, SalesTotalsSerializer
from stores.serializers import StoreSerializer


class AdditionalStoreSerializer(GrantSerializer):
    store = StoreSerializer()
    copies_menu = serializers.BooleanField(
        help_text="Copies the menu, modifier groups, discounts and recipes of the device's store."
    )


class ComparisonRequestSerializer(GrantSerializer, ReportQuerySerializer):
    pass


class StoreSalesSerializer(CamelCaseSerializer):
    store = StoreSummarySerializer()
    totals = SalesTotalsSerializer()
    average_ticket_cents = serializers.IntegerField()
