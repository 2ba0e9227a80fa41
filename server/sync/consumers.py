import asyncio
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.tokens import AccessToken

from accounts.tokens import authenticate_token
from sync.revisions import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401
PULL_MESSAGE = "pull"


class SyncConsumer(AsyncWebsocketConsumer):
    """Tells a device when to pull. It carries no record data.

    The client's first message is its access token. The socket closes after one token lifetime,
    so a revoked device does not stay subscribed and the group membership never expires.
    """

    group_name: str | None = None
    close_task: asyncio.Task[None]

    async def connect(self) -> None:
        self.close_task = asyncio.create_task(self._close_after(AUTHENTICATION_TIMEOUT_SECONDS))
        await self.accept()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.group_name:
            return
        self.group_name = await _authorize_group(text_data or "")
        if self.group_name is None:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        self.close_task.cancel()
        self.close_task = asyncio.create_task(
            self._close_after(AccessToken.lifetime.total_seconds())
        )
        await self.channel_layer.group_add(self.group_name, self.channel_name)
        # Covers changes committed between the device's last pull and the subscription.
        await self.send(PULL_MESSAGE)

    async def disconnect(self, code: int) -> None:
        self.close_task.cancel()
        if self.group_name:
            await self.channel_layer.group_discard(self.group_name, self.channel_name)

    async def send_change_notice(self, event: dict[str, Any]) -> None:
        await self.send(PULL_MESSAGE)

    async def _close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(UNAUTHORIZED_CLOSE_CODE)


@database_sync_to_async
def _authorize_group(encoded_token: str) -> str | None:
    """Return the group of the token's store, or None if the token gives access to none."""
    try:
        device = authenticate_token(encoded_token, AccessToken)
    except AuthenticationFailed:
        return None
    return get_group_name(device.store_id) if device.store_id else None
