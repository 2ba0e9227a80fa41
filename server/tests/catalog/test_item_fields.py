import pytest

from tests.builders import build_menu_item, build_modifier_group, build_modifier_option, generate_id
from tests.clients import get_rejection, pull_records, push_record, save_record
from tests.production_builders import build_recipe


def test_tax_allergen_and_baking_fields_round_trip(device_client, category):
    recipe = save_record(device_client, "recipe", build_recipe())
    item = build_menu_item(
        category,
        taxClass="taxable_if_prepared",
        allergens=["wheat", "tree_nut"],
        madeToOrder=False,
        parLevel=60,
        weekdayPars=[0, 60, 60, 60, 60, 120, 9999],
        boilSeconds=45,
        ovenMinutes=16,
        recipeId=recipe["id"],
    )

    save_record(device_client, "menuItem", item)

    [stored] = pull_records(device_client, "menuItem")
    assert {key: stored[key] for key in item} == item


@pytest.mark.parametrize(
    ("field", "expected"),
    [
        ("taxClass", "taxable"),
        ("allergens", []),
        ("madeToOrder", True),
        ("weekdayPars", None),
        ("boilSeconds", 60),
    ],
)
def test_omitted_item_field_has_its_default(menu_item, field, expected):
    assert menu_item[field] == expected


@pytest.mark.parametrize(
    "overrides",
    [
        {"taxClass": "reduced"},
        {"allergens": ["gluten"]},
        {"parLevel": -1},
        {"parLevel": 10_000},
        {"weekdayPars": [60] * 6},
        {"weekdayPars": [60] * 8},
        {"weekdayPars": [-1] * 7},
        {"boilSeconds": 3601},
        {"ovenMinutes": 0},
        {"ovenMinutes": 241},
    ],
    ids=str,
)
def test_invalid_item_field_is_rejected(device_client, category, overrides):
    result = push_record(device_client, "menuItem", build_menu_item(category, **overrides))

    assert result["status"] == 400


def test_item_with_an_unknown_recipe_is_rejected(device_client, category):
    result = push_record(
        device_client, "menuItem", build_menu_item(category, recipeId=generate_id())
    )

    assert get_rejection(result) == (404, "Its recipe was not found in this store.")


def test_option_fields_round_trip(device_client, menu_item):
    option = build_modifier_option(
        priceDeltaCents=-50, isPreparation=True, stockItemId=menu_item["id"], allergens=["milk"]
    )

    save_record(device_client, "modifierGroup", build_modifier_group(options=[option]))

    assert pull_records(device_client, "modifierGroup")[0]["options"] == [option]


def test_option_cannot_use_the_stock_of_another_store(other_store_client, menu_item):
    group = build_modifier_group(options=[build_modifier_option(stockItemId=menu_item["id"])])

    assert push_record(other_store_client, "modifierGroup", group)["status"] == 404
