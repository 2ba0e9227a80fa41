from collections.abc import Iterable
from uuid import UUID

from catalog.models import MenuItem


def get_item_names(store_id: UUID, item_ids: Iterable[UUID]) -> dict[UUID, str]:
    items = MenuItem.objects.filter(store_id=store_id, id__in=item_ids)
    return dict(items.values_list("id", "name"))
