from uuid import UUID

from catalog.models import MenuItem
from photos.models import Photo


def filter_attachable_keys(*, store_id: UUID, keys: set[UUID]) -> set[UUID]:
    """Return the `keys` that the store uploaded, or that its items have from a copied menu."""
    photos = Photo.objects.filter(store_id=store_id, key__in=keys)
    items = MenuItem.objects.filter(store_id=store_id, photo_key__in=keys)
    return keys & {
        *photos.values_list("key", flat=True),
        *items.values_list("photo_key", flat=True),
    }
