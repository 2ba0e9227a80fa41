"""Turns a store's stock movements into each item's daily demand, and an hourly profile."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from forecasts.method import Observation
from forecasts.movements import Movement, MovementKind
from forecasts.stockouts import list_stockouts
from stores.business_date import get_business_date
from stores.models import Store

HOURS_PER_DAY = 24
# Selling the last piece just before closing is not a sell-out.
MIN_SOLD_OUT_SHARE = 0.02
# Less than half a day's sales is too small a sample to scale up further.
MAX_MISSED_SHARE = 0.5


@dataclass(frozen=True, kw_only=True)
class ItemDay(Observation):
    """`qty` is `sold_qty` plus the estimate of the sales that were lost while out of stock."""

    sold_qty: int
    baked_qty: int
    wasted_qty: int


class SalesHistory:
    def __init__(self, store: Store, sorted_movements: list[Movement]) -> None:
        self._day_start_hour = store.day_start_hour
        self._time_zone = ZoneInfo(store.time_zone)
        self._movements: dict[tuple[UUID, date], list[Movement]] = defaultdict(list)
        self._sale_counts_by_weekday: dict[int, Counter[int]] = defaultdict(Counter)
        open_dates = set()
        for movement in sorted_movements:
            day = get_business_date(store, movement.at)
            self._movements[movement.item_id, day].append(movement)
            if movement.kind is MovementKind.SALE:
                open_dates.add(day)
                hour = movement.at.astimezone(self._time_zone).hour
                self._sale_counts_by_weekday[day.weekday()][hour] += 1
        self.open_dates = sorted(open_dates)

    def get_hourly_shares(self, day: date) -> list[float]:
        """Return the fraction of the weekday's sales in each clock hour.

        It counts every item, because coffee still sells while the bagels are out. A weekday
        without history gets the profile of all days.
        """
        counts = self._sale_counts_by_weekday.get(day.weekday()) or sum(
            self._sale_counts_by_weekday.values(), Counter[int]()
        )
        total_count = counts.total()
        return [counts[hour] / total_count for hour in range(HOURS_PER_DAY)]

    def list_item_days(self, item_id: UUID) -> list[ItemDay]:
        """Return the days on which the store was open and the item was stocked or sold."""
        return [
            self._summarize_day(day, self._movements[item_id, day])
            for day in self.open_dates
            if any(movement.qty for movement in self._movements[item_id, day])
        ]

    def _summarize_day(self, day: date, movements: list[Movement]) -> ItemDay:
        quantities: Counter[MovementKind] = Counter()
        for movement in movements:
            quantities[movement.kind] += movement.qty
        missed_share = sum(
            (self._get_share_before(day, end) if end else 1) - self._get_share_before(day, start)
            for start, end in list_stockouts(movements)
        )
        return ItemDay(
            date=day,
            qty=quantities[MovementKind.SALE] / (1 - min(missed_share, MAX_MISSED_SHARE)),
            is_sold_out=missed_share >= MIN_SOLD_OUT_SHARE,
            sold_qty=quantities[MovementKind.SALE],
            baked_qty=quantities[MovementKind.BAKE],
            wasted_qty=quantities[MovementKind.WASTE],
        )

    def _get_share_before(self, day: date, instant: datetime) -> float:
        shares = self.get_hourly_shares(day)
        local_time = instant.astimezone(self._time_zone)
        elapsed_hours = (local_time.hour - self._day_start_hour) % HOURS_PER_DAY
        shares_from_day_start = shares[self._day_start_hour :] + shares[: self._day_start_hour]
        current_hour_share = shares[local_time.hour] * local_time.minute / 60
        return sum(shares_from_day_start[:elapsed_hours]) + current_hour_share
