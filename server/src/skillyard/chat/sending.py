from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from skillyard.auth.sessions import Viewer
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.change_log.versions import take_versions
from skillyard.chat.schemas import MessageSchema, NewMessageRequest
from skillyard.chat.sync import MESSAGE_KIND
from skillyard.core.errors import AccessDeniedError, ConflictError
from skillyard.core.transaction import Transaction
from skillyard.images.attachments import attach_images
from skillyard.models.change_log import Collection
from skillyard.models.chat import Conversation, ConversationMember, Message
from skillyard.models.users import User
from skillyard.realtime import emit_after_commit
from skillyard.threads.items import get_resent_item, record_item_change, serialize_items

SELECT_AUDIENCES = (
    select(Conversation.id, Conversation.title, func.array_agg(User.id))
    .join_from(Conversation, ConversationMember)
    .join(User)
    .where(Conversation.id == any_(bindparam("conversation_ids")), User.is_active)
    .group_by(Conversation.id)
)

# An insert into the table skips the ORM's bulk insert planning, which would run under the global lock.
MESSAGES_TABLE = Message.metadata.tables[Message.__tablename__]
INSERT_MESSAGES = insert(MESSAGES_TABLE).on_conflict_do_nothing().returning(MESSAGES_TABLE)


class Submission(NamedTuple):
    request: NewMessageRequest
    sender: Viewer


class Audience(NamedTuple):
    is_group_chat: bool
    active_member_ids: Sequence[UUID]


async def send_messages(transaction: SyncedTransaction, *, submissions: Sequence[Submission]) -> list[MessageSchema]:
    """Store and deliver the messages in order, or raise for the first that is refused.

    A submission whose id its sender has used before returns the stored message.
    """
    audiences = await _load_audiences(transaction, submissions=submissions)
    sequences = await take_versions(transaction, count=len(submissions))
    values = [
        dict(request, sender_id=sender.user.id, sequence=sequence, created_at=transaction.now)
        for (request, sender), sequence in zip(submissions, sequences, strict=True)
    ]
    new_rows = {row.sequence: row for row in await transaction.session.execute(INSERT_MESSAGES, values)}

    messages = []
    for (request, sender), sequence in zip(submissions, sequences, strict=True):
        if sequence not in new_rows:
            messages.append(
                await get_resent_item(
                    transaction, MESSAGE_KIND, item_id=request.id, thread_id=request.conversation_id, author=sender
                )
            )
            continue
        await attach_images(
            transaction,
            image_ids=request.image_ids,
            collection=Collection.MESSAGES,
            holder_id=request.id,
            scope_id=request.conversation_id,
            actor_id=sender.user.id,
        )
        [message] = await serialize_items(transaction, MESSAGE_KIND, rows=[new_rows[sequence]], viewer=sender)
        _deliver_message(transaction, message=message, audience=audiences[request.conversation_id])
        messages.append(message)
    return messages


async def _load_audiences(transaction: Transaction, *, submissions: Sequence[Submission]) -> dict[UUID, Audience]:
    """Return the audiences by conversation id, and refuse a sender who is not in theirs."""
    parameters = {"conversation_ids": [request.conversation_id for request, _ in submissions]}
    audiences = {
        conversation_id: Audience(title is not None, member_ids)
        for conversation_id, title, member_ids in await transaction.session.execute(SELECT_AUDIENCES, parameters)
    }
    for request, sender in submissions:
        audience = audiences.get(request.conversation_id)
        if audience is None or sender.user.id not in audience.active_member_ids:
            raise AccessDeniedError(f"user {sender.user.id} is not a member of conversation {request.conversation_id}")
    return audiences


def _deliver_message(transaction: SyncedTransaction, *, message: MessageSchema, audience: Audience) -> None:
    if not audience.is_group_chat and len(audience.active_member_ids) == 1:
        raise ConflictError("the other member is deactivated or erased", code="recipient_unavailable")

    # Image URLs are signed for one session, so each phone fetches a message with images through its own sync.
    has_images = bool(message.image_ids)
    record_item_change(transaction, MESSAGE_KIND, item=message, thread_id=message.conversation_id, announce=has_images)
    if not has_images:
        emit_after_commit(transaction, event="message:new", user_ids=audience.active_member_ids, payload=message)
