from smtplib import SMTPException
from unittest.mock import patch

import pytest

from stores.models import Role, Store
from summaries.tasks import send_nightly_summaries
from tests.builders import build_order_line, build_paid_order, pay_order
from tests.clients import save_record
from tests.concurrency import run_concurrently
from tests.factories import SETUP_TIME, StaffMemberFactory, UserFactory
from tests.order_builders import build_discounted_order

CLOSED_WEEK = [{"is_open": False, "opens_at": "06:00", "closes_at": "15:00"}] * 7


@pytest.fixture(autouse=True)
def first_evening(manager, set_server_time):
    Store.objects.update(created_at="2026-01-16T05:00-05:00")
    set_server_time("2026-01-16T21:00Z")


def test_summary_states_the_days_figures(save_order, mailoutbox):
    save_order(pay_order(build_discounted_order()))

    send_nightly_summaries()

    [message] = mailoutbox
    assert message.subject == "Court Street: $7.20 net sales on Fri, Jan 16"
    assert "$7.20 net sales\n1 order, $8.00 average ticket\n" in message.body
    assert "Gross sales: $8.00\nDiscounts: −$0.80\nNet sales: $7.20\nTax: $0.64\n" in message.body
    assert "2 × Plain bagel" in message.alternatives[0].content


def test_only_active_managers_with_accounts_receive_it(store, manager, mailoutbox):
    StaffMemberFactory(store=store, auth_user=UserFactory(email="second@example.com"))
    StaffMemberFactory(store=store)
    StaffMemberFactory(store=store, auth_user=UserFactory(), active=False)
    StaffMemberFactory(store=store, auth_user=UserFactory(is_active=False))
    StaffMemberFactory(store=store, auth_user=UserFactory(), role=Role.CASHIER)

    send_nightly_summaries()

    assert [message.to for message in mailoutbox] == [
        [manager.auth_user.email, "second@example.com"]
    ]


def test_other_stores_sales_are_left_out(manager, other_store_client, mailoutbox):
    save_record(other_store_client, "order", build_paid_order())

    send_nightly_summaries()

    [message] = [message for message in mailoutbox if message.to == [manager.auth_user.email]]
    assert "No sales were recorded" in message.body


def test_second_run_sends_nothing(mailoutbox):
    send_nightly_summaries()
    send_nightly_summaries()

    assert len(mailoutbox) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_send_once(mailoutbox):
    run_concurrently(send_nightly_summaries, send_nightly_summaries)

    assert len(mailoutbox) == 1


def test_failed_send_is_retried_by_the_next_run(mailoutbox):
    with (
        patch("django.core.mail.EmailMessage.send", side_effect=SMTPException),
        pytest.raises(SMTPException),
    ):
        send_nightly_summaries()

    send_nightly_summaries()

    assert len(mailoutbox) == 1


def test_run_after_an_outage_sends_three_missed_days(mailoutbox):
    Store.objects.update(created_at=SETUP_TIME)

    send_nightly_summaries()

    days = [message.subject.split(", ")[-1] for message in mailoutbox]
    assert days == ["Jan 13", "Jan 14", "Jan 15", "Jan 16"]


@pytest.mark.parametrize("sale_count", [0, 1])
def test_closed_day_is_mailed_only_with_sales(save_order, set_server_time, mailoutbox, sale_count):
    Store.objects.update(opening_hours=CLOSED_WEEK)
    for _ in range(sale_count):
        save_order(build_paid_order())
    set_server_time("2026-01-17T06:00Z")

    send_nightly_summaries()

    assert len(mailoutbox) == sale_count


def test_names_stay_text_in_the_subject_and_both_bodies(save_order, mailoutbox):
    Store.objects.update(name="B&B <i>\r\nCourt Street")
    save_order(build_paid_order(lines=[build_order_line(nameSnapshot="<b>Café €</b>")]))

    send_nightly_summaries()

    [message] = mailoutbox
    html = message.alternatives[0].content
    assert message.subject == "B&B <i> Court Street: $2.50 net sales on Fri, Jan 16"
    assert "1 × <b>Café €</b>: $2.50" in message.body
    assert "&amp;" not in message.body
    assert "1 × &lt;b&gt;Café €&lt;/b&gt;" in html
    assert "<i>" not in html
