from typing import Any

from django.apps.registry import Apps
from django.db import migrations
from django.db.models import F, OuterRef, Subquery


def resend_store_records(apps: Apps, schema_editor: Any) -> None:
    """Give each store a new revision, so that devices pull its record again with `createdAt`."""
    counters = apps.get_model("sync", "StoreRevision").objects
    counters.update(revision=F("revision") + 1)
    apps.get_model("stores", "Store").objects.update(
        revision=Subquery(counters.filter(store_id=OuterRef("id")).values("revision"))
    )


class Migration(migrations.Migration):
    dependencies = [("stores", "0003_store_sync_epoch"), ("sync", "0002_last_pushed_record")]

    operations = [migrations.RunPython(resend_store_records, migrations.RunPython.noop)]
