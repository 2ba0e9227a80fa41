"""A grant proves for a few minutes that the account's password was entered on one device."""

from datetime import timedelta

from django.core.signing import BadSignature, TimestampSigner
from rest_framework.exceptions import PermissionDenied

from accounts.models import Device
from accounts.passwords import confirm_password

GRANT_LIFETIME = timedelta(minutes=15)


class PasswordRequiredError(PermissionDenied):
    default_code = "password_required"
    default_detail = "Enter your password again."


def issue_grant(*, device: Device, password: str) -> str:
    confirm_password(user=device.user, password=password)
    return _build_signer(device).sign("account")


def verify_grant(*, device: Device, grant: str) -> None:
    try:
        _build_signer(device).unsign(grant, max_age=GRANT_LIFETIME)
    except BadSignature as error:
        raise PasswordRequiredError from error


def _build_signer(device: Device) -> TimestampSigner:
    """The salt binds a grant to `device` and to its account's current password."""
    return TimestampSigner(salt=f"grant:{device.id}:{device.user.get_session_auth_hash()}")
