import pytest

from tests.support.groups import create_group


@pytest.fixture
async def classmate(create_user):
    return await create_user("participant", "Jonas Novak")


@pytest.fixture
async def outsider(create_user):
    return await create_user("participant", "Elif Kaya")


@pytest.fixture
async def group_id(employee, editor, participant, classmate):
    """Owned by `employee`. `editor` is its second employee."""
    return await create_group(employee, editor, participant, classmate)
