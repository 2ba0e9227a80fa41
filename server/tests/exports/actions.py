import csv

from asgiref.sync import async_to_sync
from django.test import Client

from tests.builders import BUSINESS_DATE


def request_export(client, **overrides):
    body = {"kind": "orders", "startDate": BUSINESS_DATE, "endDate": BUSINESS_DATE, **overrides}
    return client.post("/exports", body, format="json")


def get_export(client, export_id):
    return client.get(f"/exports/{export_id}").json()


@async_to_sync
async def read_body(response):
    return b"".join([chunk async for chunk in response])


def download_rows(download_path):
    """Open the link as a browser does, with no token, and return the rows keyed by column."""
    text = read_body(Client().get(download_path)).decode("utf-8-sig")
    return list(csv.DictReader(text.splitlines()))
