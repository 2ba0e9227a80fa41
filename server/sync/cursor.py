import re
from dataclasses import astuple, dataclass

from rest_framework.exceptions import ParseError

CURSOR_PATTERN = re.compile(r"(\d{1,18})\.(\d{1,18})\.(\d{1,10})", re.ASCII)


class InvalidCursorError(ParseError):
    default_code = "invalid_cursor"
    default_detail = "The since parameter is not a cursor that this server issued."


@dataclass(frozen=True)
class Cursor:
    """A device's position in its store's revisions. Clients treat the encoded form as opaque."""

    # The last revision that the device has received.
    revision: int
    # The store's revision when the first pull began. Up to it, only the working set is sent.
    snapshot_revision: int
    # The start of that working set's time window, in seconds since the Unix epoch.
    window_start_seconds: int


def encode_cursor(cursor: Cursor) -> str:
    return ".".join(map(str, astuple(cursor)))


def decode_cursor(encoded_cursor: str) -> Cursor:
    match = CURSOR_PATTERN.fullmatch(encoded_cursor)
    if match is None:
        raise InvalidCursorError
    return Cursor(*map(int, match.groups()))
