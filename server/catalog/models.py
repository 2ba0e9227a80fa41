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
MAX_PAR_LEVEL = 9999


class Allergen(models.TextChoices):
    WHEAT = "wheat"
    SESAME = "sesame"
    MILK = "milk"
    EGG = "egg"
    FISH = "fish"
    SHELLFISH = "shellfish"
    SOY = "soy"
    PEANUT = "peanut"
    TREE_NUT = "tree_nut"


class TaxClass(models.TextChoices):
    TAXABLE = "taxable"
    TAXABLE_IF_PREPARED = "taxable_if_prepared"
    EXEMPT = "exempt"


class DiscountKind(models.TextChoices):
    PERCENT = "percent"
    AMOUNT = "amount"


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
    photo_key = models.UUIDField(null=True, default=None, db_index=True)
    tax_class = models.CharField(
        max_length=24, choices=TaxClass.choices, default=TaxClass.TAXABLE.value
    )
    allergens = ArrayField(
        models.CharField(max_length=16, choices=Allergen.choices), default=list, blank=True
    )
    # False for an item that is handed over as it is, unless a chosen option prepares it.
    made_to_order = models.BooleanField(default=True)
    par_level = models.PositiveSmallIntegerField(
        default=0, validators=[MaxValueValidator(MAX_PAR_LEVEL)]
    )
    # Seven pars, Monday first, that replace par_level.
    weekday_pars = ArrayField(models.PositiveSmallIntegerField(), null=True, default=None)
    boil_seconds = models.PositiveSmallIntegerField(
        default=60, validators=[MaxValueValidator(3600)]
    )
    oven_minutes = models.PositiveSmallIntegerField(
        null=True, default=None, validators=[MinValueValidator(1), MaxValueValidator(240)]
    )
    recipe = models.ForeignKey(
        "production.Recipe", on_delete=models.PROTECT, null=True, related_name="items"
    )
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
    # Whether choosing it counts as preparing the item, as toasting does.
    is_preparation = models.BooleanField(default=False)
    # The baked item of which each choice uses one piece.
    stock_item_id = models.UUIDField(null=True, default=None)
    allergens = ArrayField(
        models.CharField(max_length=16, choices=Allergen.choices), default=list, blank=True
    )


class SoldOutFlag(StoreRecord):
    """Shares its id with the item or option that it marks, so all devices edit one record."""

    # The business date on which it is sold out, or null if it is on sale.
    sold_out_date = models.DateField(null=True)


class DiscountPreset(StoreRecord):
    name = models.CharField(max_length=60)
    kind = models.CharField(max_length=16, choices=DiscountKind.choices)
    value = models.PositiveIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(MAX_PRICE_CENTS)],
        help_text="Cents, or thousandths of a percent.",
    )
    sort_order = models.IntegerField()
    deleted_at = models.DateTimeField(null=True)
