"""Database rows that exist before a device can sync: accounts, stores, staff and devices."""

from datetime import UTC, datetime
from decimal import Decimal

import factory
from factory.django import DjangoModelFactory, Password

from accounts.models import Device, User
from stores.models import Role, StaffMember, Store
from sync.models import StoreRevision
from sync.revisions import lock_store
from tests.builders import PIN_HASH

PASSWORD = "toasted sesame 42"
SETUP_TIME = datetime(2026, 1, 1, tzinfo=UTC)


def _allocate_revision(row):
    if row.store is None:
        return 0
    with lock_store(row.store.id) as store_revision:
        return store_revision.allocate()


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"owner{index}@example.com")
    password = Password(PASSWORD)


class StoreRevisionFactory(DjangoModelFactory):
    class Meta:
        model = StoreRevision

    revision = 1


class StoreFactory(DjangoModelFactory):
    class Meta:
        model = Store
        skip_postgeneration_save = True

    name = "Court Street"
    tax_rate_pct = Decimal("8.875")
    currency = "USD"
    time_zone = "America/New_York"
    opening_hours = [{"is_open": True, "opens_at": "06:00", "closes_at": "15:00"}] * 7
    revision = 1
    updated_at = SETUP_TIME
    revision_counter = factory.RelatedFactory(StoreRevisionFactory, "store")


class StaffMemberFactory(DjangoModelFactory):
    class Meta:
        model = StaffMember

    store = factory.SubFactory(StoreFactory)
    display_name = factory.Sequence(lambda index: f"Staff member {index}")
    role = Role.MANAGER
    pin_hash = PIN_HASH
    active = True
    active_updated_at = SETUP_TIME
    updated_at = SETUP_TIME
    revision = factory.LazyAttribute(_allocate_revision)


class DeviceFactory(DjangoModelFactory):
    class Meta:
        model = Device

    user = factory.SubFactory(UserFactory)
    store = None
    name = "Register"
    updated_at = SETUP_TIME
    revision = factory.LazyAttribute(_allocate_revision)
