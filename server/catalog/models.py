from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from core.models import StoreRecord
from core.money import MAX_PRICE_CENTS

ILLUSTRATIONS = [
    "bagel-plain",
    "bagel-everything",
    "bagel-sesame",
    "bagel-poppy",
    "bagel-cinnamon-raisin",
    "bagel-onion",
    "bagel-salt",
    "bagel-whole-wheat",
    "bagel-cheese",
    "bagel-blueberry",
    "bagel-egg",
    "bagel-pumpernickel",
    "dozen",
    "sandwich-egg",
    "sandwich-lox",
    "sandwich-deli",
    "spread",
    "coffee",
    "iced-coffee",
    "tea",
    "juice",
    "cookie",
]
MAX_SELECTION_COUNT = 99


class Category(StoreRecord):
    name = models.CharField(max_length=80)
    sort_order = models.IntegerField()
    deleted_at = models.DateTimeField(null=True)


class MenuItem(StoreRecord):
    category = models.ForeignKey(Category, on_delete=models.PROTECT, related_name="items")
    name = models.CharField(max_length=120)
    price_cents = models.PositiveIntegerField(validators=[MaxValueValidator(MAX_PRICE_CENTS)])
    sort_order = models.IntegerField()
    active = models.BooleanField()
    baked_product = models.BooleanField()
    illustration = models.CharField(max_length=32, choices=[(name, name) for name in ILLUSTRATIONS])
    deleted_at = models.DateTimeField(null=True)


class ModifierGroup(StoreRecord):
    name = models.CharField(max_length=80)
    item_ids = ArrayField(models.UUIDField())
    sort_order = models.IntegerField()
    min_select = models.PositiveSmallIntegerField()
    max_select = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(MAX_SELECTION_COUNT)]
    )
    # Whether one option can be chosen several times, as in a mixed dozen.
    allow_repeats = models.BooleanField()
    deleted_at = models.DateTimeField(null=True)

    class Meta(StoreRecord.Meta):
        constraints = [
            models.CheckConstraint(
                condition=models.Q(min_select__lte=models.F("max_select")),
                name="modifier_min_within_max",
            )
        ]


class ModifierOption(models.Model):
    id = models.UUIDField(primary_key=True)
    group = models.ForeignKey(ModifierGroup, on_delete=models.CASCADE, related_name="options")
    position = models.PositiveSmallIntegerField()
    name = models.CharField(max_length=80)
    price_delta_cents = models.IntegerField(
        validators=[MinValueValidator(-MAX_PRICE_CENTS), MaxValueValidator(MAX_PRICE_CENTS)]
    )
    is_default = models.BooleanField()
