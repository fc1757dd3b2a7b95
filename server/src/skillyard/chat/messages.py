from uuid import UUID

from skillyard.access import require_scope_member
from skillyard.auth.sessions import Viewer
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.chat.schemas import MessageDetailSchema, MessageSchema
from skillyard.chat.sync import MESSAGE_KIND, load_conversations, load_messages
from skillyard.core.errors import AccessDeniedError, NotFoundError
from skillyard.core.transaction import Transaction
from skillyard.models.chat import Message
from skillyard.threads.items import list_history_page, mark_item_deleted


async def delete_message(transaction: SyncedTransaction, *, message_id: UUID, actor_id: UUID) -> None:
    message = await _get_readable_message(transaction, message_id=message_id, user_id=actor_id)
    if message.sender_id != actor_id:
        raise AccessDeniedError(f"user {actor_id} did not send message {message_id}")
    await mark_item_deleted(transaction, MESSAGE_KIND, item=message, thread_id=message.conversation_id)


async def get_message_detail(transaction: Transaction, *, message_id: UUID, viewer: Viewer) -> MessageDetailSchema:
    await _get_readable_message(transaction, message_id=message_id, user_id=viewer.user.id)
    [message] = await load_messages(transaction, ids=[message_id], viewer=viewer)
    [conversation] = await load_conversations(transaction, ids=[message.conversation_id], viewer=viewer)
    reader_ids = [
        member_id
        for member_id, read_sequence in conversation.read_sequences.items()
        if member_id != message.sender_id and read_sequence >= message.sequence
    ]
    return MessageDetailSchema(**dict(message), read_by=reader_ids)


async def list_older_messages(
    transaction: Transaction, *, conversation_id: UUID, before: int, viewer: Viewer
) -> list[MessageSchema]:
    await require_scope_member(transaction, scope_id=conversation_id, user_id=viewer.user.id)
    return await list_history_page(transaction, MESSAGE_KIND, thread_id=conversation_id, before=before, viewer=viewer)


async def _get_readable_message(transaction: Transaction, *, message_id: UUID, user_id: UUID) -> Message:
    message = await transaction.session.get(Message, message_id)
    if message is None:
        raise NotFoundError(f"message {message_id} does not exist")
    await require_scope_member(transaction, scope_id=message.conversation_id, user_id=user_id)
    return message
