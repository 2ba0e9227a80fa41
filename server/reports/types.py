"""The figures of a report. docs/reports.md defines each one."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from core.money import divide_rounding_half_up


@dataclass(frozen=True)
class ReportScope:
    """One store's business dates, both inclusive. `until` omits later sales and refunds."""

    store_id: UUID
    start_date: date
    end_date: date
    until: datetime | None = None

    @property
    def date_range(self) -> tuple[date, date]:
        return self.start_date, self.end_date


@dataclass(frozen=True)
class SalesTotals:
    gross_cents: int
    discount_cents: int
    # Excludes tax.
    refund_cents: int
    net_cents: int
    # Tax charged less `refund_tax_cents`.
    tax_cents: int
    refund_tax_cents: int
    order_count: int

    @property
    def average_ticket_cents(self) -> int:
        return divide_rounding_half_up(self.gross_cents, max(1, self.order_count))


@dataclass(frozen=True)
class DaySales:
    date: date
    totals: SalesTotals


@dataclass(frozen=True)
class HourSales:
    hour: int
    gross_cents: int
    order_count: int


@dataclass(frozen=True)
class ItemSales:
    item_id: UUID
    name: str
    qty: int
    gross_cents: int


@dataclass(frozen=True)
class TenderTotal:
    """Money received less money returned. `amount_cents` includes tax and excludes tips."""

    method: str
    amount_cents: int
    tip_cents: int


@dataclass(frozen=True)
class CashTotals:
    float_cents: int
    sales_cents: int
    tip_cents: int
    # Includes returned tips and reversals.
    refund_cents: int
    paid_in_cents: int
    paid_out_cents: int

    @property
    def expected_cents(self) -> int:
        inflow_cents = self.float_cents + self.sales_cents + self.tip_cents + self.paid_in_cents
        return inflow_cents - self.refund_cents - self.paid_out_cents


@dataclass(frozen=True)
class ProductWaste:
    item_id: UUID
    name: str
    # Includes `oven_loss_qty`, as does `baked_qty`.
    wasted_qty: int
    oven_loss_qty: int
    baked_qty: int


@dataclass(frozen=True)
class TaxReport:
    totals: SalesTotals
    taxable_cents: int
    exempt_cents: int
    tip_cents: int


@dataclass(frozen=True)
class SalesTrend:
    totals: SalesTotals
    days: list[DaySales]
    hours: list[HourSales]


@dataclass(frozen=True)
class PeriodReport(SalesTrend, TaxReport):
    average_ticket_cents: int
    refunded_order_count: int
    typical_wait_minutes: int | None
    tenders: list[TenderTotal]
    cash: CashTotals
    items: list[ItemSales]
    waste: list[ProductWaste]
