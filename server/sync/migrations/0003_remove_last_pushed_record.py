from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [
        ("sync", "0002_last_pushed_record"),
    ]

    operations = [
        migrations.RemoveField(
            model_name="storerevision",
            name="last_pushed_record",
        ),
    ]
