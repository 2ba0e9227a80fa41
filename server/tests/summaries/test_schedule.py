from datetime import date, datetime, timedelta

import pytest

from stores.models import Store
from summaries.schedule import list_due_dates
from tests.factories import SETUP_TIME


def build_store(hours="06:00-15:00", *, is_open=True, day_start_hour=0, created_at=SETUP_TIME):
    opens_at, closes_at = hours.split("-")
    return Store(
        time_zone="America/New_York",
        opening_hours=[{"is_open": is_open, "opens_at": opens_at, "closes_at": closes_at}] * 7,
        day_start_hour=day_start_hour,
        created_at=created_at,
    )


DUE_TIMES = {
    "an hour after closing": (build_store(), "2026-01-16", "2026-01-16T16:00-05:00"),
    "closing after midnight": (build_store("18:00-02:00"), "2026-01-16", "2026-01-17T03:00-05:00"),
    "closing after midnight, within the business day": (
        build_store("18:00-02:00", day_start_hour=4),
        "2026-01-16",
        "2026-01-17T03:00-05:00",
    ),
    "open all day": (build_store("00:00-00:00"), "2026-01-16", "2026-01-17T01:00-05:00"),
    "closed": (build_store(is_open=False), "2026-01-16", "2026-01-17T01:00-05:00"),
    "daylight saving starts": (build_store(), "2026-03-08", "2026-03-08T16:00-04:00"),
    "daylight saving ends": (build_store(), "2026-11-01", "2026-11-01T16:00-05:00"),
    "closing in the skipped hour": (
        build_store("18:00-02:30"),
        "2026-03-07",
        "2026-03-08T04:30-04:00",
    ),
}


@pytest.mark.parametrize(("store", "day", "timestamp"), DUE_TIMES.values(), ids=list(DUE_TIMES))
def test_summary_becomes_due(store, day, timestamp):
    due_at = datetime.fromisoformat(timestamp)

    assert date.fromisoformat(day) not in list_due_dates(store, due_at - timedelta(minutes=1))
    assert date.fromisoformat(day) in list_due_dates(store, due_at)


def test_days_before_store_setup_are_never_due():
    store = build_store(created_at=datetime.fromisoformat("2026-01-15T20:00-05:00"))

    due_dates = list_due_dates(store, datetime.fromisoformat("2026-01-16T23:00-05:00"))

    assert due_dates == [date(2026, 1, 16)]
