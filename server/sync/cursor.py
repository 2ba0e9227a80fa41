"""The sync cursor and its wire format, which clients treat as opaque."""

import re
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.core.signing import BadSignature, Signer
from rest_framework.exceptions import ParseError

# Release 0.1.0 issued cursors without the signed suffix, and devices have stored them.
CURSOR_PATTERN = re.compile(r"(\d{1,18})-(\d{1,18})\.(\d{1,18})\.(\d{1,10})(?:_[\w:-]+)?", re.ASCII)


class InvalidCursorError(ParseError):
    default_code = "invalid_cursor"
    default_detail = "The since parameter is not a cursor that this server issued."


@dataclass(frozen=True)
class Cursor:
    """A device's position in its store's revisions."""

    # The last revision that the device has received.
    revision: int
    # The store's revision when the first pull began. Up to it, only the working set is sent.
    snapshot_revision: int = 0
    # The start of that working set's time window, in seconds since the Unix epoch.
    window_start_seconds: int = 0

    def check_revision(self, head_revision: int) -> None:
        """Raise InvalidCursorError if the cursor is ahead of the store's counter."""
        if max(self.revision, self.snapshot_revision) > head_revision:
            raise InvalidCursorError


@dataclass(frozen=True)
class Recipient:
    """The device that a cursor was issued to, and its `last_synced_at` at that time."""

    device_id: UUID
    synced_at_seconds: int

    def is_recorded(self, last_synced_at: datetime | None) -> bool:
        return last_synced_at is not None and last_synced_at.timestamp() >= self.synced_at_seconds


@dataclass(frozen=True)
class IssuedCursor:
    cursor: Cursor
    epoch: int
    # None if the signature is missing or invalid.
    recipient: Recipient | None


def encode_cursor(cursor: Cursor, *, store_id: UUID, epoch: int, recipient: Recipient) -> str:
    return _get_signer(store_id).sign(
        f"{epoch}-{cursor.revision}.{cursor.snapshot_revision}.{cursor.window_start_seconds}"
        f"_{recipient.device_id.hex}_{recipient.synced_at_seconds}"
    )


def decode_cursor(encoded_cursor: str, *, store_id: UUID) -> IssuedCursor:
    match = CURSOR_PATTERN.fullmatch(encoded_cursor)
    if match is None:
        raise InvalidCursorError
    epoch, *position = map(int, match.groups())
    return IssuedCursor(Cursor(*position), epoch, _read_recipient(encoded_cursor, store_id))


def _read_recipient(encoded_cursor: str, store_id: UUID) -> Recipient | None:
    try:
        _, device_id, synced_at_seconds = _get_signer(store_id).unsign(encoded_cursor).split("_")
    except BadSignature:
        return None
    return Recipient(UUID(device_id), int(synced_at_seconds))


def _get_signer(store_id: UUID) -> Signer:
    return Signer(salt=f"sync.cursor.{store_id}")
