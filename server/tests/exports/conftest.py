import pytest

from tests.exports.actions import download_rows, get_export, request_export


@pytest.fixture
def run_export(device_client, django_capture_on_commit_callbacks):
    """A function that requests an export, runs its task and returns the finished export."""

    def request_and_run(**overrides):
        with django_capture_on_commit_callbacks(execute=True):
            export_id = request_export(device_client, **overrides).json()["id"]
        return get_export(device_client, export_id)

    return request_and_run


@pytest.fixture
def export_rows(run_export):
    return lambda **overrides: download_rows(run_export(**overrides)["downloadPath"])
