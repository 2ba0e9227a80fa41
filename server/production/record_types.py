from collections.abc import Iterable
from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Q
from rest_framework.exceptions import PermissionDenied

from catalog.models import MenuItem
from core.errors import ConflictError
from production.models import (
    UNFINISHED_BAKE_STATES,
    UNFINISHED_DOUGH_STATES,
    BakeBatch,
    BakeState,
    DoughBatch,
    DoughState,
    Recipe,
    StockCount,
)
from production.serializers import (
    BakeBatchSerializer,
    DoughBatchSerializer,
    RecipeSerializer,
    StockCountSerializer,
)
from stores.models import Role, StaffMember
from sync.changes import Change, PushContext, Record
from sync.policies import merge_append_only, merge_furthest_state
from sync.record_type import RecordType, build_recent_filter
from sync.references import Reference

BAKERY_ROLES = (Role.MANAGER, Role.BAKER)
# Allows for the server capping a timestamp from a device whose clock is slightly fast.
CLOCK_TOLERANCE = timedelta(minutes=1)
DEADLINE_FIELDS_BY_START_FIELD = {"started_at": "boil_ends_at", "oven_start_at": "oven_ends_at"}


class RecipeRecordType(RecordType):
    name = "recipe"
    model = Recipe
    serializer = RecipeSerializer()

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        if stored and not stored["deleted_at"] and change.record["deleted_at"]:
            _check_recipe_unused(change.record_id, context.store_id)
        return super().merge(stored, change, context)


class DoughBatchRecordType(RecordType):
    name = "doughBatch"
    model = DoughBatch
    serializer = DoughBatchSerializer()
    writer_roles = BAKERY_ROLES

    def list_references(self, record: Record) -> Iterable[Reference]:
        yield Reference(Recipe, record["recipe_id"])
        yield Reference(StaffMember, record["staff_id"])
        yield Reference(StaffMember, record["approved_by_id"])

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        if _is_ready_early(change.record) and _has_earliest_ready_time(change.record, stored):
            change = _add_approver(
                change, context, "A manager must approve marking dough ready early."
            )
        transitions = {
            "mixed_at": [],
            "bulk_proof_at": [],
            "shaped_at": ["expected_pieces"],
            "retard_start_at": [],
            "ready_at": ["approved_by_id"],
            "discarded_at": ["discard_reason"],
            "used_at": [],
        }
        return merge_furthest_state(
            stored, change, states=DoughState.values, transitions=transitions
        )

    def get_working_set_filter(self, window_start: datetime) -> Q:
        return build_recent_filter(window_start) | Q(state__in=UNFINISHED_DOUGH_STATES)


class BakeBatchRecordType(RecordType):
    name = "bakeBatch"
    model = BakeBatch
    serializer = BakeBatchSerializer()
    writer_roles = BAKERY_ROLES

    def list_references(self, record: Record) -> Iterable[Reference]:
        yield Reference(MenuItem, record["item_id"])
        yield Reference(DoughBatch, record["dough_batch_id"], must_exist=True)
        yield Reference(StaffMember, record["staff_id"])
        yield Reference(StaffMember, record["approved_by_id"])

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        unready_dough = DoughBatch.objects.filter(id=change.record["dough_batch_id"], ready_at=None)
        if stored is None and change.record["dough_batch_id"] and unready_dough.exists():
            change = _add_approver(
                change, context, "A manager must approve baking from dough that is not ready."
            )
        transitions = {
            "started_at": [],
            "oven_start_at": [],
            "cancelled_at": [],
            "done_at": ["business_date", "lost_qty"],
        }
        merged = merge_furthest_state(
            stored, change, states=BakeState.values, transitions=transitions
        )
        return merged | _merge_deadlines(merged, [stored, change.record]) if stored else merged

    def get_working_set_filter(self, window_start: datetime) -> Q:
        # An unfinished dough's remaining pieces are derived from all of its bakes.
        return (
            build_recent_filter(window_start)
            | Q(state__in=UNFINISHED_BAKE_STATES)
            | Q(dough_batch__state__in=UNFINISHED_DOUGH_STATES)
        )


class StockCountRecordType(RecordType):
    name = "stockCount"
    model = StockCount
    serializer = StockCountSerializer()
    writer_roles = BAKERY_ROLES

    def list_references(self, record: Record) -> Iterable[Reference]:
        yield Reference(MenuItem, record["item_id"])
        yield Reference(StaffMember, record["staff_id"])

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        return merge_append_only(stored, change)

    def get_working_set_filter(self, window_start: datetime) -> Q:
        return build_recent_filter(window_start, "date")


def _is_ready_early(dough: Record) -> bool:
    if dough["ready_at"] is None:
        return False
    retard_duration: timedelta = dough["ready_at"] - (dough["retard_start_at"] or dough["ready_at"])
    return retard_duration + CLOCK_TOLERANCE < timedelta(
        hours=dough["recipe_snapshot"]["min_retard_h"]
    )


def _has_earliest_ready_time(dough: Record, stored: Record | None) -> bool:
    return stored is None or stored["ready_at"] is None or dough["ready_at"] < stored["ready_at"]


def _add_approver(change: Change, context: PushContext, refusal_message: str) -> Change:
    """Return `change` with its approving manager in the record, or raise PermissionDenied."""
    for staff_id in (change.record["approved_by_id"], change.approved_by_id):
        if staff_id in context.manager_ids:
            return replace(change, record=change.record | {"approved_by_id": staff_id})
    raise PermissionDenied(refusal_message)


def _merge_deadlines(merged: Record, versions: list[Record]) -> Record:
    """Return each timer's latest deadline among the `versions` that share its merged start.

    A stale device can then neither restart a running timer nor undo its extension.
    """
    merged_deadlines = {}
    for start_field, deadline_field in DEADLINE_FIELDS_BY_START_FIELD.items():
        deadlines = [
            version[deadline_field]
            for version in versions
            if version[deadline_field] and version[start_field] == merged[start_field]
        ]
        merged_deadlines[deadline_field] = max(deadlines, default=merged[deadline_field])
    return merged_deadlines


def _check_recipe_unused(recipe_id: UUID, store_id: UUID) -> None:
    usage = {"store_id": store_id, "recipe_id": recipe_id}
    items = MenuItem.objects.filter(**usage, deleted_at=None)
    batches = DoughBatch.objects.filter(**usage, state__in=UNFINISHED_DOUGH_STATES)
    names = [item.name for item in items.order_by("name")] + [
        f"{dough.recipe_snapshot['name']} #{dough.batch_number}"
        for dough in batches.order_by("mixed_at")
    ]
    if names:
        raise ConflictError(f"This recipe is used by {', '.join(names)}.")
