from datetime import date

from celery import shared_task
from django.utils import timezone

from stores.models import Store
from summaries.models import SummaryLog
from summaries.schedule import list_due_dates
from summaries.services import send_summary_once


@shared_task
def send_nightly_summaries() -> None:
    """Publish one task per due summary, so that one store's failure delays no other store."""
    for store in Store.objects.all():
        due_dates = list_due_dates(store, timezone.now())
        logs = SummaryLog.objects.filter(store=store, business_date__in=due_dates)
        for business_date in sorted(set(due_dates) - {log.business_date for log in logs}):
            send_summary.delay(str(store.id), business_date.isoformat())


@shared_task
def send_summary(store_id: str, business_date: str) -> None:
    store = Store.objects.get(id=store_id)
    send_summary_once(store=store, business_date=date.fromisoformat(business_date))
