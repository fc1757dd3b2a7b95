import pytest

from skillyard.threads import history
from tests.support.chat import create_message


@pytest.fixture
async def messages(monkeypatch, runtime, participant, direct_chat_id):
    """The messages "0" to "6", in pages of three."""
    monkeypatch.setattr(history, "HISTORY_PAGE_SIZE", 3)
    return [
        await create_message(runtime, sender=participant, conversation_id=direct_chat_id, text=str(index))
        for index in range(7)
    ]


async def list_page_texts(user, conversation_id, **parameters):
    response = await user.client.get(f"/conversations/{conversation_id}/messages", params=parameters)
    return [message["text"] for message in response.raise_for_status().json()]


async def test_first_page_holds_the_latest_messages(employee, direct_chat_id, messages):
    assert await list_page_texts(employee, direct_chat_id) == ["4", "5", "6"]


async def test_page_ends_before_the_given_sequence(employee, direct_chat_id, messages):
    assert await list_page_texts(employee, direct_chat_id, before=messages[4]["sequence"]) == ["1", "2", "3"]


async def test_last_page_is_short(employee, direct_chat_id, messages):
    assert await list_page_texts(employee, direct_chat_id, before=messages[1]["sequence"]) == ["0"]


async def test_deleted_messages_do_not_count_towards_a_page(participant, direct_chat_id, messages):
    for message in messages[4:]:
        await participant.client.delete(f"/messages/{message['id']}")

    assert await list_page_texts(participant, direct_chat_id) == ["1", "2", "3", "", "", ""]


async def test_first_sequence_skips_a_deleted_message(participant, employee, messages):
    await employee.cache.synchronize()

    await participant.client.delete(f"/messages/{messages[0]['id']}")

    [conversation] = await employee.list_synced("conversations")
    assert conversation["firstSequence"] == messages[1]["sequence"]


async def test_non_member_cannot_read_the_history(admin, direct_chat_id):
    assert (await admin.client.get(f"/conversations/{direct_chat_id}/messages")).status_code == 403


async def test_non_member_cannot_read_a_message(admin, messages):
    assert (await admin.client.get(f"/messages/{messages[0]['id']}")).status_code == 403
