from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from skillyard.auth.sessions import Viewer
from skillyard.chat.schemas import ConversationSchema, MessageSchema
from skillyard.core.queries import match_any_id
from skillyard.core.transaction import Transaction
from skillyard.models.change_log import Collection
from skillyard.models.chat import Conversation, ConversationMember, Message
from skillyard.models.read_markers import ReadMarker
from skillyard.threads.history import select_first_sequence
from skillyard.threads.items import ItemKind, list_items

MESSAGE_KIND = ItemKind(
    model=Message,
    schema=MessageSchema,
    collection=Collection.MESSAGES,
    thread_collection=Collection.CONVERSATIONS,
    thread_id_column=Message.conversation_id,
    author_id_column=Message.sender_id,
)

IS_IN_CONVERSATION = Message.conversation_id == Conversation.id

LAST_MESSAGE_AT = (
    select(Message.created_at).where(IS_IN_CONVERSATION).order_by(Message.sequence.desc()).limit(1).scalar_subquery()
)

READ_SEQUENCES = (
    select(func.jsonb_object_agg(ConversationMember.user_id, func.coalesce(ReadMarker.read_sequence, 0)))
    .select_from(ConversationMember)
    .outerjoin(
        ReadMarker,
        (ReadMarker.user_id == ConversationMember.user_id)
        & (ReadMarker.thread_id == ConversationMember.conversation_id),
    )
    .where(ConversationMember.conversation_id == Conversation.id)
    .scalar_subquery()
)

SELECT_CONVERSATIONS = select(
    Conversation.id,
    Conversation.title,
    func.coalesce(LAST_MESSAGE_AT, Conversation.created_at).label("last_message_at"),
    select_first_sequence(Message, is_in_thread=IS_IN_CONVERSATION).label("first_sequence"),
    READ_SEQUENCES.label("read_sequences"),
)


async def load_conversations(
    transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer
) -> list[ConversationSchema]:
    rows = await transaction.session.execute(SELECT_CONVERSATIONS.where(match_any_id(Conversation.id, ids)))
    return [ConversationSchema(**row._mapping, scope_id=row.id, member_ids=list(row.read_sequences)) for row in rows]


async def load_messages(transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer) -> list[MessageSchema]:
    return await list_items(transaction, MESSAGE_KIND, condition=match_any_id(Message.id, ids), viewer=viewer)
