from django.db import migrations, models
from django.db.migrations.operations.base import Operation


def build_operations(model_name: str) -> list[Operation]:
    return [
        migrations.RemoveIndex(model_name=model_name, name=f"{model_name}_date"),
        migrations.AddField(
            model_name=model_name, name="store_id", field=models.UUIDField(null=True)
        ),
        migrations.RunSQL(
            f"""
            UPDATE orders_{model_name} SET store_id = orders_order.store_id
            FROM orders_order WHERE orders_order.id = order_id
            """,
            reverse_sql=migrations.RunSQL.noop,
        ),
        migrations.AlterField(model_name=model_name, name="store_id", field=models.UUIDField()),
        migrations.AddIndex(
            model_name=model_name,
            index=models.Index(
                fields=["store_id", "business_date"], name=f"{model_name}_store_date"
            ),
        ),
    ]


class Migration(migrations.Migration):
    dependencies = [("orders", "0004_report_indexes")]

    operations = [*build_operations("payment"), *build_operations("refund")]
