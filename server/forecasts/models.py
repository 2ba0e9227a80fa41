from django.db import models

from core.models import StoreRecord


class Forecast(StoreRecord):
    """One baked item's coming days. Only the server writes it."""

    item_id = models.UUIDField(unique=True)
    history_day_count = models.PositiveSmallIntegerField()
    # The business date on which it was calculated.
    business_date = models.DateField()
    # The store's revision when the calculation began to read.
    source_revision = models.BigIntegerField()
    # `business_date` and the next seven. Empty while the history is shorter than two weeks.
    days = models.JSONField()


class DailyResult(models.Model):
    """How a baked item did on a past day. Each refresh of the forecasts derives these again."""

    store = models.ForeignKey(
        "stores.Store", on_delete=models.PROTECT, related_name="+", db_index=False
    )
    item_id = models.UUIDField()
    date = models.DateField()
    # What the forecast gave when the day's dough was mixed. Null without enough history.
    expected_qty = models.PositiveIntegerField(null=True)
    # Excludes scheduled orders, as the forecast does.
    sold_qty = models.PositiveIntegerField()
    baked_qty = models.PositiveIntegerField()
    wasted_qty = models.PositiveIntegerField()
    is_sold_out = models.BooleanField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["store", "date", "item_id"], name="one_result_per_item_and_day"
            )
        ]
