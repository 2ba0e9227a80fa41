import pytest
from rest_framework.test import APIClient

from tests.builders import TIMESTAMP, build_paid_order, refund_order
from tests.clients import save_record
from tests.production_builders import build_bake_batch, build_stock_count
from tests.reports.actions import fetch_report
from tests.shift_builders import build_cash_movement, build_drawer_session

pytestmark = pytest.mark.parametrize("path", ["/reports/period", "/reports/trend"])


def test_records_of_another_store_change_nothing(device_client, other_store_client, path):
    empty_report = fetch_report(device_client, path=path)
    records = {
        "order": refund_order(build_paid_order(), 100),
        "drawerSession": build_drawer_session(),
        "cashMovement": build_cash_movement(),
        "bakeBatch": build_bake_batch(state="done", doneAt=TIMESTAMP, lostQty=2),
        "stockCount": build_stock_count(onHand=None, wasted=9, wasteReason="stale"),
    }
    for record_type, record in records.items():
        save_record(other_store_client, record_type, record)

    assert fetch_report(device_client, path=path) == empty_report
    assert fetch_report(other_store_client, path=path)["totals"]["netCents"] == 150


def test_report_needs_a_device_with_a_store(setup_client, path):
    assert APIClient().get(path).status_code == 401
    assert setup_client.get(path).status_code == 403


@pytest.mark.django_db(transaction=True)
def test_range_of_31_days_is_reported_outside_a_transaction(device_client, save_order, path):
    save_order(build_paid_order())

    report = fetch_report(device_client, "2026-01-01", "2026-01-31", path=path)

    assert report["totals"]["grossCents"] == 250


@pytest.mark.parametrize(
    ("end_date", "expected_message"),
    [
        ("2026-02-01", "A report covers up to 31 days."),
        ("2025-12-31", "The last day is before the first day."),
        ("2026-02-30", "YYYY-MM-DD"),
    ],
)
def test_invalid_range_is_refused_with_its_cause(device_client, path, end_date, expected_message):
    response = device_client.get(path, {"startDate": "2026-01-01", "endDate": end_date})

    assert response.status_code == 400
    assert expected_message in response.json()["message"]
