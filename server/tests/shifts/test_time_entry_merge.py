import pytest

from tests.builders import EARLIER_TIMESTAMP, LATER_TIMESTAMP, TIMESTAMP
from tests.clients import get_rejection, push_record
from tests.shift_builders import build_time_entry

EVENING_TIMESTAMP = "2026-01-16T23:00:00.000Z"
MANAGER_ONLY_REJECTION = (403, "Only a manager can correct the time clock.")


@pytest.fixture
def entry(cashier):
    return build_time_entry(staffId=str(cashier.id))


@pytest.fixture
def push_punch(device_client, cashier, entry):
    def push(timestamp=TIMESTAMP, **fields):
        return push_record(
            device_client, "timeEntry", entry | fields, staffId=cashier.id, timestamp=timestamp
        )

    return push


@pytest.fixture
def push_correction(device_client, manager, entry):
    def push(timestamp=TIMESTAMP, approver=manager, **fields):
        record = entry | {"correctedById": approver.id, "correctionReason": "Forgot"} | fields
        return push_record(
            device_client, "timeEntry", record, approvedById=approver.id, timestamp=timestamp
        )

    return push


def get_times(result):
    record = result["confirmed"]["record"]
    return record["clockInAt"], record["clockOutAt"]


def test_earliest_of_two_clock_outs_stays(push_punch):
    push_punch(clockOutAt=EVENING_TIMESTAMP)

    assert get_times(push_punch(clockOutAt=LATER_TIMESTAMP)) == (TIMESTAMP, LATER_TIMESTAMP)


def test_punch_cannot_lengthen_an_entry(push_punch):
    push_punch(clockOutAt=LATER_TIMESTAMP)

    result = push_punch(clockInAt=EARLIER_TIMESTAMP, clockOutAt=EVENING_TIMESTAMP)

    assert get_times(result) == (TIMESTAMP, LATER_TIMESTAMP)


def test_punch_for_another_person_is_rejected(push_punch, manager):
    result = push_punch(staffId=manager.id)

    assert get_rejection(result) == (403, "Staff clock in and out with their own PIN.")


def test_manager_may_push_the_punch_of_another_person(device_client, entry):
    assert get_times(push_record(device_client, "timeEntry", entry)) == (TIMESTAMP, None)


def test_punch_cannot_create_a_corrected_entry(push_punch, manager):
    result = push_punch(correctedById=manager.id, correctionReason="Forgot")

    assert get_rejection(result) == MANAGER_ONLY_REJECTION


def test_correction_by_a_cashier_is_rejected(push_correction, cashier):
    assert get_rejection(push_correction(approver=cashier)) == MANAGER_ONLY_REJECTION


def test_correction_without_a_reason_is_rejected(push_correction):
    result = push_correction(correctionReason=None)

    assert get_rejection(result) == (400, "A correction needs a reason.")


def test_correction_for_staff_of_another_store_is_rejected(push_correction, other_store_client):
    result = push_correction(staffId=other_store_client.staff_id)

    assert get_rejection(result) == (404, "Its staff member was not found in this store.")


def test_later_punch_from_a_stale_device_does_not_undo_a_correction(push_punch, push_correction):
    push_correction(clockInAt=EARLIER_TIMESTAMP, clockOutAt=LATER_TIMESTAMP)

    result = push_punch(EVENING_TIMESTAMP, clockOutAt=EVENING_TIMESTAMP)

    assert get_times(result) == (EARLIER_TIMESTAMP, LATER_TIMESTAMP)


def test_offline_correction_replaces_a_later_punch(push_punch, push_correction):
    push_punch(EVENING_TIMESTAMP, clockOutAt=EVENING_TIMESTAMP)

    assert get_times(push_correction(clockOutAt=LATER_TIMESTAMP)) == (TIMESTAMP, LATER_TIMESTAMP)


def test_clock_out_from_a_stale_device_keeps_a_corrected_clock_in(push_punch, push_correction):
    push_correction(clockInAt=EARLIER_TIMESTAMP)

    assert get_times(push_punch(clockOutAt=LATER_TIMESTAMP)) == (EARLIER_TIMESTAMP, LATER_TIMESTAMP)


def test_corrected_clock_in_does_not_reopen_an_entry(push_punch, push_correction):
    push_punch(clockOutAt=LATER_TIMESTAMP)

    result = push_correction(clockInAt=EARLIER_TIMESTAMP)

    assert get_times(result) == (EARLIER_TIMESTAMP, LATER_TIMESTAMP)


def test_latest_of_two_corrections_stays(push_correction):
    push_correction(EVENING_TIMESTAMP, clockOutAt=LATER_TIMESTAMP)

    assert get_times(push_correction(clockOutAt=EVENING_TIMESTAMP)) == (TIMESTAMP, LATER_TIMESTAMP)


def test_deleted_entry_stays_deleted(push_punch, push_correction):
    push_correction(deletedAt=TIMESTAMP)
    push_punch(LATER_TIMESTAMP, clockOutAt=LATER_TIMESTAMP)

    result = push_correction(EVENING_TIMESTAMP)

    assert result["confirmed"]["record"]["deletedAt"] == TIMESTAMP
