"""Merges the records that devices send after a restore. Repeating a request changes nothing."""

from contextlib import suppress
from dataclasses import replace
from uuid import UUID

from rest_framework.exceptions import APIException, ValidationError

from accounts.authentication import StoreScope
from accounts.models import Device
from payments.gateway import GatewayError, GatewayNotConfiguredError
from recovery.grants import may_restore, renew_grant
from recovery.online_payments import OnlinePaymentVerifier
from recovery.record_types import RESTORED_RECORD_TYPES
from stores.models import Store
from sync.changes import Change, Record
from sync.models import ChangeLogEntry
from sync.outcomes import ChangeOutcome, build_log_entry
from sync.push import push_changes
from sync.revisions import lock_store
from sync.runs import apply_run, split_into_runs


def restore_changes(*, store: Store, device: Device, changes: list[Change]) -> list[ChangeOutcome]:
    """Return the outcome of each change, except those that await the gateway.

    A change that no restore explains is an ordinary push, so its roles are checked.
    """
    scope = StoreScope(store_id=store.id, device_id=device.id)
    lost_changes: list[Change] = []
    other_changes: list[Change] = []
    for change in {change.id: change for change in changes}.values():
        is_lost = may_restore(store=store, device=device, change=change)
        (lost_changes if is_lost else other_changes).append(change)
    outcomes = _merge_lost_changes(scope, lost_changes)
    if len(outcomes) < len(lost_changes):
        renew_grant(device=device)
    result = push_changes(store=store, device=device, changes=other_changes, cursor=None)
    return outcomes + result.outcomes


def _merge_lost_changes(scope: StoreScope, unique_changes: list[Change]) -> list[ChangeOutcome]:
    errors: dict[UUID, APIException] = {}
    records_by_change_id: dict[UUID, Record] = {}
    verifier = OnlinePaymentVerifier(scope.store_id)
    valid_changes = []
    for change in unique_changes:
        try:
            with suppress(GatewayError, GatewayNotConfiguredError):
                valid_changes.append(replace(change, record=_validate_record(change, verifier)))
        except ValidationError as error:
            errors[change.id] = error

    with lock_store(scope.store_id) as store_revision:
        for record_type, run in split_into_runs(valid_changes):
            result = apply_run(RESTORED_RECORD_TYPES[record_type.name], run, store_revision)
            errors |= result.errors_by_change_id
            for change in run:
                if change.id not in errors:
                    records_by_change_id[change.id] = result.saved_records[change.record_id]
        # No role is checked, so the log names the device that sent each record.
        entries = [
            build_log_entry(scope, change, errors.get(change.id))
            for change in unique_changes
            if change.id in errors or change.id in records_by_change_id
        ]
        ChangeLogEntry.objects.bulk_create(entries, ignore_conflicts=True)
    return [ChangeOutcome(entry, records_by_change_id.get(entry.change_id)) for entry in entries]


def _validate_record(change: Change, verifier: OnlinePaymentVerifier) -> Record:
    record_type = RESTORED_RECORD_TYPES.get(change.type)
    if record_type is None or change.record.get("id") != str(change.record_id):
        raise ValidationError("This server did not save this record.")
    record: Record = record_type.serializer.run_validation(change.record)
    return verifier.verify_order(record) if change.type == "order" else record
