from typing import Any

from django.core.management.base import BaseCommand
from django.utils import timezone

from stores.models import Store


class Command(BaseCommand):
    help = "Make every device send its records again. Run it after restoring a backup."

    def handle(self, *args: Any, **options: Any) -> None:
        # Not a counter, which would repeat itself if one backup were restored twice.
        epoch = int(timezone.now().timestamp() * 1000)
        store_count = Store.objects.update(sync_epoch=epoch)
        self.stdout.write(f"Started epoch {epoch}. Stores: {store_count}.")
