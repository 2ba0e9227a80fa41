from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection, transaction


@contextmanager
def read_snapshot() -> Iterator[None]:
    """Run the queries on one snapshot, which neither waits for writers nor blocks them.

    A record or a report spans several queries. Otherwise a push that commits between them would
    pair one version's totals with the next version's lines.
    """
    if connection.in_atomic_block:
        # The isolation level belongs to the caller's transaction.
        yield
        return
    with transaction.atomic(), connection.cursor() as cursor:
        # JIT compilation of these queries takes longer than running them.
        cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ; SET LOCAL jit = off")
        yield
