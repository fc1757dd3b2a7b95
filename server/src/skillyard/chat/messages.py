from uuid import UUID

from skillyard.access import require_scope_member
from skillyard.auth.sessions import Viewer
from skillyard.change_log.changes import record_change
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.chat.conversations import record_conversation_change
from skillyard.chat.schemas import MessageDetailSchema, MessageSchema
from skillyard.chat.sync import list_messages, load_conversations, load_messages
from skillyard.core.errors import AccessDeniedError, NotFoundError
from skillyard.core.transaction import Transaction
from skillyard.images.attachments import detach_images
from skillyard.models.change_log import Collection
from skillyard.models.chat import Message
from skillyard.threads.history import match_history_page


async def delete_message(transaction: SyncedTransaction, *, message_id: UUID, actor_id: UUID) -> None:
    """Erase the text and the images. The row stays, so that a late retry of the send does not restore them."""
    message = await _get_readable_message(transaction, message_id=message_id, user_id=actor_id)
    if message.sender_id != actor_id:
        raise AccessDeniedError(f"user {actor_id} did not send message {message_id}")
    message.text = ""
    message.image_ids = []
    message.deleted = True
    await detach_images(transaction, collection=Collection.MESSAGES, holder_ids=[message_id])
    record_change(transaction, collection=Collection.MESSAGES, scope_id=message.conversation_id, entity_id=message_id)
    record_conversation_change(transaction, conversation_id=message.conversation_id)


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
    condition = match_history_page(Message, is_in_thread=Message.conversation_id == conversation_id, before=before)
    return await list_messages(transaction, condition=condition, viewer=viewer)


async def _get_readable_message(transaction: Transaction, *, message_id: UUID, user_id: UUID) -> Message:
    message = await transaction.session.get(Message, message_id)
    if message is None:
        raise NotFoundError(f"message {message_id} does not exist")
    await require_scope_member(transaction, scope_id=message.conversation_id, user_id=user_id)
    return message
