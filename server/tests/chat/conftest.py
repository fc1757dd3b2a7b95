import pytest

from tests.support.chat import start_direct_chat, start_group_chat


@pytest.fixture
async def outsider(create_user):
    return await create_user("participant", "Jonas Novak")


@pytest.fixture
async def direct_chat_id(participant, employee):
    return await start_direct_chat(participant, employee)


@pytest.fixture
async def group_chat_id(participant, employee, editor):
    return await start_group_chat(participant, employee, editor)
