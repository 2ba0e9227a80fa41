from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("sync", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="storerevision",
            name="last_pushed_record",
            field=models.JSONField(default=None, null=True),
        ),
    ]
