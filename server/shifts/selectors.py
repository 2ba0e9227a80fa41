from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet

from shifts.models import TimeEntry


@dataclass(frozen=True)
class WorkedEntry:
    entry: TimeEntry
    # 0 without a clock-out. Excludes minutes that an earlier entry of the same person covers.
    worked_minutes: int


def query_time_entries(*, store_id: UUID, start_date: date, end_date: date) -> QuerySet[TimeEntry]:
    """Return the undeleted entries of the inclusive date range, in clock-in order."""
    return TimeEntry.objects.filter(
        store_id=store_id, business_date__range=(start_date, end_date), deleted_at=None
    ).order_by("clock_in_at", "id")


def iterate_worked_entries(
    *, store_id: UUID, start_date: date, end_date: date
) -> Iterator[WorkedEntry]:
    """Yield each entry of the inclusive date range with its minutes, in clock-in order.

    Mirrors `listWorkedEntries` in the app.
    """
    covered_until_by_staff_id: dict[UUID, int] = {}
    # An overnight entry of the previous date can overlap the first entries of the range.
    previous_date = start_date - timedelta(days=1)
    entries = query_time_entries(store_id=store_id, start_date=previous_date, end_date=end_date)
    for entry in entries.iterator():
        start_minute = max(
            _get_epoch_minute(entry.clock_in_at), covered_until_by_staff_id.get(entry.staff_id, 0)
        )
        end_minute = max(start_minute, _get_epoch_minute(entry.clock_out_at or entry.clock_in_at))
        covered_until_by_staff_id[entry.staff_id] = end_minute
        if entry.business_date >= start_date:
            yield WorkedEntry(entry, worked_minutes=end_minute - start_minute)


def _get_epoch_minute(instant: datetime) -> int:
    """Drop the seconds, so that a duration equals the difference of the displayed times."""
    return int(instant.timestamp()) // 60
