import pytest

from tests.builders import LATER_TIMESTAMP, TIMESTAMP, build_menu_item
from tests.clients import get_rejection, pull_records, push_record, save_record
from tests.production_builders import build_dough_batch, build_recipe


@pytest.fixture
def recipe(device_client):
    return save_record(device_client, "recipe", build_recipe())


def push_deletion(client, recipe):
    return push_record(client, "recipe", recipe | {"deletedAt": TIMESTAMP})


@pytest.mark.parametrize("is_flour", [True, False])
def test_flour_flag_is_kept(device_client, is_flour):
    recipe = build_recipe(ingredients=[{"name": "Malt", "bakersPct": "5", "isFlour": is_flour}])

    assert save_record(device_client, "recipe", recipe) == recipe


def test_recipe_reaches_another_device_unchanged(device_client, second_device_client):
    recipe = build_recipe(ingredients=[{"name": "Crème fraîche", "bakersPct": "1.125"}])

    save_record(device_client, "recipe", recipe)

    assert pull_records(second_device_client, "recipe") == [recipe]


@pytest.mark.parametrize(
    "fields",
    [
        {"minRetardH": 37},
        {"maxRetardH": 169},
        {"pieceWeightG": 0},
        {"ingredients": [{"name": "Salt", "bakersPct": "-2"}]},
        {"ingredients": [{"name": "", "bakersPct": "2"}]},
    ],
)
def test_invalid_recipe_is_rejected(device_client, fields):
    assert get_rejection(push_record(device_client, "recipe", build_recipe(**fields)))[0] == 400


def test_rejected_deletion_names_the_items_and_batches(device_client, category, recipe):
    for name in ("Sesame", "Plain"):
        item = build_menu_item(category, name=name, bakedProduct=True, recipeId=recipe["id"])
        save_record(device_client, "menuItem", item)
    save_record(
        device_client, "doughBatch", build_dough_batch(recipeId=recipe["id"], batchNumber=3)
    )

    assert get_rejection(push_deletion(device_client, recipe)) == (
        409,
        "This recipe is used by Plain, Sesame, Classic dough #3.",
    )


def test_deleted_item_and_finished_dough_do_not_block_deletion(device_client, category, recipe):
    item = build_menu_item(category, recipeId=recipe["id"], deletedAt=TIMESTAMP)
    dough = build_dough_batch(recipeId=recipe["id"], state="used", usedAt=TIMESTAMP)
    save_record(device_client, "menuItem", item)
    save_record(device_client, "doughBatch", dough)

    assert push_deletion(device_client, recipe)["confirmed"]["record"]["deletedAt"] == TIMESTAMP


def test_later_edit_does_not_restore_a_deleted_recipe(device_client, recipe):
    push_deletion(device_client, recipe)

    merged = save_record(device_client, "recipe", recipe, timestamp=LATER_TIMESTAMP)

    assert merged["deletedAt"] == TIMESTAMP


def test_dough_mixed_offline_from_a_deleted_recipe_syncs(device_client, recipe):
    push_deletion(device_client, recipe)
    dough = build_dough_batch(recipeId=recipe["id"])

    assert save_record(device_client, "doughBatch", dough) == dough
