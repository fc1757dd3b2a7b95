from datetime import datetime
from uuid import UUID

from skillyard.core.schemas import RequestSchema, SyncedSchema
from skillyard.models.meetings import MeetingSourceType, MeetingState


class MeetingSchema(SyncedSchema):
    source_type: MeetingSourceType
    source_id: UUID
    room_id: UUID
    started_by: UUID | None
    started_at: datetime
    state: MeetingState


class JoinMeetingRequest(RequestSchema):
    source_type: MeetingSourceType
    source_id: UUID
    audio_only: bool = False


class JoinMeetingResponse(MeetingSchema):
    join_url: str
