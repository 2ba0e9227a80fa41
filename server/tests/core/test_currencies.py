import pytest

from core.currencies import format_money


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
