from tests.accounts.actions import INVITEE_EMAIL, WRONG_CODE, fetch_grant
from tests.builders import PIN_HASH, build_store
from tests.edge_values import assert_each_field_is_handled, for_each_edge_value
from tests.factories import PASSWORD


@for_each_edge_value
def test_edge_value_in_an_account_request_is_handled(device_client, value):
    address = {"email": INVITEE_EMAIL}
    password = {"password": PASSWORD}
    grant = {"grant": fetch_grant(device_client)}
    mailed_code = address | {"code": WRONG_CODE}
    invitee = address | {"displayName": "Noor", "staffMemberId": None}
    bodies_by_route = {
        "/auth/sign-in": address | password | {"storeId": "", "offersStores": True},
        "/auth/invitation/preview": mailed_code,
        "/auth/invitation/accept": mailed_code | password | {"pinHash": PIN_HASH},
        "/auth/password/code": address,
        "/auth/password/reset": mailed_code | password | {"signsOutDevices": False},
        "/invitations": invitee | {"invitedById": device_client.staff_id},
        "/account/grant": password,
        "/account/stores": grant | {"store": build_store(), "copiesMenu": False},
        "/account/comparison": grant | {"startDate": "2026-01-01", "endDate": "2026-01-01"},
    }

    for route, body in bodies_by_route.items():
        assert_each_field_is_handled(device_client, route, body, value)
