from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db.models import Q

from accounts.models import Device
from catalog.models import MenuItem, ModifierOption
from orders.merge import merge_order
from orders.models import IS_UNSETTLED, Order, OrderEvent, OrderLine, Payment
from orders.numbering import assign_order_numbers
from orders.serializers import OrderSerializer
from stores.models import StaffMember
from sync.changes import Change, PushContext, Record
from sync.record_type import ChildTable, RecordType
from sync.references import Reference


class OrderRecordType(RecordType):
    name = "order"
    model = Order
    serializer = OrderSerializer()
    # Money is never rejected for a role that changed while the device was offline.
    requires_manager = False
    child_tables = (
        ChildTable(key="lines", model=OrderLine, parent_column="order_id"),
        ChildTable(key="payments", model=Payment, parent_column="order_id"),
        ChildTable(key="events", model=OrderEvent, parent_column="order_id"),
    )

    def list_references(self, record: Record) -> Iterable[Reference]:
        yield Reference(StaffMember, record["created_by"])
        for line in record["lines"]:
            yield Reference(MenuItem, line["item_id"])
            for modifier in line["modifiers"]:
                yield Reference(
                    ModifierOption, UUID(modifier["option_id"]), store_lookup="group__store_id"
                )
        for payment in record["payments"]:
            yield Reference(StaffMember, payment["staff_id"])
            yield Reference(Device, payment["device_id"])
        for event in record["events"]:
            yield Reference(StaffMember, event["staff_id"])

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        return merge_order(stored, change.record)

    def finalize(self, records: list[Record], context: PushContext) -> None:
        assign_order_numbers(store_id=context.store_id, orders=records)

    def get_working_set_filter(self, window_start: datetime) -> Q:
        return Q(updated_at__gte=window_start) | IS_UNSETTLED
