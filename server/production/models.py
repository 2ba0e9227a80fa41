from decimal import Decimal

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from core.models import StoreRecord

MAX_RETARD_HOURS = 168
MAX_STOCK_COUNT = 9999


class Recipe(StoreRecord):
    name = models.CharField(max_length=80)
    # Flour is the implicit 100%. An ingredient named as a flour is a share of it.
    ingredients = models.JSONField()
    piece_weight_g = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(5000)]
    )
    min_retard_h = models.PositiveSmallIntegerField(
        validators=[MaxValueValidator(MAX_RETARD_HOURS)]
    )
    max_retard_h = models.PositiveSmallIntegerField(
        validators=[MaxValueValidator(MAX_RETARD_HOURS)]
    )
    deleted_at = models.DateTimeField(null=True)

    class Meta(StoreRecord.Meta):
        constraints = [
            models.CheckConstraint(
                condition=models.Q(min_retard_h__lte=models.F("max_retard_h")),
                name="recipe_retard_window_in_order",
            )
        ]


class DoughState(models.TextChoices):
    """Declared in merge order: a later state replaces an earlier one."""

    MIXED = "mixed"
    BULK_PROOF = "bulk_proof"
    SHAPED = "shaped"
    RETARDING = "retarding"
    READY = "ready"
    DISCARDED = "discarded"
    USED = "used"


UNFINISHED_DOUGH_STATES = [
    DoughState.MIXED,
    DoughState.BULK_PROOF,
    DoughState.SHAPED,
    DoughState.RETARDING,
    DoughState.READY,
]


class DoughBatch(StoreRecord):
    recipe_id = models.UUIDField()
    recipe_snapshot = models.JSONField()
    # Tells the unfinished batches of one recipe apart: "Classic dough #3".
    batch_number = models.PositiveSmallIntegerField()
    flour_kg = models.DecimalField(
        max_digits=6,
        decimal_places=3,
        validators=[MinValueValidator(Decimal("0.5")), MaxValueValidator(Decimal(100))],
    )
    expected_pieces = models.PositiveIntegerField()
    state = models.CharField(max_length=16, choices=DoughState.choices)
    business_date = models.DateField()
    staff_id = models.UUIDField()
    # The manager who allowed it to be marked ready early.
    approved_by_id = models.UUIDField(null=True)
    mixed_at = models.DateTimeField()
    bulk_proof_at = models.DateTimeField(null=True)
    shaped_at = models.DateTimeField(null=True)
    retard_start_at = models.DateTimeField(null=True)
    ready_at = models.DateTimeField(null=True)
    used_at = models.DateTimeField(null=True)
    discarded_at = models.DateTimeField(null=True)
    discard_reason = models.CharField(max_length=200, null=True)


class BakeState(models.TextChoices):
    """Declared in merge order: a later state replaces an earlier one."""

    PLANNED = "planned"
    BOILING = "boiling"
    BAKING = "baking"
    CANCELLED = "cancelled"
    DONE = "done"


UNFINISHED_BAKE_STATES = [BakeState.PLANNED, BakeState.BOILING, BakeState.BAKING]


class BakeBatch(StoreRecord):
    item_id = models.UUIDField()
    dough_batch = models.ForeignKey(
        DoughBatch, on_delete=models.PROTECT, null=True, related_name="bake_batches"
    )
    qty = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(500)]
    )
    # Pieces lost in the oven. They count as waste and never reach the stock.
    lost_qty = models.PositiveSmallIntegerField()
    state = models.CharField(max_length=16, choices=BakeState.choices)
    # The date on which it was planned, until it is done; then the date on which it finished.
    business_date = models.DateField()
    staff_id = models.UUIDField()
    # The manager who allowed baking from dough that was not ready.
    approved_by_id = models.UUIDField(null=True)
    boil_seconds = models.PositiveSmallIntegerField()
    oven_minutes = models.PositiveSmallIntegerField()
    boil_ends_at = models.DateTimeField(null=True)
    oven_ends_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField()
    started_at = models.DateTimeField(null=True)
    oven_start_at = models.DateTimeField(null=True)
    done_at = models.DateTimeField(null=True)
    cancelled_at = models.DateTimeField(null=True)

    class Meta(StoreRecord.Meta):
        indexes = [
            *StoreRecord.Meta.indexes,
            models.Index(fields=["store", "business_date"], name="bake_batch_date"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(lost_qty__lte=models.F("qty")), name="bake_loss_within_qty"
            )
        ]


class WasteReason(models.TextChoices):
    STALE = "stale"
    BURNT = "burnt"
    MISSHAPEN = "misshapen"
    DROPPED = "dropped"
    DONATED = "donated"
    LEFTOVER = "leftover"
    OTHER = "other"


class StockCount(StoreRecord):
    """An append-only entry: either a count (`on_hand`) or a waste log (`wasted`)."""

    item_id = models.UUIDField()
    date = models.DateField()
    at = models.DateTimeField()
    on_hand = models.PositiveSmallIntegerField(
        null=True, validators=[MaxValueValidator(MAX_STOCK_COUNT)]
    )
    wasted = models.PositiveSmallIntegerField(validators=[MaxValueValidator(MAX_STOCK_COUNT)])
    waste_reason = models.CharField(max_length=16, choices=WasteReason.choices, null=True)
    staff_id = models.UUIDField()

    class Meta(StoreRecord.Meta):
        indexes = [
            *StoreRecord.Meta.indexes,
            models.Index(fields=["store", "date"], name="stock_count_date"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(on_hand__isnull=False, wasted=0)
                | models.Q(on_hand__isnull=True, wasted__gt=0),
                name="stock_entry_is_count_or_waste",
            )
        ]
