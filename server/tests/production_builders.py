"""Valid production records in wire format. Keyword arguments override camelCase fields."""

from tests.builders import BUSINESS_DATE, TIMESTAMP, generate_id

FORMULA = {
    "name": "Classic dough",
    "ingredients": [{"name": "Water", "bakersPct": "60"}],
    "pieceWeightG": 110,
    "minRetardH": 12,
    "maxRetardH": 36,
}


def build_recipe(**overrides):
    return {"id": generate_id(), **FORMULA, "deletedAt": None, **overrides}


def build_dough_batch(**overrides):
    return {
        "id": generate_id(),
        "recipeId": generate_id(),
        "recipeSnapshot": FORMULA,
        "batchNumber": 1,
        "flourKg": "10.000",
        "expectedPieces": 145,
        "state": "mixed",
        "businessDate": BUSINESS_DATE,
        "staffId": generate_id(),
        "approvedById": None,
        "discardReason": None,
        "mixedAt": TIMESTAMP,
        "bulkProofAt": None,
        "shapedAt": None,
        "retardStartAt": None,
        "readyAt": None,
        "discardedAt": None,
        "usedAt": None,
        **overrides,
    }


def build_bake_batch(**overrides):
    return {
        "id": generate_id(),
        "itemId": generate_id(),
        "doughBatchId": None,
        "qty": 48,
        "lostQty": 0,
        "state": "planned",
        "businessDate": BUSINESS_DATE,
        "staffId": generate_id(),
        "approvedById": None,
        "boilSeconds": 60,
        "ovenMinutes": 15,
        "boilEndsAt": None,
        "ovenEndsAt": None,
        "createdAt": TIMESTAMP,
        "startedAt": None,
        "ovenStartAt": None,
        "cancelledAt": None,
        "doneAt": None,
        **overrides,
    }


def build_stock_count(**overrides):
    return {
        "id": generate_id(),
        "itemId": generate_id(),
        "date": BUSINESS_DATE,
        "at": TIMESTAMP,
        "onHand": 12,
        "wasted": 0,
        "wasteReason": None,
        "staffId": generate_id(),
        **overrides,
    }


def build_timestamp(time_of_day):
    """Return the timestamp of `time_of_day` ("07:30", in UTC) on BUSINESS_DATE."""
    return f"{BUSINESS_DATE}T{time_of_day}:00.000Z"
