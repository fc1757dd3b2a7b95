from tests.support.appointments import build_period, set_own_reminder, update_appointment


async def test_a_new_default_offset_replaces_the_old(employee, participant, appointment, count_reminders):
    await update_appointment(employee, appointment, reminderMinutes=5)

    assert await count_reminders(participant, "09:45", "09:55") == [0, 1]


async def test_an_own_offset_replaces_the_default(participant, appointment, count_reminders):
    await set_own_reminder(participant, appointment, 60)

    assert await count_reminders(participant, "08:59", "09:00", "09:45") == [0, 1, 1]


async def test_an_own_offset_does_not_affect_others(employee, participant, appointment, count_reminders):
    await set_own_reminder(participant, appointment, 60)

    assert await count_reminders(employee, "09:00", "09:45") == [0, 1]


async def test_an_own_offset_follows_a_move(employee, participant, appointment, count_reminders):
    await set_own_reminder(participant, appointment, 60)

    await update_appointment(employee, appointment, **build_period("2027-01-12 14:00"))

    assert await count_reminders(participant, "09:00", "13:00") == [0, 1]


async def test_clearing_an_own_offset_restores_the_default(participant, appointment, count_reminders):
    await set_own_reminder(participant, appointment, 60)

    await set_own_reminder(participant, appointment, None)

    assert await count_reminders(participant, "09:00", "09:45") == [0, 1]


async def test_a_new_default_offset_that_is_overdue_reminds_at_once(
    employee, participant, appointment, set_time, count_reminders
):
    set_time("09:30")

    await update_appointment(employee, appointment, reminderMinutes=60)

    assert await count_reminders(participant, "09:30", "09:45") == [1, 1]


async def test_a_new_own_offset_that_is_overdue_reminds_at_once(participant, appointment, set_time, count_reminders):
    set_time("09:30")

    await set_own_reminder(participant, appointment, 60)

    assert await count_reminders(participant, "09:30", "09:45") == [1, 1]


async def test_restoring_an_overdue_default_reminds_at_once(participant, appointment, count_reminders):
    await set_own_reminder(participant, appointment, 5)
    await count_reminders(participant, "09:50")

    await set_own_reminder(participant, appointment, None)

    assert await count_reminders(participant, "09:50", "09:55") == [1, 1]


async def test_an_overdue_offset_does_not_repeat_a_sent_reminder(employee, participant, appointment, count_reminders):
    await count_reminders(participant, "09:45")

    await update_appointment(employee, appointment, reminderMinutes=60)

    assert await count_reminders(participant, "09:46") == [1]
