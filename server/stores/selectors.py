from django.db.models import QuerySet

from stores.models import Role, StaffMember


def filter_active_managers() -> QuerySet[StaffMember]:
    return StaffMember.objects.filter(role=Role.MANAGER, active=True)
