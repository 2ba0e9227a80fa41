import pytest
from pytest_django.asserts import assertContains

from royalties.models import Statement

pytestmark = pytest.mark.usefixtures("default_rate")

STATEMENTS_PATH = "/admin/royalties/statement/"


@pytest.fixture
def statement_path(save_sale, issue_on):
    save_sale("2026-01-16", 10_000)
    issue_on("2026-01-19")
    return f"{STATEMENTS_PATH}{Statement.objects.get().id}/"


def submit_rate(admin_client, **overrides):
    form = {"start_date": "2026-02-02", "royalty_pct": "5.5", "marketing_pct": "2", **overrides}
    return admin_client.post("/admin/royalties/rate/add/", form, follow=True)


def test_chain_adds_a_default_rate(admin_client):
    assertContains(submit_rate(admin_client), "Chain default from 2026-02-02")


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"start_date": "2026-02-03"}, "The first day must be a Monday."),
        ({"start_date": "2026-01-05"}, "Another default rate starts on this day."),
        ({"start_date": ""}, "This field is required."),
        ({"end_date": "2026-02-07"}, "The last day must be a Sunday after the first day."),
        ({"end_date": "2026-02-01"}, "The last day must be a Sunday after the first day."),
        ({"royalty_pct": "-1"}, "greater than or equal to 0"),
    ],
)
def test_invalid_rate_is_explained(admin_client, overrides, expected_message):
    assertContains(submit_rate(admin_client, **overrides), expected_message)


def test_statement_shows_its_amounts(statement_path, admin_client):
    assertContains(admin_client.get(STATEMENTS_PATH), "$7.00")
    assertContains(admin_client.get(f"{statement_path}change/"), "$100.00")


def test_statements_are_read_only(statement_path, admin_client):
    paths = [f"{STATEMENTS_PATH}add/", f"{statement_path}change/", f"{statement_path}delete/"]

    assert [admin_client.post(path).status_code for path in paths] == [403, 403, 403]
