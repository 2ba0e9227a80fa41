import pytest

from orders.models import Order
from tests.builders import build_change, build_paid_order
from tests.clients import post_json, pull_page
from tests.recovery.actions import start_epoch


def test_pull_from_an_earlier_epoch_is_refused(device_client):
    cursor = pull_page(device_client)["cursor"]
    start_epoch()

    response = device_client.get("/sync", {"since": cursor})

    assert (response.status_code, response.json()["code"]) == (400, "invalid_cursor")


@pytest.mark.parametrize("path", ["/sync", "/sync/restore"])
def test_push_from_an_earlier_epoch_saves_nothing(device_client, path):
    cursor = pull_page(device_client)["cursor"]
    start_epoch()

    changes = [build_change("order", build_paid_order())]
    response = post_json(device_client, f"{path}?since={cursor}", {"changes": changes})

    assert (response.json()["code"], Order.objects.count()) == ("invalid_cursor", 0)


def test_cursor_of_the_new_epoch_is_accepted(device_client):
    start_epoch()

    assert pull_page(device_client, since=pull_page(device_client)["cursor"])["records"] == []
