from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from skillyard.access import require_scope_member
from skillyard.auth.sessions import Viewer
from skillyard.change_log.changes import record_change
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.chat.conversations import record_conversation_change
from skillyard.chat.schemas import MessageDetailSchema, MessageSchema, NewMessageRequest
from skillyard.chat.sync import list_messages, load_conversations, load_messages, serialize_messages
from skillyard.core.errors import AccessDeniedError, ConflictError, NotFoundError
from skillyard.core.transaction import Transaction
from skillyard.images.attachments import attach_images, detach_images
from skillyard.models.change_log import Collection
from skillyard.models.chat import Conversation, ConversationMember, Message
from skillyard.models.users import User
from skillyard.realtime import emit_after_commit
from skillyard.threads.history import match_history_page

SELECT_AUDIENCE = (
    select(Conversation.title, func.array_agg(User.id).label("active_member_ids"))
    .join_from(Conversation, ConversationMember)
    .join(User)
    .where(Conversation.id == bindparam("conversation_id"), User.is_active)
    .group_by(Conversation.id)
)

# An insert into the table skips the ORM's bulk insert planning, which would run under the global lock.
MESSAGES_TABLE = Message.metadata.tables[Message.__tablename__]
INSERT_MESSAGE = insert(MESSAGES_TABLE).on_conflict_do_nothing().returning(MESSAGES_TABLE)


async def send_message(transaction: SyncedTransaction, *, request: NewMessageRequest, sender: Viewer) -> MessageSchema:
    """Store the message and deliver it. A `request.id` that the sender has used before returns the stored message."""
    conversation_id = request.conversation_id
    audience = (await transaction.session.execute(SELECT_AUDIENCE, {"conversation_id": conversation_id})).one_or_none()
    if audience is None or sender.user.id not in audience.active_member_ids:
        raise AccessDeniedError(f"user {sender.user.id} is not a member of conversation {conversation_id}")

    values = dict(request, sender_id=sender.user.id, sequence=transaction.version, created_at=transaction.now)
    row = (await transaction.session.execute(INSERT_MESSAGE, values)).one_or_none()
    if row is None:
        return await _get_resent_message(transaction, request=request, sender=sender)
    # After the insert, so that the retry of a stored message is still acknowledged.
    if audience.title is None and len(audience.active_member_ids) == 1:
        raise ConflictError("the other member is deactivated or erased", code="recipient_unavailable")

    await attach_images(
        transaction,
        image_ids=request.image_ids,
        collection=Collection.MESSAGES,
        holder_id=request.id,
        scope_id=conversation_id,
        actor_id=sender.user.id,
    )
    [message] = await serialize_messages(transaction, rows=[row], viewer=sender)
    _deliver_message(transaction, message=message, member_ids=audience.active_member_ids)
    return message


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


def _deliver_message(transaction: SyncedTransaction, *, message: MessageSchema, member_ids: list[UUID]) -> None:
    # Image URLs are signed for one session, so each phone fetches a message with images through its own sync.
    has_images = bool(message.image_ids)
    record_change(
        transaction,
        collection=Collection.MESSAGES,
        scope_id=message.conversation_id,
        entity_id=message.id,
        history_position=message.sequence,
        announce=has_images,
    )
    record_conversation_change(transaction, conversation_id=message.conversation_id, announce=False)
    if not has_images:
        emit_after_commit(transaction, event="message:new", user_ids=member_ids, payload=message)


async def _get_resent_message(transaction: Transaction, *, request: NewMessageRequest, sender: Viewer) -> MessageSchema:
    [message] = await load_messages(transaction, ids=[request.id], viewer=sender)
    if (message.sender_id, message.conversation_id) != (sender.user.id, request.conversation_id):
        raise ConflictError(f"id {request.id} belongs to another message")
    return message


async def _get_readable_message(transaction: Transaction, *, message_id: UUID, user_id: UUID) -> Message:
    message = await transaction.session.get(Message, message_id)
    if message is None:
        raise NotFoundError(f"message {message_id} does not exist")
    await require_scope_member(transaction, scope_id=message.conversation_id, user_id=user_id)
    return message
