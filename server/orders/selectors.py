import re
import unicodedata
from datetime import date
from uuid import UUID

from django.db.models import OuterRef, Q, Subquery, Value
from django.db.models.lookups import Contains
from rest_framework.exceptions import NotFound

from orders.models import OrderEvent, OrderState
from orders.record_types import OrderRecordType
from orders.search_keys import NAME_KEY, PHONE_KEY, fold_name
from sync.changes import Record
from sync.repository import RecordsById, load_records
from sync.snapshots import read_snapshot

ORDER_RECORD_TYPE = OrderRecordType()
MIN_PHONE_QUERY_DIGITS = 4
# Any digits before these are a country code, which a saved number may lack.
MAX_PHONE_QUERY_DIGITS = 10


def get_order(*, store_id: UUID, order_id: UUID) -> Record:
    order = _load_orders(store_id, [order_id]).get(order_id)
    if order is None:
        raise NotFound("This order has not reached the server yet.")
    return order


def search_orders(
    *, store_id: UUID, query: str, after: tuple[date, int] | None, limit: int
) -> list[Record]:
    """Return matching orders, newest first. `after` is the last result's date and number."""
    orders = ORDER_RECORD_TYPE.filter_by_store(store_id).filter(_build_search_filter(query))
    if after:
        business_date, number = after
        orders = orders.filter(business_date__lte=business_date).exclude(
            business_date=business_date, number__gte=number
        )
    ids = list(orders.order_by("-business_date", "-number").values_list("id", flat=True)[:limit])
    records = _load_orders(store_id, ids)
    return [records[order_id] for order_id in ids]


@read_snapshot()
def _load_orders(store_id: UUID, ids: list[UUID]) -> RecordsById:
    return load_records(ORDER_RECORD_TYPE, store_id, ids)


def _build_search_filter(query: str) -> Q:
    """Match a number ("146", "#146"), a provisional number ("L3"), a phone number or a name."""
    query = unicodedata.normalize("NFKC", query)
    condition = Q(*(Contains(NAME_KEY, fold_name(Value(word))) for word in query.split()))
    if match := re.fullmatch(r"#?([0-9]{1,9})", query):
        condition |= Q(number=int(match[1]))
    if match := re.fullmatch(r"[Ll]([0-9]{1,9})", query):
        condition |= Q(provisional_number=int(match[1]))
    digits = re.findall(r"[0-9]", query)[-MAX_PHONE_QUERY_DIGITS:]
    if len(digits) >= MIN_PHONE_QUERY_DIGITS and not re.search(r"[#A-Za-z]", query):
        condition |= Q(Contains(PHONE_KEY, "".join(digits)))
    return condition


def query_state_time(state: OrderState) -> Subquery:
    """Return the time at which the outer query's order reached `state`."""
    return Subquery(OrderEvent.objects.filter(order=OuterRef("id"), to_state=state).values("at"))
