import json
from datetime import timedelta

from sqlalchemy import delete

from skillyard.appointments.erasure import erase_appointment_data
from skillyard.change_log.transaction import begin_synced_write
from skillyard.models.users import User
from tests.support.appointments import (
    create_appointment,
    create_series,
    list_appointments,
    list_notices,
    update_appointment,
)


async def erase_user(runtime, user):
    async with begin_synced_write(runtime) as transaction:
        await erase_appointment_data(transaction, user_id=user.user.id)
        await transaction.session.execute(delete(User).where(User.id == user.user.id))


async def test_only_the_organizers_future_appointments_are_cancelled(runtime, clock, employee, participant):
    await create_series(employee, inviteeIds=[participant.id])
    clock.advance(timedelta(days=2))

    await erase_user(runtime, employee)

    assert [item["status"] for item in await list_appointments(participant)] == ["scheduled", "cancelled", "cancelled"]


async def test_invitees_are_told_of_the_cancellation(runtime, employee, participant):
    await create_series(employee, inviteeIds=[participant.id])

    await erase_user(runtime, employee)

    assert len(await list_notices(participant, "cancelled")) == 1


async def test_other_phones_forget_an_erased_organizer(runtime, clock, employee, participant):
    appointment = await create_appointment(employee, inviteeIds=[participant.id])
    await update_appointment(employee, appointment, location="B 114")
    await list_appointments(participant)
    clock.advance(timedelta(days=2))

    await erase_user(runtime, employee)

    assert employee.id not in json.dumps(await list_appointments(participant))


async def test_other_phones_forget_an_erased_invitee(runtime, employee, participant):
    await create_appointment(employee, inviteeIds=[participant.id])
    await list_appointments(employee)

    await erase_user(runtime, participant)

    [synced] = await list_appointments(employee)
    assert synced["invitations"] == []
