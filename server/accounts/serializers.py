from rest_framework import serializers

from accounts.models import Device
from core.fields import TimestampField
from core.serializers import CamelCaseSerializer, RecordSerializer
from stores.models import Store


class PasswordSerializer(CamelCaseSerializer):
    password = serializers.CharField(max_length=256, trim_whitespace=False)


class CredentialsSerializer(PasswordSerializer):
    email = serializers.CharField(max_length=254)
    store_id = serializers.UUIDField(
        required=False, help_text="By default, the oldest of the account's stores."
    )
    offers_stores = serializers.BooleanField(
        required=False,
        help_text="If several stores match, list them instead of signing in to the oldest.",
    )


class GrantSerializer(CamelCaseSerializer):
    grant = serializers.CharField(max_length=256)


class StoreSummarySerializer(RecordSerializer):
    class Meta:
        model = Store
        fields = ["id", "name", "currency"]


class StoreChoicesSerializer(CamelCaseSerializer):
    stores = StoreSummarySerializer(many=True)


class RefreshRequestSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField(max_length=2048)


class TokenPairSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    refresh_token = serializers.CharField()


class SignInResultSerializer(TokenPairSerializer):
    device_id = serializers.UUIDField()
    store_id = serializers.UUIDField(allow_null=True)


class DeviceSerializer(RecordSerializer):
    class Meta:
        model = Device
        fields = ["id", "name"]


class SignedInDeviceSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    user_id = serializers.UUIDField(help_text="The account that signed it in.")
    created_at = TimestampField()
    last_synced_at = TimestampField(allow_null=True, help_text="Up to 30 seconds behind.")
