"""A push of many new records, whose rows are saved with COPY instead of INSERT."""

import pytest

from core.inserts import MIN_COPY_ROW_COUNT
from orders.models import Order, OrderLine
from tests.builders import (
    LATER_TIMESTAMP,
    build_change,
    build_line_modifier,
    build_order_line,
    build_paid_order,
)
from tests.clients import get_rejection, pull_records, push_changes
from tests.sync.samples import SAMPLE_BUILDERS, save_sample

# COPY's null marker, delimiters, end marker and escape; an array literal; multibyte text.
SPECIAL_TEXTS = ["\\N", "a\tb", "a\nb", "a\n\\.\nb", "a\\", '{"a",b}', "Café 🥯"]


def build_backlog(build_order=build_paid_order):
    return [build_change("order", build_order()) for _ in range(MIN_COPY_ROW_COUNT)]


@pytest.mark.parametrize("record_type", SAMPLE_BUILDERS)
def test_copied_record_equals_the_pulled_record(
    device_client, record_type, set_server_time, monkeypatch
):
    monkeypatch.setattr("core.inserts.MIN_COPY_ROW_COUNT", 1)
    set_server_time(LATER_TIMESTAMP)

    record = save_sample(device_client, record_type)

    assert record in pull_records(device_client, record_type)


@pytest.mark.parametrize("text", SPECIAL_TEXTS)
def test_text_column_keeps_its_text(device_client, text):
    push_changes(device_client, build_backlog(lambda: build_paid_order(customerName=text)))

    assert {order.customer_name for order in Order.objects.all()} == {text}


@pytest.mark.parametrize("text", SPECIAL_TEXTS)
def test_json_column_keeps_its_text(device_client, text):
    modifiers = [build_line_modifier(name=text)]
    changes = build_backlog(lambda: build_paid_order(lines=[build_order_line(modifiers=modifiers)]))

    push_changes(device_client, changes)

    assert {line.modifiers[0]["name"] for line in OrderLine.objects.all()} == {text}


def test_repeated_backlog_returns_the_first_results(device_client):
    changes = build_backlog()
    first_results = push_changes(device_client, changes)

    assert push_changes(device_client, changes) == first_results


def test_constraint_violation_rejects_only_its_change(device_client):
    changes = build_backlog()
    changes[-1]["record"]["lines"] = changes[0]["record"]["lines"]

    *earlier_results, last_result = push_changes(device_client, changes)

    assert {result["outcome"] for result in earlier_results} == {"applied"}
    assert get_rejection(last_result) == (409, "It conflicts with something that is already saved.")
