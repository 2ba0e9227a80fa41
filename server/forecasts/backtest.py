"""Scores the forecast on past sales. Usage: python -m forecasts.backtest FILE"""

import json
import sys
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from statistics import fmean

from forecasts.method import (
    SHORTAGE_COST,
    WASTE_COST,
    Observation,
    calculate_service_percentile,
    fit_model_before,
)
from forecasts.sales_file import SalesFileError, read_sales_file

# The rows before the first scored one, and the rows between two resets of the fixed par.
PERIOD_ROW_COUNT = 28


@dataclass(frozen=True)
class ScoredDay:
    sold_qty: float
    expected_qty: float
    four_week_mean: float
    suggested_qty: int
    fixed_par: float


def backtest_item(history: list[Observation]) -> Iterator[ScoredDay]:
    quantities = [observation.qty for observation in history]
    quantities_by_weekday: dict[int, list[float]] = defaultdict(list)
    for index, observation in enumerate(history):
        weekday_quantities = quantities_by_weekday[observation.date.weekday()]
        if index >= PERIOD_ROW_COUNT and (model := fit_model_before(history, observation.date)):
            reset_index = index - index % PERIOD_ROW_COUNT
            previous_period = quantities[reset_index - PERIOD_ROW_COUNT : reset_index]
            yield ScoredDay(
                sold_qty=observation.qty,
                expected_qty=model.get_expected_qty(observation.date),
                four_week_mean=fmean(weekday_quantities[-4:] or previous_period),
                suggested_qty=model.get_suggested_qty(observation.date),
                fixed_par=calculate_service_percentile(previous_period),
            )
        weekday_quantities.append(observation.qty)


def calculate_scores(days: list[ScoredDay]) -> dict[str, float | None]:
    """A score is None if its denominator is 0."""
    sold_qty = sum(day.sold_qty for day in days)
    return {
        "wape": _calculate_ratio(
            sum(abs(day.expected_qty - day.sold_qty) for day in days), sold_qty
        ),
        "fourWeekMeanWape": _calculate_ratio(
            sum(abs(day.four_week_mean - day.sold_qty) for day in days), sold_qty
        ),
        "costToFixedParRatio": _calculate_ratio(
            sum(_calculate_cost(day.suggested_qty, day.sold_qty) for day in days),
            sum(_calculate_cost(day.fixed_par, day.sold_qty) for day in days),
        ),
    }


def _calculate_cost(baked_qty: float, demand_qty: float) -> float:
    return max(SHORTAGE_COST * (demand_qty - baked_qty), WASTE_COST * (baked_qty - demand_qty))


def _calculate_ratio(numerator: float, denominator: float) -> float | None:
    return round(numerator / denominator, 4) if denominator else None


def print_scores(path: Path) -> None:
    try:
        histories = read_sales_file(path)
    except SalesFileError as error:
        sys.exit(str(error))
    days = [day for history in histories for day in backtest_item(history)]
    if not days:
        sys.exit(f"No item has more than {PERIOD_ROW_COUNT} rows, so there is no day to score.")
    print(f"items {len(histories)}, scored rows {len(days)}")
    print(json.dumps(calculate_scores(days)))


if __name__ == "__main__":
    print_scores(Path(sys.argv[1]))
