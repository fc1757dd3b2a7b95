from uuid import UUID

from sqlalchemy import delete, select, update

from skillyard.change_log.changes import record_deletion
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.chat.conversations import record_conversation_change, remove_member
from skillyard.core.queries import match_any_id
from skillyard.images.attachments import detach_images
from skillyard.models.change_log import Collection
from skillyard.models.chat import Conversation, ConversationMember, Message


async def erase_chat_data(transaction: SyncedTransaction, *, user_id: UUID) -> None:
    """Delete the messages, their images and the memberships of `user_id`.

    The other member of a 1:1 conversation keeps their own messages, and can no longer write in it.
    """
    session = transaction.session
    statement = delete(Message).where(Message.sender_id == user_id).returning(Message.id, Message.conversation_id)
    deleted_messages = (await session.execute(statement)).all()
    await detach_images(
        transaction, collection=Collection.MESSAGES, holder_ids=[message.id for message in deleted_messages]
    )
    for message_id, conversation_id in deleted_messages:
        record_deletion(transaction, collection=Collection.MESSAGES, scope_id=conversation_id, entity_id=message_id)
        record_conversation_change(transaction, conversation_id=conversation_id)

    conversation_ids = list(
        await session.scalars(select(ConversationMember.conversation_id).where(ConversationMember.user_id == user_id))
    )
    await session.execute(
        update(Conversation).where(match_any_id(Conversation.id, conversation_ids)).values(pair_ids=None)
    )
    for conversation_id in conversation_ids:
        await remove_member(transaction, conversation_id=conversation_id, user_id=user_id)
