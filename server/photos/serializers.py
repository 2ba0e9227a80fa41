from base64 import b64decode

from rest_framework import serializers

from core.serializers import CamelCaseSerializer


class PhotoUploadSerializer(CamelCaseSerializer):
    content = serializers.CharField(help_text="A JPEG, PNG or WebP file in Base64.")

    def validate_content(self, content: str) -> bytes:
        try:
            return b64decode(content)
        except ValueError as error:
            raise serializers.ValidationError("This is not valid Base64.") from error


class UploadedPhotoSerializer(CamelCaseSerializer):
    key = serializers.UUIDField(help_text="The value for a menu item's photoKey.")
