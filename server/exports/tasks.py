from uuid import UUID

from celery import shared_task
from django.db import transaction

from exports.services import delete_expired_exports, requeue_stalled_exports, start_attempt
from exports.writer import run_attempt


@shared_task
def write_export(export_id: str) -> None:
    if export := start_attempt(export_id):
        run_attempt(export)


@shared_task
def sweep_exports() -> None:
    """Publish again the tasks that the broker or a worker lost, and delete expired files."""
    for export_id in requeue_stalled_exports():
        enqueue_export(export_id)
    delete_expired_exports()


def enqueue_export(export_id: UUID) -> None:
    # robust: if the broker is down, the export stays queued until `sweep_exports` publishes it.
    transaction.on_commit(lambda: write_export.delay(str(export_id)), robust=True)
