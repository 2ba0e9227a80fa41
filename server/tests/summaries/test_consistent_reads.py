"""A summary spans several queries, and a push may commit between them."""

from datetime import date

import pytest

from reports.tenders import sum_tenders_and_cash
from summaries.services import send_summary_once
from tests.builders import BUSINESS_DATE, pay_order
from tests.concurrency import run_concurrently
from tests.order_builders import build_order_of_871


@pytest.mark.django_db(transaction=True)
def test_payments_match_sales_while_a_push_commits(store, save_order, mailoutbox, monkeypatch):
    save_order(pay_order(build_order_of_871()))

    def push_before_summing(scope):
        run_concurrently(lambda: save_order(pay_order(build_order_of_871())))
        return sum_tenders_and_cash(scope)

    monkeypatch.setattr("reports.selectors.sum_tenders_and_cash", push_before_summing)

    send_summary_once(store=store, business_date=date.fromisoformat(BUSINESS_DATE))

    [message] = mailoutbox
    assert "$8.00 net sales" in message.subject
    assert "Cash: $8.71" in message.body
