import json
import re
from functools import partial
from uuid import uuid4

import pytest

from catalog.models import Category, MenuItem
from stores.models import StaffMember, Store
from tests.accounts.actions import fetch_grant, get_error
from tests.builders import (
    TIMESTAMP,
    build_category,
    build_discount_preset,
    build_menu_item,
    build_modifier_group,
    build_modifier_option,
    build_paid_order,
    build_store,
)
from tests.clients import DeviceClient, post_json, pull_page, pull_records, save_record
from tests.concurrency import run_concurrently
from tests.production_builders import build_recipe

MENU_TYPES = ["recipe", "category", "menuItem", "modifierGroup", "discountPreset"]
UUID_PATTERN = re.compile(r"[0-9a-f-]{36}")


def post_store(client, store, **overrides):
    body = {"grant": fetch_grant(client), "store": store, "copiesMenu": True}
    return post_json(client, "/account/stores", body | overrides)


def add_store(client, **overrides):
    """Return a client of the added store."""
    store_id = post_store(client, build_store(name="Smith Street"), **overrides).json()["storeId"]
    return DeviceClient(StaffMember.objects.get(store_id=store_id))


def pull_menu(client):
    return {record_type: pull_records(client, record_type) for record_type in MENU_TYPES}


def save_group(client, item):
    options = [build_modifier_option(stockItemId=item["id"]), build_modifier_option(name="Lox")]
    group = build_modifier_group(itemIds=[item["id"]], options=options)
    save_record(client, "modifierGroup", group)


@pytest.fixture
def source_menu(device_client, category):
    recipe = save_record(device_client, "recipe", build_recipe())
    item = build_menu_item(category, recipeId=recipe["id"], allergens=["sesame"], parLevel=48)
    save_group(device_client, save_record(device_client, "menuItem", item))
    save_record(device_client, "discountPreset", build_discount_preset())
    return pull_menu(device_client)


def test_account_manages_the_new_store_with_its_name_and_pin(device_client, manager, cashier):
    [member] = pull_records(add_store(device_client), "staffMember")

    assert (member["displayName"], member["pinHash"]) == (manager.display_name, manager.pin_hash)
    assert (member["role"], member["authUserId"]) == ("manager", str(manager.auth_user_id))


def test_copy_differs_from_the_source_in_its_ids_alone(device_client, source_menu):
    copy, source = json.dumps(pull_menu(add_store(device_client))), json.dumps(source_menu)

    assert UUID_PATTERN.sub("", copy) == UUID_PATTERN.sub("", source)
    assert set(UUID_PATTERN.findall(copy)).isdisjoint(UUID_PATTERN.findall(source))
    assert pull_menu(device_client) == source_menu


def test_copies_refer_to_each_other(device_client, source_menu):
    [recipe], [category], [item], [group], _ = pull_menu(add_store(device_client)).values()

    assert (item["recipeId"], item["categoryId"]) == (recipe["id"], category["id"])
    assert (group["itemIds"], group["options"][0]["stockItemId"]) == ([item["id"]], item["id"])


def test_copied_item_keeps_its_photo_through_an_edit(device_client, menu_item):
    photo_key = uuid4()
    MenuItem.objects.update(photo_key=photo_key)
    client = add_store(device_client)
    [item] = pull_records(client, "menuItem")

    assert save_record(client, "menuItem", item)["photoKey"] == str(photo_key)


def test_deleted_records_and_sales_are_not_copied(device_client):
    save_record(device_client, "category", build_category(deletedAt=TIMESTAMP))
    save_record(device_client, "order", build_paid_order())

    entries = pull_page(add_store(device_client))["records"]

    assert [entry["type"] for entry in entries] == ["store", "staffMember", "device"]


def test_copied_group_that_names_a_deleted_item_can_be_saved(device_client, category):
    item = save_record(device_client, "menuItem", build_menu_item(category, deletedAt=TIMESTAMP))
    save_group(device_client, item)
    client = add_store(device_client)
    [group] = pull_records(client, "modifierGroup")

    assert save_record(client, "modifierGroup", group) == group


def test_menu_is_copied_only_if_asked(device_client, source_menu):
    assert pull_records(add_store(device_client, copiesMenu=False), "menuItem") == []


def test_copy_of_200_items_takes_at_most_50_queries(
    device_client, menu_item, django_assert_max_num_queries
):
    row = MenuItem.objects.values().get()
    MenuItem.objects.bulk_create(MenuItem(**row | {"id": uuid4()}) for _ in range(199))

    with django_assert_max_num_queries(50):
        post_store(device_client, build_store())

    assert MenuItem.objects.count() == 400


@pytest.mark.django_db(transaction=True)
def test_repeated_request_adds_one_store(device_client, category):
    post_request = partial(post_store, device_client, build_store())

    responses = run_concurrently(post_request, post_request)

    assert [response.status_code for response in responses] == [201, 201]
    assert (Store.objects.count(), Category.objects.count()) == (2, 2)


def test_id_of_another_accounts_store_is_refused(device_client, other_store_client, category):
    response = post_store(device_client, build_store(id=other_store_client.device.store_id))

    assert response.status_code == 409
    assert pull_records(other_store_client, "category") == []


def test_demoted_account_cannot_add_a_store(device_client):
    StaffMember.objects.update(role="cashier")

    assert post_store(device_client, build_store()).status_code == 403
    assert Store.objects.count() == 1


def test_token_alone_adds_no_store(device_client):
    response = post_store(device_client, build_store(), grant="account")

    assert get_error(response) == (403, "password_required")
