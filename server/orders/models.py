"""Order tables.

Item, staff and device ids are plain UUID columns, not foreign keys: a sale must be stored even if
the change that created its item or cashier was rejected.
"""

from decimal import Decimal

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from core.models import StoreRecord
from core.money import MAX_PRICE_CENTS


class OrderState(models.TextChoices):
    """Declared in merge order: a later state replaces an earlier one."""

    OPEN = "open"
    VOIDED = "voided"
    PAID = "paid"
    IN_PROGRESS = "in_progress"
    READY = "ready"
    COMPLETED = "completed"
    REFUNDED = "refunded"


UNPAID_STATES = [OrderState.OPEN, OrderState.VOIDED]
UNFINISHED_STATES = [OrderState.OPEN, OrderState.PAID, OrderState.IN_PROGRESS, OrderState.READY]
IS_UNSETTLED = models.Q(state__in=UNFINISHED_STATES)


class OrderType(models.TextChoices):
    DINE_IN = "dine_in"
    TAKEOUT = "takeout"
    PHONE_PICKUP = "phone_pickup"


class Order(StoreRecord):
    number = models.PositiveIntegerField()
    provisional_number = models.PositiveIntegerField(null=True)
    provisional_device_name = models.CharField(max_length=40, null=True)
    business_date = models.DateField()
    type = models.CharField(max_length=16, choices=OrderType.choices)
    customer_name = models.CharField(max_length=60, null=True)
    customer_phone = models.CharField(max_length=24, null=True)
    state = models.CharField(max_length=16, choices=OrderState.choices)
    tax_rate_pct = models.DecimalField(
        max_digits=5, decimal_places=3, validators=[MinValueValidator(Decimal(0))]
    )
    subtotal_cents = models.PositiveIntegerField()
    tax_cents = models.PositiveIntegerField()
    total_cents = models.PositiveIntegerField()
    lines_updated_at = models.DateTimeField()
    created_by = models.UUIDField()
    created_at = models.DateTimeField()

    class Meta(StoreRecord.Meta):
        indexes = [
            *StoreRecord.Meta.indexes,
            models.Index(fields=["store", "updated_at"], name="order_updated_at"),
            models.Index(fields=["store"], condition=IS_UNSETTLED, name="order_unsettled"),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["store", "business_date", "number"], name="order_number_unique_per_day"
            ),
            models.CheckConstraint(
                condition=models.Q(total_cents=models.F("subtotal_cents") + models.F("tax_cents")),
                name="order_total_adds_up",
            ),
        ]


class OrderLine(models.Model):
    id = models.UUIDField(primary_key=True)
    order = models.ForeignKey(Order, on_delete=models.CASCADE, related_name="lines")
    position = models.PositiveSmallIntegerField()
    item_id = models.UUIDField(db_index=True)
    name_snapshot = models.CharField(max_length=120)
    unit_price_cents = models.PositiveIntegerField(validators=[MaxValueValidator(MAX_PRICE_CENTS)])
    qty = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(999)]
    )
    # An option chosen several times appears once per choice.
    modifiers = models.JSONField()
    note = models.CharField(max_length=200, null=True)


class PaymentMethod(models.TextChoices):
    CASH = "cash"


class PaymentStatus(models.TextChoices):
    CAPTURED = "captured"


class Payment(models.Model):
    id = models.UUIDField(primary_key=True)
    order = models.ForeignKey(Order, on_delete=models.PROTECT, related_name="payments")
    position = models.PositiveSmallIntegerField()
    method = models.CharField(max_length=16, choices=PaymentMethod.choices)
    status = models.CharField(max_length=16, choices=PaymentStatus.choices)
    amount_cents = models.PositiveIntegerField()
    tendered_cents = models.PositiveIntegerField(null=True)
    business_date = models.DateField()
    staff_id = models.UUIDField()
    device_id = models.UUIDField()
    created_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(tendered_cents__gte=models.F("amount_cents")),
                name="payment_tender_covers_amount",
            )
        ]


class OrderEvent(models.Model):
    id = models.UUIDField(primary_key=True)
    order = models.ForeignKey(
        Order, on_delete=models.CASCADE, related_name="events", db_index=False
    )
    position = models.PositiveSmallIntegerField()
    from_state = models.CharField(max_length=16, choices=OrderState.choices)
    to_state = models.CharField(max_length=16, choices=OrderState.choices)
    staff_id = models.UUIDField()
    at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["order", "to_state"], name="one_event_per_order_state")
        ]
