from datetime import date

import pytest

from shifts.selectors import iterate_worked_entries
from tests.builders import BUSINESS_DATE, TIMESTAMP
from tests.clients import pull_records, save_record
from tests.shift_builders import build_time_entry

DATE_RANGE = {"startDate": "2026-01-12", "endDate": BUSINESS_DATE}


def save_entry(client, clock_in, clock_out, **overrides):
    """Save an entry on January 16 as a manager's correction. The times are in UTC."""
    entry = build_time_entry(
        staffId=client.staff_id,
        clockInAt=f"{BUSINESS_DATE}T{clock_in}Z",
        clockOutAt=clock_out and f"{BUSINESS_DATE}T{clock_out}Z",
        correctedById=client.staff_id,
        correctionReason="Forgot",
    )
    return save_record(client, "timeEntry", entry | overrides, approvedById=client.staff_id)


def list_worked_minutes(store):
    business_date = date.fromisoformat(BUSINESS_DATE)
    rows = iterate_worked_entries(
        store_id=store.id, start_date=business_date, end_date=business_date
    )
    return [row.worked_minutes for row in rows]


@pytest.mark.parametrize(
    ("shifts", "expected_minutes"),
    [
        ([("11:00:50", "19:05:10")], [485]),
        ([("11:00", "19:00"), ("11:05", "19:10")], [480, 10]),
        ([("11:00", "19:00"), ("12:00", "13:00"), ("14:00", "20:00")], [480, 0, 60]),
        ([("11:00", None), ("11:05", "19:00")], [0, 475]),
    ],
)
def test_each_worked_minute_counts_once(device_client, store, shifts, expected_minutes):
    for shift in shifts:
        save_entry(device_client, *shift)

    assert list_worked_minutes(store) == expected_minutes


def test_overlap_with_the_previous_date_is_not_counted_again(device_client, store):
    save_entry(device_client, "04:00", "12:00", businessDate="2026-01-15")
    save_entry(device_client, "11:00", "13:00")

    assert list_worked_minutes(store) == [60]


@pytest.mark.parametrize(
    ("today", "clock_out", "expected_count"),
    [("2026-01-23", "12:00", 1), ("2026-01-25", "12:00", 0), ("2026-03-01", None, 1)],
)
def test_first_pull_has_recent_and_open_entries(
    device_client, set_server_time, today, clock_out, expected_count
):
    save_entry(device_client, "11:00", clock_out)
    set_server_time(f"{today}T14:00:00Z")

    assert len(pull_records(device_client, "timeEntry")) == expected_count


def test_route_lists_the_undeleted_entries_of_the_range(device_client):
    expected_entry = save_entry(device_client, "11:00", "12:00")
    save_entry(device_client, "13:00", "14:00", deletedAt=TIMESTAMP)
    save_entry(device_client, "15:00", "16:00", businessDate="2026-01-17")

    assert device_client.get("/time-entries", DATE_RANGE).json() == [expected_entry]


def test_route_omits_the_entries_of_another_store(device_client, other_store_client):
    save_entry(device_client, "11:00", "12:00")

    assert other_store_client.get("/time-entries", DATE_RANGE).json() == []


@pytest.mark.parametrize("end_date", ["2026-01-11", "2026-02-12"])
def test_route_rejects_a_reversed_or_long_range(device_client, end_date):
    response = device_client.get("/time-entries", DATE_RANGE | {"endDate": end_date})

    assert response.status_code == 400
    assert response.json()["message"] == "Choose a range of 1 to 31 days."
