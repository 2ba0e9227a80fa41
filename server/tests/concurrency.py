from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

TIMEOUT_SECONDS = 30


def run_concurrently(*functions):
    """Call each function on its own thread and database connection, and return their results."""
    barrier = Barrier(len(functions), timeout=TIMEOUT_SECONDS)

    def call_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
