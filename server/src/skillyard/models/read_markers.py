from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from skillyard.models.base import Base, OwningUserId, SyncVersion


class ReadMarker(Base):
    """How far a user has read a thread: a conversation, a group's posts or the news."""

    __tablename__ = "read_markers"

    user_id: Mapped[OwningUserId] = mapped_column(primary_key=True)
    thread_id: Mapped[UUID] = mapped_column(primary_key=True)
    read_sequence: Mapped[SyncVersion]
    muted: Mapped[bool]
