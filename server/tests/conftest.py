from datetime import datetime
from functools import partial

import pytest
from django.core.cache import cache
from django.utils import timezone

from stores.models import Role
from tests.builders import build_category, build_menu_item, refund_order
from tests.clients import DeviceClient, create_token_client, save_record, sign_in
from tests.factories import StaffMemberFactory, StoreFactory, UserFactory


@pytest.fixture(autouse=True)
def clear_throttle_history():
    cache.clear()


@pytest.fixture
def set_server_time(monkeypatch):
    """A function that fixes `timezone.now()` at an ISO 8601 timestamp."""

    def set_time(timestamp):
        monkeypatch.setattr("django.utils.timezone.now", lambda: datetime.fromisoformat(timestamp))

    return set_time


@pytest.fixture
def store(db):
    return StoreFactory()


@pytest.fixture
def manager(store):
    return StaffMemberFactory(store=store, auth_user=UserFactory())


@pytest.fixture
def cashier(store):
    return StaffMemberFactory(store=store, role=Role.CASHIER)


@pytest.fixture
def device_client(manager):
    return DeviceClient(manager)


@pytest.fixture
def second_device_client(manager):
    return DeviceClient(manager)


@pytest.fixture
def other_store_client(db):
    return DeviceClient(StaffMemberFactory(auth_user=UserFactory()))


@pytest.fixture
def new_account(db):
    return UserFactory()


@pytest.fixture
def admin_user(db):
    return UserFactory(is_staff=True, is_superuser=True)


@pytest.fixture
def setup_client(new_account):
    """A device that is signed in but has no store yet."""
    return create_token_client(sign_in(new_account.email).json()["token"])


@pytest.fixture
def category(device_client):
    return save_record(device_client, "category", build_category())


@pytest.fixture
def menu_item(device_client, category):
    return save_record(device_client, "menuItem", build_menu_item(category))


@pytest.fixture
def save_order(device_client):
    """A function that pushes versions of an order in turn, and returns the last merged one."""

    def save_versions(*versions):
        return [save_record(device_client, "order", version) for version in versions][-1]

    return save_versions


@pytest.fixture
def add_refund(manager):
    """`refund_order`, approved by the store's manager."""
    return partial(refund_order, staffId=str(manager.id), approvedById=str(manager.id))


@pytest.fixture
def review_order(manager):
    """A function that returns an order as the store's manager reviews it now."""
    return lambda order: order | {"reviewedAt": timezone.now(), "reviewedById": manager.id}
