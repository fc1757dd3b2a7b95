import asyncio

import pytest

from skillyard.chat import batching
from skillyard.chat.batching import MessageBatcher
from skillyard.core.errors import AccessDeniedError
from tests.support.chat import build_message, build_submission


@pytest.fixture
def send_together(runtime):
    """Submit `(sender, payload)` pairs within one turn of the event loop and return their messages or errors."""
    batcher = MessageBatcher(runtime)

    async def send(*pairs):
        sends = [batcher.send_message(build_submission(sender, payload)) for sender, payload in pairs]
        return await asyncio.gather(*sends, return_exceptions=True)

    return send


async def test_simultaneous_messages_share_their_statements(
    send_together, record_statements, participant, direct_chat_id
):
    with record_statements() as statements:
        await send_together(*[(participant, build_message(direct_chat_id)) for _ in range(20)])

    assert len(statements) == 5


async def test_messages_keep_their_order_within_and_across_batches(
    send_together, participant, employee, direct_chat_id
):
    texts = [str(index) for index in range(batching.MAX_BATCH_SIZE + 10)]
    await employee.cache.synchronize()

    await send_together(*[(participant, build_message(direct_chat_id, text)) for text in texts])

    texts_by_sequence = {message["sequence"]: message["text"] for message in await employee.list_synced("messages")}
    assert [texts_by_sequence[sequence] for sequence in sorted(texts_by_sequence)] == texts


async def test_first_sync_includes_a_whole_batch(send_together, participant, employee, direct_chat_id):
    await send_together(*[(participant, build_message(direct_chat_id)) for _ in range(3)])

    assert len(await employee.list_synced("messages")) == 3


async def test_refusal_affects_only_its_own_message(send_together, participant, outsider, direct_chat_id):
    refusal, message = await send_together(
        (outsider, build_message(direct_chat_id)), (participant, build_message(direct_chat_id))
    )

    assert isinstance(refusal, AccessDeniedError)
    assert [item["id"] for item in await participant.list_synced("messages")] == [str(message.id)]


async def test_retry_in_the_same_batch_is_stored_once(send_together, participant, direct_chat_id):
    payload = build_message(direct_chat_id)

    first, second = await send_together((participant, payload), (participant, payload))

    assert first == second
    assert len(await participant.list_synced("messages")) == 1


async def test_outage_fails_its_batch_and_not_the_next(monkeypatch, send_together, participant, direct_chat_id):
    async def raise_outage(*_, **__):
        raise ConnectionError

    with monkeypatch.context() as patch:
        patch.setattr(batching, "send_messages", raise_outage)
        errors = await send_together(*[(participant, build_message(direct_chat_id)) for _ in range(2)])

    [message] = await send_together((participant, build_message(direct_chat_id, "Back again")))

    assert [type(error) for error in errors] == [ConnectionError, ConnectionError]
    assert message.text == "Back again"
