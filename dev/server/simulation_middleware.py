"""Lets the sync simulation set its scratch server's clock, and kill it inside a transaction."""

import signal
from collections.abc import Callable
from datetime import datetime
from itertools import count
from typing import Any
from unittest.mock import patch

from django.db import connection
from django.http import HttpRequest, HttpResponse
from django.utils import timezone


class SimulationMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response
        self.now = timezone.now()
        patch.object(timezone, "now", lambda: self.now).start()

    def __call__(self, request: HttpRequest) -> HttpResponse:
        if timestamp := request.headers.get("Simulated-Time"):
            self.now = datetime.fromisoformat(timestamp)
        if write_count := request.headers.get("Kill-After-Writes"):
            self.kill_during_request(request, int(write_count))
        return self.get_response(request)

    def kill_during_request(self, request: HttpRequest, write_count: int) -> None:
        """Kill this process after `write_count` SQL writes, or else after the commit."""
        write_numbers = count(1)

        def execute_statement(execute: Callable[..., Any], sql: str, *args: Any) -> Any:
            result = execute(sql, *args)
            if sql.startswith(("INSERT", "UPDATE")) and next(write_numbers) == write_count:
                signal.raise_signal(signal.SIGKILL)
            return result

        with connection.execute_wrapper(execute_statement):
            self.get_response(request)
        signal.raise_signal(signal.SIGKILL)
