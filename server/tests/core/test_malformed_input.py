"""Malformed input must get a 4xx. A device retries a 5xx forever, which would block its queue."""

import json
import sys

import pytest

from orders.models import Order
from tests.builders import build_change, build_paid_order, build_store_setup, generate_id
from tests.clients import get_rejection, post_json, pull_page, push_changes, push_record
from tests.edge_values import (
    EDGE_VALUES,
    assert_displayable,
    assert_each_field_is_handled,
    for_each_edge_value,
)
from tests.factories import PASSWORD
from tests.json_paths import list_paths, replace_value
from tests.sync.samples import SAMPLE_BUILDERS, build_sample, save_sample


def post_body(client, body):
    return client.post("/sync", body, content_type="application/json")


@pytest.mark.parametrize("record_type", SAMPLE_BUILDERS)
def test_edge_value_in_any_record_field_gets_a_result(device_client, manager, record_type):
    # The saved form also has the optional fields that the builder omits.
    saved_record = save_sample(device_client, record_type)
    for path in list_paths(saved_record):
        record = build_sample(device_client, record_type)
        change = build_change(record_type, saved_record | record, staffId=manager.id)
        changes = [
            replace_value(change, f"record.{path}", value) | {"id": generate_id()}
            for value in EDGE_VALUES.values()
        ]

        for result in push_changes(device_client, changes):
            if result["outcome"] == "rejected":
                assert 400 <= result["status"] < 500, path
                assert_displayable(result["reason"])

    assert pull_page(device_client)["hasMore"] is False


@for_each_edge_value
def test_edge_value_in_a_change_envelope_is_handled(device_client, value):
    body = {"changes": [build_change("category", {"id": generate_id()})]}

    assert_each_field_is_handled(device_client, "/sync", body, value)


@for_each_edge_value
def test_edge_value_in_store_setup_is_handled(setup_client, value):
    assert_each_field_is_handled(setup_client, "/stores", build_store_setup(), value)


@for_each_edge_value
def test_edge_value_in_credentials_is_handled(client, new_account, value):
    credentials = {"email": new_account.email, "password": PASSWORD}

    assert_each_field_is_handled(client, "/auth/sign-in", credentials, value)
    assert_each_field_is_handled(client, "/auth/refresh", {"refreshToken": ""}, value)


@pytest.mark.parametrize(
    ("field", "value_name", "expected_label"),
    [
        ("customerName", "NUL", "Customer name"),
        ("customerName", "lone surrogate", "Customer name"),
        ("provisionalNumber", "huge integer", "Provisional number"),
        ("createdAt", "timestamp underflow", "Created at"),
        ("businessDate", "nonexistent date", "Business date"),
    ],
)
def test_rejection_names_the_field(device_client, field, value_name, expected_label):
    sale = build_paid_order() | {field: EDGE_VALUES[value_name]}

    result = push_record(device_client, "order", sale)

    assert (result["status"], result["reason"].partition(":")[0]) == (400, expected_label)


def test_unknown_time_zone_in_store_settings_is_rejected(device_client):
    store = build_sample(device_client, "store") | {"timeZone": "America/Brooklyn"}

    result = push_record(device_client, "store", store)

    assert get_rejection(result) == (400, "Time zone: Choose a time zone from the list.")


def test_push_of_201_changes_is_refused_whole(device_client):
    changes = [build_change("order", build_paid_order()) for _ in range(201)]

    response = post_json(device_client, "/sync", {"changes": changes})

    assert response.status_code == 400
    assert response.json()["message"] == "Changes: Ensure this field has no more than 200 elements."
    assert Order.objects.count() == 0


def test_body_of_5_megabytes_is_accepted(device_client):
    assert post_body(device_client, '{"changes": []}'.ljust(5 * 2**20)).status_code == 200


def test_body_over_5_megabytes_is_refused(device_client):
    response = post_body(device_client, '{"changes": []}'.ljust(5 * 2**20 + 1))

    assert response.status_code == 413
    assert response.json()["message"] == "This is too large to send. The limit is 5 MB."


@pytest.mark.parametrize(
    "body", [b"", b"null", b"[]", b'{"changes": [', b'{"changes": NaN}', b"\xff\xfe"]
)
def test_malformed_body_is_refused(device_client, body):
    response = post_body(device_client, body)

    assert (response.status_code, response.json().keys()) == (400, {"code", "message"})


def post_sale_with_literal(client, field, literal):
    """Push a sale whose `field` is raw JSON text. Return the request's or the change's status."""
    body = json.dumps({"changes": [build_change("order", build_paid_order() | {field: "?"})]})
    response = post_body(client, body.replace('"?"', literal))
    if response.status_code == 200:
        return response.json()["results"][0]["status"]
    return response.status_code


@pytest.mark.parametrize("field", ["totalCents", "taxRatePct"])
@pytest.mark.parametrize("literal", ["1e999", "9" * 5000], ids=["infinity", "5000 digits"])
def test_number_beyond_any_numeric_type_is_refused(device_client, field, literal):
    assert post_sale_with_literal(device_client, field, literal) == 400


def test_deeply_nested_json_is_refused(device_client):
    # Just under the recursion limit, parsing succeeds and a later step may overflow the stack.
    recursion_limit = sys.getrecursionlimit()
    depths = [*range(recursion_limit - 120, recursion_limit, 3), 100_000]

    statuses = {
        post_sale_with_literal(device_client, "type", "[" * depth + "]" * depth) for depth in depths
    }

    assert statuses == {400}


def test_form_encoded_body_is_refused(device_client):
    assert device_client.post("/sync", {"changes": ""}, format="multipart").status_code == 415
