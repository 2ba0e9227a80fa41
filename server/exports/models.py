import uuid

from django.db import models


class ExportKind(models.TextChoices):
    ORDERS = "orders"
    ITEM_SALES = "item_sales"
    TAX = "tax"
    HOURS = "hours"


class ExportStatus(models.TextChoices):
    QUEUED = "queued"
    RUNNING = "running"
    READY = "ready"
    FAILED = "failed"


UNFINISHED_STATUSES = [ExportStatus.QUEUED, ExportStatus.RUNNING]


class Export(models.Model):
    """A request for one CSV file, which covers an inclusive range of business dates."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    store = models.ForeignKey("stores.Store", on_delete=models.PROTECT, related_name="+")
    kind = models.CharField(max_length=16, choices=ExportKind.choices)
    start_date = models.DateField()
    end_date = models.DateField()
    status = models.CharField(
        max_length=16, choices=ExportStatus.choices, default=ExportStatus.QUEUED.value
    )
    progress_pct = models.PositiveSmallIntegerField(default=0)
    # Also a fencing token: only the worker that started the latest attempt may write.
    attempt_count = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(auto_now_add=True)
    # When the task was last published, or last reported progress.
    heartbeat_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(start_date__lte=models.F("end_date")),
                name="export_dates_in_order",
            )
        ]

    @property
    def storage_name(self) -> str:
        return f"exports/{self.id}.csv"
