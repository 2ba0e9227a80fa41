import pytest
from django.core.management import call_command

from tests.builders import build_completed_order
from tests.clients import pull_page

# The last migration that release 0.1.0 had, for each app that has gained one since.
RELEASED_MIGRATIONS = {
    "accounts": "0004",
    "orders": "0006",
    "shifts": "0002",
    "stores": "0003",
    "sync": "0002",
}


def pull_records_by_id(client):
    return {entry["record"]["id"]: entry["record"] for entry in pull_page(client)["records"]}


@pytest.mark.django_db(transaction=True)
def test_released_database_keeps_its_records(device_client, menu_item, save_order, set_server_time):
    order = build_completed_order()
    set_server_time(order["createdAt"])
    save_order(order)
    expected_records = pull_records_by_id(device_client)
    for app_label, migration_name in RELEASED_MIGRATIONS.items():
        call_command("migrate", app_label, migration_name, verbosity=0)

    call_command("migrate", verbosity=0)

    assert {order["id"], menu_item["id"]} <= expected_records.keys()
    assert pull_records_by_id(device_client) == expected_records
