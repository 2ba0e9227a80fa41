from datetime import timedelta
from unittest.mock import patch

import pytest
from channels.db import database_sync_to_async
from channels.layers import InMemoryChannelLayer, get_channel_layer
from channels.testing import WebsocketCommunicator
from rest_framework_simplejwt.tokens import AccessToken

from config.asgi import application
from tests.builders import build_paid_order
from tests.clients import push_record, sign_in
from tests.concurrency import TIMEOUT_SECONDS

pytestmark = pytest.mark.django_db(transaction=True)

PULL_NOTICE = {"type": "websocket.send", "text": "pull"}
UNAUTHORIZED_CLOSE = {"type": "websocket.close", "code": 4401}


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/sync/socket")
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


async def authenticate_socket(socket, token):
    """Connect, send `token` and return the server's first message."""
    await socket.connect(TIMEOUT_SECONDS)
    await socket.send_input({"type": "websocket.receive", "text": token})
    return await socket.receive_output(TIMEOUT_SECONDS)


@database_sync_to_async
def push_sale(client, **overrides):
    push_record(client, "order", build_paid_order(**overrides))


async def test_authenticated_socket_is_told_to_pull(socket, device_client):
    assert await authenticate_socket(socket, device_client.tokens["token"]) == PULL_NOTICE


async def test_push_notifies_another_device(socket, device_client, second_device_client):
    await authenticate_socket(socket, second_device_client.tokens["token"])

    await push_sale(device_client)

    assert await socket.receive_output(TIMEOUT_SECONDS) == PULL_NOTICE


async def test_push_does_not_notify_another_store(socket, device_client, other_store_client):
    await authenticate_socket(socket, other_store_client.tokens["token"])

    await push_sale(device_client)

    assert await socket.receive_nothing()


async def test_rejected_push_sends_no_notice(socket, device_client):
    await authenticate_socket(socket, device_client.tokens["token"])

    await push_sale(device_client, totalCents=1)

    assert await socket.receive_nothing()


async def test_unauthenticated_socket_gets_no_notice(socket, device_client):
    await socket.connect(TIMEOUT_SECONDS)

    await push_sale(device_client)

    assert await socket.receive_nothing()


async def test_second_token_is_ignored(socket, device_client, other_store_client):
    await authenticate_socket(socket, device_client.tokens["token"])

    await socket.send_to(other_store_client.tokens["token"])
    await push_sale(other_store_client)

    assert await socket.receive_nothing()


@pytest.mark.parametrize("token", ["", "undefined", "\x00", "🥯"])
async def test_malformed_token_closes_the_socket(socket, token):
    assert await authenticate_socket(socket, token) == UNAUTHORIZED_CLOSE


async def test_binary_message_closes_the_socket(socket):
    await socket.connect(TIMEOUT_SECONDS)

    await socket.send_to(bytes_data=b"token")

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_refresh_token_closes_the_socket(socket, device_client):
    token = device_client.tokens["refresh_token"]

    assert await authenticate_socket(socket, token) == UNAUTHORIZED_CLOSE


async def test_revoked_device_cannot_subscribe(socket, device_client):
    await database_sync_to_async(device_client.post)("/auth/sign-out")

    assert await authenticate_socket(socket, device_client.tokens["token"]) == UNAUTHORIZED_CLOSE


async def test_device_without_a_store_cannot_subscribe(socket, new_account):
    response = await database_sync_to_async(sign_in)(new_account.email)

    assert await authenticate_socket(socket, response.json()["token"]) == UNAUTHORIZED_CLOSE


async def test_socket_closes_after_the_authentication_timeout(socket, monkeypatch):
    monkeypatch.setattr("sync.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    await socket.connect(TIMEOUT_SECONDS)

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_socket_closes_after_one_token_lifetime(socket, device_client, monkeypatch):
    monkeypatch.setattr(AccessToken, "lifetime", timedelta(0))

    assert await authenticate_socket(socket, device_client.tokens["token"]) == PULL_NOTICE

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_disconnect_ends_the_subscription(socket, device_client, store):
    await authenticate_socket(socket, device_client.tokens["token"])
    assert f"store.{store.id}" in get_channel_layer().groups

    await socket.disconnect(timeout=TIMEOUT_SECONDS)

    assert f"store.{store.id}" not in get_channel_layer().groups


def test_channel_layer_outage_does_not_fail_a_push(device_client):
    with patch.object(InMemoryChannelLayer, "group_send", side_effect=ConnectionError) as send:
        result = push_record(device_client, "order", build_paid_order())

    assert (send.call_count, result["outcome"]) == (1, "applied")
