"""Sends valid and invalid requests, generated from openapi.yaml, to every route.

For a longer run, set FUZZ_EXAMPLE_COUNT (per route) and FUZZ_SEED.
"""

import os

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core.cache import cache
from django.core.wsgi import get_wsgi_application
from schemathesis.checks import not_a_server_error

from tests.clients import DeviceClient
from tests.sync.samples import SAMPLE_BUILDERS, save_sample

CONFIG = {
    "seed": int(os.environ.get("FUZZ_SEED", "1")),
    "generation": {
        "max-examples": int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10")),
        "database": "none",
        "with-security-parameters": False,
    },
    # This phase tries the boundary values of every field, which takes minutes.
    "phases": {"coverage": {"enabled": "FUZZ_EXAMPLE_COUNT" in os.environ}},
}

schema = schemathesis.openapi.from_path(
    settings.BASE_DIR / "openapi.yaml", config=schemathesis.Config.from_dict(CONFIG)
)
schema.app = get_wsgi_application()


@pytest.fixture
def sample_records(transactional_db, device_client):
    for record_type in SAMPLE_BUILDERS:
        save_sample(device_client, record_type)


@schema.parametrize()
@hypothesis.settings(deadline=None, suppress_health_check=list(hypothesis.HealthCheck))
def test_generated_request_causes_no_server_error(case, sample_records, manager):
    # A rate limit or an earlier sign-out would keep the request from reaching its view.
    cache.clear()
    token = DeviceClient(manager).tokens["token"]

    case.call_and_validate(
        headers={"Authorization": f"Bearer {token}", "Host": "testserver"},
        checks=[not_a_server_error],
    )
