"""Sums over the money that moved within a scope, whatever the state of its order."""

from django.db.models import QuerySet, Sum

from orders.balances import RECEIVED_STATUSES
from orders.models import Payment, PaymentMethod, Refund, RefundStatus
from reports.types import CashTotals, ReportScope, TenderTotal
from shifts.models import CashMovement, CashMovementKind, DrawerSession


def sum_tenders_and_cash(scope: ReportScope) -> tuple[list[TenderTotal], CashTotals]:
    received = _sum_by_method(scope, Payment.objects.filter(status__in=RECEIVED_STATUSES))
    returned = _sum_by_method(scope, Refund.objects.exclude(status=RefundStatus.FAILED))
    tenders = [
        TenderTotal(
            method=method,
            amount_cents=received[method].amount_cents - returned[method].amount_cents,
            tip_cents=received[method].tip_cents - returned[method].tip_cents,
        )
        for method in PaymentMethod.values
    ]
    return tenders, _sum_cash(scope, received[PaymentMethod.CASH], returned[PaymentMethod.CASH])


def _sum_by_method(
    scope: ReportScope, movements: QuerySet[Payment] | QuerySet[Refund]
) -> dict[str, TenderTotal]:
    rows = (
        movements.filter(store_id=scope.store_id, business_date__range=scope.date_range)
        .values("method")
        .annotate(amount_sum=Sum("amount_cents"), tip_sum=Sum("tip_cents"))
    )
    totals = {method: TenderTotal(method, 0, 0) for method in PaymentMethod.values}
    for row in rows:
        totals[row["method"]] = TenderTotal(row["method"], row["amount_sum"], row["tip_sum"])
    return totals


def _sum_cash(scope: ReportScope, received: TenderTotal, returned: TenderTotal) -> CashTotals:
    filters = {"store_id": scope.store_id, "business_date__range": scope.date_range}
    floats = DrawerSession.objects.filter(**filters).aggregate(cents=Sum("float_cents", default=0))
    movements = (
        CashMovement.objects.filter(**filters).values("kind").annotate(cents=Sum("amount_cents"))
    )
    cents_by_kind = {row["kind"]: row["cents"] for row in movements}
    return CashTotals(
        float_cents=floats["cents"],
        sales_cents=received.amount_cents,
        tip_cents=received.tip_cents,
        refund_cents=returned.amount_cents + returned.tip_cents,
        paid_in_cents=cents_by_kind.get(CashMovementKind.PAID_IN, 0),
        paid_out_cents=cents_by_kind.get(CashMovementKind.PAID_OUT, 0),
    )
