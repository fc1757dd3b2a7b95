from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from skillyard.core.schemas import RequestSchema, SyncedSchema
from skillyard.images.schemas import ImageIds, ImageSchema

MAX_TEXT_LENGTH = 4000


class ThreadItemSchema(SyncedSchema):
    text: str
    image_ids: list[UUID]
    images: list[ImageSchema]
    sequence: int
    deleted: bool
    created_at: datetime


class NewThreadItemRequest(RequestSchema):
    """A message or a group post. The phone chooses `id`, so a retry finds the item that the first attempt stored."""

    id: UUID
    text: Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH)] = ""
    image_ids: ImageIds = Field(default_factory=list)

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and not self.image_ids:
            raise ValueError("text and imageIds must not both be empty")
        return self
