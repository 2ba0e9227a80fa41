import json
from datetime import date, timedelta

import pytest

from forecasts.backtest import backtest_item, print_scores
from forecasts.method import Observation
from forecasts.sales_file import read_sales_file
from tests.forecasts.builders import MONDAY, build_history

HEADER = "date,item,quantity\n"


@pytest.fixture
def write_file(tmp_path):
    def write_text(text):
        path = tmp_path / "sales.csv"
        path.write_text(text)
        return path

    return write_text


@pytest.fixture
def score_quantities(write_file, capsys):
    def get_scores(quantities):
        rows = [f"{MONDAY + timedelta(index)},Plain,{qty}" for index, qty in enumerate(quantities)]
        print_scores(write_file(HEADER + "\n".join(rows)))
        return json.loads(capsys.readouterr().out.splitlines()[-1])

    return get_scores


def test_scores_only_the_rows_after_the_first_28(score_quantities):
    assert score_quantities([40] * 28 + [50, 30]) == {
        "wape": 0.25,
        "fourWeekMeanWape": 0.25,
        "costToFixedParRatio": 1,
    }


def test_score_without_a_denominator_is_null(score_quantities):
    assert set(score_quantities([0] * 30).values()) == {None}


def test_fixed_par_resets_every_28_rows_to_the_70th_percentile():
    pars = [day.fixed_par for day in backtest_item(build_history(range(57)))]

    assert pars == pytest.approx([18.9] * 28 + [46.9])


def test_reads_a_spreadsheet_export_in_any_order(write_file):
    text = (
        "\ufeffItem,Date,Quantity\r\n"
        '"Salt, coarse",2026-01-06,2.5\r\n'
        '"Salt, coarse", 2026-01-05 ,3\r\n'
        '"Salt, coarse",2026-01-05,4\r\n'
        ",,\r\n"
    )

    assert read_sales_file(write_file(text)) == [
        [Observation(date(2026, 1, 5), 7), Observation(date(2026, 1, 6), 2.5)]
    ]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "The header lacks these columns: date, item, quantity."),
        ("date,item\n", "The header lacks these columns: quantity."),
        (HEADER, "No item has more than 28 rows, so there is no day to score."),
        (HEADER + "2026-01-05,Plain", "Line 2: expected 3 fields, found 2."),
        (HEADER + "2026-01-05,,1", "Line 2: item is empty."),
        (HEADER + "2026-02-30,Plain,1", "Line 2: date must be YYYY-MM-DD, not '2026-02-30'."),
        *[
            (
                f"{HEADER}2026-01-05,Plain,{text}",
                f"Line 2: quantity must be a number from 0 to 1e+12, not '{text}'.",
            )
            for text in ["", "-1", "nan", "inf", "many"]
        ],
    ],
)
def test_malformed_file_exits_with_one_line(write_file, text, expected_message):
    with pytest.raises(SystemExit) as exit_info:
        print_scores(write_file(text))

    assert exit_info.value.code == expected_message


def test_missing_file_exits_with_the_reason(tmp_path):
    with pytest.raises(SystemExit, match="No such file or directory"):
        print_scores(tmp_path / "missing.csv")
