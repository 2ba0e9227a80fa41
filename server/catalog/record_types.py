from collections.abc import Iterable
from uuid import UUID

from catalog.models import (
    Category,
    DiscountPreset,
    MenuItem,
    ModifierGroup,
    ModifierOption,
    SoldOutFlag,
)
from catalog.serializers import (
    CategorySerializer,
    DiscountPresetSerializer,
    MenuItemSerializer,
    ModifierGroupSerializer,
    SoldOutFlagSerializer,
)
from orders.models import OrderLine
from photos.selectors import filter_attachable_keys
from production.models import Recipe
from sync.changes import PushContext, Record
from sync.record_type import ChildTable, RecordType
from sync.references import Reference


class CategoryRecordType(RecordType):
    name = "category"
    model = Category
    serializer = CategorySerializer()


class MenuItemRecordType(RecordType):
    name = "menuItem"
    model = MenuItem
    serializer = MenuItemSerializer()

    def list_references(self, record: Record) -> Iterable[Reference]:
        yield Reference(Category, record["category_id"], must_exist=True)
        yield Reference(Recipe, record["recipe_id"], must_exist=True)

    def finalize(self, records: list[Record], context: PushContext) -> None:
        _deactivate_sold_items(records, context.store_id)
        _detach_foreign_photos(records, context.store_id)


def _deactivate_sold_items(items: list[Record], store_id: UUID) -> None:
    """Turn the deletion of an item that has past orders into a deactivation."""
    deleted_items = {item["id"]: item for item in items if item["deleted_at"]}
    sold_lines = OrderLine.objects.filter(item_id__in=deleted_items, order__store_id=store_id)
    for item_id in sold_lines.values_list("item_id", flat=True).distinct():
        deleted_items[item_id].update(deleted_at=None, active=False)


def _detach_foreign_photos(items: list[Record], store_id: UUID) -> None:
    """Clear each photo_key that the store may not attach.

    A rejection would also lose the other fields of a stale edit whose photo has been deleted.
    """
    keys = {item["photo_key"] for item in items if item["photo_key"]}
    attachable_keys = filter_attachable_keys(store_id=store_id, keys=keys)
    for item in items:
        if item["photo_key"] not in attachable_keys:
            item["photo_key"] = None


class ModifierGroupRecordType(RecordType):
    name = "modifierGroup"
    model = ModifierGroup
    serializer = ModifierGroupSerializer()
    child_tables = (ChildTable(key="options", model=ModifierOption, parent_column="group_id"),)

    def list_references(self, record: Record) -> Iterable[Reference]:
        for item_id in record["item_ids"]:
            yield Reference(MenuItem, item_id)
        for option in record["options"]:
            yield Reference(MenuItem, option["stock_item_id"])


def build_option_reference(option_id: UUID) -> Reference:
    return Reference(ModifierOption, option_id, store_lookup="group__store_id")


class SoldOutFlagRecordType(RecordType):
    name = "soldOutFlag"
    model = SoldOutFlag
    serializer = SoldOutFlagSerializer()
    writer_roles = None

    def list_references(self, record: Record) -> Iterable[Reference]:
        yield Reference(MenuItem, record["id"])
        yield build_option_reference(record["id"])


class DiscountPresetRecordType(RecordType):
    name = "discountPreset"
    model = DiscountPreset
    serializer = DiscountPresetSerializer()
