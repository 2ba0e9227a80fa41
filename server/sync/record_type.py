from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from django.db import models

from core.fields import format_timestamp
from core.serializers import RecordSerializer
from stores.models import Role
from sync.changes import Change, PushContext, Record
from sync.policies import merge_last_writer_wins
from sync.references import Reference


@dataclass(frozen=True)
class ChildTable:
    """A table whose rows are nested in a record under `key`, ordered by their `position` column."""

    key: str
    model: type[models.Model]
    parent_column: str
    # Columns that each row copies from the root row. They are not part of the record.
    inherited_columns: tuple[str, ...] = ()


def build_recent_filter(window_start: datetime, date_column: str = "business_date") -> models.Q:
    """Match the records changed or dated since `window_start`, which is in the store's time zone.

    A device with a fast clock can date a record later than the server received it.
    """
    is_dated_recently = models.Q(**{f"{date_column}__gte": window_start.date()})
    return models.Q(updated_at__gte=window_start) | is_dated_recently


class RecordType:
    """Describes one kind of synced record. The defaults suit a manager's settings record."""

    name: ClassVar[str]
    model: ClassVar[type[models.Model]]
    # One shared instance: building a serializer's fields costs more than validating a record.
    serializer: ClassVar[RecordSerializer]
    child_tables: ClassVar[tuple[ChildTable, ...]] = ()
    store_column: ClassVar[str] = "store_id"
    # The roles that may author or approve a change. None lets anyone.
    writer_roles: ClassVar[tuple[Role, ...] | None] = (Role.MANAGER,)
    is_creatable: ClassVar[bool] = True

    def filter_by_store(self, store_id: UUID) -> models.QuerySet[Any]:
        return self.model._default_manager.filter(**{self.store_column: store_id})

    def serialize_confirmed_record(self, record: Record) -> dict[str, Any]:
        return {
            "type": self.name,
            "revision": record["revision"],
            "updatedAt": format_timestamp(record["updated_at"]),
            "record": self.serializer.to_representation(record),
        }

    def get_working_set_filter(self, window_start: datetime) -> models.Q:
        """Match the records of a first pull. `window_start` is the start of yesterday."""
        return models.Q()

    def list_required_ids(self, store_id: UUID, window_start: datetime) -> list[UUID]:
        """Return the ids of older records that another record of a first pull depends on."""
        return []

    def list_references(self, record: Record) -> Iterable[Reference]:
        return ()

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        """Return a new dictionary with the next version, or raise APIException to reject."""
        return merge_last_writer_wins(stored, change)

    def finalize(self, records: list[Record], context: PushContext) -> None:
        """Set, in bulk and in place, the values of merged `records` that need a query."""

    def verify_saved(self, context: PushContext) -> None:
        """Raise APIException if the saved records break a store-wide invariant."""
