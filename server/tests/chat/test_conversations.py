import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from skillyard.chat import conversations
from skillyard.core.transaction import begin_read
from skillyard.models.chat import Message
from tests.support.chat import create_message, start_direct_chat, start_group_chat
from tests.support.groups import create_group
from tests.support.images import count_image_files, create_image


async def test_both_members_receive_a_new_direct_chat(participant, employee, direct_chat_id):
    [conversation] = await employee.list_synced("conversations")

    assert conversation["id"] == direct_chat_id
    assert set(conversation["memberIds"]) == {participant.id, employee.id}
    assert conversation["title"] is None


async def test_concurrent_starts_by_both_users_open_one_conversation(participant, employee):
    starts = [start_direct_chat(participant, employee) for _ in range(4)]
    starts += [start_direct_chat(employee, participant) for _ in range(4)]

    assert len(set(await asyncio.gather(*starts))) == 1


async def test_direct_chat_with_oneself_is_refused(participant):
    response = await participant.client.post("/conversations/direct", json={"userId": participant.id})

    assert response.status_code == 422


async def test_direct_chat_with_an_unknown_user_is_refused(participant):
    response = await participant.client.post("/conversations/direct", json={"userId": str(uuid4())})

    assert response.json()["code"] == "unknown_user"


async def test_retried_group_chat_is_created_once(participant, employee):
    body = {"requestId": str(uuid4()), "title": "Car pool", "memberIds": [employee.id]}

    await participant.client.post("/conversations", json=body)
    await participant.client.post("/conversations", json=body)

    assert len(await employee.list_synced("conversations")) == 1


async def test_request_id_of_a_foreign_conversation_grants_no_access(outsider, employee, group_chat_id):
    body = {"requestId": group_chat_id, "title": "Car pool", "memberIds": [employee.id]}

    await outsider.client.post("/conversations", json=body)

    assert [item["title"] for item in await outsider.list_synced("conversations")] == ["Car pool"]


async def test_request_id_that_derives_the_id_of_a_group_is_refused(participant, employee, outsider):
    request_id = uuid4()
    group_id = conversations.derive_conversation_id(actor_id=outsider.user.id, request_id=request_id)
    await create_group(employee, id=str(group_id))
    body = {"requestId": str(request_id), "title": "Car pool", "memberIds": [participant.id]}

    response = await outsider.client.post("/conversations", json=body)

    assert response.status_code == 409
    assert await outsider.list_synced("groups") == []


@pytest.mark.parametrize("title", ["", "   ", "x" * 61])
async def test_invalid_title_is_refused(participant, group_chat_id, title):
    response = await participant.client.patch(f"/conversations/{group_chat_id}", json={"title": title})

    assert response.status_code == 422


async def test_any_member_renames_a_group_chat(participant, employee, group_chat_id):
    await participant.list_synced("conversations")

    await employee.client.patch(f"/conversations/{group_chat_id}", json={"title": "Formula club"})

    assert [item["title"] for item in await participant.list_synced("conversations")] == ["Formula club"]


async def test_added_member_receives_earlier_messages(runtime, participant, outsider, group_chat_id):
    await create_message(runtime, sender=participant, conversation_id=group_chat_id, text="Room 12")
    await outsider.list_synced("messages")

    await participant.client.post(f"/conversations/{group_chat_id}/members", json={"memberIds": [outsider.id]})

    assert [message["text"] for message in await outsider.list_synced("messages")] == ["Room 12"]


async def test_adding_a_member_beyond_the_limit_is_refused(monkeypatch, participant, outsider, group_chat_id):
    monkeypatch.setattr(conversations, "MAX_MEMBER_COUNT", 3)

    response = await participant.client.post(
        f"/conversations/{group_chat_id}/members", json={"memberIds": [outsider.id]}
    )

    assert response.json()["code"] == "too_many_chat_members"


async def test_direct_chat_takes_no_further_member(participant, outsider, direct_chat_id):
    response = await participant.client.post(
        f"/conversations/{direct_chat_id}/members", json={"memberIds": [outsider.id]}
    )

    assert response.status_code == 422


async def test_non_member_cannot_add_themselves(admin, group_chat_id):
    response = await admin.client.post(f"/conversations/{group_chat_id}/members", json={"memberIds": [admin.id]})

    assert response.status_code == 403


async def test_leaving_purges_the_phone(runtime, participant, employee, group_chat_id):
    await create_message(runtime, sender=participant, conversation_id=group_chat_id)
    await employee.client.patch(f"/read-markers/{group_chat_id}", json={"muted": True})
    await employee.cache.synchronize()

    await employee.client.post(f"/conversations/{group_chat_id}/leave")

    cache = await employee.cache.synchronize()
    assert (cache["conversations"], cache["messages"], cache["readMarkers"]) == ({}, {}, {})


async def test_remaining_members_see_who_left(participant, employee, editor, group_chat_id):
    await participant.cache.synchronize()

    await employee.client.post(f"/conversations/{group_chat_id}/leave")

    [conversation] = await participant.list_synced("conversations")
    assert set(conversation["memberIds"]) == {participant.id, editor.id}


async def test_last_member_to_leave_deletes_the_content(runtime, participant, employee):
    conversation_id = await start_group_chat(participant, employee)
    image_id = await create_image(runtime, owner=participant.user)
    await create_message(runtime, sender=participant, conversation_id=conversation_id, image_ids=[image_id])

    for member in (participant, employee):
        await member.client.post(f"/conversations/{conversation_id}/leave")

    async with begin_read(runtime) as transaction:
        assert await transaction.session.scalar(select(func.count(Message.id))) == 0
    assert count_image_files(runtime, image_id) == 0
