from datetime import date

from django.db import transaction
from django.utils import timezone

from royalties.models import Statement
from royalties.selectors import calculate_adjustments, calculate_week_charge, query_statements
from royalties.weeks import WEEK, get_week_start
from stores.models import Store


def issue_due_statements(store: Store) -> None:
    """Issue each finished week since the store was set up that has a rate and no statement."""
    issued_weeks = set(query_statements(store_id=store.id).values_list("week_start", flat=True))
    current_week_start = get_week_start(store, timezone.now())
    week_start = get_week_start(store, store.created_at)
    while week_start < current_week_start:
        if week_start not in issued_weeks:
            issue_statement(store=store, week_start=week_start)
        week_start += WEEK


@transaction.atomic
def issue_statement(*, store: Store, week_start: date) -> None:
    # Concurrent runs would otherwise bill one adjustment twice. `no_key` lets sales sync meanwhile.
    Store.objects.select_for_update(no_key=True).get(id=store.id)
    if query_statements(store_id=store.id).filter(week_start=week_start).exists():
        return
    charge = calculate_week_charge(store_id=store.id, week_start=week_start)
    if charge is None:
        return
    adjustments = calculate_adjustments(store_id=store.id, before_date=week_start)
    statement = Statement.objects.create(
        store=store, week_start=week_start, currency=store.currency
    )
    statement.charges.add(charge, *adjustments, bulk=False)
