"""An export through Redis and a worker process that runs with the production settings."""

import subprocess
import sys
import time

import pytest
from django.conf import settings as django_settings
from redis import Redis

from exports.tasks import write_export
from tests.builders import build_paid_order, generate_id
from tests.exports.actions import download_rows, get_export, request_export
from tests.processes import TIMEOUT_SECONDS, build_production_environment

pytestmark = pytest.mark.skipif(not django_settings.REDIS_URL, reason="REDIS_URL is not set")


@pytest.fixture
def worker(transactional_db, settings, monkeypatch):
    queue_name = f"test-{generate_id()}"
    settings.CELERY_TASK_ALWAYS_EAGER = False
    monkeypatch.setattr(
        write_export, "delay", lambda *args: write_export.apply_async(args, queue=queue_name)
    )
    environment = build_production_environment()
    arguments = (
        f"-m celery --app config worker --concurrency 1 --queues {queue_name} "
        f"--hostname {queue_name} --without-mingle --without-gossip"
    )
    with subprocess.Popen(
        [sys.executable, *arguments.split()], cwd=settings.BASE_DIR, env=environment
    ) as process:
        yield
        process.terminate()
    with Redis.from_url(settings.REDIS_URL) as redis:
        redis.delete(queue_name, f"_kombu.binding.{queue_name}")


def wait_until_finished(client, export_id):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while (export := get_export(client, export_id))["status"] in ("queued", "running"):
        assert time.monotonic() < deadline, f"Export is unfinished after {TIMEOUT_SECONDS} s"
        time.sleep(0.2)
    return export


def test_worker_writes_the_file(worker, device_client, save_order):
    save_order(build_paid_order(customerName="Café €"))

    export = wait_until_finished(device_client, request_export(device_client).json()["id"])

    [row] = download_rows(export["downloadPath"])
    assert (row["Customer"], row["Total"]) == ("Café €", "2.72")
