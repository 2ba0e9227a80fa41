from datetime import date

from django.db import transaction

from accounts.models import User
from reports.selectors import get_period_report
from stores.models import Store
from stores.selectors import filter_active_managers
from summaries.message import build_summary_message
from summaries.models import SummaryLog
from summaries.schedule import get_closing_time


def send_summary_once(*, store: Store, business_date: date) -> None:
    """Mail the date's summary unless it is logged.

    A concurrent call waits on the log's unique index. A failed send rolls the log back, so the
    next run retries it.
    """
    # Outside the transaction, in which the report's queries would not share a snapshot.
    report = get_period_report(store_id=store.id, start_date=business_date, end_date=business_date)
    with transaction.atomic():
        _, is_new = SummaryLog.objects.get_or_create(store=store, business_date=business_date)
        if is_new and (report.days or get_closing_time(store, business_date)):
            build_summary_message(
                store=store,
                business_date=business_date,
                report=report,
                recipients=_list_manager_emails(store),
            ).send()


def _list_manager_emails(store: Store) -> list[str]:
    managers = filter_active_managers().filter(store=store)
    accounts = User.objects.filter(is_active=True, memberships__in=managers)
    return sorted(accounts.values_list("email", flat=True))
