import pytest

from royalties.models import Rate
from royalties.tasks import issue_statements
from stores.models import Store
from tests.builders import build_order_line, build_paid_order


@pytest.fixture
def default_rate(store):
    """5% and 2% for the whole chain. The store is set up in the week of Monday, January 12."""
    Store.objects.update(created_at="2026-01-14T12:00Z")
    return Rate.objects.create(start_date="2026-01-05", royalty_pct=5, marketing_pct=2)


@pytest.fixture
def save_sale(save_order):
    def save_paid_order(business_date, cents):
        lines = [build_order_line(unitPriceCents=cents)]
        return save_order(build_paid_order(businessDate=business_date, lines=lines))

    return save_paid_order


@pytest.fixture
def issue_on(device_client, set_server_time):
    """A function that runs the task at a time in New York, and returns the store's statements."""

    def issue_and_list(day, time_of_day="00:00"):
        set_server_time(f"{day}T{time_of_day}-05:00")
        issue_statements()
        return device_client.get("/royalties").json()["statements"]

    return issue_and_list
