"""The forms in which a search compares names and phone numbers. Indexes cover both."""

from django.db.models import Func, TextField, Value


def fold_name(name: str | Value) -> Func:
    """Convert a column or a value to upper case without accents. Migration 0007 defines it."""
    return Func(name, function="fold_name", output_field=TextField())


NAME_KEY = fold_name("customer_name")
PHONE_KEY = Func(
    "customer_phone",
    Value("[^0-9]"),
    Value(""),
    Value("g"),
    function="regexp_replace",
    output_field=TextField(),
)
