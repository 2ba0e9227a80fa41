from datetime import date, datetime
from uuid import uuid4

import pytest

from forecasts.history import SalesHistory
from forecasts.movements import Movement, MovementKind
from stores.models import Store

BAGEL_ID = uuid4()
COFFEE_ID = uuid4()
DAY = date(2026, 1, 16)


def build_movement(kind, qty, time, item_id=BAGEL_ID, day=DAY):
    return Movement(datetime.fromisoformat(f"{day}T{time}-05:00"), MovementKind[kind], item_id, qty)


def build_history(*movements, day_start_hour=0):
    """Add coffee sales that spread almost all of the profile evenly from 6:00 to 10:00."""
    coffees = [build_movement("SALE", 1, f"0{hour}:30", COFFEE_ID) for hour in range(6, 10)] * 1000
    store = Store(time_zone="America/New_York", day_start_hour=day_start_hour)
    return SalesHistory(store, sorted([*movements, *coffees]))


def summarize_day(*rows):
    [day] = build_history(*(build_movement(*row) for row in rows)).list_item_days(BAGEL_ID)
    return round(day.qty), day.is_sold_out


def test_day_with_leftovers_counts_what_was_sold():
    assert summarize_day(("BAKE", 40, "05:00"), ("SALE", 30, "09:00")) == (30, False)


def test_sell_out_adds_the_missed_quarter_of_the_day():
    assert summarize_day(("BAKE", 30, "05:00"), ("SALE", 30, "09:00")) == (40, True)


def test_stockout_ends_with_the_next_bake():
    rows = [("COUNT", 30, "05:00"), ("SALE", 30, "07:00"), ("BAKE", 12, "08:00")]

    assert summarize_day(*rows) == (40, True)


def test_early_sell_out_at_most_doubles_the_sales():
    assert summarize_day(("BAKE", 12, "05:00"), ("SALE", 12, "06:05")) == (24, True)


def test_wasting_leftovers_after_closing_is_no_sell_out():
    rows = [("BAKE", 40, "05:00"), ("SALE", 30, "07:00"), ("WASTE", 10, "10:15")]

    assert summarize_day(*rows) == (30, False)


def test_store_that_logs_no_bakes_never_sells_out():
    assert summarize_day(("SALE", 30, "07:00")) == (30, False)


def test_sale_without_stock_restarts_the_stockout():
    rows = [("BAKE", 29, "05:00"), ("SALE", 29, "07:00"), ("SALE", 1, "09:00")]

    assert summarize_day(*rows) == (40, True)


def test_scheduled_order_uses_stock_but_is_not_demand():
    rows = [("BAKE", 54, "05:00"), ("SALE", 30, "07:00"), ("SCHEDULED_SALE", 24, "09:00")]

    assert summarize_day(*rows) == (40, True)


def test_day_without_any_sale_is_closed():
    history = build_history(build_movement("COUNT", 12, "05:00", day=date(2026, 1, 17)))

    assert history.list_item_days(BAGEL_ID) == []


def test_item_counted_at_0_was_not_offered():
    assert build_history(build_movement("COUNT", 0, "05:00")).list_item_days(BAGEL_ID) == []


def test_sale_before_the_day_start_hour_belongs_to_the_previous_day():
    sale = build_movement("SALE", 3, "01:00", day=date(2026, 1, 17))

    [day] = build_history(sale, day_start_hour=4).list_item_days(BAGEL_ID)

    assert day.date == date(2026, 1, 16)


@pytest.mark.parametrize("day", [DAY, date(2026, 1, 19)], ids=["own history", "no history"])
def test_profile_is_by_the_stores_clock(day):
    assert build_history().get_hourly_shares(day) == [0] * 6 + [0.25] * 4 + [0] * 14
