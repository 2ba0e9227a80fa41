from django.db.models import BinaryField, F, Func, QuerySet

from orders.models import Order

# Matches buildTrackingUrl in the app and the order_tracking_token index.
ORDER_TOKEN = Func(
    F("id"),
    template="substr(sha256(uuid_send(%(expressions)s)), 1, 16)",
    output_field=BinaryField(),
)


def filter_orders_by_token(token: str) -> QuerySet[Order]:
    """`token` is 32 hexadecimal digits."""
    return Order.objects.alias(token=ORDER_TOKEN).filter(token=bytes.fromhex(token))
