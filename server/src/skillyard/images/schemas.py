from typing import Literal
from uuid import UUID

from skillyard.core.schemas import Schema


class ImageSchema(Schema):
    id: UUID
    owner_id: UUID | None
    url: str
    thumbnail_url: str
    mime: Literal["image/jpeg", "image/png"]
    width: int
    height: int
    bytes: int
