from datetime import datetime

import pytest

from stores.business_date import get_business_date
from stores.models import Store


@pytest.mark.parametrize(
    ("timestamp", "day_start_hour", "expected_date"),
    [
        ("2026-01-16T01:30Z", 0, "2026-01-15"),
        ("2026-11-02T04:30Z", 0, "2026-11-01"),
        ("2026-01-16T08:59Z", 4, "2026-01-15"),
        ("2026-01-16T09:00Z", 4, "2026-01-16"),
        ("2026-03-08T08:00Z", 4, "2026-03-08"),
    ],
)
def test_business_date_follows_the_store_clock(timestamp, day_start_hour, expected_date):
    store = Store(time_zone="America/New_York", day_start_hour=day_start_hour)

    assert str(get_business_date(store, datetime.fromisoformat(timestamp))) == expected_date
