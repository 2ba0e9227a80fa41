from datetime import date
from functools import partial
from typing import NamedTuple

from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string
from django.utils import dateformat

from core.currencies import format_money
from orders.models import PaymentMethod
from reports.types import PeriodReport
from stores.models import Store

TOP_ITEM_COUNT = 5


class Section(NamedTuple):
    title: str
    # Label and formatted value.
    rows: list[tuple[str, str]]


def build_summary_message(
    *, store: Store, business_date: date, report: PeriodReport, recipients: list[str]
) -> EmailMultiAlternatives:
    net_sales = format_money(report.totals.net_cents, store.currency)
    # A line break in the name would be an invalid header.
    store_name = " ".join(store.name.split())
    context = {
        "store_name": store_name,
        "day": dateformat.format(business_date, "l, F j, Y"),
        "net_sales": net_sales,
        "order_count": report.totals.order_count,
        "average_ticket": format_money(report.average_ticket_cents, store.currency),
        "sections": [section for section in _list_sections(report, store.currency) if section.rows],
    }
    short_day = dateformat.format(business_date, "D, M j")
    message = EmailMultiAlternatives(
        subject=f"{store_name}: {net_sales} net sales on {short_day}",
        body=render_to_string("summaries/summary.txt", context),
        to=recipients,
    )
    message.attach_alternative(render_to_string("summaries/summary.html", context), "text/html")
    return message


def _list_sections(report: PeriodReport, currency: str) -> list[Section]:
    format_cents = partial(format_money, currency=currency)
    sales = [
        ("Gross sales", report.totals.gross_cents),
        ("Discounts", -report.totals.discount_cents),
        ("Refunds", -report.totals.refund_cents),
        ("Net sales", report.totals.net_cents),
        ("Tax", report.totals.tax_cents),
    ]
    payments = [
        *((str(PaymentMethod(row.method).label), row.amount_cents) for row in report.tenders),
        ("Tips", report.tip_cents),
        ("Cash expected", report.cash.expected_cents),
    ]
    top_items = [
        (f"{item.qty} × {item.name}", item.gross_cents) for item in report.items[:TOP_ITEM_COUNT]
    ]
    return [
        *(
            Section(title, [(label, format_cents(cents)) for label, cents in amounts if cents])
            for title, amounts in (
                ("Sales", sales),
                ("Payments", payments),
                ("Top items", top_items),
            )
        ),
        Section("Waste", [(product.name, str(product.wasted_qty)) for product in report.waste]),
    ]
