from uuid import UUID

from stores.models import StaffMember


def get_staff_names(store_id: UUID) -> dict[UUID, str]:
    return dict(StaffMember.objects.filter(store_id=store_id).values_list("id", "display_name"))
