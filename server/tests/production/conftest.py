import pytest

from stores.models import Role
from tests.factories import StaffMemberFactory


@pytest.fixture
def baker_id(store):
    return str(StaffMemberFactory(store=store, role=Role.BAKER).id)
