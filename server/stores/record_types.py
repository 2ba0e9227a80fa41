from core.errors import ConflictError
from stores.models import Role, StaffMember, Store
from stores.serializers import StaffMemberSerializer, StoreSerializer
from sync.changes import Change, PushContext, Record
from sync.policies import merge_last_writer_wins
from sync.record_type import RecordType


class StoreRecordType(RecordType):
    name = "store"
    model = Store
    serializer = StoreSerializer()
    store_column = "id"
    is_creatable = False


class StaffMemberRecordType(RecordType):
    name = "staffMember"
    model = StaffMember
    serializer = StaffMemberSerializer()

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        """Merge `active` by its own timestamp, so a stale edit reactivates nobody."""
        if stored is None:
            return {**change.record, "auth_user_id": None}
        is_newer = change.record["active_updated_at"] >= stored["active_updated_at"]
        activation = change.record if is_newer else stored
        return {
            **merge_last_writer_wins(stored, change),
            "active": activation["active"],
            "active_updated_at": activation["active_updated_at"],
        }

    def verify_saved(self, context: PushContext) -> None:
        active_staff = self.filter_by_store(context.store_id).filter(active=True)
        if not active_staff.filter(role=Role.MANAGER).exists():
            raise ConflictError("A store needs at least one active manager.")
        # Without an account, no device could sync again, not even to undo this change.
        if not active_staff.exclude(auth_user=None).exists():
            raise ConflictError(
                "This person has the only account that can sign devices in, "
                "so they must stay active."
            )
