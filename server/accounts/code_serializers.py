"""The requests and responses of invitations and password resets."""

from rest_framework import serializers

from accounts.serializers import PasswordSerializer
from core.fields import TimestampField
from core.serializers import CamelCaseSerializer
from stores.models import PIN_HASH_PATTERN


class AddressSerializer(CamelCaseSerializer):
    email = serializers.EmailField(max_length=254)

    def validate_email(self, email: str) -> str:
        return email.lower()


class MailedCodeSerializer(AddressSerializer):
    code = serializers.CharField(max_length=64)


class PasswordResetSerializer(MailedCodeSerializer, PasswordSerializer):
    signs_out_devices = serializers.BooleanField(default=False)


class InvitationAcceptanceSerializer(MailedCodeSerializer, PasswordSerializer):
    pin_hash = serializers.RegexField(PIN_HASH_PATTERN, required=False)


class InvitationPreviewSerializer(CamelCaseSerializer):
    store_id = serializers.UUIDField(allow_null=True, help_text="Null for a new franchisee.")
    store_name = serializers.CharField(allow_null=True)
    has_account = serializers.BooleanField()
    needs_pin = serializers.BooleanField()


class InviteeSerializer(AddressSerializer):
    display_name = serializers.CharField(max_length=60)
    staff_member_id = serializers.UUIDField(
        allow_null=True, help_text="An existing manager, or null for someone new."
    )


class InvitationRequestSerializer(InviteeSerializer):
    invited_by_id = serializers.UUIDField()


class InvitationSerializer(InviteeSerializer):
    id = serializers.UUIDField()
    sent_at = TimestampField()
    expires_at = TimestampField()
    is_redeemable = serializers.BooleanField(
        help_text="False once it has expired or has had too many wrong codes."
    )
