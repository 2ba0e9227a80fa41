from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db.models import Q

from accounts.models import Device
from catalog.models import DiscountPreset, MenuItem
from catalog.record_types import build_option_reference
from orders.merge import merge_order
from orders.models import IS_UNSETTLED, Order, OrderEvent, OrderLine, Payment, PaymentMethod, Refund
from orders.numbering import assign_order_numbers
from orders.review import list_discounts, parse_optional_uuid, review_merge
from orders.serializers import OrderSerializer
from orders.settlement import settle_order
from shifts.selectors import build_session_filter, list_long_drawer_sessions
from stores.models import StaffMember
from sync.changes import Change, PushContext, Record
from sync.record_type import ChildTable, RecordType, build_recent_filter
from sync.references import Reference


class OrderRecordType(RecordType):
    name = "order"
    model = Order
    serializer = OrderSerializer()
    # Money is never rejected for a role that changed while the device was offline.
    writer_roles = None
    child_tables = (
        ChildTable(key="lines", model=OrderLine, parent_column="order_id"),
        ChildTable(
            key="payments", model=Payment, parent_column="order_id", inherited_columns=("store_id",)
        ),
        ChildTable(
            key="refunds", model=Refund, parent_column="order_id", inherited_columns=("store_id",)
        ),
        ChildTable(key="events", model=OrderEvent, parent_column="order_id"),
    )

    def list_references(self, record: Record) -> Iterable[Reference]:
        yield Reference(StaffMember, record["created_by"])
        yield Reference(StaffMember, record["reviewed_by_id"])
        for line in record["lines"]:
            yield Reference(MenuItem, line["item_id"])
            for modifier in line["modifiers"]:
                yield build_option_reference(UUID(modifier["option_id"]))
                yield Reference(MenuItem, parse_optional_uuid(modifier["stock_item_id"]))
        for discount in list_discounts(record):
            yield Reference(DiscountPreset, parse_optional_uuid(discount["preset_id"]))
            yield Reference(StaffMember, parse_optional_uuid(discount["approved_by_id"]))
        for movement in record["payments"] + record["refunds"]:
            yield Reference(StaffMember, movement["staff_id"])
            yield Reference(StaffMember, movement.get("approved_by_id"))
            yield Reference(Device, movement["device_id"])
        for event in record["events"]:
            yield Reference(StaffMember, event["staff_id"])

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        merged = settle_order(merge_order(stored, change.record), at=change.timestamp)
        return review_merge(stored=stored, incoming=change.record, merged=merged, context=context)

    def finalize(self, records: list[Record], context: PushContext) -> None:
        assign_order_numbers(store_id=context.store_id, orders=records)

    def get_working_set_filter(self, window_start: datetime) -> Q:
        return (
            build_recent_filter(window_start)
            | Q(paid_date__gte=window_start.date())
            | Q(kitchen_at__gte=window_start)
            | IS_UNSETTLED
        )

    def list_required_ids(self, store_id: UUID, window_start: datetime) -> list[UUID]:
        return [
            order_id
            for session in list_long_drawer_sessions(store_id=store_id, window_start=window_start)
            for model in (Payment, Refund)
            for order_id in model.objects.filter(
                build_session_filter(session),
                method=PaymentMethod.CASH,
                order__store_id=store_id,
                # Implied by the session filter, but lets the query use `order_updated_at`.
                order__updated_at__gte=session.opened_at,
            ).values_list("order_id", flat=True)
        ]
