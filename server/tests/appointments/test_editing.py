import pytest

from tests.support.appointments import (
    build_period,
    cancel_appointment,
    create_appointment,
    list_appointments,
    send_response,
    set_own_reminder,
    update_appointment,
)

AN_HOUR_LATER = build_period("2027-01-12 11:00")


@pytest.fixture
async def appointment(employee, participant):
    return await create_appointment(employee, inviteeIds=[participant.id], description="Bring your drawing.")


@pytest.mark.parametrize("fields", [AN_HOUR_LATER, {"location": "B 114"}, {"online": True}])
async def test_a_new_time_or_place_raises_the_version(employee, appointment, fields):
    updated = await update_appointment(employee, appointment, **fields)

    assert (updated["status"], updated["version"], updated["revision"]) == ("changed", 2, 2)


@pytest.mark.parametrize(
    "fields", [{"title": "CAM"}, {"description": None}, {"reminderMinutes": 0}, {"inviteeIds": []}]
)
async def test_any_other_edit_raises_only_the_revision(employee, appointment, fields):
    updated = await update_appointment(employee, appointment, **fields)

    assert (updated["status"], updated["version"], updated["revision"]) == ("scheduled", 1, 2)


async def test_omitted_fields_keep_their_values(employee, appointment):
    updated = await update_appointment(employee, appointment, **AN_HOUR_LATER)

    kept = ["title", "location", "description", "reminderMinutes", "invitations"]
    assert [updated[name] for name in kept] == [appointment[name] for name in kept]


async def test_an_invitee_syncs_the_edit(employee, participant, appointment):
    await list_appointments(participant)

    updated = await update_appointment(employee, appointment, **AN_HOUR_LATER)

    assert await list_appointments(participant) == [updated]


async def test_a_start_after_the_stored_end_is_refused(employee, appointment):
    response = await employee.client.patch(f"/appointments/{appointment['id']}", json={"start": "2027-01-12T12:00Z"})

    assert response.json()["code"] == "end_not_after_start"


async def test_the_history_holds_who_changed_what_and_when(employee, appointment):
    updated = await update_appointment(employee, appointment, location="B 114")

    [entry] = updated["history"]
    assert (entry["actorId"], entry["changedAt"]) == (employee.id, "2027-01-11T08:00:00Z")
    assert (entry["before"]["location"], entry["after"]["location"]) == ("Room A 201", "B 114")


async def test_an_invited_employee_cannot_edit(employee, admin):
    appointment = await create_appointment(employee, inviteeIds=[admin.id])

    response = await admin.client.patch(f"/appointments/{appointment['id']}", json={"title": "Mine"})

    assert response.status_code == 403


async def test_an_edit_of_a_stale_copy_is_refused(employee, appointment):
    await update_appointment(employee, appointment, title="CAM", revision=1)

    response = await employee.client.patch(f"/appointments/{appointment['id']}", json={"title": "CNC", "revision": 1})

    assert (response.status_code, response.json()["code"]) == (409, "stale_revision")


async def test_a_retried_edit_succeeds_and_changes_nothing(employee, participant, appointment):
    fields = {**AN_HOUR_LATER, "title": " CAM ", "inviteeIds": [participant.id, employee.id], "revision": 1}
    first = await update_appointment(employee, appointment, **fields)

    assert await update_appointment(employee, appointment, **fields) == first


async def test_a_response_does_not_make_the_organizers_copy_stale(employee, participant, appointment):
    await send_response(participant, appointment, "accepted")

    updated = await update_appointment(employee, appointment, title="CAM", revision=1)

    assert updated["title"] == "CAM"


async def test_a_cancelled_appointment_cannot_be_edited(employee, appointment):
    await cancel_appointment(employee, appointment)

    response = await employee.client.patch(f"/appointments/{appointment['id']}", json=AN_HOUR_LATER)

    assert (response.status_code, response.json()["code"]) == (409, "appointment_cancelled")


async def test_an_added_invitee_receives_the_appointment(employee, participant, editor, appointment):
    updated = await update_appointment(employee, appointment, inviteeIds=[participant.id, editor.id])

    assert await list_appointments(editor) == [updated]


async def test_a_removed_invitee_loses_the_appointment(employee, participant, appointment):
    await list_appointments(participant)

    await update_appointment(employee, appointment, inviteeIds=[])

    assert await list_appointments(participant) == []


async def test_a_removed_invitee_loses_their_reminder_offset(employee, participant, appointment):
    await set_own_reminder(participant, appointment, 60)
    await list_appointments(participant)

    await update_appointment(employee, appointment, inviteeIds=[])

    assert await participant.list_synced("reminderPreferences") == []
