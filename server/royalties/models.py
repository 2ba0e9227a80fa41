"""Rates and issued statements. A database trigger refuses any change to the statement tables."""

from datetime import date
from decimal import Decimal

from django.core.validators import MinValueValidator
from django.db import models

from royalties.weeks import get_week_end

ISO_MONDAY = 1
ISO_SUNDAY = 7


class Percentages(models.Model):
    royalty_pct = models.DecimalField(
        "royalty (%)", max_digits=5, decimal_places=3, validators=[MinValueValidator(Decimal(0))]
    )
    marketing_pct = models.DecimalField(
        "marketing (%)", max_digits=5, decimal_places=3, validators=[MinValueValidator(Decimal(0))]
    )

    class Meta:
        abstract = True


class Rate(Percentages):
    store = models.ForeignKey(
        "stores.Store",
        on_delete=models.PROTECT,
        null=True,
        blank=True,
        related_name="+",
        help_text="Leave empty for the chain’s default. A store’s own rate replaces the default.",
    )
    start_date = models.DateField("first day", help_text="A Monday.")
    end_date = models.DateField(
        "last day", null=True, blank=True, help_text="A Sunday, or empty for no end."
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["store", "start_date"], name="one_store_rate_per_day"),
            models.UniqueConstraint(
                fields=["start_date"],
                condition=models.Q(store=None),
                name="one_default_rate_per_day",
                violation_error_message="Another default rate starts on this day.",
            ),
            models.CheckConstraint(
                condition=models.Q(start_date__iso_week_day=ISO_MONDAY),
                name="rate_starts_on_monday",
                violation_error_message="The first day must be a Monday.",
            ),
            models.CheckConstraint(
                condition=models.Q(end_date=None)
                | models.Q(end_date__iso_week_day=ISO_SUNDAY, end_date__gt=models.F("start_date")),
                name="rate_ends_on_later_sunday",
                violation_error_message="The last day must be a Sunday after the first day.",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.store or 'Chain default'} from {self.start_date}"


class Statement(models.Model):
    store = models.ForeignKey(
        "stores.Store", on_delete=models.PROTECT, related_name="+", db_index=False
    )
    week_start = models.DateField("week of")
    currency = models.CharField(max_length=3)
    issued_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["store", "week_start"], name="one_statement_per_week")
        ]

    def __str__(self) -> str:
        return f"{self.store}, week of {self.week_start}"

    @property
    def charge(self) -> "Charge":
        return next(row for row in self.charges.all() if row.week_start == self.week_start)

    @property
    def adjustments(self) -> list["Charge"]:
        return [row for row in self.charges.all() if row.week_start != self.week_start]

    @property
    def total_cents(self) -> int:
        return sum(row.total_cents for row in self.charges.all())


class Charge(Percentages):
    """The fees on a statement's own week or, as an adjustment, on the change in an earlier one."""

    statement = models.ForeignKey(
        Statement, on_delete=models.PROTECT, related_name="charges", db_index=False
    )
    week_start = models.DateField("week of")
    net_sales_cents = models.BigIntegerField()
    royalty_cents = models.BigIntegerField()
    marketing_cents = models.BigIntegerField()

    class Meta:
        ordering = ["-week_start"]
        constraints = [
            models.UniqueConstraint(fields=["statement", "week_start"], name="one_charge_per_week")
        ]

    def __str__(self) -> str:
        return "Sales" if self.week_start == self.statement.week_start else "Adjustment"

    @property
    def week_end(self) -> date:
        return get_week_end(self.week_start)

    @property
    def total_cents(self) -> int:
        return self.royalty_cents + self.marketing_cents
