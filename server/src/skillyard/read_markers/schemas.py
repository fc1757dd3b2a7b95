from uuid import UUID

from pydantic import Field

from skillyard.core.schemas import RequestSchema, Schema, SyncedSchema


class ReadMarkerSchema(SyncedSchema):
    """The viewer has read the items of the thread `id` whose `sequence` is at most `read_sequence`."""

    read_sequence: int
    muted: bool


class ReadMarkerRequest(RequestSchema):
    """An omitted field keeps its value."""

    read_sequence: int = Field(default=0, ge=0)
    muted: bool | None = None


class ReadReceiptSchema(Schema):
    """The payload of `message:read`."""

    conversation_id: UUID
    user_id: UUID
    read_sequence: int
