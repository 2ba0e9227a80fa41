"""The API's single error shape: {code, message}."""

from typing import Any

from django.core.exceptions import RequestDataTooBig
from inflection import humanize, underscore
from kombu.exceptions import OperationalError as BrokerError
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

MAX_MESSAGE_LENGTH = 300


class ConflictError(exceptions.APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"


class PayloadTooLargeError(exceptions.APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "payload_too_large"
    default_detail = "This is too large to send. The limit is 5 MB."


class TaskQueueError(exceptions.APIException):
    # Not a 5xx, which would tell the device that the whole server is unreachable.
    status_code = status.HTTP_424_FAILED_DEPENDENCY
    default_code = "task_queue_unavailable"
    default_detail = "The server can’t do this right now. Try again in a few minutes."


def format_error_detail(detail: Any, field_name: str | None = None) -> str:
    """Return the first message in `detail`, prefixed with the label of its innermost field."""
    if isinstance(detail, dict):
        key, nested_detail = next(iter(detail.items()))
        is_field = isinstance(key, str) and key not in (api_settings.NON_FIELD_ERRORS_KEY, "detail")
        return format_error_detail(nested_detail, key if is_field else field_name)
    if isinstance(detail, list):
        return format_error_detail(next(entry for entry in detail if entry), field_name)
    message = f"{humanize(underscore(field_name))}: {detail}" if field_name else str(detail)
    # A message may quote its input, whose NUL characters and lone surrogates can be neither
    # stored in PostgreSQL nor encoded in a response.
    return "".join(filter(str.isprintable, message[:MAX_MESSAGE_LENGTH]))


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, RequestDataTooBig):
        exception = PayloadTooLargeError()
    if isinstance(exception, BrokerError):
        exception = TaskQueueError()
    # A deeply nested body overflows the stack in the parser or in any later step that prints it.
    if isinstance(exception, RecursionError):
        exception = exceptions.ParseError("The request body is nested too deeply.")
    response = exception_handler(exception, context)
    if response is not None:
        response.data = {
            "code": getattr(exception, "default_code", "error"),
            "message": format_error_detail(response.data),
        }
    return response
