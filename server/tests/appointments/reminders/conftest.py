from datetime import datetime

import pytest

from skillyard.appointments.reminders.delivery import send_due_reminders
from tests.support.appointments import BERLIN, create_appointment, list_notices


@pytest.fixture
async def appointment(employee, participant):
    """Starts on 12 January at 10:00, with a reminder at 09:45."""
    return await create_appointment(employee, inviteeIds=[participant.id], reminderMinutes=15)


@pytest.fixture
def set_time(clock):
    def set_clock(time):
        clock.now = datetime.fromisoformat(f"2027-01-12 {time}").replace(tzinfo=BERLIN)

    return set_clock


@pytest.fixture
def count_reminders(runtime, set_time):
    """Run the job at each of `times` and return how many reminders `user` has after each run."""

    async def count(user, *times):
        counts = []
        for time in times:
            set_time(time)
            await send_due_reminders(runtime)
            counts.append(len(await list_notices(user, "reminder")))
        return counts

    return count
