"""A pull that is one revision behind is answered from `StoreRevision.last_pushed_record`."""

from uuid import UUID

import pytest
from django.core.management import call_command

from orders.services import update_order
from sync.models import StoreRevision
from tests.builders import build_change, build_paid_order
from tests.clients import pull_page, pull_records, push_changes


@pytest.fixture
def rename_on_server(store):
    """A function that changes an order without a push, as an online payment does."""
    return lambda order, name: update_order(
        store_id=store.id,
        order_id=UUID(order["id"]),
        update=lambda stored: stored | {"customer_name": name},
    )


def pull_customer_names(client, cursor):
    return [order["customerName"] for order in pull_records(client, "order", since=cursor)]


def test_page_equals_the_one_loaded_from_the_tables(device_client, save_order):
    cursor = pull_page(device_client)["cursor"]
    save_order(build_paid_order())

    page = pull_page(device_client, since=cursor)
    StoreRevision.objects.update(last_pushed_record=None)

    assert pull_page(device_client, since=cursor) == page


def test_pull_before_the_push_gets_a_later_server_change(
    device_client, save_order, rename_on_server
):
    cursor = pull_page(device_client)["cursor"]

    rename_on_server(save_order(build_paid_order(customerName="Pushed")), "Renamed")

    assert pull_customer_names(device_client, cursor) == ["Renamed"]


def test_pull_after_the_push_gets_a_later_server_change(
    device_client, save_order, rename_on_server
):
    order = save_order(build_paid_order(customerName="Pushed"))
    cursor = pull_page(device_client)["cursor"]

    rename_on_server(order, "Renamed")

    assert pull_customer_names(device_client, cursor) == ["Renamed"]


def test_change_that_fails_to_save_is_not_pulled(device_client):
    cursor = pull_page(device_client)["cursor"]
    saved = build_paid_order(customerName="Saved")
    conflicting = build_paid_order(customerName="Conflicting", lines=saved["lines"])

    push_changes(device_client, [build_change("order", saved), build_change("order", conflicting)])

    assert pull_customer_names(device_client, cursor) == ["Saved"]


def test_pull_after_a_deploy_has_the_new_wire_format(device_client, save_order):
    cursor = pull_page(device_client)["cursor"]
    save_order(build_paid_order(customerName="Pushed"))
    store_revision = StoreRevision.objects.get()
    del store_revision.last_pushed_record["record"]["customerName"]
    store_revision.save()

    call_command("migrate", verbosity=0)

    assert pull_customer_names(device_client, cursor) == ["Pushed"]
