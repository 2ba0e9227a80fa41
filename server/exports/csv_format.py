"""CSV as Excel expects it: UTF-8 with a byte-order mark, CRLF, and no cell that is a formula."""

import csv
import re
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from decimal import Decimal
from functools import lru_cache
from typing import IO

ENCODING = "utf-8-sig"

# A datetime must already be in the store's time zone.
Cell = str | int | Decimal | date | datetime | None
Row = Sequence[Cell]

WHITESPACE_PATTERN = re.compile(r"[\s\x00-\x1f\x7f]+")
# Where the list separator is a semicolon, Excel also starts a cell after each one in a text.
FORMULA_START_PATTERN = re.compile(r'(^|;)(?=[ "]*[-=+@＝＋－＠])')
# Text such as "007", "1/2" or "1e5", which Excel would convert to a number or a date.
NUMERIC_TEXT_PATTERN = re.compile(r"\d[-\d.,/:eE]*")


def write_rows(file: IO[str], rows: Iterable[Row]) -> None:
    csv.writer(file).writerows(map(format_cell, row) for row in rows)


def format_cell(cell: Cell) -> str:
    """Escape only `str` cells, so that a negative amount stays a number."""
    if cell is None:
        return ""
    if isinstance(cell, str):
        return _escape_text(cell)
    if isinstance(cell, datetime):
        return cell.replace(tzinfo=None).isoformat(" ", "minutes")
    return str(cell)


def format_phone(phone: str | None) -> str | None:
    """Group a bare run of digits, whose leading zero Excel would drop: "0207 946 0958"."""
    return phone and re.sub(r"^(\d+)(\d{3})(\d{4})$", r"\1 \2 \3", phone)


# Most cells repeat: labels, staff names, the currency.
@lru_cache(maxsize=1024)
def _escape_text(text: str) -> str:
    single_line = WHITESPACE_PATTERN.sub(" ", text).strip()
    if NUMERIC_TEXT_PATTERN.fullmatch(single_line):
        return f"'{single_line}"
    return FORMULA_START_PATTERN.sub(r"\1'", single_line)
