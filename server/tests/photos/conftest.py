import pytest


@pytest.fixture(autouse=True)
def use_empty_storage(settings):
    settings.STORAGES = settings.STORAGES | {
        "default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}
    }
