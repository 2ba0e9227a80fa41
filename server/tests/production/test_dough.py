import pytest

from tests.builders import LATER_TIMESTAMP, TIMESTAMP
from tests.clients import get_rejection, push_record, save_record
from tests.factories import StaffMemberFactory
from tests.marks import in_either_order
from tests.production_builders import build_dough_batch, build_timestamp

APPROVAL_REJECTION = (403, "A manager must approve marking dough ready early.")


def merge_versions(client, versions):
    """Push each of `versions` as an edit of one mixed batch, and return the merged record."""
    dough = build_dough_batch()
    merged_records = [save_record(client, "doughBatch", dough | fields) for fields in versions]
    return merged_records[-1]


def build_ready_dough(ready_time, **overrides):
    """Return a batch whose minimum retard ends at 12:00."""
    return build_dough_batch(
        state="ready",
        retardStartAt=build_timestamp("00:00"),
        readyAt=build_timestamp(ready_time),
        **overrides,
    )


@in_either_order
def test_furthest_state_wins(device_client, arrange):
    proofing = {"state": "bulk_proof", "bulkProofAt": LATER_TIMESTAMP}
    retarding = {"state": "retarding", "retardStartAt": TIMESTAMP}

    merged = merge_versions(device_client, arrange([proofing, retarding]))

    assert (merged["state"], merged["retardStartAt"]) == ("retarding", TIMESTAMP)


@in_either_order
def test_used_wins_over_discarded(device_client, arrange):
    used = {"state": "used", "usedAt": TIMESTAMP}
    discarded = {"state": "discarded", "discardedAt": LATER_TIMESTAMP, "discardReason": "Dropped"}

    assert merge_versions(device_client, arrange([used, discarded]))["state"] == "used"


@in_either_order
def test_earliest_shaping_keeps_its_time_and_piece_count(device_client, arrange):
    first = {"state": "shaped", "shapedAt": TIMESTAMP, "expectedPieces": 140}
    second = {"state": "shaped", "shapedAt": LATER_TIMESTAMP, "expectedPieces": 145}

    merged = merge_versions(device_client, arrange([first, second]))

    assert (merged["shapedAt"], merged["expectedPieces"]) == (TIMESTAMP, 140)


def test_ready_at_the_minimum_needs_no_approval(device_client, baker_id):
    dough = build_ready_dough("12:00")

    assert save_record(device_client, "doughBatch", dough, staffId=baker_id) == dough


def test_early_ready_without_approval_is_rejected(device_client, baker_id):
    result = push_record(device_client, "doughBatch", build_ready_dough("11:00"), staffId=baker_id)

    assert get_rejection(result) == APPROVAL_REJECTION


def test_baker_cannot_approve_early_ready(device_client, baker_id):
    dough = build_ready_dough("11:00", approvedById=baker_id)

    result = push_record(device_client, "doughBatch", dough, staffId=baker_id)

    assert get_rejection(result) == APPROVAL_REJECTION


def test_early_ready_keeps_the_approver_named_in_the_record(device_client, manager, baker_id):
    dough = build_ready_dough("11:00", approvedById=str(manager.id))

    assert save_record(device_client, "doughBatch", dough, staffId=baker_id) == dough


def test_early_ready_stores_the_approver_named_in_the_change(device_client, manager, baker_id):
    merged = save_record(
        device_client,
        "doughBatch",
        build_ready_dough("11:00"),
        staffId=baker_id,
        approvedById=str(manager.id),
    )

    assert merged["approvedById"] == str(manager.id)


def test_unapproved_early_ready_does_not_replace_a_later_one(device_client, baker_id):
    dough = save_record(device_client, "doughBatch", build_ready_dough("12:00"))
    early_version = build_ready_dough("03:00", id=dough["id"])

    result = push_record(device_client, "doughBatch", early_version, staffId=baker_id)

    assert get_rejection(result) == APPROVAL_REJECTION


def test_approved_dough_can_be_used_after_its_approver_is_deactivated(
    device_client, store, baker_id
):
    approver = StaffMemberFactory(store=store)
    dough = build_ready_dough("11:00", approvedById=str(approver.id))
    save_record(device_client, "doughBatch", dough)
    approver.active = False
    approver.save()
    used_dough = dough | {"state": "used", "usedAt": TIMESTAMP}

    assert save_record(device_client, "doughBatch", used_dough, staffId=baker_id) == used_dough


@pytest.mark.parametrize(
    ("flour_kg", "expected_outcome"),
    [("0.499", "rejected"), ("0.500", "applied"), ("100.000", "applied"), ("100.001", "rejected")],
)
def test_flour_is_from_half_a_kilogram_to_100(device_client, flour_kg, expected_outcome):
    result = push_record(device_client, "doughBatch", build_dough_batch(flourKg=flour_kg))

    assert result["outcome"] == expected_outcome


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"state": "retarding"}, "The batch has no time for its current step."),
        ({"state": "discarded", "discardedAt": TIMESTAMP}, "Discarded dough needs a reason."),
    ],
)
def test_incomplete_transition_is_rejected(device_client, fields, expected_reason):
    result = push_record(device_client, "doughBatch", build_dough_batch(**fields))

    assert get_rejection(result) == (400, expected_reason)
