import pytest

from tests.support.appointments import create_appointment


@pytest.fixture
async def appointment(employee, participant):
    """Organized by `employee` on 12 January from 10:00 to 11:30, with `participant` invited."""
    return await create_appointment(employee, inviteeIds=[participant.id])
