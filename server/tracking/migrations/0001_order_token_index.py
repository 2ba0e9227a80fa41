from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("orders", "0001_initial")]

    operations = [
        # Raw SQL, because the table belongs to another app. See tracking.selectors.ORDER_TOKEN.
        migrations.RunSQL(
            sql=(
                "CREATE INDEX order_tracking_token ON orders_order "
                "(substr(sha256(uuid_send(id)), 1, 16))"
            ),
            reverse_sql="DROP INDEX order_tracking_token",
        )
    ]
