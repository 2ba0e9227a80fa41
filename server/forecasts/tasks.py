from celery import shared_task

from forecasts.services import refresh_store_forecasts
from stores.models import Store


@shared_task
def refresh_forecasts() -> None:
    """Queue one task per store, so that one store's failure delays no other."""
    for store_id in Store.objects.values_list("id", flat=True):
        refresh_store.delay(str(store_id))


@shared_task
def refresh_store(store_id: str) -> None:
    refresh_store_forecasts(Store.objects.get(id=store_id))
