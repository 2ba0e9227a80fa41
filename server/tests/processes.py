"""Server processes that run with the production settings."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from urllib.parse import urlsplit

import httpx
from django.conf import settings
from django.db import connection

TIMEOUT_SECONDS = 120


def build_production_environment(**overrides):
    """Return the environment of a process that uses the test database."""
    url = urlsplit(os.environ["DATABASE_URL"])
    database_name = connection.settings_dict["NAME"]
    return os.environ | {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATABASE_URL": f"{url.scheme}://{url.netloc}/{database_name}?{url.query}",
        "MEDIA_ROOT": settings.MEDIA_ROOT,
        **overrides,
    }


@contextmanager
def run_api_process(**environment_overrides):
    """Yield a client that reaches a new uvicorn process as the reverse proxy would."""
    environment = build_production_environment(ALLOWED_HOSTS="127.0.0.1", **environment_overrides)
    # Requests wait in this socket's backlog until the process has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "uvicorn", "config.asgi:application"]
        with (
            subprocess.Popen(
                [*command, f"--fd={listener.fileno()}"],
                cwd=settings.BASE_DIR,
                env=environment,
                pass_fds=[listener.fileno()],
            ) as process,
            httpx.Client(
                base_url=f"http://127.0.0.1:{listener.getsockname()[1]}",
                headers={"X-Forwarded-Proto": "https"},
                timeout=TIMEOUT_SECONDS,
                trust_env=False,
            ) as client,
        ):
            try:
                yield client
            finally:
                process.kill()
