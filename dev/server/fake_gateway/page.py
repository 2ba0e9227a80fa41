"""The page that a payment's QR code opens."""

from decimal import Decimal
from html import escape
from pathlib import Path
from string import Template

from fake_gateway.ledger import Payment

PAGE_TEMPLATE = Template(Path(__file__).with_name("page.html").read_text())
STATUS_LABELS = {
    "pending": "Waiting for payment",
    "captured": "Payment received",
    "failed": "Payment not completed",
}
PAYMENT_FORM = """
<form method="post">
  <button name="status" value="captured" class="primary">Pay</button>
  <button name="status" value="failed">Decline</button>
  <button name="status" value="pending">Leave pending</button>
</form>
"""


def render_payment_page(payment: Payment) -> str:
    fraction_digits = 0 if payment.currency == "JPY" else 2
    return PAGE_TEMPLATE.substitute(
        description=escape(payment.description),
        amount=f"{Decimal(payment.amount_cents).scaleb(-fraction_digits):,}",
        currency=escape(payment.currency),
        status=payment.status,
        status_label=STATUS_LABELS[payment.status],
        form=PAYMENT_FORM if payment.status == "pending" else "",
    )
