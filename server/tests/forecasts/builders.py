from datetime import date, timedelta

from forecasts.method import Observation

MONDAY = date(2026, 1, 5)


def build_history(quantities):
    return [Observation(MONDAY + timedelta(index), qty) for index, qty in enumerate(quantities)]
