from celery import shared_task

from royalties.services import issue_due_statements
from stores.models import Store


@shared_task
def issue_statements() -> None:
    """Publish one task per store, so that one store's failure delays no other store."""
    for store_id in Store.objects.values_list("id", flat=True):
        issue_store_statements.delay(str(store_id))


@shared_task
def issue_store_statements(store_id: str) -> None:
    issue_due_statements(Store.objects.get(id=store_id))
