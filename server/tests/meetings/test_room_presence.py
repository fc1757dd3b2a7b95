from datetime import timedelta

import pytest

from skillyard.meetings.jobs import enforce_meeting_access
from tests.support.appointments import create_appointment, update_appointment
from tests.support.meetings import build_source, list_names

OFFER = {"attempt": 1, "description": {"type": "offer", "sdp": "v=0"}}


@pytest.fixture
def reconnect(open_room_socket):
    async def reconnect_socket(earlier_socket):
        socket = await open_room_socket()
        return await socket.send_join(earlier_socket.meeting, token=earlier_socket.joined["reconnectToken"])

    return reconnect_socket


async def wait_for_removal(observer, *, after):
    """Return the names in the first roster that has changed since `after` joined."""
    revision = after.joined["roster"]["revision"]
    return list_names(await observer.wait_for_roster(lambda roster: roster["revision"] > revision))


async def test_signal_reaches_its_recipient_with_the_sender(moderator, attendee):
    await attendee.send_request("signal", {"peerId": moderator.peer_id, "payload": OFFER})

    assert await moderator.receive_event("signal") == {"peerId": attendee.peer_id, "payload": OFFER}


async def test_signal_to_another_room_is_refused(editor, moderator, enter_room):
    stranger = await enter_room(editor, build_source("appointment", await create_appointment(editor)))

    assert await stranger.get_refusal_code("signal", {"peerId": moderator.peer_id, "payload": OFFER}) == "not_in_room"


async def test_socket_that_has_not_joined_gets_no_roster(moderator, open_room_socket):
    assert await (await open_room_socket()).get_refusal_code("heartbeat") == "not_in_room"


async def test_media_change_leaves_the_other_device_alone(moderator, attendee):
    await attendee.send_request("media", {"cameraOn": False})

    peer = (await moderator.get_roster())["peers"][1]
    assert (peer["microphoneOn"], peer["cameraOn"]) == (True, False)


async def test_leaving_removes_the_peer_at_once(moderator, attendee):
    await attendee.leave()

    assert await wait_for_removal(moderator, after=attendee) == ["Michael Okafor"]


async def test_lost_connection_keeps_the_peer(moderator, attendee):
    await attendee.drop_connection()

    roster = await moderator.wait_for_roster(lambda roster: not roster["peers"][-1]["isConnected"])
    assert list_names(roster) == ["Michael Okafor", "Amira Yilmaz"]


async def test_reconnecting_continues_the_peer_after_its_link_has_expired(clock, attendee, reconnect):
    await attendee.drop_connection()
    clock.advance(timedelta(minutes=10))

    assert (await reconnect(attendee))["data"]["peerId"] == attendee.peer_id


async def test_reconnecting_does_not_undo_a_mute(moderator, attendee, reconnect):
    await attendee.drop_connection()
    await moderator.send_request("mute", {"peerId": attendee.peer_id})

    assert (await reconnect(attendee))["data"]["roster"]["peers"][1]["microphoneOn"] is False


async def test_reconnecting_does_not_displace_a_later_device(participant, source, attendee, enter_room, reconnect):
    await enter_room(participant, source)

    assert (await reconnect(attendee))["error"]["code"] == "joined_elsewhere"


async def test_peer_without_heartbeats_is_evicted(runtime, clock, moderator, attendee):
    clock.advance(timedelta(seconds=30))
    await moderator.send_request("heartbeat")

    await enforce_meeting_access(runtime)

    assert await wait_for_removal(moderator, after=attendee) == ["Michael Okafor"]


async def test_peer_that_timed_out_returns_as_a_new_peer(runtime, clock, attendee, reconnect):
    clock.advance(timedelta(seconds=30))
    await enforce_meeting_access(runtime)

    assert (await reconnect(attendee))["data"]["peerId"] != attendee.peer_id


async def test_former_invitee_is_evicted(runtime, employee, appointment, moderator, attendee):
    await update_appointment(employee, appointment, inviteeIds=[])

    await enforce_meeting_access(runtime)

    assert await attendee.receive_event("closed") == {"code": "no_access"}
    assert await wait_for_removal(moderator, after=attendee) == ["Michael Okafor"]


async def test_former_invitee_cannot_signal_before_the_eviction(employee, appointment, moderator, attendee):
    await update_appointment(employee, appointment, inviteeIds=[])

    assert await attendee.get_refusal_code("signal", {"peerId": moderator.peer_id, "payload": OFFER}) == "not_in_room"


async def test_deactivated_user_is_evicted(runtime, admin, participant, attendee):
    await admin.client.patch(f"/users/{participant.id}", json={"active": False})

    await enforce_meeting_access(runtime)

    assert await attendee.receive_event("closed") == {"code": "no_access"}


async def test_erased_user_is_evicted(runtime, admin, participant, moderator, attendee):
    request = (await participant.client.post("/deletion-requests")).json()
    await admin.client.patch(f"/deletion-requests/{request['id']}", json={"state": "done"})

    await enforce_meeting_access(runtime)

    assert await attendee.receive_event("closed") == {"code": "no_access"}
    assert await wait_for_removal(moderator, after=attendee) == ["Michael Okafor"]
