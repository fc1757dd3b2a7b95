from uuid import UUID

from sqlalchemy import select, update

from skillyard.change_log.transaction import SyncedTransaction
from skillyard.chat.conversations import remove_member
from skillyard.chat.sync import MESSAGE_KIND
from skillyard.core.queries import match_any_id
from skillyard.models.chat import Conversation, ConversationMember
from skillyard.threads.items import erase_authored_items


async def erase_chat_data(transaction: SyncedTransaction, *, user_id: UUID) -> None:
    """Delete the messages, their images and the memberships of `user_id`.

    The other member of a 1:1 conversation keeps their own messages, and can no longer write in it.
    """
    await erase_authored_items(transaction, MESSAGE_KIND, author_id=user_id)

    session = transaction.session
    conversation_ids = list(
        await session.scalars(select(ConversationMember.conversation_id).where(ConversationMember.user_id == user_id))
    )
    await session.execute(
        update(Conversation).where(match_any_id(Conversation.id, conversation_ids)).values(pair_ids=None)
    )
    for conversation_id in conversation_ids:
        await remove_member(transaction, conversation_id=conversation_id, user_id=user_id)
