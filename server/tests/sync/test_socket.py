import json
from unittest.mock import ANY, patch

import pytest
from channels.db import database_sync_to_async
from channels.layers import InMemoryChannelLayer, get_channel_layer
from channels.testing import WebsocketCommunicator
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import User
from config.asgi import application
from tests.builders import build_category, build_change, build_paid_order, build_staff_member
from tests.clients import DeviceClient, pull_page, push_changes, push_record, sign_in
from tests.concurrency import TIMEOUT_SECONDS
from tests.factories import StaffMemberFactory, UserFactory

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


async def receive_page(socket):
    return json.loads(await socket.receive_from(TIMEOUT_SECONDS))


@database_sync_to_async
def push_orders(client, orders):
    push_changes(client, [build_change("order", order) for order in orders])


async def push_sale(client, **overrides):
    await push_orders(client, [build_paid_order(**overrides)])


async def test_authenticated_socket_is_told_to_pull(socket, device_client):
    assert await authenticate_socket(socket, device_client.tokens["token"]) == PULL_NOTICE


async def test_push_sends_another_device_the_page_that_it_would_pull(
    socket, device_client, second_device_client
):
    pull = database_sync_to_async(pull_page)
    cursor = (await pull(second_device_client))["cursor"]
    await authenticate_socket(socket, second_device_client.tokens["token"])

    await push_sale(device_client)

    expected_page = await pull(second_device_client, since=cursor)
    assert await receive_page(socket) == expected_page | {"cursor": ANY}


async def test_pull_continues_from_the_cursor_of_a_page(socket, device_client):
    pull = database_sync_to_async(pull_page)
    await pull(device_client)
    await authenticate_socket(socket, device_client.tokens["token"])
    await push_sale(device_client)
    await push_sale(device_client)

    page = await pull(device_client, since=(await receive_page(socket))["cursor"])

    assert [confirmed["record"]["number"] for confirmed in page["records"]] == [2]


async def test_page_holds_each_saved_record_once(socket, device_client):
    saved = build_paid_order(customerName="Saved")
    conflicting = build_paid_order(customerName="Conflicting", lines=saved["lines"])
    await authenticate_socket(socket, device_client.tokens["token"])

    await push_orders(device_client, [saved, saved, conflicting])

    page = await receive_page(socket)
    assert [confirmed["record"]["customerName"] for confirmed in page["records"]] == ["Saved"]


async def test_push_over_64_kb_sends_a_notice(socket, device_client):
    await authenticate_socket(socket, device_client.tokens["token"])

    await push_orders(device_client, [build_paid_order() for _ in range(50)])

    assert await socket.receive_output(TIMEOUT_SECONDS) == PULL_NOTICE


async def test_push_of_51_small_records_sends_a_notice(socket, device_client):
    await authenticate_socket(socket, device_client.tokens["token"])
    changes = [
        build_change("category", build_category(), staffId=device_client.staff_id)
        for _ in range(51)
    ]

    await database_sync_to_async(push_changes)(device_client, changes)

    assert await socket.receive_output(TIMEOUT_SECONDS) == PULL_NOTICE


async def test_change_without_a_push_sends_a_notice(socket, device_client, manager):
    await authenticate_socket(socket, device_client.tokens["token"])

    await database_sync_to_async(sign_in)(manager.auth_user.email)

    assert await socket.receive_output(TIMEOUT_SECONDS) == PULL_NOTICE


@pytest.fixture
def second_account_client(store):
    return DeviceClient(StaffMemberFactory(store=store, auth_user=UserFactory()))


async def test_revoked_device_gets_no_page(socket, device_client, second_device_client):
    await authenticate_socket(socket, second_device_client.tokens["token"])
    revocation_path = f"/devices/{second_device_client.device.id}/revoke"
    await database_sync_to_async(device_client.post)(revocation_path)

    await push_sale(device_client)

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_deactivated_account_gets_no_page(socket, device_client, second_account_client):
    await authenticate_socket(socket, second_account_client.tokens["token"])
    await User.objects.filter(id=second_account_client.device.user_id).aupdate(is_active=False)

    await push_sale(device_client)

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_staff_member_gets_no_page_of_the_push_that_deactivates_them(
    socket, device_client, second_account_client
):
    await authenticate_socket(socket, second_account_client.tokens["token"])
    record = build_staff_member(id=second_account_client.staff_id, active=False)

    await database_sync_to_async(push_record)(device_client, "staffMember", record)

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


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


async def test_socket_closes_when_its_token_expires_and_gets_no_later_page(socket, device_client):
    token = device_client.tokens["token"]
    with patch("sync.consumers.time") as consumer_time:
        consumer_time.time.return_value = AccessToken(token)["exp"]
        await authenticate_socket(socket, token)
    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE

    await push_sale(device_client)

    assert await socket.receive_nothing()


async def test_disconnect_ends_the_subscription(socket, device_client, store):
    await authenticate_socket(socket, device_client.tokens["token"])
    assert f"store.{store.id}" in get_channel_layer().groups

    await socket.disconnect(timeout=TIMEOUT_SECONDS)

    assert f"store.{store.id}" not in get_channel_layer().groups


def test_channel_layer_outage_does_not_fail_a_push(device_client):
    with patch.object(InMemoryChannelLayer, "group_send", side_effect=ConnectionError) as send:
        result = push_record(device_client, "order", build_paid_order())

    assert (send.call_count, result["outcome"]) == (1, "applied")
