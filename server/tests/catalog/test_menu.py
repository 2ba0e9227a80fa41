import pytest

from tests.builders import (
    LATER_TIMESTAMP,
    TIMESTAMP,
    build_category,
    build_change,
    build_line_modifier,
    build_menu_item,
    build_modifier_group,
    build_modifier_option,
    build_order_line,
    build_paid_order,
)
from tests.clients import get_rejection, pull_records, push_changes, push_record, save_record


def test_menu_built_offline_syncs_in_one_push(device_client, manager):
    category = build_category()
    item = build_menu_item(category)
    group = build_modifier_group(itemIds=[item["id"]])
    records = [("category", category), ("menuItem", item), ("modifierGroup", group)]

    results = push_changes(
        device_client, [build_change(*record, staffId=manager.id) for record in records]
    )

    assert [result["outcome"] for result in results] == ["applied"] * 3


def test_item_in_an_unknown_category_is_rejected(device_client):
    result = push_record(device_client, "menuItem", build_menu_item(build_category()))

    assert get_rejection(result) == (404, "Its category was not found in this store.")


@pytest.mark.parametrize("name", ["Café €", "=1+1", "🥯 בייגל", '<b>Baker\'s "dozen"</b>; 100%'])
def test_item_name_is_stored_verbatim(device_client, category, name):
    save_record(device_client, "menuItem", build_menu_item(category, name=name))

    assert pull_records(device_client, "menuItem")[0]["name"] == name


@pytest.mark.parametrize("price_cents", [-1, 2.5, 10_000_000])
def test_invalid_price_is_rejected(device_client, category, price_cents):
    item = build_menu_item(category, priceCents=price_cents)

    assert push_record(device_client, "menuItem", item)["status"] == 400


def test_deleting_an_unsold_item_marks_it_deleted(device_client, menu_item):
    merged = save_record(device_client, "menuItem", menu_item | {"deletedAt": TIMESTAMP})

    assert merged["deletedAt"] == TIMESTAMP


def test_deleting_a_sold_item_deactivates_it(device_client, menu_item):
    sale = build_paid_order(lines=[build_order_line(itemId=menu_item["id"])])
    save_record(device_client, "order", sale)

    merged = save_record(device_client, "menuItem", menu_item | {"deletedAt": TIMESTAMP})

    assert (merged["deletedAt"], merged["active"]) == (None, False)


def test_offline_sale_of_a_deleted_item_syncs(device_client, second_device_client, menu_item):
    save_record(device_client, "menuItem", menu_item | {"deletedAt": TIMESTAMP})
    sale = build_paid_order(lines=[build_order_line(itemId=menu_item["id"])])

    order = save_record(second_device_client, "order", sale)

    assert (order["state"], order["totalCents"]) == ("paid", 272)


def test_offline_sale_of_a_removed_option_syncs(device_client):
    group = save_record(device_client, "modifierGroup", build_modifier_group())
    save_record(device_client, "modifierGroup", group | {"options": [build_modifier_option()]})
    line = build_order_line(modifiers=[build_line_modifier(optionId=group["options"][0]["id"])])

    order = save_record(device_client, "order", build_paid_order(lines=[line]))

    assert order["subtotalCents"] == 400


def test_group_edit_adds_removes_renames_and_reorders_options(device_client):
    plain, lox, tofu, jam = (
        build_modifier_option(name=name) for name in ["Plain", "Lox", "Tofu", "Jam"]
    )
    group = build_modifier_group(options=[plain, lox, tofu])
    save_record(device_client, "modifierGroup", group)

    options = [tofu, jam, plain | {"name": "Classic"}]
    save_record(device_client, "modifierGroup", group | {"options": options})

    [stored] = pull_records(device_client, "modifierGroup")
    assert [option["name"] for option in stored["options"]] == ["Tofu", "Jam", "Classic"]


def test_stale_group_edit_keeps_the_newer_options(device_client):
    group = build_modifier_group(options=[build_modifier_option(name="Lox")])
    save_record(device_client, "modifierGroup", group, timestamp=LATER_TIMESTAMP)

    save_record(device_client, "modifierGroup", build_modifier_group(id=group["id"]))

    [stored] = pull_records(device_client, "modifierGroup")
    assert [option["name"] for option in stored["options"]] == ["Lox"]


def test_mixed_dozen_may_require_more_choices_than_it_has_options(device_client):
    group = build_modifier_group(minSelect=12, maxSelect=12, allowRepeats=True)

    assert save_record(device_client, "modifierGroup", group)["minSelect"] == 12


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"minSelect": 2, "maxSelect": 1}, "The minimum choices exceed the maximum."),
        ({"minSelect": 2, "maxSelect": 2}, "There are fewer options than must be chosen."),
        ({"options": [build_modifier_option()] * 2}, "Options: The same entry appears twice."),
    ],
)
def test_inconsistent_group_is_rejected(device_client, overrides, expected_reason):
    result = push_record(device_client, "modifierGroup", build_modifier_group(**overrides))

    assert get_rejection(result) == (400, expected_reason)
