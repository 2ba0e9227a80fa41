"""A week is seven business dates, Monday to Sunday, and is identified by its Monday."""

from datetime import date, datetime, timedelta

from stores.business_date import get_business_date
from stores.models import Store

WEEK = timedelta(weeks=1)


def get_week_start(store: Store, instant: datetime) -> date:
    business_date = get_business_date(store, instant)
    return business_date - timedelta(days=business_date.weekday())


def get_week_end(week_start: date) -> date:
    return week_start + timedelta(days=6)
