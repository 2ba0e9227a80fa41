import asyncio
import json
import time
from dataclasses import dataclass
from typing import Any

from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.tokens import AccessToken

from accounts.tokens import DEVICE_CLAIM, decode_token, get_active_device
from sync.notifications import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401
PULL_MESSAGE = "pull"


@dataclass(frozen=True)
class Subscription:
    group_name: str
    device_id: str
    # The token's expiry, in seconds since the Unix epoch.
    expires_at_seconds: float


class SyncConsumer(AsyncWebsocketConsumer):
    """Sends a device each push's page as JSON, and PULL_MESSAGE after any other change.

    The client's first message is its access token. The socket closes when that token expires, or
    in place of the first page after the device has lost access.
    """

    subscription: Subscription | None = None
    is_closed = False
    close_task: asyncio.Task[None]

    async def dispatch(self, message: Any) -> None:
        """Skip Channels' database cleanup, for which each message would wait on a shared thread."""
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        self.close_task = asyncio.create_task(self._close_after(AUTHENTICATION_TIMEOUT_SECONDS))
        await self.accept()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.subscription or self.is_closed:
            return
        self.subscription = await _authorize_subscription(text_data or "")
        if self.subscription is None:
            await self._close_as_unauthorized()
            return
        self.close_task.cancel()
        self.close_task = asyncio.create_task(
            self._close_after(self.subscription.expires_at_seconds - time.time())
        )
        await self.channel_layer.group_add(self.subscription.group_name, self.channel_name)
        # Covers changes committed between the device's last pull and the subscription.
        await self._send_unless_closed(PULL_MESSAGE)

    async def disconnect(self, code: int) -> None:
        self.close_task.cancel()
        if self.subscription:
            await self.channel_layer.group_discard(self.subscription.group_name, self.channel_name)

    async def send_change_notice(self, event: dict[str, Any]) -> None:
        await self._send_unless_closed(PULL_MESSAGE)

    async def send_page(self, event: dict[str, Any]) -> None:
        if self.subscription and (cursor := event["cursors"].get(self.subscription.device_id)):
            await self._send_unless_closed(_add_cursor(event["page"], cursor))
        else:
            await self._close_as_unauthorized()

    async def _send_unless_closed(self, message: str) -> None:
        """Events still arrive between closing and the client's disconnect."""
        if not self.is_closed:
            await self.send(message)

    async def _close_as_unauthorized(self) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(UNAUTHORIZED_CLOSE_CODE)

    async def _close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self._close_as_unauthorized()


def _add_cursor(page_json: str, cursor: str) -> str:
    """Append to the JSON object, so that the page is not encoded again for each socket."""
    return f'{page_json.removesuffix("}")}, "cursor": {json.dumps(cursor)}}}'


@database_sync_to_async
def _authorize_subscription(encoded_token: str) -> Subscription | None:
    """Return None if the token gives access to no store."""
    try:
        token = decode_token(encoded_token, AccessToken)
        device = get_active_device(token[DEVICE_CLAIM])
    except AuthenticationFailed:
        return None
    if device.store_id is None:
        return None
    return Subscription(get_group_name(device.store_id), str(device.id), token["exp"])
