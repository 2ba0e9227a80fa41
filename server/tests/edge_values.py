"""Values at and beyond the limits of each field type, and the checks of their responses."""

import pytest
from django.core.cache import cache

from tests.clients import post_json
from tests.json_paths import list_paths, replace_value

EDGE_VALUES = {
    "null": None,
    "boolean": True,
    "empty string": "",
    "NUL": "a\x00b",
    "lone surrogate": "a\ud83d",
    "long string": "x" * 5000,
    "negative integer": -1,
    "smallint overflow": 2**15,
    "largest integer": 2**31 - 1,
    "huge integer": 10**40,
    "huge float": 1e308,
    "huge exponent": "1e999999999",
    "NaN": "NaN",
    "first date": "0001-01-01",
    "last date": "9999-12-31",
    "timestamp underflow": "0001-01-01T00:00:00+14:00",
    "timestamp overflow": "9999-12-31T23:59:59-12:00",
    "nonexistent date": "2026-02-30",
    "list": [[]],
    "object": {"\ud83d\x00": {}},
}
for_each_edge_value = pytest.mark.parametrize("value", EDGE_VALUES.values(), ids=list(EDGE_VALUES))


def assert_displayable(message):
    assert message.isprintable(), message
    assert 0 < len(message) <= 300, message


def assert_each_field_is_handled(client, route, body, value):
    for path in list_paths(body):
        cache.clear()  # Resets the sign-in throttle.
        response = post_json(client, route, replace_value(body, path, value))
        assert response.status_code < 500, path
        if response.status_code >= 400:
            assert_displayable(response.json()["message"])
