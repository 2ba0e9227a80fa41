from tests.builders import BUSINESS_DATE

NEXT_DATE = "2026-01-17"


def fetch_report(client, start_date=BUSINESS_DATE, end_date=None, path="/reports/period", **query):
    response = client.get(
        path, {"startDate": start_date, "endDate": end_date or start_date, **query}
    )
    assert response.status_code == 200, response.content
    return response.json()
