import pytest

from tests.permissions.callers import CALLER_ROLES, Resources


@pytest.fixture
async def resources(runtime, create_user):
    users = {name: await create_user(role, name) for name, role in CALLER_ROLES.items()}
    return Resources(runtime=runtime, users=users, create_user=create_user)
