import uuid

from django.db import models
from django.utils import timezone


class SyncedModel(models.Model):
    """The root row of a record that devices sync."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # The store's revision when the record last changed. Pulls page over it.
    revision = models.BigIntegerField(default=0, editable=False)
    # The timestamp of the newest change merged into the record.
    updated_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


class StoreRecord(SyncedModel):
    store = models.ForeignKey(
        "stores.Store", on_delete=models.PROTECT, related_name="+", db_index=False
    )

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["store", "revision"], name="%(class)s_revision")]
