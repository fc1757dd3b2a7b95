import asyncio
from dataclasses import replace

import pytest

from skillyard.appointments.reminders.delivery import (
    BATCH_SIZE,
    CLAIM_TIMEOUT,
    send_due_reminders,
    store_due_reminders,
)
from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.database import Database
from tests.support.appointments import (
    build_period,
    cancel_appointment,
    create_appointment,
    list_notices,
    send_response,
    update_appointment,
)


async def test_an_invitee_is_reminded_once_at_the_offset(participant, appointment, count_reminders):
    assert await count_reminders(participant, "09:44:59", "09:45", "09:46") == [0, 1, 1]


async def test_the_organizer_is_reminded_too(employee, appointment, count_reminders):
    assert await count_reminders(employee, "09:45") == [1]


async def test_a_reminder_has_the_key_of_the_phones_local_trigger(participant, appointment, count_reminders):
    await count_reminders(participant, "09:45")

    [reminder] = await list_notices(participant, "reminder")
    assert reminder["key"] == f"reminder:{appointment['id']}:1799744400:15"


async def test_a_reminder_names_the_current_place(employee, participant, appointment, count_reminders):
    await update_appointment(employee, appointment, location="B 114")

    await count_reminders(participant, "09:45")

    [reminder] = await list_notices(participant, "reminder")
    assert reminder["body"] == "Tue 12 Jan, 10:00 · B 114"


async def test_a_declined_invitee_is_not_reminded(participant, appointment, count_reminders):
    await send_response(participant, appointment, "declined")

    assert await count_reminders(participant, "09:45") == [0]


async def test_a_removed_invitee_is_not_reminded(employee, participant, appointment, count_reminders):
    await update_appointment(employee, appointment, inviteeIds=[])

    assert await count_reminders(participant, "09:45") == [0]


async def test_a_cancelled_appointment_has_no_reminder(employee, participant, appointment, count_reminders):
    await cancel_appointment(employee, appointment)

    assert await count_reminders(participant, "09:45") == [0]


async def test_a_move_to_an_earlier_time_leaves_one_reminder(employee, participant, appointment, count_reminders):
    await update_appointment(employee, appointment, **build_period("2027-01-12 09:00"))

    assert await count_reminders(participant, "08:44", "08:45", "09:45") == [0, 1, 1]


async def test_a_move_after_the_reminder_arms_another(employee, participant, appointment, count_reminders):
    await count_reminders(participant, "09:45")

    await update_appointment(employee, appointment, **build_period("2027-01-12 11:00"))

    assert await count_reminders(participant, "10:44", "10:45") == [1, 2]


async def test_a_move_and_a_move_back_leave_one_reminder(employee, participant, appointment, count_reminders):
    await update_appointment(employee, appointment, **build_period("2027-01-12 11:00"))

    await update_appointment(employee, appointment, **build_period("2027-01-12 10:00"))

    assert await count_reminders(participant, "09:44", "09:45", "10:45") == [0, 1, 1]


async def test_an_invitee_added_before_the_due_time_is_reminded(
    employee, editor, appointment, set_time, count_reminders
):
    set_time("09:44")

    await update_appointment(employee, appointment, inviteeIds=[editor.id])

    assert await count_reminders(editor, "09:45") == [1]


async def test_an_appointment_created_inside_its_window_has_no_reminder(employee, set_time, count_reminders):
    set_time("09:50")

    await create_appointment(employee, reminderMinutes=15)

    assert await count_reminders(employee, "09:50", "10:00") == [0, 0]


@pytest.mark.parametrize(("restart_time", "expected"), [("10:05", 1), ("10:05:01", 0)])
async def test_an_overdue_reminder_is_sent_until_5_minutes_after_the_start(
    participant, appointment, count_reminders, restart_time, expected
):
    assert await count_reminders(participant, restart_time) == [expected]


async def test_an_overdue_reminder_survives_an_edit(employee, participant, appointment, set_time, count_reminders):
    set_time("09:50")

    await update_appointment(employee, appointment, title="CAM")

    assert await count_reminders(participant, "09:50") == [1]


async def test_one_run_sends_more_reminders_than_one_batch_holds(runtime, employee, set_time, connect_socket):
    for _ in range(BATCH_SIZE + 1):
        await create_appointment(employee)
    socket = await connect_socket(employee.token)
    set_time("09:45")

    await send_due_reminders(runtime)

    keys = {(await socket.receive_event("notification:new"))["key"] for _ in range(BATCH_SIZE + 1)}
    assert len(keys) == BATCH_SIZE + 1


async def test_two_processes_deliver_a_reminder_once(runtime, participant, appointment, set_time, connect_socket):
    other_runtime = replace(runtime, database=Database(runtime.settings.database_url))
    socket = await connect_socket(participant.token)
    set_time("09:45")

    await asyncio.gather(send_due_reminders(runtime), send_due_reminders(other_runtime))
    await other_runtime.database.close()

    await participant.client.post("/notifications/test")
    assert [(await socket.receive_event("notification:new"))["kind"] for _ in range(2)] == ["reminder", "test"]


async def test_reminder_is_pushed_when_a_process_died_before_pushing(
    runtime, clock, participant, appointment, set_time, connect_socket
):
    socket = await connect_socket(participant.token)
    set_time("09:45")
    async with begin_synced_write(runtime) as transaction:
        await store_due_reminders(transaction)
        transaction.after_commit.clear()
    clock.advance(CLAIM_TIMEOUT)

    await send_due_reminders(runtime)

    assert [await socket.receive_event("notification:new")] == await list_notices(participant, "reminder")


async def test_an_idle_run_is_one_read(runtime, appointment, record_statements):
    with record_statements() as statements:
        await send_due_reminders(runtime)

    assert [statement.split()[0] for statement in statements] == ["SELECT"]
