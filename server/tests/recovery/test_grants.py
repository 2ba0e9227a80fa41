"""POST /sync/restore skips the role checks only for what a restore explains."""

from importlib import import_module

import pytest
from django.apps import apps
from django.db.models import F

from accounts.models import Device
from orders.models import Order
from sync.models import StoreRevision
from tests.builders import (
    build_category,
    build_change,
    build_paid_order,
    build_staff_member,
    refund_order,
)
from tests.clients import DeviceClient, get_rejection, post_json, pull_page
from tests.recovery.actions import (
    fetch_cursor,
    is_cursor_refused,
    notice_restore,
    post_restore,
    start_epoch,
)


def can_restore(client, **change_overrides):
    [result] = post_restore(client, "category", [build_category()], **change_overrides)
    return result["outcome"] == "applied"


def remove_signature(cursor):
    """Return `cursor` as release 0.1.0 issued it."""
    return cursor.partition("_")[0]


def lose_last_revision():
    StoreRevision.objects.update(revision=F("revision") - 1)


def test_without_a_restore_a_cashier_cannot_add_a_manager(device_client, cashier):
    manager = build_staff_member(role="manager")

    [result] = post_restore(device_client, "staffMember", [manager], staffId=cashier.id)

    assert get_rejection(result) == (403, "Only a manager can make this change.")


def test_without_a_restore_a_sale_is_saved_as_by_a_push(device_client):
    [result] = post_restore(
        device_client, "order", [refund_order(build_paid_order(number=41), 100)]
    )

    order = result["confirmed"]["record"]
    assert (order["number"], order["reviewFlags"]) == (1, ["doubtful_approval"])


def test_device_that_signed_in_after_the_restore_gets_no_grant(device_client, manager):
    notice_restore(device_client)
    later_client = DeviceClient(manager)
    fetch_cursor(later_client)

    assert not can_restore(later_client)


@pytest.mark.parametrize(
    "edit_cursor",
    [lambda cursor: "7-1.1.1", lambda cursor: "0-999.1.1", lambda cursor: f"0-99{cursor[2:]}"],
    ids=["unsigned epoch", "unsigned revision", "edited revision"],
)
def test_cursor_that_was_not_issued_proves_nothing(device_client, edit_cursor):
    cursor = fetch_cursor(device_client)

    assert is_cursor_refused(device_client, edit_cursor(cursor))
    assert not can_restore(device_client)
    assert not is_cursor_refused(device_client, cursor)


def test_cursor_of_another_store_proves_nothing(device_client, other_store_client, menu_item):
    fetch_cursor(other_store_client)

    assert is_cursor_refused(other_store_client, fetch_cursor(device_client))
    assert not can_restore(other_store_client)


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [("2026-01-17T10:00:00.000Z", True), ("2026-01-17T10:00:00.001Z", False)],
)
def test_grant_covers_only_changes_from_before_the_restore(
    device_client, set_server_time, timestamp, expected
):
    set_server_time("2026-01-17T10:00:00Z")
    notice_restore(device_client)
    set_server_time("2026-01-17T11:00:00Z")

    assert can_restore(device_client, timestamp=timestamp) is expected


def test_grant_expires_and_its_cursor_does_not_renew_it(device_client, set_server_time):
    set_server_time("2026-01-17T10:00:00Z")
    cursor = notice_restore(device_client)
    set_server_time("2026-01-24T10:00:01Z")
    fetch_cursor(device_client)

    assert is_cursor_refused(device_client, cursor)
    assert not can_restore(device_client)


def test_grant_does_not_expire_while_its_device_is_offline(device_client, set_server_time):
    set_server_time("2026-01-17T10:00:00Z")
    notice_restore(device_client)
    set_server_time("2026-03-17T10:00:00Z")

    assert can_restore(device_client)


def test_new_sign_in_takes_over_the_grant(device_client, second_device_client):
    notice_restore(device_client)

    pull_page(second_device_client, since=fetch_cursor(device_client))

    assert can_restore(second_device_client)


def test_released_cursor_stays_valid(device_client):
    assert not is_cursor_refused(device_client, remove_signature(fetch_cursor(device_client)))


@pytest.mark.parametrize("restore_backup", [start_epoch, lose_last_revision])
def test_released_cursor_proves_a_restore(device_client, restore_backup):
    cursor = remove_signature(pull_page(device_client)["cursor"])
    restore_backup()

    assert is_cursor_refused(device_client, cursor)
    assert can_restore(device_client)


@pytest.mark.parametrize("has_restored", [True, False])
def test_upgrade_lets_a_restore_in_progress_finish(device_client, has_restored):
    if has_restored:
        start_epoch()

    import_module("accounts.migrations.0005_device_restore_grant").grant_earlier_restores(
        apps, None
    )

    assert can_restore(device_client) is has_restored


class TestWithoutStartSyncEpoch:
    def test_push_ahead_of_the_counter_saves_nothing_and_proves_a_restore(self, device_client):
        cursor = fetch_cursor(device_client)
        lose_last_revision()

        changes = [build_change("order", build_paid_order())]
        response = post_json(device_client, f"/sync?since={cursor}", {"changes": changes})

        assert (response.json()["code"], Order.objects.count()) == ("invalid_cursor", 0)
        assert can_restore(device_client)

    def test_restore_is_noticed_after_the_counter_has_caught_up(
        self, device_client, set_server_time
    ):
        set_server_time("2026-01-17T10:00:00Z")
        cursor = fetch_cursor(device_client)
        Device.objects.update(last_synced_at="2026-01-17T03:00:00Z")

        assert is_cursor_refused(device_client, cursor)
        assert can_restore(device_client)

    def test_cursor_of_a_lost_sign_in_proves_a_restore(self, device_client, second_device_client):
        cursor = fetch_cursor(device_client)
        device_client.device.delete()

        assert is_cursor_refused(second_device_client, cursor)
        assert can_restore(second_device_client)

    def test_one_device_makes_the_others_restore(
        self, device_client, second_device_client, save_order
    ):
        cursor_in_backup = fetch_cursor(second_device_client)
        save_order(build_paid_order())
        lost_cursor = fetch_cursor(device_client)
        lose_last_revision()

        assert is_cursor_refused(device_client, lost_cursor)
        next_cursor = fetch_cursor(device_client)

        assert is_cursor_refused(second_device_client, cursor_in_backup)
        assert can_restore(second_device_client)
        assert not is_cursor_refused(device_client, next_cursor)
