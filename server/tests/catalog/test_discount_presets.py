import pytest

from tests.builders import TIMESTAMP, build_discount_preset
from tests.clients import get_rejection, pull_records, push_record, save_record


@pytest.mark.parametrize(("kind", "value"), [("percent", 100_000), ("amount", 100_001)])
def test_preset_round_trips(device_client, kind, value):
    preset = build_discount_preset(kind=kind, value=value)

    save_record(device_client, "discountPreset", preset)

    assert pull_records(device_client, "discountPreset") == [preset]


def test_percent_above_100_is_rejected(device_client):
    result = push_record(device_client, "discountPreset", build_discount_preset(value=100_001))

    assert get_rejection(result) == (400, "A discount cannot be more than 100%.")


@pytest.mark.parametrize(
    "overrides",
    [{"value": 0}, {"kind": "free"}, {"name": ""}, {"kind": "amount", "value": 10_000_000}],
    ids=str,
)
def test_invalid_preset_is_rejected(device_client, overrides):
    result = push_record(device_client, "discountPreset", build_discount_preset(**overrides))

    assert result["status"] == 400


def test_cashier_cannot_save_a_preset(device_client, cashier):
    result = push_record(
        device_client, "discountPreset", build_discount_preset(), staffId=cashier.id
    )

    assert get_rejection(result) == (403, "Only a manager can make this change.")


def test_deleting_a_preset_marks_it_deleted(device_client):
    preset = save_record(device_client, "discountPreset", build_discount_preset())

    merged = save_record(device_client, "discountPreset", preset | {"deletedAt": TIMESTAMP})

    assert merged["deletedAt"] == TIMESTAMP
