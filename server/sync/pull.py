from collections import defaultdict
from dataclasses import replace
from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import QuerySet, Value
from django.utils import timezone

from core.compiled_queries import CompiledQuery, declare_parameter
from stores.business_date import get_business_date, get_day_start
from stores.models import Store
from sync.cursor import Cursor
from sync.pages import Page
from sync.registry import RECORD_TYPES
from sync.repository import load_records
from sync.revisions import get_head_revision
from sync.snapshots import read_snapshot


def pull_records(*, store: Store, cursor: Cursor | None, limit: int) -> Page:
    """Return up to `limit` records changed after `cursor`; without one, start the working set."""
    head_revision = get_head_revision(store.id)
    cursor = cursor or _create_first_cursor(store, head_revision)
    cursor.check_revision(head_revision)
    if cursor.revision == head_revision:
        return Page(records=[], start_revision=head_revision, cursor=cursor)

    if cursor.revision < cursor.snapshot_revision:
        end_revision = cursor.snapshot_revision
        window_start = datetime.fromtimestamp(
            cursor.window_start_seconds, ZoneInfo(store.time_zone)
        )
    else:
        end_revision, window_start = head_revision, None

    revision_range = (cursor.revision + 1, end_revision)
    page_keys = _list_page_keys(store.id, revision_range, window_start, limit)
    if len(page_keys) == limit:
        reached_revision = page_keys[-1]["revision"]
        key_count = _query_changed_keys(store.id, revision_range, window_start).count()
    else:
        reached_revision, key_count = end_revision, len(page_keys)
    return Page(
        records=_load_page(store.id, page_keys),
        start_revision=cursor.revision,
        cursor=replace(cursor, revision=reached_revision),
        has_more=reached_revision < head_revision,
        remaining_count=max(0, key_count - limit),
    )


def _create_first_cursor(store: Store, head_revision: int) -> Cursor:
    yesterday = get_business_date(store, timezone.now()) - timedelta(days=1)
    return Cursor(
        revision=0,
        snapshot_revision=head_revision,
        window_start_seconds=int(get_day_start(store, yesterday).timestamp()),
    )


def _list_page_keys(
    store_id: UUID, revision_range: tuple[int, int], window_start: datetime | None, limit: int
) -> list[dict[str, Any]]:
    first_revision, last_revision = revision_range
    # A revision belongs to at most one record, so a short range needs no LIMIT.
    if window_start is None and last_revision - first_revision < limit:
        return _compile_range_query().fetch_rows(
            store_id=store_id, first_revision=first_revision, last_revision=last_revision
        )
    keys = _query_changed_keys(store_id, revision_range, window_start)
    return list(keys.order_by("revision")[:limit])


@cache
def _compile_range_query() -> CompiledQuery:
    revision_range = (declare_parameter("first_revision"), declare_parameter("last_revision"))
    keys = _query_changed_keys(declare_parameter("store_id"), revision_range, window_start=None)
    return CompiledQuery(keys.order_by("revision"))


def _query_changed_keys(
    store_id: UUID, revision_range: tuple[int, int], window_start: datetime | None
) -> QuerySet[Any, dict[str, Any]]:
    queries = []
    for record_type in RECORD_TYPES.values():
        rows = record_type.filter_by_store(store_id).filter(revision__range=revision_range)
        if window_start:
            required_rows = rows.filter(
                id__in=record_type.list_required_ids(store_id, window_start)
            )
            rows = rows.filter(record_type.get_working_set_filter(window_start)) | required_rows
        queries.append(rows.values("id", "revision", type_name=Value(record_type.name)))
    return queries[0].union(*queries[1:], all=True)


@read_snapshot()
def _load_page(store_id: UUID, page_keys: list[dict[str, Any]]) -> list[dict[str, Any]]:
    ids_by_type = defaultdict(list)
    for key in page_keys:
        ids_by_type[key["type_name"]].append(key["id"])
    return [
        RECORD_TYPES[type_name].serialize_confirmed_record(record)
        for type_name, ids in ids_by_type.items()
        for record in load_records(RECORD_TYPES[type_name], store_id, ids).values()
    ]
