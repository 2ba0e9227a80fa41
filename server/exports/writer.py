"""Writes an export one business date at a time, so memory does not grow with the date range."""

from datetime import timedelta
from io import TextIOWrapper
from tempfile import TemporaryFile
from typing import IO

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from exports.csv_format import ENCODING, write_rows
from exports.models import UNFINISHED_STATUSES, Export, ExportStatus
from exports.tables import TABLES


def run_attempt(export: Export) -> None:
    try:
        with TextIOWrapper(TemporaryFile(), encoding=ENCODING, newline="") as file:
            _write_table(export, file)
            file.seek(0)
            _save_file(export, file.buffer)
    except Exception:
        _query_current_attempt(export).update(status=ExportStatus.FAILED)
        raise


def _write_table(export: Export, file: IO[str]) -> None:
    table = TABLES[export.kind]
    write_rows(file, [table.header])
    day_count = (export.end_date - export.start_date).days + 1
    for day_index in range(day_count):
        is_current_attempt = _query_current_attempt(export).update(
            progress_pct=100 * day_index // day_count, heartbeat_at=timezone.now()
        )
        if not is_current_attempt:
            return
        business_date = export.start_date + timedelta(days=day_index)
        write_rows(file, table.build_rows(export.store, business_date))


@transaction.atomic
def _save_file(export: Export, file: IO[bytes]) -> None:
    if _query_current_attempt(export).select_for_update().first() is None:
        return
    # An earlier attempt may have been killed while saving.
    default_storage.delete(export.storage_name)
    default_storage.save(export.storage_name, File(file))
    _query_current_attempt(export).update(status=ExportStatus.READY, progress_pct=100)


def _query_current_attempt(export: Export) -> QuerySet[Export]:
    """Return the export's row, or no row once a later attempt has started."""
    return Export.objects.filter(
        id=export.id, attempt_count=export.attempt_count, status__in=UNFINISHED_STATUSES
    )
