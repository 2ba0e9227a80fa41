from django.db import models


class SummaryLog(models.Model):
    """Marks a business date whose summary has been sent, or needed none."""

    store = models.ForeignKey(
        "stores.Store", on_delete=models.PROTECT, related_name="+", db_index=False
    )
    business_date = models.DateField()
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["store", "business_date"], name="one_summary_per_day")
        ]
