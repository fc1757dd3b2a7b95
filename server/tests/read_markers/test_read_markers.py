import pytest

from skillyard.change_log.scopes import EVERYONE_SCOPE_ID
from tests.support.chat import create_message, start_group_chat


@pytest.fixture
async def thread_id(participant, employee, editor):
    return await start_group_chat(participant, employee, editor)


@pytest.fixture
async def message(runtime, participant, thread_id):
    return await create_message(runtime, sender=participant, conversation_id=thread_id)


async def update_marker(user, thread_id, **body):
    return (await user.client.patch(f"/read-markers/{thread_id}", json=body)).raise_for_status().json()


async def test_other_devices_are_told_and_sync_the_position(connect_socket, employee, thread_id, message):
    other_device = await connect_socket(employee.token)

    await update_marker(employee, thread_id, readSequence=message["sequence"])

    await other_device.receive_event("badge:update")
    assert await employee.list_synced("readMarkers") == [
        {"id": thread_id, "scopeId": employee.id, "readSequence": message["sequence"], "muted": False}
    ]


async def test_position_never_moves_back(employee, thread_id, message):
    await update_marker(employee, thread_id, readSequence=message["sequence"])

    marker = await update_marker(employee, thread_id, readSequence=message["sequence"] - 1)

    assert marker["readSequence"] == message["sequence"]


async def test_position_does_not_cover_future_messages(runtime, participant, employee, thread_id):
    marker = await update_marker(employee, thread_id, readSequence=2**62)

    message = await create_message(runtime, sender=participant, conversation_id=thread_id)

    assert marker["readSequence"] < message["sequence"]


async def test_reading_keeps_the_thread_muted(employee, thread_id, message):
    await update_marker(employee, thread_id, muted=True)

    assert (await update_marker(employee, thread_id, readSequence=message["sequence"]))["muted"] is True


async def test_everyone_has_a_position_in_the_news(participant):
    assert (await update_marker(participant, EVERYONE_SCOPE_ID, readSequence=1))["readSequence"] == 1


async def test_non_member_is_refused(admin, thread_id):
    assert (await admin.client.patch(f"/read-markers/{thread_id}", json={"muted": True})).status_code == 403


async def test_sender_receives_a_read_receipt(connect_socket, participant, employee, thread_id, message):
    sender = await connect_socket(participant.token)

    await update_marker(employee, thread_id, readSequence=message["sequence"])

    assert await sender.receive_event("message:read") == {
        "conversationId": thread_id,
        "userId": employee.id,
        "readSequence": message["sequence"],
    }


async def test_sender_without_a_socket_syncs_the_position(participant, employee, thread_id, message):
    await participant.cache.synchronize()

    await update_marker(employee, thread_id, readSequence=message["sequence"])

    [conversation] = await participant.list_synced("conversations")
    assert conversation["readSequences"][employee.id] == message["sequence"]


async def test_read_by_lists_the_recipients_who_have_read(participant, employee, thread_id, message):
    for reader in (participant, employee):
        await update_marker(reader, thread_id, readSequence=message["sequence"])

    assert (await participant.client.get(f"/messages/{message['id']}")).json()["readBy"] == [employee.id]
