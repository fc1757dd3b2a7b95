from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from skillyard.core.schemas import ErrorSchema, RequestSchema, Schema, SyncedSchema
from skillyard.threads.schemas import NewThreadItemRequest, ThreadItemSchema

MAX_TITLE_LENGTH = 60
MAX_MEMBER_COUNT = 200

Title = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH)]
MemberIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_MEMBER_COUNT)]


class ConversationSchema(SyncedSchema):
    """A group chat has a `title`. `read_sequences` maps each member's id to their read position."""

    member_ids: list[UUID]
    title: str | None
    last_message_at: datetime
    first_sequence: int | None
    read_sequences: dict[UUID, int]


class MessageSchema(ThreadItemSchema):
    conversation_id: UUID
    sender_id: UUID


class MessageDetailSchema(MessageSchema):
    """Synced messages omit `read_by`, because one read position changes it for any number of messages."""

    read_by: list[UUID]


class DirectChatRequest(RequestSchema):
    user_id: UUID


class NewGroupChatRequest(RequestSchema):
    """A retry with the same `request_id` returns the group chat that the first attempt created."""

    request_id: UUID
    title: Title
    member_ids: MemberIds


class TitleRequest(RequestSchema):
    title: Title


class MembersRequest(RequestSchema):
    member_ids: MemberIds


class NewMessageRequest(NewThreadItemRequest):
    """The payload of `message:send`."""

    conversation_id: UUID


class RefusalSchema(ErrorSchema):
    status: int


class AcknowledgementSchema(Schema):
    """The answer to `message:send`. Exactly one field is set."""

    message: MessageSchema | None = None
    error: RefusalSchema | None = None
