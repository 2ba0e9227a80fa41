from accounts.record_types import DeviceRecordType
from catalog.record_types import (
    CategoryRecordType,
    DiscountPresetRecordType,
    MenuItemRecordType,
    ModifierGroupRecordType,
    SoldOutFlagRecordType,
)
from forecasts.record_types import ForecastRecordType
from orders.record_types import OrderRecordType
from production.record_types import (
    BakeBatchRecordType,
    DoughBatchRecordType,
    RecipeRecordType,
    StockCountRecordType,
)
from shifts.record_types import CashMovementRecordType, DrawerSessionRecordType, TimeEntryRecordType
from stores.record_types import StaffMemberRecordType, StoreRecordType
from sync.record_type import RecordType

RECORD_TYPES: dict[str, RecordType] = {
    record_type.name: record_type
    for record_type in (
        StoreRecordType(),
        DeviceRecordType(),
        StaffMemberRecordType(),
        CategoryRecordType(),
        MenuItemRecordType(),
        ModifierGroupRecordType(),
        SoldOutFlagRecordType(),
        DiscountPresetRecordType(),
        OrderRecordType(),
        RecipeRecordType(),
        DoughBatchRecordType(),
        BakeBatchRecordType(),
        StockCountRecordType(),
        DrawerSessionRecordType(),
        CashMovementRecordType(),
        TimeEntryRecordType(),
        ForecastRecordType(),
    )
}
