from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped

from skillyard.models.base import AuthorUserId, Base, PrimaryKey


class MeetingSourceType(StrEnum):
    APPOINTMENT = "appointment"
    GROUP = "group"


class MeetingState(StrEnum):
    RUNNING = "running"
    ENDED = "ended"


class Meeting(Base):
    __tablename__ = "meetings"

    id: Mapped[PrimaryKey]
    source_type: Mapped[MeetingSourceType]
    source_id: Mapped[UUID]
    room_id: Mapped[UUID]
    started_by: Mapped[AuthorUserId]
    started_at: Mapped[datetime]
    state: Mapped[MeetingState]
