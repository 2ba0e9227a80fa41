import time

import pytest
from pytest_django.asserts import assertContains
from rest_framework.test import APIClient

from tests.exports.actions import read_body, request_export


def test_new_export_is_queued_without_a_link(device_client):
    response = request_export(device_client)

    assert response.status_code == 202
    assert (response.json()["status"], response.json()["downloadPath"]) == ("queued", None)


def test_repeated_request_returns_the_unfinished_export(device_client):
    assert request_export(device_client).json() == request_export(device_client).json()


def test_fifth_unfinished_export_is_refused(device_client):
    responses = [request_export(device_client, startDate=f"2026-01-0{day}") for day in range(1, 6)]

    assert [response.status_code for response in responses] == [202, 202, 202, 202, 409]


def test_leap_year_is_accepted(device_client):
    response = request_export(device_client, startDate="2024-01-01", endDate="2024-12-31")

    assert response.status_code == 202


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_message"),
    [
        ("2026-01-17", "2026-01-16", "The last day can’t be before the first day."),
        ("2024-01-01", "2025-01-01", "Export up to one year at a time."),
        ("0001-01-01", "0001-01-01", "Choose days in 2000 or later."),
    ],
)
def test_invalid_range_is_refused(device_client, start_date, end_date, expected_message):
    response = request_export(device_client, startDate=start_date, endDate=end_date)

    assert (response.status_code, response.json()["message"]) == (400, expected_message)


def test_export_needs_a_device_with_a_store(setup_client):
    assert request_export(APIClient()).status_code == 401
    assert request_export(setup_client).status_code == 403


def test_other_store_cannot_read_an_export(run_export, other_store_client):
    assert other_store_client.get(f"/exports/{run_export()['id']}").status_code == 404


def test_other_store_does_not_share_an_unfinished_export(device_client, other_store_client):
    export_id = request_export(device_client).json()["id"]

    assert request_export(other_store_client).json()["id"] != export_id


def test_link_downloads_a_named_file_that_excel_reads_as_utf8(run_export, client):
    response = client.get(run_export(kind="item_sales")["downloadPath"])

    assert response["Content-Disposition"] == (
        'attachment; filename="court-street-item-sales-2026-01-16-to-2026-01-16.csv"'
    )
    assert read_body(response) == b"\xef\xbb\xbfDate,Item,Quantity,Gross sales,Currency\r\n"


def test_link_expires_after_ten_minutes(run_export, client, monkeypatch):
    download_path = run_export()["downloadPath"]
    expiry_time = time.time() + 601
    monkeypatch.setattr("time.time", lambda: expiry_time)

    assertContains(client.get(download_path), "This link has expired", status_code=410)


def test_signature_is_valid_for_one_export_only(run_export, client):
    export, other_export = run_export(), run_export()

    response = client.get(export["downloadPath"].replace(export["id"], other_export["id"]))

    assert response.status_code == 410
