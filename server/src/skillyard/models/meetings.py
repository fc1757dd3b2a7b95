from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from skillyard.models.base import AuthorUserId, Base, OwningUserId, PrimaryKey


class MeetingSourceType(StrEnum):
    APPOINTMENT = "appointment"
    GROUP = "group"


class MeetingState(StrEnum):
    RUNNING = "running"
    ENDED = "ended"


class Meeting(Base):
    __tablename__ = "meetings"
    __table_args__ = (Index(None, "source_id", unique=True, postgresql_where=text("state = 'running'")),)

    id: Mapped[PrimaryKey]
    source_type: Mapped[MeetingSourceType]
    source_id: Mapped[UUID]
    room_id: Mapped[UUID] = mapped_column(unique=True)
    started_by: Mapped[AuthorUserId]
    started_at: Mapped[datetime]
    state: Mapped[MeetingState]
    # Only the built-in room updates the columns below.
    last_active_at: Mapped[datetime]
    roster_revision: Mapped[int] = mapped_column(default=0)

    @property
    def scope_id(self) -> UUID:
        return self.source_id


class MeetingPeer(Base):
    """One person in a built-in room. The row outlives its user and session, so that a job can disconnect its socket."""

    __tablename__ = "meeting_peers"

    id: Mapped[PrimaryKey]
    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    session_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_sessions.id", ondelete="SET NULL"))
    socket_id: Mapped[str | None] = mapped_column(unique=True)  # None while the peer is reconnecting.
    microphone_on: Mapped[bool]
    camera_on: Mapped[bool]
    joined_revision: Mapped[int]  # Orders the roster.
    last_seen_at: Mapped[datetime]


class MeetingBan(Base):
    """A user whom a moderator removed, and who cannot join this meeting again."""

    __tablename__ = "meeting_bans"

    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[OwningUserId] = mapped_column(primary_key=True)
