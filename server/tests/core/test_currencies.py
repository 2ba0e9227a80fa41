import pytest

from core.currencies import CURRENCY_SYMBOLS, format_money
from stores.models import CURRENCY_CODES


def test_every_store_currency_has_a_symbol():
    assert set(CURRENCY_SYMBOLS) == set(CURRENCY_CODES)


@pytest.mark.parametrize(
    ("cents", "currency", "expected"),
    [
        (123450, "USD", "$1,234.50"),
        (-5, "EUR", "−€0.05"),
        (0, "USD", "$0.00"),
        (1200, "JPY", "¥1,200"),
    ],
)
def test_money_is_formatted_as_in_the_app(cents, currency, expected):
    assert format_money(cents, currency) == expected
