"""Puts a few generated values into a valid request, so that they reach its handler."""

import hmac
import json
from contextlib import suppress
from math import ceil

import hypothesis
import pytest
from django.conf import settings
from django.core.cache import cache
from hypothesis import strategies

from tests.builders import build_change
from tests.clients import DeviceClient, post_json, pull_page
from tests.factories import StaffMemberFactory, UserFactory
from tests.fuzzing.schemas import (
    EXAMPLE_COUNT,
    SEED,
    apply_fuzz_settings,
    build_case_strategy,
    build_component_operation,
    schema,
)
from tests.fuzzing.valid_requests import REQUEST_BUILDERS
from tests.json_paths import get_value, list_paths, replace_value
from tests.payments.conftest import gateway as gateway
from tests.recovery.actions import notice_restore
from tests.reports.actions import fetch_report
from tests.sync.samples import SAMPLE_BUILDERS, build_sample, save_sample

each_operation_id = pytest.mark.parametrize("operation_id", REQUEST_BUILDERS)


def create_store_client():
    """Each example gets its own store and rate limits, so that no earlier one can block it."""
    cache.clear()
    return DeviceClient(StaffMemberFactory(auth_user=UserFactory()))


def draw_mutation(data, valid_document, generated_document):
    """Return `valid_document` with up to three values from the same paths of the generated one."""
    replacements = []
    for path in list_paths(valid_document):
        with suppress(LookupError, TypeError):
            replacements.append((path, get_value(generated_document, path)))
    hypothesis.assume(replacements)
    document = valid_document
    choices = strategies.lists(strategies.sampled_from(replacements[::-1]), min_size=1, max_size=3)
    for path, value in data.draw(choices):
        # An earlier replacement may have removed the path.
        with suppress(LookupError, TypeError):
            document = replace_value(document, path, value)
    return document


def send_request(client, operation, request):
    body = json.dumps(request["body"], default=str) if "body" in request else ""
    signature = hmac.new(settings.PAYMENT_WEBHOOK_SECRET.encode(), body.encode(), "sha256")
    return client.generic(
        operation.method.upper(),
        operation.path.format_map(request.get("path", {})),
        body,
        content_type="application/json",
        headers={"Gateway-Signature": signature.hexdigest()},
        query_params={name: str(value) for name, value in request.get("query", {}).items()},
    )


def run_examples(operation, test_example):
    given = hypothesis.given(strategies.data(), build_case_strategy(operation))
    # These examples cost more than wholly generated ones, because each sets up a store.
    apply_settings = hypothesis.settings(apply_fuzz_settings, max_examples=ceil(EXAMPLE_COUNT / 2))
    hypothesis.seed(SEED)(apply_settings(given(test_example)))()


def test_each_route_with_an_id_has_a_valid_request():
    operation_ids = {
        operation["operationId"]
        for path, operations in schema.raw_schema["paths"].items()
        for operation in operations.values()
        if "{" in path
    }

    assert operation_ids - REQUEST_BUILDERS.keys() == set()


@each_operation_id
def test_valid_request_succeeds_and_its_mutations_cause_no_server_error(gateway, operation_id):
    operation = schema.find_operation_by_id(operation_id)
    build_request = REQUEST_BUILDERS[operation_id]
    first_client = create_store_client()
    valid_request = build_request(first_client, gateway)
    assert send_request(first_client, operation, valid_request).status_code < 300
    assert send_request(first_client, operation, valid_request).status_code < 500

    def test_example(data, case):
        client = create_store_client()
        request = build_request(client, gateway)
        for part in request.keys() - {"path"}:
            request[part] = draw_mutation(data, request[part], getattr(case, part))
        assert send_request(client, operation, request).status_code < 500

    if valid_request.keys() != {"path"}:
        run_examples(operation, test_example)


@pytest.mark.parametrize("record_type", SAMPLE_BUILDERS)
def test_mutated_change_causes_no_server_error_when_saved_or_read(gateway, record_type):
    def test_example(data, case):
        client = create_store_client()
        record = data.draw(strategies.sampled_from([save_sample, build_sample]))(
            client, record_type
        )
        valid_change = build_change(record_type, record, staffId=client.staff_id)
        change = draw_mutation(data, valid_change, case.body)
        path = data.draw(strategies.sampled_from(["/sync", "/sync/restore"]))
        if path == "/sync/restore":
            notice_restore(client)

        assert post_json(client, path, {"changes": [change]}).status_code < 500
        pull_page(client)
        fetch_report(client)

    component_name = f"{record_type[0].upper()}{record_type[1:]}Change"
    run_examples(build_component_operation(component_name), test_example)
