import pytest


@pytest.mark.parametrize("path", ["/health", "/sync", "/unknown"])
def test_every_response_carries_the_server_time(client, db, set_server_time, path):
    set_server_time("2026-01-16T08:00:00.123456-05:00")

    assert client.get(path)["Server-Time"] == "2026-01-16T13:00:00.123Z"
