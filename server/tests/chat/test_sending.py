import asyncio
from datetime import datetime, timedelta

import pytest
from sqlalchemy import update

from skillyard.chat import batching
from skillyard.core.transaction import begin_write
from skillyard.models.users import User
from tests.support.chat import build_message, create_message, start_direct_chat
from tests.support.images import create_image


@pytest.fixture
async def send_as(connect_socket):
    """Send a payload over a new socket of `user` and return the acknowledgement."""

    async def send(user, payload):
        return await (await connect_socket(user.token)).client.call("message:send", payload)

    return send


async def deactivate_user(runtime, user):
    async with begin_write(runtime) as transaction:
        await transaction.session.execute(update(User).where(User.id == user.user.id).values(is_active=False))


async def test_recipient_receives_the_acknowledged_message(
    send_as, connect_socket, participant, employee, direct_chat_id
):
    recipient = await connect_socket(employee.token)

    acknowledgement = await send_as(participant, build_message(direct_chat_id, "Is this the right wiring?"))

    assert acknowledgement["message"]["text"] == "Is this the right wiring?"
    assert await recipient.receive_event("message:new") == acknowledgement["message"]


async def test_recipient_without_a_socket_syncs_the_message(send_as, participant, employee, direct_chat_id):
    await employee.cache.synchronize()

    acknowledgement = await send_as(participant, build_message(direct_chat_id))

    assert await employee.list_synced("messages") == [acknowledgement["message"]]


async def test_message_updates_the_conversation(runtime, clock, participant, employee, direct_chat_id):
    await employee.cache.synchronize()
    clock.advance(timedelta(hours=1))

    message = await create_message(runtime, sender=participant, conversation_id=direct_chat_id)

    [conversation] = await employee.list_synced("conversations")
    assert datetime.fromisoformat(conversation["lastMessageAt"]) == clock.now
    assert conversation["firstSequence"] == message["sequence"]


async def test_resent_message_is_stored_once(connect_socket, participant, employee, direct_chat_id):
    payload = build_message(direct_chat_id)
    sockets = [await connect_socket(participant.token) for _ in range(2)]

    first, second = await asyncio.gather(*(socket.client.call("message:send", payload) for socket in sockets))

    assert first == second
    assert len(await employee.list_synced("messages")) == 1


async def test_resending_does_not_restore_a_deleted_message(send_as, participant, direct_chat_id):
    payload = build_message(direct_chat_id, "Wrong chat")
    await send_as(participant, payload)
    await participant.client.delete(f"/messages/{payload['id']}")

    message = (await send_as(participant, payload))["message"]

    assert (message["deleted"], message["text"]) == (True, "")


async def test_id_of_a_foreign_message_reveals_nothing(send_as, participant, employee, outsider, direct_chat_id):
    payload = build_message(direct_chat_id, "Private")
    await send_as(participant, payload)
    own_chat_id = await start_direct_chat(outsider, employee)

    acknowledgement = await send_as(outsider, build_message(own_chat_id, id=payload["id"]))

    assert (acknowledgement["message"], acknowledgement["error"]["status"]) == (None, 409)


async def test_non_member_is_refused(send_as, admin, direct_chat_id):
    error = (await send_as(admin, build_message(direct_chat_id)))["error"]

    assert (error["code"], error["status"]) == ("no_access", 403)


async def test_member_who_left_receives_no_message(runtime, connect_socket, participant, employee, group_chat_id):
    direct_chat_id = await start_direct_chat(participant, employee)
    former_member = await connect_socket(employee.token)
    await employee.client.post(f"/conversations/{group_chat_id}/leave")

    await create_message(runtime, sender=participant, conversation_id=group_chat_id, text="To the group")
    await create_message(runtime, sender=participant, conversation_id=direct_chat_id, text="To you")

    assert (await former_member.receive_event("message:new"))["text"] == "To you"


async def test_message_to_a_deactivated_user_is_refused(runtime, send_as, participant, employee, direct_chat_id):
    await deactivate_user(runtime, employee)

    acknowledgement = await send_as(participant, build_message(direct_chat_id))

    assert acknowledgement["error"]["code"] == "recipient_unavailable"
    assert await participant.list_synced("messages") == []


async def test_open_socket_of_a_deactivated_user_is_refused(runtime, connect_socket, participant, direct_chat_id):
    socket = await connect_socket(participant.token)
    await deactivate_user(runtime, participant)

    acknowledgement = await socket.client.call("message:send", build_message(direct_chat_id))

    assert acknowledgement["error"]["status"] == 401


async def test_text_of_4000_emoji_is_accepted(send_as, participant, direct_chat_id):
    acknowledgement = await send_as(participant, build_message(direct_chat_id, "😀" * 4000))

    assert acknowledgement["message"]["text"] == "😀" * 4000


@pytest.mark.parametrize("text", ["", " \n ", "x" * 4001, "a\0b", 7], ids=["empty", "blank", "long", "nul", "number"])
async def test_invalid_text_is_refused(send_as, participant, direct_chat_id, text):
    acknowledgement = await send_as(participant, build_message(direct_chat_id, text))

    assert acknowledgement["error"]["code"] == "invalid_input"


@pytest.mark.parametrize("payload", [None, "text", {}])
async def test_malformed_payload_is_refused(send_as, participant, payload):
    assert (await send_as(participant, payload))["error"]["code"] == "invalid_input"


async def test_message_with_an_image_arrives_through_a_sync(
    runtime, send_as, connect_socket, participant, employee, direct_chat_id
):
    image_id = await create_image(runtime, owner=participant.user)
    recipient = await connect_socket(employee.token)

    await send_as(participant, build_message(direct_chat_id, "", imageIds=[str(image_id)]))

    await recipient.receive_event("sync:available")
    [message] = await employee.list_synced("messages")
    assert recipient.count_events("message:new") == 0
    assert (await employee.client.get(message["images"][0]["url"])).status_code == 200


async def test_image_of_another_user_is_refused(runtime, send_as, participant, employee, direct_chat_id):
    image_id = await create_image(runtime, owner=employee.user)

    acknowledgement = await send_as(participant, build_message(direct_chat_id, imageIds=[str(image_id)]))

    assert acknowledgement["error"]["code"] == "unknown_image"


async def test_text_message_takes_four_statements(runtime, record_statements, participant, group_chat_id):
    with record_statements() as statements:
        await create_message(runtime, sender=participant, conversation_id=group_chat_id)

    assert len(statements) == 4


async def test_server_fault_is_acknowledged_with_status_500(monkeypatch, send_as, participant, direct_chat_id):
    async def raise_fault(*_, **__):
        raise RuntimeError

    monkeypatch.setattr(batching, "send_messages", raise_fault)

    acknowledgement = await send_as(participant, build_message(direct_chat_id))

    assert acknowledgement["error"]["status"] == 500
