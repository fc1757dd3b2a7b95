from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from skillyard.auth.dependencies import CurrentUser, CurrentViewer
from skillyard.auth.sessions import Viewer
from skillyard.change_log.transaction import begin_synced_write
from skillyard.chat.conversations import (
    add_group_chat_members,
    create_group_chat,
    leave_group_chat,
    open_direct_chat,
    rename_group_chat,
)
from skillyard.chat.messages import delete_message, get_message_detail, list_older_messages
from skillyard.chat.schemas import (
    ConversationSchema,
    DirectChatRequest,
    MembersRequest,
    MessageDetailSchema,
    MessageSchema,
    NewGroupChatRequest,
    TitleRequest,
)
from skillyard.chat.sync import load_conversations
from skillyard.core.runtime import CurrentRuntime
from skillyard.core.transaction import Transaction, begin_snapshot
from skillyard.threads.history import MAX_SEQUENCE, BeforeSequence

router = APIRouter(tags=["chat"])


@router.post("/conversations/direct")
async def start_direct_chat(
    body: DirectChatRequest, runtime: CurrentRuntime, viewer: CurrentViewer
) -> ConversationSchema:
    """Return the one conversation of the caller and `userId`, and create it if they have none."""
    async with begin_synced_write(runtime) as transaction:
        conversation = await open_direct_chat(transaction, actor_id=viewer.user.id, user_id=body.user_id)
        return await _load_conversation(transaction, conversation_id=conversation.id, viewer=viewer)


@router.post("/conversations")
async def start_group_chat(
    body: NewGroupChatRequest, runtime: CurrentRuntime, viewer: CurrentViewer
) -> ConversationSchema:
    async with begin_synced_write(runtime) as transaction:
        conversation = await create_group_chat(
            transaction,
            actor_id=viewer.user.id,
            request_id=body.request_id,
            title=body.title,
            member_ids=body.member_ids,
        )
        return await _load_conversation(transaction, conversation_id=conversation.id, viewer=viewer)


@router.patch("/conversations/{conversation_id}", status_code=HTTPStatus.NO_CONTENT)
async def rename_conversation(
    conversation_id: UUID, body: TitleRequest, runtime: CurrentRuntime, user: CurrentUser
) -> None:
    async with begin_synced_write(runtime) as transaction:
        await rename_group_chat(transaction, conversation_id=conversation_id, actor_id=user.id, title=body.title)


@router.post("/conversations/{conversation_id}/members", status_code=HTTPStatus.NO_CONTENT)
async def add_conversation_members(
    conversation_id: UUID, body: MembersRequest, runtime: CurrentRuntime, user: CurrentUser
) -> None:
    async with begin_synced_write(runtime) as transaction:
        await add_group_chat_members(
            transaction, conversation_id=conversation_id, actor_id=user.id, member_ids=body.member_ids
        )


@router.post("/conversations/{conversation_id}/leave", status_code=HTTPStatus.NO_CONTENT)
async def leave_conversation(conversation_id: UUID, runtime: CurrentRuntime, user: CurrentUser) -> None:
    async with begin_synced_write(runtime) as transaction:
        await leave_group_chat(transaction, conversation_id=conversation_id, actor_id=user.id)


@router.get("/conversations/{conversation_id}/messages")
async def list_conversation_messages(
    conversation_id: UUID, runtime: CurrentRuntime, viewer: CurrentViewer, before: BeforeSequence = MAX_SEQUENCE
) -> list[MessageSchema]:
    """Return one page of history, oldest first."""
    async with begin_snapshot(runtime) as transaction:
        return await list_older_messages(transaction, conversation_id=conversation_id, before=before, viewer=viewer)


@router.get("/messages/{message_id}")
async def get_message(message_id: UUID, runtime: CurrentRuntime, viewer: CurrentViewer) -> MessageDetailSchema:
    async with begin_snapshot(runtime) as transaction:
        return await get_message_detail(transaction, message_id=message_id, viewer=viewer)


@router.delete("/messages/{message_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_own_message(message_id: UUID, runtime: CurrentRuntime, user: CurrentUser) -> None:
    async with begin_synced_write(runtime) as transaction:
        await delete_message(transaction, message_id=message_id, actor_id=user.id)


async def _load_conversation(transaction: Transaction, *, conversation_id: UUID, viewer: Viewer) -> ConversationSchema:
    [conversation] = await load_conversations(transaction, ids=[conversation_id], viewer=viewer)
    return conversation
