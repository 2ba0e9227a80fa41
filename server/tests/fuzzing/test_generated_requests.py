"""Sends wholly generated requests to every route. Most stop at validation or at a 404."""

import pytest
from django.core.cache import cache
from schemathesis.checks import not_a_server_error

from tests.clients import DeviceClient
from tests.fuzzing.schemas import apply_fuzz_settings, schema
from tests.sync.samples import SAMPLE_BUILDERS, save_sample


@pytest.fixture
def sample_records(transactional_db, device_client):
    for record_type in SAMPLE_BUILDERS:
        save_sample(device_client, record_type)


@schema.parametrize()
@apply_fuzz_settings
def test_generated_request_causes_no_server_error(case, sample_records, manager):
    # A rate limit or an earlier sign-out would keep the request from reaching its view.
    cache.clear()
    token = DeviceClient(manager).tokens["token"]

    case.call_and_validate(
        headers={"Authorization": f"Bearer {token}", "Host": "testserver"},
        checks=[not_a_server_error],
    )
