"""Valid records and changes in wire format. Keyword arguments override camelCase fields."""

from decimal import ROUND_HALF_UP, Decimal
from uuid import uuid4

from core.money import allocate_cents

BUSINESS_DATE = "2026-01-16"
TIMESTAMP = "2026-01-16T13:00:00.000Z"
EARLIER_TIMESTAMP = "2026-01-16T12:00:00.000Z"
LATER_TIMESTAMP = "2026-01-16T14:00:00.000Z"
PIN_HASH = f"pbkdf2_sha256$1000${'a' * 32}${'b' * 64}"


def generate_id():
    return str(uuid4())


def build_change(record_type, record, /, **overrides):
    return {
        "id": generate_id(),
        "type": record_type,
        "recordId": record["id"],
        "timestamp": TIMESTAMP,
        "staffId": generate_id(),
        "approvedById": None,
        "record": record,
        **overrides,
    }


def build_store(**overrides):
    return {
        "id": generate_id(),
        "name": "Court Street",
        "taxRatePct": "8.875",
        "currency": "USD",
        "timeZone": "America/New_York",
        "openingHours": [{"isOpen": True, "opensAt": "06:00", "closesAt": "15:00"}] * 7,
        "lateThresholdMin": 10,
        "dayStartHour": 0,
        **overrides,
    }


def build_store_setup(**store_overrides):
    return {
        "store": build_store(**store_overrides),
        "manager": {"id": generate_id(), "displayName": "Owner", "pinHash": PIN_HASH},
    }


def build_device(**overrides):
    return {"id": generate_id(), "name": "Front register", **overrides}


def build_staff_member(**overrides):
    return {
        "id": generate_id(),
        "displayName": "Morning cashier",
        "role": "cashier",
        "pinHash": PIN_HASH,
        "active": True,
        "activeUpdatedAt": TIMESTAMP,
        **overrides,
    }


def build_category(**overrides):
    return {"id": generate_id(), "name": "Bagels", "sortOrder": 0, "deletedAt": None, **overrides}


def build_menu_item(category, /, **overrides):
    return {
        "id": generate_id(),
        "categoryId": category["id"],
        "name": "Plain bagel",
        "priceCents": 250,
        "sortOrder": 0,
        "active": True,
        "bakedProduct": True,
        "illustration": "bagel-plain",
        "deletedAt": None,
        **overrides,
    }


def build_modifier_option(**overrides):
    return {
        "id": generate_id(),
        "name": "Cream cheese",
        "priceDeltaCents": 150,
        "isDefault": False,
        **overrides,
    }


def build_modifier_group(**overrides):
    return {
        "id": generate_id(),
        "name": "Spread",
        "itemIds": [],
        "sortOrder": 0,
        "minSelect": 0,
        "maxSelect": 1,
        "allowRepeats": False,
        "options": [build_modifier_option()],
        "deletedAt": None,
        **overrides,
    }


def build_discount_preset(**overrides):
    return {
        "id": generate_id(),
        "name": "Neighbor",
        "kind": "percent",
        "value": 10_000,
        "sortOrder": 0,
        "deletedAt": None,
        **overrides,
    }


def build_line_modifier(**overrides):
    return {"optionId": generate_id(), "name": "Cream cheese", "priceDeltaCents": 150, **overrides}


def build_order_line(**overrides):
    return {
        "id": generate_id(),
        "itemId": generate_id(),
        "nameSnapshot": "Plain bagel",
        "unitPriceCents": 250,
        "qty": 1,
        "modifiers": [],
        "note": None,
        **overrides,
    }


def build_payment(amount_cents, /, **overrides):
    return {
        "id": generate_id(),
        "method": "cash",
        "status": "captured",
        "amountCents": amount_cents,
        "tenderedCents": amount_cents,
        "businessDate": BUSINESS_DATE,
        "staffId": generate_id(),
        "deviceId": generate_id(),
        "createdAt": TIMESTAMP,
        **overrides,
    }


def build_open_order(**overrides):
    """Totals follow `lines` and `taxRatePct` unless overridden. By default, 250 + 22 = 272."""
    order = {
        "id": generate_id(),
        "number": None,
        "provisionalNumber": None,
        "provisionalDeviceName": None,
        "businessDate": BUSINESS_DATE,
        "type": "takeout",
        "customerName": None,
        "customerPhone": None,
        "state": "open",
        "taxRatePct": "8.875",
        "lines": [build_order_line()],
        "linesUpdatedAt": TIMESTAMP,
        "payments": [],
        "events": [],
        "createdBy": generate_id(),
        "createdAt": TIMESTAMP,
    }
    return edit_order(order, **overrides)


def build_paid_order(**overrides):
    order = build_open_order(**overrides)
    return pay_order(order) | overrides | {"lines": order["lines"]}


def build_completed_order(**overrides):
    return transition_order(build_paid_order(**overrides), "completed")


def edit_order(order, /, **overrides):
    """Return `order` with `overrides` and recalculated totals."""
    edited = order | overrides
    totals = _calculate_totals(edited)
    line_amounts = [max(0, _calculate_line_total_cents(line)) for line in edited["lines"]]
    tax_shares = allocate_cents(totals["taxCents"], line_amounts)
    lines = [
        line | {"taxCents": share} for line, share in zip(edited["lines"], tax_shares, strict=True)
    ]
    return order | totals | overrides | {"lines": lines}


def pay_order(order, /, **payment_overrides):
    """Return `order` paid in exact cash."""
    payment = build_payment(order["totalCents"], businessDate=order["businessDate"])
    payments = [*order["payments"], payment | payment_overrides]
    return transition_order(order, "paid") | {"payments": payments}


def refund_order(order, amount_cents, /, **refund_overrides):
    """Return `order` with a cash refund of its first payment."""
    payment = order["payments"][0]
    refund = {
        "id": generate_id(),
        "paymentId": payment["id"],
        "kind": "sale",
        "method": "cash",
        "status": "completed",
        "amountCents": amount_cents,
        "taxCents": 0,
        "lines": [],
        "reason": "Wrong item",
        "businessDate": BUSINESS_DATE,
        "staffId": generate_id(),
        "approvedById": generate_id(),
        "deviceId": generate_id(),
        "createdAt": TIMESTAMP,
        **refund_overrides,
    }
    return order | {"refunds": [*order.get("refunds", []), refund]}


def transition_order(order, state, /, **event_overrides):
    """Return `order` in `state`, with the event that records the transition."""
    event = {
        "id": generate_id(),
        "fromState": order["state"],
        "toState": state,
        "staffId": order["createdBy"],
        "at": TIMESTAMP,
        **event_overrides,
    }
    return order | {"state": state, "events": [*order["events"], event]}


def _calculate_totals(order):
    subtotal_cents = sum(map(_calculate_line_total_cents, order["lines"]))
    exact_tax = subtotal_cents * Decimal(order["taxRatePct"]) / 100
    tax_cents = int(exact_tax.to_integral_value(ROUND_HALF_UP))
    return {
        "subtotalCents": subtotal_cents,
        "taxCents": tax_cents,
        "totalCents": subtotal_cents + tax_cents,
    }


def _calculate_line_total_cents(line):
    modifier_cents = sum(modifier["priceDeltaCents"] for modifier in line["modifiers"])
    return (line["unitPriceCents"] + modifier_cents) * line["qty"]
