import pytest

from tests.builders import (
    TIMESTAMP,
    build_category,
    build_change,
    build_completed_order,
    build_open_order,
    build_paid_order,
    transition_order,
)
from tests.clients import pull_page, pull_records, push_changes, save_record

ONE_WEEK_LATER = "2026-01-23T13:00:00Z"


def save_categories(client, count):
    categories = [build_category(sortOrder=index) for index in range(count)]
    changes = [build_change("category", record, staffId=client.staff_id) for record in categories]
    push_changes(client, changes)
    return categories


def pull_all_pages(client, **query):
    pages = [pull_page(client, **query)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(client, **query | {"since": pages[-1]["cursor"]}))
    return pages


def list_records(pages):
    return [entry["record"] for page in pages for entry in page["records"]]


def test_15_records_of_one_push_arrive_in_pages_of_10(device_client):
    cursor = pull_page(device_client)["cursor"]
    save_categories(device_client, 15)

    pages = pull_all_pages(device_client, since=cursor, limit=10)

    assert [(len(page["records"]), page["remainingCount"]) for page in pages] == [(10, 5), (5, 0)]
    assert sorted(record["sortOrder"] for record in list_records(pages)) == list(range(15))


def test_first_pull_pages_across_record_types(device_client):
    save_categories(device_client, 17)

    pages = pull_all_pages(device_client, limit=10)

    assert [len(page["records"]) for page in pages] == [10, 10]
    assert len({record["id"] for record in list_records(pages)}) == 20


def test_pull_without_new_changes_is_empty(device_client):
    cursor = pull_page(device_client)["cursor"]

    page = pull_page(device_client, since=cursor)

    assert page == {
        "records": [],
        "startCheckpoint": "0-3",
        "endCheckpoint": "0-3",
        "cursor": cursor,
        "hasMore": False,
        "remainingCount": 0,
    }


def test_record_edited_twice_is_pulled_once(device_client, category):
    cursor = pull_page(device_client)["cursor"]
    for name in ["Second", "Third"]:
        save_record(device_client, "category", category | {"name": name})

    assert pull_records(device_client, "category", since=cursor) == [category | {"name": "Third"}]


@pytest.mark.parametrize("edited_index", [0, 14])
def test_edit_between_pages_is_not_skipped(device_client, edited_index):
    categories = save_categories(device_client, 15)
    cursor = pull_page(device_client, limit=10)["cursor"]

    edited = save_record(device_client, "category", categories[edited_index] | {"name": "Edited"})

    assert edited in list_records(pull_all_pages(device_client, since=cursor, limit=10))


@pytest.mark.parametrize(
    ("order", "expected_count"),
    [
        (build_open_order(), 1),
        (build_paid_order(), 1),
        (transition_order(build_paid_order(), "in_progress"), 1),
        (transition_order(build_paid_order(), "ready"), 1),
        (build_completed_order(), 0),
        (transition_order(build_open_order(), "voided"), 0),
    ],
    ids=["open", "paid", "in_progress", "ready", "completed", "voided"],
)
def test_first_pull_includes_an_old_order_only_if_unfinished(
    device_client, set_server_time, order, expected_count
):
    save_record(device_client, "order", order)
    set_server_time(ONE_WEEK_LATER)

    assert len(pull_records(device_client, "order")) == expected_count


@pytest.mark.parametrize(
    ("day_start_hour", "completed_at", "expected_count"),
    [
        (0, "2026-01-22T04:59:59.999Z", 0),
        (0, "2026-01-22T05:00:00.000Z", 1),
        (4, "2026-01-22T08:59:59.999Z", 0),
        (4, "2026-01-22T09:00:00.000Z", 1),
    ],
)
def test_first_pull_starts_at_the_previous_business_date(
    device_client, store, set_server_time, day_start_hour, completed_at, expected_count
):
    store.day_start_hour = day_start_hour
    store.save()
    set_server_time(ONE_WEEK_LATER)

    save_record(device_client, "order", build_completed_order(), timestamp=completed_at)

    assert len(pull_records(device_client, "order")) == expected_count


def test_first_pull_includes_the_catalog_at_any_age(device_client, menu_item, set_server_time):
    set_server_time(ONE_WEEK_LATER)

    assert pull_records(device_client, "menuItem") == [menu_item]


def test_working_set_applies_to_every_page_of_the_first_pull(device_client, set_server_time):
    save_record(device_client, "order", build_completed_order())
    set_server_time(ONE_WEEK_LATER)

    pages = pull_all_pages(device_client, limit=1)

    record_types = [entry["type"] for page in pages for entry in page["records"]]
    assert record_types == ["store", "staffMember", "device"]


def test_later_pull_includes_an_old_order_that_synced_late(device_client, set_server_time):
    set_server_time(ONE_WEEK_LATER)
    cursor = pull_page(device_client)["cursor"]

    order = save_record(device_client, "order", build_completed_order(), timestamp=TIMESTAMP)

    assert pull_records(device_client, "order", since=cursor) == [order]


@pytest.mark.parametrize(
    "cursor", [TIMESTAMP, "1", "-1.0.0", "999.0.0", "0.999.0", f"{'9' * 30}.0.0", f"0.1.{'9' * 12}"]
)
def test_cursor_that_the_server_did_not_issue_is_refused(device_client, cursor):
    response = device_client.get("/sync", {"since": f"0-{cursor}"})

    assert (response.status_code, response.json()["code"]) == (400, "invalid_cursor")


@pytest.mark.parametrize("limit", [0, 501, "ten"])
def test_invalid_limit_is_refused(device_client, limit):
    assert device_client.get("/sync", {"limit": limit}).status_code == 400


def test_pull_is_not_cacheable(device_client):
    assert device_client.get("/sync")["Cache-Control"] == "no-store"
