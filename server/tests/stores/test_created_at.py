from importlib import import_module

from django.apps import apps

from stores.models import Store
from tests.builders import EARLIER_TIMESTAMP, TIMESTAMP
from tests.clients import pull_page, pull_records, save_record


def test_device_receives_the_creation_time_but_cannot_change_it(device_client):
    Store.objects.update(created_at=TIMESTAMP)
    [store] = pull_records(device_client, "store")

    saved = save_record(device_client, "store", store | {"createdAt": EARLIER_TIMESTAMP})

    assert (store["createdAt"], saved["createdAt"]) == (TIMESTAMP, TIMESTAMP)


def test_upgrade_sends_the_store_to_a_device_that_already_has_it(device_client):
    Store.objects.update(created_at=TIMESTAMP)
    cursor = pull_page(device_client)["cursor"]

    import_module("stores.migrations.0004_resend_store_records").resend_store_records(apps, None)

    [store] = pull_records(device_client, "store", since=cursor)
    assert store["createdAt"] == TIMESTAMP
