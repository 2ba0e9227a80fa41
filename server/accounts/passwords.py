from django.contrib.auth import authenticate
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from rest_framework import status
from rest_framework.exceptions import APIException, PermissionDenied

from accounts.models import User
from accounts.throttling import PASSWORD_LIMIT


class WrongPasswordError(PermissionDenied):
    """A 403, because a device takes a 401 for the end of its session."""

    default_code = "wrong_password"
    default_detail = "That password is not right."


class WeakPasswordError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "weak_password"


def authenticate_account(*, email: str, password: str) -> User | None:
    """The API's only password check, so that all routes share one limit per address."""
    PASSWORD_LIMIT.count_attempt(email)
    user = authenticate(username=email, password=password)
    if user:
        PASSWORD_LIMIT.clear_attempts(email)
    return user


def confirm_password(*, user: User, password: str) -> None:
    if authenticate_account(email=user.email, password=password) is None:
        raise WrongPasswordError


def validate_new_password(password: str) -> None:
    try:
        validate_password(password)
    except ValidationError as error:
        raise WeakPasswordError(error.messages[0]) from error
