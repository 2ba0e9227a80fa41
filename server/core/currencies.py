"""Amounts as people read them. Mirrors `formatMoney` in the app."""

from decimal import Decimal

CURRENCY_SYMBOLS = {
    "USD": "$",
    "CAD": "$",
    "MXN": "$",
    "GBP": "£",
    "EUR": "€",
    "CHF": "Fr.",
    "ILS": "₪",
    "AUD": "$",
    "NZD": "$",
    "JPY": "¥",
}
CURRENCY_CODES = list(CURRENCY_SYMBOLS)
CURRENCIES_WITHOUT_DECIMALS = {"JPY"}


def convert_to_major_units(cents: int, currency: str) -> Decimal:
    return Decimal(cents).scaleb(0 if currency in CURRENCIES_WITHOUT_DECIMALS else -2)


def format_money(cents: int, currency: str) -> str:
    sign = "−" if cents < 0 else ""
    return f"{sign}{CURRENCY_SYMBOLS[currency]}{convert_to_major_units(abs(cents), currency):,}"
