from contextlib import suppress
from typing import Any

from django.apps import AppConfig
from django.apps import apps as installed_apps
from django.apps.registry import Apps
from django.core.exceptions import FieldDoesNotExist
from django.db.models.signals import post_migrate


class SyncConfig(AppConfig):
    name = "sync"

    def ready(self) -> None:
        post_migrate.connect(clear_cached_records, sender=self)


def clear_cached_records(apps: Apps = installed_apps, **kwargs: Any) -> None:
    """Each deploy runs `migrate`, and `last_pushed_record` has the previous release's format."""
    # After a partial migration, the model or its field may not exist.
    with suppress(LookupError, FieldDoesNotExist):
        apps.get_model("sync", "StoreRevision").objects.update(last_pushed_record=None)
