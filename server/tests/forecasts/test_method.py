from dataclasses import replace
from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from forecasts.method import fit_demand_model, fit_model_before
from tests.forecasts.builders import MONDAY, build_history

SATURDAY = date(2026, 1, 10)


def test_13_days_give_no_model():
    assert fit_demand_model(build_history([40] * 13)) is None


def test_constant_sales_need_no_safety_margin():
    model = fit_demand_model(build_history([40] * 14))

    assert (model.get_expected_qty(MONDAY), model.get_suggested_qty(MONDAY)) == (40, 40)


def test_each_weekday_keeps_its_pattern():
    model = fit_demand_model(build_history([40, 40, 40, 40, 40, 100, 80] * 4))

    assert model.get_expected_qty(MONDAY) == pytest.approx(40)
    assert model.get_expected_qty(SATURDAY) == pytest.approx(100)


def test_level_follows_a_lasting_change():
    model = fit_demand_model(build_history([40] * 28 + [80] * 14))

    assert model.get_expected_qty(MONDAY) == pytest.approx(80, abs=0.1)


def test_one_holiday_barely_moves_the_next_day():
    model = fit_demand_model(build_history([98, 102] * 41 + [98, 300]))

    assert model.get_expected_qty(MONDAY) == pytest.approx(100, abs=3)


def test_missing_days_do_not_lower_the_level():
    history = build_history([40] * 35)

    assert fit_demand_model(history[:20] + history[30:]).get_expected_qty(MONDAY) == 40


def test_sold_out_days_do_not_lower_the_level():
    history = build_history([40] * 21 + [10] * 7)
    history[21:] = [replace(day, is_sold_out=True) for day in history[21:]]

    assert fit_demand_model(history).get_expected_qty(MONDAY) == 40


def test_suggestion_covers_the_busier_of_two_equally_likely_days():
    model = fit_demand_model(build_history([90, 110] * 28))

    assert model.get_expected_qty(MONDAY) == pytest.approx(100, abs=1)
    assert model.get_suggested_qty(MONDAY) == 111


def test_model_before_a_day_omits_that_day_and_the_previous_one():
    history = build_history([40] * 28 + [900, 900])

    assert fit_model_before(history, history[-1].date).get_expected_qty(MONDAY) == 40


def test_model_before_a_day_includes_two_days_earlier():
    history = build_history([40] * 27 + [80, 40, 40])

    assert fit_model_before(history, history[-1].date).get_expected_qty(MONDAY) > 40


@settings(derandomize=True, deadline=None)
@given(st.lists(st.sampled_from([0, 0, 1, 7, 9999]), min_size=14, max_size=40))
def test_sparse_sales_give_no_negative_quantity(quantities):
    model = fit_demand_model(build_history(quantities))

    assert model.get_expected_qty(MONDAY) >= 0
    assert model.get_suggested_qty(MONDAY) >= 0
