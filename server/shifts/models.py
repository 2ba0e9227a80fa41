from django.core.validators import MaxValueValidator
from django.db import models

from core.models import StoreRecord

MAX_CASH_CENTS = 99_999_999


class DrawerState(models.TextChoices):
    """Declared in merge order: a later state replaces an earlier one."""

    OPEN = "open"
    CLOSED = "closed"


class DrawerSession(StoreRecord):
    """One device's drawer from float to count. Its expected cash is derived, never stored."""

    device_id = models.UUIDField()
    state = models.CharField(max_length=16, choices=DrawerState.choices)
    business_date = models.DateField()
    float_cents = models.PositiveIntegerField(validators=[MaxValueValidator(MAX_CASH_CENTS)])
    opened_at = models.DateTimeField()
    opened_by_id = models.UUIDField()
    counted_cents = models.PositiveIntegerField(
        null=True, validators=[MaxValueValidator(MAX_CASH_CENTS)]
    )
    closed_at = models.DateTimeField(null=True)
    closed_by_id = models.UUIDField(null=True)

    class Meta(StoreRecord.Meta):
        indexes = [
            *StoreRecord.Meta.indexes,
            models.Index(fields=["store", "business_date"], name="drawer_session_date"),
        ]


class CashMovementKind(models.TextChoices):
    PAID_IN = "paid_in"
    PAID_OUT = "paid_out"
    # The drawer was opened, and no cash was recorded as moving.
    NO_SALE = "no_sale"


class CashMovement(StoreRecord):
    device_id = models.UUIDField()
    kind = models.CharField(max_length=16, choices=CashMovementKind.choices)
    amount_cents = models.PositiveIntegerField(validators=[MaxValueValidator(MAX_CASH_CENTS)])
    reason = models.CharField(max_length=200)
    business_date = models.DateField()
    staff_id = models.UUIDField()
    approved_by_id = models.UUIDField(null=True)
    created_at = models.DateTimeField()

    class Meta(StoreRecord.Meta):
        indexes = [
            *StoreRecord.Meta.indexes,
            models.Index(fields=["store", "business_date"], name="cash_movement_date"),
        ]


class TimeEntry(StoreRecord):
    staff_id = models.UUIDField()
    # The date of the clock-in. All of the entry's hours count on it.
    business_date = models.DateField()
    clock_in_at = models.DateTimeField()
    clock_out_at = models.DateTimeField(null=True)
    corrected_by_id = models.UUIDField(null=True)
    correction_reason = models.CharField(max_length=200, null=True)
    # The timestamp of the latest correction's change. It stays on the server.
    corrected_at = models.DateTimeField(null=True, default=None)
    deleted_at = models.DateTimeField(null=True)

    class Meta(StoreRecord.Meta):
        indexes = [
            *StoreRecord.Meta.indexes,
            models.Index(fields=["store", "business_date"], name="time_entry_date"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(clock_out_at__gte=models.F("clock_in_at")),
                name="time_entry_in_order",
            )
        ]
