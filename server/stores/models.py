from decimal import Decimal

from django.conf import settings
from django.core.validators import MaxValueValidator, MinValueValidator, RegexValidator
from django.db import models
from django.utils import timezone

from core.currencies import CURRENCY_CODES
from core.models import StoreRecord, SyncedModel

# Algorithm, iteration count, hex salt and hex digest.
PIN_HASH_PATTERN = r"^pbkdf2_sha256\$[1-9]\d{0,4}\$[0-9a-f]{32}\$[0-9a-f]{64}$"


class Store(SyncedModel):
    name = models.CharField(max_length=80)
    tax_rate_pct = models.DecimalField(
        max_digits=5, decimal_places=3, validators=[MinValueValidator(Decimal(0))]
    )
    currency = models.CharField(max_length=3, choices=[(code, code) for code in CURRENCY_CODES])
    time_zone = models.CharField(max_length=64)
    # Seven entries, Monday first.
    opening_hours = models.JSONField()
    late_threshold_min = models.PositiveSmallIntegerField(
        default=10, validators=[MinValueValidator(1), MaxValueValidator(240)]
    )
    day_start_hour = models.PositiveSmallIntegerField(default=0, validators=[MaxValueValidator(23)])
    # How long before its due time a scheduled order reaches the board.
    scheduled_lead_min = models.PositiveSmallIntegerField(
        default=30, validators=[MaxValueValidator(720)]
    )
    # Whether a paid order with nothing to prepare skips the board.
    auto_complete_orders = models.BooleanField(default=False)
    # Part of each sync cursor. The start_sync_epoch command changes it after a restore.
    sync_epoch = models.BigIntegerField(default=0, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    def __str__(self) -> str:
        return self.name


class Role(models.TextChoices):
    MANAGER = "manager"
    CASHIER = "cashier"
    KITCHEN = "kitchen"
    BAKER = "baker"


class StaffMember(StoreRecord):
    auth_user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, null=True, related_name="memberships"
    )
    display_name = models.CharField(max_length=60)
    role = models.CharField(max_length=16, choices=Role.choices)
    pin_hash = models.CharField(max_length=128, validators=[RegexValidator(PIN_HASH_PATTERN)])
    active = models.BooleanField()
    active_updated_at = models.DateTimeField()

    class Meta(StoreRecord.Meta):
        constraints = [
            models.UniqueConstraint(fields=["store", "auth_user"], name="one_membership_per_store")
        ]

    def __str__(self) -> str:
        return self.display_name
