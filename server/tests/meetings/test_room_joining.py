import asyncio
from datetime import timedelta

import pytest

from tests.support.appointments import create_appointment, update_appointment
from tests.support.images import create_image
from tests.support.meetings import build_source, list_names, request_meeting


@pytest.fixture
async def socket(open_room_socket):
    return await open_room_socket()


async def test_roster_lists_peers_in_the_order_of_joining(attendee):
    assert list_names(attendee.joined["roster"]) == ["Michael Okafor", "Amira Yilmaz"]


async def test_earlier_peer_is_told_of_a_newcomer(moderator, attendee):
    roster = await moderator.wait_for_roster(lambda roster: len(roster["peers"]) == 2)

    assert roster["peers"][1]["id"] == attendee.peer_id


@pytest.mark.parametrize(
    ("role", "is_moderator"), [("participant", False), ("employee", True), ("editor", True), ("admin", True)]
)
async def test_role_decides_who_moderates(create_user, employee, enter_room, role, is_moderator):
    user = await create_user(role)
    source = build_source("appointment", await create_appointment(employee, inviteeIds=[user.id]))

    [peer] = (await enter_room(user, source)).joined["roster"]["peers"]

    assert peer["isModerator"] is is_moderator


async def test_photo_url_is_signed_for_its_recipient(runtime, employee, participant, attendee, anonymous_client):
    image_id = await create_image(runtime, owner=employee)
    await employee.client.put("/profile/photo", json={"imageId": str(image_id)})
    photo_url = (await attendee.get_roster())["peers"][0]["photoUrl"]

    await employee.client.post("/auth/logout")

    assert (await anonymous_client.get(photo_url)).status_code == 200


async def test_expired_link_is_refused(clock, employee, source, socket):
    meeting = await request_meeting(employee, source)

    clock.advance(timedelta(minutes=2))

    assert (await socket.send_join(meeting))["error"]["code"] == "link_expired"


async def test_link_of_another_room_is_refused(employee, source, socket):
    meeting = await request_meeting(employee, source)
    other_meeting = await request_meeting(employee, build_source("appointment", await create_appointment(employee)))

    assert (await socket.send_join(other_meeting, roomId=meeting["roomId"]))["error"]["code"] == "invalid_link"


async def test_session_token_is_refused(employee, source, socket):
    meeting = await request_meeting(employee, source)

    assert (await socket.send_join(meeting, token=employee.token))["error"]["code"] == "invalid_link"


async def test_link_of_a_former_invitee_is_refused(employee, participant, appointment, source, socket):
    meeting = await request_meeting(participant, source)

    await update_appointment(employee, appointment, inviteeIds=[])

    assert (await socket.send_join(meeting))["error"]["code"] == "no_access"


async def test_link_is_refused_after_signing_out(employee, source, socket):
    meeting = await request_meeting(employee, source)

    await employee.client.post("/auth/logout")

    assert (await socket.send_join(meeting))["error"]["code"] == "no_access"


async def test_link_of_an_ended_meeting_is_refused(participant, source, moderator, socket):
    meeting = await request_meeting(participant, source)

    await moderator.send_request("end")

    assert (await socket.send_join(meeting))["error"]["code"] == "meeting_ended"


async def test_room_admits_eight_of_ten_simultaneous_joins(create_user, employee, open_room_socket):
    users = [await create_user() for _ in range(10)]
    source = build_source("appointment", await create_appointment(employee, inviteeIds=[user.id for user in users]))
    joins = [(await open_room_socket()).send_join(await request_meeting(user, source)) for user in users]

    replies = await asyncio.gather(*joins)

    assert [reply["error"]["code"] for reply in replies if "error" in reply] == ["room_full"] * 2


async def test_second_device_replaces_the_first(employee, source, moderator, enter_room):
    second_device = await enter_room(employee, source)

    assert await moderator.receive_event("closed") == {"code": "joined_elsewhere"}
    assert list_names(second_device.joined["roster"]) == ["Michael Okafor"]


async def test_socket_cannot_join_a_second_room(employee, moderator):
    other_meeting = await request_meeting(employee, build_source("appointment", await create_appointment(employee)))

    assert (await moderator.send_join(other_meeting))["error"]["code"] == "conflict"


@pytest.mark.parametrize("body", [None, "text", [], {"roomId": "left", "token": 1}])
async def test_malformed_join_is_refused(socket, body):
    assert await socket.get_refusal_code("join", body) == "invalid_input"
