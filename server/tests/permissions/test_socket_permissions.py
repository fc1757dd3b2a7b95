from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

import pytest
import socketio
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.permissions.callers import ANYONE, EMPLOYEE_MEMBERS, MEMBERS
from tests.support.chat import build_message

ROOM_EVENT_CALLERS = {
    "join": MEMBERS,
    "heartbeat": MEMBERS,
    "media": MEMBERS,
    "signal": MEMBERS,
    "mute": EMPLOYEE_MEMBERS,
    "remove": EMPLOYEE_MEMBERS,
    "end": EMPLOYEE_MEMBERS,
}


@pytest.fixture
async def enter_room(server_url):
    """Connect as the room page does, with whatever link `user` can get. Return the client and the reply to `join`."""
    clients = []

    async def enter(user, group_id):
        meeting = user and await user.client.post("/meetings", json={"sourceType": "group", "sourceId": group_id})
        link = urlsplit(meeting.json().get("joinUrl", "") if meeting else "")
        request = {
            "roomId": link.path.rpartition("/")[2] or str(uuid4()),
            "token": dict(parse_qsl(link.fragment)).get("token", ""),
        }
        clients.append(client := socketio.AsyncClient(reconnection=False))
        await client.connect(server_url, namespaces=["/room"], transports=["websocket"], wait_timeout=10)
        return client, await client.call("join", request | {"microphoneOn": True, "cameraOn": True}, "/room")

    yield enter
    for client in clients:
        await client.disconnect()


async def can_send_message(connect_socket, *, user, conversation_id):
    try:
        socket = await connect_socket(user and user.token)
    except SocketConnectionError:
        return False
    return (await socket.client.call("message:send", build_message(conversation_id)))["error"] is None


async def can_send_room_event(resources, enter_room, *, user, event):
    group_id = await resources.create_group()
    target = await resources.create_signed_in_user()
    await resources.owner.client.patch(f"/groups/{group_id}/members", json={"addedIds": [target.id]})
    _, target_reply = await enter_room(target, group_id)

    await resources.set_active(resources.users["deactivated"], is_active=False)
    client, reply = await enter_room(user, group_id)
    if event != "join":
        reply = await client.call(event, {"peerId": target_reply["data"]["peerId"], "payload": {}}, "/room")
    await resources.set_active(resources.users["deactivated"], is_active=True)
    return "error" not in reply


async def test_every_event_has_an_entry(runtime):
    events = {
        namespace: set(handlers) - {"connect", "disconnect"}
        for namespace, handlers in runtime.socket_server.handlers.items()
    }

    assert events == {"/": {"message:send"}, "/room": set(ROOM_EVENT_CALLERS)}


async def test_only_members_send_messages(resources, connect_socket):
    conversation_id = await resources.create_conversation()
    await resources.set_active(resources.users["deactivated"], is_active=False)

    allowed_callers = {
        name
        for name in ANYONE
        if await can_send_message(connect_socket, user=resources.users.get(name), conversation_id=conversation_id)
    }

    assert allowed_callers == MEMBERS


@pytest.mark.parametrize("event", ROOM_EVENT_CALLERS)
async def test_room_event_admits_exactly_its_callers(resources, enter_room, event):
    allowed_callers = {
        name
        for name in ANYONE
        if await can_send_room_event(resources, enter_room, user=resources.users.get(name), event=event)
    }

    assert allowed_callers == ROOM_EVENT_CALLERS[event]
