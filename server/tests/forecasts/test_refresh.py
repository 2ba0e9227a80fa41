import pytest

from forecasts.tasks import refresh_forecasts
from tests.builders import (
    build_change,
    build_line_modifier,
    build_open_order,
    build_order_line,
    build_paid_order,
    build_store,
    generate_id,
    transition_order,
)
from tests.clients import (
    get_rejection,
    pull_page,
    pull_records,
    push_changes,
    push_record,
    save_record,
)
from tests.production_builders import build_bake_batch, build_stock_count, build_timestamp


@pytest.fixture(autouse=True)
def start_next_day(set_server_time):
    """It is Saturday, the day after the builders' business date."""
    set_server_time("2026-01-17T10:00:00Z")


@pytest.fixture
def build_lines(menu_item):
    return lambda qty: [build_order_line(itemId=menu_item["id"], qty=qty)]


@pytest.fixture
def sell_daily(device_client, build_lines):
    """A function that sends 40 pieces to the kitchen at 8:00 on each of the last days."""

    def sell(day_count):
        orders = [
            build_open_order(
                lines=build_lines(40), kitchenState="ready", kitchenAt=f"2026-01-{day:02}T13:00:00Z"
            )
            for day in range(17 - day_count, 17)
        ]
        push_changes(device_client, [build_change("order", order) for order in orders])

    return sell


def pull_forecast(client):
    refresh_forecasts()
    [forecast] = pull_records(client, "forecast")
    return forecast


def list_results(client, field):
    refresh_forecasts()
    return [result[field] for result in client.get("/bake-report").json()["results"]]


def test_two_weeks_give_today_and_the_next_7_days(device_client, sell_daily):
    sell_daily(14)

    assert pull_forecast(device_client)["days"] == [
        {
            "date": f"2026-01-{day}",
            "expectedQty": 40,
            "suggestedQty": 40,
            "hourlyShares": [0] * 8 + [1] + [0] * 15,
        }
        for day in range(17, 25)
    ]


def test_13_days_give_only_their_count(device_client, sell_daily):
    sell_daily(13)

    forecast = pull_forecast(device_client)

    assert (forecast["historyDayCount"], forecast["days"]) == (13, [])


def test_closing_on_sundays_sets_sunday_to_0(device_client, store, sell_daily):
    sell_daily(14)
    refresh_forecasts()
    hours = [{"isOpen": index < 6, "opensAt": "06:00", "closesAt": "15:00"} for index in range(7)]

    save_record(device_client, "store", build_store(id=str(store.id), openingHours=hours))

    assert [day["suggestedQty"] for day in pull_forecast(device_client)["days"][:3]] == [40, 0, 40]


def test_second_refresh_sends_nothing_to_devices(device_client, sell_daily):
    sell_daily(14)
    refresh_forecasts()
    cursor = pull_page(device_client)["cursor"]

    refresh_forecasts()

    assert pull_page(device_client, since=cursor)["records"] == []


def test_next_day_updates_the_same_record(device_client, sell_daily, set_server_time):
    sell_daily(14)
    first_id = pull_forecast(device_client)["id"]

    set_server_time("2026-01-18T10:00:00Z")

    forecast = pull_forecast(device_client)
    assert (forecast["id"], forecast["days"][0]["date"]) == (first_id, "2026-01-18")


def test_sale_that_syncs_late_is_counted(device_client, save_order, build_lines):
    refresh_forecasts()

    save_order(build_paid_order(lines=build_lines(3)))

    assert list_results(device_client, "soldQty") == [3]


def test_bagels_inside_sandwiches_and_dozens_are_counted(device_client, save_order, menu_item):
    bagel = build_line_modifier(stockItemId=menu_item["id"])
    lines = [build_order_line(modifiers=[bagel], qty=2), build_order_line(modifiers=[bagel] * 12)]

    save_order(build_paid_order(lines=lines))

    assert list_results(device_client, "soldQty") == [14]


def test_scheduled_held_and_voided_orders_are_not_counted(device_client, save_order, build_lines):
    queued = {"kitchenState": "queued", "kitchenAt": build_timestamp("13:00")}
    save_order(
        build_paid_order(lines=build_lines(3)),
        build_paid_order(lines=build_lines(24), dueAt=build_timestamp("13:30"), **queued),
        build_open_order(lines=build_lines(5)),
        transition_order(build_open_order(lines=build_lines(7), **queued), "voided"),
    )

    assert list_results(device_client, "soldQty") == [3]


def test_report_has_waste_and_sell_outs(device_client, save_order, build_lines, menu_item):
    at, item_id = build_timestamp("11:00"), menu_item["id"]
    bake = build_bake_batch(itemId=item_id, qty=48, lostQty=2, state="done", doneAt=at)
    waste = build_stock_count(itemId=item_id, at=at, onHand=None, wasted=6, wasteReason="burnt")
    save_record(device_client, "bakeBatch", bake)
    save_record(device_client, "stockCount", waste)
    save_order(build_paid_order(lines=build_lines(40)))

    refresh_forecasts()

    assert device_client.get("/bake-report").json()["results"] == [
        {
            "itemId": item_id,
            "date": "2026-01-16",
            "expectedQty": None,
            "soldQty": 40,
            "bakedQty": 48,
            "wastedQty": 8,
            "isSoldOut": True,
        }
    ]


def test_report_forecasts_each_day_from_two_days_before(device_client, sell_daily):
    sell_daily(16)

    assert list_results(device_client, "expectedQty") == [None] * 15 + [40]


@pytest.mark.parametrize("overrides", [{}, {"id": generate_id()}], ids=["edit", "create"])
def test_device_cannot_write_a_forecast(device_client, menu_item, overrides):
    forecast = pull_forecast(device_client)

    result = push_record(device_client, "forecast", forecast | {"historyDayCount": 99} | overrides)

    assert get_rejection(result) == (403, "Only the server can change a forecast.")
    assert pull_records(device_client, "forecast") == [forecast]


def test_another_store_reads_no_forecast_or_result(other_store_client, sell_daily):
    sell_daily(14)

    assert list_results(other_store_client, "soldQty") == []
    assert pull_records(other_store_client, "forecast") == []


def test_sales_of_another_store_do_not_open_a_day(device_client, other_store_client, menu_item):
    save_record(device_client, "stockCount", build_stock_count(itemId=menu_item["id"]))
    save_record(other_store_client, "order", build_paid_order())

    assert pull_forecast(device_client)["historyDayCount"] == 0


def test_report_needs_a_token(client):
    assert client.get("/bake-report").status_code == 401
