import socket

import pytest
from django.core.cache import cache
from kombu.exceptions import OperationalError
from rest_framework.throttling import SimpleRateThrottle

from core.errors import handle_exception
from tests.builders import generate_id
from tests.clients import refresh_tokens, sign_in

PHOTO_PATH = f"/photos/{generate_id()}.jpg"


@pytest.fixture
def low_rates(monkeypatch):
    for scope in ("device", "public", "sign_in"):
        monkeypatch.setitem(SimpleRateThrottle.THROTTLE_RATES, scope, "2/minute")


@pytest.fixture
def redis_outage(settings):
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        location = f"redis://127.0.0.1:{unlistening_socket.getsockname()[1]}"
        settings.CACHES = {
            "default": {"BACKEND": "core.redis_backends.FailoverCache", "LOCATION": location}
        }
        yield


def send_three_requests(client, path, **options):
    return [client.get(path, **options) for _ in range(3)]


def test_device_over_its_rate_is_told_to_wait(low_rates, device_client):
    _, allowed, refused = send_three_requests(device_client, "/sync")

    assert (allowed.status_code, refused.status_code, refused["Retry-After"]) == (200, 429, "60")
    assert refused.json()["message"] == "Too many requests. Wait a minute and try again."


def test_device_over_its_rate_does_not_block_another(
    low_rates, device_client, second_device_client
):
    send_three_requests(device_client, "/sync")

    assert second_device_client.get("/sync").status_code == 200


@pytest.mark.parametrize(
    "path",
    [
        "/admin/login/",
        "/auth/refresh",
        "/exports/download",
        "/health",
        "/payments/webhook",
        f"/track/{'a' * 32}",
        pytest.param(PHOTO_PATH, id="photo"),
    ],
)
def test_route_without_a_token_is_limited_per_address(low_rates, db, client, path):
    responses = [*send_three_requests(client, path), client.get(path, REMOTE_ADDR="192.0.2.1")]

    assert [response.status_code == 429 for response in responses] == [False, False, True, False]


def test_loading_photos_does_not_block_token_refresh(low_rates, client, device_client):
    send_three_requests(client, PHOTO_PATH)

    assert refresh_tokens(device_client.tokens["refresh_token"]).status_code == 200


def test_sign_in_stays_limited_without_redis(low_rates, redis_outage, new_account):
    statuses = [sign_in(new_account.email, "wrong").status_code for _ in range(3)]

    assert statuses == [401, 401, 429]


def test_counter_restarts_after_a_failover(redis_outage):
    assert cache.incr("added-before-the-outage") == 1


def test_task_that_cannot_be_queued_is_no_server_error():
    response = handle_exception(OperationalError("Connection refused"), {})

    assert (response.status_code, response.data["code"]) == (424, "task_queue_unavailable")
