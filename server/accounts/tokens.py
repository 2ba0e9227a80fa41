from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from accounts.models import Device
from accounts.selectors import find_active_device

DEVICE_CLAIM = "device_id"


def issue_tokens(device: Device) -> dict[str, str]:
    """Return a new token pair. Earlier pairs stay valid, so a lost response signs nobody out."""
    refresh_token = RefreshToken()
    refresh_token[DEVICE_CLAIM] = str(device.id)
    return {"token": str(refresh_token.access_token), "refresh_token": str(refresh_token)}


def get_active_device(device_id: str) -> Device:
    """Return the device, or raise AuthenticationFailed if it or its account has lost access."""
    device = find_active_device(device_id)
    if device is None:
        raise AuthenticationFailed("This device has been signed out. Sign in again.")
    return device


def decode_token(encoded_token: str, token_class: type[Token]) -> Token:
    try:
        return token_class(encoded_token)  # type: ignore[arg-type]  # simplejwt mistypes it.
    except TokenError as error:
        raise AuthenticationFailed("Your sign-in has expired. Sign in again.") from error


def authenticate_token(encoded_token: str, token_class: type[Token]) -> Device:
    return get_active_device(decode_token(encoded_token, token_class)[DEVICE_CLAIM])
