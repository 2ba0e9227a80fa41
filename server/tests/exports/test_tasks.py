from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from exports.models import Export
from exports.services import start_attempt
from exports.tables import TABLES, Table
from exports.tasks import sweep_exports, write_export
from exports.writer import run_attempt
from tests.concurrency import run_concurrently
from tests.exports.actions import request_export


@pytest.fixture
def export_id(device_client):
    """A queued export whose task has not been published."""
    return request_export(device_client).json()["id"]


@pytest.fixture
def sweep_after(set_server_time, django_capture_on_commit_callbacks):
    def advance_and_sweep(**duration):
        set_server_time((timezone.now() + timedelta(**duration)).isoformat())
        with django_capture_on_commit_callbacks(execute=True):
            sweep_exports()

    return advance_and_sweep


def get_outcome():
    return Export.objects.values_list("status", "attempt_count").get()


def test_second_run_does_nothing(export_id):
    write_export(export_id)
    write_export(export_id)

    assert get_outcome() == ("ready", 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_write_once(store):
    export = Export.objects.create(
        store=store, kind="tax", start_date="2026-01-16", end_date="2026-01-16"
    )

    run_concurrently(*[lambda: write_export(export.id)] * 2)

    assert get_outcome() == ("ready", 1)


def test_progress_advances_with_each_day(export_rows, monkeypatch):
    progress_table = Table(["Progress"], lambda *_: Export.objects.values_list("progress_pct"))
    monkeypatch.setitem(TABLES, "orders", progress_table)

    assert [row["Progress"] for row in export_rows(endDate="2026-01-19")] == ["0", "25", "50", "75"]


def test_export_requested_while_the_broker_is_down_is_swept_up(run_export, sweep_after):
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr("exports.tasks.write_export", Mock(delay=Mock(side_effect=ConnectionError)))
        assert run_export()["status"] == "queued"

    sweep_after(minutes=3)

    assert get_outcome() == ("ready", 1)


@pytest.mark.parametrize(("minutes", "expected"), [(1, ("running", 1)), (3, ("ready", 2))])
def test_sweep_restarts_an_attempt_only_once_it_stalls(export_id, sweep_after, minutes, expected):
    start_attempt(export_id)

    sweep_after(minutes=minutes)

    assert get_outcome() == expected


def test_export_fails_after_three_stalled_attempts(export_id, sweep_after):
    Export.objects.update(status="running", attempt_count=3)

    sweep_after(minutes=3)

    assert get_outcome() == ("failed", 3)


def test_superseded_attempt_saves_no_file(export_id):
    export = start_attempt(export_id)
    Export.objects.update(attempt_count=2)

    run_attempt(export)

    assert get_outcome() == ("running", 2)
    assert not default_storage.exists(export.storage_name)


def test_storage_error_fails_the_export(export_id, monkeypatch):
    storage = Mock(save=Mock(side_effect=OSError("No space left")))
    monkeypatch.setattr("exports.writer.default_storage", storage)

    with pytest.raises(OSError, match="No space left"):
        write_export(export_id)

    assert get_outcome() == ("failed", 1)


@pytest.mark.parametrize(("hours", "is_kept"), [(23, True), (25, False)])
def test_file_is_deleted_after_a_day(export_id, sweep_after, hours, is_kept):
    write_export(export_id)

    sweep_after(hours=hours)

    assert Export.objects.exists() is is_kept
    assert default_storage.exists(f"exports/{export_id}.csv") is is_kept
