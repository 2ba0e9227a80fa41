"""Sends events through the channel layer to a store's sockets. SyncConsumer handles them."""

import asyncio
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers

# A Redis that hangs must not delay the response to a push.
SEND_TIMEOUT_SECONDS = 1


def get_group_name(store_id: UUID) -> str:
    return f"store.{store_id}"


def send_change_notice(store_id: UUID) -> None:
    """Tell the store's devices to pull."""
    _send_event(store_id, {"type": "send.change.notice"})


def send_page(store_id: UUID, *, page_json: str, cursors_by_device_id: dict[str, str]) -> None:
    """Send a page to each of the listed devices, and close the sockets of all others."""
    _send_event(store_id, {"type": "send.page", "page": page_json, "cursors": cursors_by_device_id})


@async_to_sync
async def _send_event(store_id: UUID, event: dict[str, Any]) -> None:
    async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
        await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(get_group_name(store_id), event)
