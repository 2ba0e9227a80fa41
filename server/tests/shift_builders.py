"""Valid drawer and time clock records in wire format. Keyword arguments override fields."""

from tests.builders import BUSINESS_DATE, TIMESTAMP, generate_id


def build_drawer_session(**overrides):
    return {
        "id": generate_id(),
        "deviceId": generate_id(),
        "state": "open",
        "businessDate": BUSINESS_DATE,
        "floatCents": 20_000,
        "openedAt": TIMESTAMP,
        "openedById": generate_id(),
        "countedCents": None,
        "closedAt": None,
        "closedById": None,
        **overrides,
    }


def build_cash_movement(**overrides):
    return {
        "id": generate_id(),
        "deviceId": generate_id(),
        "kind": "paid_out",
        "amountCents": 1200,
        "reason": "Milk",
        "businessDate": BUSINESS_DATE,
        "staffId": generate_id(),
        "approvedById": generate_id(),
        "createdAt": TIMESTAMP,
        **overrides,
    }


def build_time_entry(**overrides):
    return {
        "id": generate_id(),
        "staffId": generate_id(),
        "businessDate": BUSINESS_DATE,
        "clockInAt": TIMESTAMP,
        "clockOutAt": None,
        "correctedById": None,
        "correctionReason": None,
        "deletedAt": None,
        **overrides,
    }
