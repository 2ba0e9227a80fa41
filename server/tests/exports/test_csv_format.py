from decimal import Decimal

import pytest

from exports.csv_format import format_cell, format_phone


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+1+1", "'+1+1"),
        ("-1+1", "'-1+1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("＝1+1", "'＝1+1"),
        (" \t\r=1+1", "'=1+1"),
        ("Lox;=1+1", "Lox;'=1+1"),
        ("Lox\n=1+1", "Lox =1+1"),
        ("007", "'007"),
        ("1/2", "'1/2"),
    ],
)
def test_text_that_excel_would_evaluate_is_escaped(text, expected):
    assert format_cell(text) == expected


@pytest.mark.parametrize(
    "text", ["Café €", "Egg + cheese", "2 × Bagel", '"The Works"', "Lox; dill"]
)
def test_ordinary_text_is_unchanged(text):
    assert format_cell(text) == text


def test_negative_amount_stays_a_number():
    assert format_cell(Decimal("-4.36")) == "-4.36"


@pytest.mark.parametrize(
    ("phone", "expected"),
    [
        ("(212) 555-0100", "(212) 555-0100"),
        ("02079460958", "0207 946 0958"),
        ("+44 20 7946 0958", "'+44 20 7946 0958"),
        (None, ""),
    ],
)
def test_phone_keeps_every_digit(phone, expected):
    assert format_cell(format_phone(phone)) == expected
