from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, func, select

from skillyard.auth.sessions import Viewer
from skillyard.chat.schemas import ConversationSchema, MessageSchema
from skillyard.core.queries import match_any_id
from skillyard.core.transaction import Transaction
from skillyard.images.loading import load_images
from skillyard.models.chat import Conversation, ConversationMember, Message
from skillyard.models.read_markers import ReadMarker
from skillyard.threads.history import select_first_sequence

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
    return await list_messages(transaction, condition=match_any_id(Message.id, ids), viewer=viewer)


async def list_messages(
    transaction: Transaction, *, condition: ColumnElement[bool], viewer: Viewer
) -> list[MessageSchema]:
    """Return the messages that match `condition`, oldest first. The caller checks that `viewer` may read them."""
    statement = select(Message.__table__).where(condition).order_by(Message.sequence)
    rows = (await transaction.session.execute(statement)).all()
    return await serialize_messages(transaction, rows=rows, viewer=viewer)


async def serialize_messages(
    transaction: Transaction, *, rows: Sequence[Row[*tuple[Any, ...]]], viewer: Viewer
) -> list[MessageSchema]:
    image_ids = [image_id for row in rows for image_id in row.image_ids]
    images = await load_images(transaction, image_ids=image_ids, session_id=viewer.session_id)
    return [
        MessageSchema(
            id=row.id,
            scope_id=row.conversation_id,
            conversation_id=row.conversation_id,
            sender_id=row.sender_id,
            text=row.text,
            image_ids=row.image_ids,
            images=[images[image_id] for image_id in row.image_ids],
            sequence=row.sequence,
            deleted=row.deleted,
            created_at=row.created_at,
        )
        for row in rows
    ]
