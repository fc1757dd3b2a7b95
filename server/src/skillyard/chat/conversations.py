from collections.abc import Iterable
from uuid import UUID, uuid5

from sqlalchemy import delete, insert, select

from skillyard.access import require_active_users, require_scope_member
from skillyard.change_log.changes import record_change
from skillyard.change_log.scopes import (
    Membership,
    add_scope_members,
    delete_scope,
    list_scope_member_ids,
    remove_scope_members,
    require_unused_scope_id,
)
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.chat.schemas import MAX_MEMBER_COUNT
from skillyard.core.errors import InvalidInputError
from skillyard.images.attachments import detach_scope_images
from skillyard.models.change_log import Collection
from skillyard.models.chat import Conversation, ConversationMember
from skillyard.read_markers.updates import delete_read_markers


async def open_direct_chat(transaction: SyncedTransaction, *, actor_id: UUID, user_id: UUID) -> Conversation:
    """Return the one conversation of `actor_id` and `user_id`, and create it if they have none."""
    if user_id == actor_id:
        raise InvalidInputError("userId must not be the caller's own id")
    pair_ids = sorted([actor_id, user_id])
    existing = await transaction.session.scalar(select(Conversation).where(Conversation.pair_ids == pair_ids))
    return existing or await _create_conversation(transaction, Conversation(pair_ids=pair_ids), member_ids=pair_ids)


def derive_conversation_id(*, actor_id: UUID, request_id: UUID) -> UUID:
    """The same `request_id` from two users names two conversations."""
    return uuid5(actor_id, f"conversation:{request_id}")


async def create_group_chat(
    transaction: SyncedTransaction, *, actor_id: UUID, request_id: UUID, title: str, member_ids: Iterable[UUID]
) -> Conversation:
    conversation_id = derive_conversation_id(actor_id=actor_id, request_id=request_id)
    if existing := await transaction.session.get(Conversation, conversation_id):
        await require_scope_member(transaction, scope_id=conversation_id, user_id=actor_id)
        return existing
    await require_unused_scope_id(transaction, scope_id=conversation_id)
    conversation = Conversation(id=conversation_id, title=title)
    return await _create_conversation(transaction, conversation, member_ids=[actor_id, *member_ids])


async def rename_group_chat(
    transaction: SyncedTransaction, *, conversation_id: UUID, actor_id: UUID, title: str
) -> None:
    conversation = await _get_group_chat(transaction, conversation_id=conversation_id, actor_id=actor_id)
    conversation.title = title
    record_conversation_change(transaction, conversation_id=conversation_id)


async def add_group_chat_members(
    transaction: SyncedTransaction, *, conversation_id: UUID, actor_id: UUID, member_ids: Iterable[UUID]
) -> None:
    await _get_group_chat(transaction, conversation_id=conversation_id, actor_id=actor_id)
    await _add_members(transaction, conversation_id=conversation_id, member_ids=member_ids)


async def leave_group_chat(transaction: SyncedTransaction, *, conversation_id: UUID, actor_id: UUID) -> None:
    await _get_group_chat(transaction, conversation_id=conversation_id, actor_id=actor_id)
    await remove_member(transaction, conversation_id=conversation_id, user_id=actor_id)


async def remove_member(transaction: SyncedTransaction, *, conversation_id: UUID, user_id: UUID) -> None:
    """The conversation is deleted with its last member."""
    await transaction.session.execute(
        delete(ConversationMember).where(
            ConversationMember.conversation_id == conversation_id, ConversationMember.user_id == user_id
        )
    )
    await remove_scope_members(transaction, memberships=[Membership(conversation_id, user_id)])
    await delete_read_markers(transaction, thread_id=conversation_id, user_ids=[user_id])

    if await list_scope_member_ids(transaction, scope_id=conversation_id):
        record_conversation_change(transaction, conversation_id=conversation_id)
    else:
        await detach_scope_images(transaction, scope_id=conversation_id)
        await transaction.session.execute(delete(Conversation).where(Conversation.id == conversation_id))
        await delete_scope(transaction, scope_id=conversation_id)


def record_conversation_change(transaction: SyncedTransaction, *, conversation_id: UUID) -> None:
    record_change(transaction, collection=Collection.CONVERSATIONS, scope_id=conversation_id, entity_id=conversation_id)


async def _create_conversation(
    transaction: SyncedTransaction, conversation: Conversation, *, member_ids: Iterable[UUID]
) -> Conversation:
    conversation.created_at = transaction.now
    transaction.session.add(conversation)
    await transaction.session.flush()
    await _add_members(transaction, conversation_id=conversation.id, member_ids=member_ids)
    return conversation


async def _add_members(transaction: SyncedTransaction, *, conversation_id: UUID, member_ids: Iterable[UUID]) -> None:
    current_ids = await list_scope_member_ids(transaction, scope_id=conversation_id)
    new_ids = set(member_ids).difference(current_ids)
    if not new_ids:
        return
    if len(current_ids) + len(new_ids) > MAX_MEMBER_COUNT:
        raise InvalidInputError(f"a group chat has at most {MAX_MEMBER_COUNT} members", code="too_many_chat_members")
    await require_active_users(transaction, user_ids=new_ids)
    await transaction.session.execute(
        insert(ConversationMember), [{"conversation_id": conversation_id, "user_id": user_id} for user_id in new_ids]
    )
    await add_scope_members(transaction, memberships=[Membership(conversation_id, user_id) for user_id in new_ids])
    record_conversation_change(transaction, conversation_id=conversation_id)


async def _get_group_chat(transaction: SyncedTransaction, *, conversation_id: UUID, actor_id: UUID) -> Conversation:
    await require_scope_member(transaction, scope_id=conversation_id, user_id=actor_id)
    conversation = await transaction.session.get(Conversation, conversation_id)
    if conversation is None or conversation.title is None:
        raise InvalidInputError(f"{conversation_id} is not a group chat")
    return conversation
