from collections.abc import Iterable
from datetime import datetime, timedelta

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
from sync.record_type import RecordType
from sync.references import Reference

BAKERY_ROLES = (Role.MANAGER, Role.BAKER)
# Allows for the server capping a timestamp from a device whose clock is slightly fast.
CLOCK_TOLERANCE = timedelta(minutes=1)


class RecipeRecordType(RecordType):
    name = "recipe"
    model = Recipe
    serializer = RecipeSerializer()

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        if stored and not stored["deleted_at"] and change.record["deleted_at"]:
            usage = {"store_id": context.store_id, "recipe_id": change.record_id}
            items = MenuItem.objects.filter(**usage, deleted_at=None).order_by("name")
            if item_names := list(items.values_list("name", flat=True)):
                raise ConflictError(f"This recipe is used by {', '.join(item_names)}.")
            if DoughBatch.objects.filter(**usage, state__in=UNFINISHED_DOUGH_STATES).exists():
                raise ConflictError("This recipe is used by dough that is not finished.")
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
        was_ready = stored and stored["ready_at"]
        if not was_ready and _is_ready_early(change.record):
            _check_approval(change, context, "A manager must approve marking dough ready early.")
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
        return Q(updated_at__gte=window_start) | Q(state__in=UNFINISHED_DOUGH_STATES)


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
            _check_approval(
                change, context, "A manager must approve baking from dough that is not ready."
            )
        transitions = {
            "started_at": [],
            "oven_start_at": [],
            "cancelled_at": [],
            "done_at": ["business_date", "lost_qty"],
        }
        return merge_furthest_state(
            stored, change, states=BakeState.values, transitions=transitions
        )

    def get_working_set_filter(self, window_start: datetime) -> Q:
        # An unfinished dough's remaining pieces are derived from all of its bakes.
        return (
            Q(updated_at__gte=window_start)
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
        return Q(updated_at__gte=window_start)


def _is_ready_early(dough: Record) -> bool:
    if dough["ready_at"] is None:
        return False
    retard_duration: timedelta = dough["ready_at"] - (dough["retard_start_at"] or dough["ready_at"])
    return retard_duration + CLOCK_TOLERANCE < timedelta(
        hours=dough["recipe_snapshot"]["min_retard_h"]
    )


def _check_approval(change: Change, context: PushContext, refusal_message: str) -> None:
    if context.manager_ids.isdisjoint({change.record["approved_by_id"], change.approved_by_id}):
        raise PermissionDenied(refusal_message)
