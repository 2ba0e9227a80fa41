"""Reads a `date,item,quantity` CSV file for the back-test."""

import csv
from collections import defaultdict
from contextlib import suppress
from datetime import date
from pathlib import Path

from forecasts.method import Observation

COLUMN_NAMES = ("date", "item", "quantity")
MIN_YEAR = 1900
MAX_QUANTITY = 1e12


class SalesFileError(Exception):
    pass


def read_sales_file(path: Path) -> list[list[Observation]]:
    """Return each item's history in date order. Rows with one date and item are added up."""
    quantities_by_item: dict[str, dict[date, float]] = defaultdict(lambda: defaultdict(float))
    for line_number, (date_text, item, quantity_text) in _read_rows(path):
        if not item:
            raise SalesFileError(f"Line {line_number}: item is empty.")
        day = _parse_date(date_text, line_number)
        quantities_by_item[item][day] += _parse_quantity(quantity_text, line_number)
    return [
        [Observation(day, qty) for day, qty in sorted(quantities.items())]
        for quantities in quantities_by_item.values()
    ]


def _read_rows(path: Path) -> list[tuple[int, list[str]]]:
    """Return each non-blank row's line number, and its cells in the order of COLUMN_NAMES."""
    try:
        with path.open(encoding="utf-8-sig", newline="") as file:
            reader = csv.reader(file, strict=True)
            rows = [(reader.line_num, cells) for cells in reader if "".join(cells).strip()]
    except OSError as error:
        raise SalesFileError(f"Cannot read {path}: {error.strerror}.") from error
    except (UnicodeError, csv.Error) as error:
        raise SalesFileError(f"{path} is not a UTF-8 CSV file: {error}.") from error

    header = [name.strip().lower() for name in rows[0][1]] if rows else []
    if missing_names := [name for name in COLUMN_NAMES if name not in header]:
        raise SalesFileError(f"The header lacks these columns: {', '.join(missing_names)}.")
    for line_number, cells in rows:
        if len(cells) != len(header):
            raise SalesFileError(
                f"Line {line_number}: expected {len(header)} fields, found {len(cells)}."
            )
    return [
        (line_number, [cells[header.index(name)].strip() for name in COLUMN_NAMES])
        for line_number, cells in rows[1:]
    ]


def _parse_date(text: str, line_number: int) -> date:
    with suppress(ValueError):
        if (day := date.fromisoformat(text)).year >= MIN_YEAR:
            return day
    raise SalesFileError(f"Line {line_number}: date must be YYYY-MM-DD, not {text!r}.")


def _parse_quantity(text: str, line_number: int) -> float:
    with suppress(ValueError):
        if 0 <= (quantity := float(text)) <= MAX_QUANTITY:
            return quantity
    raise SalesFileError(
        f"Line {line_number}: quantity must be a number from 0 to {MAX_QUANTITY:g}, not {text!r}."
    )
