"""Order tables.

Item, staff and device ids are plain UUID columns, not foreign keys: a sale must be stored even if
the change that created its item or cashier was rejected.
"""

from decimal import Decimal

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex, OpClass
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from catalog.models import Allergen, TaxClass
from core.models import StoreRecord
from core.money import MAX_PRICE_CENTS
from orders.search_keys import NAME_KEY, PHONE_KEY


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
IS_UNSETTLED = models.Q(state__in=UNFINISHED_STATES) | ~models.Q(review_flags=[])


class KitchenState(models.TextChoices):
    """The progress of an order that was sent to the kitchen unpaid. Declared in merge order."""

    UNSENT = "unsent"
    QUEUED = "queued"
    IN_PROGRESS = "in_progress"
    READY = "ready"


class ReviewFlag(models.TextChoices):
    OVERPAID = "overpaid"
    OVER_REFUNDED = "over_refunded"
    DISCARDED_LINES = "discarded_lines"
    DOUBTFUL_APPROVAL = "doubtful_approval"
    AMOUNT_MISMATCH = "amount_mismatch"
    REFUND_FAILED = "refund_failed"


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
    kitchen_state = models.CharField(
        max_length=16, choices=KitchenState.choices, default=KitchenState.UNSENT.value
    )
    # When the order reaches the kitchen, if not by being paid. In the future while scheduled.
    kitchen_at = models.DateTimeField(null=True, default=None)
    kitchen_ready_at = models.DateTimeField(null=True, default=None)
    due_at = models.DateTimeField(null=True, default=None)
    # The business date on which the order became paid, and so counts as a sale.
    paid_date = models.DateField(null=True, default=None)
    allergies = ArrayField(
        models.CharField(max_length=16, choices=Allergen.choices), default=list, blank=True
    )
    discount = models.JSONField(null=True, default=None)
    # The order's own discount plus those of its lines.
    discount_cents = models.PositiveIntegerField(default=0)
    subtotal_cents = models.PositiveIntegerField()
    tax_cents = models.PositiveIntegerField()
    total_cents = models.PositiveIntegerField()
    lines_updated_at = models.DateTimeField()
    # One id per edit of the lines, oldest first. It tells a stale copy from a concurrent edit.
    edit_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    review_flags = ArrayField(
        models.CharField(max_length=24, choices=ReviewFlag.choices), default=list
    )
    # When a flag was last raised. An earlier review clears nothing.
    flagged_at = models.DateTimeField(null=True, default=None)
    reviewed_at = models.DateTimeField(null=True, default=None)
    reviewed_by_id = models.UUIDField(null=True, default=None)
    created_by = models.UUIDField()
    created_at = models.DateTimeField()

    class Meta(StoreRecord.Meta):
        indexes = [
            *StoreRecord.Meta.indexes,
            models.Index(
                fields=["store", "kitchen_at"],
                condition=models.Q(kitchen_at__isnull=False),
                name="order_kitchen_at",
            ),
            models.Index(fields=["store", "updated_at"], name="order_updated_at"),
            models.Index(fields=["store", "paid_date"], name="order_paid_date"),
            models.Index(fields=["store"], condition=IS_UNSETTLED, name="order_unsettled"),
            GinIndex(
                models.F("store"),
                OpClass(NAME_KEY, name="gin_trgm_ops"),
                condition=models.Q(customer_name__isnull=False),
                name="order_customer_name",
            ),
            GinIndex(
                models.F("store"),
                OpClass(PHONE_KEY, name="gin_trgm_ops"),
                condition=models.Q(customer_phone__isnull=False),
                name="order_customer_phone",
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["store", "business_date", "number"], name="order_number_unique_per_day"
            ),
            models.CheckConstraint(
                condition=models.Q(
                    total_cents=models.F("subtotal_cents")
                    - models.F("discount_cents")
                    + models.F("tax_cents")
                ),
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
    tax_class = models.CharField(
        max_length=24, choices=TaxClass.choices, default=TaxClass.TAXABLE.value
    )
    discount = models.JSONField(null=True, default=None)
    # The line's own discount plus its share of the order's.
    discount_cents = models.PositiveIntegerField(default=0)
    # The line's share of the order's tax.
    tax_cents = models.PositiveIntegerField(default=0)


class PaymentMethod(models.TextChoices):
    CASH = "cash"
    CARD = "card"
    ONLINE = "online"


class PaymentStatus(models.TextChoices):
    PENDING = "pending"
    CAPTURED = "captured"
    FAILED = "failed"
    REFUNDED = "refunded"


class MoneyMovement(models.Model):
    id = models.UUIDField(primary_key=True)
    # A copy of the order's, so that one index finds a store's rows for a range of dates.
    store_id = models.UUIDField()
    position = models.PositiveSmallIntegerField()
    method = models.CharField(max_length=16, choices=PaymentMethod.choices)
    amount_cents = models.PositiveIntegerField(help_text="Includes tax, but not the tip.")
    tip_cents = models.PositiveIntegerField(
        default=0, validators=[MaxValueValidator(MAX_PRICE_CENTS)]
    )
    business_date = models.DateField()
    staff_id = models.UUIDField()
    device_id = models.UUIDField()
    created_at = models.DateTimeField()

    class Meta:
        abstract = True


class Payment(MoneyMovement):
    order = models.ForeignKey(Order, on_delete=models.PROTECT, related_name="payments")
    status = models.CharField(max_length=16, choices=PaymentStatus.choices)
    tendered_cents = models.PositiveIntegerField(null=True)
    provider_ref = models.CharField(max_length=200, null=True, default=None)
    qr_payload = models.CharField(max_length=1000, null=True, default=None)

    class Meta:
        indexes = [
            models.Index(
                fields=["created_at"],
                condition=models.Q(status=PaymentStatus.PENDING),
                name="payment_pending",
            ),
            models.Index(fields=["store_id", "business_date"], name="payment_store_date"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(
                    tendered_cents__gte=models.F("amount_cents") + models.F("tip_cents")
                ),
                name="payment_tender_covers_amount",
            ),
            models.UniqueConstraint(
                fields=["provider_ref"],
                condition=models.Q(provider_ref__isnull=False),
                name="payment_provider_ref_unique",
            ),
        ]


class RefundKind(models.TextChoices):
    SALE = "sale"
    # Cancels a payment without reducing sales: an overpayment returned, or a wrong tender.
    REVERSAL = "reversal"


class RefundStatus(models.TextChoices):
    PENDING = "pending"
    COMPLETED = "completed"
    FAILED = "failed"


class Refund(MoneyMovement):
    order = models.ForeignKey(Order, on_delete=models.PROTECT, related_name="refunds")
    payment = models.ForeignKey(Payment, on_delete=models.PROTECT, related_name="refunds")
    kind = models.CharField(max_length=16, choices=RefundKind.choices)
    status = models.CharField(max_length=16, choices=RefundStatus.choices)
    tax_cents = models.PositiveIntegerField()
    # The refunded quantities. If a refund spans several payments, its first row holds them all.
    lines = models.JSONField()
    reason = models.CharField(max_length=200)
    approved_by_id = models.UUIDField()

    class Meta:
        indexes = [
            models.Index(
                fields=["created_at"],
                condition=models.Q(status=RefundStatus.PENDING),
                name="refund_pending",
            ),
            models.Index(fields=["store_id", "business_date"], name="refund_store_date"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(tax_cents__lte=models.F("amount_cents")),
                name="refund_amount_includes_tax",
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
