"""What only real server processes show."""

import json
import socket

import pytest
from django.conf import settings
from django.contrib.auth.hashers import PBKDF2PasswordHasher
from websockets.sync.client import connect

from tests.builders import build_change, build_paid_order
from tests.factories import PASSWORD
from tests.processes import TIMEOUT_SECONDS, run_api_process

pytestmark = pytest.mark.django_db(transaction=True)


def push_sale(api, token):
    body = {"changes": [build_change("order", build_paid_order())]}
    return api.post("/sync", json=body, headers={"Authorization": f"Bearer {token}"})


@pytest.mark.skipif(not settings.REDIS_URL, reason="REDIS_URL is not set")
def test_push_to_one_process_reaches_a_socket_on_another(device_client, second_device_client):
    with run_api_process() as push_api, run_api_process() as socket_api:
        socket_url = socket_api.base_url.copy_with(scheme="ws", path="/sync/socket")
        with connect(str(socket_url), open_timeout=TIMEOUT_SECONDS, proxy=None) as websocket:
            websocket.send(second_device_client.tokens["token"])
            # The first message confirms the subscription.
            websocket.recv(TIMEOUT_SECONDS)

            push_sale(push_api, device_client.tokens["token"])

            [confirmed] = json.loads(websocket.recv(TIMEOUT_SECONDS))["records"]

    assert (confirmed["type"], confirmed["record"]["number"]) == ("order", 1)


@pytest.fixture(params=["refuses connections", "never answers"])
def failing_redis_url(request):
    with socket.socket() as redis_socket:
        redis_socket.bind(("127.0.0.1", 0))
        if request.param == "never answers":
            redis_socket.listen()
        yield f"redis://127.0.0.1:{redis_socket.getsockname()[1]}"


def test_sign_in_and_sync_work_without_redis(failing_redis_url, manager):
    credentials = {"email": manager.auth_user.email, "password": PASSWORD}
    # The production settings do not know the tests' password hasher.
    manager.auth_user.password = PBKDF2PasswordHasher().encode(PASSWORD, "salt", iterations=1)
    manager.auth_user.save()

    with run_api_process(REDIS_URL=failing_redis_url) as api:
        token = api.post("/auth/sign-in", json=credentials).json()["token"]
        push = push_sale(api, token)
        pull = api.get("/sync", headers={"Authorization": f"Bearer {token}"})

    assert push.json()["results"][0]["confirmed"]["record"]["number"] == 1
    assert "order" in [entry["type"] for entry in pull.json()["records"]]
