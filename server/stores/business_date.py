from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from stores.models import Store


def get_business_date(store: Store, instant: datetime) -> date:
    """Return the date of `instant` in the store's time zone; days begin at `day_start_hour`."""
    local_time = instant.astimezone(ZoneInfo(store.time_zone))
    return (local_time - timedelta(hours=store.day_start_hour)).date()


def get_day_start(store: Store, business_date: date) -> datetime:
    return datetime.combine(business_date, time(store.day_start_hour), ZoneInfo(store.time_zone))
