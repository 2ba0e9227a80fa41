from typing import Any

from django.core.management.base import BaseCommand

from stores.models import Store
from sync.epochs import start_epoch


class Command(BaseCommand):
    help = "Make every device send its records again. Run it after restoring a backup."

    def handle(self, *args: Any, **options: Any) -> None:
        store_count = start_epoch(Store.objects.all())
        self.stdout.write(f"Started a new epoch. Stores: {store_count}.")
