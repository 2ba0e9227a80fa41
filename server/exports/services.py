from datetime import date, timedelta
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from core.errors import ConflictError
from exports.models import UNFINISHED_STATUSES, Export, ExportStatus
from sync.revisions import lock_store

MAX_UNFINISHED_EXPORT_COUNT = 4
MAX_ATTEMPT_COUNT = 3
HEARTBEAT_TIMEOUT = timedelta(minutes=2)
RETENTION_PERIOD = timedelta(hours=24)


def create_export(*, store_id: UUID, kind: str, start_date: date, end_date: date) -> Export:
    """Return a queued export, or the unfinished one that has the same parameters."""
    parameters = {"kind": kind, "start_date": start_date, "end_date": end_date}
    unfinished_exports = Export.objects.filter(store_id=store_id, status__in=UNFINISHED_STATUSES)
    with lock_store(store_id):
        if export := unfinished_exports.filter(**parameters).first():
            return export
        if unfinished_exports.count() >= MAX_UNFINISHED_EXPORT_COUNT:
            raise ConflictError("Other exports are still being prepared. Try again in a minute.")
        return Export.objects.create(store_id=store_id, **parameters)


@transaction.atomic
def start_attempt(export_id: str) -> Export | None:
    """Mark the export as running. Return None if it is finished or another worker is on it."""
    is_startable = Q(status=ExportStatus.QUEUED) | _build_stalled_condition()
    export = Export.objects.select_for_update().filter(is_startable, id=export_id).first()
    if export is None:
        return None
    export.status = ExportStatus.RUNNING
    export.attempt_count += 1
    export.progress_pct = 0
    export.heartbeat_at = timezone.now()
    export.save()
    return export


@transaction.atomic
def requeue_stalled_exports() -> list[UUID]:
    """Return the ids of the exports whose task was lost, to be published again."""
    stalled_exports = Export.objects.filter(_build_stalled_condition())
    stalled_exports.filter(attempt_count__gte=MAX_ATTEMPT_COUNT).update(status=ExportStatus.FAILED)
    export_ids = [export.id for export in stalled_exports.select_for_update(skip_locked=True)]
    Export.objects.filter(id__in=export_ids).update(
        status=ExportStatus.QUEUED, heartbeat_at=timezone.now()
    )
    return export_ids


def delete_expired_exports() -> None:
    for export in Export.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD):
        storage_name = export.storage_name
        # Deleting the row first waits for a worker that is saving the file.
        with transaction.atomic():
            export.delete()
            default_storage.delete(storage_name)


def _build_stalled_condition() -> Q:
    return Q(status__in=UNFINISHED_STATUSES, heartbeat_at__lt=timezone.now() - HEARTBEAT_TIMEOUT)
