"""When a business date's summary is due. Instants are in UTC, where arithmetic ignores DST."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from stores.business_date import get_business_date, get_day_start
from stores.models import Store

DAY = timedelta(days=1)
# Covers the last customers and the drawer count.
DELAY_AFTER_CLOSING = timedelta(hours=1)
# After an outage, summaries older than this many days are no longer sent.
CATCH_UP_DAY_COUNT = 3


def list_due_dates(store: Store, now: datetime) -> list[date]:
    """Return the recent business dates whose summary is due by `now`, oldest first."""
    today = get_business_date(store, now)
    dates = (today - day_offset * DAY for day_offset in range(CATCH_UP_DAY_COUNT, -1, -1))
    return [
        business_date
        for business_date in dates
        if store.created_at < _get_trading_end(store, business_date) <= now - DELAY_AFTER_CLOSING
    ]


def get_closing_time(store: Store, business_date: date) -> datetime | None:
    """Return the end of the last opening period that overlaps the date, or None if it is closed."""
    day_start = get_day_start(store, business_date)
    day_end = get_day_start(store, business_date + DAY)
    periods = (_get_opening_period(store, business_date + offset * DAY) for offset in (-1, 0, 1))
    return max(
        (end for start, end in filter(None, periods) if start < day_end and end > day_start),
        default=None,
    )


def _get_trading_end(store: Store, business_date: date) -> datetime:
    return get_closing_time(store, business_date) or get_day_start(store, business_date + DAY)


def _get_opening_period(store: Store, calendar_date: date) -> tuple[datetime, datetime] | None:
    hours = store.opening_hours[calendar_date.weekday()]
    if not hours["is_open"]:
        return None
    closing_date = calendar_date + DAY if hours["closes_at"] <= hours["opens_at"] else calendar_date
    return (
        _convert_to_instant(store, calendar_date, hours["opens_at"]),
        _convert_to_instant(store, closing_date, hours["closes_at"]),
    )


def _convert_to_instant(store: Store, calendar_date: date, time_of_day: str) -> datetime:
    local_time = time.fromisoformat(time_of_day)
    return datetime.combine(calendar_date, local_time, ZoneInfo(store.time_zone)).astimezone(UTC)
