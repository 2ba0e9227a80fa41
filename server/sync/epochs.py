"""On the wire a cursor starts with its store's epoch, which changes after a restore from backup."""

from drf_spectacular.utils import OpenApiParameter
from rest_framework.request import Request

from accounts.authentication import get_store
from sync.cursor import InvalidCursorError

SINCE_PARAMETER = OpenApiParameter(
    "since", description="The device's cursor. One from before a restore is refused."
)


def add_epoch(request: Request, encoded_cursor: str) -> str:
    return _get_prefix(request) + encoded_cursor


def remove_epoch(request: Request, wire_cursor: str) -> str:
    """Raise InvalidCursorError if `wire_cursor` was issued in another epoch."""
    prefix = _get_prefix(request)
    if not wire_cursor.startswith(prefix):
        raise InvalidCursorError
    return wire_cursor.removeprefix(prefix)


def check_epoch(request: Request) -> None:
    """Refuse a push whose changes may build on records that the server has lost."""
    if wire_cursor := request.query_params.get("since"):
        remove_epoch(request, wire_cursor)


def _get_prefix(request: Request) -> str:
    return f"{get_store(request).sync_epoch}-"
