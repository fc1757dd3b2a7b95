from uuid import uuid4

from sqlalchemy import select

from skillyard.change_log.transaction import begin_synced_write
from skillyard.chat.erasure import erase_chat_data
from skillyard.core.transaction import begin_read
from skillyard.models.chat import Conversation, Message
from tests.support.chat import build_message, create_message
from tests.support.images import count_image_files, create_image


async def erase_user_chats(runtime, user):
    async with begin_synced_write(runtime) as transaction:
        await erase_chat_data(transaction, user_id=user.user.id)


async def list_stored_values(runtime, column):
    async with begin_read(runtime) as transaction:
        return list(await transaction.session.scalars(select(column)))


async def test_deleted_message_keeps_no_content(runtime, participant, direct_chat_id):
    image_id = await create_image(runtime, owner=participant.user)
    message = await create_message(runtime, sender=participant, conversation_id=direct_chat_id, image_ids=[image_id])

    await participant.client.delete(f"/messages/{message['id']}")

    assert await list_stored_values(runtime, Message.text) == [""]
    assert count_image_files(runtime, image_id) == 0


async def test_deletion_reaches_the_recipient(runtime, participant, employee, direct_chat_id):
    message = await create_message(runtime, sender=participant, conversation_id=direct_chat_id)
    await employee.cache.synchronize()

    await participant.client.delete(f"/messages/{message['id']}")

    assert await employee.list_synced("messages") == [{**message, "text": "", "deleted": True}]


async def test_deleting_twice_succeeds(runtime, participant, direct_chat_id):
    message = await create_message(runtime, sender=participant, conversation_id=direct_chat_id)
    await participant.client.delete(f"/messages/{message['id']}")

    assert (await participant.client.delete(f"/messages/{message['id']}")).status_code == 204


async def test_deleting_a_message_that_never_arrived_is_not_found(participant):
    assert (await participant.client.delete(f"/messages/{uuid4()}")).status_code == 404


async def test_recipient_cannot_delete_a_message(runtime, participant, employee, direct_chat_id):
    message = await create_message(runtime, sender=participant, conversation_id=direct_chat_id)

    assert (await employee.client.delete(f"/messages/{message['id']}")).status_code == 403


async def test_erasure_removes_only_that_users_messages(runtime, participant, employee, direct_chat_id):
    await create_message(runtime, sender=participant, conversation_id=direct_chat_id, text="Question")
    await create_message(runtime, sender=employee, conversation_id=direct_chat_id, text="Answer")
    await employee.cache.synchronize()

    await erase_user_chats(runtime, participant)

    assert [message["text"] for message in await employee.list_synced("messages")] == ["Answer"]


async def test_erasure_reaches_a_group_chat_that_the_user_left(runtime, participant, employee, group_chat_id):
    await create_message(runtime, sender=participant, conversation_id=group_chat_id)
    await participant.client.post(f"/conversations/{group_chat_id}/leave")
    await employee.cache.synchronize()

    await erase_user_chats(runtime, participant)

    assert await employee.list_synced("messages") == []


async def test_erasure_deletes_the_images(runtime, participant, direct_chat_id):
    image_id = await create_image(runtime, owner=participant.user)
    await create_message(runtime, sender=participant, conversation_id=direct_chat_id, image_ids=[image_id])

    await erase_user_chats(runtime, participant)

    assert count_image_files(runtime, image_id) == 0


async def test_erasure_leaves_no_user_id_in_the_direct_chat(runtime, participant, employee, direct_chat_id):
    await erase_user_chats(runtime, participant)

    [conversation] = await employee.list_synced("conversations")
    assert conversation["memberIds"] == [employee.id]
    assert await list_stored_values(runtime, Conversation.pair_ids) == [None]


async def test_direct_chat_is_read_only_after_erasure(runtime, connect_socket, participant, employee, direct_chat_id):
    await erase_user_chats(runtime, participant)
    socket = await connect_socket(employee.token)

    acknowledgement = await socket.client.call("message:send", build_message(direct_chat_id))

    assert acknowledgement["error"]["code"] == "recipient_unavailable"
