from collections.abc import Sequence
from uuid import UUID

from skillyard.auth.sessions import Viewer
from skillyard.core.queries import match_any_id
from skillyard.core.transaction import Transaction
from skillyard.meetings.queries import SELECT_RUNNING_MEETINGS
from skillyard.meetings.schemas import MeetingSchema
from skillyard.models.meetings import Meeting


async def load_meetings(transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer) -> list[MeetingSchema]:
    meetings = await transaction.session.scalars(SELECT_RUNNING_MEETINGS.where(match_any_id(Meeting.id, ids)))
    return [MeetingSchema.model_validate(meeting) for meeting in meetings]
