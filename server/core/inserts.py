from collections.abc import Sequence
from typing import TypeVar

import pgbulk
from django.db import connection
from django.db.models import Model

# COPY costs less per row than INSERT, but takes a second round trip.
MIN_COPY_ROW_COUNT = 20

Instance = TypeVar("Instance", bound=Model)


def insert_instances(model: type[Instance], instances: Sequence[Instance]) -> None:
    """Insert `instances` with one statement. Their auto-incremented ids may stay unset."""
    if len(instances) < MIN_COPY_ROW_COUNT:
        model._default_manager.bulk_create(instances)
        return
    # Without this, a violated constraint raises psycopg's exception instead of Django's.
    with connection.wrap_database_errors:
        pgbulk.copy(model._default_manager.all(), instances)
