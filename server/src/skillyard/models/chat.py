from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from skillyard.models.base import Base, OwningUserId, PrimaryKey, SyncVersion


class Conversation(Base):
    """A group chat has a `title`. A 1:1 conversation has `pair_ids` instead, until one of the two users is erased."""

    __tablename__ = "conversations"

    id: Mapped[PrimaryKey]
    title: Mapped[str | None]
    pair_ids: Mapped[list[UUID] | None] = mapped_column(unique=True)  # Sorted.
    created_at: Mapped[datetime]


class ConversationMember(Base):
    __tablename__ = "conversation_members"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[OwningUserId] = mapped_column(primary_key=True, index=True)


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "conversation_id", "sequence"),)

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"))
    sender_id: Mapped[OwningUserId] = mapped_column(index=True)
    text: Mapped[str]
    image_ids: Mapped[list[UUID]]
    sequence: Mapped[SyncVersion]
    deleted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
