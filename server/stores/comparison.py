from dataclasses import dataclass
from datetime import date

from accounts.models import User
from reports.selectors import get_sales_totals
from reports.types import SalesTotals
from stores.models import Store
from stores.selectors import filter_active_managers


@dataclass(frozen=True)
class StoreSales:
    store: Store
    totals: SalesTotals

    @property
    def average_ticket_cents(self) -> int:
        return self.totals.average_ticket_cents


def list_store_sales(*, user: User, start_date: date, end_date: date) -> list[StoreSales]:
    """Return the totals of each store that `user` actively manages, by its own business dates."""
    memberships = filter_active_managers().filter(auth_user=user).select_related("store")
    return [
        StoreSales(
            store=membership.store,
            totals=get_sales_totals(
                store_id=membership.store_id, start_date=start_date, end_date=end_date
            ),
        )
        for membership in memberships.order_by("store__name")
    ]
