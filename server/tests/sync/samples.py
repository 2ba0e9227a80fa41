"""One valid record of each type, for the tests that every record type must pass."""

from copy import deepcopy

from tests.builders import (
    build_category,
    build_device,
    build_discount_preset,
    build_line_modifier,
    build_menu_item,
    build_modifier_group,
    build_order_line,
    build_paid_order,
    build_staff_member,
    build_store,
    generate_id,
    refund_order,
)
from tests.clients import save_record
from tests.order_builders import build_discount
from tests.production_builders import (
    build_bake_batch,
    build_dough_batch,
    build_recipe,
    build_stock_count,
)
from tests.shift_builders import build_cash_movement, build_drawer_session, build_time_entry

# Each builder takes the DeviceClient that will push the record, and saves what it depends on.
SAMPLE_BUILDERS = {
    "store": lambda client: build_store(id=str(client.device.store_id)),
    "device": lambda client: build_device(id=str(client.device.id)),
    "staffMember": lambda client: build_staff_member(),
    "category": lambda client: build_category(),
    "menuItem": lambda client: build_menu_item(save_sample(client, "category")),
    "modifierGroup": lambda client: build_modifier_group(itemIds=[generate_id()]),
    "soldOutFlag": lambda client: {"id": generate_id(), "soldOutDate": "2026-01-16"},
    "discountPreset": lambda client: build_discount_preset(),
    "recipe": lambda client: build_recipe(),
    "doughBatch": lambda client: build_dough_batch(),
    "bakeBatch": lambda client: build_bake_batch(),
    "stockCount": lambda client: build_stock_count(),
    "drawerSession": lambda client: build_drawer_session(),
    "cashMovement": lambda client: build_cash_movement(),
    "timeEntry": lambda client: build_time_entry(staffId=str(client.staff_id)),
    "order": lambda client: _build_sample_order(),
}


def _build_sample_order():
    """Return an order with every nested record: 400 - 40 - 36 + 29 = 353, of which 100 refunded."""
    amounts = {"discount": build_discount(), "discountCents": 76, "taxCents": 29}
    lines = [build_order_line(modifiers=[build_line_modifier()], **deepcopy(amounts))]
    order = build_paid_order(subtotalCents=400, totalCents=353, **amounts) | {"lines": lines}
    return refund_order(order, 100)


def build_sample(client, record_type):
    return SAMPLE_BUILDERS[record_type](client)


def save_sample(client, record_type):
    return save_record(client, record_type, build_sample(client, record_type))
