import pytest

from tests.support.appointments import (
    TUESDAYS_IN_JANUARY,
    build_period,
    cancel_appointment,
    create_appointment,
    send_response,
)


@pytest.fixture
def list_busy_users(admin, participant):
    async def list_users(start, **fields):
        body = {"userIds": [participant.id], **build_period(start), **fields}
        return (await admin.client.post("/appointments/availability", json=body)).raise_for_status().json()

    return list_users


async def test_a_clash_reveals_only_the_busy_time(participant, appointment, list_busy_users):
    busy_time = {"start": appointment["start"], "end": appointment["end"]}

    busy_users = await list_busy_users("2027-01-12 11:00")

    assert busy_users == [{"userId": participant.id, "busyTimes": [busy_time], "busyTimeCount": 1}]


async def test_an_organizer_is_busy_too(employee, appointment, list_busy_users):
    [busy_user] = await list_busy_users("2027-01-12 11:00", userIds=[employee.id])

    assert busy_user["userId"] == employee.id


async def test_an_appointment_that_ends_at_the_start_is_no_clash(appointment, list_busy_users):
    assert await list_busy_users("2027-01-12 11:30") == []


async def test_a_declined_appointment_is_no_clash(participant, appointment, list_busy_users):
    await send_response(participant, appointment, "declined")

    assert await list_busy_users("2027-01-12 11:00") == []


async def test_a_cancelled_appointment_is_no_clash(employee, appointment, list_busy_users):
    await cancel_appointment(employee, appointment)

    assert await list_busy_users("2027-01-12 11:00") == []


async def test_the_edited_appointment_does_not_clash_with_itself(appointment, list_busy_users):
    assert await list_busy_users("2027-01-12 11:00", ignoredAppointmentId=appointment["id"]) == []


async def test_every_occurrence_of_a_series_is_checked(employee, participant, list_busy_users):
    await create_appointment(employee, **build_period("2027-01-26 10:00"), inviteeIds=[participant.id])

    [busy_user] = await list_busy_users("2027-01-12 10:00", series=TUESDAYS_IN_JANUARY)

    assert busy_user["busyTimes"][0]["start"] == "2027-01-26T09:00:00Z"


async def test_a_participant_cannot_check_availability(participant, employee):
    body = {"userIds": [employee.id], **build_period("2027-01-12 10:00")}

    assert (await participant.client.post("/appointments/availability", json=body)).status_code == 403
