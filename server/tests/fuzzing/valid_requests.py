"""A request that succeeds, for each route that needs a real id, code, password or date range.

Each builder takes a DeviceClient and the fake gateway, and saves what its request names.
"""

from base64 import b64encode

from tests.accounts.actions import (
    NEW_PASSWORD,
    fetch_grant,
    invite_manager,
    read_mailed_code,
    request_reset_code,
)
from tests.builders import (
    BUSINESS_DATE,
    PIN_HASH,
    TIMESTAMP,
    build_store,
    generate_id,
    refund_order,
)
from tests.clients import pull_page, save_record
from tests.exports.actions import request_export
from tests.factories import PASSWORD
from tests.order_builders import build_order_of_871
from tests.payments.actions import (
    build_webhook,
    capture_without_webhook,
    get_payment_path,
    read_order,
    start_payment,
)
from tests.photos.actions import build_image, upload_photo
from tests.sync.samples import save_sample

DATE_RANGE = {"startDate": BUSINESS_DATE, "endDate": BUSINESS_DATE}


def _build_invitation(client, gateway):
    body = {
        "email": f"{generate_id()}@example.com",
        "displayName": "Noor Haddad",
        "staffMemberId": None,
        "invitedById": client.staff_id,
    }
    return {"body": body}


def _build_invitation_acceptance(client, gateway):
    email = invite_manager(client, email=f"{generate_id()}@example.com").json()["email"]
    credentials = {"password": NEW_PASSWORD, "pinHash": PIN_HASH}
    return {"body": {"email": email, "code": read_mailed_code(), **credentials}}


def _build_password_reset(client, gateway):
    email = client.device.user.email
    request_reset_code(email)
    options = {"password": NEW_PASSWORD, "signsOutDevices": False}
    return {"body": {"email": email, "code": read_mailed_code(), **options}}


def _build_sign_in(client, gateway):
    options = {"storeId": client.device.store_id, "offersStores": False}
    return {"body": {"email": client.device.user.email, "password": PASSWORD, **options}}


def _build_report_query(client, gateway):
    for record_type in ("order", "timeEntry"):
        save_sample(client, record_type)
    return {"query": DATE_RANGE | {"until": TIMESTAMP}}


def _build_payment(client, gateway):
    body = {
        "id": generate_id(),
        "orderId": save_record(client, "order", build_order_of_871())["id"],
        "amountCents": 871,
        "tipCents": 0,
        "businessDate": BUSINESS_DATE,
        "staffId": client.staff_id,
    }
    return {"body": body}


def _save_pending_order(client):
    return read_order(start_payment(client, save_record(client, "order", build_order_of_871())))


def _build_payment_lookup(client, gateway):
    return {"path": {"id": _save_pending_order(client)["payments"][0]["id"]}}


def _build_refund(client, gateway):
    order = _save_pending_order(client)
    capture_without_webhook(gateway, order)
    client.get(get_payment_path(order))
    staff_ids = {"staffId": client.staff_id, "approvedById": client.staff_id}
    lines = [{"lineId": order["lines"][0]["id"], "qty": 1}]
    fields = {"method": "online", "taxCents": 36, "tipCents": 0, "lines": lines, **staff_ids}
    [refund] = refund_order(order, 436, **fields)["refunds"]
    return {"path": {"id": refund["paymentId"]}, "body": refund}


# Keyed by operationId.
REQUEST_BUILDERS = {
    "acceptInvitation": _build_invitation_acceptance,
    "addStore": lambda client, _: {
        "body": {"grant": fetch_grant(client), "store": build_store(), "copiesMenu": True}
    },
    "cancelPayment": _build_payment_lookup,
    "compareStores": lambda client, _: {"body": {"grant": fetch_grant(client), **DATE_RANGE}},
    "confirmManagerPassword": lambda client, _: {
        "path": {"staff_id": client.staff_id},
        "body": {"password": PASSWORD},
    },
    "createExport": lambda client, _: {"body": {"kind": "orders", **DATE_RANGE}},
    "createPayment": _build_payment,
    "getExport": lambda client, _: {"path": {"id": request_export(client).json()["id"]}},
    "getPayment": _build_payment_lookup,
    "getPeriodReport": _build_report_query,
    "getPhoto": lambda client, _: {"path": {"key": upload_photo(client)}},
    "getSalesTrend": _build_report_query,
    "inviteManager": _build_invitation,
    "listTimeEntries": _build_report_query,
    "previewInvitation": _build_invitation_acceptance,
    "pullRecords": lambda client, _: {
        "query": {"since": pull_page(client, limit=1)["cursor"], "limit": 1}
    },
    "receivePaymentWebhook": lambda client, _: {"body": build_webhook(_save_pending_order(client))},
    "refundPayment": _build_refund,
    "resetPassword": _build_password_reset,
    "revokeDevice": lambda client, _: {"path": {"device_id": client.device.id}},
    "signIn": _build_sign_in,
    "uploadPhoto": lambda client, _: {"body": {"content": b64encode(build_image()).decode()}},
    "withdrawInvitation": lambda client, _: {
        "path": {"invitation_id": invite_manager(client).json()["id"]}
    },
}
