from rest_framework import serializers

from accounts.models import Device
from core.fields import TimestampField
from core.serializers import CamelCaseSerializer, RecordSerializer


class CredentialsSerializer(CamelCaseSerializer):
    email = serializers.CharField(max_length=254)
    password = serializers.CharField(max_length=256, trim_whitespace=False)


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
