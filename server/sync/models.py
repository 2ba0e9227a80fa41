from django.db import models


class StoreRevision(models.Model):
    """A store's revision counter. Its row lock serializes all writes to the store's records."""

    store = models.OneToOneField(
        "stores.Store", on_delete=models.PROTECT, primary_key=True, related_name="+"
    )
    revision = models.BigIntegerField()

    def allocate(self) -> int:
        """Return the next revision. `lock_store` saves the counter."""
        self.revision += 1
        return self.revision


class ChangeLogEntry(models.Model):
    """The outcome of one pushed change. It makes retries idempotent and is the audit trail."""

    store = models.ForeignKey(
        "stores.Store", on_delete=models.PROTECT, related_name="+", db_index=False
    )
    change_id = models.UUIDField()
    device_id = models.UUIDField()
    record_type = models.CharField(max_length=40)
    record_id = models.UUIDField()
    staff_id = models.UUIDField()
    approved_by_id = models.UUIDField(null=True)
    timestamp = models.DateTimeField()
    received_at = models.DateTimeField(auto_now_add=True)
    rejection_status = models.PositiveSmallIntegerField(null=True)
    rejection_reason = models.TextField(blank=True)
    # ASCII-escaped JSON text: a jsonb column would refuse NUL characters and lone surrogates.
    rejected_record = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["store", "change_id"], name="change_logged_once")
        ]
