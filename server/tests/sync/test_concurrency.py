from functools import partial
from unittest.mock import patch

import pytest

from accounts.record_types import DeviceRecordType
from orders.models import Order
from stores.models import Role, StaffMember
from tests.builders import build_change, build_device, build_paid_order, build_staff_member
from tests.clients import push_changes, push_record, save_record
from tests.concurrency import run_concurrently
from tests.factories import StaffMemberFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def clients(device_client, second_device_client):
    return [device_client, second_device_client]


def test_change_pushed_twice_at_once_creates_one_order(clients):
    changes = [build_change("order", build_paid_order())]

    first, second = run_concurrently(
        *(partial(push_changes, client, changes) for client in clients)
    )

    assert first == second
    assert Order.objects.get().number == 1


def test_concurrent_backlogs_get_consecutive_numbers(clients):
    def push_backlog(client):
        push_changes(client, [build_change("order", build_paid_order()) for _ in range(10)])

    run_concurrently(*(partial(push_backlog, client) for client in clients))

    assert sorted(Order.objects.values_list("number", flat=True)) == list(range(1, 21))


def test_concurrent_demotions_keep_one_manager(clients, store, manager):
    def demote_manager(client, staff_id):
        record = build_staff_member(id=staff_id, role="cashier")
        return push_record(client, "staffMember", record, staffId=staff_id)["outcome"]

    outcomes = run_concurrently(
        partial(demote_manager, clients[0], manager.id),
        partial(demote_manager, clients[1], StaffMemberFactory(store=store).id),
    )

    assert sorted(outcomes) == ["applied", "rejected"]
    assert StaffMember.objects.filter(role=Role.MANAGER).count() == 1


def test_sign_out_during_a_rename_stays_in_effect(device_client, second_device_client):
    def sign_out(records, context):
        run_concurrently(partial(device_client.post, "/auth/sign-out"))

    # `finalize` runs after the device row is loaded and before it is saved.
    with patch.object(DeviceRecordType, "finalize", side_effect=sign_out):
        save_record(second_device_client, "device", build_device(id=device_client.device.id))

    assert device_client.get("/sync").status_code == 401
