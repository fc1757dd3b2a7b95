import pytest

from tests.support.personal_data import create_personal_data


@pytest.fixture
async def personal_data(runtime, editor, employee, admin):
    return await create_personal_data(runtime, editor=editor, colleague=employee, admin=admin)
