from tests.builders import TIMESTAMP, pay_order
from tests.clients import save_record
from tests.order_builders import add_payment, build_order_of_871
from tests.production_builders import build_bake_batch, build_stock_count
from tests.reports.actions import fetch_report
from tests.shift_builders import build_cash_movement, build_drawer_session


def test_tenders_include_part_payments_and_tips(device_client, save_order):
    save_order(add_payment(build_order_of_871(), 300))
    save_order(pay_order(build_order_of_871(), method="card", tenderedCents=None, tipCents=120))

    assert fetch_report(device_client)["tenders"] == [
        {"method": "cash", "amountCents": 300, "tipCents": 0},
        {"method": "card", "amountCents": 871, "tipCents": 120},
        {"method": "online", "amountCents": 0, "tipCents": 0},
    ]


def test_cash_expected_includes_float_tips_and_movements(device_client, save_order):
    save_order(pay_order(build_order_of_871(), tenderedCents=2000, tipCents=100))
    save_record(device_client, "drawerSession", build_drawer_session())
    save_record(device_client, "cashMovement", build_cash_movement())
    save_record(device_client, "cashMovement", build_cash_movement(kind="paid_in", amountCents=500))

    assert fetch_report(device_client)["cash"] == {
        "floatCents": 20_000,
        "salesCents": 871,
        "tipCents": 100,
        "refundCents": 0,
        "paidInCents": 500,
        "paidOutCents": 1200,
        "expectedCents": 20_271,
    }


def test_waste_adds_oven_losses_to_logged_waste(device_client, menu_item):
    item = {"itemId": menu_item["id"]}
    done_bake = build_bake_batch(state="done", doneAt=TIMESTAMP, lostQty=2, **item)
    waste_entry = build_stock_count(onHand=None, wasted=9, wasteReason="stale", **item)
    save_record(device_client, "bakeBatch", done_bake)
    save_record(device_client, "bakeBatch", build_bake_batch(**item))
    save_record(device_client, "stockCount", waste_entry)
    save_record(device_client, "stockCount", build_stock_count())

    assert fetch_report(device_client)["waste"] == [
        item | {"name": "Plain bagel", "wastedQty": 11, "ovenLossQty": 2, "bakedQty": 48}
    ]
