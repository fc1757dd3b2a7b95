from uuid import uuid4

import pytest

from skillyard.change_log.scopes import ADMINISTRATORS_SCOPE_ID
from tests.support.appointments import build_appointment_body, create_appointment, list_appointments


async def test_a_new_appointment_is_scheduled_at_version_1(employee):
    appointment = await create_appointment(employee)

    assert (appointment["status"], appointment["version"], appointment["revision"]) == ("scheduled", 1, 1)


async def test_an_invitee_syncs_the_appointment_that_the_organizer_created(employee, participant):
    appointment = await create_appointment(employee, inviteeIds=[participant.id])

    assert await list_appointments(participant) == [appointment]


async def test_an_invitation_starts_as_pending(employee, participant):
    appointment = await create_appointment(employee, inviteeIds=[participant.id, participant.id])

    assert appointment["invitations"] == [{"userId": participant.id, "response": "pending", "personal": True}]


async def test_the_organizer_is_never_an_invitee(employee):
    appointment = await create_appointment(employee, inviteeIds=[employee.id])

    assert appointment["invitations"] == []


async def test_a_user_who_is_not_invited_syncs_nothing(employee, participant):
    await create_appointment(employee)

    assert await list_appointments(participant) == []


async def test_a_user_who_is_not_invited_cannot_read_the_appointment(employee, admin):
    appointment = await create_appointment(employee)

    response = await admin.client.get(f"/appointments/{appointment['id']}")

    assert (response.status_code, response.json()["code"]) == (403, "no_access")


async def test_an_unknown_appointment_is_not_found(employee):
    assert (await employee.client.get(f"/appointments/{uuid4()}")).status_code == 404


async def test_a_participant_cannot_create_an_appointment(participant):
    response = await participant.client.post("/appointments", json=build_appointment_body())

    assert response.status_code == 403


@pytest.mark.parametrize("end", ["2027-01-12T10:00:00+01:00", "2027-01-12T09:00:00+01:00"])
async def test_end_must_be_after_start(employee, end):
    response = await employee.client.post("/appointments", json=build_appointment_body(end=end))

    assert (response.status_code, response.json()["message"]) == (422, "End must be after start")


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "   "},
        {"title": "x" * 121},
        {"title": "a\0b"},
        {"location": "x" * 201},
        {"reminderMinutes": -1},
        {"reminderMinutes": 1441},
        {"start": "2027-01-12T10:00:00"},
        {"start": "0001-01-01T00:00:00+14:00"},
        {"end": "9999-12-31T23:59:59-12:00"},
        {"inviteeIds": [str(uuid4())]},
    ],
    ids=lambda fields: str(fields)[:40] if "inviteeIds" not in fields else "unknown invitee",
)
async def test_an_invalid_field_is_refused(employee, fields):
    response = await employee.client.post("/appointments", json=build_appointment_body(**fields))

    assert response.status_code == 422


async def test_blank_text_is_stored_as_null(employee):
    appointment = await create_appointment(employee, location=" ", description="")

    assert (appointment["location"], appointment["description"]) == (None, None)


async def test_a_retry_with_the_same_id_creates_nothing(employee):
    appointment_id = str(uuid4())
    first = await create_appointment(employee, id=appointment_id)

    second = await create_appointment(employee, id=appointment_id)

    assert [second] == [first] == await list_appointments(employee)


async def test_the_id_of_another_organizers_appointment_is_refused(employee, admin):
    appointment = await create_appointment(employee)

    response = await admin.client.post("/appointments", json=build_appointment_body(id=appointment["id"]))

    assert (response.status_code, response.json()["code"]) == (409, "id_taken")


async def test_the_id_of_another_scope_is_refused(employee):
    response = await employee.client.post("/appointments", json=build_appointment_body(id=str(ADMINISTRATORS_SCOPE_ID)))

    assert response.status_code == 409
