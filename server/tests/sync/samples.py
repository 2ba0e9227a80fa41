"""One valid record of each type, for the tests that every record type must pass."""

from tests.builders import (
    build_category,
    build_device,
    build_line_modifier,
    build_menu_item,
    build_modifier_group,
    build_order_line,
    build_paid_order,
    build_staff_member,
    build_store,
    generate_id,
)
from tests.clients import save_record

# Each builder takes the DeviceClient that will push the record, and saves what it depends on.
SAMPLE_BUILDERS = {
    "store": lambda client: build_store(id=str(client.device.store_id)),
    "device": lambda client: build_device(id=str(client.device.id)),
    "staffMember": lambda client: build_staff_member(),
    "category": lambda client: build_category(),
    "menuItem": lambda client: build_menu_item(save_sample(client, "category")),
    "modifierGroup": lambda client: build_modifier_group(itemIds=[generate_id()]),
    "order": lambda client: build_paid_order(
        lines=[build_order_line(modifiers=[build_line_modifier()])]
    ),
}


def build_sample(client, record_type):
    return SAMPLE_BUILDERS[record_type](client)


def save_sample(client, record_type):
    return save_record(client, record_type, build_sample(client, record_type))
