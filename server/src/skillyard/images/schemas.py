from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from skillyard.core.schemas import Schema

MAX_IMAGES_PER_HOLDER = 10

ImageIds = Annotated[
    list[UUID], Field(max_length=MAX_IMAGES_PER_HOLDER), AfterValidator(lambda ids: list(dict.fromkeys(ids)))
]
"""The `imageIds` of a request, in order and without duplicates."""


class ImageSchema(Schema):
    id: UUID
    owner_id: UUID | None
    url: str
    thumbnail_url: str
    mime: Literal["image/jpeg", "image/png"]
    width: int
    height: int
    bytes: int
