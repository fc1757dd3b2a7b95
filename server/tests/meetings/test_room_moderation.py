import pytest

from tests.support.appointments import create_appointment, update_appointment
from tests.support.meetings import build_source, list_names, request_meeting


async def test_moderator_mutes_an_attendee(moderator, attendee):
    await moderator.send_request("mute", {"peerId": attendee.peer_id})

    assert await attendee.receive_event("muted") == {}
    assert (await moderator.get_roster())["peers"][1]["microphoneOn"] is False


async def test_moderator_removes_an_attendee(moderator, attendee):
    await moderator.send_request("remove", {"peerId": attendee.peer_id})

    assert await attendee.receive_event("closed") == {"code": "removed_from_meeting"}
    assert list_names(await moderator.get_roster()) == ["Michael Okafor"]


async def test_removed_attendee_gets_no_new_link(participant, source, moderator, attendee):
    await moderator.send_request("remove", {"peerId": attendee.peer_id})

    response = await participant.client.post("/meetings", json=source)

    assert (response.status_code, response.json()["code"]) == (403, "removed_from_meeting")


async def test_removed_attendee_cannot_reuse_a_link(moderator, attendee):
    await moderator.send_request("remove", {"peerId": attendee.peer_id})

    assert (await attendee.send_join(attendee.meeting))["error"]["code"] == "removed_from_meeting"


async def test_removed_attendee_can_join_the_next_meeting(participant, source, moderator, attendee):
    await moderator.send_request("remove", {"peerId": attendee.peer_id})
    await moderator.send_request("end")

    assert (await request_meeting(participant, source))["state"] == "running"


async def test_moderator_cannot_be_removed(employee, editor, appointment, source, moderator, enter_room):
    await update_appointment(employee, appointment, inviteeIds=[editor.id])
    second_moderator = await enter_room(editor, source)

    assert await second_moderator.get_refusal_code("remove", {"peerId": moderator.peer_id}) == "no_access"


async def test_moderator_ends_the_meeting_for_everyone(participant, moderator, attendee):
    await moderator.send_request("end")

    assert await attendee.receive_event("closed") == {"code": "meeting_ended"}
    assert await participant.list_synced("meetings") == []


@pytest.mark.parametrize("action", ["mute", "remove", "end"])
async def test_attendee_cannot_moderate(moderator, attendee, action):
    assert await attendee.get_refusal_code(action, {"peerId": attendee.peer_id}) == "no_access"
    assert await moderator.get_roster() == attendee.joined["roster"]


async def test_demoted_moderator_cannot_moderate(admin, employee, editor, appointment, source, enter_room):
    await update_appointment(employee, appointment, inviteeIds=[editor.id])
    socket = await enter_room(editor, source)

    await admin.client.patch(f"/users/{editor.id}", json={"role": "participant"})

    assert await socket.get_refusal_code("end") == "no_access"


@pytest.mark.parametrize("action", ["mute", "remove"])
async def test_moderator_cannot_reach_another_room(editor, attendee, enter_room, action):
    stranger = await enter_room(editor, build_source("appointment", await create_appointment(editor)))

    assert await stranger.get_refusal_code(action, {"peerId": attendee.peer_id}) == "not_in_room"
