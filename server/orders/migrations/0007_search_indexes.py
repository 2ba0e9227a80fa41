import django.contrib.postgres.indexes
from django.contrib.postgres.operations import BtreeGinExtension, TrigramExtension
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("orders", "0006_kitchen_time_index"),
        ("stores", "0003_store_sync_epoch"),
    ]

    operations = [
        BtreeGinExtension(),
        TrigramExtension(),
        # An index needs an immutable function, which unaccent is not declared to be.
        migrations.RunSQL(
            sql=(
                "CREATE FUNCTION fold_name(name text) RETURNS text IMMUTABLE STRICT PARALLEL SAFE "
                "RETURN upper(unaccent('unaccent', name))"
            ),
            reverse_sql="DROP FUNCTION fold_name",
        ),
        migrations.AddIndex(
            model_name="order",
            index=django.contrib.postgres.indexes.GinIndex(
                models.F("store"),
                django.contrib.postgres.indexes.OpClass(
                    models.Func(
                        "customer_name", function="fold_name", output_field=models.TextField()
                    ),
                    name="gin_trgm_ops",
                ),
                condition=models.Q(("customer_name__isnull", False)),
                name="order_customer_name",
            ),
        ),
        migrations.AddIndex(
            model_name="order",
            index=django.contrib.postgres.indexes.GinIndex(
                models.F("store"),
                django.contrib.postgres.indexes.OpClass(
                    models.Func(
                        "customer_phone",
                        models.Value("[^0-9]"),
                        models.Value(""),
                        models.Value("g"),
                        function="regexp_replace",
                        output_field=models.TextField(),
                    ),
                    name="gin_trgm_ops",
                ),
                condition=models.Q(("customer_phone__isnull", False)),
                name="order_customer_phone",
            ),
        ),
    ]
