from datetime import datetime
from uuid import UUID

from skillyard.core.schemas import SyncedSchema
from skillyard.images.schemas import ImageSchema


class ConversationSchema(SyncedSchema):
    member_ids: list[UUID]
    title: str | None
    last_message_at: datetime


class MessageSchema(SyncedSchema):
    conversation_id: UUID
    sender_id: UUID
    text: str
    image_ids: list[UUID]
    images: list[ImageSchema]
    sequence: int
    deleted: bool
    created_at: datetime
