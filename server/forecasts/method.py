"""The daily forecast: the recent level of sales, times the weekday's usual share. No I/O."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from itertools import pairwise
from math import inf
from statistics import fmean, median, quantiles

MIN_HISTORY_DAY_COUNT = 14
MAX_HISTORY_DAY_COUNT = 84
# Dough is mixed the day before, when the last complete day is the one before that.
LEAD_TIME = timedelta(days=2)
# Both are fractions of the price.
SHORTAGE_COST = 0.7
WASTE_COST = 0.3
# The newsvendor rule: this percentile of demand has the lowest expected cost.
SERVICE_PERCENTILE = round(100 * SHORTAGE_COST / (SHORTAGE_COST + WASTE_COST))
SMOOTHING_WEIGHTS = (0.1, 0.2, 0.3, 0.4, 0.5)
# In median day-to-day changes, each of which is about one standard deviation.
OUTLIER_LIMIT = 2


@dataclass(frozen=True)
class Observation:
    """One item's demand on a day on which it was offered. A closed day has no observation."""

    date: date
    qty: float
    is_sold_out: bool = False


@dataclass(frozen=True)
class DemandModel:
    level: float
    # What the suggested quantity adds to `level`.
    safety_margin: float
    # By `date.weekday()`. A weekday without observations counts as average.
    weekday_factors: dict[int, float]

    def get_expected_qty(self, day: date) -> float:
        return self.level * self.weekday_factors.get(day.weekday(), 1)

    def get_suggested_qty(self, day: date) -> int:
        qty = (self.level + self.safety_margin) * self.weekday_factors.get(day.weekday(), 1)
        return max(0, round(qty))


def fit_demand_model(history: Sequence[Observation]) -> DemandModel | None:
    """Fit `history`, which is in date order. Return None if it is shorter than two weeks."""
    if len(history) < MIN_HISTORY_DAY_COUNT:
        return None
    observations = _raise_sold_out_days(history[-MAX_HISTORY_DAY_COUNT:])
    weekday_means = _calculate_weekday_means(observations)
    overall_mean = fmean(weekday_means.values())
    if overall_mean == 0:
        return DemandModel(level=0, safety_margin=0, weekday_factors={})

    factors = {weekday: mean / overall_mean for weekday, mean in weekday_means.items()}
    adjusted_quantities = [
        observation.qty / factor
        for observation in observations
        if (factor := factors[observation.date.weekday()])
    ]
    max_error = _calculate_max_error(adjusted_quantities)
    level, errors = min(
        (_smooth_level(adjusted_quantities, weight, max_error) for weight in SMOOTHING_WEIGHTS),
        key=lambda fit: sum(map(abs, fit[1])),
    )
    return DemandModel(level, calculate_service_percentile(errors), factors)


def fit_model_before(history: Sequence[Observation], day: date) -> DemandModel | None:
    """Fit the part of `history` that was known when the dough for `day` was mixed."""
    end_index = bisect_right(history, day - LEAD_TIME, key=lambda observation: observation.date)
    return fit_demand_model(history[:end_index])


def calculate_service_percentile(values: Sequence[float]) -> float:
    if len(values) == 1:
        return values[0]
    return quantiles(values, n=100, method="inclusive")[SERVICE_PERCENTILE - 1]


def _calculate_weekday_means(observations: Iterable[Observation]) -> dict[int, float]:
    quantities_by_weekday = defaultdict(list)
    for observation in observations:
        quantities_by_weekday[observation.date.weekday()].append(observation.qty)
    return {weekday: fmean(quantities) for weekday, quantities in quantities_by_weekday.items()}


def _raise_sold_out_days(observations: Sequence[Observation]) -> list[Observation]:
    """Count a sold-out day as at least an ordinary day: its `qty` is only a lower bound."""
    means = _calculate_weekday_means(day for day in observations if not day.is_sold_out)
    return [
        replace(day, qty=max(day.qty, means.get(day.date.weekday(), 0))) if day.is_sold_out else day
        for day in observations
    ]


def _calculate_max_error(quantities: list[float]) -> float:
    changes = [abs(later - earlier) for earlier, later in pairwise(quantities)]
    # A mostly constant series has no scale by which to recognize an outlier.
    return OUTLIER_LIMIT * median(changes or [0]) or inf


def _smooth_level(
    quantities: list[float], weight: float, max_error: float
) -> tuple[float, list[float]]:
    """Return the exponentially smoothed level and each day's error.

    Each error is capped at `max_error` before it moves the level, so one holiday changes little.
    """
    level = fmean(quantities[:7])
    errors = []
    for qty in quantities:
        error = qty - level
        errors.append(error)
        level += weight * max(-max_error, min(max_error, error))
    return level, errors
