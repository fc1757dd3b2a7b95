from datetime import datetime
from uuid import UUID

from skillyard.core.schemas import SyncedSchema
from skillyard.images.schemas import ImageSchema
from skillyard.models.news import PostType


class PostSchema(SyncedSchema):
    type: PostType
    title: str
    body: str
    image_ids: list[UUID]
    images: list[ImageSchema]
    menu_week: str | None
    author_id: UUID | None
    published: bool
    published_at: datetime | None
