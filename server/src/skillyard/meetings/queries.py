from uuid import UUID

from sqlalchemy import exists, select

from skillyard.access import require_scope_member
from skillyard.core.errors import AccessDeniedError, ConflictError, NotFoundError
from skillyard.core.transaction import Transaction
from skillyard.models.appointments import Appointment, AppointmentStatus
from skillyard.models.groups import Group
from skillyard.models.meetings import Meeting, MeetingBan, MeetingSourceType, MeetingState

SELECT_RUNNING_MEETINGS = select(Meeting).where(Meeting.state == MeetingState.RUNNING)

HAS_OPEN_SOURCE = exists().where(Group.id == Meeting.source_id) | exists().where(
    Appointment.id == Meeting.source_id, Appointment.status != AppointmentStatus.CANCELLED
)


async def find_running_meeting(transaction: Transaction, *, source_id: UUID) -> Meeting | None:
    return await transaction.session.scalar(SELECT_RUNNING_MEETINGS.where(Meeting.source_id == source_id))


async def require_open_source(
    transaction: Transaction, *, source_type: MeetingSourceType, source_id: UUID, user_id: UUID
) -> str:
    """Refuse a non-member and a cancelled appointment. Return the source's title."""
    await require_scope_member(transaction, scope_id=source_id, user_id=user_id)
    if source_type == MeetingSourceType.GROUP:
        if group := await transaction.session.get(Group, source_id):
            return group.name
    elif appointment := await transaction.session.get(Appointment, source_id):
        if appointment.status == AppointmentStatus.CANCELLED:
            raise ConflictError(f"appointment {source_id} is cancelled", code="meeting_source_cancelled")
        return appointment.title
    raise NotFoundError(f"no {source_type} has the id {source_id}")


async def require_not_banned(transaction: Transaction, *, meeting_id: UUID, user_id: UUID) -> None:
    if await transaction.session.get(MeetingBan, (meeting_id, user_id)):
        raise AccessDeniedError(f"user {user_id} was removed from meeting {meeting_id}", code="removed_from_meeting")
