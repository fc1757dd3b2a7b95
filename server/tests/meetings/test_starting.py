import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from skillyard.change_log.transaction import begin_synced_write
from skillyard.meetings.lifecycle import start_meeting
from tests.support.appointments import cancel_appointment, list_notices
from tests.support.meetings import get_link_token, request_meeting


async def test_invitee_starts_a_meeting(participant, source):
    meeting = await request_meeting(participant, source)

    assert meeting.items() >= (source | {"state": "running", "startedBy": participant.id}).items()


async def test_second_person_gets_the_running_room(employee, participant, source):
    first = await request_meeting(employee, source)

    assert (await request_meeting(participant, source))["roomId"] == first["roomId"]


async def test_simultaneous_starts_get_one_room(employee, participant, source):
    meetings = await asyncio.gather(*(request_meeting(user, source) for user in [employee, participant] * 4))

    assert len({meeting["roomId"] for meeting in meetings}) == 1


async def test_database_refuses_a_second_running_meeting(runtime, employee, source):
    await request_meeting(employee, source)

    with pytest.raises(IntegrityError, match="ix_meetings_source_id"):
        async with begin_synced_write(runtime) as transaction:
            await start_meeting(
                transaction,
                source_type="appointment",
                source_id=UUID(source["sourceId"]),
                room_id=uuid4(),
                title="CAD practice",
                actor=employee.user,
            )


async def test_non_member_is_refused(admin, source):
    response = await admin.client.post("/meetings", json=source)

    assert (response.status_code, response.json()["code"]) == (403, "no_access")


async def test_cancelled_appointment_is_refused(employee, appointment, source):
    await cancel_appointment(employee, appointment)

    response = await employee.client.post("/meetings", json=source)

    assert (response.status_code, response.json()["code"]) == (409, "meeting_source_cancelled")


async def test_source_of_another_type_is_refused(employee, source):
    response = await employee.client.post("/meetings", json=source | {"sourceType": "group"})

    assert response.status_code == 404


async def test_members_sync_the_meeting_without_a_link(employee, participant, source):
    meeting = await request_meeting(employee, source)

    del meeting["joinUrl"]
    assert await participant.list_synced("meetings") == [meeting]


async def test_non_member_does_not_sync_the_meeting(employee, admin, source):
    await request_meeting(employee, source)

    assert await admin.list_synced("meetings") == []


async def test_other_members_get_one_notification(employee, participant, source):
    await request_meeting(employee, source)
    await request_meeting(employee, source)

    [notice] = await list_notices(participant, "meeting")
    assert (notice["title"], notice["link"]) == ("Meeting started: CAD practice", f"appointments/{source['sourceId']}")


async def test_starter_gets_no_notification(employee, participant, source):
    await request_meeting(employee, source)
    await request_meeting(participant, source)

    assert await list_notices(employee, "meeting") == []


async def test_link_carries_its_token_in_the_fragment(employee, source):
    meeting = await request_meeting(employee, source)

    assert meeting["joinUrl"].startswith(f"https://skillyard.example/rooms/{meeting['roomId']}#token=")


async def test_audio_only_link_switches_the_camera_off(employee, source):
    meeting = await request_meeting(employee, source, audioOnly=True)

    assert meeting["joinUrl"].endswith("&camera=off")


async def test_link_token_is_not_a_session_token(employee, source, create_client):
    client = create_client(get_link_token(await request_meeting(employee, source)))

    assert (await client.get("/sync")).status_code == 401
