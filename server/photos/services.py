from datetime import timedelta
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db.models import Exists, OuterRef
from django.utils import timezone

from catalog.models import MenuItem
from photos.images import reencode_image
from photos.models import Photo

# The change that attaches a photo may wait in an offline device's queue.
UNUSED_PHOTO_RETENTION = timedelta(days=30)


def get_storage_path(key: UUID) -> str:
    return f"photos/{key}.jpg"


def create_photo(*, store_id: UUID, content: bytes) -> Photo:
    jpeg_content = reencode_image(content)
    # The row comes first, so that every stored file can be found for deletion.
    photo = Photo.objects.create(store_id=store_id)
    default_storage.save(get_storage_path(photo.key), ContentFile(jpeg_content))
    return photo


def delete_unused_photos(*, store_id: UUID) -> None:
    """Delete the store's expired uploads that no item of any store refers to."""
    unused_photos = Photo.objects.filter(
        ~Exists(MenuItem.objects.filter(photo_key=OuterRef("key"))),
        store_id=store_id,
        created_at__lt=timezone.now() - UNUSED_PHOTO_RETENTION,
    )
    for photo in unused_photos:
        default_storage.delete(get_storage_path(photo.key))
        photo.delete()
