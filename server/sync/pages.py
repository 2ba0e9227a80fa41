"""The unit in which devices receive records, by a pull or over the socket."""

from dataclasses import dataclass
from typing import Any

from sync.cursor import Cursor


@dataclass(frozen=True)
class Page:
    """The records that changed after `start_revision`, up to `cursor`."""

    # Confirmed records, in wire format.
    records: list[dict[str, Any]]
    start_revision: int
    cursor: Cursor
    has_more: bool = False
    remaining_count: int = 0


def serialize_page(page: Page, *, epoch: int) -> dict[str, Any]:
    """Return the wire format, except for the cursor, which differs for each device."""
    return {
        "records": page.records,
        "startCheckpoint": f"{epoch}-{page.start_revision}",
        "endCheckpoint": f"{epoch}-{page.cursor.revision}",
        "hasMore": page.has_more,
        "remainingCount": page.remaining_count,
    }
