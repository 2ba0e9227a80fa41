from datetime import timedelta

from django.utils import timezone

from catalog.models import MenuItem
from photos.models import Photo
from tests.clients import save_record
from tests.photos.actions import fetch_photo, upload_photo


def attach_photo(client, item, key):
    return save_record(client, "menuItem", item | {"photoKey": key, "priceCents": 999})


def test_store_attaches_its_own_photo(device_client, menu_item):
    key = upload_photo(device_client)

    assert attach_photo(device_client, menu_item, key)["photoKey"] == key


def test_photo_of_another_store_is_not_attached(device_client, other_store_client, menu_item):
    saved_item = attach_photo(device_client, menu_item, upload_photo(other_store_client))

    assert (saved_item["photoKey"], saved_item["priceCents"]) == (None, 999)


def test_photo_cannot_be_read_by_row_id(device_client, other_store_client):
    upload_photo(other_store_client)

    assert device_client.get(f"/photos/{Photo.objects.get().id}.jpg").status_code == 404


def test_copied_item_keeps_its_photo_when_edited(device_client, other_store_client, menu_item):
    key = upload_photo(other_store_client)
    MenuItem.objects.update(photo_key=key)

    assert attach_photo(device_client, menu_item, key)["photoKey"] == key


def test_upload_deletes_only_expired_photos_that_no_store_uses(other_store_client, menu_item):
    unused_key, copied_key = upload_photo(other_store_client), upload_photo(other_store_client)
    MenuItem.objects.update(photo_key=copied_key)
    Photo.objects.update(created_at=timezone.now() - timedelta(days=31))

    recent_key = upload_photo(other_store_client)

    assert fetch_photo(unused_key).status_code == 404
    assert fetch_photo(copied_key).status_code == 200
    assert fetch_photo(recent_key).status_code == 200
