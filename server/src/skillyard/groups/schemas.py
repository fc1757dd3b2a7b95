from datetime import datetime
from uuid import UUID

from skillyard.core.schemas import SyncedSchema
from skillyard.images.schemas import ImageSchema


class GroupSchema(SyncedSchema):
    name: str
    description: str | None
    owner_id: UUID
    member_ids: list[UUID]
    created_at: datetime


class GroupPostSchema(SyncedSchema):
    group_id: UUID
    author_id: UUID
    text: str
    image_ids: list[UUID]
    images: list[ImageSchema]
    sequence: int
    deleted: bool
    created_at: datetime
