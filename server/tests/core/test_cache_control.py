import pytest

DATE_RANGE = "startDate=2026-01-16&endDate=2026-01-16"


@pytest.mark.parametrize(
    "path",
    [
        "/bake-report",
        "/devices",
        "/invitations",
        "/orders",
        "/royalties",
        f"/reports/period?{DATE_RANGE}",
        f"/time-entries?{DATE_RANGE}",
    ],
)
def test_store_data_is_never_cached(device_client, path):
    response = device_client.get(path)

    assert (response.status_code, response["Cache-Control"]) == (200, "no-store")
