from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db.models import Q, QuerySet

from shifts.models import DrawerSession, DrawerState, TimeEntry
from sync.record_type import build_recent_filter


@dataclass(frozen=True)
class WorkedEntry:
    entry: TimeEntry
    # 0 without a clock-out. Excludes minutes that an earlier entry of the same person covers.
    worked_minutes: int


def build_recent_drawer_filter(window_start: datetime) -> Q:
    return build_recent_filter(window_start) | Q(state=DrawerState.OPEN)


def list_long_drawer_sessions(*, store_id: UUID, window_start: datetime) -> list[DrawerSession]:
    """Return the sessions of a first pull that were opened before `window_start`."""
    sessions = DrawerSession.objects.filter(store_id=store_id, opened_at__lt=window_start)
    return list(sessions.filter(build_recent_drawer_filter(window_start)))


def build_session_filter(session: DrawerSession) -> Q:
    """Match the payments, refunds or cash movements made during `session` on its device."""
    since_opening = Q(device_id=session.device_id, created_at__gte=session.opened_at)
    return (
        since_opening & Q(created_at__lte=session.closed_at) if session.closed_at else since_opening
    )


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
