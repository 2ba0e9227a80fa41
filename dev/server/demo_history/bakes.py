"""Builds a past day's bakes and waste, and drops the sales that a sell-out prevented."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from math import ceil
from random import Random

from catalog.models import MenuItem
from demo_history.sales import Sale
from production.models import BakeBatch, BakeState, StockCount, WasteReason
from stores.models import StaffMember

TRAY_PIECE_COUNT = 6
SELL_OUT_PROBABILITY = 0.06
SPOILAGE_PROBABILITY = 0.12
SPOILAGE_REASONS = [WasteReason.BURNT, WasteReason.MISSHAPEN, WasteReason.DROPPED]
BAKE_DONE_TIME = timedelta(hours=5, minutes=45)
SPOILAGE_TIME = timedelta(hours=5, minutes=55)
LEFTOVER_TIME = timedelta(hours=15, minutes=15)
OVEN_MINUTES = 16


@dataclass
class BakeLog:
    baker: StaffMember
    bagels: list[MenuItem]
    bakes: list[BakeBatch] = field(default_factory=list)
    waste_entries: list[StockCount] = field(default_factory=list)

    def add_day(self, midnight: datetime, sales: list[Sale], random: Random) -> list[Sale]:
        """Bake for `sales`, and return those of them that found their bagels in stock."""
        stock_uses = [sale.count_stock_use() for sale in sales]
        on_hand: Counter[str] = Counter()
        for bagel in self.bagels:
            item_id = str(bagel.id)
            demand_qty = sum(stock_use[item_id] for stock_use in stock_uses)
            on_hand[item_id] = self._add_opening_stock(bagel, demand_qty, midnight, random)

        served_sales = []
        for sale, stock_use in zip(sales, stock_uses, strict=True):
            bagel_use = {item_id: qty for item_id, qty in stock_use.items() if item_id in on_hand}
            if all(on_hand[item_id] >= qty for item_id, qty in bagel_use.items()):
                on_hand.subtract(bagel_use)
                served_sales.append(sale)

        for bagel in self.bagels:
            if leftover_qty := on_hand[str(bagel.id)]:
                self._add_waste(bagel, leftover_qty, WasteReason.LEFTOVER, midnight + LEFTOVER_TIME)
        return served_sales

    def _add_opening_stock(
        self, bagel: MenuItem, demand_qty: int, midnight: datetime, random: Random
    ) -> int:
        spoiled_qty = random.randint(1, 3) if random.random() < SPOILAGE_PROBABILITY else 0
        coverage = 0.7 if random.random() < SELL_OUT_PROBABILITY else random.uniform(1.01, 1.04)
        tray_count = max(1, ceil((demand_qty * coverage + spoiled_qty) / TRAY_PIECE_COUNT))
        baked_qty = tray_count * TRAY_PIECE_COUNT
        self._add_bake(bagel, baked_qty, midnight + BAKE_DONE_TIME)
        if spoiled_qty:
            reason = random.choice(SPOILAGE_REASONS)
            self._add_waste(bagel, spoiled_qty, reason, midnight + SPOILAGE_TIME)
        return baked_qty - spoiled_qty

    def _add_bake(self, bagel: MenuItem, qty: int, done_at: datetime) -> None:
        oven_start_at = done_at - timedelta(minutes=OVEN_MINUTES)
        started_at = oven_start_at - timedelta(seconds=bagel.boil_seconds)
        self.bakes.append(
            BakeBatch(
                store_id=bagel.store_id,
                item_id=bagel.id,
                qty=qty,
                lost_qty=0,
                state=BakeState.DONE,
                business_date=done_at.date(),
                staff_id=self.baker.id,
                boil_seconds=bagel.boil_seconds,
                oven_minutes=OVEN_MINUTES,
                created_at=started_at,
                started_at=started_at,
                boil_ends_at=oven_start_at,
                oven_start_at=oven_start_at,
                oven_ends_at=done_at,
                done_at=done_at,
                updated_at=done_at,
            )
        )

    def _add_waste(self, bagel: MenuItem, qty: int, reason: WasteReason, at: datetime) -> None:
        self.waste_entries.append(
            StockCount(
                store_id=bagel.store_id,
                item_id=bagel.id,
                date=at.date(),
                at=at,
                wasted=qty,
                waste_reason=reason,
                staff_id=self.baker.id,
                updated_at=at,
            )
        )
